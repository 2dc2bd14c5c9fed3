import type { AppDependencies, Unsubscribe } from '@/types/AppDependencies';

import { EMPTY_FORECASTS, parseCache, serializeCache } from './cacheFormat';
import type { CacheState, ForecastCache, PersistedForecasts } from './forecastCache';

export const WRITE_DEBOUNCE_MS = 2000;

export interface CachePersistence {
  /** Never rejects: a file that cannot be read is an empty cache. */
  restore: () => Promise<void>;
  /** Serialising a full cache blocks the JavaScript thread, so no write starts during a drag. */
  setInteracting: (isInteracting: boolean) => void;
  start: () => Unsubscribe;
}

function hasAdditions<Item>(items: Iterable<Item>, previousItems: Iterable<Item>): boolean {
  const previous = new Set(previousItems);
  return [...items].some((item) => !previous.has(item));
}

export function createCachePersistence(
  { cacheFile, isForeground }: Pick<AppDependencies, 'cacheFile' | 'isForeground'>,
  cache: ForecastCache,
): CachePersistence {
  let isDirty = false;
  let isInteracting = false;
  let isWriteDue = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let lastWrite = Promise.resolve();

  async function readForecasts(): Promise<PersistedForecasts> {
    try {
      const text = await cacheFile.readText();
      return text === null ? EMPTY_FORECASTS : parseCache(text);
    } catch {
      return EMPTY_FORECASTS;
    }
  }

  async function writeIfDirty(): Promise<void> {
    if (!isDirty) return;
    isDirty = false;
    try {
      await cacheFile.writeText(serializeCache(cache.store.getState()));
    } catch {
      // On a full disk the cache still works in memory, and the next flush tries again.
      isDirty = true;
    }
  }

  function flushCache(): void {
    clearTimeout(timeoutId);
    isWriteDue = false;
    lastWrite = lastWrite.then(writeIfDirty);
  }

  function scheduleWrite(): void {
    clearTimeout(timeoutId);
    isWriteDue = true;
    // Timers stop in the background, where a response can still arrive.
    if (!isForeground.getValue()) flushCache();
    else if (!isInteracting) timeoutId = setTimeout(flushCache, WRITE_DEBOUNCE_MS);
  }

  /** A change of LRU order alone is not worth a write, so it waits for the next one. */
  function handleCacheChange({ grids, spotPoints }: CacheState, previous: CacheState): void {
    if (!previous.isRestored) return;
    if (grids !== previous.grids || spotPoints !== previous.spotPoints) isDirty = true;
    if (
      hasAdditions(grids, previous.grids) ||
      hasAdditions(spotPoints.values(), previous.spotPoints.values())
    ) {
      scheduleWrite();
    }
  }

  return {
    restore: async () => cache.restore(await readForecasts()),
    setInteracting: (value) => {
      if (value === isInteracting) return;
      isInteracting = value;
      if (isWriteDue) scheduleWrite();
    },
    start: () => {
      const unsubscribeCache = cache.store.subscribe(handleCacheChange);
      const unsubscribeForeground = isForeground.subscribe(() => {
        if (!isForeground.getValue()) flushCache();
      });
      return () => {
        unsubscribeCache();
        unsubscribeForeground();
        flushCache();
      };
    },
  };
}
