import type { Coordinates } from '../../src/domain/geo/coordinates';
import { interpolateLinear } from '../../src/domain/math';

/**
 * Gradient noise is zero at the corners of its cells. These cell sizes divide the steps of the
 * app's sampling lattice, so detail finer than a grid vanishes at its nodes instead of aliasing.
 * Each also divides 360, which makes the noise continuous across the antimeridian.
 */
const CELL_SIZES_DEG = [72, 12, 4, 2, 1, 1 / 2, 1 / 4, 1 / 8];

/** Maps three integers to a repeatable angle in radians. */
function hashToAngle(column: number, row: number, seed: number): number {
  return (Math.sin(column * 12.9898 + row * 78.233 + seed * 37.719) * 43758.5453) % (2 * Math.PI);
}

function smoothFraction(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}

function sampleOctave({ lat, lon }: Coordinates, cellSizeDeg: number, seed: number): number {
  const columnCount = 360 / cellSizeDeg;
  const x = (lon + 360) / cellSizeDeg;
  const y = lat / cellSizeDeg;
  const sampleCorner = (column: number, row: number) => {
    const angle = hashToAngle(column % columnCount, row, seed);
    return Math.cos(angle) * (x - column) + Math.sin(angle) * (y - row);
  };
  const west = Math.floor(x);
  const south = Math.floor(y);
  const sampleRow = (row: number) =>
    interpolateLinear(
      sampleCorner(west, row),
      sampleCorner(west + 1, row),
      smoothFraction(x - west),
    );
  return interpolateLinear(sampleRow(south), sampleRow(south + 1), smoothFraction(y - south));
}

/** Smooth noise, mostly within ±2, that varies about equally at every scale from 10 km upward. */
export function sampleNoise(coordinates: Coordinates, seed: number): number {
  return CELL_SIZES_DEG.reduce(
    (sum, cellSizeDeg, octaveIndex) =>
      sum + sampleOctave(coordinates, cellSizeDeg, seed * CELL_SIZES_DEG.length + octaveIndex),
    0,
  );
}
