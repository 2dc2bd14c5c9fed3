import { millisecondsInDay } from 'date-fns/constants';

import { toRadians } from '../math';

/** The part of the sun's position that is the same for every observer. */
export interface Ephemeris {
  sinDeclination: number;
  cosDeclination: number;
  /** Apparent solar time minus mean solar time. */
  equationOfTimeMs: number;
}

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const JULIAN_CENTURY_MS = 36525 * millisecondsInDay;

/**
 * NOAA's solar equations, which follow Meeus, Astronomical Algorithms, 2nd edition. The comments
 * give Meeus's formula numbers. Coefficients are in degrees and variables in radians.
 */
export function computeEphemeris(timeMs: number): Ephemeris {
  const centuries = (timeMs - J2000_MS) / JULIAN_CENTURY_MS;
  // 25.2 to 25.4
  const meanLongitude = toRadians(280.46646 + centuries * (36000.76983 + centuries * 0.0003032));
  const meanAnomaly = toRadians(357.52911 + centuries * (35999.05029 - centuries * 0.0001537));
  const eccentricity = 0.016708634 - centuries * (0.000042037 + centuries * 0.0000001267);
  const sinAnomaly = Math.sin(meanAnomaly);
  const sinDoubleAnomaly = Math.sin(2 * meanAnomaly);

  // Chapter 25: the equation of the centre, then nutation and aberration.
  const equationOfCenter = toRadians(
    sinAnomaly * (1.914602 - centuries * (0.004817 + centuries * 0.000014)) +
      sinDoubleAnomaly * (0.019993 - centuries * 0.000101) +
      Math.sin(3 * meanAnomaly) * 0.000289,
  );
  const lunarNode = toRadians(125.04 - 1934.136 * centuries);
  const apparentLongitude =
    meanLongitude + equationOfCenter - toRadians(0.00569 + 0.00478 * Math.sin(lunarNode));

  // 22.2 (linear term), 25.8 and 25.7
  const obliquity = toRadians(23.439291 - 0.0130042 * centuries + 0.00256 * Math.cos(lunarNode));
  const sinDeclination = Math.sin(obliquity) * Math.sin(apparentLongitude);

  // 28.3
  const obliquityFactor = Math.tan(obliquity / 2) ** 2;
  const equationOfTime =
    obliquityFactor * Math.sin(2 * meanLongitude) -
    2 * eccentricity * sinAnomaly +
    4 * eccentricity * obliquityFactor * sinAnomaly * Math.cos(2 * meanLongitude) -
    0.5 * obliquityFactor ** 2 * Math.sin(4 * meanLongitude) -
    1.25 * eccentricity ** 2 * sinDoubleAnomaly;

  return {
    sinDeclination,
    cosDeclination: Math.sqrt(1 - sinDeclination ** 2),
    equationOfTimeMs: (equationOfTime / (2 * Math.PI)) * millisecondsInDay,
  };
}
