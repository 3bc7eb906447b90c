import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { MIN_TARGET_SIZE, RADIUS, useThemeColors } from './theme';
import { Touchable } from './touchable';

/** A patch of color with a hairline, so that it shows on a ground of the same color. */
export function ColorPatch({ hex, style }: { hex: string; style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[styles.patch, { backgroundColor: hex }, style]} />;
}

interface SwatchProps {
  hex: string;
  /** The color's name, for screen readers. */
  label: string;
  size?: number;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  onPress: () => void;
  onLongPress?: () => void;
}

export function Swatch({
  hex,
  label,
  size = MIN_TARGET_SIZE + 4,
  isSelected = false,
  role = 'radio',
  onPress,
  onLongPress,
}: SwatchProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      onLongPress={onLongPress}
      style={[
        styles.ring,
        { width: size, height: size, borderColor: isSelected ? colors.text : 'transparent' },
      ]}
    >
      <ColorPatch hex={hex} style={styles.fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  patch: {
    borderRadius: RADIUS.picture,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'rgba(128, 128, 128, 0.3)',
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.control },
  fill: { flex: 1 },
});
