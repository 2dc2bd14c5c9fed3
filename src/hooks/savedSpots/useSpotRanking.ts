import { useEffect, useEffectEvent, useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useUiState } from '@/contexts/uiStore';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { getCoordinatesKey } from '@/domain/geo/coordinates';
import { rankSpots, type SpotRanking } from '@/domain/savedSpots/rankSpots';
import type { SavedSpot } from '@/domain/savedSpots/savedSpot';

import type { ForecastQuery } from '../forecast/forecastQuery';
import { useSpotForecasts } from '../forecast/useSpotForecasts';
import { useNowMs } from '../useNow';

/** Stores the zone from each forecast response in place of a spot's estimated zone. */
function useTimezoneConfirmation(
  spots: readonly SavedSpot[],
  pointsByKey: ReadonlyMap<string, ForecastPoint>,
): void {
  const { savedSpots } = useServices();
  const storeTimezones = useEffectEvent(() => {
    const timezonesById = new Map<string, string>();
    for (const spot of spots) {
      const timezone = pointsByKey.get(getCoordinatesKey(spot))?.timezone;
      if (timezone && spot.isTimezoneEstimated) timezonesById.set(spot.id, timezone);
    }
    // A failure loses nothing: rows use the response's zone, and the next response tries again.
    if (timezonesById.size > 0) savedSpots.confirmTimezones(timezonesById).catch(() => undefined);
  });
  // `spots` is not a dependency: a failed write reloads it, which would retry without end.
  useEffect(() => storeTimezones(), [pointsByKey]);
}

export function useSpotRanking(spots: readonly SavedSpot[]): ForecastQuery<SpotRanking> {
  const forecasts = useSpotForecasts(spots);
  const sortOrder = useUiState((state) => state.spotSortOrder);
  const nowMs = useNowMs();
  useTimezoneConfirmation(spots, forecasts.data);
  const ranking = useMemo(
    () => rankSpots(spots, forecasts.data, sortOrder, nowMs),
    [spots, forecasts.data, sortOrder, nowMs],
  );
  return { ...forecasts, data: ranking };
}
