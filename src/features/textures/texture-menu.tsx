import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/button';
import { requestDeletion, requestRename } from '../../components/dialogs';
import { MenuButton } from '../../components/menu-button';
import { useAsyncAction } from '../../components/use-async-action';
import { MAX_NAME_LENGTH } from '../../core/design/defaults';
import type { Design } from '../../core/design/types';
import { formatCount } from '../../core/format-count';
import type { UserTexture } from '../../core/library/types';
import { encodeThumbnail } from '../../rendering/encode-thumbnail';
import { runWithScene } from '../../rendering/run-with-scene';
import { useLibrary } from '../../storage/library-context';
import { useTextureSource } from './use-texture-source';

const DELETION_FAILURE_MESSAGE = 'Couldn’t delete the texture.';

function describeUsage(designCount: number): string {
  if (designCount === 0) return 'No design uses this texture.';
  return `This texture is used in ${formatCount(designCount, 'design')}. The walls that have it will go back to their original look.`;
}

export function TextureMenu({ texture }: { texture: UserTexture }): ReactElement {
  const library = useLibrary();
  const { readTexture } = useTextureSource();

  function renderThumbnail(design: Design): Promise<Uint8Array> {
    return runWithScene({ readDesignFile: library.readDesignFile, readTexture }, design, encodeThumbnail);
  }

  const renameAction = useAsyncAction(async () => {
    const name = await requestRename('texture', texture.name, MAX_NAME_LENGTH);
    if (name !== null) await library.renameTexture(texture.id, name);
  }, 'Couldn’t rename the texture.');

  const deleteAction = useAsyncAction(
    () => library.deleteTexture(texture.id, renderThumbnail),
    DELETION_FAILURE_MESSAGE,
  );

  const confirmDeletionAction = useAsyncAction(async () => {
    const message = describeUsage(await library.countDesignsUsingTexture(texture.id));
    if (await requestDeletion(texture.name, message)) await deleteAction.run();
  }, DELETION_FAILURE_MESSAGE);

  if (deleteAction.isRunning) return <IconButton label={`Deleting ${texture.name}`} icon={Trash} isBusy />;
  return (
    <MenuButton
      title={texture.name}
      actions={[
        { label: 'Rename', icon: Pencil, onPress: () => void renameAction.run() },
        {
          label: 'Delete texture',
          icon: Trash,
          isDestructive: true,
          onPress: () => void confirmDeletionAction.run(),
        },
      ]}
    />
  );
}
