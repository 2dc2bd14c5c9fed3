import { clamp } from '../math';

import type { PixelAxis } from './pixelAxis';

/** Node values by row from the north, then by column from the west. Null is missing data. */
export type NodeField = readonly (readonly (number | null)[])[];

/** The mean of the adjacent slopes, limited so that the curve never overshoots (Hyman, 1983). */
function computeTangent(values: readonly number[], index: number): number {
  const value = values[index] ?? 0;
  const slopeBefore = value - (values[index - 1] ?? value);
  const slopeAfter = (values[index + 1] ?? value) - value;
  if (slopeBefore * slopeAfter <= 0) return 0;
  const limit = 3 * Math.min(Math.abs(slopeBefore), Math.abs(slopeAfter));
  return clamp((slopeBefore + slopeAfter) / 2, -limit, limit);
}

/** Writes a monotone cubic through `values` to `output`, one entry per pixel of `axis`. */
function interpolateLine(values: readonly number[], axis: PixelAxis, output: Uint16Array): void {
  const { segmentEnds, fractions } = axis;
  let pixel = 0;
  for (let segment = 0; segment < segmentEnds.length; segment++) {
    const start = values[segment] ?? 0;
    const rise = (values[segment + 1] ?? start) - start;
    const linear = computeTangent(values, segment);
    const cubic = linear + computeTangent(values, segment + 1) - 2 * rise;
    const quadratic = rise - linear - cubic;
    // The typed array truncates, so the extra half rounds to the nearest integer.
    const constant = start + 0.5;
    for (const endPixel = segmentEnds[segment] ?? 0; pixel < endPixel; pixel++) {
      const fraction = fractions[pixel]!;
      output[pixel] = ((cubic * fraction + quadratic) * fraction + linear) * fraction + constant;
    }
  }
}

/** The mean of the known adjacent nodes, so that a gap does not pull its neighbours to zero. */
function estimateMissingNode(field: NodeField, row: number, column: number): number {
  const knownValues = field
    .slice(Math.max(0, row - 1), row + 2)
    .flatMap((values) => values.slice(Math.max(0, column - 1), column + 2))
    .filter((value) => value !== null);
  return knownValues.reduce((sum, value) => sum + value, 0) / Math.max(1, knownValues.length);
}

/**
 * Returns a function that gives one pixel column of `field`, multiplied by `scale`. The cell of
 * a missing node is 0. The returned array is reused by the next call.
 */
export function createColumnInterpolator(
  field: NodeField,
  scale: number,
  xAxis: PixelAxis,
  yAxis: PixelAxis,
): (x: number) => Uint16Array {
  const nodeRows = field.map((values, row) => {
    const pixels = new Uint16Array(xAxis.pixelCount);
    const scaledValues = values.map(
      (value, column) => (value ?? estimateMissingNode(field, row, column)) * scale,
    );
    interpolateLine(scaledValues, xAxis, pixels);
    return pixels;
  });
  const output = new Uint16Array(yAxis.pixelCount);
  const { nearestNodes } = yAxis;

  return (x) => {
    interpolateLine(
      nodeRows.map((pixels) => pixels[x] ?? 0),
      yAxis,
      output,
    );
    const column = xAxis.nearestNodes[x] ?? 0;
    field.forEach((values, row) => {
      if (values[column] === null && nearestNodes.includes(row)) {
        output.fill(0, nearestNodes.indexOf(row), nearestNodes.lastIndexOf(row) + 1);
      }
    });
    return output;
  };
}
