import type { PropsWithChildren } from 'react';
import { Text } from 'react-native';

import { type ColorName, colors, typography } from '@/theme';

interface TextSpanProps extends PropsWithChildren {
  variant: keyof typeof typography;
  color: ColorName;
}

/**
 * A run of text inside `AppText`. It sets no line height, because Android applies that of the last
 * run to the whole line, which would clip larger text before it.
 */
export function TextSpan({ variant, color, children }: TextSpanProps) {
  const { fontFamily, fontSize } = typography[variant];
  return <Text style={{ fontFamily, fontSize, color: colors[color] }}>{children}</Text>;
}
