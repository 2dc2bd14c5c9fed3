import { View } from 'react-native';

import { getLevel } from '@/domain/forecast/rating';
import type { SpotOutlook } from '@/domain/savedSpots/spotOutlook';

import { SUN_EVENT_APPEARANCE } from '../forecast/appearance';
import { LEVEL_COLORS, MetricBadge } from '../forecast/MetricBadge';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Skeleton } from '../ui/Skeleton';

import { CaveatNotes } from './CaveatNotes';
import type { RowText } from './rowText';
import { Sparkline, SPARKLINE_HEIGHT } from './Sparkline';

const NEXT_APPEARANCE = {
  sunrise: SUN_EVENT_APPEARANCE.sunrise,
  polarDay: { icon: 'weather-sunny', color: 'sunrise' },
  polarNight: { icon: 'weather-night', color: 'blueText' },
} as const;

function OtherBestEvent({ label, kind, time, value, caveats }: NonNullable<RowText['otherBest']>) {
  const { icon, color } = SUN_EVENT_APPEARANCE[kind];
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-0.5 border-t border-cardBorder pt-2">
      <View className="shrink flex-row flex-wrap items-center gap-x-1.5">
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <AppText variant="strong" color={LEVEL_COLORS[getLevel(value)].text}>
          {value}%
        </AppText>
        <Icon name={icon} size={14} color={color} />
        <AppText variant="caption">{time}</AppText>
      </View>
      <CaveatNotes {...caveats} />
    </View>
  );
}

interface SpotSummaryProps {
  outlook: SpotOutlook;
  text: RowText;
  isLoading: boolean;
}

/** The content of a row's card. */
export function SpotSummary({ outlook, text, isLoading }: SpotSummaryProps) {
  const { spot, point, next, events } = outlook;
  const { nextCaveats, otherBest } = text;
  const { icon, color } = NEXT_APPEARANCE[next.kind];
  return (
    <View className="gap-1.5">
      <AppText variant="subheading" className="pr-8">
        {spot.name}
      </AppText>
      {/* With large text, the badges wrap below the time. */}
      <View className="flex-row flex-wrap items-center gap-1.5">
        <View className="shrink grow basis-[104px] flex-row items-center gap-1.5">
          <Icon name={icon} size={16} color={color} />
          <View className="flex-1 flex-row flex-wrap items-center gap-x-1.5">
            <AppText variant="label">{text.next}</AppText>
            <AppText variant="caption" color="secondary">
              {text.zoneName}
            </AppText>
          </View>
        </View>
        {next.kind === 'sunrise' && (
          <View className="flex-row gap-1.5">
            <MetricBadge
              metric="fog"
              value={next.ratings.fog?.value ?? null}
              isLoading={isLoading}
            />
            <MetricBadge
              metric="high"
              value={next.ratings.high?.value ?? null}
              isLoading={isLoading}
            />
          </View>
        )}
      </View>
      {(nextCaveats.cautions.length > 0 || nextCaveats.isLowConfidence) && (
        <View className="flex-row flex-wrap gap-x-3">
          <CaveatNotes {...nextCaveats} />
        </View>
      )}
      {point && <Sparkline point={point} events={events} />}
      {isLoading && (
        <View className="pt-1.5">
          <Skeleton width="100%" height={SPARKLINE_HEIGHT} />
        </View>
      )}
      {otherBest && <OtherBestEvent {...otherBest} />}
    </View>
  );
}
