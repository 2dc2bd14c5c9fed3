import { area, curveMonotoneX } from 'd3-shape';

import type { Size } from '../geo/viewport';

/** Keeps the stroke at 0% and 100% inside the drawing. */
const STROKE_INSET = 1;

/** SVG paths for evenly spaced percentages. A null leaves a gap. */
export function createCurvePaths(
  values: readonly (number | null)[],
  { width, height }: Size,
): { line: string; area: string } {
  const baselineY = height - STROKE_INSET;
  const createAreaPath = area<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => (index / (values.length - 1)) * width)
    .y0(baselineY)
    .y1((value) => baselineY - ((value ?? 0) / 100) * (height - 2 * STROKE_INSET))
    .curve(curveMonotoneX);
  return { line: createAreaPath.lineY1()(values) ?? '', area: createAreaPath(values) ?? '' };
}
