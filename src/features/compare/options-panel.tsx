import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { listCandidates, MIN_COMPARED_COUNT } from '../../core/handover/comparison';
import { useEditorState } from '../editor/editor-context';
import { ColorStrip } from '../editor/panels/color-strip';
import { Panel, type PanelProps } from '../editor/panels/panel';
import { SaveVariantTile, VariantTile } from './variant-tiles';

/** The saved options. It keeps the color strip, so that a further option takes two taps: a color and Save. */
export function OptionsPanel({
  onOpenFinishPanel,
  onClose,
}: PanelProps & { onOpenFinishPanel: () => void }): ReactElement {
  const content = useEditorState(({ history }) => history.present);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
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
            <ScrollView
              ref={scrollViewRef}
              horizontal
              showsHorizontalScrollIndicator={false}
              onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
              contentContainerStyle={styles.tiles}
            >
              {content.variants.map((variant) => (
                <VariantTile key={variant.id} content={content} variant={variant} />
              ))}
            </ScrollView>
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
  tiles: { paddingRight: SPACING.sm },
});
