import { memo, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import type { MetricSeries } from '@/domain/forecast/metricSeries';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getPolarState } from '@/domain/solar/lightPhase';
import { listSunEvents } from '@/domain/solar/sunEvents';
import { POLAR_MESSAGES } from '@/domain/spot/formatSpotTimes';
import { formatShortWeekday } from '@/domain/time/formatTime';
import { listTimeTicks } from '@/domain/time/listTimeTicks';
import type { PlaceZone } from '@/domain/time/placeZone';

import { SUN_EVENT_APPEARANCE } from '../forecast/appearance';
import { MetricCurves } from '../forecast/MetricCurves';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { LightTrack } from './LightTrack';
import { getTrackX, TRACK_DURATION_MS } from './trackGeometry';

export const EVENT_ROW_HEIGHT = 16;
const LABEL_WIDTH = 64;
const POLAR_LABELS = { none: '', ...POLAR_MESSAGES };

function TrackLabel({ x, children }: PropsWithChildren<{ x: number }>) {
  return (
    <View
      className="absolute items-center"
      style={{ left: x - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
    >
      {children}
    </View>
  );
}

export interface SliderScaleProps {
  center: Coordinates;
  zone: PlaceZone;
  series: MetricSeries | null;
  /** 0 leaves the chart out. */
  chartHeight: number;
  windowStartMs: number;
  width: number;
}

/** The parts of the slider that do not depend on the selected hour. */
export const SliderScale = memo(function SliderScale(props: SliderScaleProps) {
  const { center, zone, series, chartHeight, windowStartMs, width } = props;
  const { uses24HourClock } = useLocalePreferences();
  const scale = { windowStartMs, width };
  const endMs = windowStartMs + TRACK_DURATION_MS;
  const events = listSunEvents(center, windowStartMs, endMs);
  const ticks = listTimeTicks(windowStartMs, endMs, zone);
  return (
    <View pointerEvents="none">
      <View className="items-center justify-center" style={{ height: EVENT_ROW_HEIGHT }}>
        {events.map(({ kind, timeMs }) => (
          <TrackLabel key={timeMs} x={getTrackX(timeMs, scale)}>
            <Icon name={SUN_EVENT_APPEARANCE[kind].icon} color={kind} size={14} />
          </TrackLabel>
        ))}
        {events.length === 0 && (
          <AppText variant="micro" color="secondary" className="absolute">
            {POLAR_LABELS[getPolarState(center, windowStartMs)]}
          </AppText>
        )}
      </View>
      <View style={{ height: chartHeight }}>
        {ticks
          .filter(({ kind }) => kind === 'dayStart')
          .map(({ timeMs }) => (
            <View
              key={timeMs}
              className="absolute -bottom-7 top-0 w-px bg-white/15"
              style={{ left: getTrackX(timeMs, scale) }}
            />
          ))}
        {series && chartHeight > 0 && (
          <MetricCurves series={series} width={width} height={chartHeight} />
        )}
      </View>
      <LightTrack center={center} scale={scale} />
      <View>
        {/* The labels are positioned absolutely, so this blank line gives the row its height. */}
        <AppText variant="micro"> </AppText>
        {ticks.map(({ kind, timeMs, date }) => (
          <TrackLabel key={timeMs} x={getTrackX(timeMs, scale)}>
            {kind === 'dayStart' ? (
              <AppText variant="microStrong">{formatShortWeekday(date)}</AppText>
            ) : (
              <AppText variant="micro" color="secondary">
                {uses24HourClock ? '12:00' : 'Noon'}
              </AppText>
            )}
          </TrackLabel>
        ))}
      </View>
    </View>
  );
});
