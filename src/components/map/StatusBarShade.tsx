import { LinearGradient } from 'expo-linear-gradient';

import { colors } from '@/theme';

/** Keeps the status bar legible over a bright heatmap. */
export function StatusBarShade({ height }: { height: number }) {
  return (
    <LinearGradient
      colors={[colors.scrim, 'transparent']}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height, pointerEvents: 'none' }}
    />
  );
}
