import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { Chip } from '../../../components/chip';
import { ChipRow } from '../../../components/chip-row';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { EMPTY_CONTENT } from '../../../core/design/defaults';
import { LIGHT_PREVIEW_LABELS, LIGHT_PREVIEWS, type LightPreview } from '../../../core/paint/light-preview';
import { useEditor, useEditorState } from '../editor-context';
import { ContentSlider } from './content-slider';
import { Panel, type PanelProps } from './panel';
import { useAuxiliaryTool } from './use-auxiliary-tool';

const LIGHT_OPTIONS = LIGHT_PREVIEWS.map((value) => ({ value, label: LIGHT_PREVIEW_LABELS[value] }));

interface LightPanelProps extends PanelProps {
  lightPreview: LightPreview;
  onLightPreviewChange: (lightPreview: LightPreview) => void;
}

export function LightPanel({ lightPreview, onLightPreviewChange, onClose }: LightPanelProps): ReactElement {
  const editor = useEditor();
  const { whitePoint, brightness } = useEditorState(({ history }) => history.present.lighting);
  const isPhoto = useEditorState(({ design }) => design?.sourceType === 'photo');
  const [isPickingWhite, toggleWhitePicker] = useAuxiliaryTool('whitePoint');

  return (
    <Panel heading="Light" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="caption" color="secondaryText">
          Other light is approximate, and isn’t saved or shared.
        </Text>
        <ChipRow
          label="Light preview"
          options={LIGHT_OPTIONS}
          value={lightPreview}
          onChange={onLightPreviewChange}
        />
        <View style={styles.row}>
          <Text variant="caption" color="secondaryText" style={styles.fill}>
            {whitePoint
              ? 'The paint is matched to the white that you tapped.'
              : 'Does the paint look too dark, too light or tinted?'}
          </Text>
          <Button
            variant="plain"
            label="Reset"
            disabled={!whitePoint && brightness === 0}
            onPress={() => editor.updateContent((content) => (content.lighting = EMPTY_CONTENT.lighting))}
            style={styles.textButton}
          />
        </View>
        <View style={styles.row}>
          {isPhoto && (
            <Chip
              role="checkbox"
              label="Match lighting"
              isSelected={isPickingWhite}
              onPress={toggleWhitePicker}
            />
          )}
          <ContentSlider
            isCompact
            label="Brightness"
            value={Math.round(brightness * 100)}
            minimum={-100}
            maximum={100}
            step={5}
            createRecipe={(percent) => (content) => (content.lighting.brightness = percent / 100)}
          />
        </View>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.lg, gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.lg },
  fill: { flex: 1 },
  textButton: { paddingHorizontal: 0 },
});
