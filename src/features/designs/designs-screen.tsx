import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionSheet, type SheetAction } from '../../components/action-sheet';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/floating-button';
import { Screen } from '../../components/screen';
import { SPACING } from '../../components/theme';
import { useWindowLayout } from '../../components/use-window-layout';
import type { DesignSummary } from '../../core/library/types';
import { useDesignSummaries } from '../../storage/library-context';
import { useStartDesign } from '../intake/use-start-design';
import { DesignMenu } from './design-menu';
import { DesignTile } from './design-tile';
import { DraftBanner } from './draft-banner';
import { FanDeck } from './fan-deck';
import { useDrafts } from './use-drafts';
import { useOpenDesign } from './use-open-design';

const MAX_TILE_WIDTH = 300;
const MAX_LARGE_TEXT_TILE_WIDTH = 480;
/** Rows outside the screen wait this long, or for a scroll, so that they do not slow the launch. */
const OVERSCAN_DELAY_MILLISECONDS = 1000;

export function DesignsScreen(): ReactElement {
  // A save reorders the hidden grid, which must not delay the editor.
  const designs = useDeferredValue(useDesignSummaries());
  const [drafts, refreshDrafts] = useDrafts();
  const openAction = useOpenDesign();
  const { takePhoto, chooseFromGallery } = useStartDesign();
  const [isStartMenuOpen, setIsStartMenuOpen] = useState(false);
  const [menuDesign, setMenuDesign] = useState<DesignSummary | null>(null);
  const [hasOverscan, setHasOverscan] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasOverscan(true), OVERSCAN_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  const insets = useSafeAreaInsets();
  const { width, hasLargeText } = useWindowLayout();
  const gridWidth = width - insets.left - insets.right - 2 * SPACING.page;
  const columnCount = hasLargeText
    ? Math.ceil(gridWidth / MAX_LARGE_TEXT_TILE_WIDTH)
    : Math.max(2, Math.ceil(gridWidth / MAX_TILE_WIDTH));
  const tileWidth = (gridWidth - (columnCount - 1) * SPACING.lg) / columnCount;

  const startActions: SheetAction[] = [
    { label: 'Take photo', icon: Camera, onPress: takePhoto },
    { label: 'Choose from gallery', icon: Images, onPress: chooseFromGallery },
    { label: 'Use a template', icon: House, onPress: () => router.navigate('/templates') },
  ];

  return (
    <Screen isTab title="Designs">
      <FlatList
        key={columnCount}
        data={designs}
        numColumns={columnCount}
        initialNumToRender={3}
        windowSize={hasOverscan ? 5 : 1}
        onScroll={() => setHasOverscan(true)}
        columnWrapperStyle={columnCount > 1 ? styles.columns : undefined}
        contentContainerStyle={[styles.grid, designs.length > 0 && styles.gridAboveButton]}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <DesignTile design={item} width={tileWidth} onOpen={openAction.run} onOpenMenu={setMenuDesign} />
          </View>
        )}
        ListHeaderComponent={
          drafts.length > 0 ? (
            <View style={styles.drafts}>
              {drafts.map((draft) => (
                <DraftBanner
                  key={draft.design.id}
                  draft={draft}
                  onContinue={() => openAction.run(draft.design.id)}
                  onDiscarded={refreshDrafts}
                />
              ))}
            </View>
          ) : undefined
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<FanDeck />}
            title="No designs yet"
            message="Photograph a room or a house, tap a wall and try a color. Your photos stay on this phone."
          >
            {startActions.map(({ label, icon, onPress }, index) => (
              <Button
                key={label}
                label={label}
                icon={icon}
                variant={index === 0 && drafts.length === 0 ? 'primary' : 'secondary'}
                onPress={() => onPress()}
              />
            ))}
          </EmptyState>
        }
      />
      {designs.length > 0 && <FloatingButton label="New design" onPress={() => setIsStartMenuOpen(true)} />}
      {isStartMenuOpen && (
        <ActionSheet title="New design" actions={startActions} onClose={() => setIsStartMenuOpen(false)} />
      )}
      {menuDesign && <DesignMenu design={menuDesign} onClose={() => setMenuDesign(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACING.page, paddingTop: SPACING.sm },
  gridAboveButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  columns: { gap: SPACING.lg, paddingHorizontal: SPACING.page },
  cell: { alignItems: 'center' },
  drafts: { gap: SPACING.sm, paddingHorizontal: SPACING.page },
});
