import type { Coordinates } from '../geo/coordinates';
import type { LocalDate } from '../time/localDate';

import type { PolarState, TimeRange } from './lightPhase';
import { computeSolarTimes } from './solarTimes';

export type IsoRange = [start: string, end: string];

/** `SolarTimes` in serialisable form. Instants are ISO strings in UTC. */
export interface SolarDay {
  date: LocalDate;
  sunrise: string | null;
  sunset: string | null;
  sunriseAz: number | null;
  sunsetAz: number | null;
  goldenAM: IsoRange | null;
  goldenPM: IsoRange | null;
  blueAM: IsoRange | null;
  bluePM: IsoRange | null;
  polar: PolarState;
}

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** `Date` rolls 30 February over into March, so the day of the month is compared. */
function isValidDate(date: string): boolean {
  return DATE_PATTERN.test(date) && new Date(date).getUTCDate() === Number(date.slice(-2));
}

function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The shared boundary is formatted once, because `toISOString` costs more than the astronomy. */
function formatAdjacentRanges(
  earlier: TimeRange | null,
  later: TimeRange | null,
): [IsoRange | null, IsoRange | null] {
  const boundaryMs = earlier?.endMs ?? later?.startMs;
  if (boundaryMs === undefined) return [null, null];
  const boundary = formatInstant(boundaryMs);
  return [
    earlier && [formatInstant(earlier.startMs), boundary],
    later && [boundary, formatInstant(later.endMs)],
  ];
}

/** Throws a RangeError for invalid `coordinates`, an invalid `date` or an unknown `ianaZone`. */
export function computeSolarDay(
  coordinates: Coordinates,
  date: LocalDate,
  ianaZone: string,
): SolarDay {
  const { lat, lon } = coordinates;
  if (!(Math.abs(lat) <= 90 && Number.isFinite(lon))) {
    throw new RangeError(`lat must be within ±90 and lon finite; received ${lat}, ${lon}`);
  }
  if (!isValidDate(date)) {
    throw new RangeError(`date must be a calendar date as YYYY-MM-DD; received "${date}"`);
  }
  const { sunrise, sunset, morning, evening, polar } = computeSolarTimes(coordinates, date, {
    kind: 'iana',
    name: ianaZone,
    isApproximate: false,
  });
  const [blueAM, goldenAM] = formatAdjacentRanges(morning.blue, morning.golden);
  const [goldenPM, bluePM] = formatAdjacentRanges(evening.golden, evening.blue);
  return {
    date,
    sunrise: sunrise && formatInstant(sunrise.timeMs),
    sunset: sunset && formatInstant(sunset.timeMs),
    sunriseAz: sunrise && sunrise.azimuthDeg,
    sunsetAz: sunset && sunset.azimuthDeg,
    goldenAM,
    goldenPM,
    blueAM,
    bluePM,
    polar,
  };
}
