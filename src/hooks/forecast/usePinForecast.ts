import { useEffect, useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { detectClockProblem } from '@/domain/forecast/forecastHours';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { type Coordinates, getCoordinatesKey } from '@/domain/geo/coordinates';
import type { SavedSpot } from '@/domain/savedSpots/savedSpot';
import { resolveSpotZone } from '@/domain/savedSpots/spotOutlook';
import type { PlaceZone } from '@/domain/time/placeZone';
import { resolveZone } from '@/domain/time/resolveZone';
import { collectZoneEvidence } from '@/services/forecast/centerZone';
import { isSpotFresh } from '@/services/forecast/forecastCache';

import { useNowMs } from '../useNow';

import type { ForecastQuery } from './forecastQuery';
import { useCacheState } from './useCacheState';
import { useForecastRequest } from './useForecastRequest';
import { useStableZone } from './useStableZone';

/** `savedSpot` is the spot at `pin`, whose stored zone holds until there is a response. */
export function usePinForecast(
  pin: Coordinates,
  savedSpot: SavedSpot | null,
): ForecastQuery<ForecastPoint | null> & { zone: PlaceZone } {
  const { forecasts } = useServices();
  const nowMs = useNowMs();
  const key = getCoordinatesKey(pin);
  const cacheState = useCacheState((state) => state);
  const point = cacheState.spotPoints.get(key) ?? null;

  const request = useForecastRequest({
    key: ['pin', key],
    isNeeded: !isSpotFresh(cacheState, key, nowMs),
    load: (signal) => forecasts.loadPin(pin, signal),
  });

  // Marks the point as most recently used.
  useEffect(() => {
    if (point) forecasts.cache.putSpotPoints([point]);
  }, [forecasts, point]);

  const { isLookupPlausible } = useMemo(
    () => collectZoneEvidence(cacheState, pin),
    [cacheState, pin],
  );
  const zone = savedSpot
    ? resolveSpotZone({ spot: savedSpot, point })
    : resolveZone(pin, point, request.problem === null && !isLookupPlausible);
  return {
    ...request,
    data: point,
    problem: request.problem ?? detectClockProblem(point ? [point] : [], nowMs),
    zone: useStableZone(zone),
  };
}
