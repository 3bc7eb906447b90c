import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorPatch } from '../../components/swatch';
import { Text } from '../../components/text';
import { SPACING, useThemeColors } from '../../components/theme';
import { describeColor } from '../../core/color/describe-color';
import type { PaintColor } from '../../core/color/types';

interface ColorSummaryProps {
  /** Null until the first reading. */
  color: PaintColor | null;
  children?: ReactNode;
}

export function ColorSummary({ color, children }: ColorSummaryProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={styles.row}>
      <ColorPatch hex={color?.hex ?? colors.fill} style={styles.patch} />
      <View style={styles.labels}>
        <Text variant="label">{color?.hex ?? 'Reading color'}</Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {color ? describeColor(color) : 'Aim the ring at an object'}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  patch: { width: 56, height: 56 },
  labels: { flex: 1 },
});
