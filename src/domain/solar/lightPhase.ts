import type { Coordinates } from '../geo/coordinates';

import {
  BLUE_MIN_ALTITUDE_DEG,
  GOLDEN_MAX_ALTITUDE_DEG,
  GOLDEN_MIN_ALTITUDE_DEG,
  HORIZON_ALTITUDE_DEG,
} from './altitudes';
import {
  computeSunPath,
  findCrossingMs,
  getSolarDayIndex,
  isAboveAltitude,
  listSunPaths,
  type SunPath,
} from './sunPath';
import { computeSunPosition } from './sunPosition';

export type LightPhase = 'day' | 'golden' | 'blue' | 'night';

/** 'none' when the solar day has a sunrise, a sunset or both. */
export type PolarState = 'none' | 'day' | 'night';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface LightBand extends TimeRange {
  phase: LightPhase;
}

const PHASE_BOUNDARIES_DEG = [
  BLUE_MIN_ALTITUDE_DEG,
  GOLDEN_MIN_ALTITUDE_DEG,
  GOLDEN_MAX_ALTITUDE_DEG,
];

export function getLightPhase(coordinates: Coordinates, timeMs: number): LightPhase {
  const { altitudeDeg } = computeSunPosition(coordinates, timeMs);
  if (altitudeDeg >= GOLDEN_MAX_ALTITUDE_DEG) return 'day';
  if (altitudeDeg >= GOLDEN_MIN_ALTITUDE_DEG) return 'golden';
  return altitudeDeg >= BLUE_MIN_ALTITUDE_DEG ? 'blue' : 'night';
}

/** Contiguous bands that cover the interval. Adjacent bands always differ in phase. */
export function listLightBands(
  coordinates: Coordinates,
  startMs: number,
  endMs: number,
): LightBand[] {
  const crossingTimesMs = listSunPaths(coordinates, startMs, endMs)
    .flatMap(({ morning, evening }) => [morning, evening])
    .flatMap((halfDay) => PHASE_BOUNDARIES_DEG.map((degrees) => findCrossingMs(halfDay, degrees)))
    .filter((timeMs) => timeMs !== null)
    .filter((timeMs) => timeMs > startMs && timeMs < endMs)
    .sort((first, second) => first - second);

  const bands: LightBand[] = [];
  for (const bandEndMs of [...crossingTimesMs, endMs]) {
    const previousBand = bands.at(-1);
    const bandStartMs = previousBand?.endMs ?? startMs;
    const phase = getLightPhase(coordinates, (bandStartMs + bandEndMs) / 2);
    if (previousBand?.phase === phase) previousBand.endMs = bandEndMs;
    else bands.push({ phase, startMs: bandStartMs, endMs: bandEndMs });
  }
  return bands;
}

export function getPathPolarState({ morning, evening }: SunPath): PolarState {
  if (!isAboveAltitude(morning.noon, HORIZON_ALTITUDE_DEG)) return 'night';
  const staysUp =
    isAboveAltitude(morning.midnight, HORIZON_ALTITUDE_DEG) &&
    isAboveAltitude(evening.midnight, HORIZON_ALTITUDE_DEG);
  return staysUp ? 'day' : 'none';
}

/** The state of the solar day that contains `timeMs`. */
export function getPolarState(coordinates: Coordinates, timeMs: number): PolarState {
  return getPathPolarState(computeSunPath(coordinates, getSolarDayIndex(coordinates.lon, timeMs)));
}
