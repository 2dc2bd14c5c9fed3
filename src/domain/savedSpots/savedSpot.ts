import { z } from 'zod';

import { type Coordinates, getCoordinatesKey, wrapLongitude } from '../geo/coordinates';
import { roundToDecimals } from '../math';
import { lookUpZoneName } from '../time/resolveZone';

export const MAX_SPOT_COUNT = 200;
/** About 0.1 m. */
export const SPOT_COORDINATE_DECIMALS = 6;

export const savedSpotSchema = z.object({
  id: z.string().min(1),
  // No maximum: a stored name stays valid if Unicode's grapheme rules change.
  name: z.string().min(1),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timezone: z.string().min(1),
  /** True while `timezone` comes from the bundled lookup and not from a forecast response. */
  isTimezoneEstimated: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type SavedSpot = z.infer<typeof savedSpotSchema>;

export interface SpotDraft extends Coordinates {
  name: string;
  /** The zone named by a forecast response, or null when there is none yet. */
  timezone: string | null;
}

export function createSavedSpot(draft: SpotDraft, id: string, nowMs: number): SavedSpot {
  const timestamp = new Date(nowMs).toISOString();
  return {
    id,
    name: draft.name,
    lat: roundToDecimals(draft.lat, SPOT_COORDINATE_DECIMALS),
    lon: roundToDecimals(wrapLongitude(draft.lon), SPOT_COORDINATE_DECIMALS),
    timezone: draft.timezone ?? lookUpZoneName(draft),
    isTimezoneEstimated: draft.timezone === null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Matches at a pin's precision. Imported spots can be closer together, so an exact match wins. */
export function findSpotAt(
  spots: readonly SavedSpot[],
  coordinates: Coordinates,
): SavedSpot | null {
  const key = getCoordinatesKey(coordinates);
  return (
    spots.find(({ lat, lon }) => lat === coordinates.lat && lon === coordinates.lon) ??
    spots.find((spot) => getCoordinatesKey(spot) === key) ??
    null
  );
}
