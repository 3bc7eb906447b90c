import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useLibrary } from '../../storage/library-context';
import { useTextureSource } from '../textures/use-texture-source';
import { EditorContext } from './editor-context';
import { EditorStore } from './editor-store';
import { SessionContext } from './session/session-context';
import { useSessionLifecycle } from './use-session-lifecycle';

/** Recording a color writes the whole store, so it waits until the color has been drawn. */
const RECENT_COLOR_DELAY_MILLISECONDS = 250;

/** Provides the editor's store, and a session for each design that it opens. */
export function EditorProvider({ children }: { children: ReactNode }): ReactElement {
  const library = useLibrary();
  const { hasTexture } = useTextureSource();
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
  const sessionStatus = useSessionLifecycle(editor);

  useEffect(
    () => library.designs.subscribe(() => editor.followLibrary(library.designs.getItems())),
    [editor, library],
  );

  return (
    <EditorContext value={editor}>
      <SessionContext value={sessionStatus}>{children}</SessionContext>
    </EditorContext>
  );
}
