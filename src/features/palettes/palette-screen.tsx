import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { FixedBar } from '../../components/fixed-bar';
import { showNotice } from '../../components/notices';
import { navigateBack, Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { CONTENT_COLUMN_STYLE, SPACING } from '../../components/theme';
import { FULL_PALETTE_NOTICE } from '../../core/color/describe-palette-addition';
import type { PaintColor } from '../../core/color/types';
import { formatCount } from '../../core/format-count';
import { MAX_PALETTE_COLOR_COUNT } from '../../core/library/limits';
import { useLibrary, usePalettes } from '../../storage/library-context';
import { PaletteColorList } from './palette-color-list';
import { PaletteColorSheet } from './palette-color-sheet';
import { PaletteMenu } from './palette-menu';
import { SwatchStrip } from './swatch-strip';
import { useAddToPalette } from './use-add-to-palette';

export function PaletteScreen(): ReactElement {
  const { paletteId } = useLocalSearchParams<{ paletteId: string }>();
  const library = useLibrary();
  const palette = usePalettes().find(({ id }) => id === paletteId);
  const addToPalette = useAddToPalette();
  const [isAdding, setIsAdding] = useState(false);
  const [editedColor, setEditedColor] = useState<PaintColor | null>(null);

  if (!palette) {
    return (
      <Screen title="Palette">
        <EmptyState
          icon={SwatchBook}
          title="This palette was deleted"
          message="Go back to see your other palettes."
        />
      </Screen>
    );
  }
  const colorCount = palette.colors.length;

  function runUnlessFull(startAddition: () => void): void {
    if (colorCount < MAX_PALETTE_COLOR_COUNT) startAddition();
    else showNotice(`${FULL_PALETTE_NOTICE} Delete one to add another.`);
  }

  return (
    <Screen title={palette.name} actions={<PaletteMenu palette={palette} onDeleted={navigateBack} />}>
      <View style={styles.column}>
        {colorCount === 0 ? (
          <EmptyState
            icon={SwatchBook}
            title="No colors yet"
            message="Pick a color, type the hex from a paint chip, or capture one with the camera."
          />
        ) : (
          <>
            <SwatchStrip colors={palette.colors} style={styles.strip} />
            <Text variant="caption" color="secondaryText" style={styles.count}>
              {formatCount(colorCount, 'color')}
            </Text>
            <PaletteColorList palette={palette} onEdit={setEditedColor} />
          </>
        )}
        <FixedBar style={styles.footer}>
          <Button
            label="From camera"
            icon={Camera}
            onPress={() =>
              runUnlessFull(() => router.push({ pathname: '/color-capture', params: { paletteId } }))
            }
            style={styles.button}
          />
          <Button
            label="Add color"
            icon={Plus}
            variant="primary"
            onPress={() => runUnlessFull(() => setIsAdding(true))}
            style={styles.button}
          />
        </FixedBar>
      </View>
      {isAdding && (
        <PaletteColorSheet
          title="Add color"
          confirmLabel="Add to palette"
          onConfirm={async (color) => (await addToPalette(paletteId, [color], 'manual')) > 0}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedColor && (
        <PaletteColorSheet
          title="Edit color"
          confirmLabel="Save"
          initialColor={editedColor}
          onConfirm={(color) =>
            library.updatePaletteColor(paletteId, editedColor.hex, color).then(() => true)
          }
          onClose={() => setEditedColor(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...CONTENT_COLUMN_STYLE },
  strip: { height: 64, marginHorizontal: SPACING.page, marginTop: SPACING.xs },
  count: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.md,
  },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
