import { useMemo } from 'react';

import { useUiState } from '@/contexts/uiStore';
import type { RatedPlace } from '@/domain/bestPlaces/findBestPlaces';
import { type Coordinates, formatCoordinates, getCoordinatesKey } from '@/domain/geo/coordinates';
import type { SavedSpot } from '@/domain/savedSpots/savedSpot';
import { type DropPin, useDropPin } from '@/hooks/map/usePinActions';
import { useSavedSpots } from '@/hooks/savedSpots/useSavedSpots';
import type { MapMarker } from '@/types/MapViewProps';

import { describeRating } from '../forecast/RatingLabel';

import {
  BEST_PLACE_MARKER_SIZE,
  BestPlaceMarker,
  PinMarker,
  ROUND_MARKER_SIZE,
  SavedSpotMarker,
} from './MarkerViews';

function createSavedSpotMarker({ id, name, lat, lon }: SavedSpot, dropPin: DropPin): MapMarker {
  return {
    id: `saved ${id}`,
    coordinates: { lat, lon },
    size: ROUND_MARKER_SIZE,
    content: <SavedSpotMarker />,
    accessibilityLabel: `Saved spot ${name}`,
    onPress: () => dropPin({ lat, lon }),
  };
}

function createBestPlaceMarker(
  { point, rating, markerCoordinates }: RatedPlace,
  dropPin: DropPin,
): MapMarker {
  return {
    id: `best ${getCoordinatesKey(point)} ${describeRating(rating)}`,
    coordinates: markerCoordinates,
    size: BEST_PLACE_MARKER_SIZE,
    content: <BestPlaceMarker rating={rating} />,
    accessibilityLabel: `Best in view: ${describeRating(rating)} at ${formatCoordinates(point)}`,
    onPress: () => dropPin(point, point),
  };
}

function createPinMarker({ lat, lon }: Coordinates): MapMarker {
  return {
    id: 'pin',
    coordinates: { lat, lon },
    size: ROUND_MARKER_SIZE,
    content: <PinMarker />,
    accessibilityLabel: `Pin at ${formatCoordinates({ lat, lon })}`,
  };
}

/** Saved spots, with the best places over them. An open pin replaces the best places. */
export function useMapMarkers(bestPlaces: readonly RatedPlace[]): MapMarker[] {
  const { spots } = useSavedSpots();
  const pin = useUiState((state) => state.pin);
  const dropPin = useDropPin();
  const savedMarkers = useMemo(
    () => spots.map((spot) => createSavedSpotMarker(spot, dropPin)),
    [spots, dropPin],
  );
  return useMemo(
    () =>
      savedMarkers.concat(
        pin
          ? createPinMarker(pin)
          : bestPlaces.map((place) => createBestPlaceMarker(place, dropPin)),
      ),
    [savedMarkers, bestPlaces, pin, dropPin],
  );
}
