import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ContentRecipe } from '../../../core/design/regions';
import { QuantityInputError } from '../../../core/handover/parse-quantity';

interface FieldDraft {
  readonly label: string;
  readonly text: string;
  /** Throws `QuantityInputError` for text that cannot be stored. */
  readonly createRecipe: (text: string) => ContentRecipe;
  /** The reason why the last commit was refused. */
  readonly error?: string;
}

/** Text that is typed but not yet in the design, by field id. Share and Back can commit it without a blur event. */
export class FieldDrafts {
  readonly state: StoreApi<ReadonlyMap<string, FieldDraft>> = createStore<ReadonlyMap<string, FieldDraft>>(
    () => new Map(),
  );

  constructor(private readonly updateContent: (recipe: ContentRecipe) => void) {}

  setDraft(fieldId: string, draft: FieldDraft | null): void {
    const drafts = new Map(this.state.getState());
    if (draft) drafts.set(fieldId, draft);
    else drafts.delete(fieldId);
    this.state.setState(drafts, true);
  }

  /** Stores the field's text as one undo step, or keeps it with the reason for refusing it. */
  commitDraft(fieldId: string): void {
    const draft = this.state.getState().get(fieldId);
    if (!draft) return;
    try {
      this.updateContent(draft.createRecipe(draft.text.trim()));
      this.setDraft(fieldId, null);
    } catch (error) {
      if (!(error instanceof QuantityInputError)) throw error;
      this.setDraft(fieldId, { ...draft, error: error.message });
    }
  }

  /** Returns a message about the first refused field, or null when every draft was stored. */
  commitDrafts(): string | null {
    for (const fieldId of this.state.getState().keys()) this.commitDraft(fieldId);
    const [refusedDraft] = this.state.getState().values();
    return refusedDraft ? `${refusedDraft.label}: ${refusedDraft.error}` : null;
  }

  discardDrafts(): void {
    this.state.setState(new Map(), true);
  }
}
