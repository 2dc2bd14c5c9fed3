import { computeFogScore } from '@/domain/forecast/computeFogScore';

import { DRY_WEATHER, FOGGY_WEATHER } from '../../support/weatherSamples';

const DAMP_INPUTS = { tempC: 10, dewC: 9.5, rh: 97, lowCloud: 80, visibilityM: 800 };

test('acceptance check 11: 10 °C, dew point 9.5 °C, 97% humidity, 80% low cloud and 800 m visibility score 87', () => {
  expect(computeFogScore(DAMP_INPUTS)).toBe(87);
});

test('without visibility the other weights are rescaled, and the same air scores 83', () => {
  expect(computeFogScore({ ...DAMP_INPUTS, visibilityM: null })).toBe(83);
});

test('dry, clear air scores 0', () => {
  expect(computeFogScore(DRY_WEATHER)).toBe(0);
});

test('a dew point above the temperature scores no more than 100', () => {
  expect(computeFogScore({ tempC: 5, dewC: 5.1, rh: 100, lowCloud: 100, visibilityM: 0 })).toBe(
    100,
  );
});

test.each([
  [999, 20],
  [1000, 10],
  [4999, 10],
  [5000, 0],
])('a visibility of %d m adds %d', (visibilityM, expected) => {
  expect(computeFogScore({ ...DRY_WEATHER, visibilityM })).toBe(expected);
});

test.each(['tempC', 'dewC', 'rh', 'lowCloud'])('a null %s gives no score', (input) => {
  expect(computeFogScore({ ...DAMP_INPUTS, [input]: null })).toBeNull();
});

test('wind and rain do not change the score', () => {
  const storm = { ...FOGGY_WEATHER, windKmh: 70, precipitationMm: 8 };
  expect(computeFogScore(storm)).toBe(computeFogScore(FOGGY_WEATHER));
});
