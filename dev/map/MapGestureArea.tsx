import type { Coordinates } from '@/domain/geo/coordinates';
import { unprojectFromScreen, type Viewport } from '@/domain/geo/viewport';
import { type PropsWithChildren, useMemo, type WheelEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { panCamera, zoomCamera } from './cameraMath';
import type { CameraController } from './createCameraController';

const TAP_TOLERANCE_DP = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 200;

interface MapGestureAreaProps extends Omit<Viewport, 'camera'>, PropsWithChildren {
  controller: CameraController;
  onPress: (coordinates: Coordinates) => void;
}

export function MapGestureArea(props: MapGestureAreaProps) {
  const { controller, size, padding, onPress, children } = props;

  const { gesture, wheelProps } = useMemo(() => {
    const getViewport = () => ({ camera: controller.store.getState().camera, size, padding });
    const pan = Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .minDistance(TAP_TOLERANCE_DP)
      .onChange(({ changeX, changeY }) =>
        controller.updateMovement(panCamera(getViewport(), { x: changeX, y: changeY })),
      )
      .onEnd(controller.endMovement);
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ focalX, focalY, scaleChange }) => {
        const focus = { x: focalX, y: focalY };
        controller.updateMovement(zoomCamera(getViewport(), focus, Math.log2(scaleChange)));
      })
      .onEnd(controller.endMovement);
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_TOLERANCE_DP)
      .onStart(({ x, y }) => onPress(unprojectFromScreen({ x, y }, getViewport())));

    const onWheel = ({ currentTarget, clientX, clientY, deltaY }: WheelEvent) => {
      const { left, top } = currentTarget.getBoundingClientRect();
      const focus = { x: clientX - left, y: clientY - top };
      const zoomDelta = -deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL;
      controller.updateWheelMovement(zoomCamera(getViewport(), focus, zoomDelta));
    };
    // react-native-web forwards `onWheel`, which React Native's types do not declare.
    return {
      gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
      wheelProps: { onWheel },
    };
  }, [controller, size, padding, onPress]);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="map-surface" style={styles.area} collapsable={false} {...wheelProps}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, pointerEvents: 'box-only' } });
