import { unwrapLongitude, wrapLongitude } from '@/domain/geo/coordinates';
import {
  type Camera,
  getCenterPoint,
  MAX_ZOOM,
  MIN_ZOOM,
  type ScreenPoint,
  unprojectFromScreen,
  type Viewport,
} from '@/domain/geo/viewport';
import { clamp, interpolateLinear } from '@/domain/math';

const MAX_CENTER_LATITUDE = 84;

/** Moves the map's content by `offset`. */
export function panCamera(viewport: Viewport, offset: ScreenPoint): Camera {
  const { x, y } = getCenterPoint(viewport);
  const { lat, lon } = unprojectFromScreen({ x: x - offset.x, y: y - offset.y }, viewport);
  return {
    center: { lat: clamp(lat, -MAX_CENTER_LATITUDE, MAX_CENTER_LATITUDE), lon },
    zoom: viewport.camera.zoom,
  };
}

/** Changes the zoom while the coordinates under `focus` stay under it. */
export function zoomCamera(viewport: Viewport, focus: ScreenPoint, zoomDelta: number): Camera {
  const { x, y } = getCenterPoint(viewport);
  const camera = {
    center: unprojectFromScreen(focus, viewport),
    zoom: clamp(viewport.camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM),
  };
  return panCamera({ ...viewport, camera }, { x: focus.x - x, y: focus.y - y });
}

export function interpolateCamera(from: Camera, to: Camera, fraction: number): Camera {
  const targetLon = unwrapLongitude(to.center.lon, from.center.lon);
  return {
    center: {
      lat: interpolateLinear(from.center.lat, to.center.lat, fraction),
      lon: wrapLongitude(interpolateLinear(from.center.lon, targetLon, fraction)),
    },
    zoom: interpolateLinear(from.zoom, to.zoom, fraction),
  };
}
