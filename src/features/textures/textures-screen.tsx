import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/floating-button';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { MIN_TARGET_SIZE, SPACING } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { useWindowLayout } from '../../components/use-window-layout';
import type { TextureCategory } from '../../core/texture/categories';
import { CategoryChips } from './category-chips';
import { TextureMenu } from './texture-menu';
import { TextureSheet } from './texture-sheet';
import { TextureThumbnail } from './texture-thumbnail';
import { useCreateTexture } from './use-create-texture';
import { isUserTexture, type Texture, useCategoryTextures, useTextureCreationListener } from './use-textures';

const TARGET_COLUMN_WIDTH = 280;
const TILE_VISIBLE_METERS = 1.1;

function TextureTile({ texture, columnCount }: { texture: Texture; columnCount: number }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={[styles.tile, { width: `${100 / columnCount}%` }]}>
      <Touchable aria-label={texture.name} onPress={() => setIsSheetOpen(true)}>
        <TextureThumbnail textureId={texture.id} size="100%" visibleMeters={TILE_VISIBLE_METERS} />
        <Text
          variant="heading"
          numberOfLines={2}
          style={[styles.caption, isUserTexture(texture) && styles.captionBesideMenu]}
        >
          {texture.name}
        </Text>
      </Touchable>
      {isUserTexture(texture) && (
        <View style={styles.menu}>
          <TextureMenu texture={texture} />
        </View>
      )}
      {isSheetOpen && <TextureSheet texture={texture} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

export function TexturesScreen(): ReactElement {
  const [category, setCategory] = useState<TextureCategory>('brick');
  const textures = useCategoryTextures(category);
  const { startCreation, sourceSheet } = useCreateTexture();
  const { width, hasLargeText } = useWindowLayout();
  const columnCount = Math.max(hasLargeText ? 1 : 2, Math.round(width / TARGET_COLUMN_WIDTH));
  useTextureCreationListener(() => setCategory('custom'));

  const createButton = (
    <Button label="Create texture" icon={Plus} variant="primary" onPress={startCreation} />
  );
  return (
    <Screen title="Textures" isTab>
      <CategoryChips value={category} onChange={setCategory} style={styles.categories} />
      {textures.length === 0 ? (
        <EmptyState
          icon={ImagePlus}
          title="No textures of your own yet"
          message="Photograph a wallpaper, a tile or any other surface, and try it on your walls."
        >
          {createButton}
        </EmptyState>
      ) : (
        <>
          <FlatList
            key={`${category}-${columnCount}`}
            data={textures}
            numColumns={columnCount}
            renderItem={({ item }) => <TextureTile texture={item} columnCount={columnCount} />}
            contentContainerStyle={styles.list}
          />
          <FloatingButton label="Create texture" onPress={startCreation} />
        </>
      )}
      {sourceSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  categories: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.sm },
  list: {
    paddingHorizontal: SPACING.page - SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  tile: { paddingHorizontal: SPACING.sm, marginBottom: SPACING.md },
  caption: { marginVertical: SPACING.sm },
  captionBesideMenu: { paddingRight: MIN_TARGET_SIZE - SPACING.sm },
  menu: { position: 'absolute', right: 0, bottom: 0 },
});
