import { memo, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useDebouncedCallback } from 'use-debounce';

import type { MapMarker } from '@/types/MapViewProps';

import { toLatLng } from './conversions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** The content is drawn some frames after its layout. */
const SNAPSHOT_DELAY_MS = 250;

interface SnapshotMarkerProps {
  marker: MapMarker;
  zIndex: number;
  /** Google's maps read a marker's title aloud, but also show it in a callout after a tap. */
  hasTitle: boolean;
}

/** While `tracksViewChanges` is on, the map redraws the marker's bitmap on every frame. */
export const SnapshotMarker = memo(function SnapshotMarker({
  marker,
  zIndex,
  hasTitle,
}: SnapshotMarkerProps) {
  const [isTracking, setIsTracking] = useState(true);
  const stopTracking = useDebouncedCallback(() => setIsTracking(false), SNAPSHOT_DELAY_MS);
  return (
    <Marker
      coordinate={toLatLng(marker.coordinates)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      accessibilityLabel={marker.accessibilityLabel}
      title={hasTitle ? marker.accessibilityLabel : undefined}
      // Otherwise the tap bubbles to the map's `onPress`.
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      <View collapsable={false} style={marker.size} onLayout={() => stopTracking()}>
        {marker.content}
      </View>
    </Marker>
  );
});
