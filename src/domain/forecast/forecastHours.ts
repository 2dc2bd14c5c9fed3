import { millisecondsInHour } from 'date-fns/constants';

import { getWindowStartMs } from '../time/forecastWindow';

import type { ForecastPoint } from './forecastPoint';
import type { ForecastProblem } from './forecastProblem';
import { isFresh } from './freshness';

/** One spare hour before the window, for clock skew. */
export const PAST_HOUR_COUNT = 1;
/** The window and two spare hours, for the cache's lifetime and for interpolation. */
export const FUTURE_HOUR_COUNT = 74;
export const STORED_HOUR_COUNT = PAST_HOUR_COUNT + FUTURE_HOUR_COUNT;

/** A difference of one hour also occurs when the hour changes during a request. */
const MIN_CLOCK_ERROR_HOURS = 2;

export function getExpectedFirstHourMs(fetchedAtMs: number): number {
  return getWindowStartMs(fetchedAtMs) - PAST_HOUR_COUNT * millisecondsInHour;
}

/** A fresh point never expires: if its hours seem past, it is the device's clock that is wrong. */
export function isExpired(point: ForecastPoint, nowMs: number): boolean {
  const endMs = point.firstHourMs + point.columns.highCloud.length * millisecondsInHour;
  return endMs <= nowMs && !isFresh(point.fetchedAtMs, nowMs);
}

/**
 * The service's clock sets a point's first hour and the device's sets `fetchedAtMs`. Only fresh
 * points are compared, because the clock may have been corrected since the others arrived.
 */
export function detectClockProblem(
  points: Iterable<ForecastPoint>,
  nowMs: number,
): ForecastProblem | null {
  for (const { fetchedAtMs, firstHourMs } of points) {
    const errorHours = (getExpectedFirstHourMs(fetchedAtMs) - firstHourMs) / millisecondsInHour;
    if (Math.abs(errorHours) >= MIN_CLOCK_ERROR_HOURS && isFresh(fetchedAtMs, nowMs)) {
      return { kind: 'clock', errorHours };
    }
  }
  return null;
}
