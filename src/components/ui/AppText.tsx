import { Text, type TextProps } from 'react-native';

import { type ColorName, colors, MAX_FONT_SCALE, typography } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'primary', style, ...props }: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], includeFontPadding: false }, style]}
      {...props}
    />
  );
}
