import { millisecondsInHour } from 'date-fns/constants';

import { createGridView } from '@/domain/grid/lattice';
import { planGrid } from '@/domain/grid/nodeReuse';
import { findBestGrid, findFreshGrid } from '@/domain/grid/selectGrid';

import { createCachedGrid, createView, NOW_MS } from '../support/cachedForecasts';

const HOME = { lat: 54.5, lon: -3 };
const HOME_VIEW = createView(HOME);
const STALE_TIME_MS = NOW_MS - millisecondsInHour;

function createShiftedView(columnCount: number) {
  return createView({ ...HOME, lon: HOME.lon + columnCount * HOME_VIEW.layout.lonStep });
}

describe('findFreshGrid', () => {
  it('returns a grid of another key that contains the view', () => {
    const grid = createCachedGrid(HOME_VIEW);
    const view = createShiftedView(0.6);
    expect(view.layout.key).not.toBe(grid.layout.key);
    expect(findFreshGrid([grid], view, NOW_MS)).toBe(grid);
  });

  it('returns a grid that contains the view from across the antimeridian', () => {
    const grid = createCachedGrid(createView({ lat: -17, lon: -180 }));
    expect(findFreshGrid([grid], createView({ lat: -17, lon: 179.78 }), NOW_MS)).toBe(grid);
  });

  it('returns the grid of a view that is wider than any grid', () => {
    const view = createGridView({ south: -60, north: 60, west: -150, east: 150 }, 2);
    const grid = createCachedGrid(view);
    expect(findFreshGrid([grid], view, NOW_MS)).toBe(grid);
  });

  it('ignores a grid of another zoom bucket', () => {
    expect(findFreshGrid([createCachedGrid(createView(HOME, 6))], HOME_VIEW, NOW_MS)).toBeNull();
  });

  it('ignores a grid that is 60 minutes old', () => {
    const grid = createCachedGrid(HOME_VIEW, STALE_TIME_MS);
    expect(findFreshGrid([grid], HOME_VIEW, NOW_MS)).toBeNull();
  });

  it('assembles a grid from two neighbours, and keeps the age of each node', () => {
    const west = createCachedGrid(createShiftedView(-4), NOW_MS - 1000);
    const east = createCachedGrid(createShiftedView(3), NOW_MS - 2000);
    const firstRow = findFreshGrid([west, east], HOME_VIEW, NOW_MS).points.slice(0, 7);
    const agesMs = firstRow.map(({ fetchedAtMs }) => NOW_MS - fetchedAtMs);
    expect(agesMs).toEqual([1000, 1000, 1000, 2000, 2000, 2000, 2000]);
  });
});

describe('planGrid', () => {
  it('lists only the columns that a pan has exposed', () => {
    const plan = planGrid(createShiftedView(2).layout, [createCachedGrid(HOME_VIEW)], NOW_MS);
    expect(plan.missingNodes).toHaveLength(14);
  });

  it('does not reuse stale nodes', () => {
    const plan = planGrid(HOME_VIEW.layout, [createCachedGrid(HOME_VIEW, STALE_TIME_MS)], NOW_MS);
    expect(plan.missingNodes).toHaveLength(49);
  });
});

describe('findBestGrid', () => {
  it('prefers a detailed grid that covers most of the view to a world grid', () => {
    const detailed = createCachedGrid(createShiftedView(2));
    const world = createCachedGrid(createView(HOME, 2));
    expect(findBestGrid([world, detailed], HOME_VIEW, NOW_MS)).toBe(detailed);
  });

  it('prefers a slightly coarser grid to a finer one that covers a corner', () => {
    const coarser = createCachedGrid(createView(HOME, 7));
    const finer = createCachedGrid(createView(HOME, 11));
    expect(findBestGrid([finer, coarser], HOME_VIEW, NOW_MS)).toBe(coarser);
  });

  it('prefers the fresh one of two that fit equally', () => {
    const stale = createCachedGrid(createShiftedView(-2), STALE_TIME_MS);
    const fresh = createCachedGrid(createShiftedView(2));
    expect(findBestGrid([stale, fresh], HOME_VIEW, NOW_MS)).toBe(fresh);
  });

  it('returns null when no grid overlaps the view', () => {
    expect(findBestGrid([createCachedGrid(createShiftedView(20))], HOME_VIEW, NOW_MS)).toBeNull();
  });
});
