import { memo, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { playSelectionHaptic } from '../../components/haptics';
import { SelectionRing } from '../../components/selection-ring';
import { ColorPatch } from '../../components/swatch';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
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
      <SelectionRing isSelected={isSelected}>
        <ColorPatch hex={color.hex} style={styles.patch} />
      </SelectionRing>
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
  patch: { height: 52 },
  text: { paddingHorizontal: SPACING.xs },
});
