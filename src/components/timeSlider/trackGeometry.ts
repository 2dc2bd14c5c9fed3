import { millisecondsInHour } from 'date-fns/constants';

import { clamp } from '@/domain/math';
import { LAST_HOUR_INDEX } from '@/domain/time/forecastWindow';

export const TRACK_HEIGHT = 14;
export const THUMB_SIZE = { width: 14, height: 28 };
/** The touch area extends this far beyond each end of the track. */
export const TRACK_INSET = 16;

export const TRACK_DURATION_MS = LAST_HOUR_INDEX * millisecondsInHour;

export interface TrackScale {
  windowStartMs: number;
  width: number;
}

export function getTrackX(timeMs: number, { windowStartMs, width }: TrackScale): number {
  return clamp((timeMs - windowStartMs) / TRACK_DURATION_MS, 0, 1) * width;
}
