import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/button';
import { Chip } from '../../components/chip';
import { SPACING } from '../../components/theme';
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

export type ColorChooserHandle = Pick<ColorEntry, 'commitColor' | 'typedIdentity'>;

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
  const [view, setView] = useState<(typeof VIEWS)[number]>('Swatches');
  const [colorToSave, setColorToSave] = useState<PaintColor | null>(null);
  const [controlsSize, handleControlsLayout] = useLayoutSize();
  const listRef = useRef<FlatList<PaintColor>>(null);
  const entry = useColorEntry(color, onChange, initialIdentity);
  const search = useCatalogSearch({ isEnabled: view === 'Catalog' });
  useImperativeHandle(ref, () => entry);

  function scrollToSearchField(): void {
    listRef.current?.scrollToOffset({ offset: (controlsSize?.height ?? 0) + SPACING.sm });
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
              <Chip key={label} label={label} isSelected={label === view} onPress={() => setView(label)} />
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
    <>
      <CatalogGrid
        ref={listRef}
        header={header}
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
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
  navigation: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.md },
  views: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
