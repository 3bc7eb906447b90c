import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { DesignDraft } from '../../core/library/types';
import { useLibrary } from '../../storage/library-context';
import { useEditor } from '../editor/editor-context';
import { hasUnsavedChanges } from '../editor/editor-store';

/**
 * Returns the unsaved work that Home offers to continue, and the function that lists it again.
 * Returning to Home closes the editor's design, unless an error left it with unsaved changes.
 */
export function useDrafts(): [readonly DesignDraft[], () => void] {
  const editor = useEditor();
  const library = useLibrary();
  const [drafts, setDrafts] = useState<readonly DesignDraft[]>([]);

  const refreshDrafts = useCallback(() => {
    library.listDrafts().then((storedDrafts) => {
      const { design, isSaved } = editor.state.getState();
      const openDrafts = design && hasUnsavedChanges(editor.state.getState()) ? [{ design, isSaved }] : [];
      setDrafts([...openDrafts, ...storedDrafts.filter((draft) => draft.design.id !== design?.id)]);
    }, console.warn);
  }, [editor, library]);

  useFocusEffect(
    useCallback(() => {
      const state = editor.state.getState();
      if (state.design && !hasUnsavedChanges(state)) {
        editor.closeDesign();
        library.discardDraft(state.design.id).catch(console.warn);
      }
      refreshDrafts();
      return library.designs.subscribe(refreshDrafts);
    }, [editor, library, refreshDrafts]),
  );

  return [drafts, refreshDrafts];
}
