import { type LayoutChangeEvent, View } from 'react-native';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getLightPhase, type LightPhase } from '@/domain/solar/lightPhase';
import { isLowConfidence } from '@/domain/time/forecastWindow';
import {
  formatShortDate,
  formatZoneLabel,
  getApproximationMark,
  getClockTimeParts,
} from '@/domain/time/formatTime';
import { getLocalDate } from '@/domain/time/localDate';
import type { PlaceZone } from '@/domain/time/placeZone';
import { useNowMs } from '@/hooks/useNow';
import { useSelectedTimeMs } from '@/hooks/useSelectedTime';
import type { ColorName } from '@/theme';

import { StaleChip } from '../forecast/ForecastAge';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { TextSpan } from '../ui/TextSpan';

/** Larger text would not fit the date and the light phase on one line. */
const DATE_MAX_FONT_SCALE = 1.15;

const PHASE_APPEARANCE: Record<LightPhase, { label: string; color: ColorName }> = {
  day: { label: 'Daylight', color: 'secondary' },
  golden: { label: 'Golden hour', color: 'warning' },
  blue: { label: 'Blue hour', color: 'blueText' },
  night: { label: 'Night', color: 'secondary' },
};

interface MapHeaderProps {
  center: Coordinates;
  zone: PlaceZone;
  isCompact: boolean;
  fetchedAtMs: number | null;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Measures the card alone, so that a chip that comes and goes does not move the map. */
  onCardLayout: (event: LayoutChangeEvent) => void;
}

export function MapHeader(props: MapHeaderProps) {
  const { center, zone, isCompact, fetchedAtMs, onLayout, onCardLayout } = props;
  const { uses24HourClock } = useLocalePreferences();
  const nowMs = useNowMs();
  const timeMs = useSelectedTimeMs();
  const { digits, period } = getClockTimeParts(timeMs, zone, uses24HourClock);
  const phase = PHASE_APPEARANCE[getLightPhase(center, timeMs)];
  return (
    <View
      testID="map-header"
      onLayout={onLayout}
      pointerEvents="none"
      className="flex-1 items-start gap-1.5"
    >
      <View
        accessible
        onLayout={onCardLayout}
        className={`min-w-52 max-w-full rounded-3xl border border-panelBorder bg-panel px-4 ${isCompact ? 'py-2' : 'pb-2.5 pt-3'}`}
      >
        <AppText
          variant="label"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={DATE_MAX_FONT_SCALE}
        >
          {formatShortDate(getLocalDate(timeMs, zone))} ·{' '}
          <TextSpan variant="label" color={phase.color}>
            {phase.label}
          </TextSpan>
        </AppText>
        <View className="flex-row items-baseline gap-1.5">
          <AppText variant={isCompact ? 'displayCompact' : 'display'} allowFontScaling={false}>
            {getApproximationMark(zone) + digits}
          </AppText>
          {period && (
            <AppText variant="control" allowFontScaling={false}>
              {period}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="secondary">
          {formatZoneLabel(zone, timeMs)}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-1 self-stretch">
        <Chip icon="compass-outline" label="Guidance, not certainty" />
        {fetchedAtMs !== null && <StaleChip fetchedAtMs={fetchedAtMs} zone={zone} />}
        {isLowConfidence(timeMs, nowMs) && (
          <Chip icon="help-circle-outline" label="Low confidence" color="warning" />
        )}
      </View>
    </View>
  );
}
