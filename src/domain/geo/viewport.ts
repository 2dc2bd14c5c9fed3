import { clamp, toDegrees, toRadians } from '../math';

import {
  type BoundingBox,
  type Coordinates,
  EARTH_RADIUS_KM,
  unwrapLongitude,
  wrapLongitude,
} from './coordinates';

export interface Camera {
  center: Coordinates;
  /** Web Mercator zoom: the world is 256 × 2^zoom dp wide. */
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** The camera's centre is drawn in the middle of the area that `padding` leaves. */
export interface Viewport {
  camera: Camera;
  size: Size;
  padding: EdgeInsets;
}

/** Google's map is unreliable below zoom 2. */
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 16;

const TILE_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85.0511;

/** Returns 0 at the map's north edge and 1 at its south edge. */
export function latitudeToMercatorY(lat: number): number {
  const radians = toRadians(clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE));
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

export function mercatorYToLatitude(mercatorY: number): number {
  return toDegrees(Math.atan(Math.sinh((0.5 - mercatorY) * 2 * Math.PI)));
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getCenterPoint({ size, padding }: Omit<Viewport, 'camera'>): ScreenPoint {
  return {
    x: (padding.left + size.width - padding.right) / 2,
    y: (padding.top + size.height - padding.bottom) / 2,
  };
}

/** Projects onto the copy of the world that is nearest the camera. */
export function projectToScreen({ lat, lon }: Coordinates, viewport: Viewport): ScreenPoint {
  const { center, zoom } = viewport.camera;
  const worldSize = getWorldSize(zoom);
  const origin = getCenterPoint(viewport);
  return {
    x: origin.x + ((unwrapLongitude(lon, center.lon) - center.lon) / 360) * worldSize,
    y: origin.y + (latitudeToMercatorY(lat) - latitudeToMercatorY(center.lat)) * worldSize,
  };
}

function unprojectWithoutWrapping({ x, y }: ScreenPoint, viewport: Viewport): Coordinates {
  const { center, zoom } = viewport.camera;
  const worldSize = getWorldSize(zoom);
  const origin = getCenterPoint(viewport);
  return {
    lat: mercatorYToLatitude(latitudeToMercatorY(center.lat) + (y - origin.y) / worldSize),
    lon: center.lon + ((x - origin.x) / worldSize) * 360,
  };
}

export function unprojectFromScreen(point: ScreenPoint, viewport: Viewport): Coordinates {
  const { lat, lon } = unprojectWithoutWrapping(point, viewport);
  return { lat, lon: wrapLongitude(lon) };
}

/** The bounds of all of `viewport.size`, including the parts under `viewport.padding`. */
export function getVisibleBounds(viewport: Viewport): BoundingBox {
  const { width, height } = viewport.size;
  const northWest = unprojectWithoutWrapping({ x: 0, y: 0 }, viewport);
  const southEast = unprojectWithoutWrapping({ x: width, y: height }, viewport);
  return { north: northWest.lat, west: northWest.lon, south: southEast.lat, east: southEast.lon };
}

/** The ground distance of one dp at `lat`. */
export function getKilometersPerDp(lat: number, zoom: number): number {
  return (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(toRadians(lat))) / getWorldSize(zoom);
}
