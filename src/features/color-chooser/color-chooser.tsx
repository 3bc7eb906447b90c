import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/button';
import { Chip } from '../../components/chip';
import { MIN_TARGET_SIZE, SPACING } from '../../components/theme';
import { useLayoutSize } from '../../components/use-layout-size';
import type { PaintIdentity } from '../../core/color/paint-color';
import type { PaintColor } from '../../core/color/types';
import { CatalogFilters } from '../catalogs/catalog-filters';
import { CatalogGrid } from '../catalogs/catalog-grid';
import { useCatalogSearch } from '../catalogs/use-catalog-search';
import { PaletteDestinationSheet } from '../palettes/palette-destination-sheet';
import { ColorEntryFields } from './color-entry-fields';
import { PickerView } from './picker-view';
import { RelatedColorsView } from './related-colors-view';
import { SwatchesView } from './swatches-view';
import { type ColorEntry, useColorEntry } from './use-color-entry';

const VIEWS = ['Swatches', 'Catalog', 'Related', 'Picker'] as const;
type ChooserView = (typeof VIEWS)[number];

/** Points. In a lower panel, opening a view scrolls the hex field out of the way. */
const MIN_TALL_PANEL_HEIGHT = 340;

export type ColorChooserHandle = Pick<ColorEntry, 'commitColor' | 'commitTypedText' | 'typedIdentity'>;

interface ColorChooserProps {
  ref?: Ref<ColorChooserHandle>;
  color: PaintColor | null;
  /** The dominant `#RRGGBB` shades of the photo's furnishings. */
  photoShades?: readonly string[];
  /** Icon buttons beside the hex field. */
  actions?: ReactNode;
  /** Shown in the brand, name and code fields from the start, and kept when the hex value changes. */
  initialIdentity?: PaintIdentity;
  canAddToPalette?: boolean;
  /** Called once for each complete choice. */
  onChange: (color: PaintColor) => void;
  /** Called during a picker drag, which ends with `onChange`. */
  onPreview: (color: PaintColor) => void;
}

/** Fills its parent and scrolls as one list, so that a low panel gives all of its height to the colors. */
export function ColorChooser({
  ref,
  color,
  photoShades,
  actions,
  initialIdentity,
  canAddToPalette = true,
  onChange,
  onPreview,
}: ColorChooserProps): ReactElement {
  const [view, setView] = useState<ChooserView>('Swatches');
  const [colorToSave, setColorToSave] = useState<PaintColor | null>(null);
  const [controlsSize, handleControlsLayout] = useLayoutSize();
  const [panelSize, handlePanelLayout] = useLayoutSize();
  const listRef = useRef<FlatList<PaintColor>>(null);
  const entry = useColorEntry(color, onChange, initialIdentity);
  const search = useCatalogSearch({ isEnabled: view === 'Catalog' });
  useImperativeHandle(ref, () => entry);

  const panelHeight = panelSize?.height ?? 0;
  const viewOffset = (controlsSize?.height ?? 0) + SPACING.sm;

  function openView(newView: ChooserView): void {
    setView(newView);
    if (panelHeight < MIN_TALL_PANEL_HEIGHT) {
      const offset = newView === 'Swatches' ? 0 : viewOffset - MIN_TARGET_SIZE;
      requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset }));
    }
  }

  function scrollToSearchField(): void {
    listRef.current?.scrollToOffset({ offset: viewOffset, animated: false });
  }

  const header = (
    <View>
      <View onLayout={handleControlsLayout} style={styles.controls}>
        <ColorEntryFields
          color={color}
          entry={entry}
          actions={actions}
          isInitiallyExpanded={initialIdentity !== undefined}
        />
        <View style={styles.navigation}>
          <View role="radiogroup" aria-label="Ways to choose" style={styles.views}>
            {VIEWS.map((label) => (
              <Chip key={label} label={label} isSelected={label === view} onPress={() => openView(label)} />
            ))}
          </View>
          {canAddToPalette && (
            <IconButton
              label="Add to palette"
              icon={BookmarkPlus}
              disabled={!color}
              onPress={() => setColorToSave(entry.commitColor())}
            />
          )}
        </View>
      </View>
      {view === 'Swatches' && <SwatchesView color={color} photoShades={photoShades} onChange={onChange} />}
      {view === 'Catalog' && <CatalogFilters search={search} onSearchFocus={scrollToSearchField} />}
      {view === 'Related' && <RelatedColorsView color={color} onChange={onChange} />}
      {view === 'Picker' && (
        <PickerView color={color} entry={entry} onPreview={onPreview} onChange={onChange} />
      )}
    </View>
  );

  return (
    <View onLayout={handlePanelLayout} style={styles.panel}>
      <CatalogGrid
        ref={listRef}
        header={header}
        minContentHeight={view === 'Catalog' ? viewOffset + panelHeight : undefined}
        colors={search.results}
        selectedColor={color}
        onSelect={onChange}
      />
      {colorToSave && (
        <PaletteDestinationSheet
          colors={[colorToSave]}
          source="manual"
          onClose={() => setColorToSave(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  controls: { gap: SPACING.xs },
  navigation: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.md },
  views: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
