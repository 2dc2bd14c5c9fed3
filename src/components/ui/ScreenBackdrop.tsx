import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

const GRADIENT_HEIGHT = 320;

/** The opaque background of every screen but the map. Content starts below the status bar. */
export function ScreenBackdrop({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <LinearGradient
        colors={[colors.backdrop, colors.backdropFade, colors.background]}
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: GRADIENT_HEIGHT }}
      />
      {children}
    </View>
  );
}
