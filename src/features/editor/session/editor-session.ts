import type { Design } from '../../../core/design/types';
import { encodeThumbnail } from '../../../rendering/encode-thumbnail';
import { sampleImageColor } from '../../../rendering/import/sample-image-color';
import type { SceneLoader } from '../../../rendering/scene-loader';
import { createPhotoSelector } from '../../../rendering/selection/photo-selector';
import type { Library } from '../../../storage/open-library';
import type { EditorStore } from '../editor-store';
import { startDraftAutosave } from './draft-autosave';
import { MaskFiles } from './mask-files';
import { ToolController } from './tool-controller';
import { createToolHost } from './tool-host';

export interface SessionDependencies {
  editor: EditorStore;
  library: Library;
  createId: () => string;
  showNotice: (message: string) => void;
  onError: (error: unknown) => void;
}

/** The resources of the open design. Its Skia objects belong to the JavaScript thread. */
export interface EditorSession {
  readonly loader: SceneLoader;
  readonly tools: ToolController;
  /** A rejection leaves the editor's state as it is. */
  saveDesign(name: string): Promise<void>;
  writeDraft(): Promise<void>;
  dispose(): void;
}

/** Takes ownership of `loader`. */
export function createEditorSession(
  { editor, library, createId, showNotice, onError }: SessionDependencies,
  design: Design,
  loader: SceneLoader,
): EditorSession {
  const selector = createPhotoSelector(loader.photo);
  const maskFiles = new MaskFiles(
    loader,
    (path, bytes) => library.writeDesignFile(design.id, path, bytes),
    createId,
  );
  const tools = new ToolController({
    editor,
    host: createToolHost({ editor, loader, selector, maskFiles, showNotice, createId }),
    sampleColor: (point) => sampleImageColor(loader.photo, point),
    onError,
  });
  tools.state.subscribe(({ toolId }, previousState) => {
    // The timeout lets the tool bar show the choice first.
    if (toolId === 'quick' && previousState.toolId !== 'quick') setTimeout(selector.prepareQuickSelect);
  });
  const unsubscribeTools = tools.subscribeToEditor();
  const autosave = startDraftAutosave(editor, library, maskFiles, () =>
    showNotice('Your changes can’t be kept if the app closes. Free up some storage, then save.'),
  );

  return {
    loader,
    tools,
    writeDraft: autosave.writeDraft,
    async saveDesign(name) {
      await tools.waitUntilIdle();
      const content = editor.getContent();
      await maskFiles.writePendingMasks();
      const thumbnailBytes = encodeThumbnail(await loader.loadScene(content));
      editor.markSaved({
        ...(await library.saveDesign({ ...design, name, content }, thumbnailBytes)),
        content,
      });
    },
    dispose() {
      autosave.stop();
      unsubscribeTools();
      maskFiles.discardPendingMasks();
      selector.dispose();
      loader.dispose();
    },
  };
}
