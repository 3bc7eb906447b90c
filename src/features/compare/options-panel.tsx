import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import type { DesignContent } from '../../core/design/types';
import { listCandidates, MIN_COMPARED_COUNT } from '../../core/handover/comparison';
import { ColorStrip } from '../editor/panels/color-strip';
import { Panel, type PanelProps } from '../editor/panels/panel';
import { SaveVariantTile, VariantTile } from './variant-tiles';

/** A grid in the side panel, and under the canvas one line that shows the newest option. */
function VariantList({ content }: { content: DesignContent }): ReactElement {
  const { width, height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const tiles = content.variants.map((variant) => (
    <VariantTile key={variant.id} content={content} variant={variant} />
  ));
  if (width > height) return <View style={styles.grid}>{tiles}</View>;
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
}: PanelProps & { content: DesignContent; onOpenFinishPanel: () => void }): ReactElement {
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
        <ColorStrip isGrid={false} onOpenFinishPanel={onOpenFinishPanel} />
        <View style={styles.row}>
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
  row: { flexDirection: 'row', gap: SPACING.sm, paddingLeft: SPACING.md, paddingTop: SPACING.sm },
  hint: { flex: 1, alignSelf: 'center', paddingLeft: SPACING.sm, paddingRight: SPACING.page },
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  tiles: { paddingRight: SPACING.sm },
});
