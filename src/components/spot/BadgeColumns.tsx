import { View } from 'react-native';

import { listLayerMetrics } from '@/domain/forecast/forecastPoint';
import type { Conditions } from '@/domain/spot/conditions';

import { METRIC_APPEARANCE } from '../forecast/appearance';
import { BADGE_WIDTH, MetricBadge } from '../forecast/MetricBadge';
import { AppText } from '../ui/AppText';

const COLUMN_METRICS = listLayerMetrics('both');

/** Hidden from screen readers, since each badge names its metric. */
export function BadgeColumnNames() {
  return (
    <View aria-hidden className="ml-auto flex-row gap-1">
      {COLUMN_METRICS.map((metric) => (
        <AppText
          key={metric}
          variant="micro"
          color="secondary"
          style={{ minWidth: BADGE_WIDTH, textAlign: 'center' }}
        >
          {METRIC_APPEARANCE[metric].label}
        </AppText>
      ))}
    </View>
  );
}

interface BadgeColumnsProps {
  conditions: Conditions | null;
  isLoading: boolean;
}

export function BadgeColumns({ conditions, isLoading }: BadgeColumnsProps) {
  return (
    <View className="ml-auto flex-row gap-1">
      {COLUMN_METRICS.map((metric) => (
        <MetricBadge
          key={metric}
          metric={metric}
          value={conditions?.ratings[metric]?.value ?? null}
          isLoading={isLoading}
        />
      ))}
    </View>
  );
}
