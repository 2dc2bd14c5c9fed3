import { findCaution, getLevel, getRankScore, rateMetric } from '@/domain/forecast/rating';

import { createPointFromHours, DRY_WEATHER, FOGGY_WEATHER } from '../../support/weatherSamples';

const HOUR = '2027-10-12T06:00Z';

test.each([
  [0, 'low'],
  [29, 'low'],
  [30, 'medium'],
  [59, 'medium'],
  [60, 'high'],
  [100, 'high'],
])('%d is a %s value', (value, expected) => {
  expect(getLevel(value)).toBe(expected);
});

test.each([
  ['fog', 80, { precipitationMm: 0.1 }, 'rain'],
  ['high', 5, { precipitationMm: 0.1 }, 'rain'],
  ['fog', 80, { precipitationMm: 1, windKmh: 40 }, 'rain'],
  ['fog', 80, { windKmh: 22 }, null],
  ['fog', 80, { windKmh: 23 }, 'wind'],
  ['fog', 29, { windKmh: 40 }, null],
  ['high', 80, { windKmh: 40 }, null],
  ['high', 80, { lowCloud: 70 }, 'obscured'],
  ['high', 80, { midCloud: 70 }, 'obscured'],
  ['high', 80, { lowCloud: 69, midCloud: 69 }, null],
  ['high', 29, { lowCloud: 100 }, null],
  ['fog', 80, { precipitationMm: null, windKmh: null }, null],
] as const)('%s at %d with %j has the caution %s', (metric, value, overrides, expected) => {
  expect(findCaution(metric, value, { ...DRY_WEATHER, ...overrides })).toBe(expected);
});

test('a caution leaves the value unchanged', () => {
  const point = createPointFromHours(HOUR, [{ ...FOGGY_WEATHER, precipitationMm: 3 }]);
  const expected = { metric: 'fog', value: 87, caution: 'rain' };
  expect(rateMetric(point, 'fog', Date.parse(HOUR))).toEqual(expected);
});

test('a missing input gives no rating', () => {
  const point = createPointFromHours(HOUR, [{ ...FOGGY_WEATHER, rh: null }]);
  expect(rateMetric(point, 'fog', Date.parse(HOUR))).toBeNull();
});

test('a value with a caution ranks below a comparable value without one', () => {
  expect(getRankScore({ metric: 'fog', value: 85, caution: 'rain' })).toBeLessThan(
    getRankScore({ metric: 'fog', value: 75, caution: null }),
  );
});
