import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { isFresh } from '@/domain/forecast/freshness';
import { type Coordinates, getCoordinatesKey } from '@/domain/geo/coordinates';
import type { PlaceZone } from '@/domain/time/placeZone';
import { resolveZone } from '@/domain/time/resolveZone';
import { collectZoneEvidence } from '@/services/forecast/centerZone';

import { useNowMs } from '../useNow';

import { useCacheState } from './useCacheState';
import { useForecastRequest } from './useForecastRequest';
import { useIsViewSettled } from './useIsViewSettled';
import { useStableZone } from './useStableZone';

export interface CenterForecast {
  /** The centre's own point while it is fresh. It is requested only to learn the zone. */
  point: ForecastPoint | null;
  /** Keeps its identity while unchanged. */
  zone: PlaceZone;
}

/** Takes the undebounced centre. */
export function useCenterForecast({ lat, lon }: Coordinates): CenterForecast {
  const { forecasts } = useServices();
  const nowMs = useNowMs();
  const cacheState = useCacheState((state) => state);
  const center = { lat, lon };
  const key = getCoordinatesKey(center);
  const { ownPoint, zone, isLookupPlausible } = useMemo(
    () => collectZoneEvidence(cacheState, { lat, lon }),
    [cacheState, lat, lon],
  );

  const { problem } = useForecastRequest({
    key: ['center', key],
    isNeeded: zone === null,
    isSettled: useIsViewSettled(key),
    load: (signal) => forecasts.loadCenter(center, signal),
  });

  // Within a zone that is already known, the longitude estimate would only make the header flicker.
  const usesEstimate = problem === null && !isLookupPlausible;
  return {
    point: ownPoint && isFresh(ownPoint.fetchedAtMs, nowMs) ? ownPoint : null,
    zone: useStableZone(zone ?? resolveZone(center, null, usesEstimate)),
  };
}
