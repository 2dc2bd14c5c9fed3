import '../support/registerNativeMaps';

import { useReducedMotion } from 'react-native-reanimated';

import {
  advanceTime,
  emitGestureStart,
  emitIdle,
  emitMapEvent,
  getLibraryMap,
  PADDING,
  renderGoogleMap,
  START_CAMERA,
} from '../support/renderGoogleMap';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const DOLOMITES = { center: { lat: 46.5, lon: 11.75 }, zoom: 9 };
const SHEET_PADDING = { ...PADDING, bottom: 500 };

const matchCamera = ({ center, zoom }) => ({
  center: { lat: expect.closeTo(center.lat, 6), lon: expect.closeTo(center.lon, 6) },
  zoom,
});

const matchGoogleCamera = ({ center, zoom }) => ({
  center: { latitude: expect.closeTo(center.lat, 6), longitude: expect.closeTo(center.lon, 6) },
  zoom,
  pitch: 0,
  heading: 0,
});

const listSentCameras = (command) => command.mock.calls.map(([camera]) => camera);

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});

describe('the reported camera', () => {
  it.each([
    ['a valley', { center: { lat: 54.45, lon: -3.05 }, zoom: 11.5 }],
    ['the world', { center: { lat: 25, lon: 10 }, zoom: 2 }],
    ['a high latitude', { center: { lat: 69, lon: 18 }, zoom: 3 }],
    ['a centre west of the antimeridian', { center: { lat: -17, lon: 179 }, zoom: 5 }],
    ['a centre east of the antimeridian', { center: { lat: -17, lon: -179 }, zoom: 5 }],
  ])('is recovered from the native region for %s', (_, camera) => {
    const map = renderGoogleMap();
    emitIdle(camera);
    expect(map.onRegionChangeComplete.mock.calls).toEqual([[matchCamera(camera)]]);
  });

  it('ignores an empty region', () => {
    const map = renderGoogleMap();
    const region = { latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 };
    emitMapEvent('onRegionChangeComplete', { region });
    expect(map.onRegionChangeComplete).not.toHaveBeenCalled();
  });

  it('ignores the old position while a move is waiting to be sent', () => {
    const map = renderGoogleMap();
    map.setProps({ camera: DOLOMITES });
    emitIdle(START_CAMERA);
    expect(map.onRegionChangeComplete).not.toHaveBeenCalled();
  });
});

describe('the camera prop', () => {
  it('sets a complete initial camera that never changes', () => {
    renderGoogleMap().setProps({ camera: DOLOMITES });
    expect(getLibraryMap().props.initialCamera).toEqual(matchGoogleCamera(START_CAMERA));
  });

  it('animates to a new object, even one with the same values', () => {
    const map = renderGoogleMap();
    emitIdle(DOLOMITES);
    map.setProps({ camera: { ...START_CAMERA } });
    advanceTime();
    expect(listSentCameras(map.animateCamera)).toEqual([matchGoogleCamera(START_CAMERA)]);
  });

  it('does not move the map on an unrelated render', () => {
    const map = renderGoogleMap();
    map.setProps({ lines: [], padding: { ...PADDING } });
    advanceTime();
    expect(map.animateCamera).not.toHaveBeenCalled();
  });

  it('jumps when motion is reduced', () => {
    useReducedMotion.mockReturnValue(true);
    const map = renderGoogleMap();
    map.setProps({ camera: DOLOMITES });
    advanceTime();
    expect(listSentCameras(map.setCamera)).toEqual([matchGoogleCamera(DOLOMITES)]);
    expect(map.animateCamera).not.toHaveBeenCalled();
  });

  it('is sent again when the map becomes ready', () => {
    const map = renderGoogleMap({ isReady: false });
    map.setProps({ camera: DOLOMITES });
    advanceTime();
    map.animateCamera.mockClear();
    emitMapEvent('onMapReady');
    advanceTime();
    expect(listSentCameras(map.animateCamera)).toEqual([matchGoogleCamera(DOLOMITES)]);
  });
});

describe('padding', () => {
  it('is withheld until the map is ready', () => {
    renderGoogleMap({ isReady: false });
    expect(getLibraryMap().props.mapPadding).toEqual({ top: 0, right: 0, bottom: 0, left: 0 });
  });

  it('applies before a camera of the same render', () => {
    const map = renderGoogleMap();
    map.setProps({ padding: SHEET_PADDING, camera: DOLOMITES });
    expect(getLibraryMap().props.mapPadding).toEqual(SHEET_PADDING);
    expect(map.animateCamera).not.toHaveBeenCalled();
    advanceTime();
    expect(listSentCameras(map.animateCamera)).toEqual([matchGoogleCamera(DOLOMITES)]);
  });

  it('restores the last reported camera when it changes alone', () => {
    const map = renderGoogleMap();
    emitIdle(DOLOMITES);
    map.setProps({ padding: SHEET_PADDING });
    advanceTime();
    expect(listSentCameras(map.animateCamera)).toEqual([matchGoogleCamera(DOLOMITES)]);
  });

  it('does not interrupt a drag', () => {
    const map = renderGoogleMap();
    emitGestureStart();
    map.setProps({ padding: SHEET_PADDING });
    advanceTime();
    expect(map.animateCamera).not.toHaveBeenCalled();
  });

  it('does not discard a drag that ends as it changes', () => {
    const map = renderGoogleMap();
    emitGestureStart();
    map.setProps({ padding: SHEET_PADDING });
    emitIdle(DOLOMITES);
    expect(map.onRegionChangeComplete).toHaveBeenCalledWith(matchCamera(DOLOMITES));
  });
});
