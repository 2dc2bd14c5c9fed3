import * as fc from 'fast-check';

import { getLightPhase, getPolarState, listLightBands } from '@/domain/solar/lightPhase';

import { LAKE_DISTRICT, REYKJAVIK, SVALBARD } from '../../support/locations';

const WINDOW_MS = 72 * 3_600_000;

const listPhases = (coordinates, start: string, end: string) =>
  listLightBands(coordinates, Date.parse(start), Date.parse(end)).map(({ phase }) => phase);

test.each([
  ['05:00', 'night'],
  ['06:05', 'blue'],
  ['07:00', 'golden'],
  ['12:00', 'day'],
])('at %s UTC in October the Lake District is in the %s phase', (time, expected) => {
  expect(getLightPhase(LAKE_DISTRICT, Date.parse(`2027-10-12T${time}Z`))).toBe(expected);
});

test('an ordinary day passes through every phase twice', () => {
  const expected = ['night', 'blue', 'golden', 'day', 'golden', 'blue', 'night'];
  expect(listPhases(LAKE_DISTRICT, '2027-10-12', '2027-10-13')).toEqual(expected);
});

test('golden light that lasts through solar noon is one band', () => {
  const expected = ['night', 'blue', 'golden', 'blue', 'night'];
  expect(listPhases(REYKJAVIK, '2027-12-21', '2027-12-22')).toEqual(expected);
});

test('high summer in Svalbard is one band of day', () => {
  expect(listPhases(SVALBARD, '2027-06-21', '2027-06-24')).toEqual(['day']);
});

test('bands cover the interval without a gap, and neighbours differ in phase', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -90, max: 90 }),
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') }),
      (lat, lon, startMs) => {
        const bands = listLightBands({ lat, lon }, startMs, startMs + WINDOW_MS);
        bands.forEach((band, index) => {
          expect(band.startMs).toBe(bands[index - 1]?.endMs ?? startMs);
          expect(band.phase).not.toBe(bands[index - 1]?.phase);
        });
        expect(bands.at(-1).endMs).toBe(startMs + WINDOW_MS);
      },
    ),
    { seed: 20271012, numRuns: 300 },
  );
});

test.each([
  ['2027-06-21', 'day'],
  ['2027-12-21', 'night'],
  ['2027-03-20', 'none'],
])('the polar state of Svalbard on %s is %s', (date, expected) => {
  expect(getPolarState(SVALBARD, Date.parse(date))).toBe(expected);
});
