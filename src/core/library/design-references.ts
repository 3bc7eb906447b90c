import { castDraft } from 'immer';

import { listFinishes } from '../design/finishes';
import { applyRecipe } from '../design/regions';
import type { Design, DesignContent, TextureFinish } from '../design/types';

/** Distinguishes a user texture, which can be deleted, from a built-in one. */
export const USER_TEXTURE_ID_PREFIX = 'user-';

/** Returns the distinct paths of the base image and the masks, relative to the design's directory. */
export function listImagePaths({ baseImagePath, content }: Design): string[] {
  const shapes = content.regions.flatMap(({ mask }) => [mask.base, ...mask.edits.map(({ shape }) => shape)]);
  const maskPaths = shapes.flatMap((shape) => (shape.kind === 'raster' ? [shape.maskPath] : []));
  return [...new Set([baseImagePath, ...maskPaths])];
}

function listTextureFinishes(content: DesignContent): TextureFinish[] {
  return listFinishes(content).filter((finish) => finish.type === 'texture');
}

/** Returns the distinct ids of the user textures in regions and variants. */
export function listUserTextureIds(content: DesignContent): string[] {
  const textureIds = new Set(listTextureFinishes(content).map(({ textureId }) => textureId));
  return [...textureIds].filter((textureId) => textureId.startsWith(USER_TEXTURE_ID_PREFIX));
}

export function replaceTextureIds(
  content: DesignContent,
  replacements: ReadonlyMap<string, string>,
): DesignContent {
  return applyRecipe(content, (draft) => {
    for (const finish of castDraft(listTextureFinishes(draft))) {
      finish.textureId = replacements.get(finish.textureId) ?? finish.textureId;
    }
  });
}
