import { useIsFocused } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useThemeColors } from '../../components/theme';
import { useHardwareBack } from '../../components/use-hardware-back';
import { useLayoutSize } from '../../components/use-layout-size';
import type { Design } from '../../core/design/types';
import type { LightPreview } from '../../core/paint/light-preview';
import { OptionsPanel } from '../compare/options-panel';
import { CanvasCaption } from './canvas/canvas-caption';
import { DesignCanvas } from './canvas/design-canvas';
import { useEditorState } from './editor-context';
import { getActiveRegion } from './editor-store';
import { ColorStrip } from './panels/color-strip';
import { FinishPanel } from './panels/finish-panel';
import { LightPanel } from './panels/light-panel';
import { RegionPanel } from './panels/region-panel';
import { ToolBar } from './panels/tool-bar';
import { ToolOptions } from './panels/tool-options';
import { type PanelId, ViewBar } from './panels/view-bar';

const SIDE_PANEL_WIDTH = 380;
/** Under the canvas, at the default text size. */
const PANEL_HEIGHTS: Record<PanelId, number> = { finish: 350, regions: 280, light: 224, options: 270 };

/** The canvas and, under or beside it, the tools or one panel. */
export function EditorWorkspace({ design: latestDesign }: { design: Design }): ReactElement {
  // Edits made on a screen above the editor are drawn when the user returns.
  const isFocused = useIsFocused();
  const [design, setDesign] = useState(latestDesign);
  if (isFocused && design !== latestDesign) setDesign(latestDesign);
  const colors = useThemeColors();
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  const activeRegion = useEditorState(getActiveRegion);
  const [viewportSize, handleLayout] = useLayoutSize();
  const [requestedPanelId, setPanelId] = useState<PanelId | null>(null);
  const panelId = requestedPanelId === 'finish' && !activeRegion ? null : requestedPanelId;
  if (panelId !== requestedPanelId) setPanelId(panelId);
  const [lightPreview, setLightPreview] = useState<LightPreview>('photographed');
  // "Before" ends with the next edit, whose result would otherwise be hidden.
  const [designAtBefore, setDesignAtBefore] = useState<Design | null>(null);
  const showsOriginal = designAtBefore === design;
  const showResult = useCallback(() => setDesignAtBefore(null), []);

  const closePanel = (): void => setPanelId(null);
  useHardwareBack(isFocused && panelId !== null, closePanel);

  const bottomPanelStyle = panelId && { height: PANEL_HEIGHTS[panelId] * Math.sqrt(fontScale) };
  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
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
        <ViewBar
          panelId={panelId}
          showsOriginal={showsOriginal}
          onPanelChange={setPanelId}
          onToggleOriginal={() => setDesignAtBefore(showsOriginal ? null : design)}
        />
      </View>
      <View style={isLandscape ? styles.sidePanel : [styles.bottomPanel, bottomPanelStyle]}>
        {panelId === 'finish' && activeRegion && <FinishPanel region={activeRegion} onClose={closePanel} />}
        {panelId === 'regions' && <RegionPanel onClose={closePanel} />}
        {panelId === 'light' && (
          <LightPanel
            lightPreview={lightPreview}
            onLightPreviewChange={setLightPreview}
            onClose={closePanel}
          />
        )}
        {panelId === 'options' && (
          <OptionsPanel
            content={design.content}
            onOpenFinishPanel={() => setPanelId('finish')}
            onClose={closePanel}
          />
        )}
        {panelId === null && (
          <>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.toolPanel}>
              <ColorStrip
                isGrid={isLandscape && height > 600}
                onOpenFinishPanel={() => setPanelId('finish')}
              />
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
  toolPanel: { flexGrow: 1, justifyContent: 'space-between', overflow: 'hidden' },
});
