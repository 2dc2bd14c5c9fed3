import { formatBearing } from '@/domain/spot/compass';
import { formatTimeRange, getDayOffsetMark, getDayTitle } from '@/domain/spot/formatSpotTimes';
import { formatElevation, listWeatherDetails } from '@/domain/spot/weatherDetails';

import { createZone } from '../../support/createZone';
import { FOGGY_WEATHER } from '../../support/weatherSamples';

const zone = createZone('UTC');
const listDetailTexts = (overrides, usesMiles: boolean) =>
  listWeatherDetails({ ...FOGGY_WEATHER, ...overrides }, usesMiles).map(({ text }) => text);

test.each([
  [0, 'N 0°'],
  [11.2, 'N 11°'],
  [11.3, 'NNE 11°'],
  [68, 'ENE 68°'],
  [258.4, 'WSW 258°'],
  [359.7, 'N 0°'],
])('an azimuth of %d° reads %s', (azimuthDeg, expected) => {
  expect(formatBearing(azimuthDeg)).toBe(expected);
});

test.each([
  ['2027-10-11', 'Today', 'Mon 11 Oct'],
  ['2027-10-12', 'Tomorrow', 'Tue 12 Oct'],
  ['2027-10-13', 'Wednesday', '13 Oct'],
])('on 11 October, %s is titled %s', (date, name, detail) => {
  expect(getDayTitle(date, '2027-10-11')).toEqual({ name, detail });
});

test.each([
  ['2027-06-21T23:59:00Z', null],
  ['2027-06-21T23:59:45Z', '+1'],
  ['2027-06-22T00:04:00Z', '+1'],
  ['2027-06-20T23:50:00Z', '−1'],
])('under 21 June, %s is marked %s', (instant, expected) => {
  expect(getDayOffsetMark(Date.parse(instant), '2027-06-21', zone)).toBe(expected);
});

test.each([
  ['21T06:57', '21T07:11', true, '06:57–07:11'],
  ['21T06:57', '21T07:11', false, '6:57–7:11\u00A0AM'],
  ['21T10:06', '21T14:05', false, '10:06\u00A0AM–2:05\u00A0PM'],
  ['21T10:06', '22T14:05', true, 'for 24 hours or more'],
])(
  'the range from %s to %s (24-hour clock: %s) reads %s',
  (start, end, uses24HourClock, expected) => {
    const range = {
      startMs: Date.parse(`2027-12-${start}Z`),
      endMs: Date.parse(`2027-12-${end}Z`),
    };
    expect(formatTimeRange(range, { zone, uses24HourClock })).toBe(expected);
  },
);

test('details use metric units by default', () => {
  const expected = ['0.5 °C', '97%', '80%', '800 m', '4 km/h', 'None'];
  expect(listDetailTexts({}, false)).toEqual(expected);
});

test('details use miles when the phone does', () => {
  const expected = ['0.5 °C', '97%', '80%', '0.5 mi', '10 mph', '1.2 mm'];
  expect(listDetailTexts({ windKmh: 16, precipitationMm: 1.2 }, true)).toEqual(expected);
});

test('a missing detail is null, not zero', () => {
  const expected = [null, '97%', '80%', null, '4 km/h', null];
  const missing = { dewC: null, visibilityM: null, precipitationMm: null };
  expect(listDetailTexts(missing, false)).toEqual(expected);
});

test.each([
  [312.4, false, '312\u00A0m'],
  [-86, true, '−282\u00A0ft'],
])('an elevation of %d m (miles: %s) reads %s', (elevationM, usesMiles, expected) => {
  expect(formatElevation(elevationM, usesMiles)).toBe(expected);
});
