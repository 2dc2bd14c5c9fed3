import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { type Toast, useToastStore } from '@/contexts/toastStore';
import { colors, MOTION_DURATION_MS } from '@/theme';

import { Banner } from './Banner';
import type { IconName } from './Icon';

const TOAST_DURATION_MS = 5000;
const ACTION_TOAST_DURATION_MS = 10_000;

const TONE_ICONS: Record<Toast['tone'], IconName> = {
  success: 'check-circle-outline',
  info: 'information-outline',
  error: 'alert-circle-outline',
};

export function ToastHost() {
  const { toast, dismissToast } = useStore(useToastStore());
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  const handleAction = () => {
    dismissToast();
    action?.onPress();
  };
  return (
    <View className="absolute left-4 right-4" style={{ top: insets.top + 8 }}>
      <Animated.View key={message} entering={FadeInUp.duration(MOTION_DURATION_MS)}>
        {/* A tap dismisses the toast, which can cover a screen's back button. */}
        <Pressable
          accessible={false}
          onPress={dismissToast}
          className="rounded-card"
          style={{ boxShadow: `0 4px 12px ${colors.scrim}` }}
        >
          <Banner
            icon={TONE_ICONS[tone]}
            message={message}
            surface="raised"
            tone={tone === 'error' ? 'warning' : 'info'}
            action={{ label: action?.label ?? 'OK', onPress: handleAction }}
          />
        </Pressable>
      </Animated.View>
    </View>
  );
}
