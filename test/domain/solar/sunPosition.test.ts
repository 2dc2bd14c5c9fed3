import * as fc from 'fast-check';

import { computeSunPosition } from '@/domain/solar/sunPosition';

import { computeReferencePosition } from '../../support/solarReference';

const PROPERTY_OPTIONS = { seed: 20270320, numRuns: 500 };
const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lon: fc.integer({ min: -180, max: 180 }),
});
const instants = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2040-01-01') });

test('the altitude is within 0.02° of astronomy-engine', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, instants, (coordinates, timeMs) => {
      const expected = computeReferencePosition(coordinates, timeMs);
      const { altitudeDeg } = computeSunPosition(coordinates, timeMs);
      expect(Math.abs(altitudeDeg - expected.altitudeDeg)).toBeLessThan(0.02);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the azimuth of a sun within 45° of the horizon is within 0.03° of astronomy-engine', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, instants, (coordinates, timeMs) => {
      const expected = computeReferencePosition(coordinates, timeMs);
      fc.pre(Math.abs(expected.altitudeDeg) < 45);
      const errorDeg = computeSunPosition(coordinates, timeMs).azimuthDeg - expected.azimuthDeg;
      expect(Math.abs(((errorDeg + 540) % 360) - 180)).toBeLessThan(0.03);
    }),
    PROPERTY_OPTIONS,
  );
});
