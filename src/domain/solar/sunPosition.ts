import { millisecondsInDay } from 'date-fns/constants';

import type { Coordinates } from '../geo/coordinates';
import { clamp, toDegrees, toRadians } from '../math';

import { computeEphemeris } from './ephemeris';

export interface SunPosition {
  /** Of the sun's centre above a flat horizon, without refraction. */
  altitudeDeg: number;
  /** Clockwise from true north, in [0, 360). */
  azimuthDeg: number;
}

/** Meeus, Astronomical Algorithms, formulas 13.5 and 13.6. */
export function computeSunPosition({ lat, lon }: Coordinates, timeMs: number): SunPosition {
  const { sinDeclination, cosDeclination, equationOfTimeMs } = computeEphemeris(timeMs);
  const dayFraction = ((timeMs + equationOfTimeMs) % millisecondsInDay) / millisecondsInDay;
  const hourAngle = toRadians(360 * dayFraction + lon - 180);
  const sinLatitude = Math.sin(toRadians(lat));
  const cosLatitude = Math.cos(toRadians(lat));
  const meridianComponent = cosDeclination * Math.cos(hourAngle);
  const sinAltitude = sinLatitude * sinDeclination + cosLatitude * meridianComponent;
  const azimuthFromSouth = Math.atan2(
    cosDeclination * Math.sin(hourAngle),
    sinLatitude * meridianComponent - cosLatitude * sinDeclination,
  );
  return {
    altitudeDeg: toDegrees(Math.asin(clamp(sinAltitude, -1, 1))),
    azimuthDeg: (toDegrees(azimuthFromSouth) + 180) % 360,
  };
}
