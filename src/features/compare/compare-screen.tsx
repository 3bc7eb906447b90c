import Columns from 'lucide-react-native/icons/columns-2';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { FixedBar } from '../../components/fixed-bar';
import { navigateBack, Screen } from '../../components/screen';
import { SegmentedControl } from '../../components/segmented-control';
import { SIDE_PANEL_WIDTH, SPACING, useThemeColors } from '../../components/theme';
import { useAsyncAction } from '../../components/use-async-action';
import { useLayoutSize } from '../../components/use-layout-size';
import { useWindowLayout } from '../../components/use-window-layout';
import type { Design } from '../../core/design/types';
import { FITTED_CAMERA } from '../../core/geometry/viewport';
import {
  chooseInitialIds,
  describeMaterials,
  listCandidates,
  MIN_COMPARED_COUNT,
} from '../../core/handover/comparison';
import { usePlatform } from '../../platform/platform-context';
import { renderComparison } from '../../rendering/export/comparison-sheet';
import { useLibrary } from '../../storage/library-context';
import { useSession } from '../editor/session/session-context';
import { SessionGate } from '../editor/session-gate';
import { loadPrintFonts } from '../export/print-fonts';
import { SHARE_FAILURE_MESSAGE, shareImage } from '../export/share-image';
import { useTextureNames } from '../textures/use-textures';
import { GridPicker, PairPicker } from './candidate-pickers';
import { ComparisonGrid } from './comparison-grid';
import { DividedComparison } from './divided-comparison';

const MODES = {
  grid: { ComparisonView: ComparisonGrid, Picker: GridPicker },
  divider: { ComparisonView: DividedComparison, Picker: PairPicker },
};
const MODE_OPTIONS = [
  { value: 'grid', label: 'Side by side' },
  { value: 'divider', label: 'Divider' },
] as const;

function Comparison({ design: { name, content, width, height } }: { design: Design }): ReactElement {
  const colors = useThemeColors();
  const library = useLibrary();
  const platform = usePlatform();
  const { loader } = useSession();
  const getTextureName = useTextureNames();
  const { hasSidePanel } = useWindowLayout();
  const [bounds, handleLayout] = useLayoutSize();
  const camera = useSharedValue(FITTED_CAMERA);
  const [settledCamera, setSettledCamera] = useState(FITTED_CAMERA);

  const allCandidates = useMemo(() => listCandidates(content), [content]);
  const [mode, setMode] = useState<keyof typeof MODES>('grid');
  const [gridIds, setGridIds] = useState<readonly string[]>(() => chooseInitialIds(allCandidates));
  // Until the user picks a side, the divider shows two of the grid's candidates.
  const [pairIds, setPairIds] = useState<readonly string[] | null>(null);
  const selectedIds = useMemo(
    () => (mode === 'grid' ? gridIds : (pairIds ?? gridIds.slice(-2))),
    [gridIds, mode, pairIds],
  );
  const candidates = useMemo(
    () => selectedIds.flatMap((selectedId) => allCandidates.filter(({ id }) => id === selectedId)),
    [allCandidates, selectedIds],
  );

  const shareAction = useAsyncAction(
    () =>
      shareImage(library, { designName: name, subject: 'options' }, async () =>
        renderComparison(loader, await loadPrintFonts(platform), {
          title: name,
          candidates: candidates.map((candidate) => ({
            ...candidate,
            details: describeMaterials(candidate, getTextureName),
          })),
        }),
      ),
    SHARE_FAILURE_MESSAGE,
  );

  const { ComparisonView, Picker } = MODES[mode];
  return (
    <Screen
      title="Compare"
      actions={
        <Button
          variant="accent"
          label="Share"
          icon={Share}
          isBusy={shareAction.isRunning}
          onPress={() => shareAction.run()}
        />
      }
    >
      <View style={[styles.fill, hasSidePanel && styles.row]}>
        <View onLayout={handleLayout} style={[styles.stage, { backgroundColor: colors.canvas }]}>
          {bounds && (
            <ComparisonView
              candidates={candidates}
              imageSize={{ width, height }}
              bounds={bounds}
              camera={camera}
              settledCamera={settledCamera}
              onCameraSettle={setSettledCamera}
            />
          )}
        </View>
        <ScrollView alwaysBounceVertical={false} style={hasSidePanel ? styles.sidePanel : styles.bottomPanel}>
          <FixedBar style={styles.controls}>
            <SegmentedControl label="Layout" options={MODE_OPTIONS} value={mode} onChange={setMode} />
            <Picker
              candidates={allCandidates}
              selectedIds={selectedIds}
              onChange={mode === 'grid' ? setGridIds : setPairIds}
            />
          </FixedBar>
        </ScrollView>
      </View>
    </Screen>
  );
}

export function CompareScreen(): ReactElement {
  return (
    <SessionGate>
      {(design) =>
        listCandidates(design.content).length >= MIN_COMPARED_COUNT ? (
          <Comparison design={design} />
        ) : (
          <Screen title="Compare">
            <EmptyState
              icon={Columns}
              title="Nothing to compare yet"
              message="Paint a wall and save the look as an option."
            >
              <Button variant="primary" label="Back to the design" onPress={navigateBack} />
            </EmptyState>
          </Screen>
        )
      }
    </SessionGate>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH, maxWidth: '30%' },
  bottomPanel: { flexGrow: 0, maxHeight: '28%' },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.page, paddingBottom: SPACING.sm },
});
