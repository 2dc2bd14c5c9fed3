import { createForecastService } from '@/services/forecast/createForecastService';

import { NOW_MS } from './cachedForecasts';
import { createFakeWeather } from './createFakeWeather';
import { createObservable } from './createObservable';

/** Resolves to the load's error, or to null, after the fake weather has had time to answer. */
export async function completeLoad(load: Promise<void>) {
  const outcome = load.then(
    () => null,
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(500);
  return outcome;
}

/** A started forecast service under fake timers, with no React. */
export function createForecastHarness({ cacheText = null } = {}) {
  jest.useFakeTimers({ now: NOW_MS });
  const weather = createFakeWeather();
  const storedItems = new Map<string, string>();
  const disk = { cacheText };
  const dependencies = {
    fetch: weather.fetch,
    getWeatherBaseUrl: weather.getBaseUrl,
    clock: { getTimeMs: () => Date.now() },
    isOnline: createObservable(true),
    isForeground: createObservable(true),
    cacheFile: {
      readText: async () => disk.cacheText,
      writeText: jest.fn(async (text) => void (disk.cacheText = text)),
    },
    storage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => void storedItems.set(key, value),
    },
  };
  let service = createForecastService(dependencies);
  let stopService = service.start();

  return {
    ...dependencies,
    service,
    weather,
    storedItems,
    disk,
    listPointCounts: () => weather.requests.map(({ points }) => points.length),
    /** Returns a new service, whose restore has begun but not ended. */
    relaunchService: async (clockChangeMs = 0) => {
      stopService();
      await jest.advanceTimersByTimeAsync(0);
      jest.setSystemTime(Date.now() + clockChangeMs);
      service = createForecastService(dependencies);
      stopService = service.start();
      return service;
    },
  };
}
