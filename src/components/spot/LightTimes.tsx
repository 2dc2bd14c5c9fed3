import { View } from 'react-native';

import type { LightBand } from '@/domain/solar/lightPhase';
import { formatTimeRange, type TimeFormat } from '@/domain/spot/formatSpotTimes';

import { AppText } from '../ui/AppText';
import { TextSpan } from '../ui/TextSpan';

interface LightTimesProps {
  /** Blue and golden bands, in order. */
  light: readonly LightBand[];
  timeFormat: TimeFormat;
}

export function LightTimes({ light, timeFormat }: LightTimesProps) {
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {light.map((band) => (
        <AppText key={band.startMs} variant="caption" color="secondary">
          <TextSpan variant="caption" color={band.phase === 'blue' ? 'blueText' : 'warning'}>
            {band.phase === 'blue' ? 'Blue' : 'Golden'}
          </TextSpan>{' '}
          {formatTimeRange(band, timeFormat)}
        </AppText>
      ))}
    </View>
  );
}
