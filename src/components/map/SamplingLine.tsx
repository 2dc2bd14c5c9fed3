import { View } from 'react-native';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import { getOldestFetchTimeMs } from '@/domain/forecast/freshness';
import { formatSpacing } from '@/domain/geo/formatSpacing';
import type { ForecastGrid } from '@/domain/grid/forecastGrid';
import { computeSampleSpacingKm } from '@/domain/grid/sampleSpacing';
import { formatAge } from '@/domain/time/formatTime';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useNowMs } from '@/hooks/useNow';

import { AppText } from '../ui/AppText';

interface SamplingLineProps {
  grid: ForecastGrid | null;
  isLoading: boolean;
}

/** How coarse and how old the heatmap is. */
export function SamplingLine({ grid, isLoading }: SamplingLineProps) {
  const { usesMiles } = useLocalePreferences();
  const nowMs = useNowMs();
  // On a narrow screen the prefix would wrap the line as the forecast ages, which moves the map.
  const agePrefix = useIsNarrowScreen() ? '' : 'Updated ';
  const labels = grid
    ? [
        `Sampled about every ${formatSpacing(computeSampleSpacingKm(grid.layout), usesMiles)}`,
        `${agePrefix}${formatAge(nowMs - getOldestFetchTimeMs(grid.points))}`,
      ]
    : [isLoading ? 'Loading the forecast…' : 'No forecast for this view'];
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2">
      {labels.map((label) => (
        <AppText key={label} variant="micro" color="secondary">
          {label}
        </AppText>
      ))}
    </View>
  );
}
