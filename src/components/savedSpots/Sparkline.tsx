import { millisecondsInHour } from 'date-fns/constants';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { ForecastPoint } from '@/domain/forecast/forecastPoint';
import type { SunEvent } from '@/domain/solar/sunEvents';
import { LAST_HOUR_INDEX } from '@/domain/time/forecastWindow';
import { useWindowStartMs } from '@/hooks/useNow';
import { SCREEN_MARGIN } from '@/theme';

import { ForecastCurves } from '../forecast/ForecastCurves';

export const SPARKLINE_HEIGHT = 32;
/** The card's padding and border. */
const CARD_INSET = 17;

interface SparklineProps {
  point: ForecastPoint;
  events: readonly SunEvent[];
}

/** The 72-hour curves across a row, with a dot under each sunrise. */
export function Sparkline({ point, events }: SparklineProps) {
  // Computed, not measured, so that a row renders once while the list scrolls.
  const width = useSafeAreaFrame().width - 2 * (SCREEN_MARGIN + CARD_INSET);
  const windowStartMs = useWindowStartMs();
  const sunriseFractions = events
    .filter(({ kind }) => kind === 'sunrise')
    .map(({ timeMs }) => (timeMs - windowStartMs) / millisecondsInHour / LAST_HOUR_INDEX);
  return (
    <View className="pb-1.5">
      <ForecastCurves
        point={point}
        windowStartMs={windowStartMs}
        width={width}
        height={SPARKLINE_HEIGHT}
      />
      {sunriseFractions.map((fraction) => (
        <View
          key={fraction}
          className="absolute bottom-0 -ml-0.5 h-1 w-1 rounded-full bg-sunrise"
          style={{ left: Math.min(fraction, 1) * width }}
        />
      ))}
    </View>
  );
}
