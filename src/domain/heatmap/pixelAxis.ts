import { clamp } from '../math';

/** Where the pixels of one image axis lie between the grid's nodes. */
export interface PixelAxis {
  pixelCount: number;
  /** For each pair of adjacent nodes, the first pixel after it. */
  segmentEnds: number[];
  /** For each pixel, its position from 0 to 1 between its pair of nodes. */
  fractions: number[];
  /** For each pixel, the index of the nearest node. */
  nearestNodes: number[];
}

/**
 * `nodePositions` ascend, from 0 at the image's first edge to 1 at its last. Pixels beyond an
 * outer node take that node's value.
 */
export function createPixelAxis(nodePositions: readonly number[], pixelCount: number): PixelAxis {
  const axis: PixelAxis = { pixelCount, segmentEnds: [], fractions: [], nearestNodes: [] };
  const segmentCount = Math.max(1, nodePositions.length - 1);
  for (let segment = 0; segment < segmentCount; segment++) {
    const start = (nodePositions[segment] ?? 0) * pixelCount;
    const end = (nodePositions[segment + 1] ?? Infinity) * pixelCount;
    const isLast = segment === segmentCount - 1;
    const endPixel = isLast ? pixelCount : clamp(Math.round(end), 0, pixelCount);
    for (let pixel = axis.fractions.length; pixel < endPixel; pixel++) {
      const fraction = clamp((pixel + 0.5 - start) / (end - start), 0, 1);
      axis.fractions.push(fraction);
      axis.nearestNodes.push(segment + Math.round(fraction));
    }
    axis.segmentEnds.push(endPixel);
  }
  return axis;
}
