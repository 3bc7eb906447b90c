import { type Draft, produce } from 'immer';

import type { DesignContent, Region } from './types';

/** Mutates an Immer draft. One recipe is one undo step. */
export type ContentRecipe = (content: Draft<DesignContent>) => void;

export function applyRecipe(content: DesignContent, recipe: ContentRecipe): DesignContent {
  return produce(content, (draft) => {
    recipe(draft);
  });
}

export function updateRegions(
  regionIds: readonly string[],
  updateRegion: (region: Draft<Region>) => void,
): ContentRecipe {
  return (content) => content.regions.filter(({ id }) => regionIds.includes(id)).forEach(updateRegion);
}

export function deleteRegions(regionIds: readonly string[]): ContentRecipe {
  return (content) => {
    content.regions = content.regions.filter(({ id }) => !regionIds.includes(id));
    for (const variant of content.variants) {
      for (const regionId of regionIds) delete variant.finishByRegionId[regionId];
    }
  };
}

export function getNextRegionName(regions: readonly Pick<Region, 'name'>[]): string {
  const usedNumbers = regions.map(({ name }) => Number(/^Wall (\d{1,6})$/.exec(name)?.[1] ?? 0));
  return `Wall ${Math.max(0, ...usedNumbers) + 1}`;
}

export function moveRegion(fromIndex: number, toIndex: number): ContentRecipe {
  return ({ regions }) => {
    if (fromIndex !== toIndex) regions.splice(toIndex, 0, ...regions.splice(fromIndex, 1));
  };
}
