import { router } from 'expo-router';
import { useState } from 'react';

import { type AsyncAction, useAsyncAction } from '../../components/use-async-action';
import { useLibrary } from '../../storage/library-context';
import { useEditor } from '../editor/editor-context';

/** Opens the newest state of a design: the one in memory, else its draft, else its saved version. */
export function useOpenDesign(): AsyncAction<[designId: string]> {
  const editor = useEditor();
  const library = useLibrary();
  const action = useAsyncAction(async (designId: string) => {
    if (editor.state.getState().design?.id !== designId) {
      const draft = await library.loadDraft(designId);
      if (draft) editor.openDesign(draft.design, { isSaved: draft.isSaved, isDraft: true });
      else editor.openDesign(await library.loadDesign(designId), { isSaved: true });
    }
    router.navigate('/editor');
  }, 'Can’t open this design.');
  // Memoized tiles need a stable `run`. The editor and the library last as long as the app.
  const [run] = useState(() => action.run);
  return { ...action, run };
}
