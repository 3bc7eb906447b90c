import type { Library } from '../../../storage/open-library';
import { type EditorStore, hasUnsavedChanges } from '../editor-store';
import type { MaskFiles } from './mask-files';

/** Long enough for the edit to be drawn before its mask is encoded. */
const AUTOSAVE_DELAY_MILLISECONDS = 300;

export interface DraftAutosave {
  /** Writes the draft at once. Never rejects. */
  writeDraft(): Promise<void>;
  stop(): void;
}

/** Keeps the draft of the open design equal to its unsaved state. `onFailure` is called once per run of failures. */
export function startDraftAutosave(
  editor: EditorStore,
  library: Library,
  maskFiles: MaskFiles,
  onFailure: () => void,
): DraftAutosave {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let isFailing = false;

  async function writeDraft(): Promise<void> {
    clearTimeout(timer);
    const state = editor.state.getState();
    try {
      await maskFiles.writePendingMasks();
      // A newer state has scheduled its own write.
      if (isStopped || !state.design || state.design !== editor.state.getState().design) return;
      await (hasUnsavedChanges(state)
        ? library.saveDraft(state.design)
        : library.clearDraft(state.design.id));
      isFailing = false;
    } catch {
      if (!isFailing && !isStopped) onFailure();
      isFailing = true;
    }
  }

  function scheduleWrite(): void {
    clearTimeout(timer);
    timer = setTimeout(writeDraft, AUTOSAVE_DELAY_MILLISECONDS);
  }

  if (hasUnsavedChanges(editor.state.getState())) scheduleWrite();
  const unsubscribe = editor.state.subscribe((state, previousState) => {
    if (state.design !== previousState.design) scheduleWrite();
  });

  return {
    writeDraft,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
