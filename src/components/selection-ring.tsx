import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, useThemeColors } from './theme';

const RING_WIDTH = 2;
/** The distance from the ring's outer edge to its content. */
export const SELECTION_RING_INSET = 2 * RING_WIDTH;

interface SelectionRingProps {
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Outlines a selected swatch or thumbnail. It takes the same space when unselected. */
export function SelectionRing({ isSelected, style, children }: SelectionRingProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.ring, { borderColor: isSelected ? colors.text : 'transparent' }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: RING_WIDTH, borderWidth: RING_WIDTH, borderRadius: RADIUS.control },
});
