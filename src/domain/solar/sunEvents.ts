import type { Coordinates } from '../geo/coordinates';

import { HORIZON_ALTITUDE_DEG } from './altitudes';
import { findCrossingMs, listSunPaths, type SunPath } from './sunPath';
import { computeSunPosition } from './sunPosition';

export type SunEventKind = 'sunrise' | 'sunset';

export interface SunEvent {
  kind: SunEventKind;
  timeMs: number;
  azimuthDeg: number;
}

export function findSunEvent(
  coordinates: Coordinates,
  path: SunPath,
  kind: SunEventKind,
): SunEvent | null {
  const halfDay = kind === 'sunrise' ? path.morning : path.evening;
  const timeMs = findCrossingMs(halfDay, HORIZON_ALTITUDE_DEG);
  if (timeMs === null) return null;
  return { kind, timeMs, azimuthDeg: computeSunPosition(coordinates, timeMs).azimuthDeg };
}

/** The sunrises and sunsets in [`startMs`, `endMs`), in ascending order. */
export function listSunEvents(
  coordinates: Coordinates,
  startMs: number,
  endMs: number,
): SunEvent[] {
  return listSunPaths(coordinates, startMs, endMs)
    .flatMap((path) => [
      findSunEvent(coordinates, path, 'sunrise'),
      findSunEvent(coordinates, path, 'sunset'),
    ])
    .filter((event) => event !== null)
    .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
}
