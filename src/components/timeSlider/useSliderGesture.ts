import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useUiState } from '@/contexts/uiStore';
import { LAST_HOUR_INDEX } from '@/domain/time/forecastWindow';
import { MOTION_DURATION_MS } from '@/theme';

import { TRACK_INSET } from './trackGeometry';

/** The thumb follows the finger on the UI thread. JavaScript is called only when the step changes. */
export function useSliderGesture(
  hourIndex: number,
  selectHour: (hourIndex: number) => void,
  trackWidth: number,
): { gesture: PanGesture; position: SharedValue<number> } {
  const isDragging = useUiState((state) => state.isDragging);
  const startDrag = useUiState((state) => state.startDrag);
  const endDrag = useUiState((state) => state.endDrag);
  const position = useSharedValue(hourIndex);
  const reportedIndex = useSharedValue(hourIndex);

  useEffect(() => {
    if (isDragging) return;
    reportedIndex.set(hourIndex);
    position.set(withTiming(hourIndex, { duration: MOTION_DURATION_MS }));
  }, [hourIndex, isDragging, position, reportedIndex]);

  // A second finger can open the sheet, which unmounts the slider before its gesture ends.
  useEffect(() => endDrag, [endDrag]);

  const gesture = useMemo(() => {
    const moveThumb = (x: number) => {
      'worklet';
      const fractionalIndex = clamp((x - TRACK_INSET) / trackWidth, 0, 1) * LAST_HOUR_INDEX;
      position.set(fractionalIndex);
      const nearestIndex = Math.round(fractionalIndex);
      if (nearestIndex === reportedIndex.get()) return;
      reportedIndex.set(nearestIndex);
      scheduleOnRN(selectHour, nearestIndex);
    };
    return Gesture.Pan()
      .withTestId('time-slider-pan')
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x }) => {
        'worklet';
        scheduleOnRN(startDrag);
        moveThumb(x);
      })
      .onUpdate(({ x }) => {
        'worklet';
        moveThumb(x);
      })
      .onFinalize(() => {
        'worklet';
        scheduleOnRN(endDrag);
      });
  }, [trackWidth, position, reportedIndex, selectHour, startDrag, endDrag]);

  return { gesture, position };
}
