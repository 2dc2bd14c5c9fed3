import type { Camera as GoogleCamera, LatLng, MapOverlayProps, Region } from 'react-native-maps';

import { type BoundingBox, type Coordinates, wrapLongitude } from '@/domain/geo/coordinates';
import {
  type Camera,
  getWorldSize,
  latitudeToMercatorY,
  MAX_ZOOM,
  mercatorYToLatitude,
  MIN_ZOOM,
} from '@/domain/geo/viewport';
import { clamp, roundToDecimals } from '@/domain/math';

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

/** Android crashes on an initial camera without `pitch` and `heading`. */
export function toGoogleCamera({ center, zoom }: Camera): GoogleCamera {
  return { center: toLatLng(center), zoom, pitch: 0, heading: 0 };
}

/** North-east first: the order in the library's documentation throws on Android. */
export function toOverlayBounds(bounds: BoundingBox): MapOverlayProps['bounds'] {
  return [
    [bounds.north, wrapLongitude(bounds.east)],
    [bounds.south, wrapLongitude(bounds.west)],
  ];
}

/** `region` is the area inside the map's padding, which is `regionWidth` dp wide. */
export function toCamera(region: Region, regionWidth: number): Camera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // `latitude` is the arithmetic middle of the region, and the camera is at the Mercator middle.
  const northY = latitudeToMercatorY(latitude + latitudeDelta / 2);
  const southY = latitudeToMercatorY(latitude - latitudeDelta / 2);
  // Across the antimeridian, Android's delta is negative and iOS's longitude can exceed 180°.
  const spanDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const zoom = Math.log2((regionWidth * 360) / spanDeg / getWorldSize(0));
  return {
    center: { lat: mercatorYToLatitude((northY + southY) / 2), lon: wrapLongitude(longitude) },
    // The region is rounded to device pixels, which would turn zoom 8 into 7.999.
    zoom: clamp(roundToDecimals(zoom, 2), MIN_ZOOM, MAX_ZOOM),
  };
}
