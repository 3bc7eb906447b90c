import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { ChipRow } from '../../components/chip-row';
import { playSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { RADIUS, SPACING, useThemeColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import {
  MATERIAL_CATEGORIES,
  TEXTURE_CATEGORY_LABELS,
  type TextureCategory,
} from '../../core/texture/categories';
import { TextureThumbnail } from './texture-thumbnail';
import { useCreateTexture } from './use-create-texture';
import { isUserTexture, useCategoryTextures, useTexture, useTextureCreationListener } from './use-textures';

/** The row shows only a few chips at once, so My textures leads. */
const CATEGORY_OPTIONS = (['custom', ...MATERIAL_CATEGORIES] as const).map((value) => ({
  value,
  label: TEXTURE_CATEGORY_LABELS[value],
}));
const TILE_WIDTH = 76;
const PICTURE_WIDTH = 68;
const PICTURE_ASPECT_RATIO = 1.1;

interface TileProps {
  label: string;
  /** Undefined for a tile that is a command. */
  isSelected?: boolean;
  onPress: () => void;
  children: ReactElement;
}

function Tile({ label, isSelected, onPress, children }: TileProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.text : 'transparent' }]}>{children}</View>
      <Text
        variant="caption"
        color={isSelected ? 'text' : 'secondaryText'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.caption}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface TextureBrowserProps {
  selectedTextureId: string | null;
  /** Also called with a texture that the user creates from the browser. */
  onSelect: (textureId: string) => void;
}

/** A row of categories over a row of their textures. */
export function TextureBrowser({ selectedTextureId, onSelect }: TextureBrowserProps): ReactElement {
  const colors = useThemeColors();
  const selectedTexture = useTexture(selectedTextureId);
  // A chosen category lasts until the selection changes from outside, as it does on Undo or with another region.
  const [choice, setChoice] = useState<{ category: TextureCategory; textureId: string | null } | null>(null);
  const selectedCategory =
    selectedTexture && (isUserTexture(selectedTexture) ? 'custom' : selectedTexture.category);
  const category =
    choice?.textureId === selectedTextureId
      ? choice.category
      : (selectedCategory ?? choice?.category ?? 'brick');
  const textures = useCategoryTextures(category);
  const { startCreation, sourceSheet } = useCreateTexture();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useTextureCreationListener(({ id }) => onSelect(id));

  function selectTexture(textureId: string): void {
    playSelectionHaptic();
    setChoice({ category, textureId });
    onSelect(textureId);
  }

  function revealSelectedTile(): void {
    const selectedIndex = textures.findIndex(({ id }) => id === selectedTextureId);
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedIndex - 2) * TILE_WIDTH, animated: false });
  }

  return (
    <View style={styles.browser}>
      <ChipRow
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={(newCategory) => setChoice({ category: newCategory, textureId: selectedTextureId })}
      />
      <ScrollView
        key={category}
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealSelectedTile}
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        <View role="radiogroup" aria-label="Texture" style={styles.row}>
          {textures.map(({ id, name }) => (
            <Tile
              key={id}
              label={name}
              isSelected={id === selectedTextureId}
              onPress={() => selectTexture(id)}
            >
              <TextureThumbnail textureId={id} size={PICTURE_WIDTH} aspectRatio={PICTURE_ASPECT_RATIO} />
            </Tile>
          ))}
        </View>
        <Tile label="Create texture" onPress={startCreation}>
          <View style={[styles.createPicture, { backgroundColor: colors.fill }]}>
            <Icon icon={Plus} />
          </View>
        </Tile>
        {textures.length === 0 && (
          <Text variant="caption" color="secondaryText" style={styles.emptyHint}>
            Photograph a wallpaper, a tile or any other surface to try it on this wall.
          </Text>
        )}
      </ScrollView>
      {sourceSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { gap: SPACING.xs, paddingHorizontal: SPACING.page },
  scroller: { marginHorizontal: -SPACING.page },
  tiles: { paddingHorizontal: SPACING.page - (TILE_WIDTH - PICTURE_WIDTH) / 2 },
  row: { flexDirection: 'row' },
  tile: { width: TILE_WIDTH },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.control },
  caption: { textAlign: 'center', minHeight: 32 },
  createPicture: {
    width: PICTURE_WIDTH,
    aspectRatio: PICTURE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.picture,
  },
  emptyHint: { width: 3 * TILE_WIDTH, padding: SPACING.md },
});
