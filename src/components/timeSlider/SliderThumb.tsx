import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { LAST_HOUR_INDEX } from '@/domain/time/forecastWindow';

import { THUMB_SIZE, TRACK_INSET } from './trackGeometry';

interface SliderThumbProps {
  /** A fractional hour index. */
  position: SharedValue<number>;
  trackWidth: number;
  top: number;
  /** The length of the line that crosses the chart. */
  needleHeight: number;
}

export function SliderThumb({ position, trackWidth, top, needleHeight }: SliderThumbProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() / LAST_HOUR_INDEX) * trackWidth }],
  }));
  const left = TRACK_INSET - THUMB_SIZE.width / 2;
  return (
    <Animated.View
      style={[
        { position: 'absolute', top, left, alignItems: 'center', pointerEvents: 'none' },
        positionStyle,
      ]}
    >
      <View className="w-[1.5px] bg-primary" style={{ height: needleHeight }} />
      <View className="rounded-full border-2 border-sheet bg-primary" style={THUMB_SIZE} />
    </Animated.View>
  );
}
