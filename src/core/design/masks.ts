import { castDraft } from 'immer';

import { getBoundingRectangle } from '../geometry/rectangle';
import { createImagePoint, type Point, type Rectangle } from '../geometry/types';
import { type ContentRecipe, updateRegions } from './regions';
import type { MaskEdit, MaskShape, RegionMask, SelectionRequest } from './types';

export function setMask(regionId: string, mask: RegionMask): ContentRecipe {
  return updateRegions([regionId], (region) => {
    region.mask = castDraft(mask);
  });
}

/** The base counts as an edit that adds. */
export function getLastEdit({ base, edits }: RegionMask): MaskEdit {
  return edits[edits.length - 1] ?? { operation: 'add', shape: base };
}

/** Returns the selection that a slider can still adjust. */
export function getLastRequest(mask: RegionMask): SelectionRequest | null {
  const { shape } = getLastEdit(mask);
  return shape.kind === 'raster' ? shape.request : null;
}

export function replaceLastShape(mask: RegionMask, shape: MaskShape): RegionMask {
  if (mask.edits.length === 0) return { ...mask, base: shape };
  return { ...mask, edits: [...mask.edits.slice(0, -1), { ...getLastEdit(mask), shape }] };
}

export function getShapeBounds(shape: MaskShape): Rectangle {
  if (shape.kind === 'raster') return shape.bounds;
  return getBoundingRectangle(shape.points, shape.kind === 'stroke' ? shape.radius : 0);
}

function translateShape(shape: MaskShape, offset: Point): MaskShape {
  if (shape.kind !== 'raster') {
    return { ...shape, points: shape.points.map(({ x, y }) => createImagePoint(x + offset.x, y + offset.y)) };
  }
  const { bounds } = shape;
  // The request no longer describes the moved raster.
  return { ...shape, bounds: { ...bounds, x: bounds.x + offset.x, y: bounds.y + offset.y }, request: null };
}

export function translateMask({ base, edits }: RegionMask, offset: Point): RegionMask {
  return {
    base: translateShape(base, offset),
    edits: edits.map((edit) => ({ ...edit, shape: translateShape(edit.shape, offset) })),
  };
}
