import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/button';
import { Chip } from '../../../components/chip';
import { FixedBar } from '../../../components/fixed-bar';
import { Slider } from '../../../components/slider';
import { Text } from '../../../components/text';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, SPACING, TYPOGRAPHY } from '../../../components/theme';
import { useWindowLayout } from '../../../components/use-window-layout';
import { getLastRequest } from '../../../core/design/masks';
import type { SelectionRequest } from '../../../core/design/types';
import { resolveMarkingMode } from '../../../core/tools/marking';
import { getRequestStrength } from '../../../core/tools/selection-tool';
import type { MarkingMode } from '../../../core/tools/types';
import { useEditorState } from '../editor-context';
import { getActiveRegion } from '../editor-store';
import { useSession, useToolState } from '../session/session-context';
import { hasOpenPolygon } from '../session/tool-controller';
import { useAuxiliaryTool } from './use-auxiliary-tool';

const MARKING_MODES: readonly { mode: MarkingMode; label: string }[] = [
  { mode: 'new', label: 'New' },
  { mode: 'add', label: 'Add' },
  { mode: 'subtract', label: 'Subtract' },
];

const SELECTION_HINTS: Record<SelectionRequest['tool'], Record<MarkingMode, string>> = {
  smart: {
    new: 'Tap a wall to select it.',
    add: 'Tap or scribble to add more wall.',
    subtract: 'Tap or scribble on what isn’t wall.',
  },
  quick: {
    new: 'Tap an area of one color.',
    add: 'Tap to add a similar color.',
    subtract: 'Tap to remove a similar color.',
  },
};
const NEXT_WALL_HINT = 'Tap another wall, or fix this one with Add or Subtract.';
const TAPE_HINT = 'Drag where the wall ends. Tap a tape to peel it off.';

/** The rows keep their height when a control appears, so the photo never moves under a finger. */
function OptionRows({
  hint,
  toggle,
  children,
}: {
  hint: string;
  toggle?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <FixedBar style={styles.rows}>
      <View style={[styles.row, hasLargeText && styles.largeHintRow]}>
        <Text variant="caption" color="secondaryText" style={styles.hint}>
          {hint}
        </Text>
        {toggle}
      </View>
      {children && <View style={styles.row}>{children}</View>}
    </FixedBar>
  );
}

function useMarkingMode(): MarkingMode {
  return resolveMarkingMode(
    useToolState(({ options }) => options.markingMode),
    useEditorState(getActiveRegion),
  );
}

function MarkingModes(): ReactElement {
  const { tools } = useSession();
  const markingMode = useMarkingMode();
  const hasActiveRegion = useEditorState((state) => getActiveRegion(state)?.visible === true);
  const isTaping = useToolState(({ auxiliaryToolId }) => auxiliaryToolId === 'barrier');
  return (
    <View role="radiogroup" aria-label="Marking mode" style={styles.chips}>
      {MARKING_MODES.map(({ mode, label }) => (
        <Chip
          key={mode}
          label={label}
          isSelected={mode === markingMode && !isTaping}
          disabled={mode !== 'new' && !hasActiveRegion}
          onPress={() => {
            tools.setOptions({ markingMode: mode });
            tools.setAuxiliaryTool(null);
          }}
        />
      ))}
    </View>
  );
}

function SelectionOptions({ tool }: { tool: SelectionRequest['tool'] }): ReactElement {
  const { tools } = useSession();
  const markingMode = useMarkingMode();
  const [isTaping, toggleTape] = useAuxiliaryTool('barrier');
  const defaultStrength = useToolState(({ options }) =>
    tool === 'quick' ? options.tolerance : options.selectionThreshold,
  );
  const region = useEditorState(getActiveRegion);
  const request = region && getLastRequest(region.mask);
  const hint = region && markingMode === 'new' ? NEXT_WALL_HINT : SELECTION_HINTS[tool][markingMode];
  return (
    <OptionRows
      hint={isTaping ? TAPE_HINT : hint}
      toggle={<Chip role="checkbox" label="Masking tape" isSelected={isTaping} onPress={toggleTape} />}
    >
      <MarkingModes />
      <Slider
        key={tool}
        isCompact
        label={tool === 'quick' ? 'Tolerance' : 'Spread'}
        value={request?.tool === tool ? getRequestStrength(request) : defaultStrength}
        minimum={0}
        maximum={100}
        onPreview={(value) => tools.adjustSelection(tool, value, true)}
        onChange={(value) => tools.adjustSelection(tool, value, false)}
      />
    </OptionRows>
  );
}

function DeletePointButton({ toolId }: { toolId: 'polygon' | 'move' }): ReactElement | null {
  const { tools } = useSession();
  const hasSelectedVertex = useToolState(({ guide }) => typeof guide.selectedHandleIndex === 'number');
  return hasSelectedVertex ? (
    <Button
      variant="plain"
      label="Delete point"
      onPress={() => tools.deleteSelectedVertex(toolId)}
      style={styles.textButton}
    />
  ) : null;
}

function PolygonOptions(): ReactElement {
  const { tools } = useSession();
  const isOpen = useToolState(hasOpenPolygon);
  return (
    <OptionRows hint="Tap each corner of the wall." toggle={<DeletePointButton toolId="polygon" />}>
      <MarkingModes />
      <Button
        variant="primary"
        label="Done"
        disabled={!isOpen}
        onPress={() => tools.closePolygon()}
        style={styles.doneButton}
      />
    </OptionRows>
  );
}

function EraserOptions(): ReactElement {
  const { tools } = useSession();
  const { brushOperation, brushSize, staysInsideEdges } = useToolState(({ options }) => options);
  return (
    <OptionRows
      hint={brushOperation === 'add' ? 'Drag over spots that were missed.' : 'Drag over what isn’t wall.'}
      toggle={
        <Chip
          role="checkbox"
          label="Stay inside edges"
          isSelected={staysInsideEdges}
          onPress={() => tools.setOptions({ staysInsideEdges: !staysInsideEdges })}
        />
      }
    >
      <View role="radiogroup" aria-label="Eraser mode" style={styles.chips}>
        <Chip
          label="Erase"
          isSelected={brushOperation === 'subtract'}
          onPress={() => tools.setOptions({ brushOperation: 'subtract' })}
        />
        <Chip
          label="Brush"
          isSelected={brushOperation === 'add'}
          onPress={() => tools.setOptions({ brushOperation: 'add' })}
        />
      </View>
      <Slider
        isCompact
        label="Size"
        value={brushSize}
        minimum={4}
        maximum={80}
        onChange={(value) => tools.setOptions({ brushSize: value })}
      />
    </OptionRows>
  );
}

/** The hint and the options of the active tool. */
export const ToolOptions = memo(function ToolOptions(): ReactElement {
  const toolId = useToolState((state) => state.toolId);
  switch (toolId) {
    case 'smart':
    case 'quick':
      return <SelectionOptions tool={toolId} />;
    case 'polygon':
      return <PolygonOptions />;
    case 'lasso':
      return (
        <OptionRows hint="Draw around the wall, then let go.">
          <MarkingModes />
        </OptionRows>
      );
    case 'eraser':
      return <EraserOptions />;
    case 'move':
      return <OptionRows hint="Tap a surface to select it." toggle={<DeletePointButton toolId="move" />} />;
  }
});

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
  },
  largeHintRow: { minHeight: 3 * TYPOGRAPHY.caption.lineHeight * MAX_FONT_SCALE.bar },
  hint: { flex: 1, minWidth: 140 },
  chips: { flexDirection: 'row', gap: SPACING.xs },
  textButton: { paddingHorizontal: 0 },
  doneButton: { minWidth: 88 },
});
