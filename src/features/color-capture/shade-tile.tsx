import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../components/haptics';
import { ColorPatch } from '../../components/swatch';
import { Text } from '../../components/text';
import { RADIUS, SPACING, useThemeColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { describeColor } from '../../core/color/describe-color';

interface ShadeTileProps {
  hex: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A paint chip with its hex. Three fill a row. */
export function ShadeTile({ hex, isSelected, onPress }: ShadeTileProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Touchable
      role="checkbox"
      aria-label={`${describeColor({ hex })}, ${hex}`}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.text : 'transparent' }]}>
        <ColorPatch hex={hex} style={styles.patch} />
      </View>
      <Text
        variant="caption"
        color={isSelected ? 'text' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.hex}
      >
        {hex}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: '33.33%', paddingBottom: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.control },
  patch: { height: 34 },
  hex: { paddingHorizontal: SPACING.xs },
});
