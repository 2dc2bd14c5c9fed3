import { millisecondsInDay } from 'date-fns/constants';

import { getUtcOffsetSec, type PlaceZone } from './placeZone';

/** A calendar date as 'YYYY-MM-DD'. */
export type LocalDate = string;

/** A Date whose UTC fields read as the wall clock in `zone`. */
export function toWallClock(timeMs: number, zone: PlaceZone): Date {
  return new Date(timeMs + getUtcOffsetSec(zone, timeMs) * 1000);
}

function toLocalDate(wallClock: Date): LocalDate {
  return wallClock.toISOString().slice(0, 10);
}

export function getLocalDate(timeMs: number, zone: PlaceZone): LocalDate {
  return toLocalDate(toWallClock(timeMs, zone));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}
