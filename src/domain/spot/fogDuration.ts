import { millisecondsInHour } from 'date-fns/constants';

import type { ForecastPoint } from '../forecast/forecastPoint';
import { HIGH_LEVEL_MIN } from '../forecast/rating';
import { sampleMetric } from '../forecast/sampleForecast';

/** Fog is likely while its badge is green. */
export const LIKELY_FOG_MIN = HIGH_LEVEL_MIN;
/** Fog that lasts longer than this is not given an end time. */
export const MAX_FOG_HOUR_COUNT = 12;

export type FogDuration = { kind: 'until'; endMs: number } | { kind: 'persistent' };

/**
 * How long fog stays likely after `timeMs`: until the first hour at which it no longer is. Null
 * when fog is not likely at `timeMs`, or when the data ends before the fog does.
 */
export function findFogDuration(point: ForecastPoint, timeMs: number): FogDuration | null {
  if ((sampleMetric(point, 'fog', timeMs) ?? 0) < LIKELY_FOG_MIN) return null;
  const nextHourIndex = Math.floor(timeMs / millisecondsInHour) + 1;
  for (let offset = 0; offset <= MAX_FOG_HOUR_COUNT; offset++) {
    const hourMs = (nextHourIndex + offset) * millisecondsInHour;
    const fog = sampleMetric(point, 'fog', hourMs);
    if (fog === null) return null;
    if (fog < LIKELY_FOG_MIN) return { kind: 'until', endMs: hourMs };
  }
  return { kind: 'persistent' };
}
