import { createContext, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors, MAX_FONT_SCALE, typography } from '@/theme';

/** The largest of the phone's text size settings that the text below the provider follows. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'primary', style, ...props }: AppTextProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], { color: colors[color], includeFontPadding: false }, style]}
      {...props}
    />
  );
}
