import { Image, Pressable, View } from 'react-native';

import type { MapViewProps } from '@/types/MapViewProps';

/** Renders overlays and markers as plain views. Tests read the remaining props from the tree. */
export function FakeMapView({ overlays, markers }: MapViewProps) {
  return (
    <View testID="map-view">
      {overlays.map(({ imageUri }, index) => (
        <Image key={index} testID="heatmap" source={{ uri: imageUri }} />
      ))}
      {markers.map(({ id, accessibilityLabel, onPress, content }) => (
        <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
