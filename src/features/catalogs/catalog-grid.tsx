import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../components/theme';
import { useWindowLayout } from '../../components/use-window-layout';
import { isSamePaint } from '../../core/color/paint-color';
import type { PaintColor } from '../../core/color/types';
import { CatalogColorTile } from './catalog-color-tile';

interface CatalogGridProps {
  ref?: Ref<FlatList<PaintColor>>;
  /** Scrolls with the grid. */
  header: ReactElement;
  /** Keeps the scroll position while a search shortens the grid. */
  minContentHeight?: number;
  colors: readonly PaintColor[];
  selectedColor: PaintColor | null;
  onSelect: (color: PaintColor) => void;
}

/** A virtualized grid of named colors. */
export function CatalogGrid({
  ref,
  header,
  minContentHeight,
  colors,
  selectedColor,
  onSelect,
}: CatalogGridProps): ReactElement {
  const columnCount = useWindowLayout().hasLargeText ? 2 : 3;
  return (
    <FlatList
      key={columnCount}
      ref={ref}
      data={colors}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <CatalogColorTile
          color={item}
          columnCount={columnCount}
          isSelected={isSamePaint(item, selectedColor)}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={header}
      initialNumToRender={6}
      windowSize={7}
      // On Android, clipping detaches the header's text fields and so drops their focus.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.content, { minHeight: minContentHeight }]}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.page, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  // The negative margin offsets the tiles' selection rings.
  row: { marginHorizontal: -SPACING.xs },
});
