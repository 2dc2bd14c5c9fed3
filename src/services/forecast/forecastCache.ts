import { millisecondsInMinute } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isExpired } from '@/domain/forecast/forecastHours';
import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { isReusable } from '@/domain/forecast/isReusable';
import { type Coordinates, getCoordinatesKey } from '@/domain/geo/coordinates';
import type { ForecastGrid } from '@/domain/grid/forecastGrid';
import type { Clock } from '@/types/AppDependencies';

export const MAX_GRID_COUNT = 30;
/** The points of saved spots do not count toward this limit. */
export const MAX_PIN_COUNT = 20;
const MAX_CENTER_COUNT = 50;

/** Keyed by `getCoordinatesKey`, most recently used first. */
export type PointMap = ReadonlyMap<string, ForecastPoint>;

export interface PersistedForecasts {
  /** Most recently used first. */
  grids: readonly ForecastGrid[];
  /** The points of pins and saved spots. */
  spotPoints: PointMap;
}

export interface CacheState extends PersistedForecasts {
  /** Never persisted: after "locate me", the map's centre is the user's position. */
  centerPoints: PointMap;
  /** Spot points that the user has asked to refresh, whatever their age. */
  invalidatedPoints: ReadonlySet<ForecastPoint>;
  isRestored: boolean;
}

export interface ForecastCache {
  store: StoreApi<CacheState>;
  restore: (forecasts: PersistedForecasts) => void;
  /** Adds the grid, or replaces that of the same key, and marks it most recently used. */
  putGrid: (grid: ForecastGrid) => void;
  putSpotPoints: (points: readonly ForecastPoint[]) => void;
  putCenterPoints: (points: readonly ForecastPoint[]) => void;
  invalidateSpots: (spots: readonly Coordinates[]) => void;
  /** Exempts the points of `spots` from LRU eviction. Null, for unknown, exempts every point. */
  retainSpots: (spots: readonly Coordinates[] | null) => void;
}

export function indexPoints(points: readonly ForecastPoint[]): Map<string, ForecastPoint> {
  return new Map(points.map((point) => [getCoordinatesKey(point), point]));
}

/** `key` is from `getCoordinatesKey`. */
export function isSpotFresh(state: CacheState, key: string, nowMs: number): boolean {
  const point = state.spotPoints.get(key);
  return !!point && isReusable(point, nowMs) && !state.invalidatedPoints.has(point);
}

/** The distinct points that were fetched within a minute of `nowMs`. */
export function countRecentPoints(
  { grids, spotPoints }: PersistedForecasts,
  nowMs: number,
): number {
  const points = new Set([...grids.flatMap((grid) => grid.points), ...spotPoints.values()]);
  return [...points].filter(
    ({ fetchedAtMs }) => Math.abs(nowMs - fetchedAtMs) < millisecondsInMinute,
  ).length;
}

function prependPoints(points: readonly ForecastPoint[], previous: PointMap): PointMap {
  const added = indexPoints(points);
  return new Map([...added, ...[...previous].filter(([key]) => !added.has(key))]);
}

export function createForecastCache(clock: Clock): ForecastCache {
  const store = createStore<CacheState>(() => ({
    grids: [],
    spotPoints: new Map(),
    centerPoints: new Map(),
    invalidatedPoints: new Set(),
    isRestored: false,
  }));
  let retainedKeys: ReadonlySet<string> | null = null;

  const isRetained = (key: string) => retainedKeys?.has(key) ?? true;
  const isUsable = (point: ForecastPoint) => !isExpired(point, clock.getTimeMs());

  function evictGrids(grids: readonly ForecastGrid[]): ForecastGrid[] {
    return grids.filter(({ points }) => points.some(isUsable)).slice(0, MAX_GRID_COUNT);
  }

  function evictSpotPoints(spotPoints: PointMap): PointMap {
    const entries = [...spotPoints].filter(([, point]) => isUsable(point));
    const evicted = new Set(entries.filter(([key]) => !isRetained(key)).slice(MAX_PIN_COUNT));
    return new Map(entries.filter((entry) => !evicted.has(entry)));
  }

  function putSpotPoints(points: readonly ForecastPoint[]): void {
    const spotPoints = evictSpotPoints(prependPoints(points, store.getState().spotPoints));
    store.setState({ spotPoints });
  }

  return {
    store,
    restore: ({ grids, spotPoints }) =>
      store.setState({
        grids: evictGrids(grids),
        spotPoints: evictSpotPoints(spotPoints),
        isRestored: true,
      }),
    putGrid: (grid) => {
      const { grids } = store.getState();
      if (grids[0] === grid) return;
      const otherGrids = grids.filter(({ layout }) => layout.key !== grid.layout.key);
      store.setState({ grids: evictGrids([grid, ...otherGrids]) });
    },
    putSpotPoints,
    putCenterPoints: (points) => {
      const entries = [...prependPoints(points, store.getState().centerPoints)];
      store.setState({ centerPoints: new Map(entries.slice(0, MAX_CENTER_COUNT)) });
    },
    invalidateSpots: (spots) => {
      const { spotPoints } = store.getState();
      const points = spots.flatMap((spot) => spotPoints.get(getCoordinatesKey(spot)) ?? []);
      store.setState({ invalidatedPoints: new Set(points) });
    },
    retainSpots: (spots) => {
      const previouslyRetained = [...store.getState().spotPoints].filter(([key]) =>
        isRetained(key),
      );
      retainedKeys = spots && new Set(spots.map(getCoordinatesKey));
      // A deleted spot becomes the most recent pin, so that Undo finds its forecast.
      const released = previouslyRetained.filter(([key]) => !isRetained(key));
      if (released.length > 0) putSpotPoints(released.map(([, point]) => point));
    },
  };
}
