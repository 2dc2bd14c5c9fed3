import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, View } from 'react-native';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import type { Metric } from '@/domain/forecast/forecastPoint';
import { getLevel, listCautions } from '@/domain/forecast/rating';
import { sampleWeather } from '@/domain/forecast/sampleForecast';
import type { BestSpot } from '@/domain/savedSpots/rankSpots';
import { resolveSpotZone } from '@/domain/savedSpots/spotOutlook';
import { explainRating } from '@/domain/spot/reasons';
import { isLowConfidence } from '@/domain/time/forecastWindow';
import { formatWeekdayAndTime } from '@/domain/time/formatTime';
import { useNowMs } from '@/hooks/useNow';
import { colors, ramps } from '@/theme';

import { METRIC_APPEARANCE, SUN_EVENT_APPEARANCE } from '../forecast/appearance';
import { describeMetric, LEVEL_COLORS } from '../forecast/MetricBadge';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TextSpan } from '../ui/TextSpan';

import { CaveatNotes } from './CaveatNotes';
import { BEST_LABELS, describeCaveats } from './rowText';

const LOW_LEVEL_HEADINGS: Record<Metric, string> = {
  fog: 'Little fog at your spots · best chance',
  high: 'Little high cloud at your spots · best chance',
};

const ZERO_VALUE_MESSAGES: Record<Metric, string> = {
  fog: 'No fog is forecast at your spots for the coming sunrises.',
  high: 'No high cloud is forecast at your spots for the coming sunrises and sunsets.',
};

interface BestSpotCardProps {
  bestSpot: BestSpot;
  onPress: () => void;
}

export function BestSpotCard({ bestSpot, onPress }: BestSpotCardProps) {
  const { outlook, event, rating } = bestSpot;
  const { metric, value } = rating;
  const { uses24HourClock } = useLocalePreferences();
  const nowMs = useNowMs();

  if (value === 0) {
    return (
      <Card className="flex-row items-center gap-3 p-4">
        <Icon name="weather-sunny" size={24} color="secondary" />
        <AppText variant="control" className="flex-1">
          {ZERO_VALUE_MESSAGES[metric]}
        </AppText>
      </Card>
    );
  }

  const level = getLevel(value);
  const metricAppearance = METRIC_APPEARANCE[metric];
  const eventAppearance = SUN_EVENT_APPEARANCE[event.kind];
  const heading =
    level === 'low' ? LOW_LEVEL_HEADINGS[metric] : `${BEST_LABELS[metric]} in the next 3 days`;
  const time = `${eventAppearance.label} ${formatWeekdayAndTime(event.timeMs, resolveSpotZone(outlook), uses24HourClock)}`;
  const reason =
    outlook.point && explainRating(metric, value, sampleWeather(outlook.point, event.timeMs));
  const caveats = {
    cautions: listCautions([rating]),
    isLowConfidence: isLowConfidence(event.timeMs, nowMs),
  };
  const caveatLabels = describeCaveats(caveats);
  const labelParts = [heading, outlook.spot.name, time, describeMetric(metric, value)];

  return (
    <Pressable
      role="button"
      aria-label={[...labelParts, ...caveatLabels, reason].join('. ')}
      accessibilityHint="Opens the spot on the map at that time"
      onPress={onPress}
      className="gap-1.5 overflow-hidden rounded-card border border-white/20 bg-sheet px-4 py-3.5 active:opacity-70"
    >
      <LinearGradient
        colors={[ramps[metric][0], colors.sheet]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, { opacity: 0.35 }]}
      />
      <View className="flex-row items-center gap-1.5">
        <Icon name={metricAppearance.icon} size={16} color={metricAppearance.color} />
        <AppText variant="label" color={metricAppearance.color} className="flex-1">
          {heading}
        </AppText>
        <Icon name="chevron-right" color="secondary" />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-36 gap-0.5">
          <AppText variant="heading">{outlook.spot.name}</AppText>
          <View className="flex-row items-center gap-1.5">
            <Icon name={eventAppearance.icon} size={16} color={eventAppearance.color} />
            <AppText variant="label" className="shrink">
              {time}
            </AppText>
          </View>
        </View>
        <AppText variant="display" color={LEVEL_COLORS[level].text}>
          {value}
          <TextSpan variant="time" color={LEVEL_COLORS[level].text}>
            %
          </TextSpan>
        </AppText>
      </View>
      <AppText variant="caption" color="secondary">
        {reason}
      </AppText>
      {caveatLabels.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3">
          <CaveatNotes {...caveats} />
        </View>
      )}
    </Pressable>
  );
}
