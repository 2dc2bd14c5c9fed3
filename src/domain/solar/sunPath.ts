import { millisecondsInDay } from 'date-fns/constants';

import { type Coordinates, wrapLongitude } from '../geo/coordinates';
import { interpolateLinear, toRadians } from '../math';
import type { LocalDate } from '../time/localDate';
import { getUtcOffsetSec, type PlaceZone } from '../time/placeZone';

import { computeEphemeris } from './ephemeris';

/**
 * Solar noon or solar midnight. Around it, by Meeus's formula 13.6,
 * sin(altitude) = `baseline` + `amplitude` × cos(hour angle).
 */
export interface Transit {
  timeMs: number;
  baseline: number;
  amplitude: number;
  sinAltitude: number;
}

/** A morning or an evening: the sun is lowest at `midnight` and highest at `noon`. */
export interface HalfDay {
  midnight: Transit;
  noon: Transit;
}

/** One solar day, from solar midnight to solar midnight. */
export interface SunPath {
  morning: HalfDay;
  evening: HalfDay;
}

/** About 0.00006°, or 0.02 s at middle latitudes. */
const SIN_ALTITUDE_TOLERANCE = 1e-6;
const MAX_ITERATION_COUNT = 40;

function getMeanTimeOffsetMs(lon: number): number {
  return (wrapLongitude(lon) / 360) * millisecondsInDay;
}

/** A day index counts days since 1970-01-01 in the mean solar time of `lon`. */
export function getSolarDayIndex(lon: number, timeMs: number): number {
  const apparentTimeMs = timeMs + computeEphemeris(timeMs).equationOfTimeMs;
  return Math.floor((apparentTimeMs + getMeanTimeOffsetMs(lon)) / millisecondsInDay);
}

/** The solar day whose noon falls on `date`. Near the date line it is a day off the calendar. */
export function getSolarDayIndexOfDate(lon: number, date: LocalDate, zone: PlaceZone): number {
  const calendarIndex = Date.parse(date) / millisecondsInDay;
  const meanNoonMs = (calendarIndex + 0.5) * millisecondsInDay - getMeanTimeOffsetMs(lon);
  const wallClockMs = meanNoonMs + getUtcOffsetSec(zone, meanNoonMs) * 1000;
  const dayShift = Math.floor(wallClockMs / millisecondsInDay) - calendarIndex;
  return calendarIndex - dayShift;
}

export function computeSunPath({ lat, lon }: Coordinates, dayIndex: number): SunPath {
  const sinLatitude = Math.sin(toRadians(lat));
  const cosLatitude = Math.cos(toRadians(lat));
  const computeTransit = (fractionalDayIndex: number, cosHourAngle: 1 | -1): Transit => {
    const meanTimeMs = fractionalDayIndex * millisecondsInDay - getMeanTimeOffsetMs(lon);
    const { sinDeclination, cosDeclination, equationOfTimeMs } = computeEphemeris(meanTimeMs);
    const baseline = sinLatitude * sinDeclination;
    const amplitude = cosLatitude * cosDeclination;
    const sinAltitude = baseline + amplitude * cosHourAngle;
    return { timeMs: Math.round(meanTimeMs - equationOfTimeMs), baseline, amplitude, sinAltitude };
  };
  const noon = computeTransit(dayIndex + 0.5, 1);
  return {
    morning: { midnight: computeTransit(dayIndex, -1), noon },
    evening: { midnight: computeTransit(dayIndex + 1, -1), noon },
  };
}

/** Every solar day that overlaps the interval, in order. */
export function listSunPaths(coordinates: Coordinates, startMs: number, endMs: number): SunPath[] {
  const firstIndex = getSolarDayIndex(coordinates.lon, startMs);
  const dayCount = getSolarDayIndex(coordinates.lon, endMs) - firstIndex + 1;
  return Array.from({ length: dayCount }, (_, offset) =>
    computeSunPath(coordinates, firstIndex + offset),
  );
}

export function isAboveAltitude(transit: Transit, altitudeDeg: number): boolean {
  return transit.sinAltitude >= Math.sin(toRadians(altitudeDeg));
}

/**
 * The instant at which the sun passes `altitudeDeg`, or null when it does not.
 *
 * The closed hour-angle formula holds the declination fixed, so it misses events on the days when
 * polar day or night begins or ends. Here the declination is interpolated between the transits, and
 * the root is bracketed. sin(altitude) is nearly linear in cos(hour angle), so the method of false
 * position on that variable usually converges in two or three iterations.
 */
export function findCrossingMs({ midnight, noon }: HalfDay, altitudeDeg: number): number | null {
  const target = Math.sin(toRadians(altitudeDeg));
  let lowerCosine = -1;
  let lowerError = midnight.sinAltitude - target;
  let upperCosine = 1;
  let upperError = noon.sinAltitude - target;
  if (lowerError >= 0 || upperError < 0) return null;

  let fractionFromNoon = 0;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const rootFraction = lowerError / (lowerError - upperError);
    const cosine = interpolateLinear(lowerCosine, upperCosine, rootFraction);
    fractionFromNoon = Math.acos(cosine) / Math.PI;
    const baseline = interpolateLinear(noon.baseline, midnight.baseline, fractionFromNoon);
    const amplitude = interpolateLinear(noon.amplitude, midnight.amplitude, fractionFromNoon);
    const error = baseline + amplitude * cosine - target;
    if (Math.abs(error) < SIN_ALTITUDE_TOLERANCE) break;
    if (error < 0) {
      lowerCosine = cosine;
      lowerError = error;
    } else {
      upperCosine = cosine;
      upperError = error;
    }
  }
  return Math.round(interpolateLinear(noon.timeMs, midnight.timeMs, fractionFromNoon));
}
