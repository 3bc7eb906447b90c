import { getBoundingRectangle } from '../../geometry/rectangle';
import type { Point, Rectangle } from '../../geometry/types';
import { findCorners } from './corners';
import { getLineOffset, isLineBetween, type Line } from './lines';
import { computeColorDistance, findShortestPaths, isSiding, type Patch } from './patches';
import { MAX_PATH_COST, type LocatedSeed } from './seed';
import type { SeedContext } from './seed-model';

// Each exported function takes the patches that the seed model chose and returns those that the seed may change.

// Measured with `npm run evaluate:selection`.
/** Pixels by which a detached patch may lie to the left or right of its wall. */
const SPAN_MARGIN = 8;
/** Log units of luminance between two stretches of siding that face the same way. */
const MAX_SIDING_DIFFERENCE = 0.15;
/** Pixels of a segment that may lie beyond a corner. Cutting off so few would only leave a notch. */
const MAX_OVERHANG_AREA = 80;

function createFlags(patchCount: number, patches: readonly Patch[]): Uint8Array {
  const flags = new Uint8Array(patchCount);
  for (const { index } of patches) flags[index] = 1;
  return flags;
}

/** Drops the segments behind a barrier, even where a path leads around its end. */
export function stopAtBarriers(
  { segmentation }: SeedContext,
  { points, costs }: LocatedSeed,
  segments: Patch[],
): Patch[] {
  const barriers = segmentation.lines.filter(({ isBarrier }) => isBarrier);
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
    isSiding(first) &&
    isSiding(second) &&
    Math.abs(first.luminance - second.luminance) < MAX_SIDING_DIFFERENCE
  );
}

/**
 * Drops detached segments to the left and right of the wall, which probably belong to other walls.
 * A seed beside the existing selection asks for more than one stretch of wall, and keeps them.
 */
export function limitToWallSpan(
  { segmentation, selectedFractions }: SeedContext,
  seed: LocatedSeed,
  segments: Patch[],
): Patch[] {
  const getBounds = (members: readonly Patch[], margin: number): Rectangle =>
    getBoundingRectangle(
      members.flatMap(({ index }) => segmentation.superpixelsBySegment[index]),
      margin,
    );
  const selected = segmentation.segments.filter(({ index }) => selectedFractions[index] > 0);
  const selectedBounds = getBounds(selected, 0);
  if (selected.length > 0 && !seed.points.every((point) => isWithinSpan(point, selectedBounds)))
    return segments;

  const chosenFlags = createFlags(segmentation.segments.length, segments);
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

/**
 * Drops the superpixels beyond a corner or above a ceiling line, unless seeds on both sides of a corner
 * ask for the whole room.
 */
export function stopAtCorners(
  { segmentation, earlierSeeds }: SeedContext,
  seed: LocatedSeed,
  superpixels: Patch[],
): Patch[] {
  const { segmentByLabel } = segmentation;
  const [seedPoint] = seed.points;
  const topRow = superpixels.filter(({ firstPixel }) => firstPixel < segmentation.width);
  const isCeilingLine = (line: Line): boolean =>
    getLineOffset(line, seedPoint) > 0 &&
    topRow.some((point) => point.x > line.start && point.x < line.end && getLineOffset(line, point) < 0);
  const corners = findCorners(
    segmentation.cornerCandidates,
    segmentation.labels,
    createFlags(segmentation.superpixels.length, superpixels),
  )
    .filter((line) => line.isSteep || isCeilingLine(line))
    .map((line) => ({ line, seedOffset: getLineOffset(line, seedPoint) }));
  const isBeyond = (point: Point): boolean =>
    corners.some(({ line, seedOffset }) => getLineOffset(line, point) * seedOffset < 0);
  const addSeeds = [...earlierSeeds, seed].filter(({ operation }) => operation === 'add');
  if (corners.length === 0 || addSeeds.some(({ points }) => points.some(isBeyond))) return superpixels;

  const farSuperpixels = superpixels.filter(isBeyond);
  const farAreas = new Uint32Array(segmentation.segments.length);
  for (const { index, area } of farSuperpixels) farAreas[segmentByLabel[index].index] += area;
  const farFlags = createFlags(segmentation.superpixels.length, farSuperpixels);
  const isOverhang = ({ index, area }: Patch): boolean =>
    farAreas[index] < Math.min(MAX_OVERHANG_AREA, area / 2);
  return superpixels.filter(({ index }) => !farFlags[index] || isOverhang(segmentByLabel[index]));
}

export function limitColorDistance(
  seed: LocatedSeed,
  maxColorDistance: number,
  superpixels: Patch[],
): Patch[] {
  return superpixels.filter((superpixel) =>
    seed.superpixels.some((source) => computeColorDistance(source, superpixel) <= maxColorDistance),
  );
}

/** Drops the segments of earlier seeds with the opposite operation, and splits a segment that holds both kinds. */
export function excludeOppositeSeeds(
  { segmentation, earlierSeeds }: SeedContext,
  seed: LocatedSeed,
  superpixels: Patch[],
): Patch[] {
  const { segmentByLabel } = segmentation;
  const oppositeSources = new Set<Patch>();
  for (const { operation, superpixels: sources } of [...earlierSeeds, seed]) {
    for (const source of sources) {
      if (operation === seed.operation) oppositeSources.delete(source);
      else oppositeSources.add(source);
    }
  }
  if (oppositeSources.size === 0) return superpixels;

  const oppositeFlags = createFlags(
    segmentation.segments.length,
    [...oppositeSources].map(({ index }) => segmentByLabel[index]),
  );
  const isTapped = (segment: Patch): boolean => seed.costs[segment.index] === 0;
  const remaining = superpixels.filter(
    ({ index }) => !oppositeFlags[segmentByLabel[index].index] || isTapped(segmentByLabel[index]),
  );
  if (!seed.segments.some(({ index }) => oppositeFlags[index])) return remaining;
  const { origins } = findShortestPaths(
    segmentation.superpixels.length,
    [...oppositeSources, ...seed.superpixels],
    MAX_PATH_COST,
  );
  return remaining.filter(({ index }) => !oppositeSources.has(origins[index]));
}
