import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, startTransition, useMemo, useOptimistic } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import type { SheetAction } from '../../components/action-sheet';
import { playSelectionHaptic } from '../../components/haptics';
import { MenuButton } from '../../components/menu-button';
import { SPACING, useThemeColors } from '../../components/theme';
import { showErrorNotice, useAsyncAction } from '../../components/use-async-action';
import { describeColor } from '../../core/color/describe-color';
import { movePaletteColor } from '../../core/library/palette-colors';
import type { Palette, PaletteColor } from '../../core/library/types';
import { useLibrary } from '../../storage/library-context';
import { PaintRow } from '../catalogs/paint-row';

const LONG_PRESS_MILLISECONDS = 350;
/** The pan must start after the row's long press, because its activation cancels the press. */
const PAN_DELAY_MILLISECONDS = LONG_PRESS_MILLISECONDS + 20;

interface PaletteColorRowProps {
  color: PaletteColor;
  actions: readonly SheetAction[];
  onPress: () => void;
}

function PaletteColorRow({ color, actions, onPress }: PaletteColorRowProps): ReactElement {
  const { background } = useThemeColors();
  const startDrag = useReorderableDrag();
  return (
    <View style={[styles.row, { backgroundColor: background }]}>
      <PaintRow
        color={color}
        delayLongPress={LONG_PRESS_MILLISECONDS}
        trailing={<MenuButton title={describeColor(color)} actions={actions} />}
        onPress={onPress}
        onLongPress={() => {
          playSelectionHaptic();
          startDrag();
        }}
      />
    </View>
  );
}

export function PaletteColorList({
  palette,
  onEdit,
}: {
  palette: Palette;
  onEdit: (color: PaletteColor) => void;
}): ReactElement {
  const library = useLibrary();
  // The list needs the new order as the drag ends, before the write does.
  const [colors, showColors] = useOptimistic(palette.colors);
  const listData = useMemo(() => [...colors], [colors]);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MILLISECONDS), []);
  const removal = useAsyncAction(
    (hex: string) => library.removePaletteColor(palette.id, hex),
    'Couldn’t delete the color.',
  );

  function moveColor(sourceIndex: number, targetIndex: number): void {
    const { hex } = colors[sourceIndex];
    startTransition(async () => {
      showColors(movePaletteColor(colors, hex, targetIndex));
      await library
        .movePaletteColor(palette.id, hex, targetIndex)
        .catch((error: unknown) => showErrorNotice(error, 'Couldn’t move the color.'));
    });
  }

  function listActions(color: PaletteColor, index: number): SheetAction[] {
    return [
      { label: 'Edit', icon: Pencil, onPress: () => onEdit(color) },
      ...(index > 0 ? [{ label: 'Move up', icon: ArrowUp, onPress: () => moveColor(index, index - 1) }] : []),
      ...(index < colors.length - 1
        ? [{ label: 'Move down', icon: ArrowDown, onPress: () => moveColor(index, index + 1) }]
        : []),
      { label: 'Delete color', icon: Trash, isDestructive: true, onPress: () => removal.run(color.hex) },
    ];
  }

  return (
    <ReorderableList
      data={listData}
      keyExtractor={({ hex }) => hex}
      // @ts-expect-error The list takes a builder gesture, whose type Gesture Handler 3 renamed to LegacyPanGesture.
      panGesture={panGesture}
      renderItem={({ item, index }) => (
        <PaletteColorRow color={item} actions={listActions(item, index)} onPress={() => onEdit(item)} />
      )}
      onReorder={({ from, to }) => moveColor(from, to)}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.page } });
