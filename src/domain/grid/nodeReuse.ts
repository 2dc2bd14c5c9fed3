import type { ForecastPoint } from '../forecast/forecastPoint';
import { isReusable } from '../forecast/isReusable';
import type { Coordinates } from '../geo/coordinates';

import type { ForecastGrid, GridLayout } from './forecastGrid';
import { listGridNodes } from './lattice';

export interface GridPlan {
  layout: GridLayout;
  /** The fresh points that cached grids hold for this layout. */
  reusedPoints: readonly ForecastPoint[];
  missingNodes: readonly Coordinates[];
}

function getNodeKey({ lat, lon }: Coordinates): string {
  return `${lat},${lon}`;
}

function indexByNode(points: readonly ForecastPoint[]): Map<string, ForecastPoint> {
  return new Map(points.map((point) => [getNodeKey(point), point]));
}

export function planGrid(
  layout: GridLayout,
  cachedGrids: readonly ForecastGrid[],
  nowMs: number,
): GridPlan {
  const rows = new Set(layout.latitudes);
  const freshPoints = indexByNode(
    cachedGrids.flatMap(({ points }) =>
      points.filter((point) => rows.has(point.lat) && isReusable(point, nowMs)),
    ),
  );
  const nodes = listGridNodes(layout);
  return {
    layout,
    reusedPoints: nodes.flatMap((node) => freshPoints.get(getNodeKey(node)) ?? []),
    missingNodes: nodes.filter((node) => !freshPoints.has(getNodeKey(node))),
  };
}

/** `fetchedPoints` holds one point for each of the plan's `missingNodes`. */
export function assembleGrid(
  { layout, reusedPoints }: GridPlan,
  fetchedPoints: readonly ForecastPoint[],
): ForecastGrid {
  const pointsByNode = indexByNode([...reusedPoints, ...fetchedPoints]);
  const points = listGridNodes(layout).map((node) => {
    const point = pointsByNode.get(getNodeKey(node));
    if (!point) throw new RangeError(`fetchedPoints has no point for node ${getNodeKey(node)}`);
    return point;
  });
  return { layout, points };
}
