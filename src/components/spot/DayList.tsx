import { View } from 'react-native';

import type { SpotReport } from '@/domain/spot/spotReport';

import { AppText } from '../ui/AppText';

import { BadgeColumnNames } from './BadgeColumns';
import { DayCard } from './DayCard';

interface DayListProps {
  report: SpotReport;
  isLoading: boolean;
  onSelectTime: (timeMs: number) => void;
}

export function DayList({ report, isLoading, onSelectTime }: DayListProps) {
  const hasBadges = report.days.some(({ polar }) => polar === 'none');
  return (
    <View className="gap-1.5 pt-1">
      <View className="flex-row flex-wrap items-center justify-between px-[13px]">
        <AppText role="heading" variant="label" color="secondary">
          Sunrise and sunset
        </AppText>
        {hasBadges && <BadgeColumnNames />}
      </View>
      <View className="gap-2.5">
        {report.days.map((day) => (
          <DayCard
            key={day.date}
            day={day}
            report={report}
            isLoading={isLoading}
            onSelectTime={onSelectTime}
          />
        ))}
      </View>
    </View>
  );
}
