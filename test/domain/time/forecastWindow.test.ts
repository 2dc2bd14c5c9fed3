import {
  getHourTimeMs,
  getNearestHourIndex,
  isInsideWindow,
  isLowConfidence,
} from '@/domain/time/forecastWindow';

const NOW_MS = Date.parse('2027-10-11T20:40Z');

test('the first step is the current UTC hour', () => {
  expect(getHourTimeMs(0, NOW_MS)).toBe(Date.parse('2027-10-11T20:00Z'));
});

test.each([
  ['2027-10-11T19:59Z', false],
  ['2027-10-11T20:00Z', true],
  ['2027-10-14T19:59Z', true],
  ['2027-10-14T20:00Z', false],
])('whether the window holds %s is %s', (instant, expected) => {
  expect(isInsideWindow(Date.parse(instant), NOW_MS)).toBe(expected);
});

test.each([
  ['2027-10-11T10:00Z', 0],
  ['2027-10-12T06:29Z', 10],
  ['2027-10-12T06:31Z', 11],
  ['2027-10-14T19:50Z', 71],
])('the step nearest %s is %d', (instant, expected) => {
  expect(getNearestHourIndex(Date.parse(instant), NOW_MS)).toBe(expected);
});

test('confidence is low only beyond 24 hours from now', () => {
  expect(isLowConfidence(Date.parse('2027-10-12T20:40Z'), NOW_MS)).toBe(false);
  expect(isLowConfidence(Date.parse('2027-10-12T20:41Z'), NOW_MS)).toBe(true);
});
