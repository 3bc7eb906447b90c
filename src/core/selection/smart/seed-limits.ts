import { getBoundingRectangle } from '../../geometry/rectangle';
import type { PhotoAnalysis } from './analyze-photo';
import { findCorners } from './corners';
import { getLineOffset, isLineBetween } from './lines';
import { findShortestPaths, type Patch } from './patches';
import type { LocatedSeed, SelectionState } from './seed-model';

// Each function takes the patches that the seed model accepted and returns those that the seed may change.

export function createFlags(patchCount: number, patches: readonly Patch[]): Uint8Array {
  const flags = new Uint8Array(patchCount);
  for (const { index } of patches) flags[index] = 1;
  return flags;
}

/** Drops the segments behind a barrier, even where a path leads around its end. */
export function stopAtBarriers(
  { lines }: PhotoAnalysis,
  { points, costs }: LocatedSeed,
  segments: Patch[],
): Patch[] {
  const barriers = lines.filter(({ isBarrier }) => isBarrier);
  if (barriers.length === 0) return segments;
  return segments.filter(
    (segment) =>
      costs[segment.index] === 0 ||
      (points.some((point) => !barriers.some((barrier) => isLineBetween(barrier, point, segment))) &&
        !segment.links.some(
          ({ neighbor, cost }) => cost === Infinity && costs[neighbor.index] < costs[segment.index],
        )),
  );
}

/**
 * Drops detached segments to the left and right of the wall, which probably belong to other walls.
 * A seed beside the existing selection asks for more than one stretch of wall, and keeps them.
 */
export function stayOnWall(
  analysis: PhotoAnalysis,
  { selectedFlags }: SelectionState,
  seed: LocatedSeed,
  segments: Patch[],
): Patch[] {
  const selected = analysis.superpixels.filter(({ index }) => selectedFlags[index]);
  const selectedBounds = getBoundingRectangle(selected);
  if (
    selected.length > 0 &&
    seed.points.some(({ x }) => x < selectedBounds.x || x > selectedBounds.x + selectedBounds.width)
  )
    return segments;

  const acceptedFlags = createFlags(analysis.segments.length, segments);
  const { costs } = findShortestPaths(
    acceptedFlags.length,
    seed.segments,
    Infinity,
    ({ index }) => acceptedFlags[index] === 1,
  );
  const connected = analysis.superpixels.filter(
    ({ index }) => costs[analysis.segmentByLabel[index].index] < Infinity,
  );
  const bounds = getBoundingRectangle(connected.concat(selected), 8);
  return segments.filter(({ x }) => x >= bounds.x && x <= bounds.x + bounds.width);
}

export function stopAtCorners(
  analysis: PhotoAnalysis,
  { points }: LocatedSeed,
  superpixels: Patch[],
): Patch[] {
  const corners = findCorners(
    analysis.cornerCandidates,
    analysis.labels,
    createFlags(analysis.superpixels.length, superpixels),
  );
  return corners.reduce((remaining, corner) => {
    const side = getLineOffset(corner, points[0]);
    const isScribbledAcross = points.some((point) => getLineOffset(corner, point) * side < 0);
    return isScribbledAcross
      ? remaining
      : remaining.filter((superpixel) => getLineOffset(corner, superpixel) * side >= 0);
  }, superpixels);
}

/** Spares the segments of earlier seeds with the opposite operation, and splits a segment that holds both. */
export function spareRivals(
  analysis: PhotoAnalysis,
  state: SelectionState,
  seed: LocatedSeed,
  superpixels: Patch[],
): Patch[] {
  const { segmentByLabel } = analysis;
  const ownSources = new Set(seed.superpixels);
  const rivalSources = new Set<Patch>();
  for (const { operation, superpixels: sources } of [...state.seeds, seed]) {
    for (const source of sources) {
      if (operation === seed.operation) rivalSources.delete(source);
      else rivalSources.add(source);
    }
  }
  if (rivalSources.size === 0) return superpixels;

  const rivalFlags = createFlags(
    analysis.segments.length,
    [...rivalSources].map(({ index }) => segmentByLabel[index]),
  );
  const hasRival = ({ index }: Patch): boolean => rivalFlags[segmentByLabel[index].index] === 1;
  const isContested = (superpixel: Patch): boolean =>
    hasRival(superpixel) && seed.costs[segmentByLabel[superpixel.index].index] === 0;
  const { origins } = findShortestPaths(
    analysis.superpixels.length,
    [...rivalSources, ...ownSources],
    Infinity,
    isContested,
  );
  return superpixels.filter(
    (superpixel) => !hasRival(superpixel) || ownSources.has(origins[superpixel.index]),
  );
}
