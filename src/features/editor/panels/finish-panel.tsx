import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { SegmentedControl } from '../../../components/segmented-control';
import { SPACING, useThemeColors } from '../../../components/theme';
import { useIsKeyboardVisible } from '../../../components/use-is-keyboard-visible';
import { removeFinish, setOpacity } from '../../../core/design/finishes';
import { deleteRegions } from '../../../core/design/regions';
import type { Region } from '../../../core/design/types';
import type { ColorChooserHandle } from '../../color-chooser/color-chooser';
import { useEditor, useEditorState } from '../editor-context';
import { ColorTab } from './color-tab';
import { ContentSlider } from './content-slider';
import { Panel, type PanelProps } from './panel';
import { TextureTab } from './texture-tab';

const TABS = [
  { value: 'color', label: 'Color' },
  { value: 'texture', label: 'Texture' },
];

/** The finish sheet. It shows the finish of `region` and changes that of every selected region. */
export function FinishPanel({ region: { finish }, onClose }: PanelProps & { region: Region }): ReactElement {
  const colors = useThemeColors();
  const editor = useEditor();
  const regionIds = useEditorState((state) => state.selectedRegionIds);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [tab, setTab] = useState(finish.type === 'texture' ? 'texture' : 'color');
  const chooserRef = useRef<ColorChooserHandle>(null);

  // A field that is unmounted while it has focus gets no blur event, which would lose its text.
  function closePanel(): void {
    chooserRef.current?.commitColor();
    onClose();
  }

  return (
    <Panel
      heading={<SegmentedControl label="Finish" options={TABS} value={tab} onChange={setTab} />}
      onClose={closePanel}
    >
      {tab === 'color' ? (
        <ColorTab ref={chooserRef} color={finish.type === 'color' ? finish.color : null} />
      ) : (
        <TextureTab finish={finish.type === 'texture' ? finish : null} />
      )}
      {!isKeyboardVisible && (
        <View style={[styles.footer, { borderTopColor: colors.hairline }]}>
          {finish.type !== 'none' && (
            <ContentSlider
              isCompact
              label="Opacity"
              unit="%"
              value={finish.opacity}
              minimum={0}
              maximum={100}
              createRecipe={(opacity) => setOpacity(regionIds, opacity)}
            />
          )}
          <Button
            variant="plain"
            label="Remove paint"
            disabled={finish.type === 'none'}
            onPress={() => editor.updateContent(removeFinish(regionIds))}
            style={styles.textButton}
          />
          <Button
            variant="danger"
            label="Delete region"
            onPress={() => {
              onClose();
              editor.updateContent(deleteRegions(regionIds));
            }}
            style={styles.textButton}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  textButton: { paddingHorizontal: 0, backgroundColor: 'transparent' },
});
