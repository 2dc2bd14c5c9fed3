import type { Camera } from '@/domain/geo/viewport';
import { Easing } from 'react-native';
import { createStore } from 'zustand';

import { interpolateCamera } from './cameraMath';

const ANIMATION_DURATION_MS = 300;
/** A wheel has no end event, so its movement ends after this long without an event. */
const WHEEL_IDLE_MS = 150;

const applyEasing = Easing.out(Easing.cubic);

/** Holds the displayed camera. A new movement cancels the one in progress. */
export function createCameraController(initialCamera: Camera) {
  const store = createStore(() => ({ camera: initialCamera, isMoving: false }));
  let frameId = 0;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function cancelMovement() {
    cancelAnimationFrame(frameId);
    clearTimeout(timeoutId);
  }

  function updateMovement(camera: Camera) {
    cancelMovement();
    store.setState({ camera, isMoving: true });
  }

  function endMovement() {
    store.setState({ isMoving: false });
  }

  function updateWheelMovement(camera: Camera) {
    updateMovement(camera);
    timeoutId = setTimeout(endMovement, WHEEL_IDLE_MS);
  }

  function animateCamera(target: Camera) {
    const origin = store.getState().camera;
    if (origin === target) return;
    const startMs = performance.now();
    const renderFrame = () => {
      const fraction = (performance.now() - startMs) / ANIMATION_DURATION_MS;
      if (fraction >= 1) return store.setState({ camera: target, isMoving: false });
      updateMovement(interpolateCamera(origin, target, applyEasing(fraction)));
      frameId = requestAnimationFrame(renderFrame);
    };
    renderFrame();
  }

  return { store, animateCamera, updateMovement, updateWheelMovement, endMovement, cancelMovement };
}

export type CameraController = ReturnType<typeof createCameraController>;
