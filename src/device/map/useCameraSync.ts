import { type RefObject, useEffect, useRef } from 'react';
import type MapView from 'react-native-maps';
import type { Details, Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Camera, EdgeInsets } from '@/domain/geo/viewport';
import { MOTION_DURATION_MS } from '@/theme';

import { toCamera, toGoogleCamera } from './conversions';

/**
 * Android runs view commands before the prop updates of the same frame, and a padding update
 * cancels a camera animation. Waiting three frames makes the padding apply first.
 */
const COMMAND_DELAY_MS = 50;

interface CameraSyncOptions {
  mapRef: RefObject<MapView | null>;
  target: Camera;
  padding: EdgeInsets;
  mapWidth: number;
  readyCount: number;
  onCameraChange: (camera: Camera) => void;
}

/**
 * Keeps the native camera equal to the app's. It is sent for each new `target`, and again after
 * `onMapReady` (Android drops earlier commands) and after a padding change (which can move it).
 */
export function useCameraSync(options: CameraSyncOptions) {
  const { mapRef, target, padding, mapWidth, readyCount, onCameraChange } = options;
  const { top, right, bottom, left } = padding;
  const isMotionReduced = useReducedMotion();
  const expectedCamera = useRef(target);
  const isCommandPending = useRef(false);
  const isGestureActive = useRef(false);

  useEffect(() => {
    expectedCamera.current = target;
    isGestureActive.current = false;
  }, [target]);

  useEffect(() => {
    isCommandPending.current = true;
    const timer = setTimeout(() => {
      isCommandPending.current = false;
      // The gesture reports its own camera when it ends.
      if (isGestureActive.current) return;
      const camera = toGoogleCamera(expectedCamera.current);
      if (isMotionReduced) mapRef.current?.setCamera(camera);
      else mapRef.current?.animateCamera(camera, { duration: MOTION_DURATION_MS });
    }, COMMAND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [mapRef, target, top, right, bottom, left, readyCount, isMotionReduced]);

  const handleRegionChangeStart = (_: Region, { isGesture }: Details) => {
    if (isGesture) isGestureActive.current = true;
  };

  const handleRegionChangeComplete = (region: Region) => {
    const isSuperseded = isCommandPending.current && !isGestureActive.current;
    isGestureActive.current = false;
    // Before its first layout, the map reports an empty region.
    if (isSuperseded || mapWidth === 0 || region.longitudeDelta === 0) return;
    expectedCamera.current = toCamera(region, mapWidth - left - right);
    onCameraChange(expectedCamera.current);
  };

  return { handleRegionChangeStart, handleRegionChangeComplete };
}
