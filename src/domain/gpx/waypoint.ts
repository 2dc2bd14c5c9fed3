import type { Coordinates } from '../geo/coordinates';

/** A `<wpt>` element of a GPX file. */
export interface Waypoint {
  /** Empty when the element has no name. */
  name: string;
  /** Null when `lat` or `lon` is missing, not a number or out of range. */
  coordinates: Coordinates | null;
}
