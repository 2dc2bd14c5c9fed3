import { View } from 'react-native';

import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import {
  DRY_HUMIDITY_PERCENT,
  DRY_SPREAD_C,
  FOG_VISIBILITY_M,
  FOG_WEIGHTS,
  MIST_VISIBILITY_M,
} from '@/domain/forecast/computeFogScore';
import { HIGH_LEVEL_MIN, type Level, MEDIUM_LEVEL_MIN } from '@/domain/forecast/rating';
import { formatVisibility } from '@/domain/spot/weatherDetails';
import { colors } from '@/theme';

import { LEVEL_COLORS } from '../forecast/MetricBadge';
import { AppText } from '../ui/AppText';

import { Definition, InfoCard, Paragraph } from './InfoCard';

const LEVELS: { level: Level; label: string; range: string }[] = [
  { level: 'low', label: 'Low', range: `0–${MEDIUM_LEVEL_MIN - 1}%` },
  { level: 'medium', label: 'Medium', range: `${MEDIUM_LEVEL_MIN}–${HIGH_LEVEL_MIN - 1}%` },
  { level: 'high', label: 'High', range: `${HIGH_LEVEL_MIN}–100%` },
];

function Weight({ input }: { input: keyof typeof FOG_WEIGHTS }) {
  return (
    <AppText variant="strong" color="fog">
      {Math.round(FOG_WEIGHTS[input] * 100)}%
    </AppText>
  );
}

function LevelKey() {
  return (
    <View className="flex-row flex-wrap gap-2">
      {LEVELS.map(({ level, label, range }) => (
        <View
          key={level}
          accessible
          className="grow items-center rounded-[10px] px-2 py-1.5"
          style={{ backgroundColor: colors[LEVEL_COLORS[level].tint] }}
        >
          <AppText variant="strong" color={LEVEL_COLORS[level].text}>
            {range}
          </AppText>
          <AppText variant="micro" color={LEVEL_COLORS[level].text}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function FogScoreCard() {
  const { usesMiles } = useLocalePreferences();
  const fogVisibility = formatVisibility(FOG_VISIBILITY_M, usesMiles);
  const mistVisibility = formatVisibility(MIST_VISIBILITY_M, usesMiles);
  return (
    <InfoCard icon="weather-fog" color="fog" title="How the fog score is made">
      <Paragraph>
        It is a score for comparing places and hours, not the chance of fog. Four forecast values
        each make up a share of it.
      </Paragraph>
      <Definition marker={<Weight input="spread" />} term="Dew-point spread">
        How far the air must cool to turn to mist. Counts in full at 0&nbsp;°C, and not at all from{' '}
        {DRY_SPREAD_C}&nbsp;°C.
      </Definition>
      <Definition marker={<Weight input="humidity" />} term="Humidity">
        Starts to count above {DRY_HUMIDITY_PERCENT}%, and counts in full at 100%.
      </Definition>
      <Definition marker={<Weight input="lowCloud" />} term="Low cloud">
        The more of the sky it covers, the more it counts.
      </Definition>
      <Definition marker={<Weight input="visibility" />} term="Visibility">
        Counts in full under {fogVisibility}, and half under {mistVisibility}. Where it isn’t
        forecast, the other three take its share.
      </Definition>
      <LevelKey />
    </InfoCard>
  );
}
