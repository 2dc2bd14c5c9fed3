import { getWorldSize, projectToScreen, type Viewport } from '@/domain/geo/viewport';
import type { MapLine, MapMarker, MapOverlay } from '@/types/MapViewProps';
import { memo } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

export function OverlayImage({ overlay, viewport }: { overlay: MapOverlay; viewport: Viewport }) {
  const { north, south, west, east } = overlay.bounds;
  const lon = (west + east) / 2;
  const top = projectToScreen({ lat: north, lon }, viewport);
  const bottom = projectToScreen({ lat: south, lon }, viewport);
  const width = ((east - west) / 360) * getWorldSize(viewport.camera.zoom);
  const frame = { left: top.x - width / 2, top: top.y, width, height: bottom.y - top.y };
  return (
    <Image
      testID="heatmap"
      source={{ uri: overlay.imageUri }}
      resizeMode="stretch"
      fadeDuration={0}
      style={{ position: 'absolute', ...frame }}
    />
  );
}

interface LinesProps {
  lines: readonly MapLine[];
  viewport: Viewport;
}

export const Lines = memo(function Lines({ lines, viewport }: LinesProps) {
  return (
    <Svg {...viewport.size} style={StyleSheet.absoluteFill} aria-hidden>
      {lines.map(({ id, from, to, color, width }) => {
        const start = projectToScreen(from, viewport);
        // Relative to `from`, so that both ends are on the same copy of the world.
        const lineViewport = { ...viewport, camera: { ...viewport.camera, center: from } };
        const origin = projectToScreen(from, lineViewport);
        const end = projectToScreen(to, lineViewport);
        return (
          <Line
            key={id}
            testID="map-line"
            x1={start.x}
            y1={start.y}
            x2={start.x + end.x - origin.x}
            y2={start.y + end.y - origin.y}
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
          />
        );
      })}
    </Svg>
  );
});

interface MarkerProps {
  marker: MapMarker;
  viewport: Viewport;
}

export const Marker = memo(function Marker({ marker, viewport }: MarkerProps) {
  const { coordinates, size, content, accessibilityLabel, onPress } = marker;
  const { x, y } = projectToScreen(coordinates, viewport);
  const frame = { ...size, left: x - size.width / 2, top: y - size.height / 2 };
  const isInView =
    frame.left > -size.width &&
    frame.left < viewport.size.width &&
    frame.top > -size.height &&
    frame.top < viewport.size.height;
  if (!isInView) return null;

  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.marker, frame]}
    >
      {content}
    </Pressable>
  ) : (
    <View role="img" aria-label={accessibilityLabel} style={[styles.staticMarker, frame]}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  staticMarker: { position: 'absolute', pointerEvents: 'none' },
});
