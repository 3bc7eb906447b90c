import { castDraft } from 'immer';

import { createRegion } from '../design/defaults';
import { setMask } from '../design/masks';
import { type ContentRecipe, getNextRegionName } from '../design/regions';
import type { MaskEdit, MaskShape, Region, SelectionMode } from '../design/types';
import type { MarkingMode, ToolHost } from './types';

/** Unless the user chose a mode, marks extend the active region until it has a finish. */
export function resolveMarkingMode(chosenMode: MarkingMode | null, activeRegion: Region | null): MarkingMode {
  if (!activeRegion?.visible) return 'new';
  return chosenMode ?? (activeRegion.finish.type === 'none' ? 'add' : 'new');
}

export function getMarkingMode(host: ToolHost): MarkingMode {
  return resolveMarkingMode(host.getOptions().markingMode, host.getActiveRegion());
}

function appendMaskEdit({ id, mask }: Region, edit: MaskEdit): ContentRecipe {
  return setMask(id, { ...mask, edits: [...mask.edits, edit] });
}

/** Applies `shape` as one undo step, and selects the region if it is new. */
export function commitShape(
  host: ToolHost,
  shape: MaskShape,
  selectionMode: SelectionMode,
  mode: MarkingMode,
): void {
  const activeRegion = host.getActiveRegion();
  if (activeRegion && mode !== 'new') {
    host.updateContent(appendMaskEdit(activeRegion, { operation: mode, shape }));
    return;
  }
  const region = createRegion(
    host.createId(),
    getNextRegionName(host.getContent().regions),
    selectionMode,
    shape,
  );
  host.updateContent(({ regions }) => regions.push(castDraft(region)));
  host.selectRegions([region.id]);
}
