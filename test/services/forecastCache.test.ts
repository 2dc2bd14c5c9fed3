import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';

import { getCoordinatesKey } from '@/domain/geo/coordinates';
import { parseCache, serializeCache } from '@/services/forecast/cacheFormat';
import { createForecastCache } from '@/services/forecast/forecastCache';

import {
  createCachedGrid,
  createCachedPoint,
  createSpotCoordinates,
  createView,
  NOW_MS,
} from '../support/cachedForecasts';

const GRIDS = Array.from({ length: 40 }, (_, index) =>
  createCachedGrid(createView({ lat: 10, lon: 4 * index })),
);
const SAVED_POINTS = createSpotCoordinates(30, 46).map((spot) => createCachedPoint(spot));
const OTHER_POINTS = createSpotCoordinates(80, 47).map((spot) => createCachedPoint(spot));

function createCache(savedSpots = []) {
  const cache = createForecastCache({ getTimeMs: () => NOW_MS });
  cache.retainSpots(savedSpots);
  return cache;
}

const listSpotPoints = (cache) => [...cache.store.getState().spotPoints.values()];

describe('after any sequence of uses', () => {
  const arbitraryUses = fc.array(
    fc.record({
      grid: fc.constantFrom(...GRIDS),
      pin: fc.constantFrom(...OTHER_POINTS),
      center: fc.constantFrom(...OTHER_POINTS),
    }),
    { maxLength: 150, size: 'max' },
  );

  function assertAfterUses(assertCache, numRuns = 50) {
    const property = fc.property(arbitraryUses, (uses) => {
      const cache = createCache(SAVED_POINTS);
      cache.putSpotPoints(SAVED_POINTS);
      for (const { grid, pin, center } of uses) {
        cache.putGrid(grid);
        cache.putSpotPoints([pin]);
        cache.putCenterPoints([center]);
      }
      const listRecent = (field, count) =>
        [...new Set(uses.map((use) => use[field]).reverse())].slice(0, count);
      assertCache(cache.store.getState(), listRecent);
    });
    fc.assert(property, { seed: 3060, numRuns });
  }

  it('holds the 30 most recently used grids', () => {
    assertAfterUses(({ grids }, listRecent) => expect(grids).toEqual(listRecent('grid', 30)));
  });

  it('holds every saved spot and the last 20 pins', () => {
    assertAfterUses(({ spotPoints }, listRecent) =>
      expect([...spotPoints.values()]).toEqual([...listRecent('pin', 20), ...SAVED_POINTS]),
    );
  });

  it('holds the last 50 centres', () => {
    assertAfterUses(({ centerPoints }, listRecent) =>
      expect([...centerPoints.values()]).toEqual(listRecent('center', 50)),
    );
  });

  it('restores from its file the same grids and spots, in order', () => {
    const stringify = ({ grids, spotPoints }) => JSON.stringify([grids, [...spotPoints]]);
    assertAfterUses((state) => {
      expect(stringify(parseCache(serializeCache(state)))).toBe(stringify(state));
    }, 10);
  });
});

it('evicts no spot while the saved list is unknown', () => {
  const cache = createCache(null);
  cache.putSpotPoints(OTHER_POINTS);
  expect(listSpotPoints(cache)).toHaveLength(80);
});

it('keeps the forecast of a spot that was just deleted', () => {
  const [deleted, ...remaining] = SAVED_POINTS;
  const cache = createCache(SAVED_POINTS);
  cache.putSpotPoints(SAVED_POINTS);
  cache.putSpotPoints(OTHER_POINTS);
  cache.retainSpots(remaining);
  expect(cache.store.getState().spotPoints.get(getCoordinatesKey(deleted))).toBe(deleted);
});

it('keeps a grid from yesterday and drops one whose hours have passed', () => {
  const cache = createCache();
  const recent = createCachedGrid(createView({ lat: 0, lon: 0 }), NOW_MS - millisecondsInDay);
  const expired = createCachedGrid(createView({ lat: 9, lon: 9 }), NOW_MS - 4 * millisecondsInDay);
  cache.restore({ grids: [expired, recent], spotPoints: new Map() });
  expect(cache.store.getState().grids).toEqual([recent]);
});

it('keeps a new point whose hours seem past because the clock is days ahead', () => {
  const cache = createCache();
  const oldPoint = createCachedPoint({ lat: 0, lon: 0 }, NOW_MS - 9 * millisecondsInDay);
  cache.putSpotPoints([{ ...oldPoint, fetchedAtMs: NOW_MS }]);
  expect(listSpotPoints(cache)).toHaveLength(1);
});
