import { Image, View } from 'react-native';

import { useDependencies } from '@/contexts/DependenciesContext';
import { WINDOW_HOUR_COUNT } from '@/domain/time/forecastWindow';
import { radii } from '@/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const ICON_STYLE = { width: 64, height: 64, borderRadius: parseInt(radii.control, 10) };

export function IntroductionCard() {
  const { appVersion } = useDependencies();
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-4">
        <Image source={require('../../../assets/icon.png')} style={ICON_STYLE} aria-hidden />
        <View className="flex-1">
          <AppText variant="heading">Mistlight</AppText>
          <AppText variant="caption" color="secondary">
            Version {appVersion}
          </AppText>
        </View>
      </View>
      <AppText>
        Find where fog may form by morning, and where high cloud may catch the low sun. Look
        anywhere in the world, up to {WINDOW_HOUR_COUNT} hours ahead, always in that place’s own
        time.
      </AppText>
    </Card>
  );
}
