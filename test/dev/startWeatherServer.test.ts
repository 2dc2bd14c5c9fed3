import { startWeatherServer } from '../../dev/weatherServer/startWeatherServer';
import { createForecastUrl } from '../support/weatherServerRequests';

const STALL_TIMEOUT_MS = 1000;

let server;

beforeAll(async () => {
  server = await startWeatherServer();
});

afterAll(() => server.close());

function fetchForecast(mode, signal) {
  const url = createForecastUrl({ latitude: 54.45, longitude: -3.05 }, { ...server, mode });
  return fetch(url, { signal });
}

it.each(['ok', 'slow'])('serves a forecast in the %s mode', async (mode) => {
  const response = await fetchForecast(mode);
  expect(await response.json()).toMatchObject({ timezone: 'Europe/London' });
});

it('lets a page of another origin read Retry-After', async () => {
  const { headers } = await fetchForecast('hourlyLimit');
  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Retry-After',
  });
});

it('fails before the headers when offline', async () => {
  await expect(fetchForecast('offline')).rejects.toThrow('fetch failed');
});

it('sends no headers in the timeout mode', async () => {
  const request = fetchForecast('timeout', AbortSignal.timeout(STALL_TIMEOUT_MS));
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('sends the headers and never finishes a stalled body', async () => {
  const response = await fetchForecast('stalledBody');
  const timeout = new Promise((resolve) => setTimeout(resolve, STALL_TIMEOUT_MS, 'pending'));
  expect(await Promise.race([response.text(), timeout])).toBe('pending');
});

it('never delivers a whole body when the connection is reset', async () => {
  const request = fetchForecast('connectionReset').then((response) => response.text());
  await expect(request).rejects.toMatchObject({ name: 'TypeError' });
});
