import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface ResultRowProps {
  symbol: ReactNode;
  title: string;
  subtitle: string;
  hasDivider?: boolean;
  onPress: () => void;
}

export function ResultRow({ symbol, title, subtitle, hasDivider, onPress }: ResultRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      className={`min-h-16 flex-row items-center gap-3 border-white/10 py-2.5 pl-3.5 pr-3 active:bg-white/10 ${hasDivider ? 'border-t' : ''}`}
    >
      <View className="h-11 w-11 items-center justify-center rounded-control bg-card">
        {symbol}
      </View>
      <View className="flex-1">
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-right" color="secondary" />
    </Pressable>
  );
}
