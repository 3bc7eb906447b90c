import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorToken, useThemeColors } from './theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  icon: IconGlyph;
  color?: ColorToken;
  size?: number;
}

export const Icon = memo(function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.6} />
    </View>
  );
});
