import type { Coordinates } from '../geo/coordinates';
import type { LocalDate } from '../time/localDate';
import type { PlaceZone } from '../time/placeZone';

import {
  BLUE_MIN_ALTITUDE_DEG,
  GOLDEN_MAX_ALTITUDE_DEG,
  GOLDEN_MIN_ALTITUDE_DEG,
} from './altitudes';
import { getPathPolarState, type PolarState, type TimeRange } from './lightPhase';
import { findSunEvent, type SunEvent } from './sunEvents';
import {
  computeSunPath,
  findCrossingMs,
  getSolarDayIndexOfDate,
  type HalfDay,
  isAboveAltitude,
} from './sunPath';

/** A range is null when absent, and stops at solar noon or midnight when it is open-ended. */
export interface LightRanges {
  blue: TimeRange | null;
  golden: TimeRange | null;
}

/** The events of the solar day whose noon falls on `date`. They can lie on a neighbouring date. */
export interface SolarTimes {
  date: LocalDate;
  sunrise: SunEvent | null;
  sunset: SunEvent | null;
  morning: LightRanges;
  evening: LightRanges;
  polar: PolarState;
}

/** The crossing, or else the transit at which the sun comes nearest to `altitudeDeg`. */
function findClampedCrossingMs(halfDay: HalfDay, altitudeDeg: number): number {
  const { noon, midnight } = halfDay;
  return (
    findCrossingMs(halfDay, altitudeDeg) ??
    (isAboveAltitude(noon, altitudeDeg) ? midnight.timeMs : noon.timeMs)
  );
}

function createRange(firstMs: number, secondMs: number): TimeRange | null {
  if (firstMs === secondMs) return null;
  return { startMs: Math.min(firstMs, secondMs), endMs: Math.max(firstMs, secondMs) };
}

function findLightRanges(halfDay: HalfDay): LightRanges {
  const sharedBoundaryMs = findClampedCrossingMs(halfDay, GOLDEN_MIN_ALTITUDE_DEG);
  return {
    blue: createRange(findClampedCrossingMs(halfDay, BLUE_MIN_ALTITUDE_DEG), sharedBoundaryMs),
    golden: createRange(sharedBoundaryMs, findClampedCrossingMs(halfDay, GOLDEN_MAX_ALTITUDE_DEG)),
  };
}

export function computeSolarTimes(
  coordinates: Coordinates,
  date: LocalDate,
  zone: PlaceZone,
): SolarTimes {
  const path = computeSunPath(coordinates, getSolarDayIndexOfDate(coordinates.lon, date, zone));
  return {
    date,
    sunrise: findSunEvent(coordinates, path, 'sunrise'),
    sunset: findSunEvent(coordinates, path, 'sunset'),
    morning: findLightRanges(path.morning),
    evening: findLightRanges(path.evening),
    polar: getPathPolarState(path),
  };
}
