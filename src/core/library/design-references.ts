import type { Design, DesignContent } from '../design/types';

/** Distinguishes a user texture, which can be deleted, from a built-in one. */
export const USER_TEXTURE_ID_PREFIX = 'user-';

/** Returns the distinct paths of the base image and the masks, relative to the design's directory. */
export function listImagePaths({ baseImagePath, content }: Design): string[] {
  const shapes = content.regions.flatMap(({ mask }) => [mask.base, ...mask.edits.map(({ shape }) => shape)]);
  const maskPaths = shapes.flatMap((shape) => (shape.kind === 'raster' ? [shape.maskPath] : []));
  return [...new Set([baseImagePath, ...maskPaths])];
}

/** Returns the distinct ids of the user textures in regions and variants. */
export function listUserTextureIds({ regions, variants }: DesignContent): string[] {
  const finishes = [
    ...regions.map(({ finish }) => finish),
    ...variants.flatMap(({ finishByRegionId }) => Object.values(finishByRegionId)),
  ];
  const textureIds = finishes.flatMap((finish) => (finish.type === 'texture' ? [finish.textureId] : []));
  return [...new Set(textureIds)].filter((textureId) => textureId.startsWith(USER_TEXTURE_ID_PREFIX));
}
