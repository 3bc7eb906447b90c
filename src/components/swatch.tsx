import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { SelectionRing } from './selection-ring';
import { MIN_TARGET_SIZE, RADIUS } from './theme';
import { Touchable } from './touchable';

/** A patch of color with a hairline, so that it shows on a background of the same color. */
export function ColorPatch({ hex, style }: { hex: string; style?: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[styles.patch, { backgroundColor: hex }, style]} />;
}

interface SwatchProps {
  hex: string;
  /** The color's name, for screen readers. */
  label: string;
  size?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function Swatch({
  hex,
  label,
  size = MIN_TARGET_SIZE + 4,
  isSelected,
  onPress,
}: SwatchProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={{ width: size, height: size }}
    >
      <SelectionRing isSelected={isSelected} style={styles.fill}>
        <ColorPatch hex={hex} style={styles.fill} />
      </SelectionRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  patch: {
    borderRadius: RADIUS.picture,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'rgba(128, 128, 128, 0.3)',
  },
  fill: { flex: 1 },
});
