import { View } from 'react-native';

import type { LightBand } from '@/domain/solar/lightPhase';
import type { SunEvent } from '@/domain/solar/sunEvents';
import { getEventTiming } from '@/domain/spot/eventTiming';
import { getDayTitle, POLAR_MESSAGES } from '@/domain/spot/formatSpotTimes';
import { listComingEvents, listPolarLight, type SpotDay } from '@/domain/spot/spotDays';
import type { SpotReport } from '@/domain/spot/spotReport';
import { formatDuration, roundToMinute } from '@/domain/time/formatTime';
import { getLocalDate } from '@/domain/time/localDate';

import { SUN_EVENT_APPEARANCE } from '../forecast/appearance';
import { LowConfidenceNote } from '../forecast/ForecastNote';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { TextSpan } from '../ui/TextSpan';

import { EventRow } from './EventRow';
import { NoEventRow } from './NoEventRow';

function formatCountdown({ kind, timeMs }: SunEvent, nowMs: number): string {
  const remainingMs = roundToMinute(timeMs) - nowMs;
  const { label } = SUN_EVENT_APPEARANCE[kind];
  return remainingMs > 0 ? `${label} in ${formatDuration(remainingMs)}` : `${label} now`;
}

interface DayCardProps {
  day: SpotDay;
  report: SpotReport;
  isLoading: boolean;
  onSelectTime: (timeMs: number) => void;
}

export function DayCard({ day, report, isLoading, onSelectTime }: DayCardProps) {
  const { days, point, timeFormat, nowMs } = report;
  const title = getDayTitle(day.date, getLocalDate(nowMs, timeFormat.zone));
  const [firstEvent] = listComingEvents([day], nowMs);
  const hasNextEvent = firstEvent && firstEvent === listComingEvents(days, nowMs)[0];
  // When the day's first event has low confidence, one note in the heading covers both rows.
  const hasLowConfidence = firstEvent && getEventTiming(firstEvent, nowMs) === 'lowConfidence';

  const renderRow = (event: SunEvent | null, light: LightBand[], absenceMessage: string) =>
    event ? (
      <EventRow
        event={event}
        date={day.date}
        light={light}
        report={report}
        isLoading={isLoading}
        showsConfidence={!hasLowConfidence}
        onSelectTime={onSelectTime}
      />
    ) : (
      <NoEventRow isSunUp message={absenceMessage} light={light} timeFormat={timeFormat} />
    );

  return (
    <Card role="group" aria-label={`${title.name} ${title.detail}`} className="overflow-hidden">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-3 pt-3">
        <AppText role="heading" variant="strong">
          {title.name}{' '}
          <TextSpan variant="label" color="secondary">
            {title.detail}
          </TextSpan>
        </AppText>
        {hasNextEvent && (
          <AppText variant="caption" color={SUN_EVENT_APPEARANCE[firstEvent.kind].color}>
            {formatCountdown(firstEvent, nowMs)}
          </AppText>
        )}
        {hasLowConfidence && point && <LowConfidenceNote />}
      </View>
      {day.polar === 'none' ? (
        <>
          {renderRow(day.sunrise, day.morningLight, 'Sun is already up')}
          <View className="mx-3 h-px bg-cardBorder" />
          {renderRow(day.sunset, day.eveningLight, POLAR_MESSAGES.day)}
        </>
      ) : (
        <NoEventRow
          isSunUp={day.polar === 'day'}
          message={POLAR_MESSAGES[day.polar]}
          light={listPolarLight(day, nowMs)}
          timeFormat={timeFormat}
        />
      )}
    </Card>
  );
}
