import { describeColor } from '../color/describe-color';
import type { DesignContent } from '../design/types';
import { getVariantRegions, hasNewFinishes } from '../design/variants';
import { createFinishSchedule } from './finish-schedule';

export const MIN_COMPARED_COUNT = 2;
const MAX_COMPARED_COUNT = 4;

/** One picture that can be compared. */
export interface Candidate {
  readonly id: string;
  readonly name: string;
  readonly content: DesignContent;
}

/** Returns the original, every variant, and the current finishes unless a variant holds them. */
export function listCandidates(content: DesignContent): Candidate[] {
  return [
    { id: 'original', name: 'Original', content: { ...content, regions: [] } },
    ...content.variants.map((variant) => ({
      id: variant.id,
      name: variant.name,
      content: { ...content, regions: getVariantRegions(content.regions, variant) },
    })),
    ...(hasNewFinishes(content) ? [{ id: 'current', name: 'Current', content }] : []),
  ];
}

/** Chooses the newest candidates. The original joins an odd number of them, to fill the grid. */
export function chooseInitialIds([original, ...others]: readonly Candidate[]): string[] {
  const newest = others.slice(-MAX_COMPARED_COUNT);
  return (newest.length % 2 === 1 ? [original, ...newest] : newest).map(({ id }) => id);
}

/** A fifth id replaces the one selected first. Returns `selectedIds` itself when too few would remain. */
export function toggleSelectedId(selectedIds: readonly string[], id: string): readonly string[] {
  if (!selectedIds.includes(id)) return [...selectedIds, id].slice(-MAX_COMPARED_COUNT);
  return selectedIds.length > MIN_COMPARED_COUNT ? selectedIds.filter((other) => other !== id) : selectedIds;
}

/** Puts `id` on one side of a pair. Choosing the other side's id swaps the sides. */
export function replacePairId(pairIds: readonly string[], sideIndex: number, id: string): string[] {
  return pairIds.map((pairId, index) => {
    if (index === sideIndex) return id;
    return pairId === id ? pairIds[sideIndex] : pairId;
  });
}

/** Identifies each material, such as "Moss, Acme AC 7008", without repeating the candidate's name. */
export function describeMaterials(
  candidate: Candidate,
  getTextureName: (textureId: string) => string,
): string[] {
  return createFinishSchedule(candidate.content.regions).map(({ material }) => {
    if (material.type === 'texture') return getTextureName(material.textureId);
    const { hex, name, brand, code } = material.color;
    const colorName = describeColor({ hex, name });
    const identifier = [brand, code ?? hex].filter(Boolean).join(' ');
    return colorName === candidate.name ? identifier : `${colorName}, ${identifier}`;
  });
}
