import { millisecondsInMinute } from 'date-fns/constants';

import { type LocalDate, getLocalDate, toWallClock } from './localDate';
import type { PlaceZone } from './placeZone';

export interface TimeTick {
  kind: 'dayStart' | 'noon';
  timeMs: number;
  date: LocalDate;
}

/** Every zone's offset is a multiple of this. */
const STEP_MS = 15 * millisecondsInMinute;

/** A day starts when the date changes, since a clock change can skip midnight itself. */
export function listTimeTicks(startMs: number, endMs: number, zone: PlaceZone): TimeTick[] {
  const ticks: TimeTick[] = [];
  let previousDay = toWallClock(startMs - STEP_MS, zone).getUTCDate();
  for (let timeMs = startMs; timeMs <= endMs; timeMs += STEP_MS) {
    const wallClock = toWallClock(timeMs, zone);
    const isDayStart = wallClock.getUTCDate() !== previousDay;
    const isNoon = wallClock.getUTCHours() === 12 && wallClock.getUTCMinutes() === 0;
    if (isDayStart || isNoon) {
      ticks.push({ kind: isNoon ? 'noon' : 'dayStart', timeMs, date: getLocalDate(timeMs, zone) });
    }
    previousDay = wallClock.getUTCDate();
  }
  return ticks;
}
