import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface EmptyStateProps {
  illustration: ReactNode;
  message: string;
  /** The action. */
  children: ReactNode;
}

export function EmptyState({ illustration, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-5 px-6 py-6">
      {illustration}
      <AppText color="secondary" className="max-w-72 text-center">
        {message}
      </AppText>
      {children}
    </View>
  );
}
