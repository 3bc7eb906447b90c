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

/** Colors with one hex are one paint, unless their brands, codes or names contradict each other. */
function isSameMaterial(first: Material, second: Material): boolean {
  if (first.type === 'texture') return second.type === 'texture' && first.textureId === second.textureId;
  if (second.type === 'texture' || first.color.hex !== second.color.hex) return false;
  return (['brand', 'code', 'name'] as const).every(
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

/** The key is stored in designs. Two paints can share a hex, as white wall and trim paints do. */
export function getPaintKey({ hex, brand, code, name }: PaintColor): string {
  return [hex, brand, code, name].join('|');
}

export function getSpecification(brief: PainterBrief, color: PaintColor): PaintSpecification {
  return brief.specificationByPaintKey[getPaintKey(color)] ?? DEFAULT_SPECIFICATION;
}
