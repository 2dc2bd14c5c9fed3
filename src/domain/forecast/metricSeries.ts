import { type Coordinates, unwrapLongitude } from '../geo/coordinates';
import type { ForecastGrid } from '../grid/forecastGrid';
import { clamp, interpolateLinear } from '../math';

import type { ForecastPoint, Metric } from './forecastPoint';
import { sampleMetricSeries } from './sampleForecast';

type Series = readonly (number | null)[];

/** The 72 hourly percentages of each metric. */
export type MetricSeries = Record<Metric, Series>;

export function samplePointSeries(point: ForecastPoint, windowStartMs: number): MetricSeries {
  return {
    fog: sampleMetricSeries(point, 'fog', windowStartMs),
    high: sampleMetricSeries(point, 'high', windowStartMs),
  };
}

/** Interpolates between the series of the two `nodes` around `position`. */
function interpolateAlongAxis(
  nodes: readonly number[],
  position: number,
  getNodeSeries: (nodeIndex: number) => Series,
): Series {
  const lowerIndex = clamp(
    nodes.filter((node) => node <= position).length - 1,
    0,
    nodes.length - 1,
  );
  const lowerSeries = getNodeSeries(lowerIndex);
  const [lower, upper] = nodes.slice(lowerIndex);
  if (lower === undefined || upper === undefined) return lowerSeries;
  const fraction = clamp((position - lower) / (upper - lower), 0, 1);
  const upperSeries = getNodeSeries(lowerIndex + 1);
  return lowerSeries.map((from, hourIndex) => {
    const to = upperSeries[hourIndex] ?? null;
    return from === null || to === null ? null : interpolateLinear(from, to, fraction);
  });
}

/** Bilinear interpolation between grid nodes. Null when `coordinates` lie outside the grid. */
export function sampleGridSeries(
  { layout, points }: ForecastGrid,
  coordinates: Coordinates,
  windowStartMs: number,
): MetricSeries | null {
  const { bounds, latitudes, longitudes } = layout;
  const { lat } = coordinates;
  const lon = unwrapLongitude(coordinates.lon, (bounds.west + bounds.east) / 2);
  if (lat < bounds.south || lat > bounds.north || lon < bounds.west || lon > bounds.east) {
    return null;
  }
  const sampleSeries = (metric: Metric) =>
    interpolateAlongAxis(latitudes, lat, (row) =>
      interpolateAlongAxis(longitudes, lon, (column) => {
        const point = points[row * longitudes.length + column];
        return point ? sampleMetricSeries(point, metric, windowStartMs) : [];
      }),
    );
  return { fog: sampleSeries('fog'), high: sampleSeries('high') };
}
