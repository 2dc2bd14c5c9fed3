import { View } from 'react-native';

import { AppText } from './AppText';

export function ScreenTitle({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View className="pb-4 pt-1">
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="secondary">{subtitle}</AppText>
    </View>
  );
}
