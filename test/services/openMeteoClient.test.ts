import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { detectClockProblem } from '@/domain/forecast/forecastHours';
import { sampleMetric } from '@/domain/forecast/sampleForecast';
import { resolveZone } from '@/domain/time/resolveZone';
import { InvalidTimezoneError } from '@/services/forecast/forecastErrors';
import { fetchPoints, REQUEST_TIMEOUT_MS } from '@/services/forecast/openMeteoClient';

import { createWeatherBaseUrl } from '../../dev/weatherServer/modes';
import { startWeatherServer } from '../../dev/weatherServer/startWeatherServer';
import { NOW_MS } from '../support/cachedForecasts';
import { TOKYO } from '../support/locations';

const KESWICK = { lat: 54.601, lon: -3.135 };
const FIRST_HOUR_MS = Date.parse('2027-10-11T19:00:00Z');

let server;
let fetchSpy;

beforeAll(async () => {
  server = await startWeatherServer();
});
afterAll(() => server.close());

// The sockets are real. The fake timers control the client's timeout and the server's date.
beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  fetchSpy = jest.fn(fetch);
});
afterEach(() => jest.useRealTimers());

function requestPoints(mode, { clockErrorMs = 0, ...request } = {}) {
  return fetchPoints(
    {
      fetch: fetchSpy,
      getWeatherBaseUrl: () => createWeatherBaseUrl(server.origin, mode, 0),
      clock: { getTimeMs: () => Date.now() + clockErrorMs },
    },
    { coordinates: [KESWICK, TOKYO], cellSelection: 'land', includesTimezone: true, ...request },
  );
}

describe('a correct response', () => {
  it('gives each point at its requested coordinates, in its own zone', async () => {
    expect(await requestPoints('ok')).toMatchObject([
      { ...KESWICK, timezone: 'Europe/London', utcOffsetSec: 3600, fetchedAtMs: NOW_MS },
      { ...TOKYO, timezone: 'Asia/Tokyo', utcOffsetSec: 32400, fetchedAtMs: NOW_MS },
    ]);
  });

  it('gives 75 hours of nine variables for a single point', async () => {
    const [{ columns }] = await requestPoints('ok', { coordinates: [KESWICK] });
    const valueCounts = Object.values(columns).map(
      (column) => column.filter(Number.isFinite).length,
    );
    expect(valueCounts).toEqual(Array(9).fill(75));
  });

  it.each([
    ['London', KESWICK],
    ['India', { lat: 27.04, lon: 88.27 }],
    ['Nepal', { lat: 27.7, lon: 85.3 }],
    ['Newfoundland', { lat: 47.56, lon: -52.71 }],
  ])('starts at the previous UTC hour in %s', async (_, coordinates) => {
    const [point] = await requestPoints('ok', { coordinates: [coordinates] });
    expect(point.firstHourMs).toBe(FIRST_HOUR_MS);
  });

  it('leaves the zone unknown, not GMT, when none was requested', async () => {
    const [point] = await requestPoints('invalidTimezone', { includesTimezone: false });
    expect(point).toMatchObject({ timezone: null, utcOffsetSec: null });
  });
});

describe('a failure', () => {
  it.each([
    ['offline', 'unreachable'],
    ['connectionReset', 'unreachable'],
    ['captivePortal', 'unreachable'],
    ['serverError', 'service'],
    ['badGateway', 'service'],
    ['overloaded', 'service'],
    ['truncatedJson', 'service'],
    ['bareNan', 'service'],
    ['streamingError', 'service'],
    ['tooFewPoints', 'service'],
    ['tooManyPoints', 'service'],
    ['unequalArrays', 'service'],
    ['outOfRange', 'service'],
  ])('in mode %s is of kind "%s"', async (mode, kind) => {
    await expect(requestPoints(mode)).rejects.toMatchObject({ kind });
  });

  it('to look up a zone has its own error', async () => {
    await expect(requestPoints('invalidTimezone')).rejects.toBeInstanceOf(InvalidTimezoneError);
  });

  it('to send headers times out after 10 s and aborts the request', async () => {
    const points = requestPoints('timeout');
    const { signal } = fetchSpy.mock.calls[0][1];
    jest.advanceTimersByTime(9999);
    expect(signal.aborted).toBe(false);
    jest.advanceTimersByTime(1);
    await expect(points).rejects.toMatchObject({ kind: 'timeout' });
    expect(signal.aborted).toBe(true);
  });

  it('to finish the body times out', async () => {
    const points = requestPoints('stalledBody');
    await fetchSpy.mock.results[0].value;
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    await expect(points).rejects.toMatchObject({ kind: 'timeout' });
  });
});

describe('a 429 at 20:04:20 UTC', () => {
  const CASES = [
    ['minutelyLimit', millisecondsInMinute],
    ['concurrencyLimit', millisecondsInMinute],
    ['hourlyLimit', 55 * millisecondsInMinute + 40_000],
    ['dailyLimit', 235 * millisecondsInMinute + 40_000],
  ];

  beforeEach(() => jest.advanceTimersByTime(20_000));

  it.each(CASES)('in mode %s asks for %d ms', async (mode, backoffMs) => {
    await expect(requestPoints(mode)).rejects.toMatchObject({ backoffMs });
  });

  it.each(CASES)('in mode %s asks for %d ms without Retry-After', async (mode, backoffMs) => {
    fetchSpy.mockImplementation(
      async (url) => new Response((await fetch(url)).body, { status: 429 }),
    );
    await expect(requestPoints(mode)).rejects.toMatchObject({ backoffMs });
  });
});

describe('a usable response with a fault', () => {
  it('gives no fog score from null columns, and keeps the high cloud', async () => {
    const [[expected], [point]] = [await requestPoints('ok'), await requestPoints('nullColumns')];
    expect(sampleMetric(point, 'fog', NOW_MS)).toBeNull();
    expect(point.columns.highCloud).toEqual(expected.columns.highCloud);
  });

  it('gives the offset, marked approximate, for a zone that Intl rejects', async () => {
    const [, point] = await requestPoints('unknownZone');
    const zone = resolveZone(TOKYO, point, false);
    expect(zone).toEqual({ kind: 'fixed', offsetSec: 32400, isApproximate: true });
  });
});

describe('the device’s clock', () => {
  it.each([2, -2, 5, -30, 200])('is reported when it is %d hours ahead', async (errorHours) => {
    const clockErrorMs = errorHours * millisecondsInHour;
    const points = await requestPoints('ok', { clockErrorMs });
    expect(detectClockProblem(points, NOW_MS + clockErrorMs)).toEqual({
      kind: 'clock',
      errorHours,
    });
  });

  it('does not move the hours when it is wrong', async () => {
    const [point] = await requestPoints('ok', { clockErrorMs: 5 * millisecondsInHour });
    expect(point.firstHourMs).toBe(FIRST_HOUR_MS);
  });

  it('is not reported when it is in the neighbouring hour', async () => {
    const clockErrorMs = -10 * millisecondsInMinute;
    const points = await requestPoints('ok', { clockErrorMs });
    expect(detectClockProblem(points, NOW_MS + clockErrorMs)).toBeNull();
  });

  it('is no longer reported once it has been corrected', async () => {
    const points = await requestPoints('ok', { clockErrorMs: 5 * millisecondsInHour });
    expect(detectClockProblem(points, NOW_MS)).toBeNull();
  });
});
