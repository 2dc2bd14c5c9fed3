import * as fc from 'fast-check';

import { computeFogScore } from '@/domain/forecast/computeFogScore';

import { createWeatherModel } from '../../dev/weatherServer/weather';

const HOUR_SEC = 3600;
const MIDNIGHT_SEC = Date.parse('2026-10-01T00:00Z') / 1000;
const LAKE_DISTRICT = { lat: 54.5, lon: -3 };

const anySite = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});
const anyTimeSec = fc.integer({ min: 0, max: 1_000_000 }).map((hour) => hour * HOUR_SEC);

const getWeather = (site, timeSec, isClear = false) =>
  createWeatherModel({ ...site, elevationM: 100 }, isClear)(timeSec);

const getFogScore = (weather) =>
  computeFogScore({
    tempC: weather.temperature_2m,
    dewC: weather.dew_point_2m,
    rh: weather.relative_humidity_2m,
    lowCloud: weather.cloud_cover_low,
    visibilityM: weather.visibility,
  });

const checkEverywhere = (check) => fc.assert(fc.property(anySite, anyTimeSec, check), { seed: 7 });

const listDailyTimesSec = (utcHour) =>
  Array.from({ length: 30 }, (_, day) => MIDNIGHT_SEC + (day * 24 + utcHour) * HOUR_SEC);

const getMean = (values) => values.reduce((sum, value) => sum + value) / values.length;

it('keeps the dew point at or below the temperature', () => {
  checkEverywhere((site, timeSec) => {
    const weather = getWeather(site, timeSec);
    expect(weather.dew_point_2m).toBeLessThanOrEqual(weather.temperature_2m);
  });
});

it('has visibility under 1 km only in nearly saturated air', () => {
  checkEverywhere((site, timeSec) => {
    const weather = getWeather(site, timeSec);
    expect(weather.visibility >= 1000 || weather.relative_humidity_2m >= 95).toBe(true);
  });
});

it('changes high cloud gradually from hour to hour', () => {
  checkEverywhere((site, timeSec) => {
    const change =
      getWeather(site, timeSec + HOUR_SEC).cloud_cover_high -
      getWeather(site, timeSec).cloud_cover_high;
    expect(Math.abs(change)).toBeLessThan(40);
  });
});

it('is continuous across the antimeridian', () => {
  checkEverywhere(({ lat }, timeSec) => {
    expect(getWeather({ lat, lon: 180 }, timeSec)).toEqual(getWeather({ lat, lon: -180 }, timeSec));
  });
});

it('has no fog and no high cloud when clear', () => {
  checkEverywhere((site, timeSec) => {
    const weather = getWeather(site, timeSec, true);
    expect([getFogScore(weather), weather.cloud_cover_high]).toEqual([0, 0]);
  });
});

it.each([
  ['England', LAKE_DISTRICT, 6],
  ['Japan', { lat: 35.5, lon: 138.75 }, 21],
])('has more fog at dawn than in the afternoon in %s', (_, site, dawnUtcHour) => {
  const getMeanFog = (utcHour) =>
    getMean(listDailyTimesSec(utcHour).map((timeSec) => getFogScore(getWeather(site, timeSec))));
  expect(getMeanFog(dawnUtcHour)).toBeGreaterThan(2 * getMeanFog(dawnUtcHour + 8));
});

it.each([12, 1.5, 1 / 16])('has patches and gaps in a grid with a step of %d°', (stepDeg) => {
  const nodes = Array.from({ length: 49 }, (_, index) => ({
    lat: (Math.round(48 / stepDeg) + Math.floor(index / 7) - 3) * stepDeg,
    lon: ((index % 7) - 3) * stepDeg,
  }));
  const fogRanges = listDailyTimesSec(6).map((timeSec) => {
    const scores = nodes.map((node) => getFogScore(getWeather(node, timeSec)));
    return Math.max(...scores) - Math.min(...scores);
  });
  expect(getMean(fogRanges)).toBeGreaterThan(50);
});
