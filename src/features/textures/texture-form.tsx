import { usePreventRemove } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { requestConfirmation } from '../../components/dialogs';
import { ListRow } from '../../components/list-row';
import { showNotice } from '../../components/notices';
import { navigateBack, Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { CONTENT_COLUMN_STYLE, SIDE_PANEL_WIDTH, SPACING } from '../../components/theme';
import { useAsyncAction } from '../../components/use-async-action';
import { useWindowLayout } from '../../components/use-window-layout';
import { MAX_NAME_LENGTH } from '../../core/design/defaults';
import type { RgbaImage } from '../../core/geometry/types';
import { TEXTURE_CATEGORY_LABELS, type TextureCategory } from '../../core/texture/categories';
import { createImageFromRgba } from '../../rendering/image-codec';
import { useLibrary } from '../../storage/library-context';
import { CategoryChips } from './category-chips';
import { createSeamlessTile } from './create-seamless-tile';
import { encodeTile } from './encode-tile';
import { TiledPreview } from './tiled-preview';

/** What a phone's main camera frames from a step away. The editor's Scale slider covers a quarter to four times this. */
const ASSUMED_PHOTO_WIDTH_METERS = 1;
const PREVIEW_WIDTH_IN_PHOTOS = 2;
/** Every user texture is in My textures, so the form names the absence of a material. */
const CATEGORY_LABELS = { ...TEXTURE_CATEGORY_LABELS, custom: 'Other' };

/** Names and saves a texture made from the square `photo`, and then leaves the screen. */
export function TextureForm({ photo }: { photo: RgbaImage }): ReactElement {
  const library = useLibrary();
  const { hasSidePanel } = useWindowLayout();
  const [name, setName] = useState('');
  const [category, setCategory] = useState<TextureCategory>('custom');
  const [isBlended, setIsBlended] = useState(true);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const isNameBlank = name.trim() === '';

  const seamlessTileRef = useRef<RgbaImage>(null);
  const getTile = useCallback(() => {
    if (!isBlended) return photo;
    seamlessTileRef.current ??= createSeamlessTile(photo);
    return seamlessTileRef.current;
  }, [isBlended, photo]);
  const loadTile = useCallback(async () => createImageFromRgba(getTile()), [getTile]);

  const saveAction = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (isNameBlank || isFinished) return;
    const tile = getTile();
    const widthMeters = (ASSUMED_PHOTO_WIDTH_METERS * tile.width) / photo.width;
    await library.createTexture({ name, category, widthMeters, jpegBytes: encodeTile(tile) });
    showNotice('Saved to My textures.');
    setIsFinished(true);
  }, 'Couldn’t save the texture. Check that your phone has free storage.');

  const discardAction = useAsyncAction(async () => {
    if (await requestConfirmation({ title: 'Discard this texture?', confirmLabel: 'Discard' }))
      setIsFinished(true);
  }, 'Couldn’t discard the texture.');
  usePreventRemove(!isFinished, () => saveAction.isRunning || void discardAction.run());
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  return (
    <Screen
      title="Create texture"
      actions={
        <Button
          label="Save"
          variant="accent"
          isBusy={saveAction.isRunning}
          onPress={() => saveAction.run()}
        />
      }
    >
      <View style={[styles.fill, hasSidePanel && styles.row]}>
        <TiledPreview
          loadTile={loadTile}
          getColumnCount={(tileWidth) => (PREVIEW_WIDTH_IN_PHOTOS * photo.width) / tileWidth}
          style={styles.fill}
        />
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.panel, hasSidePanel && styles.sidePanel]}
          contentContainerStyle={styles.fields}
        >
          <TextField
            label="Name"
            value={name}
            error={hasSubmitted && isNameBlank ? 'Enter a name.' : null}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            onChangeText={setName}
          />
          <View>
            <Text aria-hidden variant="caption" color="secondaryText">
              Category
            </Text>
            <CategoryChips value={category} labels={CATEGORY_LABELS} onChange={setCategory} />
          </View>
          <ListRow
            role="checkbox"
            aria-checked={isBlended}
            label="Seamless-edge blend"
            detail="Hides the joins and evens out the light."
            icon={isBlended ? SquareCheck : Square}
            onPress={() => setIsBlended(!isBlended)}
          />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { flexGrow: 0 },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  fields: {
    ...CONTENT_COLUMN_STYLE,
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
