import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/chip';
import { SPACING } from '../../../components/theme';
import { setTexture, setTextureLayout } from '../../../core/design/finishes';
import type { TextureFinish } from '../../../core/design/types';
import { TextureBrowser } from '../../textures/texture-browser';
import { useEditor, useEditorState } from '../editor-context';
import { ContentSlider } from './content-slider';
import { useAuxiliaryTool } from './use-auxiliary-tool';

function TextureLayout({
  finish,
  regionIds,
}: {
  finish: TextureFinish;
  regionIds: readonly string[];
}): ReactElement {
  const [isPerspectiveActive, togglePerspective] = useAuxiliaryTool('perspective');
  return (
    <View style={styles.layout}>
      <ContentSlider
        isCompact
        label="Scale"
        unit="%"
        value={finish.scale}
        minimum={25}
        maximum={400}
        step={5}
        createRecipe={(scale) => setTextureLayout(regionIds, { scale })}
      />
      <ContentSlider
        isCompact
        label="Rotation"
        unit="°"
        value={finish.rotation}
        minimum={-90}
        maximum={90}
        step={5}
        createRecipe={(rotation) => setTextureLayout(regionIds, { rotation })}
      />
      <Chip
        role="checkbox"
        label="Perspective"
        isSelected={isPerspectiveActive}
        onPress={togglePerspective}
      />
    </View>
  );
}

export function TextureTab({ finish }: { finish: TextureFinish | null }): ReactElement {
  const editor = useEditor();
  const regionIds = useEditorState((state) => state.selectedRegionIds);
  return (
    <ScrollView>
      <TextureBrowser
        selectedTextureId={finish?.textureId ?? null}
        onSelect={(textureId) => editor.updateContent(setTexture(regionIds, textureId))}
      />
      {finish && <TextureLayout finish={finish} regionIds={regionIds} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  layout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.md,
  },
});
