import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { EditorState, EditorStore } from './editor-store';

export const EditorContext = createContext<EditorStore | null>(null);

export function useEditor(): EditorStore {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor was called outside EditorContext.');
  return editor;
}

export function useEditorState<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useEditor().state, selector);
}
