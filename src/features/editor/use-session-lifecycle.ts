import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { showErrorNotice, showNotice } from '../../components/notices';
import type { Design, RegionMask } from '../../core/design/types';
import { createSceneLoader, SceneLoaderDisposedError } from '../../rendering/scene-loader';
import { useLibrary } from '../../storage/library-context';
import { useTextureSource } from '../textures/use-texture-source';
import type { EditorStore } from './editor-store';
import { createEditorSession, type EditorSession } from './session/editor-session';
import type { SessionStatus } from './session/session-context';

function reportToolError(error: unknown): void {
  if (!(error instanceof SceneLoaderDisposedError)) showErrorNotice(error, 'That didn’t work. Try again.');
}

function reportDamagedMask(editor: EditorStore, { base }: RegionMask): void {
  const region = editor.getContent().regions.find(({ mask }) => mask.base === base);
  if (region) showNotice(`The outline of “${region.name}” is damaged. Delete that region and mark it again.`);
}

/** Creates a session for each design that `editor` opens, and disposes it when the design closes. */
export function useSessionLifecycle(editor: EditorStore): SessionStatus {
  const library = useLibrary();
  const { readTexture } = useTextureSource();
  const openedDesign = useStore(editor.state, (state) => state.openedDesign);
  const [loaded, setLoaded] = useState<{ design: Design; status: SessionStatus } | null>(null);

  useEffect(() => {
    if (!openedDesign) return undefined;
    let session: EditorSession | undefined;
    let isCurrent = true;
    createSceneLoader(
      {
        readDesignFile: library.readDesignFile,
        readTexture,
        onDamagedMask: (mask) => reportDamagedMask(editor, mask),
      },
      openedDesign,
    )
      .then((loader) => {
        if (!isCurrent) return loader.dispose();
        session = createEditorSession(
          { editor, library, createId: randomUUID, showNotice, onError: reportToolError },
          openedDesign,
          loader,
        );
        return setLoaded({ design: openedDesign, status: session });
      })
      .catch((error: unknown) => {
        console.warn(error);
        if (isCurrent) setLoaded({ design: openedDesign, status: 'failed' });
      });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void session?.writeDraft();
    });
    return () => {
      isCurrent = false;
      subscription.remove();
      session?.dispose();
      setLoaded(null);
    };
  }, [editor, library, openedDesign, readTexture]);

  return loaded && loaded.design === openedDesign ? loaded.status : null;
}
