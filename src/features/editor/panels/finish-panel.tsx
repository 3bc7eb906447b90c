import { type ReactElement, type RefObject, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { FixedBar } from '../../../components/fixed-bar';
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

export type FinishTab = 'color' | 'texture';

const TABS: readonly { value: FinishTab; label: string }[] = [
  { value: 'color', label: 'Color' },
  { value: 'texture', label: 'Texture' },
];

interface FinishPanelProps extends PanelProps {
  region: Region;
  initialTab: FinishTab;
  chooserRef: RefObject<ColorChooserHandle | null>;
}

/** The finish sheet. It shows the finish of `region` and changes that of every selected region. */
export function FinishPanel({
  region: { finish },
  initialTab,
  chooserRef,
  onClose,
}: FinishPanelProps): ReactElement {
  const colors = useThemeColors();
  const editor = useEditor();
  const regionIds = useEditorState((state) => state.selectedRegionIds);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [tab, setTab] = useState(initialTab);

  function openTab(newTab: FinishTab): void {
    chooserRef.current?.commitTypedText();
    setTab(newTab);
  }

  return (
    <Panel
      heading={<SegmentedControl label="Finish" options={TABS} value={tab} onChange={openTab} />}
      onClose={onClose}
    >
      {tab === 'color' ? (
        <ColorTab ref={chooserRef} color={finish.type === 'color' ? finish.color : null} />
      ) : (
        <TextureTab finish={finish.type === 'texture' ? finish : null} />
      )}
      {!isKeyboardVisible && (
        <FixedBar style={[styles.footer, { borderTopColor: colors.hairline }]}>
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
          <View style={styles.buttons}>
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
        </FixedBar>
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
  buttons: { flexDirection: 'row', gap: SPACING.md },
  textButton: { paddingHorizontal: 0, backgroundColor: 'transparent' },
});
