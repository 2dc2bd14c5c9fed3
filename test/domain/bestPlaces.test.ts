import { findBestPlaces, findBestRatings } from '@/domain/bestPlaces/findBestPlaces';
import { listCandidates } from '@/domain/bestPlaces/listCandidates';

import { createGrid, GRID_TIME_MS } from '../support/createGrid';
import { FOGGY_WEATHER } from '../support/weatherSamples';

/** Large enough to show every node of the grid, about 68 dp apart across and 235 dp down. */
const VIEWPORT = {
  camera: { center: { lat: 54, lon: -3 }, zoom: 8 },
  size: { width: 600, height: 1800 },
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** `weatherByNode` is keyed by "row,column". */
const createSparseGrid = (weatherByNode) =>
  createGrid((row, column) => weatherByNode[`${row},${column}`]);

function listMarkedValues(grid, layer = 'high', panels = []) {
  const candidates = listCandidates(grid, VIEWPORT, panels);
  return findBestPlaces(candidates, layer, GRID_TIME_MS).map(({ rating }) => rating.value);
}

const FOUR_PEAKS = {
  '1,1': { highCloud: 95 },
  '1,5': { highCloud: 98 },
  '5,1': { highCloud: 90 },
  '5,5': { highCloud: 99 },
};

it('marks the three highest local maxima, best first', () => {
  expect(listMarkedValues(createSparseGrid(FOUR_PEAKS))).toEqual([99, 98, 95]);
});

it('does not mark the slope of a maximum', () => {
  const grid = createSparseGrid({ '3,3': { highCloud: 90 }, '4,3': { highCloud: 80 } });
  expect(listMarkedValues(grid)).toEqual([90]);
});

it('does not mark two equal values that would overlap', () => {
  const grid = createSparseGrid({ '3,3': { highCloud: 90 }, '3,4': { highCloud: 90 } });
  expect(listMarkedValues(grid)).toEqual([90]);
});

it('marks values from 30% up', () => {
  const grid = createSparseGrid({ '1,1': { highCloud: 29 }, '5,5': { highCloud: 30 } });
  expect(listMarkedValues(grid)).toEqual([30]);
});

it.each([{ elevationM: 0 }, { timezone: 'Etc/GMT+1' }])('skips a point at sea: %j', (fields) => {
  const grid = createSparseGrid({ '0,0': { highCloud: 90 } });
  Object.assign(grid.points[0], fields);
  expect(listMarkedValues(grid)).toEqual([]);
});

it('prefers the centre among equal values', () => {
  const candidates = listCandidates(
    createGrid(() => ({ highCloud: 100 })),
    VIEWPORT,
    [],
  );
  expect(findBestPlaces(candidates, 'high', GRID_TIME_MS)[0]).toMatchObject({ row: 3, column: 3 });
});

it('skips points under a panel', () => {
  const topHalf = { left: 0, right: 600, top: 0, bottom: 900 };
  expect(listMarkedValues(createSparseGrid(FOUR_PEAKS), 'high', [topHalf])).toEqual([98, 95]);
});

it('shifts a marker clear of a panel beside its node', () => {
  const grid = createSparseGrid({ '3,3': { highCloud: 90 } });
  const panel = { left: 0, right: 290, top: 0, bottom: 1800 };
  const [place] = findBestPlaces(listCandidates(grid, VIEWPORT, [panel]), 'high', GRID_TIME_MS);
  expect(place).toMatchObject({ row: 3, column: 3, screenPoint: { x: 340, y: 900 } });
});

it('ranks a place with a caution below a comparable one without', () => {
  const grid = createSparseGrid({
    '1,1': { highCloud: 85, precipitationMm: 1 },
    '5,5': { highCloud: 70 },
  });
  expect(listMarkedValues(grid)).toEqual([70, 85]);
});

it('marks fog in "both" even when high cloud is higher in three places', () => {
  const grid = createSparseGrid({ ...FOUR_PEAKS, '3,3': FOGGY_WEATHER });
  expect(listMarkedValues(grid, 'both')).toEqual([99, 87, 98]);
});

it('reports the best value in view even when it is too low to mark', () => {
  const candidates = listCandidates(createSparseGrid({ '3,3': { highCloud: 12 } }), VIEWPORT, []);
  expect(findBestRatings(candidates, 'high', GRID_TIME_MS)).toEqual([
    { metric: 'high', value: 12, caution: null },
  ]);
});
