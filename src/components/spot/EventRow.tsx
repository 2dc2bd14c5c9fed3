import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { LightBand } from '@/domain/solar/lightPhase';
import type { SunEvent } from '@/domain/solar/sunEvents';
import { explainEvent } from '@/domain/spot/conditions';
import { type EventTiming, getEventTiming, isForecastable } from '@/domain/spot/eventTiming';
import { assessEvent, type SpotReport } from '@/domain/spot/spotReport';
import type { LocalDate } from '@/domain/time/localDate';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { LowConfidenceNote } from '../forecast/ForecastNote';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { BadgeColumns } from './BadgeColumns';
import { ConditionNotes } from './ConditionNotes';
import { EventDetails } from './EventDetails';
import { EventHeadline } from './EventHeadline';
import { LightTimes } from './LightTimes';
import { ReasonSkeleton } from './ReasonSkeleton';

const TIMING_MESSAGES: Partial<Record<EventTiming, string>> = {
  passed: 'Already passed.',
  beyondWindow: 'Beyond the 72-hour forecast.',
};

interface EventRowProps {
  event: SunEvent;
  date: LocalDate;
  light: readonly LightBand[];
  report: SpotReport;
  isLoading: boolean;
  /** False when the day's heading already carries the low-confidence note. */
  showsConfidence: boolean;
  onSelectTime: (timeMs: number) => void;
}

/** A sunrise or sunset. Inside the forecast window, a tap opens its details. */
export function EventRow(props: EventRowProps) {
  const { event, date, light, report, isLoading, showsConfidence, onSelectTime } = props;
  const { point, timeFormat, nowMs } = report;
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const timing = getEventTiming(event, nowMs);
  const canOpen = isForecastable(timing);
  const hasPassed = timing === 'passed';
  const conditions = assessEvent(report, event);
  const isPending = isLoading && canOpen && !conditions;
  // Without any forecast, the sheet's banner or the skeleton gives the reason.
  const gapMessage = point && !isLoading ? 'No forecast for this time.' : null;
  const sentence = conditions
    ? explainEvent(conditions, event.kind)
    : (TIMING_MESSAGES[timing] ?? gapMessage);

  return (
    <View className={hasPassed ? 'opacity-75' : 'opacity-100'}>
      <Pressable
        role="button"
        aria-expanded={canOpen ? isOpen : undefined}
        disabled={!canOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="gap-1 px-3 pb-2.5 pt-2 active:bg-card"
      >
        <View className="flex-row flex-wrap items-center gap-y-1">
          <EventHeadline event={event} date={date} timeFormat={timeFormat} isDimmed={hasPassed} />
          <BadgeColumns conditions={conditions} isLoading={isPending} />
        </View>
        <View className={`flex-row items-end ${isNarrow ? 'pl-0' : 'pl-[30px]'}`}>
          <View className="flex-1">
            <LightTimes light={light} timeFormat={timeFormat} />
            {isPending && <ReasonSkeleton />}
            {sentence && (
              <AppText variant="caption" color="secondary">
                {sentence}
              </AppText>
            )}
            {conditions && (
              <View className="flex-row flex-wrap gap-x-3">
                <ConditionNotes conditions={conditions} timeFormat={timeFormat} />
                {showsConfidence && timing === 'lowConfidence' && <LowConfidenceNote />}
              </View>
            )}
          </View>
          {canOpen && (
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
          )}
        </View>
      </Pressable>
      {isOpen && canOpen && (
        <EventDetails event={event} conditions={conditions} onSelectTime={onSelectTime} />
      )}
    </View>
  );
}
