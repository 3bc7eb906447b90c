import type { ColorMatch } from '../color/nearest-color';
import type { PaintColor } from '../color/types';
import type { CatalogSegment } from './catalog-index';

/** CIEDE2000. Beyond it, a paint is no substitute for the color. */
const MAX_SUBSTITUTE_DISTANCE = 10;

type PaintMatch = Pick<ColorMatch<PaintColor>, 'color' | 'distance'>;

/** The `count` colors nearest to `hex` by CIEDE2000, nearest first. */
export function findNearestColors(
  segments: readonly CatalogSegment[],
  hex: string,
  count: number,
): PaintMatch[] {
  return segments
    .flatMap(({ nearestColorIndex }) => nearestColorIndex.findNearest(hex, count))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, count);
}

/** Lists imported paints before bundled colors, even nearer ones, because only they can be bought by code. */
export function findPaintMatches(
  importedSegments: readonly CatalogSegment[],
  bundledSegments: readonly CatalogSegment[],
  hex: string,
  count: number,
): PaintMatch[] {
  return [
    ...findNearestColors(importedSegments, hex, count).filter(
      ({ distance }) => distance <= MAX_SUBSTITUTE_DISTANCE,
    ),
    ...findNearestColors(bundledSegments, hex, count),
  ].slice(0, count);
}

/** `distance` is CIEDE2000, where 1 is about the smallest visible difference. */
export function describeCloseness(distance: number): string {
  if (distance === 0) return 'Exact match';
  if (distance <= 1) return 'Looks the same';
  if (distance <= 2.5) return 'Very close';
  if (distance <= 5) return 'Close';
  return distance <= MAX_SUBSTITUTE_DISTANCE ? 'Similar' : 'Not close';
}
