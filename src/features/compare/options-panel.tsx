import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { useWindowLayout } from '../../components/use-window-layout';
import type { DesignContent } from '../../core/design/types';
import { listCandidates, MIN_COMPARED_COUNT } from '../../core/handover/comparison';
import { ColorStrip, type ColorStripProps } from '../editor/panels/color-strip';
import { Panel, type PanelProps } from '../editor/panels/panel';
import { SaveVariantTile, VariantTile } from './variant-tiles';

/** A grid in the side panel, and under the canvas one line that shows the newest option. */
function VariantList({ content }: { content: DesignContent }): ReactElement {
  const { hasSidePanel } = useWindowLayout();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const tiles = content.variants.map((variant) => (
    <VariantTile key={variant.id} content={content} variant={variant} />
  ));
  if (hasSidePanel) return <>{tiles}</>;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.tiles}
    >
      {tiles}
    </ScrollView>
  );
}

/** The saved options. It keeps the color strip, so that a further option takes two taps: a color and Save. */
export function OptionsPanel({
  content,
  onOpenFinishPanel,
  onClose,
}: PanelProps & ColorStripProps & { content: DesignContent }): ReactElement {
  const { hasSidePanel } = useWindowLayout();
  const heading = (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" numberOfLines={1} style={styles.fill}>
        Options
      </Text>
      <Button
        variant="accent"
        label="Compare"
        disabled={listCandidates(content).length < MIN_COMPARED_COUNT}
        onPress={() => router.navigate('/compare')}
      />
    </View>
  );
  return (
    <Panel heading={heading} onClose={onClose}>
      <ScrollView alwaysBounceVertical={false}>
        <ColorStrip onOpenFinishPanel={onOpenFinishPanel} />
        <View style={[styles.row, hasSidePanel && styles.grid]}>
          <SaveVariantTile content={content} />
          {content.variants.length === 0 ? (
            <Text color="secondaryText" style={styles.hint}>
              Save each look you like, then compare them side by side.
            </Text>
          ) : (
            <VariantList content={content} />
          )}
        </View>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  row: { flexDirection: 'row', paddingLeft: SPACING.lg, paddingTop: SPACING.sm },
  hint: { flex: 1, alignSelf: 'center', paddingLeft: SPACING.md, paddingRight: SPACING.page },
  grid: { flexWrap: 'wrap' },
  tiles: { paddingRight: SPACING.lg },
});
