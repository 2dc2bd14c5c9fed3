import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

import { getLocalDate, type LocalDate, toWallClock } from './localDate';
import { getUtcOffsetSec, type PlaceZone } from './placeZone';

// Formatting uses no Intl call, because the header does it on every slider step.
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export interface ClockTimeParts {
  digits: string;
  period: 'AM' | 'PM' | null;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The nearest whole minute, which is the precision of every displayed time. */
export function roundToMinute(timeMs: number): number {
  return Math.round(timeMs / millisecondsInMinute) * millisecondsInMinute;
}

export function getClockTimeParts(
  timeMs: number,
  zone: PlaceZone,
  uses24HourClock: boolean,
): ClockTimeParts {
  const wallClock = toWallClock(roundToMinute(timeMs), zone);
  const hour = wallClock.getUTCHours();
  const minutes = padTwoDigits(wallClock.getUTCMinutes());
  if (uses24HourClock) return { digits: `${padTwoDigits(hour)}:${minutes}`, period: null };
  return { digits: `${hour % 12 || 12}:${minutes}`, period: hour < 12 ? 'AM' : 'PM' };
}

/** "07:33" or "7:33 AM", with a no-break space. */
export function formatClockTime(timeMs: number, zone: PlaceZone, uses24HourClock: boolean): string {
  const { digits, period } = getClockTimeParts(timeMs, zone, uses24HourClock);
  return period ? `${digits}\u00A0${period}` : digits;
}

/** "≈" for a time displayed in an unconfirmed zone, otherwise nothing. */
export function getApproximationMark(zone: PlaceZone): string {
  return zone.isApproximate ? '≈' : '';
}

/** "Tuesday" */
export function formatWeekday(date: LocalDate): string {
  return WEEKDAYS[new Date(date).getUTCDay()] ?? '';
}

/** "Tue" */
export function formatShortWeekday(date: LocalDate): string {
  return formatWeekday(date).slice(0, 3);
}

/** "12 Oct" */
export function formatDayAndMonth(date: LocalDate): string {
  const parsedDate = new Date(date);
  return `${parsedDate.getUTCDate()} ${MONTHS[parsedDate.getUTCMonth()]}`;
}

/** "Tue 12 Oct" */
export function formatShortDate(date: LocalDate): string {
  return `${formatShortWeekday(date)} ${formatDayAndMonth(date)}`;
}

/** "Tue 07:33", or "Tue ≈07:33" in an unconfirmed zone. */
export function formatWeekdayAndTime(
  timeMs: number,
  zone: PlaceZone,
  uses24HourClock: boolean,
): string {
  const weekday = formatShortWeekday(getLocalDate(roundToMinute(timeMs), zone));
  return `${weekday} ${getApproximationMark(zone)}${formatClockTime(timeMs, zone, uses24HourClock)}`;
}

/** "07:33" on the local date of `nowMs`, otherwise "Tue 07:33". */
export function formatTimeRelativeToToday(
  timeMs: number,
  nowMs: number,
  zone: PlaceZone,
  uses24HourClock: boolean,
): string {
  return getLocalDate(roundToMinute(timeMs), zone) === getLocalDate(nowMs, zone)
    ? getApproximationMark(zone) + formatClockTime(timeMs, zone, uses24HourClock)
    : formatWeekdayAndTime(timeMs, zone, uses24HourClock);
}

/** "UTC", "UTC−3" or "UTC+5:45". */
export function formatUtcOffset(offsetSec: number): string {
  if (offsetSec === 0) return 'UTC';
  const totalMinutes = Math.round(Math.abs(offsetSec) / 60);
  const minutes = totalMinutes % minutesInHour;
  const hours = Math.floor(totalMinutes / minutesInHour);
  return `UTC${offsetSec < 0 ? '−' : '+'}${hours}${minutes ? `:${padTwoDigits(minutes)}` : ''}`;
}

/** "Europe/London · UTC+1", "Europe/London · approximate", "UTC−3" or "UTC−3 · approximate". */
export function formatZoneLabel(zone: PlaceZone, timeMs: number): string {
  const offset = formatUtcOffset(getUtcOffsetSec(zone, timeMs));
  if (zone.kind === 'fixed') return zone.isApproximate ? `${offset} · approximate` : offset;
  return `${zone.name.replaceAll('_', ' ')} · ${zone.isApproximate ? 'approximate' : offset}`;
}

/** "45 min", "10 h 29 min" or "2 days 3 h", rounded down. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / millisecondsInMinute);
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (days > 0) return `${days} ${days === 1 ? 'day' : 'days'}${hours ? ` ${hours} h` : ''}`;
  if (hours > 0) return `${hours} h${minutes ? ` ${minutes} min` : ''}`;
  return `${minutes} min`;
}

/** "just now" or "12 min ago". */
export function formatAge(ageMs: number): string {
  return ageMs < millisecondsInMinute ? 'just now' : `${formatDuration(ageMs)} ago`;
}
