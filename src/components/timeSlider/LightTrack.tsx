import { millisecondsInHour } from 'date-fns/constants';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import type { Coordinates } from '@/domain/geo/coordinates';
import { type LightPhase, listLightBands } from '@/domain/solar/lightPhase';
import { CONFIDENT_HOUR_COUNT } from '@/domain/time/forecastWindow';
import { colors } from '@/theme';

import {
  getTrackX,
  THUMB_SIZE,
  TRACK_DURATION_MS,
  TRACK_HEIGHT,
  type TrackScale,
} from './trackGeometry';

/** At true scale a blue hour is about 1 dp wide. */
const MIN_BAND_WIDTH = 3;
/** Widened bands overlap their neighbours, so the narrowest are drawn last. */
const DRAW_ORDER: LightPhase[] = ['night', 'day', 'golden', 'blue'];
const TRACK_MARGIN = (THUMB_SIZE.height - TRACK_HEIGHT) / 2;

/** The light phases at `center`, above a dotted line under the low-confidence hours. */
export function LightTrack({ center, scale }: { center: Coordinates; scale: TrackScale }) {
  const { windowStartMs, width } = scale;
  const bands = listLightBands(center, windowStartMs, windowStartMs + TRACK_DURATION_MS).sort(
    (first, second) => DRAW_ORDER.indexOf(first.phase) - DRAW_ORDER.indexOf(second.phase),
  );
  const lowConfidenceX = getTrackX(
    windowStartMs + CONFIDENT_HOUR_COUNT * millisecondsInHour,
    scale,
  );
  return (
    <View style={{ paddingTop: TRACK_MARGIN }}>
      <View className="overflow-hidden rounded-full">
        <Svg width={width} height={TRACK_HEIGHT}>
          {bands.map(({ phase, startMs, endMs }) => {
            const startX = getTrackX(startMs, scale);
            const endX = getTrackX(endMs, scale);
            const bandWidth = Math.max(endX - startX, MIN_BAND_WIDTH);
            return (
              <Rect
                key={startMs}
                testID={`${phase}-band`}
                x={(startX + endX - bandWidth) / 2}
                width={bandWidth}
                height={TRACK_HEIGHT}
                fill={colors[phase]}
              />
            );
          })}
        </Svg>
      </View>
      <Svg width={width} height={TRACK_MARGIN}>
        <Line
          x1={lowConfidenceX}
          x2={width}
          y1={4.5}
          y2={4.5}
          stroke={colors.secondary}
          strokeOpacity={0.6}
          strokeDasharray="2 3"
        />
      </Svg>
    </View>
  );
}
