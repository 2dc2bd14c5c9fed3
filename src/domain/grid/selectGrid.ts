import { isReusable } from '../forecast/isReusable';
import { type BoundingBox, unwrapLongitude } from '../geo/coordinates';

import type { ForecastGrid } from './forecastGrid';
import type { GridView } from './lattice';
import { assembleGrid, planGrid } from './nodeReuse';
import { computeSampleSpacingKm } from './sampleSpacing';

/** A stale grid must fit the view this much better to be chosen over a fresh one. */
const STALE_SCORE_FACTOR = 0.6;

function isGridFresh({ points }: ForecastGrid, nowMs: number): boolean {
  return points.every((point) => isReusable(point, nowMs));
}

/** Moves `bounds` to the copy of the world that is nearest `reference`. */
function alignBounds(bounds: BoundingBox, reference: BoundingBox): BoundingBox {
  const middleLon = (bounds.west + bounds.east) / 2;
  const shift = unwrapLongitude(middleLon, (reference.west + reference.east) / 2) - middleLon;
  return { ...bounds, west: bounds.west + shift, east: bounds.east + shift };
}

/** True when the grid is of the view's zoom bucket and contains the view. */
export function coversView({ layout }: ForecastGrid, view: GridView): boolean {
  // A view wider than the widest grid is never contained, but its own layout is the best there is.
  if (layout.key === view.layout.key) return true;
  if (layout.latStep !== view.layout.latStep || layout.lonStep !== view.layout.lonStep) {
    return false;
  }
  const { south, north, west, east } = alignBounds(layout.bounds, view.bounds);
  const { bounds } = view;
  return (
    south <= bounds.south && north >= bounds.north && west <= bounds.west && east >= bounds.east
  );
}

/**
 * The grid that serves `view` without a request: the first fresh one that covers it, or else one
 * assembled from the fresh nodes of several.
 */
export function findFreshGrid(
  grids: readonly ForecastGrid[],
  view: GridView,
  nowMs: number,
): ForecastGrid | null {
  const coveringGrid = grids.find((grid) => coversView(grid, view) && isGridFresh(grid, nowMs));
  if (coveringGrid) return coveringGrid;
  const plan = planGrid(view.layout, grids, nowMs);
  return plan.missingNodes.length === 0 ? assembleGrid(plan, []) : null;
}

function computeCoveredFraction(gridBounds: BoundingBox, view: BoundingBox): number {
  const { south, north, west, east } = alignBounds(gridBounds, view);
  const height = Math.min(north, view.north) - Math.max(south, view.south);
  const width = Math.min(east, view.east) - Math.max(west, view.west);
  if (height <= 0 || width <= 0) return 0;
  return (height * width) / ((view.north - view.south) * (view.east - view.west));
}

export function overlapsView({ layout }: ForecastGrid, view: GridView): boolean {
  return computeCoveredFraction(layout.bounds, view.bounds) > 0;
}

function scoreGrid(grid: ForecastGrid, view: GridView, nowMs: number): number {
  const coverage = computeCoveredFraction(grid.layout.bounds, view.bounds);
  const detail = computeSampleSpacingKm(view.layout) / computeSampleSpacingKm(grid.layout);
  return coverage * Math.min(1, detail) * (isGridFresh(grid, nowMs) ? 1 : STALE_SCORE_FACTOR);
}

/** Of the grids that overlap `view`, in any zoom bucket, the one that shows the most of it. */
export function findBestGrid(
  grids: readonly ForecastGrid[],
  view: GridView,
  nowMs: number,
): ForecastGrid | null {
  let bestGrid: ForecastGrid | null = null;
  let bestScore = 0;
  for (const grid of grids) {
    const score = scoreGrid(grid, view, nowMs);
    if (score > bestScore) [bestGrid, bestScore] = [grid, score];
  }
  return bestGrid;
}
