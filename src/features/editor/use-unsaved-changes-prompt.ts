import { usePreventRemove } from 'expo-router';

import { requestChoice } from '../../components/dialogs';
import { useAsyncAction } from '../../components/use-async-action';
import { useEditor, useEditorState } from './editor-context';
import { hasUnsavedChanges } from './editor-store';

/** Asks Save, Discard or Cancel when the user leaves the editor with unsaved changes. */
export function useUnsavedChangesPrompt(saveDesign: () => Promise<unknown>): void {
  const editor = useEditor();

  const leaveAction = useAsyncAction(async (leaveEditor: () => void) => {
    const choice = await requestChoice({
      title: 'Save your changes?',
      message: 'This design has unsaved changes.',
      choices: [
        { label: 'Cancel', value: 'cancel' },
        { label: 'Discard', value: 'discard', variant: 'danger' },
        { label: 'Save', value: 'save', variant: 'primary' },
      ],
    });
    if (choice === 'save') {
      await saveDesign();
      if (!hasUnsavedChanges(editor.state.getState())) leaveEditor();
    } else if (choice === 'discard') {
      editor.markDiscarded();
      leaveEditor();
    }
  }, 'Couldn’t leave the editor.');

  usePreventRemove(useEditorState(hasUnsavedChanges), ({ repeat }) => void leaveAction.run(repeat));
}
