import * as fc from 'fast-check';

import { computeSolarDay } from '@/domain/solar/computeSolarDay';
import { formatClockTime } from '@/domain/time/formatTime';
import { addDays, getLocalDate } from '@/domain/time/localDate';

import { createZone } from '../../support/createZone';
import { REYKJAVIK, SVALBARD } from '../../support/locations';
import { computeReferencePosition, findReferenceEventMs } from '../../support/solarReference';

const PROPERTY_OPTIONS = { seed: 20270621, numRuns: 300 };
const LONDON = { lat: 51.5, lon: -0.13 };
const TROMSO = { lat: 69.65, lon: 18.96 };

const dates = fc.integer({ min: 0, max: 3650 }).map((offset) => addDays('2025-01-01', offset));
const createCoordinatesArbitrary = (maxLat: number) =>
  fc.record({
    lat: fc.integer({ min: -maxLat * 100, max: maxLat * 100 }).map((value) => value / 100),
    lon: fc.integer({ min: -18_000, max: 18_000 }).map((value) => value / 100),
  });

const formatInZone = (instant: string, zone: string) =>
  formatClockTime(Date.parse(instant), createZone(zone), true);
const getDateInZone = (instant: string, zone: string) =>
  getLocalDate(Date.parse(instant), createZone(zone));

describe('accuracy against astronomy-engine', () => {
  test.each(['sunrise', 'sunset'] as const)('%s is within 10 s below 60° of latitude', (kind) => {
    fc.assert(
      fc.property(createCoordinatesArbitrary(60), dates, (coordinates, date) => {
        const timeMs = Date.parse(computeSolarDay(coordinates, date, 'UTC')[kind]);
        const expectedMs = findReferenceEventMs(coordinates, kind, timeMs - 3_600_000);
        expect(Math.abs(timeMs - expectedMs)).toBeLessThan(10_000);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the sun is within 0.02° of the horizon altitude at every event below 85°', () => {
    fc.assert(
      fc.property(createCoordinatesArbitrary(85), dates, (coordinates, date) => {
        const { sunrise, sunset } = computeSolarDay(coordinates, date, 'UTC');
        for (const instant of [sunrise, sunset].filter(Boolean)) {
          const { altitudeDeg } = computeReferencePosition(coordinates, Date.parse(instant));
          expect(Math.abs(altitudeDeg + 0.833)).toBeLessThan(0.02);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('azimuths are those of the sun at the event', () => {
    const day = computeSolarDay(LONDON, '2027-06-21', 'Europe/London');
    const getExpected = (instant) => computeReferencePosition(LONDON, Date.parse(instant));
    expect(day.sunriseAz).toBeCloseTo(getExpected(day.sunrise).azimuthDeg, 1);
    expect(day.sunsetAz).toBeCloseTo(getExpected(day.sunset).azimuthDeg, 1);
  });

  test.each([
    ['blueAM', -6, -4],
    ['goldenAM', -4, 6],
    ['goldenPM', 6, -4],
    ['bluePM', -4, -6],
  ])('%s runs from %d° to %d° of altitude', (key, startDeg, endDeg) => {
    const altitudes = computeSolarDay(LONDON, '2027-10-12', 'Europe/London')[key].map(
      (instant) => computeReferencePosition(LONDON, Date.parse(instant)).altitudeDeg,
    );
    expect(altitudes).toEqual([expect.closeTo(startDeg, 1), expect.closeTo(endDeg, 1)]);
  });
});

describe('high latitudes', () => {
  test.each([
    ['day', '2027-06-21'],
    ['night', '2027-12-21'],
  ])('polar %s at 78° N has no event and no light range', (polar, date) => {
    expect(computeSolarDay(SVALBARD, date, 'Arctic/Longyearbyen')).toEqual({
      date,
      polar,
      sunrise: null,
      sunset: null,
      sunriseAz: null,
      sunsetAz: null,
      goldenAM: null,
      goldenPM: null,
      blueAM: null,
      bluePM: null,
    });
  });

  test('polar night keeps its golden light, split at solar noon', () => {
    const day = computeSolarDay({ lat: 68.23, lon: 14.57 }, '2027-12-21', 'Europe/Oslo');
    expect(day.polar).toBe('night');
    expect(day.goldenAM[1]).toBe(day.goldenPM[0]);
    expect(formatInZone(day.goldenAM[1], 'Europe/Oslo')).toBe('12:00');
  });

  test('polar day begins with a sunrise-only day and ends with a sunset-only day', () => {
    const singleEventDays = Array.from({ length: 365 }, (_, offset) =>
      computeSolarDay(TROMSO, addDays('2027-01-01', offset), 'Europe/Oslo'),
    ).filter(({ sunrise, sunset }) => (sunrise === null) !== (sunset === null));
    expect(singleEventDays).toMatchObject([
      { date: expect.stringMatching(/^2027-05/), polar: 'none', sunset: null },
      { date: expect.stringMatching(/^2027-07/), polar: 'none', sunrise: null },
    ]);
  });

  test('a sunset after midnight belongs to the day before', () => {
    const { sunset } = computeSolarDay(REYKJAVIK, '2027-06-21', 'Atlantic/Reykjavik');
    expect(getDateInZone(sunset, 'Atlantic/Reykjavik')).toBe('2027-06-22');
    expect(formatInZone(sunset, 'Atlantic/Reykjavik')).toBe('00:04');
  });

  test('Reykjavik has no blue hour in June', () => {
    const day = computeSolarDay(REYKJAVIK, '2027-06-21', 'Atlantic/Reykjavik');
    expect([day.blueAM, day.bluePM]).toEqual([null, null]);
  });

  test.each([90, 89.95, -90])('latitude %d gives a defined result all year', (lat) => {
    for (let offset = 0; offset < 365; offset++) {
      const day = computeSolarDay({ lat, lon: 0 }, addDays('2027-01-01', offset), 'UTC');
      expect(Object.values(day)).not.toContain(NaN);
      expect(day.polar === 'none').toBe(day.sunrise !== null || day.sunset !== null);
    }
  });
});

test.each([
  ['Pacific/Kiritimati', { lat: 1.87, lon: -157.43 }],
  ['Pacific/Apia', { lat: -13.83, lon: -171.77 }],
  ['Pacific/Pago_Pago', { lat: -14.28, lon: -170.7 }],
  ['Pacific/Fiji', { lat: -16.8, lon: 180 }],
  ['America/Adak', { lat: 52.9, lon: 173.2 }],
])('beside the date line, events fall on the requested date in %s', (zone, coordinates) => {
  const { sunrise, sunset } = computeSolarDay(coordinates, '2027-03-01', zone);
  expect(getDateInZone(sunrise, zone)).toBe('2027-03-01');
  expect(getDateInZone(sunset, zone)).toBe('2027-03-01');
});

test.each([
  ['lat', { lat: 91, lon: 0 }, '2027-06-21', 'UTC'],
  ['lon', { lat: 0, lon: NaN }, '2027-06-21', 'UTC'],
  ['date', LONDON, '21/06/2027', 'UTC'],
  ['date', LONDON, '2027-02-30', 'UTC'],
  ['ianaZone', LONDON, '2027-06-21', 'Europe/Atlantis'],
])('an invalid %s is named in the error', (parameter, coordinates, date, zone) => {
  expect(() => computeSolarDay(coordinates, date, zone)).toThrow(parameter);
});
