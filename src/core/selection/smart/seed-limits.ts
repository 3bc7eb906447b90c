import { getBoundingRectangle } from '../../geometry/rectangle';
import type { Point, Rectangle } from '../../geometry/types';
import { findCorners } from './corners';
import { getLineOffset, isLineBetween, type Line } from './lines';
import { findShortestPaths, type Patch } from './patches';
import type { LocatedSeed } from './seed';
import type { SeedContext } from './seed-model';

// Each exported function takes the patches that the seed model chose and returns those that the seed may change.

// Measured with `npm run evaluate:selection`.
/** Pixels by which a detached patch may lie to the left or right of its wall. */
const SPAN_MARGIN = 8;
/** The `stripeShare` from which a segment counts as siding. */
const MIN_SIDING_SHARE = 0.25;
/** Log units of luminance between two stretches of siding that face the same way. */
const MAX_SIDING_DIFFERENCE = 0.15;

function createFlags(patchCount: number, patches: readonly Patch[]): Uint8Array {
  const flags = new Uint8Array(patchCount);
  for (const { index } of patches) flags[index] = 1;
  return flags;
}

/** Drops the segments behind a barrier, even where a path leads around its end. */
export function stopAtBarriers(
  { analysis }: SeedContext,
  { points, costs }: LocatedSeed,
  segments: Patch[],
): Patch[] {
  const barriers = analysis.lines.filter(({ isBarrier }) => isBarrier);
  if (barriers.length === 0) return segments;
  const isVisible = (segment: Patch): boolean =>
    points.some((point) => !barriers.some((barrier) => isLineBetween(barrier, point, segment)));
  const isOnFarSide = ({ index, links }: Patch): boolean =>
    links.some(({ neighbor, cost }) => cost === Infinity && costs[neighbor.index] < costs[index]);
  return segments.filter(
    (segment) => costs[segment.index] === 0 || (isVisible(segment) && !isOnFarSide(segment)),
  );
}

function isWithinSpan({ x }: Point, bounds: Rectangle): boolean {
  return x >= bounds.x && x <= bounds.x + bounds.width;
}

function isSameSiding(first: Patch, second: Patch): boolean {
  return (
    Math.min(first.stripeShare, second.stripeShare) > MIN_SIDING_SHARE &&
    Math.abs(first.luminance - second.luminance) < MAX_SIDING_DIFFERENCE
  );
}

/**
 * Drops detached segments to the left and right of the wall, which probably belong to other walls.
 * A seed beside the existing selection asks for more than one stretch of wall, and keeps them.
 */
export function limitToWallSpan(
  { analysis, selectedShares }: SeedContext,
  seed: LocatedSeed,
  segments: Patch[],
): Patch[] {
  const getBounds = (members: readonly Patch[], margin: number): Rectangle =>
    getBoundingRectangle(
      members.flatMap(({ index }) => analysis.superpixelsBySegment[index]),
      margin,
    );
  const selected = analysis.segments.filter(({ index }) => selectedShares[index] > 0);
  const selectedBounds = getBounds(selected, 0);
  if (selected.length > 0 && !seed.points.every((point) => isWithinSpan(point, selectedBounds)))
    return segments;

  const chosenFlags = createFlags(analysis.segments.length, segments);
  const { costs } = findShortestPaths(
    chosenFlags.length,
    seed.segments,
    Infinity,
    ({ index }) => chosenFlags[index] === 1,
  );
  const bounds = getBounds(
    segments.filter(({ index }) => costs[index] < Infinity).concat(selected),
    SPAN_MARGIN,
  );
  return segments.filter(
    (segment) => isWithinSpan(segment, bounds) || isSameSiding(segment, seed.origins[segment.index]),
  );
}

/** Drops the superpixels beyond a corner, unless seeds on both sides of a corner ask for the whole room. */
export function stopAtCorners(
  { analysis, earlierSeeds }: SeedContext,
  seed: LocatedSeed,
  superpixels: Patch[],
): Patch[] {
  const corners = findCorners(
    analysis.cornerCandidates,
    analysis.labels,
    createFlags(analysis.superpixels.length, superpixels),
  );
  const isBeyond = (corner: Line, point: Point): boolean =>
    getLineOffset(corner, point) * getLineOffset(corner, seed.points[0]) < 0;
  const addedPoints = [...earlierSeeds, seed].flatMap(({ operation, points }) =>
    operation === 'add' ? points : [],
  );
  if (corners.some((corner) => addedPoints.some((point) => isBeyond(corner, point)))) return superpixels;
  return corners.reduce(
    (remaining, corner) => remaining.filter((superpixel) => !isBeyond(corner, superpixel)),
    superpixels,
  );
}

/** Drops the segments of earlier seeds with the opposite operation, and splits a segment that holds both kinds. */
export function excludeOppositeSeeds(
  { analysis, earlierSeeds }: SeedContext,
  seed: LocatedSeed,
  superpixels: Patch[],
): Patch[] {
  const { segmentByLabel } = analysis;
  const oppositeSources = new Set<Patch>();
  for (const { operation, superpixels: sources } of [...earlierSeeds, seed]) {
    for (const source of sources) {
      if (operation === seed.operation) oppositeSources.delete(source);
      else oppositeSources.add(source);
    }
  }
  if (oppositeSources.size === 0) return superpixels;

  const oppositeFlags = createFlags(
    analysis.segments.length,
    [...oppositeSources].map(({ index }) => segmentByLabel[index]),
  );
  const hasOppositeSeed = ({ index }: Patch): boolean => oppositeFlags[segmentByLabel[index].index] === 1;
  const hasBothSeeds = (superpixel: Patch): boolean =>
    hasOppositeSeed(superpixel) && seed.costs[segmentByLabel[superpixel.index].index] === 0;
  const { origins } = findShortestPaths(
    analysis.superpixels.length,
    [...oppositeSources, ...seed.superpixels],
    Infinity,
    hasBothSeeds,
  );
  return superpixels.filter(
    (superpixel) =>
      !hasOppositeSeed(superpixel) ||
      (hasBothSeeds(superpixel) && !oppositeSources.has(origins[superpixel.index])),
  );
}
