import { createReply } from '../../dev/weatherServer/createReply';
import { NOW_MS, createForecastUrl, requestForecast } from '../support/weatherServerRequests';

const PORTO = { latitude: 41.149, longitude: -8.611 };
const TWO_POINTS = { latitude: '54.45,46.54', longitude: '-3.05,11.62' };
const FIRST_HOUR_SEC = Date.parse('2026-10-14T17:00Z') / 1000;

const getReply = (mode, parameters = TWO_POINTS) =>
  createReply(createForecastUrl(parameters, { mode }), NOW_MS);

describe('a forecast reply', () => {
  it('is an object for one point', () => {
    expect(requestForecast(PORTO)).toMatchObject({ timezone: 'Europe/Lisbon' });
  });

  it('is an array whose first element has no location_id for several points', () => {
    expect(requestForecast(TWO_POINTS).map((point) => point.location_id)).toEqual([undefined, 1]);
  });

  it('reports the cell centre instead of the requested coordinates', () => {
    expect(requestForecast(PORTO)).toMatchObject({ latitude: 41.14, longitude: -8.62 });
  });

  it('has 75 samples from the previous hour', () => {
    const { time } = requestForecast(PORTO).hourly;
    expect([time[0], time.length]).toEqual([FIRST_HOUR_SEC, 75]);
  });

  it('follows the clock offset in the path', () => {
    const { time } = requestForecast(PORTO, { clockOffsetMs: -7_200_000 }).hourly;
    expect(time[0]).toBe(FIRST_HOUR_SEC - 7200);
  });

  it.each([
    ['Dover', 51.128, 1.313, 'Europe/London', 3600],
    ['Darjeeling', 27.041, 88.266, 'Asia/Kolkata', 19_800],
    ['the mid-Atlantic', 40, -40, 'Etc/GMT+3', -10_800],
  ])('names the zone of %s', (_, latitude, longitude, timezone, utcOffsetSec) => {
    expect(requestForecast({ latitude, longitude })).toMatchObject({
      timezone,
      utc_offset_seconds: utcOffsetSec,
    });
  });

  it.each([
    ['Kathmandu', 27.7, 85.3, -2700],
    ['St John’s', 47.56, -52.71, 1800],
  ])('mislabels the hours of %s', (_, latitude, longitude, errorSec) => {
    expect(requestForecast({ latitude, longitude }).hourly.time[0]).toBe(FIRST_HOUR_SEC + errorSec);
  });

  it('is in GMT without a timezone parameter', () => {
    expect(requestForecast({ ...PORTO, timezone: undefined })).toMatchObject({
      timezone: 'GMT',
      utc_offset_seconds: 0,
    });
  });

  it.each([
    ['the Atlantic', 40, -40, false],
    ['the North Sea', 55, 3, false],
    ['the Lake District', 54.45, -3.05, true],
    ['Chukotka, east of the antimeridian', 67, -178, true],
    ['Antarctica', -80, 30, true],
  ])('has an elevation only on land: %s', (_, latitude, longitude, isLand) => {
    expect(requestForecast({ latitude, longitude }).elevation > 0).toBe(isLand);
  });
});

describe('a request', () => {
  it.each([
    ['latitude', { latitude: 90.5 }],
    ['latitude', { latitude: '' }],
    ['longitude', { longitude: -180.5 }],
    ['longitude', { longitude: 'NaN' }],
    ['same number of elements', { latitude: '1,2' }],
    ['hourly', { hourly: 'fog' }],
    ['timezone', { timezone: 'local' }],
    ['forecast_days', { forecast_days: 3 }],
  ])('is refused with a reason that names %s for %j', (expectedReason, parameters) => {
    const { status, body } = getReply('ok', { ...PORTO, ...parameters });
    expect([status, JSON.parse(body)]).toEqual([
      400,
      { error: true, reason: expect.stringContaining(expectedReason) },
    ]);
  });

  it('with an unknown mode is not found', () => {
    expect(getReply('sunny').status).toBe(404);
  });
});

describe('a fault mode', () => {
  it.each([
    ['minutelyLimit', 429, '45'],
    ['hourlyLimit', 429, '2385'],
    ['dailyLimit', 429, '20385'],
    ['concurrencyLimit', 429, undefined],
    ['invalidTimezone', 400, undefined],
    ['serverError', 500, undefined],
    ['badGateway', 502, undefined],
    ['overloaded', 503, undefined],
  ])('%s answers %d with Retry-After %s', (mode, expectedStatus, expectedRetryAfter) => {
    const { status, headers } = getReply(mode);
    expect([status, headers['Retry-After']]).toEqual([expectedStatus, expectedRetryAfter]);
  });

  it.each(['captivePortal', 'truncatedJson', 'bareNan', 'streamingError'])(
    '%s answers 200 with a body that is not JSON',
    (mode) => {
      const { status, body } = getReply(mode);
      expect(status).toBe(200);
      expect(() => JSON.parse(body)).toThrow();
    },
  );

  it('invalidTimezone accepts a request without timezone', () => {
    expect(getReply('invalidTimezone', { ...PORTO, timezone: undefined }).status).toBe(200);
  });

  it.each([
    ['tooFewPoints', 2],
    ['tooManyPoints', 4],
  ])('%s answers three points with %d', (mode, expectedCount) => {
    const points = requestForecast({ latitude: '1,2,3', longitude: '1,2,3' }, { mode });
    expect(points).toHaveLength(expectedCount);
  });

  it('unequalArrays shortens a column', () => {
    const { hourly } = requestForecast(PORTO, { mode: 'unequalArrays' });
    expect(hourly.cloud_cover_high.length).toBeLessThan(hourly.time.length);
  });

  it('nullColumns has no dew point', () => {
    const { hourly } = requestForecast(PORTO, { mode: 'nullColumns' });
    expect(hourly.dew_point_2m).toEqual(Array(75).fill(null));
  });

  it('outOfRange has a humidity above 100%', () => {
    const { hourly } = requestForecast(PORTO, { mode: 'outOfRange' });
    expect(hourly.relative_humidity_2m[0]).toBeGreaterThan(100);
  });

  it('unknownZone names a zone that Intl rejects', () => {
    const { timezone } = requestForecast(PORTO, { mode: 'unknownZone' });
    expect(() => new Intl.DateTimeFormat('en', { timeZone: timezone })).toThrow();
  });
});
