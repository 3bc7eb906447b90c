import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorToken, TYPOGRAPHY, useThemeColors } from './theme';

type TextProps = NativeTextProps & { variant?: keyof typeof TYPOGRAPHY; color?: ColorToken };

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
