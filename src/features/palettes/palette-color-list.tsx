import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, startTransition, useMemo, useOptimistic } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SheetAction } from '../../components/action-sheet';
import { MenuButton } from '../../components/menu-button';
import { showErrorNotice } from '../../components/notices';
import { ReorderHandle, ReorderList } from '../../components/reorder-list';
import { SPACING, useThemeColors } from '../../components/theme';
import { useAsyncAction } from '../../components/use-async-action';
import { describeColor } from '../../core/color/describe-color';
import { movePaletteColor } from '../../core/library/palette-colors';
import type { Palette, PaletteColor } from '../../core/library/types';
import { useLibrary } from '../../storage/library-context';
import { PaintRow } from '../catalogs/paint-row';

interface PaletteColorRowProps {
  color: PaletteColor;
  actions: readonly SheetAction[];
  onPress: () => void;
}

function PaletteColorRow({ color, actions, onPress }: PaletteColorRowProps): ReactElement {
  const { background } = useThemeColors();
  const name = describeColor(color);
  return (
    <View style={[styles.row, { backgroundColor: background }]}>
      <PaintRow
        color={color}
        trailing={
          <>
            <MenuButton title={name} actions={actions} />
            <ReorderHandle label={`Drag ${name}`} />
          </>
        }
        onPress={onPress}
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
  const removeAction = useAsyncAction(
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
      { label: 'Delete color', icon: Trash, isDestructive: true, onPress: () => removeAction.run(color.hex) },
    ];
  }

  return (
    <ReorderList
      data={listData}
      keyExtractor={({ hex }) => hex}
      renderItem={({ item, index }) => (
        <PaletteColorRow color={item} actions={listActions(item, index)} onPress={() => onEdit(item)} />
      )}
      onReorder={({ from, to }) => moveColor(from, to)}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: SPACING.page, paddingRight: SPACING.sm } });
