import { View } from 'react-native';

import type { Rating } from '@/domain/forecast/rating';
import type { Size } from '@/domain/geo/viewport';
import { colors } from '@/theme';

import { METRIC_APPEARANCE } from '../forecast/appearance';
import { RatingLabel } from '../forecast/RatingLabel';
import { Icon } from '../ui/Icon';

// Each size is also the marker's touch target, so it is larger than the drawing.
export const ROUND_MARKER_SIZE: Size = { width: 44, height: 44 };
export const BEST_PLACE_MARKER_SIZE: Size = { width: 92, height: 44 };

export function PinMarker() {
  return (
    <View
      className="items-center justify-center rounded-full bg-white/25"
      style={ROUND_MARKER_SIZE}
    >
      <View className="h-5 w-5 rounded-full border-[3px] border-sheet bg-primary" />
    </View>
  );
}

export function SavedSpotMarker() {
  return (
    <View className="items-center justify-center" style={ROUND_MARKER_SIZE}>
      <View className="h-[22px] w-[22px] items-center justify-center rounded-full border border-white/60 bg-sheet">
        <Icon name="bookmark" size={12} />
      </View>
    </View>
  );
}

export function BestPlaceMarker({ rating }: { rating: Rating }) {
  return (
    <View className="items-center justify-center" style={BEST_PLACE_MARKER_SIZE}>
      <View
        className="h-[30px] justify-center rounded-full border-[1.5px] bg-sheet px-2"
        style={{ borderColor: colors[METRIC_APPEARANCE[rating.metric].color] }}
      >
        <RatingLabel rating={rating} size="regular" allowFontScaling={false} />
      </View>
    </View>
  );
}
