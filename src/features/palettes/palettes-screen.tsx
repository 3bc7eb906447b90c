import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/floating-button';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, SPACING } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { useAsyncAction } from '../../components/use-async-action';
import { WALL_COLORS } from '../../core/color/wall-colors';
import { formatCount } from '../../core/format-count';
import type { Palette } from '../../core/library/types';
import { useLibrary, usePalettes } from '../../storage/library-context';
import { PaletteMenu } from './palette-menu';
import { requestPaletteCreation } from './request-palette-creation';
import { SwatchStrip } from './swatch-strip';

const MIN_COLUMN_WIDTH = 340;

function openPalette({ id }: Palette): void {
  router.navigate({ pathname: '/palette/[paletteId]', params: { paletteId: id } });
}

function PaletteTile({ palette, columnCount }: { palette: Palette; columnCount: number }): ReactElement {
  const countText = formatCount(palette.colors.length, 'color');
  return (
    <View style={[styles.tile, { width: `${100 / columnCount}%` }]}>
      <Touchable aria-label={palette.name} accessibilityHint={countText} onPress={() => openPalette(palette)}>
        <SwatchStrip colors={palette.colors} style={styles.strip} />
        <View style={styles.caption}>
          <Text variant="heading" numberOfLines={2}>
            {palette.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {countText}
          </Text>
        </View>
      </Touchable>
      <View style={styles.menu}>
        <PaletteMenu palette={palette} />
      </View>
    </View>
  );
}

export function PalettesScreen(): ReactElement {
  const library = useLibrary();
  const palettes = usePalettes();
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH));
  const createAction = useAsyncAction(async () => {
    const palette = await requestPaletteCreation(library);
    if (palette) openPalette(palette);
  }, 'Couldn’t create the palette.');

  const createButton = (
    <Button label="New palette" icon={Plus} variant="primary" onPress={() => createAction.run()} />
  );
  const toolButtons = (
    <>
      <Button
        label="Color Capture"
        icon={Camera}
        onPress={() => router.navigate('/color-capture')}
        style={styles.tool}
      />
      <Button
        label="Paint catalogs"
        icon={BookOpen}
        onPress={() => router.navigate('/catalogs')}
        style={styles.tool}
      />
    </>
  );

  return (
    <Screen title="Palettes" isTab>
      {palettes.length === 0 ? (
        <EmptyState
          title="No palettes yet"
          message="Collect the colors you are considering, and reuse them in every design."
          illustration={<SwatchStrip colors={WALL_COLORS.slice(0, 5)} style={styles.illustration} />}
        >
          {createButton}
          {toolButtons}
        </EmptyState>
      ) : (
        <>
          <FlatList
            key={columnCount}
            data={palettes}
            numColumns={columnCount}
            renderItem={({ item }) => <PaletteTile palette={item} columnCount={columnCount} />}
            ListHeaderComponent={<View style={styles.tools}>{toolButtons}</View>}
            contentContainerStyle={styles.list}
          />
          <FloatingButton label="New palette" onPress={() => createAction.run()} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.page / 2, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.page / 2,
  },
  tool: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  tile: { padding: SPACING.page / 2 },
  strip: { height: 88 },
  caption: { paddingTop: SPACING.sm, paddingRight: MIN_TARGET_SIZE },
  menu: { position: 'absolute', right: 0, bottom: SPACING.page / 2 },
  illustration: { width: 220, height: 120, marginBottom: SPACING.lg },
});
