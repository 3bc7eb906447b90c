import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { requestDeletion, requestRename } from '../../components/dialogs';
import { MenuButton } from '../../components/menu-button';
import { useAsyncAction } from '../../components/use-async-action';
import { MAX_NAME_LENGTH } from '../../core/design/defaults';
import type { Palette } from '../../core/library/types';
import { useLibrary } from '../../storage/library-context';

export function PaletteMenu({
  palette,
  onDeleted,
}: {
  palette: Palette;
  onDeleted?: () => void;
}): ReactElement {
  const library = useLibrary();
  const renameAction = useAsyncAction(async () => {
    const name = await requestRename('palette', palette.name, MAX_NAME_LENGTH);
    if (name !== null) await library.renamePalette(palette.id, name);
  }, 'Couldn’t rename the palette.');
  const deleteAction = useAsyncAction(async () => {
    if (!(await requestDeletion(palette.name, 'Designs that use its colors keep them.'))) return;
    await library.deletePalette(palette.id);
    onDeleted?.();
  }, 'Couldn’t delete the palette.');

  return (
    <MenuButton
      title={palette.name}
      actions={[
        { label: 'Rename', icon: Pencil, onPress: renameAction.run },
        { label: 'Delete palette', icon: Trash, isDestructive: true, onPress: deleteAction.run },
      ]}
    />
  );
}
