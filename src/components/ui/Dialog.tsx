import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { SCREEN_MARGIN } from '@/theme';

import { AppText } from './AppText';

interface DialogProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Called for a tap outside the dialog, Android's back button and VoiceOver's escape gesture. */
  onDismissRequest: () => void;
}

/** Fills its parent, which must fill the screen. Scrolls when the keyboard leaves too little room. */
export function Dialog({ title, subtitle, onDismissRequest, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  useBackButton(true, onDismissRequest);
  useAnnouncement(title);
  return (
    <View
      role="dialog"
      aria-modal
      // A native View ignores `aria-modal`.
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onDismissRequest}
      className="absolute inset-0 z-10 bg-scrim"
    >
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={{
            flexGrow: 1,
            justifyContent: 'center',
            padding: SCREEN_MARGIN,
            paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN),
          }}
        >
          <Pressable
            testID="dialog-backdrop"
            accessible={false}
            tabIndex={-1}
            onPress={onDismissRequest}
            style={StyleSheet.absoluteFill}
          />
          <View className="w-full max-w-sm gap-3 self-center rounded-panel border border-panelBorder bg-raised p-5">
            <View>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" color="secondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
