import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { ChipRow } from '../../components/chip-row';
import { playSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/icon';
import { SelectionRing } from '../../components/selection-ring';
import { Text } from '../../components/text';
import { MAX_FONT_SCALE, RADIUS, SPACING, useThemeColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { useWindowLayout } from '../../components/use-window-layout';
import {
  MATERIAL_CATEGORIES,
  TEXTURE_CATEGORY_LABELS,
  type TextureCategory,
} from '../../core/texture/categories';
import { CategoryChips } from './category-chips';
import { TextureThumbnail } from './texture-thumbnail';
import { useCreateTexture } from './use-create-texture';
import { isUserTexture, useCategoryTextures, useTexture, useTextureCreationListener } from './use-textures';

/** The row shows only a few chips at once, so My textures is first. */
const CATEGORY_OPTIONS = (['custom', ...MATERIAL_CATEGORIES] as const).map((value) => ({
  value,
  label: TEXTURE_CATEGORY_LABELS[value],
}));
const TILE_WIDTH = 76;
/** Three fill the side panel. */
const LARGE_TILE_WIDTH = 115;
const PICTURE_ASPECT_RATIO = 1.1;

interface TileProps {
  label: string;
  width: number;
  /** Undefined for a tile that is a command. */
  isSelected?: boolean;
  onPress: () => void;
  children: ReactElement;
}

function Tile({ label, width, isSelected, onPress, children }: TileProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ width }}
    >
      <SelectionRing isSelected={isSelected ?? false}>{children}</SelectionRing>
      <Text
        variant="caption"
        color={isSelected ? 'text' : 'secondaryText'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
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

/** The categories over their textures: two scrolling rows, or grids in a tall side panel. */
export function TextureBrowser({ selectedTextureId, onSelect }: TextureBrowserProps): ReactElement {
  const colors = useThemeColors();
  const { hasTallSidePanel, hasLargeText } = useWindowLayout();
  const tileWidth = hasTallSidePanel || hasLargeText ? LARGE_TILE_WIDTH : TILE_WIDTH;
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
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedIndex - 2) * tileWidth, animated: false });
  }

  function selectCategory(newCategory: TextureCategory): void {
    setChoice({ category: newCategory, textureId: selectedTextureId });
  }

  const tiles = (
    <View role="radiogroup" aria-label="Texture" style={[styles.row, hasTallSidePanel && styles.grid]}>
      {textures.map(({ id, name }) => (
        <Tile
          key={id}
          label={name}
          width={tileWidth}
          isSelected={id === selectedTextureId}
          onPress={() => selectTexture(id)}
        >
          <TextureThumbnail textureId={id} size="100%" aspectRatio={PICTURE_ASPECT_RATIO} />
        </Tile>
      ))}
      <Tile label="Create texture" width={tileWidth} onPress={startCreation}>
        <View style={[styles.createPicture, { backgroundColor: colors.fill }]}>
          <Icon icon={Plus} />
        </View>
      </Tile>
      {textures.length === 0 && (
        <Text variant="caption" color="secondaryText" style={styles.emptyHint}>
          Photograph a wallpaper, a tile or any other surface to try it on this wall.
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.browser}>
      {hasTallSidePanel ? (
        <>
          <CategoryChips value={category} onChange={selectCategory} />
          {tiles}
        </>
      ) : (
        <>
          <ChipRow label="Category" options={CATEGORY_OPTIONS} value={category} onChange={selectCategory} />
          <ScrollView
            key={category}
            ref={scrollViewRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={revealSelectedTile}
            style={styles.scroller}
            contentContainerStyle={styles.tiles}
          >
            {tiles}
          </ScrollView>
        </>
      )}
      {sourceSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { gap: SPACING.xs, paddingHorizontal: SPACING.page },
  scroller: { marginHorizontal: -SPACING.page },
  tiles: { paddingHorizontal: SPACING.page },
  // The negative margin offsets the tiles' selection rings.
  row: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  grid: { flexWrap: 'wrap' },
  caption: { textAlign: 'center', minHeight: 32 },
  createPicture: {
    width: '100%',
    aspectRatio: PICTURE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.picture,
  },
  emptyHint: { width: 3 * TILE_WIDTH, padding: SPACING.md },
});
