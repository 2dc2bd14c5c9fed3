import { Pressable } from 'react-native';

import { useUiState } from '@/contexts/uiStore';
import { isUnderMarker } from '@/domain/bestPlaces/listCandidates';
import type { Rating } from '@/domain/forecast/rating';
import { getCenterPoint, type Viewport } from '@/domain/geo/viewport';
import type { BestInView } from '@/hooks/map/useBestInView';
import { useDropPin } from '@/hooks/map/usePinActions';
import { MIN_TOUCH_SIZE } from '@/theme';

import { describeRating } from '../forecast/RatingLabel';
import { Icon } from '../ui/Icon';

function describeHeatmap(ratings: readonly Rating[]): string {
  if (ratings.length === 0) return 'Forecast map. No values on land in view.';
  return `Forecast map. Best on land in view: ${ratings.map(describeRating).join(', ')}.`;
}

/**
 * Marks the place that the header and the slider describe. Touches pass through to the map. For
 * screen readers it summarises the heatmap and drops a pin.
 */
export function CenterMark({ viewport, best }: { viewport: Viewport; best: BestInView }) {
  const hasPin = useUiState((state) => state.pin !== null);
  const dropPin = useDropPin();
  if (hasPin) return null;
  const { x, y } = getCenterPoint(viewport);
  // The cross is drawn over the map, so it would overprint a marker's digits.
  const isCovered = best.places.some((place) => isUnderMarker({ x, y }, place));
  const dropPinAtCenter = () => dropPin(viewport.camera.center);
  return (
    <Pressable
      role="button"
      aria-label={describeHeatmap(best.ratings)}
      accessibilityHint="Drops a pin at the centre of the map"
      onPress={dropPinAtCenter}
      onAccessibilityTap={dropPinAtCenter}
      pointerEvents="none"
      className="absolute h-11 w-11 items-center justify-center opacity-70"
      style={{ left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 }}
    >
      {!isCovered && <Icon name="plus" size={22} />}
    </Pressable>
  );
}
