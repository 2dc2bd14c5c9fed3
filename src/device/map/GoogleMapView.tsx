import { Fragment, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  type MapPressEvent,
  type PoiClickEvent,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM } from '@/domain/geo/viewport';
import { useElementSize } from '@/hooks/useElementSize';
import { colors } from '@/theme';
import type { MapViewProps } from '@/types/MapViewProps';

import { toCoordinates, toGoogleCamera, toLatLng } from './conversions';
import { DARK_MAP_STYLE } from './darkMapStyle';
import { HeatmapOverlays } from './HeatmapOverlays';
import { SnapshotMarker } from './SnapshotMarker';
import { useCameraSync } from './useCameraSync';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
/** Overlays are always at 0. */
const LINE_Z_INDEX = 1;
const FIRST_MARKER_Z_INDEX = 2;

export function GoogleMapView(props: MapViewProps) {
  const { camera, overlays, markers, lines, onPress, onRegionChangeComplete } = props;
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const [readyCount, setReadyCount] = useState(0);
  const [{ width: mapWidth }, handleLayout] = useElementSize();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const padding = readyCount > 0 ? props.padding : NO_PADDING;
  const { handleRegionChangeStart, handleRegionChangeComplete } = useCameraSync({
    mapRef,
    target: camera,
    padding,
    mapWidth,
    readyCount,
    onCameraChange: onRegionChangeComplete,
  });

  const handlePress = ({ nativeEvent }: MapPressEvent | PoiClickEvent) =>
    onPress(toCoordinates(nativeEvent.coordinate));

  return (
    <View testID="map-view" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={styles.map}
        customMapStyle={DARK_MAP_STYLE}
        userInterfaceStyle="dark"
        // iOS shows the style's background colour before the tiles only when this is set.
        loadingBackgroundColor={colors.mapWater}
        initialCamera={initialCamera}
        // iOS crashes on a minimum without a maximum.
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        mapPadding={padding}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsCompass={false}
        showsMyLocationButton={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReadyCount((count) => count + 1)}
        onRegionChangeStart={handleRegionChangeStart}
        onRegionChangeComplete={handleRegionChangeComplete}
        onPress={handlePress}
        // A tap on a label arrives here instead of at `onPress`.
        onPoiClick={handlePress}
      >
        {/* A reattached Android map is ready again, with its children as they first mounted. */}
        {readyCount > 0 && (
          <Fragment key={readyCount}>
            <HeatmapOverlays overlays={overlays} />
            {lines.map(({ id, from, to, color, width }) => (
              <Polyline
                key={id}
                coordinates={[toLatLng(from), toLatLng(to)]}
                strokeColor={color}
                strokeWidth={width}
                zIndex={LINE_Z_INDEX}
                geodesic
              />
            ))}
            {markers.map((marker, index) => (
              <SnapshotMarker
                key={marker.id}
                marker={marker}
                zIndex={FIRST_MARKER_Z_INDEX + index}
                hasTitle={isScreenReaderEnabled}
              />
            ))}
          </Fragment>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: colors.mapWater },
});
