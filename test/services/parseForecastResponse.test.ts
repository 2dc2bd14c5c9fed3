import { millisecondsInHour } from 'date-fns/constants';

import { detectClockProblem } from '@/domain/forecast/forecastHours';
import { parseForecastResponse } from '@/services/forecast/parseForecastResponse';

import { NOW_MS, requestForecast } from '../support/weatherServerRequests';

const PARIS = { lat: 48.85, lon: 2.35 };

function requestLocation(parameters = {}) {
  return requestForecast({ latitude: PARIS.lat, longitude: PARIS.lon, ...parameters });
}

function parseLocation(location, fetchedAtMs = NOW_MS) {
  const context = { coordinates: [PARIS], includesTimezone: true, fetchedAtMs };
  return parseForecastResponse(JSON.stringify(location), context)[0];
}

it.each([101, -1, '80', true, {}])('reads a cloud cover of %j as missing', (value) => {
  const location = requestLocation();
  const [first, , ...rest] = location.hourly.cloud_cover_high;
  location.hourly.cloud_cover_high[1] = value;
  expect(parseLocation(location).columns.highCloud).toEqual([first, null, ...rest]);
});

it('accepts a point without elevation and coordinates', () => {
  const location = { ...requestLocation(), elevation: undefined, latitude: null, longitude: null };
  expect(parseLocation(location)).toMatchObject({ ...PARIS, elevationM: null });
});

it('rejects a response that lacks a variable', () => {
  const location = requestLocation();
  delete location.hourly.dew_point_2m;
  expect(() => parseLocation(location)).toThrow('hourly.dew_point_2m');
});

it('rejects times with a gap', () => {
  const location = requestLocation();
  location.hourly.time[40] += 3600;
  expect(() => parseLocation(location)).toThrow('hourly.time[40]');
});

it('rejects times that the offset does not bring to a whole hour', () => {
  const location = requestLocation();
  location.hourly.time = location.hourly.time.map((timeSec) => timeSec + 600);
  expect(() => parseLocation(location)).toThrow('not a whole UTC hour');
});

it.each([null, 7, [], {}, { error: true, reason: 'x' }])('rejects a body of %j', (body) => {
  expect(() => parseLocation(body)).toThrow('Malformed response');
});

describe('a response of more than 75 hours', () => {
  const LONG_RANGE = { past_hours: 60, forecast_hours: 140 };

  it('is cut to the 75 from the hour before now', () => {
    expect(parseLocation(requestLocation(LONG_RANGE))).toEqual(parseLocation(requestLocation()));
  });

  it('raises no clock warning', () => {
    expect(detectClockProblem([parseLocation(requestLocation(LONG_RANGE))], NOW_MS)).toBeNull();
  });

  it('is cut to its last 75 when now is past its end', () => {
    const location = requestLocation(LONG_RANGE);
    const point = parseLocation(location, NOW_MS + 500 * millisecondsInHour);
    expect(point.firstHourMs).toBe(location.hourly.time.at(-75) * 1000);
    expect(point.columns.tempC).toEqual(location.hourly.temperature_2m.slice(-75));
  });
});
