import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function ResultSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2 pt-5">
      <AppText
        role="heading"
        variant="microStrong"
        color="secondary"
        className="px-1 uppercase tracking-[1px]"
      >
        {title}
      </AppText>
      <Card className="overflow-hidden">{children}</Card>
    </View>
  );
}
