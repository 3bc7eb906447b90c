import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '../../../components/icon';
import { Swatch } from '../../../components/swatch';
import { Text } from '../../../components/text';
import { SPACING, useThemeColors } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';
import { describeColor } from '../../../core/color/describe-color';
import type { PaintColor } from '../../../core/color/types';
import { WALL_COLORS } from '../../../core/color/wall-colors';
import type { Region } from '../../../core/design/types';
import { useRecentColors } from '../../../storage/library-context';
import { useEditor, useEditorState } from '../editor-context';
import { getSelectedRegions } from '../editor-store';
import { useFinishName } from './finish-chip';

interface ColorStripProps {
  /** Lays the swatches out as a grid, for a side panel. */
  isGrid: boolean;
  onOpenFinishPanel: () => void;
}

function listStripColors(recentColors: readonly PaintColor[]): PaintColor[] {
  return [
    ...recentColors,
    ...WALL_COLORS.filter(({ hex }) => !recentColors.some((color) => color.hex === hex)),
  ];
}

function RegionColors({
  region: { finish },
  title,
  isGrid,
  onOpenFinishPanel,
}: ColorStripProps & { region: Region; title: string }): ReactElement {
  const editor = useEditor();
  const finishName = useFinishName(finish);
  const recentColors = useRecentColors();
  // The order is fixed while a region is selected, so swatches do not move under the finger.
  const [stripColors] = useState(() => listStripColors(recentColors));
  return (
    <View>
      <Text variant="caption" numberOfLines={1} style={styles.title}>
        {title}
        <Text
          variant="caption"
          color="secondaryText"
        >{`  ·  ${finish.type === 'none' ? 'Pick a color' : finishName}`}</Text>
      </Text>
      <View style={styles.row}>
        <ScrollView horizontal={!isGrid} showsHorizontalScrollIndicator={false}>
          <View role="radiogroup" aria-label="Colors" style={[styles.swatches, isGrid && styles.grid]}>
            {stripColors.map((color) => (
              <Swatch
                key={color.hex}
                hex={color.hex}
                label={describeColor(color)}
                isSelected={finish.type === 'color' && finish.color.hex === color.hex}
                onPress={() => editor.applyColor(color)}
              />
            ))}
          </View>
        </ScrollView>
        <Touchable onPress={onOpenFinishPanel} style={styles.moreButton}>
          <Icon icon={SwatchBook} />
          <Text variant="tab" maxFontSizeMultiplier={1.4}>
            More colors
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

/** Colors for the selection. Its space is reserved, so the photo stays in place on the first tap. */
export function ColorStrip(props: ColorStripProps): ReactElement {
  const colors = useThemeColors();
  const regions = useEditorState(useShallow(getSelectedRegions));
  const activeRegion = regions.at(-1);
  return (
    <View style={[styles.strip, { borderBottomColor: colors.hairline }]}>
      {activeRegion ? (
        <RegionColors
          key={activeRegion.id}
          region={activeRegion}
          title={regions.map(({ name }) => name).join(', ')}
          {...props}
        />
      ) : (
        <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.prompt}>
          Choose a wall, then a color.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: 82, justifyContent: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  prompt: { textAlign: 'center' },
  title: { paddingHorizontal: SPACING.md, paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  swatches: { flexDirection: 'row', paddingLeft: SPACING.sm },
  grid: { flexWrap: 'wrap' },
  moreButton: {
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
  },
});
