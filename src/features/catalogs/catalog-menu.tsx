import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { requestDeletion, requestRename } from '../../components/dialogs';
import { MenuButton } from '../../components/menu-button';
import { useAsyncAction } from '../../components/use-async-action';
import { MAX_NAME_LENGTH } from '../../core/design/defaults';
import type { ColorCatalog } from '../../core/library/types';
import { useLibrary } from '../../storage/library-context';
import { releaseCatalogIndex } from './use-indexed-catalogs';

export function CatalogMenu({ catalog }: { catalog: ColorCatalog }): ReactElement {
  const library = useLibrary();
  const renameAction = useAsyncAction(async () => {
    const name = await requestRename('catalog', catalog.name, MAX_NAME_LENGTH);
    if (name !== null) await library.renameCatalog(catalog.id, name);
  }, 'Couldn’t rename the catalog.');
  const deleteAction = useAsyncAction(async () => {
    const message = 'Colors in your palettes and designs keep their names and codes.';
    if (!(await requestDeletion(catalog.name, message))) return;
    await library.deleteCatalog(catalog.id);
    releaseCatalogIndex(catalog.id);
  }, 'Couldn’t delete the catalog.');

  return (
    <MenuButton
      title={catalog.name}
      actions={[
        { label: 'Rename', icon: Pencil, onPress: renameAction.run },
        { label: 'Delete catalog', icon: Trash, isDestructive: true, onPress: deleteAction.run },
      ]}
    />
  );
}
