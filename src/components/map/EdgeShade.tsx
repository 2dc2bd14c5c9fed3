import { LinearGradient } from 'expo-linear-gradient';

import { colors } from '@/theme';

const GRADIENTS = {
  top: [colors.scrim, 'transparent'],
  bottom: ['transparent', colors.scrim, colors.background],
} as const;

/** Darkens the map behind the system bars, and hides the heatmap's end beside the panel. */
export function EdgeShade({ edge, height }: { edge: keyof typeof GRADIENTS; height: number }) {
  return (
    <LinearGradient
      colors={GRADIENTS[edge]}
      style={{ position: 'absolute', [edge]: 0, left: 0, right: 0, height, pointerEvents: 'none' }}
    />
  );
}
