import { useEffect, useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Pin } from '@/contexts/uiStore';
import { detectClockProblem } from '@/domain/forecast/forecastHours';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { getCoordinatesKey } from '@/domain/geo/coordinates';
import { findNodePoint } from '@/domain/grid/nodeReuse';
import type { PlaceZone } from '@/domain/time/placeZone';
import { resolveZone } from '@/domain/time/resolveZone';
import { isSpotFresh } from '@/services/forecast/forecastCache';

import { useNowMs } from '../useNow';

import type { ForecastQuery } from './forecastQuery';
import { useCacheState } from './useCacheState';
import { useForecastRequest } from './useForecastRequest';
import { useStableZone } from './useStableZone';

/** A pin on a grid node shows the grid's own point, so that the sheet agrees with the map. */
export function usePinForecast(
  pin: Pin,
): ForecastQuery<ForecastPoint | null> & { zone: PlaceZone } {
  const { forecasts } = useServices();
  const nowMs = useNowMs();
  const key = getCoordinatesKey(pin);
  const grids = useCacheState((state) => (pin.isGridNode ? state.grids : null));
  const nodePoint = useMemo(() => grids && findNodePoint(grids, pin), [grids, pin]);
  const spotPoint = useCacheState((state) => state.spotPoints.get(key));
  const isPointFresh = useCacheState((state) => isSpotFresh(state, key, nowMs));

  const request = useForecastRequest({
    key: ['pin', key],
    isNeeded: !nodePoint && !isPointFresh,
    load: (signal) => (nodePoint ? Promise.resolve() : forecasts.loadPin(pin, signal)),
  });

  // Marks the point as most recently used.
  useEffect(() => {
    if (spotPoint) forecasts.cache.putSpotPoints([spotPoint]);
  }, [forecasts, spotPoint]);

  const point = nodePoint ?? spotPoint ?? null;
  return {
    ...request,
    data: point,
    problem: request.problem ?? detectClockProblem(point ? [point] : [], nowMs),
    zone: useStableZone(resolveZone(pin, point, request.problem === null)),
  };
}
