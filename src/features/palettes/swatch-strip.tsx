import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, useThemeColors } from '../../components/theme';
import type { PaintColor } from '../../core/color/types';

/** Adjacent bands of equal width. `style` sets the strip's size. */
export function SwatchStrip({
  colors,
  style,
}: {
  colors: readonly PaintColor[];
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { fill, hairline } = useThemeColors();
  return (
    <View aria-hidden style={[styles.strip, { backgroundColor: fill, borderColor: hairline }, style]}>
      {colors.map(({ hex }, index) => (
        <View key={index} style={[styles.band, { backgroundColor: hex }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.picture,
    borderWidth: StyleSheet.hairlineWidth,
  },
  band: { flex: 1 },
});
