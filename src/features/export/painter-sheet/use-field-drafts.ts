import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { requestChoice } from '../../../components/dialogs';
import { useAsyncAction } from '../../../components/use-async-action';
import { useEditor } from '../../editor/editor-context';
import { useSession } from '../../editor/session/session-context';
import { FieldDrafts } from './field-drafts';

/** Creates the screen's drafts, and commits them when the user leaves the screen or the app. */
export function useFieldDrafts(): FieldDrafts {
  const editor = useEditor();
  const session = useSession();
  const [drafts] = useState(() => new FieldDrafts((recipe) => editor.updateContent(recipe)));

  const leaveAction = useAsyncAction(async (leaveScreen: () => void) => {
    const message = drafts.commitDrafts();
    const canLeave =
      message === null ||
      (await requestChoice({
        title: 'Discard what you typed?',
        message,
        choices: [
          { label: 'Discard', value: true, variant: 'danger' },
          { label: 'Keep editing', value: false, variant: 'primary' },
        ],
      }));
    if (!canLeave) return;
    drafts.discardDrafts();
    leaveScreen();
  }, 'Couldn’t leave the sheet.');
  const hasDrafts = useStore(drafts.state, ({ size }) => size > 0);
  usePreventRemove(hasDrafts, ({ repeat }) => void leaveAction.run(repeat));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') return;
      drafts.commitDrafts();
      void session.writeDraft();
    });
    return () => subscription.remove();
  }, [drafts, session]);

  return drafts;
}
