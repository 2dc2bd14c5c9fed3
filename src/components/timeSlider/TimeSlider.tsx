import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import { getHourTimeMs, LAST_HOUR_INDEX } from '@/domain/time/forecastWindow';
import { formatWeekdayAndTime } from '@/domain/time/formatTime';
import { useHourSelection } from '@/hooks/map/useHourSelection';
import { useWindowStartMs } from '@/hooks/useNow';

import { EVENT_ROW_HEIGHT, SliderScale, type SliderScaleProps } from './SliderScale';
import { SliderThumb } from './SliderThumb';
import { TRACK_INSET } from './trackGeometry';
import { useSliderGesture } from './useSliderGesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** `width` includes the touch area beyond the track's ends. */
export function TimeSlider({ width, ...scaleProps }: Omit<SliderScaleProps, 'windowStartMs'>) {
  const { uses24HourClock } = useLocalePreferences();
  const windowStartMs = useWindowStartMs();
  const [hourIndex, selectHour] = useHourSelection();
  const trackWidth = width - 2 * TRACK_INSET;
  const { gesture, position } = useSliderGesture(hourIndex, selectHour, trackWidth);
  const timeMs = getHourTimeMs(hourIndex, windowStartMs);

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) =>
    selectHour(hourIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="time-slider"
        collapsable={false}
        accessible
        accessibilityRole="adjustable"
        aria-label="Forecast time"
        aria-valuemin={0}
        aria-valuemax={LAST_HOUR_INDEX}
        aria-valuenow={hourIndex}
        aria-valuetext={formatWeekdayAndTime(timeMs, scaleProps.zone, uses24HourClock)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={{ paddingHorizontal: TRACK_INSET }}
      >
        <SliderScale {...scaleProps} windowStartMs={windowStartMs} width={trackWidth} />
        <SliderThumb
          position={position}
          trackWidth={trackWidth}
          top={EVENT_ROW_HEIGHT}
          needleHeight={scaleProps.chartHeight}
        />
      </View>
    </GestureDetector>
  );
}
