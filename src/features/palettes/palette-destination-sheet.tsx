import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { ListRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useAsyncAction } from '../../components/use-async-action';
import type { PaintColor } from '../../core/color/types';
import { formatCount } from '../../core/format-count';
import type { Palette, PaletteColorSource } from '../../core/library/types';
import { useLibrary, usePalettes } from '../../storage/library-context';
import { requestPaletteCreation } from './request-palette-creation';
import { SwatchStrip } from './swatch-strip';
import { useAddToPalette } from './use-add-to-palette';

interface PaletteDestinationSheetProps {
  colors: readonly PaintColor[];
  source: PaletteColorSource;
  onClose: () => void;
  /** Called after `onClose` when at least one color was added. */
  onAdded?: () => void;
}

/** Adds `colors` to a palette that the user chooses or creates. It stays open if the palette takes none. */
export function PaletteDestinationSheet({
  colors,
  source,
  onClose,
  onAdded,
}: PaletteDestinationSheetProps): ReactElement {
  const library = useLibrary();
  const palettes = usePalettes();
  const addToPalette = useAddToPalette();
  const addAction = useAsyncAction(async (chosenPalette: Palette | null) => {
    const palette = chosenPalette ?? (await requestPaletteCreation(library));
    if (!palette || (await addToPalette(palette.id, colors, source)) === 0) return;
    onClose();
    onAdded?.();
  }, 'Couldn’t add to the palette.');

  return (
    <Sheet
      title="Add to palette"
      onClose={onClose}
      footer={
        <Button
          label="New palette"
          icon={Plus}
          variant={palettes.length === 0 ? 'primary' : 'secondary'}
          onPress={() => addAction.run(null)}
        />
      }
    >
      <SwatchStrip colors={colors} style={styles.preview} />
      {palettes.length === 0 ? (
        <Text color="secondaryText">A palette keeps colors at hand in every design.</Text>
      ) : (
        <View>
          {palettes.map((palette) => (
            <ListRow
              key={palette.id}
              label={palette.name}
              detail={formatCount(palette.colors.length, 'color')}
              leading={<SwatchStrip colors={palette.colors.slice(0, 6)} style={styles.thumbnail} />}
              onPress={() => addAction.run(palette)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { height: 40 }, thumbnail: { width: 64, height: 40 } });
