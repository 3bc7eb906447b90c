import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useState } from 'react';

import { ActionSheet } from '../../components/action-sheet';
import { requestDeletion, requestRename } from '../../components/dialogs';
import { useAsyncAction } from '../../components/use-async-action';
import { MAX_DESIGN_NAME_LENGTH } from '../../core/design/defaults';
import type { DesignSummary } from '../../core/library/types';
import { useLibrary } from '../../storage/library-context';
import { SavedDesignShareSheet } from '../export/saved-design-share-sheet';

interface DesignMenuProps {
  design: DesignSummary;
  onClose: () => void;
}

export function DesignMenu({ design, onClose }: DesignMenuProps): ReactElement {
  const library = useLibrary();
  // ActionSheet closes before it runs an action, and Share needs this component to stay mounted.
  const [openSheet, setOpenSheet] = useState<'actions' | 'share' | null>('actions');
  useEffect(() => {
    if (openSheet === null) onClose();
  }, [onClose, openSheet]);

  const renameAction = useAsyncAction(async () => {
    const name = await requestRename('design', design.name, MAX_DESIGN_NAME_LENGTH);
    if (name !== null) await library.renameDesign(design.id, name);
  }, 'Couldn’t rename the design.');

  const duplicateAction = useAsyncAction(
    () => library.duplicateDesign(design.id),
    'Couldn’t duplicate the design.',
  );

  const deleteAction = useAsyncAction(async () => {
    const isConfirmed = await requestDeletion(
      design.name,
      'The design and its copy of the photo are removed from this app. This can’t be undone.',
    );
    if (isConfirmed) await library.deleteDesign(design.id);
  }, 'Couldn’t delete the design.');

  if (openSheet === 'share') return <SavedDesignShareSheet summary={design} onClose={onClose} />;
  return (
    <ActionSheet
      title={design.name}
      onClose={() => setOpenSheet(null)}
      actions={[
        { label: 'Rename', icon: Pencil, onPress: renameAction.run },
        { label: 'Duplicate', icon: Copy, onPress: duplicateAction.run },
        { label: 'Share', icon: Share, onPress: () => setOpenSheet('share') },
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: deleteAction.run },
      ]}
    />
  );
}
