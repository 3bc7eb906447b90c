import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { MenuButton } from '../../components/menu-button';
import { useAsyncAction } from '../../components/use-async-action';
import type { Palette } from '../../core/library/types';
import { useLibrary } from '../../storage/library-context';
import { requestPaletteDeletion, requestPaletteRename } from './palette-dialogs';

export function PaletteMenu({
  palette,
  onDeleted,
}: {
  palette: Palette;
  onDeleted?: () => void;
}): ReactElement {
  const library = useLibrary();
  const renaming = useAsyncAction(
    () => requestPaletteRename(library, palette),
    'Couldn’t rename the palette.',
  );
  const deletion = useAsyncAction(async () => {
    if (await requestPaletteDeletion(library, palette)) onDeleted?.();
  }, 'Couldn’t delete the palette.');

  return (
    <MenuButton
      title={palette.name}
      actions={[
        { label: 'Rename', icon: Pencil, onPress: renaming.run },
        { label: 'Delete palette', icon: Trash, isDestructive: true, onPress: deletion.run },
      ]}
    />
  );
}
