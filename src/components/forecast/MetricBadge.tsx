import { View } from 'react-native';

import type { Metric } from '@/domain/forecast/forecastPoint';
import { getLevel, type Level } from '@/domain/forecast/rating';
import { type ColorName, colors } from '@/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';

import { METRIC_APPEARANCE } from './appearance';

export const BADGE_WIDTH = 66;
const BADGE_HEIGHT = 28;

export const LEVEL_COLORS: Record<Level, { text: ColorName; tint: ColorName }> = {
  low: { text: 'badgeLow', tint: 'badgeLowTint' },
  medium: { text: 'badgeMedium', tint: 'badgeMediumTint' },
  high: { text: 'badgeHigh', tint: 'badgeHighTint' },
};

/** "Fog 84%" or "Fog not available", for screen readers. */
export function describeMetric(metric: Metric, value: number | null): string {
  return `${METRIC_APPEARANCE[metric].label} ${value === null ? 'not available' : `${value}%`}`;
}

interface MetricBadgeProps {
  metric: Metric;
  value: number | null;
  /** Shows a skeleton instead of "—" while there is no value. */
  isLoading?: boolean;
}

export function MetricBadge({ metric, value, isLoading = false }: MetricBadgeProps) {
  if (isLoading && value === null) return <Skeleton width={BADGE_WIDTH} height={BADGE_HEIGHT} />;
  const { text, tint } = LEVEL_COLORS[value === null ? 'low' : getLevel(value)];
  return (
    <View
      accessible
      role="img"
      aria-label={describeMetric(metric, value)}
      className="flex-row items-center justify-center gap-1 rounded-[10px] px-1.5"
      style={{ minWidth: BADGE_WIDTH, minHeight: BADGE_HEIGHT, backgroundColor: colors[tint] }}
    >
      <Icon name={METRIC_APPEARANCE[metric].icon} size={15} color={text} />
      <AppText variant="strong" color={text}>
        {value === null ? '—' : `${value}%`}
      </AppText>
    </View>
  );
}
