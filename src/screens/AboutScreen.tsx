import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CautionsCard } from '@/components/about/CautionsCard';
import { CreditsCard } from '@/components/about/CreditsCard';
import { FogScoreCard } from '@/components/about/FogScoreCard';
import { GuidanceCard, HighCloudCard, LimitsCard } from '@/components/about/forecastCards';
import { IntroductionCard } from '@/components/about/IntroductionCard';
import { LightCard } from '@/components/about/LightCard';
import { PrivacyCard } from '@/components/about/PrivacyCard';
import { ScreenBackdrop } from '@/components/ui/ScreenBackdrop';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScreenToolbar } from '@/components/ui/ScreenToolbar';
import { SCREEN_MARGIN } from '@/theme';
import type { ScreenProps } from '@/types/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenBackdrop>
      <ScreenToolbar onBack={navigation.goBack} />
      <ScrollView
        indicatorStyle="white"
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
      >
        <ScreenTitle title="About" subtitle="How to read the forecast" />
        <View className="gap-3">
          <IntroductionCard />
          <GuidanceCard />
          <FogScoreCard />
          <LimitsCard />
          <HighCloudCard />
          <CautionsCard />
          <LightCard />
          <PrivacyCard />
          <CreditsCard />
        </View>
      </ScrollView>
    </ScreenBackdrop>
  );
}
