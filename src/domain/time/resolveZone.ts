import tzLookup from '@photostructure/tz-lookup';

import type { ForecastPoint } from '../forecast/forecastPoint';
import { type Coordinates, wrapLongitude } from '../geo/coordinates';

import { createPlaceZone, estimateZoneFromLongitude, type PlaceZone } from './placeZone';

/** The IANA zone according to the bundled boundary data, which is coarse near borders. */
export function lookUpZoneName({ lat, lon }: Coordinates): string {
  return tzLookup(lat, wrapLongitude(lon));
}

/**
 * Chooses the best available zone: that of `point`, the longitude estimate while its response is
 * pending, or the bundled lookup when no response can name one.
 */
export function resolveZone(
  coordinates: Coordinates,
  point: ForecastPoint | null,
  isResponsePending: boolean,
): PlaceZone {
  const { lon } = coordinates;
  if (point?.timezone) {
    const { timezone: name, utcOffsetSec } = point;
    return createPlaceZone({ name, lon, utcOffsetSec, isApproximate: false });
  }
  if (isResponsePending && !point) return estimateZoneFromLongitude(lon);
  return createPlaceZone({ name: lookUpZoneName(coordinates), lon, isApproximate: true });
}
