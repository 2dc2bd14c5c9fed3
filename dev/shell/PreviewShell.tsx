import { colors } from '@/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaFrame } from 'react-native-safe-area-context';

import type { ControlStore } from '../controlStore';

import { ControlPanel } from './ControlPanel';
import { PhoneScreen } from './PhoneScreen';

const MIN_DESKTOP_WIDTH = 820;
const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 8;
const WINDOW_MARGIN = 12;

type PreviewShellProps = PropsWithChildren<{ controls: ControlStore }>;

function PreviewLayout({ controls, children }: PreviewShellProps) {
  const window = useSafeAreaFrame();
  const isDesktop = window.width >= MIN_DESKTOP_WIDTH;
  const availableHeight = window.height - 2 * (BEZEL_WIDTH + WINDOW_MARGIN);
  const { width, height } = isDesktop
    ? { ...PHONE_SIZE, height: Math.min(PHONE_SIZE.height, availableHeight) }
    : window;
  return (
    <View style={styles.window}>
      <View style={isDesktop && [styles.bezel, { borderRadius: height < 740 ? 24 : 52 }]}>
        <PhoneScreen controls={controls} width={width} height={height}>
          {children}
        </PhoneScreen>
      </View>
      {isDesktop && <ControlPanel controls={controls} height={height} />}
    </View>
  );
}

/** Shows the app in a phone frame beside its controls, or alone in a phone-sized window. */
export function PreviewShell(props: PreviewShellProps) {
  return (
    <SafeAreaProvider>
      <PreviewLayout {...props} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: colors.raised,
  },
  bezel: { overflow: 'hidden', borderWidth: BEZEL_WIDTH, borderColor: colors.day },
});
