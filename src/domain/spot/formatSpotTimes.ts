import { millisecondsInDay } from 'date-fns/constants';

import type { TimeRange } from '../solar/lightPhase';
import {
  formatClockTime,
  formatDayAndMonth,
  formatShortDate,
  formatWeekday,
  getApproximationMark,
  getClockTimeParts,
  roundToMinute,
} from '../time/formatTime';
import { countDaysBetween, getLocalDate, type LocalDate } from '../time/localDate';
import type { PlaceZone } from '../time/placeZone';

import { type FogDuration, MAX_FOG_HOUR_COUNT } from './fogDuration';

/** How a spot's times are displayed. */
export interface TimeFormat {
  zone: PlaceZone;
  uses24HourClock: boolean;
}

export const POLAR_MESSAGES = { day: 'Sun does not set', night: 'Sun does not rise' } as const;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** "Tomorrow" and "Tue 12 Oct", or "Wednesday" and "13 Oct". */
export function getDayTitle(date: LocalDate, today: LocalDate): { name: string; detail: string } {
  const relativeName = RELATIVE_DAY_NAMES.get(countDaysBetween(today, date));
  return relativeName
    ? { name: relativeName, detail: formatShortDate(date) }
    : { name: formatWeekday(date), detail: formatDayAndMonth(date) };
}

/** "07:33", or "≈07:33" in an unconfirmed zone. */
export function formatLocalTime(timeMs: number, { zone, uses24HourClock }: TimeFormat): string {
  return getApproximationMark(zone) + formatClockTime(timeMs, zone, uses24HourClock);
}

/** "+1" or "−1" when the displayed time is on the day after or before `date`, otherwise null. */
export function getDayOffsetMark(timeMs: number, date: LocalDate, zone: PlaceZone): string | null {
  const dayOffset = countDaysBetween(date, getLocalDate(roundToMinute(timeMs), zone));
  if (dayOffset === 0) return null;
  return dayOffset > 0 ? '+1' : '−1';
}

/** "06:57–07:11", "6:57–7:11 AM" or "10:06 AM–2:05 PM". */
export function formatTimeRange({ startMs, endMs }: TimeRange, format: TimeFormat): string {
  if (endMs - startMs >= millisecondsInDay) return 'for 24 hours or more';
  const { zone, uses24HourClock } = format;
  const start = getClockTimeParts(startMs, zone, uses24HourClock);
  const sharesPeriod = start.period === getClockTimeParts(endMs, zone, uses24HourClock).period;
  const startText = sharesPeriod ? start.digits : formatClockTime(startMs, zone, uses24HourClock);
  return `${startText}–${formatClockTime(endMs, zone, uses24HourClock)}`;
}

export function formatFogDuration(duration: FogDuration, format: TimeFormat): string {
  if (duration.kind === 'persistent') return `Fog for ${MAX_FOG_HOUR_COUNT} hours or more`;
  return `Fog until about ${formatClockTime(duration.endMs, format.zone, format.uses24HourClock)}`;
}
