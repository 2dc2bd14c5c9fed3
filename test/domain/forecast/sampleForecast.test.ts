import {
  coversTime,
  sampleMetric,
  sampleMetricSeries,
  sampleWeather,
} from '@/domain/forecast/sampleForecast';

import { createPointFromHours, DRY_WEATHER, FOGGY_WEATHER } from '../../support/weatherSamples';

const parseTime = (time: string) => Date.parse(`2027-10-12T${time}Z`);
const createPoint = (...hours) => createPointFromHours('2027-10-12T06:00Z', hours);
const createHighCloudPoint = (...values) =>
  createPoint(...values.map((highCloud) => ({ ...DRY_WEATHER, highCloud })));

test.each([
  ['06:00', 20],
  ['06:15', 30],
  ['06:33', 42],
  ['07:00', 60],
])('high cloud at %s is interpolated to %d', (time, expected) => {
  expect(sampleMetric(createHighCloudPoint(20, 60), 'high', parseTime(time))).toBe(expected);
});

test('fog interpolates the hourly scores, not their inputs', () => {
  const point = createPoint(FOGGY_WEATHER, DRY_WEATHER);
  expect(sampleMetric(point, 'fog', parseTime('06:20'))).toBe(58);
});

test.each(['05:59', '07:01'])('%s is outside the data and has no value', (time) => {
  const point = createHighCloudPoint(20, 60);
  expect(coversTime(point, parseTime(time))).toBe(false);
  expect(sampleMetric(point, 'high', parseTime(time))).toBeNull();
});

test.each(['06:30', '07:00', '07:30'])('a null at 07:00 gives no value at %s', (time) => {
  expect(sampleMetric(createHighCloudPoint(20, null, 60), 'high', parseTime(time))).toBeNull();
});

test('a whole hour next to a null keeps its value', () => {
  expect(sampleMetric(createHighCloudPoint(20, null), 'high', parseTime('06:00'))).toBe(20);
});

test('a series lines up with the window by instant, and is null where the data ends', () => {
  const series = sampleMetricSeries(createHighCloudPoint(10, 20, 30), 'high', parseTime('07:00'));
  expect(series).toEqual([20, 30, ...Array(70).fill(null)]);
});

test('weather variables are interpolated between hours', () => {
  const weather = sampleWeather(createPoint(FOGGY_WEATHER, DRY_WEATHER), parseTime('06:30'));
  expect(weather).toMatchObject({ tempC: 12.5, lowCloud: 40, visibilityM: 12_400 });
});

test('precipitation is the total reported at the end of the hour', () => {
  const point = createPoint(DRY_WEATHER, { ...DRY_WEATHER, precipitationMm: 2 });
  expect(sampleWeather(point, parseTime('06:10')).precipitationMm).toBe(2);
});
