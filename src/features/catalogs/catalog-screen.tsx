import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/screen';
import { CONTENT_COLUMN_STYLE } from '../../components/theme';
import type { PaintColor } from '../../core/color/types';
import { useCatalogs } from '../../storage/library-context';
import { PaletteDestinationSheet } from '../palettes/palette-destination-sheet';
import { CatalogFilters } from './catalog-filters';
import { CatalogGrid } from './catalog-grid';
import { useCatalogSearch } from './use-catalog-search';
import { BUNDLED_CATALOG } from './use-indexed-catalogs';

/** Browses one catalog. Tapping a color adds it to a palette. */
export function CatalogScreen(): ReactElement {
  const { catalogId } = useLocalSearchParams<{ catalogId: string }>();
  const catalog = [...useCatalogs(), BUNDLED_CATALOG].find(({ id }) => id === catalogId);
  const search = useCatalogSearch({ catalogId });
  const [selectedColor, setSelectedColor] = useState<PaintColor | null>(null);
  return (
    <Screen title={catalog?.name ?? 'Catalog'}>
      <View style={styles.column}>
        <CatalogGrid
          header={<CatalogFilters search={search} />}
          colors={search.results}
          selectedColor={selectedColor}
          onSelect={setSelectedColor}
        />
      </View>
      {selectedColor && (
        <PaletteDestinationSheet
          colors={[selectedColor]}
          source="manual"
          onClose={() => setSelectedColor(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...CONTENT_COLUMN_STYLE },
});
