import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import { detectClockProblem } from '@/domain/forecast/forecastHours';
import { type Coordinates, getCoordinatesKey } from '@/domain/geo/coordinates';
import { isSpotFresh, type PointMap } from '@/services/forecast/forecastCache';

import { useNowMs } from '../useNow';

import type { ForecastQuery } from './forecastQuery';
import { useCacheState } from './useCacheState';
import { useForecastRequest } from './useForecastRequest';

/** `data` is keyed by `getCoordinatesKey` and fills batch by batch. `refresh` renews every spot. */
export function useSpotForecasts(spots: readonly Coordinates[]): ForecastQuery<PointMap> {
  const { forecasts } = useServices();
  const nowMs = useNowMs();
  const keys = useMemo(() => new Set(spots.map(getCoordinatesKey)), [spots]);
  const points = useCacheState(
    useShallow(({ spotPoints }) => new Map([...spotPoints].filter(([key]) => keys.has(key)))),
  );
  const isNeeded = useCacheState((state) =>
    [...keys].some((key) => !isSpotFresh(state, key, nowMs)),
  );

  const {
    isLoading,
    problem,
    refresh: refetch,
  } = useForecastRequest({
    key: ['spots', ...[...keys].sort()],
    isNeeded,
    load: (signal) => forecasts.loadSpots(spots, signal),
  });

  const refresh = useCallback(() => {
    forecasts.cache.invalidateSpots(spots);
    return refetch();
  }, [forecasts, spots, refetch]);

  return {
    data: points,
    isLoading,
    problem: problem ?? detectClockProblem(points.values(), nowMs),
    refresh,
  };
}
