import type { ForecastPoint } from '../forecast/forecastPoint';
import type { BoundingBox } from '../geo/coordinates';

/** At most 7×7 nodes of the global lattice. */
export interface GridLayout {
  /** Identifies the covered bounds and the zoom bucket. */
  key: string;
  /** The step pair, in degrees, is the zoom bucket. */
  latStep: number;
  lonStep: number;
  /** Ascending. Evenly spaced, except for an outer row that is sampled at the latitude limit. */
  latitudes: readonly number[];
  /** Ascending and evenly spaced, so not wrapped at the antimeridian. */
  longitudes: readonly number[];
  /** Half a step beyond the outer nodes, cropped to the latitude limit. */
  bounds: BoundingBox;
}

export interface ForecastGrid {
  layout: GridLayout;
  /** Row by row from the south-west. Each point's `lon` is wrapped. */
  points: readonly ForecastPoint[];
}
