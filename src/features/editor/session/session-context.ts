import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { EditorSession } from './editor-session';
import type { ToolState } from './tool-controller';

/** Null while no design is open or its photo is loading, and `failed` when the photo cannot be read. */
export type SessionStatus = EditorSession | 'failed' | null;

export const SessionContext = createContext<SessionStatus>(null);

/** For the children of `SessionGate`. */
export function useSession(): EditorSession {
  const session = use(SessionContext);
  if (session === null || session === 'failed') throw new Error('useSession was called outside SessionGate.');
  return session;
}

export function useToolState<Selection>(selector: (state: ToolState) => Selection): Selection {
  return useStore(useSession().tools.state, selector);
}
