import { millisecondsInMinute } from 'date-fns/constants';

import type { ForecastPoint, WeatherVariable } from './forecastPoint';
import { isFresh } from './freshness';

/** A column of nulls is usually a passing fault of the service, so it is requested again sooner. */
export const INCOMPLETE_POINT_LIFETIME_MS = 5 * millisecondsInMinute;

/** Without one of these there is no fog score or no high-cloud value. */
const REQUIRED_VARIABLES: WeatherVariable[] = ['highCloud', 'lowCloud', 'rh', 'tempC', 'dewC'];

function isComplete({ columns }: ForecastPoint): boolean {
  return REQUIRED_VARIABLES.every((variable) => columns[variable].some((value) => value !== null));
}

/** True while a cached point makes a new request for it unnecessary. */
export function isReusable(point: ForecastPoint, nowMs: number): boolean {
  if (!isFresh(point.fetchedAtMs, nowMs)) return false;
  return nowMs - point.fetchedAtMs < INCOMPLETE_POINT_LIFETIME_MS || isComplete(point);
}
