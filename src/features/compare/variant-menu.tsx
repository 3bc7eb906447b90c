import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionSheet } from '../../components/action-sheet';
import { requestRename } from '../../components/dialogs';
import { showNotice } from '../../components/notices';
import { MAX_NAME_LENGTH } from '../../core/design/defaults';
import type { FinishVariant } from '../../core/design/types';
import { deleteVariant, renameVariant } from '../../core/design/variants';
import { useEditor } from '../editor/editor-context';

export function VariantMenu({
  variant,
  onClose,
}: {
  variant: FinishVariant;
  onClose: () => void;
}): ReactElement {
  const editor = useEditor();

  async function handleRename(): Promise<void> {
    const name = await requestRename('option', variant.name, MAX_NAME_LENGTH);
    if (name !== null) editor.updateContent(renameVariant(variant.id, name));
  }

  function handleDelete(): void {
    editor.updateContent(deleteVariant(variant.id));
    showNotice(`Deleted “${variant.name}”. Undo brings it back.`);
  }

  return (
    <ActionSheet
      title={variant.name}
      onClose={onClose}
      actions={[
        { label: 'Rename', icon: Pencil, onPress: handleRename },
        { label: 'Delete option', icon: Trash, isDestructive: true, onPress: handleDelete },
      ]}
    />
  );
}
