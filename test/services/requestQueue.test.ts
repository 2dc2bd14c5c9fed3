import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { REQUEST_TIMEOUT_MS } from '@/services/forecast/openMeteoClient';

import { createSpotCoordinates, createView } from '../support/cachedForecasts';
import { completeLoad, createForecastHarness } from '../support/createForecastHarness';

const PIN = { lat: 54.6, lon: -3.1 };
const VIEW = createView(PIN);

async function loadDistinctGrids(service, gridCount) {
  for (let index = 0; index < gridCount; index++) {
    void service.loadGrid(createView({ lat: 10, lon: 10 * index }));
  }
  await jest.advanceTimersByTimeAsync(2000);
}

it('sends pin, centre, grid and saved spots in that order', async () => {
  const { service, weather } = createForecastHarness();
  const center = { lat: 35.68, lon: 139.69 };
  void service.loadSpots(createSpotCoordinates(3));
  void service.loadGrid(VIEW);
  void service.loadCenter(center);
  await completeLoad(service.loadPin(PIN));
  const [first, second, ...batches] = weather.requests.map(({ points }) => points);
  expect([first, second, ...batches.map(({ length }) => length)]).toEqual([[PIN], [center], 49, 3]);
});

it('keeps one request in flight', async () => {
  const { service, weather, listPointCounts } = createForecastHarness();
  weather.mode = 'slow';
  void service.loadGrid(VIEW);
  await jest.advanceTimersByTimeAsync(1000);
  void service.loadPin(PIN);
  await jest.advanceTimersByTimeAsync(1000);
  expect(listPointCounts()).toEqual([49]);
});

it('drops a waiting request when it is aborted', async () => {
  const { service, listPointCounts } = createForecastHarness();
  const controller = new AbortController();
  void service.loadPin(PIN);
  const load = service.loadGrid(VIEW, controller.signal);
  setTimeout(() => controller.abort(), 10);
  expect(await completeLoad(load)).toMatchObject({ reason: 'aborted' });
  expect(listPointCounts()).toEqual([1]);
});

it('caches the response to a request that was aborted in flight', async () => {
  const { service } = createForecastHarness();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 10);
  await completeLoad(service.loadGrid(VIEW, controller.signal));
  expect(service.cache.store.getState().grids).toHaveLength(1);
});

it('continues after a failed request', async () => {
  const { service, weather } = createForecastHarness();
  weather.mode = 'serverError';
  await completeLoad(service.loadPin(PIN));
  weather.mode = 'ok';
  expect(await completeLoad(service.loadPin(PIN))).toBeNull();
});

it('refuses a request while offline', async () => {
  const { service, isOnline, weather } = createForecastHarness();
  isOnline.setValue(false);
  expect(await completeLoad(service.loadPin(PIN))).toMatchObject({ reason: 'offline' });
  expect(weather.requests).toEqual([]);
});

it('holds a request in the background until the foreground', async () => {
  const { service, isForeground, listPointCounts } = createForecastHarness();
  isForeground.setValue(false);
  const load = service.loadPin(PIN);
  await jest.advanceTimersByTimeAsync(millisecondsInHour);
  expect(listPointCounts()).toEqual([]);
  isForeground.setValue(true);
  expect(await completeLoad(load)).toBeNull();
});

it('repeats a request that timed out while the app was in the background', async () => {
  const { service, weather, isForeground } = createForecastHarness();
  weather.mode = 'timeout';
  const load = service.loadPin(PIN);
  await jest.advanceTimersByTimeAsync(100);
  isForeground.setValue(false);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  weather.mode = 'ok';
  isForeground.setValue(true);
  expect(await completeLoad(load)).toBeNull();
});

describe('pacing', () => {
  it('holds the thirteenth grid of a minute until the first is a minute old', async () => {
    const { service, weather } = createForecastHarness();
    await loadDistinctGrids(service, 13);
    await jest.advanceTimersByTimeAsync(millisecondsInMinute - 2000);
    expect(weather.requests).toHaveLength(12);
    await jest.advanceTimersByTimeAsync(100);
    expect(weather.requests).toHaveLength(13);
  });

  it('lets a pin pass a grid that is held', async () => {
    const { service, weather } = createForecastHarness();
    await loadDistinctGrids(service, 13);
    await completeLoad(service.loadPin(PIN));
    expect(weather.requests.slice(12)).toMatchObject([{ points: [PIN] }]);
  });

  it('is not reset by a relaunch', async () => {
    const { service, weather, relaunchService } = createForecastHarness();
    await loadDistinctGrids(service, 12);
    await jest.advanceTimersByTimeAsync(5000);
    void (await relaunchService()).loadGrid(VIEW);
    await jest.advanceTimersByTimeAsync(1000);
    expect(weather.requests).toHaveLength(12);
  });

  it('is not reset by a jump of the clock', async () => {
    const { service, weather } = createForecastHarness();
    await loadDistinctGrids(service, 12);
    jest.setSystemTime(Date.now() + millisecondsInHour);
    void service.loadGrid(VIEW);
    await jest.advanceTimersByTimeAsync(1000);
    expect(weather.requests).toHaveLength(12);
  });
});
