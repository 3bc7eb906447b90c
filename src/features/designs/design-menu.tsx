import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionSheet } from '../../components/action-sheet';
import { requestConfirmation, requestName } from '../../components/dialogs';
import { useAsyncAction } from '../../components/use-async-action';
import { MAX_DESIGN_NAME_LENGTH } from '../../core/design/defaults';
import type { DesignSummary } from '../../core/library/types';
import { useLibrary } from '../../storage/library-context';

interface DesignMenuProps {
  design: DesignSummary;
  onClose: () => void;
}

export function DesignMenu({ design, onClose }: DesignMenuProps): ReactElement {
  const library = useLibrary();

  const rename = useAsyncAction(async () => {
    const name = await requestName({
      title: 'Rename design',
      confirmLabel: 'Rename',
      initialName: design.name,
      maxLength: MAX_DESIGN_NAME_LENGTH,
    });
    if (name !== null) await library.renameDesign(design.id, name);
  }, 'Couldn’t rename the design.');

  const duplicate = useAsyncAction(
    () => library.duplicateDesign(design.id),
    'Couldn’t duplicate the design.',
  );

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${design.name}”?`,
      message: 'The design and its copy of the photo are removed from this app. This can’t be undone.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) await library.deleteDesign(design.id);
  }, 'Couldn’t delete the design.');

  return (
    <ActionSheet
      title={design.name}
      onClose={onClose}
      actions={[
        { label: 'Rename', icon: Pencil, onPress: rename.run },
        { label: 'Duplicate', icon: Copy, onPress: duplicate.run },
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: deletion.run },
      ]}
    />
  );
}
