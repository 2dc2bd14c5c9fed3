import { View } from 'react-native';

import { getLevel, type Rating } from '@/domain/forecast/rating';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { CAUTION_APPEARANCE, METRIC_APPEARANCE } from './appearance';
import { describeMetric, LEVEL_COLORS } from './MetricBadge';

const SIZES = {
  small: { iconSize: 12, variant: 'microStrong' },
  regular: { iconSize: 15, variant: 'strong' },
} as const;

/** "Fog 84%" or "Fog 84% (Rain forecast)", for screen readers. */
export function describeRating({ metric, value, caution }: Rating): string {
  const description = describeMetric(metric, value);
  return caution ? `${description} (${CAUTION_APPEARANCE[caution].label})` : description;
}

interface RatingLabelProps {
  rating: Rating;
  size: keyof typeof SIZES;
  /** False inside a view of fixed size. */
  allowFontScaling?: boolean;
}

/** The metric's icon, its value and the icon of its caution. */
export function RatingLabel({ rating, size, allowFontScaling = true }: RatingLabelProps) {
  const { iconSize, variant } = SIZES[size];
  const { icon, color } = METRIC_APPEARANCE[rating.metric];
  return (
    <View className="flex-row items-center gap-[3px]">
      <Icon name={icon} color={color} size={iconSize} />
      <AppText
        variant={variant}
        color={LEVEL_COLORS[getLevel(rating.value)].text}
        allowFontScaling={allowFontScaling}
      >
        {rating.value}%
      </AppText>
      {rating.caution && (
        <Icon name={CAUTION_APPEARANCE[rating.caution].icon} color="warning" size={iconSize} />
      )}
    </View>
  );
}
