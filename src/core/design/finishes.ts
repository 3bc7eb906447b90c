import { createPaintColor, isSamePaint } from '../color/paint-color';
import type { PaintColor } from '../color/types';
import { DEFAULT_OPACITY, NO_FINISH } from './defaults';
import { type ContentRecipe, updateRegions } from './regions';
import type { DesignContent, Finish, TextureFinish } from './types';

/** Lists the finishes of the regions and of every variant. */
export function listFinishes({ regions, variants }: DesignContent): Finish[] {
  return [
    ...regions.map(({ finish }) => finish),
    ...variants.flatMap(({ finishByRegionId }) => Object.values(finishByRegionId)),
  ];
}

/** A new finish keeps the previous opacity, unless that would make it invisible. */
function getInheritedOpacity(finish: Finish): number {
  return finish.type === 'none' || finish.opacity === 0 ? DEFAULT_OPACITY : finish.opacity;
}

export function setColor(regionIds: readonly string[], paint: PaintColor): ContentRecipe {
  const color = createPaintColor(paint.hex, paint);
  return updateRegions(regionIds, (region) => {
    const { finish } = region;
    if (finish.type === 'color' && isSamePaint(finish.color, color)) return;
    region.finish = { type: 'color', color, opacity: getInheritedOpacity(finish) };
  });
}

export function setTexture(regionIds: readonly string[], textureId: string): ContentRecipe {
  return updateRegions(regionIds, (region) => {
    if (region.finish.type === 'texture') region.finish.textureId = textureId;
    else
      region.finish = {
        type: 'texture',
        textureId,
        scale: 100,
        rotation: 0,
        opacity: getInheritedOpacity(region.finish),
      };
  });
}

export function setOpacity(regionIds: readonly string[], opacity: number): ContentRecipe {
  return updateRegions(regionIds, ({ finish }) => {
    if (finish.type !== 'none') finish.opacity = opacity;
  });
}

export function setTextureLayout(
  regionIds: readonly string[],
  layout: Partial<Pick<TextureFinish, 'scale' | 'rotation'>>,
): ContentRecipe {
  return updateRegions(regionIds, ({ finish }) => {
    if (finish.type === 'texture') Object.assign(finish, layout);
  });
}

export function removeFinish(regionIds: readonly string[]): ContentRecipe {
  return updateRegions(regionIds, (region) => {
    if (region.finish.type !== 'none') region.finish = NO_FINISH;
  });
}

/** Reverts each finish whose texture no longer exists, in regions and in variants. */
export function removeMissingTextures(hasTexture: (textureId: string) => boolean): ContentRecipe {
  const isMissing = (finish: Finish): boolean => finish.type === 'texture' && !hasTexture(finish.textureId);
  return (content) => {
    for (const region of content.regions) {
      if (isMissing(region.finish)) region.finish = NO_FINISH;
    }
    for (const { finishByRegionId } of content.variants) {
      for (const [regionId, finish] of Object.entries(finishByRegionId)) {
        if (isMissing(finish)) finishByRegionId[regionId] = NO_FINISH;
      }
    }
  };
}
