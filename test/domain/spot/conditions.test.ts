import { assessConditions, explainEvent, listReasons } from '@/domain/spot/conditions';
import { findFogDuration } from '@/domain/spot/fogDuration';
import { explainRating } from '@/domain/spot/reasons';

import { createPointFromHours, DRY_WEATHER, FOGGY_WEATHER } from '../../support/weatherSamples';

const parseTime = (time: string) => Date.parse(`2027-10-12T${time}Z`);
const createPoint = (...hours) => createPointFromHours('2027-10-12T06:00Z', hours);
const assessWeather = (weather) =>
  assessConditions(createPoint(weather, DRY_WEATHER), parseTime('06:00'));

const FOG_UNDER_HIGH_CLOUD = { ...FOGGY_WEATHER, lowCloud: 40, highCloud: 80 };
const FOG_REASON = 'Air is nearly saturated and the wind is light.';
const HIGH_CLOUD_REASON = 'Plenty of high cloud to catch the light.';

describe('explainRating', () => {
  test.each([
    [87, {}, FOG_REASON],
    [87, { windKmh: 12 }, 'Air is nearly saturated and visibility is very low.'],
    [70, { windKmh: null, visibilityM: null }, 'Air is nearly saturated, so fog can form.'],
    [62, { dewC: 8.5 }, 'Air is humid, with low cloud or poor visibility.'],
    [87, { precipitationMm: 0.4 }, 'The damp air may be rain, not fog.'],
    [87, { windKmh: 30 }, 'Air is damp, but too windy for fog to settle.'],
    [40, { dewC: 8 }, 'Low cloud may stay above the ground.'],
    [40, { lowCloud: 0 }, 'Air is damp enough for patches of mist.'],
    [15, { dewC: 7 }, 'Air is not quite damp enough for fog.'],
    [15, { dewC: 7, precipitationMm: 1 }, 'Rain is more likely than fog.'],
    [0, { dewC: 2 }, 'Air is too dry for fog.'],
  ])('fog at %d with %j: %s', (value, overrides, expected) => {
    expect(explainRating('fog', value, { ...FOGGY_WEATHER, ...overrides })).toBe(expected);
  });

  test.each([
    [80, {}, HIGH_CLOUD_REASON],
    [45, {}, 'Some high cloud to catch the light.'],
    [20, {}, 'Only a little high cloud to catch the light.'],
    [5, {}, 'Almost no high cloud to catch the light.'],
    [80, { midCloud: 90 }, 'There is high cloud, but thick cloud below it.'],
    [80, { precipitationMm: 1 }, 'The high cloud is above rain clouds.'],
  ])('high cloud at %d with %j: %s', (value, overrides, expected) => {
    expect(explainRating('high', value, { ...DRY_WEATHER, ...overrides })).toBe(expected);
  });
});

describe('the choice of reason', () => {
  test('with both forecast, sunrise explains the fog and sunset the sky', () => {
    const conditions = assessWeather(FOG_UNDER_HIGH_CLOUD);
    expect(explainEvent(conditions, 'sunrise')).toBe(FOG_REASON);
    expect(explainEvent(conditions, 'sunset')).toBe(HIGH_CLOUD_REASON);
  });

  test('a sunrise without fog explains its high cloud', () => {
    const conditions = assessWeather({ ...DRY_WEATHER, highCloud: 80 });
    expect(explainEvent(conditions, 'sunrise')).toBe(HIGH_CLOUD_REASON);
  });

  test('every metric that can have a marker has a reason', () => {
    const reasons = listReasons(assessWeather(FOG_UNDER_HIGH_CLOUD), ['fog', 'high']);
    expect(reasons).toEqual([FOG_REASON, HIGH_CLOUD_REASON]);
  });

  test('when no metric reaches 30%, only the first is explained', () => {
    const reasons = listReasons(assessWeather(DRY_WEATHER), ['fog', 'high']);
    expect(reasons).toEqual(['Air is too dry for fog.']);
  });
});

describe('assessConditions', () => {
  test('rain is one caution, although it applies to both metrics', () => {
    const { cautions } = assessWeather({ ...FOG_UNDER_HIGH_CLOUD, precipitationMm: 1 });
    expect(cautions).toEqual(['rain']);
  });

  test('fog with a caution has no duration', () => {
    expect(assessWeather({ ...FOGGY_WEATHER, windKmh: 30 }).fogDuration).toBeNull();
  });

  test('an hour without either value has no conditions', () => {
    expect(assessWeather({ ...DRY_WEATHER, rh: null, highCloud: null })).toBeNull();
  });
});

describe('findFogDuration', () => {
  test('fog lasts until the first hour at which it is not likely', () => {
    const point = createPoint(FOGGY_WEATHER, FOGGY_WEATHER, DRY_WEATHER, FOGGY_WEATHER);
    const expected = { kind: 'until', endMs: parseTime('08:00') };
    expect(findFogDuration(point, parseTime('06:33'))).toEqual(expected);
  });

  test('fog that outlasts 12 hours has no end time', () => {
    const point = createPoint(...Array(14).fill(FOGGY_WEATHER));
    expect(findFogDuration(point, parseTime('06:33'))).toEqual({ kind: 'persistent' });
  });

  test('there is no duration when fog is not likely at the start', () => {
    const point = createPoint(DRY_WEATHER, FOGGY_WEATHER, DRY_WEATHER);
    expect(findFogDuration(point, parseTime('06:00'))).toBeNull();
  });

  test('the end of the data is not the end of the fog', () => {
    const point = createPoint(FOGGY_WEATHER, FOGGY_WEATHER);
    expect(findFogDuration(point, parseTime('06:00'))).toBeNull();
  });
});
