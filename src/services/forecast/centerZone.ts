import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import { computeDistanceKm, type Coordinates, getCoordinatesKey } from '@/domain/geo/coordinates';
import { createPlaceZone, isOceanZone, type PlaceZone } from '@/domain/time/placeZone';
import { lookUpZoneName, resolveZone } from '@/domain/time/resolveZone';

import type { CacheState } from './forecastCache';

/** What the cache shows about the time zone of the map's centre. */
export interface CenterZoneEvidence {
  /** The response for the centre itself, of any age. */
  ownPoint: ForecastPoint | null;
  /** Null when the centre has to be requested. */
  zone: PlaceZone | null;
  /** Some cached point, though perhaps not the nearest, is in the zone that the lookup names. */
  isLookupPlausible: boolean;
}

function findNearestPoint(points: ForecastPoint[], center: Coordinates): ForecastPoint | null {
  let nearestPoint: ForecastPoint | null = null;
  let nearestDistanceKm = Infinity;
  for (const point of points) {
    const distanceKm = computeDistanceKm(center, point);
    if (distanceKm < nearestDistanceKm) [nearestPoint, nearestDistanceKm] = [point, distanceKm];
  }
  return nearestPoint;
}

/**
 * The nearest point can lie across a border and the bundled lookup is coarse, so neither alone
 * confirms a zone. Their agreement does.
 */
export function collectZoneEvidence(
  { grids, spotPoints, centerPoints }: CacheState,
  center: Coordinates,
): CenterZoneEvidence {
  const key = getCoordinatesKey(center);
  const ownPoint = spotPoints.get(key) ?? centerPoints.get(key) ?? null;
  if (ownPoint) {
    return { ownPoint, zone: resolveZone(center, ownPoint, false), isLookupPlausible: true };
  }

  const name = lookUpZoneName(center);
  const isAtSea = isOceanZone(name);
  const points = [
    ...centerPoints.values(),
    ...spotPoints.values(),
    ...grids.flatMap((grid) => grid.points),
  ].filter(({ timezone }) => timezone !== null && (isAtSea || !isOceanZone(timezone)));
  const nearestPoint = findNearestPoint(points, center);
  const isLookupPlausible = points.some(({ timezone }) => timezone === name);
  if (nearestPoint?.timezone !== name) return { ownPoint, zone: null, isLookupPlausible };

  const { utcOffsetSec } = nearestPoint;
  const zone = createPlaceZone({ name, lon: center.lon, utcOffsetSec, isApproximate: false });
  return { ownPoint, zone, isLookupPlausible };
}
