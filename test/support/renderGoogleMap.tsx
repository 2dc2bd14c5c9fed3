import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import MapView from 'react-native-maps';

import { GoogleMapView } from '@/device/map/GoogleMapView';
import { wrapLongitude } from '@/domain/geo/coordinates';
import { getVisibleBounds } from '@/domain/geo/viewport';

export const START_CAMERA = { center: { lat: 54.45, lon: -3.05 }, zoom: 8 };
export const PADDING = { top: 120, right: 8, bottom: 320, left: 8 };
const MAP_SIZE = { width: 390, height: 844 };

/** The region that the current platform's native code reports for `camera`. */
function createNativeRegion(camera) {
  const bounds = getVisibleBounds({
    camera,
    size: {
      width: MAP_SIZE.width - PADDING.left - PADDING.right,
      height: MAP_SIZE.height - PADDING.top - PADDING.bottom,
    },
    padding: { top: 0, right: 0, bottom: 0, left: 0 },
  });
  const west = wrapLongitude(bounds.west);
  const spanDeg = bounds.east - bounds.west;
  const isIos = Platform.OS === 'ios';
  return {
    latitude: (bounds.north + bounds.south) / 2,
    latitudeDelta: bounds.north - bounds.south,
    longitude: isIos ? west + spanDeg / 2 : wrapLongitude(west + spanDeg / 2),
    longitudeDelta: isIos ? spanDeg : wrapLongitude(bounds.east) - west,
  };
}

export function advanceTime(durationMs = 1000) {
  act(() => jest.advanceTimersByTime(durationMs));
}

export function getLibraryMap() {
  return screen.UNSAFE_getByType(MapView);
}

/** Sends an event from the native view, so that it passes through the library's own handlers. */
export function emitMapEvent(handlerName, nativeEvent = {}) {
  const nativeView = getLibraryMap().find(
    ({ type, props }) => typeof type === 'string' && 'initialCamera' in props,
  );
  act(() => nativeView.props[handlerName]({ nativeEvent }));
}

export function emitGestureStart() {
  emitMapEvent('onRegionChangeStart', {
    region: createNativeRegion(START_CAMERA),
    isGesture: true,
  });
}

export function emitIdle(camera) {
  emitMapEvent('onRegionChangeComplete', { region: createNativeRegion(camera) });
}

/** Renders the adapter over the real library. Needs fake timers. */
export function renderGoogleMap({ isReady = true, ...initialProps } = {}) {
  let props = {
    camera: START_CAMERA,
    overlays: [],
    markers: [],
    lines: [],
    padding: PADDING,
    onPress: jest.fn(),
    onRegionChangeComplete: jest.fn(),
    ...initialProps,
  };
  // Stays pending, so that no state changes after a synchronous test has ended.
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockReturnValue(new Promise(() => {}));
  render(<GoogleMapView {...props} />);
  const { instance } = getLibraryMap();
  const animateCamera = jest.spyOn(instance, 'animateCamera').mockImplementation();
  const setCamera = jest.spyOn(instance, 'setCamera').mockImplementation();

  fireEvent(screen.getByTestId('map-view'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  if (isReady) emitMapEvent('onMapReady');
  advanceTime();
  animateCamera.mockClear();
  setCamera.mockClear();

  const setProps = (changedProps) => {
    props = { ...props, ...changedProps };
    screen.rerender(<GoogleMapView {...props} />);
  };
  return { ...props, setProps, animateCamera, setCamera };
}
