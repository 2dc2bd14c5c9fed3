import '../support/registerNativeMaps';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { Marker, Overlay, Polyline } from 'react-native-maps';

import {
  advanceTime,
  emitMapEvent,
  getLibraryMap,
  renderGoogleMap,
} from '../support/renderGoogleMap';

const BOUNDS = { south: 53, north: 56, west: -5, east: -1 };

const createOverlays = (frameIndex, bounds = BOUNDS) => [
  { bounds, imageUri: `data:image/png;base64,${frameIndex}` },
];

const createMarker = (id, onPress) => ({
  id,
  coordinates: { lat: 54.45, lon: -3.05 },
  size: { width: 44, height: 44 },
  content: <Text>{id}</Text>,
  accessibilityLabel: `Marker ${id}`,
  onPress,
});

const getOverlay = () => screen.UNSAFE_getByType(Overlay);

beforeEach(() => {
  jest.useFakeTimers();
});

it('sets both zoom limits on a Google map', () => {
  renderGoogleMap();
  expect(getLibraryMap().props).toMatchObject({
    provider: 'google',
    minZoomLevel: 2,
    maxZoomLevel: 16,
  });
});

it.each(['onPress', 'onPoiClick'])('reports the coordinates of %s as a tap', (handlerName) => {
  const map = renderGoogleMap();
  emitMapEvent(handlerName, { coordinate: { latitude: -17, longitude: 181 } });
  expect(map.onPress.mock.calls).toEqual([[{ lat: -17, lon: -179 }]]);
});

describe('an overlay', () => {
  it('has north-east bounds first, and no opacity or style', () => {
    renderGoogleMap({ overlays: createOverlays(0) });
    expect(getOverlay().props).toEqual({
      bounds: [
        [56, -1],
        [53, -5],
      ],
      image: { uri: 'data:image/png;base64,0' },
    });
  });

  it('has wrapped longitudes across the antimeridian', () => {
    renderGoogleMap({ overlays: createOverlays(0, { ...BOUNDS, west: 170, east: 195 }) });
    expect(getOverlay().props.bounds.map(([, lon]) => lon)).toEqual([-165, 170]);
  });

  it('shows a single new image at once, in place', () => {
    const map = renderGoogleMap({ overlays: createOverlays(0) });
    const { instance } = getOverlay();
    map.setProps({ overlays: createOverlays(1) });
    expect(instance.props.image.uri).toBe('data:image/png;base64,1');
  });

  it('is remounted for new bounds', () => {
    const map = renderGoogleMap({ overlays: createOverlays(0) });
    const { instance } = getOverlay();
    map.setProps({ overlays: createOverlays(1, { ...BOUNDS, north: 57 }) });
    expect(getOverlay().instance === instance).toBe(false);
  });

  describe('during a one-second drag of 100 frames', () => {
    function dragSlider() {
      const map = renderGoogleMap({ overlays: createOverlays(0) });
      const shownUris = new Set();
      for (let frameIndex = 1; frameIndex <= 100; frameIndex++) {
        advanceTime(10);
        map.setProps({ overlays: createOverlays(frameIndex) });
        shownUris.add(getOverlay().props.image.uri);
      }
      return shownUris;
    }

    it('shows about 20 images', () => {
      const { size } = dragSlider();
      expect(size).toBeGreaterThanOrEqual(18);
      expect(size).toBeLessThanOrEqual(22);
    });

    it('ends with the last image', () => {
      dragSlider();
      advanceTime(50);
      expect(getOverlay().props.image.uri).toBe('data:image/png;base64,100');
    });
  });

  it('is mounted once when the map first becomes ready', () => {
    const renderOverlay = jest.spyOn(Overlay.prototype, 'render');
    renderGoogleMap({ overlays: createOverlays(0) });
    expect(new Set(renderOverlay.mock.contexts).size).toBe(1);
    renderOverlay.mockRestore();
  });

  it('is remounted when the map is ready a second time', () => {
    renderGoogleMap({ overlays: createOverlays(0) });
    const { instance } = getOverlay();
    emitMapEvent('onMapReady');
    expect(getOverlay().instance === instance).toBe(false);
  });
});

describe('a marker', () => {
  it('tracks view changes until its content has been laid out', () => {
    renderGoogleMap({ markers: [createMarker('pin')] });
    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);
    fireEvent(screen.getByText('pin'), 'layout');
    advanceTime();
    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
  });

  it('handles its own tap without passing it to the map', () => {
    const onPress = jest.fn();
    const stopPropagation = jest.fn();
    renderGoogleMap({ markers: [createMarker('saved', onPress)] });
    fireEvent(screen.getByLabelText('Marker saved'), 'press', { stopPropagation });
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(stopPropagation).toHaveBeenCalledTimes(1);
  });

  it('has no title, which a tap would show in a callout', () => {
    renderGoogleMap({ markers: [createMarker('pin')] });
    expect(screen.UNSAFE_getByType(Marker).props.title).toBeUndefined();
  });

  it('has its label as its title while a screen reader is on', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    renderGoogleMap({ markers: [createMarker('pin')] });
    await act(async () => {});
    expect(screen.UNSAFE_getByType(Marker).props.title).toBe('Marker pin');
  });

  it('is drawn over earlier markers', () => {
    renderGoogleMap({ markers: [createMarker('saved'), createMarker('pin')] });
    const [saved, pin] = screen.UNSAFE_getAllByType(Marker);
    expect(pin.props.zIndex).toBeGreaterThan(saved.props.zIndex);
  });
});

it('draws a geodesic line over the overlay', () => {
  const from = { lat: 54, lon: 179 };
  const to = { lat: 55, lon: 182 };
  renderGoogleMap({ lines: [{ id: 'sunrise', from, to, color: '#FDE047', width: 3 }] });
  expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({
    coordinates: [
      { latitude: 54, longitude: 179 },
      { latitude: 55, longitude: -178 },
    ],
    geodesic: true,
    zIndex: 1,
  });
});
