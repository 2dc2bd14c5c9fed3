import { colors, fonts } from '@/theme';
import { type PropsWithChildren, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { ControlStore } from '../controlStore';

/** The insets of a phone with a notch and a home bar, and of one with neither. */
const TALL_PHONE = { minHeight: 740, top: 47, bottom: 34 };
const SHORT_PHONE = { top: 20, bottom: 0 };
const LABEL_HEIGHT = 16;

interface PhoneScreenProps extends PropsWithChildren {
  controls: ControlStore;
  width: number;
  height: number;
}

/** Gives the app a phone's frame and insets, and names the weather source in the top inset. */
export function PhoneScreen({ controls, width, height, children }: PhoneScreenProps) {
  const isLive = useStore(controls, (state) => state.weatherServerMode === 'live');
  const realInsets = useSafeAreaInsets();
  const hasRealInsets = realInsets.top > 0;
  const simulatedInsets = height >= TALL_PHONE.minHeight ? TALL_PHONE : SHORT_PHONE;
  const top = hasRealInsets ? realInsets.top + LABEL_HEIGHT : simulatedInsets.top;
  const bottom = hasRealInsets ? realInsets.bottom : simulatedInsets.bottom;

  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom]);

  return (
    <View style={[styles.screen, { width, height }]}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <View
        testID="preview-status-bar"
        style={[styles.statusBar, { top: realInsets.top, height: top - realInsets.top }]}
      >
        <Text allowFontScaling={false} style={styles.label}>
          {isLive ? 'Live weather' : 'Sample weather'}
        </Text>
      </View>
      {!hasRealInsets && bottom > 0 && <View style={styles.homeBar} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden', backgroundColor: colors.background },
  statusBar: {
    position: 'absolute',
    alignSelf: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: {
    paddingHorizontal: 10,
    borderRadius: LABEL_HEIGHT / 2,
    backgroundColor: colors.background,
    color: colors.secondary,
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: LABEL_HEIGHT,
  },
  homeBar: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
});
