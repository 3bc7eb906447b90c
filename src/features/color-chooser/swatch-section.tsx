import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Swatch } from '../../components/swatch';
import { Text } from '../../components/text';
import { MIN_TARGET_SIZE, SPACING } from '../../components/theme';
import { useLayoutSize } from '../../components/use-layout-size';
import { describeColor } from '../../core/color/describe-color';
import type { PaintColor } from '../../core/color/types';

export function ChooserSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="caption" color="secondaryText" numberOfLines={1}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface SwatchSectionProps {
  title: string;
  /** Each has a distinct `hex`. */
  colors: readonly PaintColor[];
  selectedHex: string | undefined;
  onSelect: (color: PaintColor) => void;
  /** Shown between the title and the grid. */
  children?: ReactNode;
}

/** A titled grid of swatches that fills its width. It renders nothing without colors. */
export function SwatchSection({
  title,
  colors,
  selectedHex,
  onSelect,
  children,
}: SwatchSectionProps): ReactElement | null {
  const [gridSize, handleLayout] = useLayoutSize();
  if (colors.length === 0) return null;
  const swatchSize = gridSize
    ? Math.floor(gridSize.width / Math.floor(gridSize.width / (MIN_TARGET_SIZE + 2)))
    : undefined;
  return (
    <ChooserSection title={title}>
      {children}
      <View role="radiogroup" aria-label={title} onLayout={handleLayout} style={styles.grid}>
        {colors.map((color) => (
          <Swatch
            key={color.hex}
            hex={color.hex}
            label={color.name ?? `${describeColor(color)}, ${color.hex}`}
            size={swatchSize}
            isSelected={color.hex === selectedHex}
            onPress={() => onSelect(color)}
          />
        ))}
      </View>
    </ChooserSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, marginTop: SPACING.sm },
  // The negative margin offsets the swatches' selection rings.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
});
