import { type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from './fixed-bar';
import { type ColorToken, TYPOGRAPHY, useThemeColors } from './theme';

type TextProps = NativeTextProps & { variant?: keyof typeof TYPOGRAPHY; color?: ColorToken };

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
