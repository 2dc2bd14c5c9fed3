import { type Layer, listLayerMetrics, type Metric } from '../forecast/forecastPoint';
import { sampleMetric } from '../forecast/sampleForecast';
import type { BoundingBox } from '../geo/coordinates';
import { latitudeToMercatorY } from '../geo/viewport';
import type { ForecastGrid, GridLayout } from '../grid/forecastGrid';

import { encodePngDataUri } from './encodePng';
import type { NodeField } from './interpolateField';
import { createShadeTable } from './palette';
import { createPixelAxis } from './pixelAxis';
import { rasterizeFields } from './rasterizeFields';

/**
 * The aspect is that of the map above the panel, so that pixels are about square. `draft` keeps up
 * with the slider. Its wider band edges hide its larger pixels.
 */
const RESOLUTIONS = {
  draft: { width: 68, height: 96, shadeTable: createShadeTable(5) },
  full: { width: 208, height: 296, shadeTable: createShadeTable(1.5) },
};

export type HeatmapResolution = keyof typeof RESOLUTIONS;

/** iOS draws the smaller box between an overlay's corners, so the width stays under 180°. */
const MAX_WIDTH_DEGREES = 179;

export interface HeatmapFrame {
  bounds: BoundingBox;
  imageUri: string;
}

function getImageBounds({ bounds }: GridLayout): BoundingBox {
  const excess = Math.max(0, bounds.east - bounds.west - MAX_WIDTH_DEGREES);
  return { ...bounds, west: bounds.west + excess / 2, east: bounds.east - excess / 2 };
}

/** Returns null when no node has a value. */
function sampleField(grid: ForecastGrid, metric: Metric, timeMs: number): NodeField | null {
  const values = grid.points.map((point) => sampleMetric(point, metric, timeMs));
  if (values.every((value) => value === null)) return null;
  const columnCount = grid.layout.longitudes.length;
  return grid.layout.latitudes
    .map((_, row) => values.slice(row * columnCount, (row + 1) * columnCount))
    .reverse();
}

/** Returns null when the grid has no value for `layer` at `timeMs`. */
export function renderHeatmap(
  grid: ForecastGrid,
  layer: Layer,
  timeMs: number,
  resolution: HeatmapResolution,
): HeatmapFrame | null {
  const metrics = listLayerMetrics(layer);
  const fog = metrics.includes('fog') ? sampleField(grid, 'fog', timeMs) : null;
  const high = metrics.includes('high') ? sampleField(grid, 'high', timeMs) : null;
  if (!fog && !high) return null;

  const { width, height, shadeTable } = RESOLUTIONS[resolution];
  const bounds = getImageBounds(grid.layout);
  const top = latitudeToMercatorY(bounds.north);
  const bottom = latitudeToMercatorY(bounds.south);
  const columnPositions = grid.layout.longitudes.map(
    (lon) => (lon - bounds.west) / (bounds.east - bounds.west),
  );
  const rowPositions = grid.layout.latitudes
    .map((lat) => (latitudeToMercatorY(lat) - top) / (bottom - top))
    .reverse();

  const xAxis = createPixelAxis(columnPositions, width);
  const yAxis = createPixelAxis(rowPositions, height);
  const image = rasterizeFields({ fog, high, xAxis, yAxis, shadeTable });
  return { bounds, imageUri: encodePngDataUri(image) };
}
