import { Body, Equator, Horizon, Observer, SearchAltitude } from 'astronomy-engine';

import type { Coordinates } from '@/domain/geo/coordinates';

/** The sun's unrefracted position according to astronomy-engine, an independent implementation. */
export function computeReferencePosition({ lat, lon }: Coordinates, timeMs: number) {
  const observer = new Observer(lat, lon, 0);
  const { ra, dec } = Equator(Body.Sun, new Date(timeMs), observer, true, true);
  const { altitude, azimuth } = Horizon(new Date(timeMs), observer, ra, dec);
  return { altitudeDeg: altitude, azimuthDeg: azimuth };
}

/** The first sunrise or sunset within a day of `startMs`. */
export function findReferenceEventMs(
  { lat, lon }: Coordinates,
  kind: 'sunrise' | 'sunset',
  startMs: number,
) {
  const direction = kind === 'sunrise' ? 1 : -1;
  const observer = new Observer(lat, lon, 0);
  return SearchAltitude(Body.Sun, observer, direction, new Date(startMs), 1, -0.833).date.getTime();
}
