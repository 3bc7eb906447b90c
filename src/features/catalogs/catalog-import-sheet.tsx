import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { playSuccessHaptic } from '../../components/haptics';
import { showNotice } from '../../components/notices';
import { Sheet } from '../../components/sheet';
import { ColorPatch } from '../../components/swatch';
import { Text } from '../../components/text';
import { FieldRow, TextField } from '../../components/text-field';
import { SPACING } from '../../components/theme';
import { useAsyncAction } from '../../components/use-async-action';
import { describeSkippedCount, describeSkippedEntries } from '../../core/catalog/describe-skipped-entries';
import { describeColor, formatColorDetails } from '../../core/color/describe-color';
import { createPaintColor, MAX_PAINT_LABEL_LENGTH } from '../../core/color/paint-color';
import type { PaintColor } from '../../core/color/types';
import { MAX_NAME_LENGTH } from '../../core/design/defaults';
import { formatCount } from '../../core/format-count';
import { useLibrary } from '../../storage/library-context';
import type { PendingImport } from './pick-catalog-file';

const PREVIEW_COLOR_COUNT = 5;

/** Previews a parsed file. Nothing is stored before the user confirms. */
export function CatalogImportSheet({
  pendingImport,
  onClose,
}: {
  pendingImport: PendingImport;
  onClose: () => void;
}): ReactElement {
  const { colors, skipped, format, hasCmykColors, suggestedName } = pendingImport;
  const library = useLibrary();
  const [name, setName] = useState(suggestedName);
  const [brand, setBrand] = useState('');
  const countText = formatCount(colors.length, 'color');
  const isNameBlank = name.trim() === '';
  const applyBrand = (color: PaintColor): PaintColor => createPaintColor(color.hex, { brand, ...color });

  const importAction = useAsyncAction(async () => {
    await library.importCatalog(name, brand === '' ? colors : colors.map(applyBrand));
    playSuccessHaptic();
    showNotice(`Imported ${countText}.`);
    onClose();
  }, 'Couldn’t import the catalog.');

  return (
    <Sheet
      title="Import catalog"
      onClose={onClose}
      footer={
        <Button
          label={`Import ${countText}`}
          variant="primary"
          disabled={isNameBlank}
          isBusy={importAction.isRunning}
          onPress={() => importAction.run()}
        />
      }
    >
      <FieldRow>
        <TextField
          label="Catalog name"
          value={name}
          error={isNameBlank ? 'Enter a name.' : null}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setName}
          style={styles.fill}
        />
        {colors.some((color) => color.brand === undefined) && (
          <TextField
            label="Brand"
            value={brand}
            placeholder="Optional"
            maxLength={MAX_PAINT_LABEL_LENGTH}
            autoCapitalize="words"
            onChangeText={setBrand}
            style={styles.fill}
          />
        )}
      </FieldRow>
      {skipped.length > 0 && (
        <View style={styles.skipped}>
          <Text variant="label" color="danger">
            {describeSkippedCount(pendingImport)}
          </Text>
          {skipped.map((entries) => (
            <Text key={entries.reason} variant="caption" color="secondaryText">
              {describeSkippedEntries(entries, format)}
            </Text>
          ))}
        </View>
      )}
      {hasCmykColors && (
        <Text variant="caption" color="secondaryText">
          This file has print (CMYK) colors, which a screen can only approximate. An RGB or Lab file is more
          accurate.
        </Text>
      )}
      {colors
        .slice(0, PREVIEW_COLOR_COUNT)
        .map(applyBrand)
        .map((color, index) => (
          <View key={index} style={styles.sample}>
            <ColorPatch hex={color.hex} style={styles.patch} />
            <View style={styles.fill}>
              <Text numberOfLines={1}>{describeColor(color)}</Text>
              <Text variant="caption" color="secondaryText">
                {formatColorDetails(color)}
              </Text>
            </View>
          </View>
        ))}
      {colors.length > PREVIEW_COLOR_COUNT && (
        <Text
          variant="caption"
          color="secondaryText"
        >{`and ${formatCount(colors.length - PREVIEW_COLOR_COUNT, 'more color')}`}</Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  skipped: { gap: SPACING.xs },
  sample: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  patch: { width: 64, height: 40 },
});
