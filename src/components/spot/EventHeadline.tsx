import { View } from 'react-native';

import type { SunEvent } from '@/domain/solar/sunEvents';
import { formatBearing } from '@/domain/spot/compass';
import { formatLocalTime, getDayOffsetMark, type TimeFormat } from '@/domain/spot/formatSpotTimes';
import { getApproximationMark, getClockTimeParts } from '@/domain/time/formatTime';
import type { LocalDate } from '@/domain/time/localDate';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { SUN_EVENT_APPEARANCE } from '../forecast/appearance';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TextSpan } from '../ui/TextSpan';

interface EventHeadlineProps {
  event: SunEvent;
  /** The date under which the event is listed. */
  date: LocalDate;
  timeFormat: TimeFormat;
  isDimmed: boolean;
}

/** The event's icon, time and bearing. */
export function EventHeadline({ event, date, timeFormat, isDimmed }: EventHeadlineProps) {
  const { zone, uses24HourClock } = timeFormat;
  const { label, icon, color } = SUN_EVENT_APPEARANCE[event.kind];
  const { digits, period } = getClockTimeParts(event.timeMs, zone, uses24HourClock);
  const dayOffsetMark = getDayOffsetMark(event.timeMs, date, zone);
  const bearing = formatBearing(event.azimuthDeg);
  const time = formatLocalTime(event.timeMs, timeFormat);
  const textColor = isDimmed ? 'secondary' : 'primary';
  const layoutClasses = useIsNarrowScreen() ? '' : 'flex-row flex-wrap items-center gap-x-1.5';

  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${time}${dayOffsetMark ? ` ${dayOffsetMark} day` : ''}, ${bearing}`}
      className="shrink grow flex-row items-center gap-2"
    >
      <Icon name={icon} size={22} color={isDimmed ? 'secondary' : color} />
      <View className={`shrink grow ${layoutClasses}`}>
        <AppText variant="time" color={textColor} className="min-w-[68px]">
          {getApproximationMark(zone) + digits}
          {period && (
            <TextSpan variant="microStrong" color={textColor}>{`\u00A0${period}`}</TextSpan>
          )}
          {dayOffsetMark && (
            <TextSpan variant="microStrong" color="warning">{`\u00A0${dayOffsetMark}`}</TextSpan>
          )}
        </AppText>
        <View className="flex-row items-center gap-1">
          <View style={{ transform: [{ rotate: `${event.azimuthDeg}deg` }] }}>
            <Icon name="navigation" size={14} color={textColor} />
          </View>
          <AppText variant="caption" color={textColor}>
            {bearing}
          </AppText>
        </View>
      </View>
    </View>
  );
}
