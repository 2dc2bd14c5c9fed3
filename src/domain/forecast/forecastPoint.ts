import type { Coordinates } from '../geo/coordinates';

/** The weather at one instant. Null is missing data, never zero. */
export interface WeatherValues {
  lowCloud: number | null;
  midCloud: number | null;
  highCloud: number | null;
  rh: number | null;
  tempC: number | null;
  dewC: number | null;
  visibilityM: number | null;
  windKmh: number | null;
  /** The total of the preceding hour. */
  precipitationMm: number | null;
}

export type WeatherVariable = keyof WeatherValues;

/** One value per hour for each variable. All columns have the same length. */
export type WeatherColumns = Record<WeatherVariable, readonly (number | null)[]>;

/** The forecast at the requested coordinates. */
export interface ForecastPoint extends Coordinates {
  /** The IANA zone, or null when the service could not name one. */
  timezone: string | null;
  utcOffsetSec: number | null;
  elevationM: number | null;
  fetchedAtMs: number;
  /** The instant of index 0 in `columns`: a whole UTC hour. */
  firstHourMs: number;
  columns: WeatherColumns;
}

/** One of the two forecast quantities. */
export type Metric = 'fog' | 'high';

/** What the map shows. */
export type Layer = Metric | 'both';

export function listLayerMetrics(layer: Layer): Metric[] {
  return layer === 'both' ? ['fog', 'high'] : [layer];
}
