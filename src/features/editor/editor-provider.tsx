import { randomUUID } from 'expo-crypto';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { showNotice } from '../../components/notices';
import { showErrorNotice } from '../../components/use-async-action';
import type { Design, RegionMask } from '../../core/design/types';
import { createSceneLoader, SceneLoaderDisposedError } from '../../rendering/scene-loader';
import { useLibrary } from '../../storage/library-context';
import { useTextureSource } from '../textures/use-texture-source';
import { EditorContext } from './editor-context';
import { EditorStore } from './editor-store';
import { createEditorSession, type EditorSession } from './session/editor-session';
import { SessionContext, type SessionStatus } from './session/session-context';

/** Recording a color writes the whole store, so it waits until the color has been drawn. */
const RECENT_COLOR_DELAY_MILLISECONDS = 250;

function reportToolError(error: unknown): void {
  if (!(error instanceof SceneLoaderDisposedError)) showErrorNotice(error, 'That didn’t work. Try again.');
}

function reportDamagedMask(editor: EditorStore, { base }: RegionMask): void {
  const region = editor.state.getState().history.present.regions.find(({ mask }) => mask.base === base);
  if (region) showNotice(`The outline of “${region.name}” is damaged. Delete that region and mark it again.`);
}

/** Provides the editor's store, and a session for each design that it opens. */
export function EditorProvider({ children }: { children: ReactNode }): ReactElement {
  const library = useLibrary();
  const { readTexture, hasTexture } = useTextureSource();
  const [editor] = useState(
    () =>
      new EditorStore({
        hasTexture,
        onColorApplied: (color) =>
          setTimeout(
            () => library.addRecentColor(color).catch(console.warn),
            RECENT_COLOR_DELAY_MILLISECONDS,
          ),
      }),
  );
  const openedDesign = useStore(editor.state, (state) => state.openedDesign);
  const [loaded, setLoaded] = useState<{ design: Design; status: SessionStatus } | null>(null);

  useEffect(
    () => library.designs.subscribe(() => editor.followLibrary(library.designs.getItems())),
    [editor, library],
  );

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

  return (
    <EditorContext value={editor}>
      <SessionContext value={loaded && loaded.design === openedDesign ? loaded.status : null}>
        {children}
      </SessionContext>
    </EditorContext>
  );
}
