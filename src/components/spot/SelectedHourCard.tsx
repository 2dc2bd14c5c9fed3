import { View } from 'react-native';

import { useUiState } from '@/contexts/uiStore';
import { listLayerMetrics } from '@/domain/forecast/forecastPoint';
import { assessConditions, listReasons } from '@/domain/spot/conditions';
import type { SpotReport } from '@/domain/spot/spotReport';
import { isLowConfidence } from '@/domain/time/forecastWindow';
import { formatWeekdayAndTime } from '@/domain/time/formatTime';
import { useSettledTimeMs } from '@/hooks/useSelectedTime';

import { ForecastAge } from '../forecast/ForecastAge';
import { LowConfidenceNote } from '../forecast/ForecastNote';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Skeleton } from '../ui/Skeleton';

import { BadgeColumnNames, BadgeColumns } from './BadgeColumns';
import { ConditionNotes } from './ConditionNotes';
import { ReasonSkeleton } from './ReasonSkeleton';

interface SelectedHourCardProps {
  report: SpotReport;
  isLoading: boolean;
}

/** The values at the slider's hour, which are the ones that the map's markers show. */
export function SelectedHourCard({ report, isLoading }: SelectedHourCardProps) {
  const { point, timeFormat, nowMs } = report;
  const { zone, uses24HourClock } = timeFormat;
  const layer = useUiState((state) => state.layer);
  const timeMs = useSettledTimeMs();
  const conditions = point && assessConditions(point, timeMs);
  const reasons = conditions ? listReasons(conditions, listLayerMetrics(layer)) : [];

  return (
    <Card role="group" aria-label="Selected hour" className="gap-1 px-3 py-2.5">
      <View className="flex-row flex-wrap items-end gap-x-2">
        <View>
          <AppText variant="micro" color="secondary">
            Selected hour
          </AppText>
          <AppText variant="subheading" className="py-0.5">
            {formatWeekdayAndTime(timeMs, zone, uses24HourClock)}
          </AppText>
        </View>
        <View className="ml-auto">
          <BadgeColumnNames />
          <BadgeColumns conditions={conditions} isLoading={isLoading} />
        </View>
      </View>
      {isLoading && !conditions ? (
        <>
          <ReasonSkeleton />
          <View className="py-1">
            <Skeleton width="35%" height={10} />
          </View>
        </>
      ) : (
        <AppText variant="label">{reasons.join(' ') || 'No forecast for this hour.'}</AppText>
      )}
      {point && (
        <View className="flex-row flex-wrap gap-x-3">
          {conditions && <ConditionNotes conditions={conditions} timeFormat={timeFormat} />}
          {conditions && isLowConfidence(timeMs, nowMs) && <LowConfidenceNote />}
          <ForecastAge fetchedAtMs={point.fetchedAtMs} zone={zone} />
        </View>
      )}
    </Card>
  );
}
