import type { ForecastPoint } from '../forecast/forecastPoint';
import type { Coordinates } from '../geo/coordinates';
import type { SunEvent } from '../solar/sunEvents';

import { assessConditions, type Conditions } from './conditions';
import { getEventTiming, isForecastable } from './eventTiming';
import type { TimeFormat } from './formatSpotTimes';
import type { SpotDay } from './spotDays';

/** A pin with everything that is known about it at `nowMs`. */
export interface SpotReport {
  coordinates: Coordinates;
  /** The name under which the spot is saved, if it is. */
  name: string | null;
  point: ForecastPoint | null;
  days: readonly SpotDay[];
  timeFormat: TimeFormat;
  nowMs: number;
}

/** Null for an event that has passed, lies beyond the window or has no data. */
export function assessEvent({ point, nowMs }: SpotReport, event: SunEvent): Conditions | null {
  if (!point || !isForecastable(getEventTiming(event, nowMs))) return null;
  return assessConditions(point, event.timeMs);
}
