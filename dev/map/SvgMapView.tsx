import { useElementSize } from '@/hooks/useElementSize';
import { colors, fonts } from '@/theme';
import type { MapViewProps } from '@/types/MapViewProps';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { BaseMap } from './BaseMap';
import { createCameraController } from './createCameraController';
import { Lines, Marker, OverlayImage } from './mapChildren';
import { MapGestureArea } from './MapGestureArea';
import { TownLabels } from './TownLabels';
import { useMapTiles } from './useMapTiles';

const CREDIT_MARGIN = { left: 12, bottom: 4 };

/** Stands in for the Google map. `tileOrigin` is the server of dev/public/. */
export function SvgMapView({ tileOrigin, ...props }: MapViewProps & { tileOrigin: string }) {
  const { camera: cameraTarget, overlays, markers, lines, onPress, onRegionChangeComplete } = props;
  const { top, right, bottom, left } = props.padding;

  const [size, handleLayout] = useElementSize();
  const [controller] = useState(() => createCameraController(cameraTarget));
  const { camera, isMoving } = useStore(controller.store);
  const padding = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const viewport = useMemo(() => ({ camera, size, padding }), [camera, size, padding]);
  const { tiles, isLoading } = useMapTiles(tileOrigin, viewport);

  useEffect(() => {
    controller.animateCamera(cameraTarget);
    return controller.cancelMovement;
  }, [controller, cameraTarget]);

  useEffect(
    () =>
      controller.store.subscribe((state, previous) => {
        if (previous.isMoving && !state.isMoving) onRegionChangeComplete(state.camera);
      }),
    [controller, onRegionChangeComplete],
  );

  const creditPosition = { left: left + CREDIT_MARGIN.left, bottom: bottom + CREDIT_MARGIN.bottom };
  return (
    <View
      testID="map-view"
      aria-busy={isLoading || isMoving}
      style={styles.map}
      onLayout={handleLayout}
    >
      <MapGestureArea controller={controller} size={size} padding={padding} onPress={onPress}>
        <BaseMap tiles={tiles} size={size} />
        {overlays.map((overlay, index) => (
          <OverlayImage key={index} overlay={overlay} viewport={viewport} />
        ))}
        <TownLabels tiles={tiles} viewport={viewport} />
        <Lines lines={lines} viewport={viewport} />
        <Text allowFontScaling={false} style={[styles.credit, creditPosition]} testID="map-credit">
          {'Natural Earth\n© GeoNames'}
        </Text>
      </MapGestureArea>
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} viewport={viewport} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.mapWater },
  credit: {
    position: 'absolute',
    color: colors.secondary,
    fontFamily: fonts.medium,
    fontSize: 9,
    lineHeight: 11,
  },
});
