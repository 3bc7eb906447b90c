import { describeColor } from '../color/describe-color';
import { isSamePaint } from '../color/paint-color';
import { appendNameSuffix } from '../library/names';
import { MAX_NAME_LENGTH, NO_FINISH } from './defaults';
import type { ContentRecipe } from './regions';
import type { DesignContent, Finish, FinishVariant, Region } from './types';

export const MAX_VARIANT_COUNT = 12;

function isSameFinish(first: Finish, second: Finish): boolean {
  if (first.type === 'color' && second.type === 'color') {
    return first.opacity === second.opacity && isSamePaint(first.color, second.color);
  }
  if (first.type === 'texture' && second.type === 'texture') {
    return (['textureId', 'scale', 'rotation', 'opacity'] as const).every(
      (key) => first[key] === second[key],
    );
  }
  return first.type === second.type;
}

function getVariantFinish(variant: FinishVariant, region: Pick<Region, 'id'>): Finish {
  return variant.finishByRegionId[region.id] ?? NO_FINISH;
}

/** Returns `regions` with their own masks and the finishes of `variant`. */
export function getVariantRegions(regions: readonly Region[], variant: FinishVariant): Region[] {
  return regions.map((region) => ({ ...region, finish: getVariantFinish(variant, region) }));
}

export function isVariantApplied(regions: readonly Region[], variant: FinishVariant): boolean {
  return regions.every((region) => isSameFinish(region.finish, getVariantFinish(variant, region)));
}

/** Whether some region has a finish, in a combination that no variant holds. */
export function hasNewFinishes({ regions, variants }: DesignContent): boolean {
  return (
    regions.some(({ finish }) => finish.type !== 'none') &&
    !variants.some((variant) => isVariantApplied(regions, variant))
  );
}

/** Tells the user why the current finishes cannot be saved as a variant. Returns null when they can. */
export function explainSaveRefusal({ regions, variants }: DesignContent): string | null {
  const appliedVariant = variants.find((variant) => isVariantApplied(regions, variant));
  if (regions.every(({ finish }) => finish.type === 'none')) return 'Choose a wall and a color first.';
  if (appliedVariant) return `This look is saved as “${appliedVariant.name}”. Try another color.`;
  return variants.length < MAX_VARIANT_COUNT
    ? null
    : `A design holds ${MAX_VARIANT_COUNT} options. Delete one to save another.`;
}

/** Names the current finishes, such as "Sage & Oak". No variant has the result as its name. */
export function suggestVariantName(
  { regions, variants }: DesignContent,
  getTextureName: (textureId: string) => string,
): string {
  const finishNames = regions.flatMap(({ visible, finish }) => {
    if (!visible || finish.type === 'none') return [];
    return finish.type === 'color' ? describeColor(finish.color) : getTextureName(finish.textureId);
  });
  const [firstName = 'Option', ...otherNames] = new Set(finishNames);
  const pairName = [firstName, ...otherNames].join(' & ');
  const baseName =
    otherNames.length === 0 || (otherNames.length === 1 && pairName.length <= MAX_NAME_LENGTH)
      ? pairName
      : appendNameSuffix(firstName, ` & ${otherNames.length} more`, MAX_NAME_LENGTH);
  for (let number = 1; ; number++) {
    const name = appendNameSuffix(baseName, number > 1 ? ` (${number})` : '', MAX_NAME_LENGTH);
    if (!variants.some((variant) => variant.name === name)) return name;
  }
}

/** Stores the current finishes, unless the design has `MAX_VARIANT_COUNT` variants. */
export function saveVariant(id: string, name: string): ContentRecipe {
  return ({ regions, variants }) => {
    if (variants.length >= MAX_VARIANT_COUNT) return;
    const finishByRegionId = Object.fromEntries(regions.map((region) => [region.id, region.finish]));
    variants.push({ id, name, finishByRegionId });
  };
}

export function applyVariant(variantId: string): ContentRecipe {
  return ({ regions, variants }) => {
    const variant = variants.find(({ id }) => id === variantId);
    if (!variant) return;
    for (const region of regions) {
      const finish = getVariantFinish(variant, region);
      if (!isSameFinish(region.finish, finish)) region.finish = finish;
    }
  };
}

export function renameVariant(variantId: string, name: string): ContentRecipe {
  return ({ variants }) => {
    const variant = variants.find(({ id }) => id === variantId);
    if (variant) variant.name = name;
  };
}

export function deleteVariant(variantId: string): ContentRecipe {
  return ({ variants }) => {
    const index = variants.findIndex(({ id }) => id === variantId);
    if (index >= 0) variants.splice(index, 1);
  };
}
