import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '../../../components/action-sheet';
import { requestRename } from '../../../components/dialogs';
import { MAX_NAME_LENGTH } from '../../../core/design/defaults';
import { deleteRegions, moveRegion, updateRegions } from '../../../core/design/regions';
import type { Region } from '../../../core/design/types';
import { useEditor, useEditorState } from '../editor-context';

export function RegionMenu({ region, onClose }: { region: Region; onClose: () => void }): ReactElement {
  const editor = useEditor();
  const regions = useEditorState(({ history }) => history.present.regions);
  const index = regions.indexOf(region);

  async function renameRegion(): Promise<void> {
    const name = await requestRename('region', region.name, MAX_NAME_LENGTH);
    if (name !== null) editor.updateContent(updateRegions([region.id], (draft) => (draft.name = name)));
  }

  const actions: SheetAction[] = [{ label: 'Rename', icon: Pencil, onPress: renameRegion }];
  if (index > 0)
    actions.push({
      label: 'Move up',
      icon: ArrowUp,
      onPress: () => editor.updateContent(moveRegion(index, index - 1)),
    });
  if (index < regions.length - 1) {
    actions.push({
      label: 'Move down',
      detail: 'Where regions overlap, the lower one shows.',
      icon: ArrowDown,
      onPress: () => editor.updateContent(moveRegion(index, index + 1)),
    });
  }
  actions.push({
    label: 'Delete region',
    icon: Trash,
    isDestructive: true,
    onPress: () => editor.updateContent(deleteRegions([region.id])),
  });
  return <ActionSheet title={region.name} actions={actions} onClose={onClose} />;
}
