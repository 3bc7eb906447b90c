import type { PaintColor } from '../color/types';
import type { PainterBrief, PaintSpecification, Region } from '../design/types';

export const DEFAULT_SPECIFICATION: PaintSpecification = { sheen: null, coatCount: 2 };

export type Material =
  | { readonly type: 'color'; readonly color: PaintColor }
  | { readonly type: 'texture'; readonly textureId: string };

/** One paint or texture, and the regions that it covers. */
export interface ScheduleEntry {
  /** Starts at 1. It marks each of `regions` in the picture. */
  readonly number: number;
  readonly material: Material;
  readonly regions: readonly Region[];
}

/** Colors with one hex are one paint, unless their brands or their codes contradict each other. */
function isSameMaterial(first: Material, second: Material): boolean {
  if (first.type === 'texture') return second.type === 'texture' && first.textureId === second.textureId;
  if (second.type === 'texture' || first.color.hex !== second.color.hex) return false;
  return (['brand', 'code'] as const).every(
    (key) => !first.color[key] || !second.color[key] || first.color[key] === second.color[key],
  );
}

export function hasVisibleFinish(region: Region): region is Region & { finish: Material } {
  return region.visible && region.finish.type !== 'none' && region.finish.opacity > 0;
}

/** Groups the regions that show a finish by material, in drawing order. */
export function createFinishSchedule(regions: readonly Region[]): ScheduleEntry[] {
  const entries: { number: number; material: Material; regions: Region[] }[] = [];
  for (const region of regions.filter(hasVisibleFinish)) {
    const { finish } = region;
    const entry = entries.find(({ material }) => isSameMaterial(material, finish));
    if (!entry) {
      entries.push({ number: entries.length + 1, material: finish, regions: [region] });
      continue;
    }
    entry.regions.push(region);
    if (entry.material.type === 'color' && finish.type === 'color') {
      entry.material = { type: 'color', color: { ...finish.color, ...entry.material.color } };
    }
  }
  return entries;
}

export function getSpecification(brief: PainterBrief, hex: string): PaintSpecification {
  return brief.specificationByHex[hex] ?? DEFAULT_SPECIFICATION;
}
