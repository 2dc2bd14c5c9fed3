import { getOldestFetchTimeMs, isFresh } from '@/domain/forecast/freshness';

import { createPointFromHours } from '../../support/weatherSamples';

const NOW_MS = Date.parse('2027-10-11T20:00Z');

test.each([
  [0, true],
  [59, true],
  [60, false],
  [-1, true],
  [-180, false],
])('freshness at an age of %d minutes is %s', (ageMinutes, expected) => {
  expect(isFresh(NOW_MS - ageMinutes * 60_000, NOW_MS)).toBe(expected);
});

test('a set of points is as old as its oldest member', () => {
  const hours = ['2027-10-11T20:00Z', '2027-10-11T18:00Z', '2027-10-11T19:00Z'];
  const points = hours.map((hour) => createPointFromHours(hour, []));
  expect(getOldestFetchTimeMs(points)).toBe(Date.parse('2027-10-11T18:00Z'));
});
