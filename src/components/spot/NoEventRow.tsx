import { View } from 'react-native';

import type { LightBand } from '@/domain/solar/lightPhase';
import type { TimeFormat } from '@/domain/spot/formatSpotTimes';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { LightTimes } from './LightTimes';

interface NoEventRowProps {
  isSunUp: boolean;
  message: string;
  light: readonly LightBand[];
  timeFormat: TimeFormat;
}

/** Stands in for a sunrise or sunset that does not happen. */
export function NoEventRow({ isSunUp, message, light, timeFormat }: NoEventRowProps) {
  return (
    <View className="flex-row gap-2 px-3 pb-3 pt-2">
      {isSunUp ? (
        <Icon name="white-balance-sunny" size={22} color="sunrise" />
      ) : (
        <Icon name="weather-night" size={22} color="blueText" />
      )}
      <View className="flex-1 gap-0.5">
        <AppText variant="subheading">{message}</AppText>
        {light.length > 0 ? (
          <LightTimes light={light} timeFormat={timeFormat} />
        ) : (
          <AppText variant="caption" color="secondary">
            No golden or blue hour
          </AppText>
        )}
      </View>
    </View>
  );
}
