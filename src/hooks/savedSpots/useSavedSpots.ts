import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { findSpotAt, type SavedSpot } from '@/domain/savedSpots/savedSpot';
import type { SavedSpotsState } from '@/services/savedSpots/createSpotStore';

import { useObservableValue } from '../useObservableValue';

export function useSavedSpots(): SavedSpotsState {
  return useObservableValue(useServices().savedSpots.state);
}

export function useSavedSpotAt({ lat, lon }: Coordinates): SavedSpot | null {
  const { spots } = useSavedSpots();
  return useMemo(() => findSpotAt(spots, { lat, lon }), [spots, lat, lon]);
}
