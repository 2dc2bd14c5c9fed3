import { View } from 'react-native';

import { getOldestFetchTimeMs } from '@/domain/forecast/freshness';
import type { BestSpot, SpotRanking } from '@/domain/savedSpots/rankSpots';
import { resolveSpotZone } from '@/domain/savedSpots/spotOutlook';
import type { ForecastQuery } from '@/hooks/forecast/forecastQuery';

import { ForecastAge } from '../forecast/ForecastAge';
import { ForecastNote } from '../forecast/ForecastNote';
import { ForecastProblemBanner } from '../forecast/ForecastProblemBanner';
import { ScreenTitle } from '../ui/ScreenTitle';

import { BestSpotCard } from './BestSpotCard';
import { InvalidRecordBanner } from './InvalidRecordBanner';
import { SkeletonCard } from './SkeletonCard';
import { SortPills } from './SortPills';
import { SparklineLegend } from './SparklineLegend';

interface SpotListHeaderProps {
  ranking: ForecastQuery<SpotRanking>;
  onOpenBestSpot: (bestSpot: BestSpot) => void;
}

export function SpotListHeader({ ranking, onOpenBestSpot }: SpotListHeaderProps) {
  const { data, isLoading, problem, refresh } = ranking;
  const { outlooks, bestSpot } = data;
  const points = outlooks.flatMap(({ point }) => point ?? []);
  // The age uses the first row's zone, since the phone's own zone is never shown.
  const zone = outlooks[0] && resolveSpotZone(outlooks[0]);
  return (
    <View>
      <ScreenTitle title="Saved spots" subtitle="Next sunrise, in each spot’s own time" />
      <View className="gap-3">
        <SortPills />
        <InvalidRecordBanner />
        {problem && (
          <ForecastProblemBanner problem={problem} hasData={points.length > 0} onRetry={refresh} />
        )}
        {bestSpot && <BestSpotCard bestSpot={bestSpot} onPress={() => onOpenBestSpot(bestSpot)} />}
        {bestSpot && points.length < outlooks.length && (
          <View className="px-1">
            <ForecastNote
              icon="progress-clock"
              label={`Only ${points.length} of ${outlooks.length} spots compared so far`}
            />
          </View>
        )}
        {!bestSpot && isLoading && <SkeletonCard label="Finding the best spot" />}
        {points.length > 0 && zone && (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-1">
            <SparklineLegend />
            <ForecastAge fetchedAtMs={getOldestFetchTimeMs(points)} zone={zone} />
          </View>
        )}
      </View>
    </View>
  );
}
