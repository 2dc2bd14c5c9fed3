import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Coordinates } from '@/domain/geo/coordinates';

/** Keeps the forecasts of saved spots in the cache. Pass null while the list is unknown. */
export function useRetainedForecasts(spots: readonly Coordinates[] | null): void {
  const { cache } = useServices().forecasts;
  useEffect(() => cache.retainSpots(spots), [cache, spots]);
}
