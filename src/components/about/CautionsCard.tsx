import { useLocalePreferences } from '@/contexts/LocalePreferencesContext';
import {
  type Caution,
  FOG_CLEARING_WIND_KMH,
  MEDIUM_LEVEL_MIN,
  OBSCURING_CLOUD_PERCENT,
  RAIN_MIN_MM,
} from '@/domain/forecast/rating';
import { LIKELY_FOG_MIN } from '@/domain/spot/fogDuration';
import { LIGHT_WIND_KMH, SATURATED_SPREAD_C } from '@/domain/spot/reasons';
import { formatWind } from '@/domain/spot/weatherDetails';

import { CAUTION_APPEARANCE } from '../forecast/appearance';
import { Icon } from '../ui/Icon';

import { Definition, InfoCard, Paragraph } from './InfoCard';

export function CautionsCard() {
  const { usesMiles } = useLocalePreferences();
  const explanations: [Caution, string][] = [
    ['rain', `From ${RAIN_MIN_MM} mm in the hour. A high score may then mean a wet morning.`],
    [
      'wind',
      `Wind above ${formatWind(FOG_CLEARING_WIND_KMH, usesMiles)}, with a fog score of ${MEDIUM_LEVEL_MIN}% or more.`,
    ],
    [
      'obscured',
      `Low or mid cloud of ${OBSCURING_CLOUD_PERCENT}% or more, under high cloud of ${MEDIUM_LEVEL_MIN}% or more.`,
    ],
  ];
  return (
    <InfoCard icon="alert-outline" color="warning" title="Reasons and cautions">
      <Paragraph>
        The fog score also rises in rain and in damp wind, so read the note beside it. A caution
        never changes a number, but it ranks the place below similar ones without one.
      </Paragraph>
      {explanations.map(([caution, explanation]) => {
        const { icon, color, label } = CAUTION_APPEARANCE[caution];
        return (
          <Definition key={caution} marker={<Icon name={icon} color={color} />} term={label}>
            {explanation}
          </Definition>
        );
      })}
      <Definition marker={<Icon name="water-outline" color="fog" />} term="Nearly saturated">
        The air is within {SATURATED_SPREAD_C}&nbsp;°C of its dew point. Add a light wind, under{' '}
        {formatWind(LIGHT_WIND_KMH, usesMiles)}, and you have the classic foggy morning.
      </Definition>
      <Definition marker={<Icon name="clock-outline" color="fog" />} term="Fog until about…">
        The first hour at which the score falls below {LIKELY_FOG_MIN}%.
      </Definition>
    </InfoCard>
  );
}
