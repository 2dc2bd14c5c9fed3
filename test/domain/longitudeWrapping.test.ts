import * as fc from 'fast-check';

import {
  getCoordinatesKey,
  roundCoordinates,
  unwrapLongitude,
  wrapLongitude,
} from '@/domain/geo/coordinates';

const PARAMETERS = { seed: 180, numRuns: 500 };

const anyLongitude = fc.double({ min: -1080, max: 1080, noNaN: true });

function expectSameMeridian(lon, otherLon) {
  const turnCount = (lon - otherLon) / 360;
  expect(turnCount).toBeCloseTo(Math.round(turnCount), 9);
}

it('wraps every longitude to its meridian in [−180, 180)', () => {
  const property = fc.property(anyLongitude, (lon) => {
    expect(wrapLongitude(lon)).toBeGreaterThanOrEqual(-180);
    expect(wrapLongitude(lon)).toBeLessThan(180);
    expectSameMeridian(wrapLongitude(lon), lon);
  });
  fc.assert(property, PARAMETERS);
});

it('unwraps every longitude to its meridian within 180° of the reference', () => {
  const property = fc.property(anyLongitude, anyLongitude, (lon, referenceLon) => {
    const unwrappedLon = unwrapLongitude(lon, referenceLon);
    expect(Math.abs(unwrappedLon - referenceLon)).toBeLessThanOrEqual(180 + 1e-9);
    expectSameMeridian(unwrappedLon, lon);
  });
  fc.assert(property, PARAMETERS);
});

it('rounds every longitude to a valid one of at most three decimals', () => {
  const property = fc.property(anyLongitude, (lon) => {
    const rounded = roundCoordinates({ lat: 0, lon });
    expect(String(rounded.lon)).toMatch(/^-?\d{1,3}(\.\d{1,3})?$/);
    expect(Math.abs(rounded.lon)).toBeLessThanOrEqual(180);
  });
  fc.assert(property, PARAMETERS);
});

it('gives both sides of the antimeridian one key', () => {
  const key = getCoordinatesKey({ lat: 0, lon: -180 });
  expect(getCoordinatesKey({ lat: 0, lon: 179.9999 })).toBe(key);
});
