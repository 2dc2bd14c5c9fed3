import { type BoundingBox, type Coordinates, wrapLongitude } from '../geo/coordinates';
import { clamp } from '../math';

import type { GridLayout } from './forecastGrid';

/** A map view in the lattice's terms. */
export interface GridView {
  /** The visible bounds, clipped to the latitude limit. */
  bounds: BoundingBox;
  /** The grid to request when no cached grid covers `bounds`. */
  layout: GridLayout;
}

/** Degrees. Each divides 360 and is exact in binary, so a node has the same value in every grid. */
const LATTICE_STEPS = [
  ...[1 / 64, 1 / 32, 1 / 16, 1 / 8, 1 / 4, 1 / 2, 1, 2, 4, 8].flatMap((step) => [
    step,
    1.5 * step,
  ]),
  18,
  24,
];
const MAX_STEP = 30;

const NODE_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const STEPS_PER_GRID = NODE_OFFSETS.length - 1;
const HALF_EXTENT_IN_STEPS = NODE_OFFSETS.length / 2;

const WORLD_VIEW_MAX_ZOOM = 3;
const WORLD_VIEW_LATITUDE_LIMIT = 70;
const LATITUDE_LIMIT = 85;

function selectStep(spanDegrees: number): number {
  return LATTICE_STEPS.find((step) => STEPS_PER_GRID * step >= spanDegrees) ?? MAX_STEP;
}

function snapToStep(degrees: number, step: number): number {
  return Math.round(degrees / step) * step;
}

function createGridLayout(view: BoundingBox, clipLatitude: (lat: number) => number): GridLayout {
  const latStep = selectStep(view.north - view.south);
  const lonStep = selectStep(view.east - view.west);
  const middleLat = snapToStep((view.south + view.north) / 2, latStep);
  const middleLon = wrapLongitude(snapToStep((view.west + view.east) / 2, lonStep));
  const rows = NODE_OFFSETS.map((offset) => clipLatitude(middleLat + offset * latStep));
  const bounds = {
    south: clipLatitude(middleLat - HALF_EXTENT_IN_STEPS * latStep),
    north: clipLatitude(middleLat + HALF_EXTENT_IN_STEPS * latStep),
    west: middleLon - HALF_EXTENT_IN_STEPS * lonStep,
    east: middleLon + HALF_EXTENT_IN_STEPS * lonStep,
  };
  return {
    key: `${bounds.south},${bounds.west},${bounds.north},${bounds.east}@${latStep}x${lonStep}`,
    latStep,
    lonStep,
    latitudes: [...new Set(rows)],
    longitudes: NODE_OFFSETS.map((offset) => middleLon + offset * lonStep),
    bounds,
  };
}

export function createGridView(visibleBounds: BoundingBox, zoom: number): GridView {
  const limit = zoom < WORLD_VIEW_MAX_ZOOM ? WORLD_VIEW_LATITUDE_LIMIT : LATITUDE_LIMIT;
  const clipLatitude = (lat: number) => clamp(lat, -limit, limit);
  const bounds = {
    ...visibleBounds,
    south: clipLatitude(visibleBounds.south),
    north: clipLatitude(visibleBounds.north),
  };
  return { bounds, layout: createGridLayout(bounds, clipLatitude) };
}

/** In the order of `ForecastGrid.points`, with wrapped longitudes. */
export function listGridNodes({ latitudes, longitudes }: GridLayout): Coordinates[] {
  return latitudes.flatMap((lat) => longitudes.map((lon) => ({ lat, lon: wrapLongitude(lon) })));
}
