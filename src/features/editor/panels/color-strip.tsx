import BrickWall from 'lucide-react-native/icons/brick-wall';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { memo, type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { FixedBar } from '../../../components/fixed-bar';
import { Swatch } from '../../../components/swatch';
import { Text } from '../../../components/text';
import { SPACING, useThemeColors } from '../../../components/theme';
import { useWindowLayout } from '../../../components/use-window-layout';
import { describeColor } from '../../../core/color/describe-color';
import type { PaintColor } from '../../../core/color/types';
import { WALL_COLORS } from '../../../core/color/wall-colors';
import type { Finish } from '../../../core/design/types';
import { formatCount } from '../../../core/format-count';
import { useRecentColors } from '../../../storage/library-context';
import { useEditor, useEditorState } from '../editor-context';
import { getSelectedRegions } from '../editor-store';
import { BarButton } from './bar-button';
import { useFinishName } from './finish-chip';
import type { FinishTab } from './finish-panel';

export interface ColorStripProps {
  onOpenFinishPanel: (tab: FinishTab) => void;
}

function listStripColors(recentColors: readonly PaintColor[]): PaintColor[] {
  return [
    ...recentColors,
    ...WALL_COLORS.filter(({ hex }) => !recentColors.some((color) => color.hex === hex)),
  ];
}

const StripSwatch = memo(function StripSwatch({
  color,
  isSelected,
}: {
  color: PaintColor;
  isSelected: boolean;
}): ReactElement {
  const editor = useEditor();
  return (
    <Swatch
      hex={color.hex}
      label={describeColor(color)}
      isSelected={isSelected}
      onPress={() => editor.applyColor(color)}
    />
  );
});

function SelectionColors({
  finish,
  title,
  onOpenFinishPanel,
}: ColorStripProps & { finish: Finish; title: string }): ReactElement {
  const { hasTallSidePanel } = useWindowLayout();
  const finishName = useFinishName(finish);
  const recentColors = useRecentColors();
  // The order is fixed while a region is selected, so swatches do not move under the finger.
  const [stripColors] = useState(() => listStripColors(recentColors));
  const swatches = (
    <View role="radiogroup" aria-label="Colors" style={[styles.swatches, hasTallSidePanel && styles.grid]}>
      {stripColors.map((color) => (
        <StripSwatch
          key={color.hex}
          color={color}
          isSelected={finish.type === 'color' && finish.color.hex === color.hex}
        />
      ))}
    </View>
  );
  return (
    <>
      <View style={styles.header}>
        <View accessible aria-live="polite" style={styles.labels}>
          <Text variant="caption" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {finish.type === 'none' ? 'Pick a color' : finishName}
          </Text>
        </View>
        <BarButton label="More colors" icon={SwatchBook} onPress={() => onOpenFinishPanel('color')} />
        <BarButton label="Textures" icon={BrickWall} onPress={() => onOpenFinishPanel('texture')} />
      </View>
      {hasTallSidePanel ? (
        swatches
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {swatches}
        </ScrollView>
      )}
    </>
  );
}

/** Colors for the selection. Its space is reserved, so the photo stays in place on the first tap. */
export function ColorStrip(props: ColorStripProps): ReactElement {
  const colors = useThemeColors();
  const regions = useEditorState(useShallow(getSelectedRegions));
  const activeRegion = regions.at(-1);
  return (
    <FixedBar style={[styles.strip, { borderColor: colors.hairline }]}>
      {activeRegion ? (
        <SelectionColors
          key={activeRegion.id}
          finish={activeRegion.finish}
          title={regions.length > 1 ? formatCount(regions.length, 'region') : activeRegion.name}
          {...props}
        />
      ) : (
        <Text variant="heading" style={styles.prompt}>
          Choose a wall, then a color.
        </Text>
      )}
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 100,
    justifyContent: 'center',
    paddingBottom: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  prompt: { textAlign: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.page },
  labels: { flex: 1 },
  // The padding allows for the swatches' selection rings.
  swatches: { flexDirection: 'row', paddingHorizontal: SPACING.page - SPACING.xs },
  grid: { flexWrap: 'wrap', paddingBottom: SPACING.sm },
});
