import { requestName } from '../../components/dialogs';
import { playSuccessHaptic } from '../../components/haptics';
import { showNotice } from '../../components/notices';
import { type AsyncAction, useAsyncAction } from '../../components/use-async-action';
import { MAX_DESIGN_NAME_LENGTH } from '../../core/design/defaults';
import { useLibrary } from '../../storage/library-context';
import { useEditor } from './editor-context';
import { hasUnsavedChanges } from './editor-store';
import { useSession } from './session/session-context';

const LOW_STORAGE_WARNING = 'Storage is almost full: less than 50 MB is left.';

/** Saves the open design. The first save asks for its name. */
export function useSaveDesign(): AsyncAction<[]> {
  const editor = useEditor();
  const library = useLibrary();
  const session = useSession();

  return useAsyncAction(async () => {
    await session.tools.waitUntilIdle();
    const state = editor.state.getState();
    const { design, isSaved } = state;
    if (!design) return;
    if (isSaved && !hasUnsavedChanges(state)) {
      showNotice('Saved');
      return;
    }
    const name = isSaved
      ? design.name
      : await requestName({
          title: 'Name this design',
          confirmLabel: 'Save',
          initialName: design.name,
          maxLength: MAX_DESIGN_NAME_LENGTH,
        });
    if (name === null) return;
    const isStorageLow = await library.isStorageLow();
    if (isStorageLow) showNotice(LOW_STORAGE_WARNING);
    await session.saveDesign(name);
    playSuccessHaptic();
    showNotice(isStorageLow ? `Saved. ${LOW_STORAGE_WARNING}` : 'Saved');
  }, 'Couldn’t save. Your changes are still here.');
}
