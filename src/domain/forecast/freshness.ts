import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { ForecastPoint } from './forecastPoint';

export const FRESH_DURATION_MS = millisecondsInHour;
/** The UI's clock ticks once a minute, so new data can appear slightly ahead of it. */
const FUTURE_TOLERANCE_MS = 2 * millisecondsInMinute;

/** Data from the future is stale: the clock was set back, so its age is unknown. */
export function isFresh(fetchedAtMs: number, nowMs: number): boolean {
  const ageMs = nowMs - fetchedAtMs;
  return ageMs > -FUTURE_TOLERANCE_MS && ageMs < FRESH_DURATION_MS;
}

/** A set of points is as old as its oldest member. */
export function getOldestFetchTimeMs(points: readonly ForecastPoint[]): number {
  return Math.min(...points.map((point) => point.fetchedAtMs));
}
