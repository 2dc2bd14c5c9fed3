import { toRadians } from '../math';

import type { GridLayout } from './forecastGrid';

const KM_PER_DEGREE = 111.2;

/** The larger of the row and column spacings at the grid's middle, so detail is never overstated. */
export function computeSampleSpacingKm({ latStep, lonStep, bounds }: GridLayout): number {
  const middleLat = (bounds.south + bounds.north) / 2;
  return KM_PER_DEGREE * Math.max(latStep, lonStep * Math.cos(toRadians(middleLat)));
}
