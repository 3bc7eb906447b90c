import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../components/haptics';
import { ColorPatch } from '../../components/swatch';
import { Text } from '../../components/text';
import { RADIUS, SPACING, useThemeColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { describeColor, formatColorDetails } from '../../core/color/describe-color';
import { estimateLightReflectance } from '../../core/color/light-reflectance';
import type { PaintColor } from '../../core/color/types';

interface CatalogColorTileProps {
  color: PaintColor;
  columnCount: number;
  isSelected: boolean;
  onSelect: (color: PaintColor) => void;
}

export const CatalogColorTile = memo(function CatalogColorTile({
  color,
  columnCount,
  isSelected,
  onSelect,
}: CatalogColorTileProps): ReactElement {
  const themeColors = useThemeColors();
  const name = describeColor(color);
  const detail = [color.name && color.code, `LRV\u00a0${estimateLightReflectance(color.hex)}`]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={formatColorDetails(color)}
      onPress={() => {
        Keyboard.dismiss();
        playSelectionHaptic();
        onSelect(color);
      }}
      style={[styles.tile, { width: `${100 / columnCount}%` }]}
    >
      <View style={[styles.ring, { borderColor: isSelected ? themeColors.text : 'transparent' }]}>
        <ColorPatch hex={color.hex} style={styles.patch} />
      </View>
      <Text variant="caption" numberOfLines={2} style={styles.text}>
        {name}
      </Text>
      <Text variant="caption" color="secondaryText" numberOfLines={2} style={styles.text}>
        {detail}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { paddingBottom: SPACING.sm },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.control },
  patch: { height: 52 },
  text: { paddingHorizontal: SPACING.xs },
});
