import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';

/** The back button, with `children` at the trailing edge. */
export function ScreenToolbar({ onBack, children }: PropsWithChildren<{ onBack: () => void }>) {
  return (
    <View className="flex-row items-center justify-between px-4 py-2">
      <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      {children}
    </View>
  );
}
