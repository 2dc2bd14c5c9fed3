import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

const SWEEP_DURATION_MS = 1100;
const SEGMENT_FRACTION = 0.4;

/** A thin indeterminate progress bar. With Reduce Motion it is a still line. */
export function LoadingBar({ width }: { width: number }) {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const segmentWidth = width * SEGMENT_FRACTION;
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1));
  }, [progress]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * (width + segmentWidth) - segmentWidth }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the forecast"
      className={`absolute h-0.5 overflow-hidden ${isMotionReduced ? 'bg-fog' : 'bg-fog/25'}`}
      style={{ top, width }}
    >
      <Animated.View
        style={[{ width: segmentWidth, flex: 1, backgroundColor: colors.fog }, sweepStyle]}
      />
    </View>
  );
}
