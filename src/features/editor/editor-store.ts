import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PaintColor } from '../../core/color/types';
import { EMPTY_CONTENT } from '../../core/design/defaults';
import { removeMissingTextures, setColor } from '../../core/design/finishes';
import { createHistory, type History, recordStep, redoStep, undoStep } from '../../core/design/history';
import { applyRecipe, type ContentRecipe } from '../../core/design/regions';
import type { Design, DesignContent, Region } from '../../core/design/types';

export interface EditorState {
  /** The open design. Its content is `history.present`. */
  readonly design: Design | null;
  /** The argument of `openDesign`. Its identity marks one visit to the editor. */
  readonly openedDesign: Design | null;
  readonly history: History<DesignContent>;
  /** The content during a drag. It is drawn, but neither stored nor added to the history. */
  readonly previewContent: DesignContent | null;
  /** The content that can be closed without a loss, or null when there is none. */
  readonly cleanContent: DesignContent | null;
  /** Whether the library holds a version of the design. */
  readonly isSaved: boolean;
  /** May name regions that were undone, so that Redo selects them again. */
  readonly selectedRegionIds: readonly string[];
}

interface EditorDependencies {
  hasTexture: (textureId: string) => boolean;
  onColorApplied: (color: PaintColor) => void;
}

const CLOSED_STATE: EditorState = {
  design: null,
  openedDesign: null,
  history: createHistory(EMPTY_CONTENT),
  previewContent: null,
  cleanContent: null,
  isSaved: false,
  selectedRegionIds: [],
};

export function hasUnsavedChanges({ design, cleanContent }: EditorState): boolean {
  return design !== null && design.content !== cleanContent;
}

export function getSelectedRegions({ history, selectedRegionIds }: EditorState): Region[] {
  return selectedRegionIds.flatMap((regionId) => history.present.regions.filter(({ id }) => id === regionId));
}

/** Returns the most recently selected region. Tools edit its mask; finishes apply to the whole selection. */
export function getActiveRegion(state: EditorState): Region | null {
  return getSelectedRegions(state).at(-1) ?? null;
}

/** The open design and its undo history. It lives above the router and the error boundary. */
export class EditorStore {
  readonly state: StoreApi<EditorState> = createStore(() => CLOSED_STATE);

  constructor(private readonly dependencies: EditorDependencies) {}

  /** The committed content, without a drag's preview. */
  getContent(): DesignContent {
    return this.state.getState().history.present;
  }

  openDesign(design: Design, { isSaved, isDraft = false }: { isSaved: boolean; isDraft?: boolean }): void {
    const content = this.removeMissingTextures(design.content);
    // An untouched template can be picked again, whereas a new photo may exist nowhere else.
    const isClean = !isDraft && (isSaved || design.sourceType === 'template');
    this.state.setState({
      ...CLOSED_STATE,
      design: { ...design, content },
      openedDesign: design,
      history: createHistory(content),
      cleanContent: isClean ? content : null,
      isSaved,
    });
  }

  closeDesign(): void {
    this.state.setState(CLOSED_STATE);
  }

  /** Edits made while `savedDesign` was being written stay unsaved. */
  markSaved(savedDesign: Design): void {
    const { design } = this.state.getState();
    if (design?.id !== savedDesign.id) return;
    this.state.setState({
      design: { ...savedDesign, content: design.content },
      cleanContent: savedDesign.content,
      isSaved: true,
    });
  }

  /** Follows a rename in the library, or a deletion when `summaries` no longer has the saved design. */
  followLibrary(summaries: readonly Pick<Design, 'id' | 'name'>[]): void {
    const { design, isSaved } = this.state.getState();
    if (!design || !isSaved) return;
    const name = summaries.find(({ id }) => id === design.id)?.name;
    if (name === undefined) this.closeDesign();
    else if (name !== design.name) this.state.setState({ design: { ...design, name } });
  }

  /** The user discarded the unsaved changes, so the design may close. */
  markDiscarded(): void {
    this.state.setState(({ history }) => ({ cleanContent: history.present }));
  }

  updateContent(recipe: ContentRecipe): void {
    const { history } = this.state.getState();
    this.setHistory(recordStep(history, applyRecipe(history.present, recipe)));
  }

  /** Shows the result of `recipe` until the next update. Null ends the preview. */
  previewContent(recipe: ContentRecipe | null): void {
    this.state.setState(({ history }) => ({
      previewContent: recipe && applyRecipe(history.present, recipe),
    }));
  }

  undoEdit(): void {
    this.restoreHistory(undoStep(this.state.getState().history));
  }

  redoEdit(): void {
    this.restoreHistory(redoStep(this.state.getState().history));
  }

  selectRegions(selectedRegionIds: readonly string[]): void {
    this.state.setState({ selectedRegionIds });
  }

  /** Paints every selected region. */
  applyColor(color: PaintColor): void {
    this.updateContent(setColor(this.state.getState().selectedRegionIds, color));
    this.dependencies.onColorApplied(color);
  }

  private removeMissingTextures(content: DesignContent): DesignContent {
    return applyRecipe(content, removeMissingTextures(this.dependencies.hasTexture));
  }

  private restoreHistory(history: History<DesignContent>): void {
    this.setHistory({ ...history, present: this.removeMissingTextures(history.present) });
  }

  private setHistory(history: History<DesignContent>): void {
    const { design } = this.state.getState();
    if (!design) return;
    this.state.setState({
      history,
      previewContent: null,
      design: design.content === history.present ? design : { ...design, content: history.present },
    });
  }
}
