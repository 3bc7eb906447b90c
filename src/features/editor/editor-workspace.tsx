import { useIsFocused } from 'expo-router';
import { type ReactElement, type RefObject, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SIDE_PANEL_WIDTH, useThemeColors } from '../../components/theme';
import { useHardwareBack } from '../../components/use-hardware-back';
import { useLayoutSize } from '../../components/use-layout-size';
import { useWindowLayout } from '../../components/use-window-layout';
import type { Design } from '../../core/design/types';
import type { LightPreview } from '../../core/paint/light-preview';
import type { ColorChooserHandle } from '../color-chooser/color-chooser';
import { OptionsPanel } from '../compare/options-panel';
import { CanvasCaption } from './canvas/canvas-caption';
import { DesignCanvas } from './canvas/design-canvas';
import { useEditor, useEditorState } from './editor-context';
import { getActiveRegion } from './editor-store';
import { ColorStrip } from './panels/color-strip';
import { FinishPanel } from './panels/finish-panel';
import { LightPanel } from './panels/light-panel';
import { RegionList } from './panels/region-list';
import { RegionPanel } from './panels/region-panel';
import { ToolBar } from './panels/tool-bar';
import { ToolOptions } from './panels/tool-options';
import { usePanelNavigation } from './panels/use-panel-navigation';
import { type PanelId, ViewBar } from './panels/view-bar';

/** Under the canvas, at the default text size. */
const PANEL_HEIGHTS: Record<PanelId, number> = { finish: 380, regions: 350, light: 224, options: 286 };
/** A fraction of the window's height, at the default text size. */
const MAX_PANEL_HEIGHT_RATIO = 0.5;

interface EditorWorkspaceProps {
  design: Design;
  chooserRef: RefObject<ColorChooserHandle | null>;
  onLeavePanel: () => void;
}

/** The canvas and, under or beside it, the tools or one panel. */
export function EditorWorkspace({
  design: latestDesign,
  chooserRef,
  onLeavePanel,
}: EditorWorkspaceProps): ReactElement {
  // Edits made on a screen above the editor are drawn when the user returns.
  const isFocused = useIsFocused();
  const [design, setDesign] = useState(latestDesign);
  if (isFocused && design !== latestDesign) setDesign(latestDesign);
  const colors = useThemeColors();
  const editor = useEditor();
  const { height, fontScale, hasSidePanel, hasTallSidePanel, isShort } = useWindowLayout();
  const activeRegion = useEditorState(getActiveRegion);
  const [viewportSize, handleLayout] = useLayoutSize();
  const { panelId, finishTab, openPanel, openFinishPanel, closePanel } = usePanelNavigation(
    activeRegion !== null,
    onLeavePanel,
  );
  const [lightPreview, setLightPreview] = useState<LightPreview>('photographed');
  // "Before" ends with the next edit, whose result would otherwise be hidden.
  const [designAtBefore, setDesignAtBefore] = useState<Design | null>(null);
  const showsOriginal = designAtBefore === design;
  const showResult = useCallback(() => setDesignAtBefore(null), []);
  const toggleOriginal = useCallback(() => {
    const currentDesign = editor.state.getState().design;
    setDesignAtBefore((shownDesign) => (shownDesign === currentDesign ? null : currentDesign));
  }, [editor]);

  useHardwareBack(isFocused && panelId !== null, closePanel);

  const bottomPanelStyle = panelId && {
    height: Math.min(PANEL_HEIGHTS[panelId], height * MAX_PANEL_HEIGHT_RATIO) * Math.cbrt(fontScale),
  };
  // On a small phone, the photo needs the bar's space while the user judges a finish.
  const showsViewBar = panelId !== 'finish' || hasSidePanel || !isShort;
  return (
    <View style={[styles.fill, hasSidePanel && styles.row]}>
      <View style={[styles.fill, { backgroundColor: colors.canvas }]}>
        <View onLayout={handleLayout} style={styles.fill}>
          {viewportSize && (
            <DesignCanvas
              design={design}
              viewportSize={viewportSize}
              showsOriginal={showsOriginal}
              lightPreview={lightPreview}
              onToolUse={showResult}
            />
          )}
          <CanvasCaption lightPreview={lightPreview} />
        </View>
        {showsViewBar && (
          <ViewBar
            panelId={panelId}
            showsOriginal={showsOriginal}
            onPanelChange={openPanel}
            onToggleOriginal={toggleOriginal}
          />
        )}
      </View>
      <View style={hasSidePanel ? styles.sidePanel : [styles.bottomPanel, bottomPanelStyle]}>
        {panelId === 'finish' && activeRegion && (
          <FinishPanel
            region={activeRegion}
            initialTab={finishTab}
            chooserRef={chooserRef}
            onClose={closePanel}
          />
        )}
        {panelId === 'regions' && <RegionPanel onOpenFinishPanel={openFinishPanel} onClose={closePanel} />}
        {panelId === 'light' && (
          <LightPanel
            lightPreview={lightPreview}
            onLightPreviewChange={setLightPreview}
            onClose={closePanel}
          />
        )}
        {panelId === 'options' && (
          <OptionsPanel content={design.content} onOpenFinishPanel={openFinishPanel} onClose={closePanel} />
        )}
        {panelId === null && (
          <>
            {hasTallSidePanel && <RegionList />}
            <ScrollView
              alwaysBounceVertical={false}
              style={hasTallSidePanel && styles.toolsUnderList}
              contentContainerStyle={styles.toolPanel}
            >
              <ColorStrip onOpenFinishPanel={openFinishPanel} />
              <ToolOptions />
            </ScrollView>
            <ToolBar />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  bottomPanel: { maxHeight: '72%' },
  toolsUnderList: { flexGrow: 0 },
  toolPanel: { flexGrow: 1, justifyContent: 'space-between', overflow: 'hidden' },
});
