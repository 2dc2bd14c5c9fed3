import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { type Coordinates, getCoordinatesKey, roundCoordinates } from '@/domain/geo/coordinates';
import type { GridView } from '@/domain/grid/lattice';
import { assembleGrid, planGrid } from '@/domain/grid/nodeReuse';
import { findFreshGrid } from '@/domain/grid/selectGrid';
import type { AppDependencies, ObservableValue, Unsubscribe } from '@/types/AppDependencies';

import { createBackoff } from './backoff';
import { createCachePersistence } from './cachePersistence';
import { collectZoneEvidence } from './centerZone';
import {
  countRecentPoints,
  createForecastCache,
  type ForecastCache,
  isSpotFresh,
} from './forecastCache';
import { InvalidTimezoneError } from './forecastErrors';
import {
  type ClientDependencies,
  fetchPoints,
  MAX_POINTS_PER_REQUEST,
  type PointsRequest,
} from './openMeteoClient';
import { createRequestQueue, type QueuedRequest } from './requestQueue';

export type ForecastDependencies = ClientDependencies &
  Pick<AppDependencies, 'cacheFile' | 'storage' | 'isOnline' | 'isForeground'>;

/** Each `load` function requests only what the cache lacks, and puts the result in the cache. */
export interface ForecastService {
  cache: ForecastCache;
  /** The end of the current back-off, or null. */
  resumeAtMs: ObservableValue<number | null>;
  loadGrid: (view: GridView, signal?: AbortSignal) => Promise<void>;
  /** Requests the centre only when the cache cannot confirm its time zone. */
  loadCenter: (center: Coordinates, signal?: AbortSignal) => Promise<void>;
  loadPin: (pin: Coordinates, signal?: AbortSignal) => Promise<void>;
  loadSpots: (spots: readonly Coordinates[], signal?: AbortSignal) => Promise<void>;
  /** While true, the cache file is not written. */
  setInteracting: (isInteracting: boolean) => void;
  /** Restores the cache without blocking, and follows the network and foreground status. */
  start: () => Unsubscribe;
}

interface LoadPlan extends Pick<PointsRequest, 'coordinates' | 'cellSelection'> {
  storePoints: (points: ForecastPoint[]) => void;
}

interface Load extends Pick<QueuedRequest, 'priority' | 'signal'> {
  /** Returns null when the cache has everything. */
  createPlan: () => LoadPlan | null;
}

export function createForecastService(dependencies: ForecastDependencies): ForecastService {
  const { clock } = dependencies;
  const cache = createForecastCache(clock);
  const persistence = createCachePersistence(dependencies, cache);
  const backoff = createBackoff(dependencies);
  const queue = createRequestQueue(dependencies, backoff);
  let restoration: Promise<unknown> | undefined;

  function restoreOnce(): Promise<unknown> {
    restoration ??= Promise.all([backoff.restore(), persistence.restore()]).then(() =>
      // The service still counts what the previous launch fetched in the last minute.
      queue.chargeQuota(countRecentPoints(cache.store.getState(), clock.getTimeMs())),
    );
    return restoration;
  }

  function enqueueLoad({ priority, signal, createPlan }: Load, includesTimezone: boolean) {
    const prepare = () => {
      const plan = createPlan();
      if (!plan) return null;
      const { storePoints, ...request } = plan;
      return {
        pointCount: request.coordinates.length,
        send: () => fetchPoints(dependencies, { ...request, includesTimezone }).then(storePoints),
      };
    };
    return queue.enqueue({ priority, signal, prepare });
  }

  async function runLoad(load: Load): Promise<void> {
    await restoreOnce();
    if (!load.createPlan()) return;
    try {
      await enqueueLoad(load, true);
    } catch (error) {
      if (!(error instanceof InvalidTimezoneError)) throw error;
      await enqueueLoad(load, false);
    }
  }

  function planGridLoad(view: GridView): LoadPlan | null {
    const { grids } = cache.store.getState();
    const nowMs = clock.getTimeMs();
    if (findFreshGrid(grids, view, nowMs)) return null;
    const gridPlan = planGrid(view.layout, grids, nowMs);
    return {
      coordinates: gridPlan.missingNodes,
      cellSelection: 'nearest',
      storePoints: (points) => cache.putGrid(assembleGrid(gridPlan, points)),
    };
  }

  function planCenterLoad(center: Coordinates): LoadPlan | null {
    if (collectZoneEvidence(cache.store.getState(), center).zone) return null;
    const coordinates = [roundCoordinates(center)];
    return { coordinates, cellSelection: 'land', storePoints: cache.putCenterPoints };
  }

  function listStaleSpots(spots: readonly Coordinates[]): Coordinates[] {
    const spotsByKey = new Map(spots.map((spot) => [getCoordinatesKey(spot), spot]));
    return [...spotsByKey]
      .filter(([key]) => !isSpotFresh(cache.store.getState(), key, clock.getTimeMs()))
      .map(([, spot]) => roundCoordinates(spot));
  }

  function planSpotLoad(spots: readonly Coordinates[]): LoadPlan | null {
    const coordinates = listStaleSpots(spots);
    if (coordinates.length === 0) return null;
    return { coordinates, cellSelection: 'land', storePoints: cache.putSpotPoints };
  }

  return {
    cache,
    resumeAtMs: backoff.resumeAtMs,
    loadGrid: (view, signal) =>
      runLoad({ priority: 'grid', signal, createPlan: () => planGridLoad(view) }),
    loadCenter: (center, signal) =>
      runLoad({ priority: 'center', signal, createPlan: () => planCenterLoad(center) }),
    loadPin: (pin, signal) =>
      runLoad({ priority: 'pin', signal, createPlan: () => planSpotLoad([pin]) }),
    loadSpots: async (spots, signal) => {
      await restoreOnce();
      const staleSpots = listStaleSpots(spots);
      while (staleSpots.length > 0) {
        const batch = staleSpots.splice(0, MAX_POINTS_PER_REQUEST);
        await runLoad({ priority: 'savedSpots', signal, createPlan: () => planSpotLoad(batch) });
      }
    },
    setInteracting: persistence.setInteracting,
    start: () => {
      const stopFunctions = [persistence.start(), backoff.start(), queue.start()];
      void restoreOnce();
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
