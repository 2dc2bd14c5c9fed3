import { roundToDecimals, toDegrees, toRadians } from '../math';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** `west` is always less than `east`, so either can lie beyond ±180° at the antimeridian. */
export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

export const EARTH_RADIUS_KM = 6371;
/** About 100 m: the precision of a pin on screen and in a request. */
const COORDINATE_DECIMALS = 3;

/** Returns the equivalent longitude in [−180, 180). */
export function wrapLongitude(lon: number): number {
  if (lon >= -180 && lon < 180) return lon;
  return ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** Returns the equivalent of `lon` that lies within 180° of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  const roundDegrees = (degrees: number) => roundToDecimals(degrees, COORDINATE_DECIMALS);
  return { lat: roundDegrees(lat), lon: wrapLongitude(roundDegrees(wrapLongitude(lon))) };
}

/** Equal for coordinates that are the same at a pin's precision. */
export function getCoordinatesKey(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinates(coordinates);
  return `${lat},${lon}`;
}

/** For example "54.450° N, 3.050° W". */
export function formatCoordinates(coordinates: Coordinates): string {
  const { lat, lon } = roundCoordinates(coordinates);
  const formatDegrees = (degrees: number) => `${Math.abs(degrees).toFixed(COORDINATE_DECIMALS)}°`;
  return `${formatDegrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatDegrees(lon)} ${lon < 0 ? 'W' : 'E'}`;
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The point `distanceKm` from `origin` along the great circle that starts at `bearingDeg`. */
export function computeDestination(
  origin: Coordinates,
  bearingDeg: number,
  distanceKm: number,
): Coordinates {
  const arc = distanceKm / EARTH_RADIUS_KM;
  const bearing = toRadians(bearingDeg);
  const originLat = toRadians(origin.lat);
  const sinLat =
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing);
  const lonOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * sinLat,
  );
  return {
    lat: toDegrees(Math.asin(sinLat)),
    lon: wrapLongitude(origin.lon + toDegrees(lonOffset)),
  };
}
