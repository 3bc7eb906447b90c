import type { Segmentation } from './segment-photo';
import type { Patch } from './patches';
import { measureSelectedFractions, type LocatedSeed, type SelectionState } from './seed';
import {
  excludeOppositeSeeds,
  limitColorDistance,
  limitToWallSpan,
  stopAtBarriers,
  stopAtCorners,
} from './seed-limits';
import { scoreSegments, type SeedContext, type SeedWeights } from './seed-model';
import { DEFAULT_SELECTION_THRESHOLD } from './threshold';
import fittedWeights from './weights.json';

// Measured with `npm run evaluate:selection`.
/** Higher than for later seeds, to keep the first-tap leak rate below 20 %. */
const FIRST_SEED_MIN_LOG_ODDS = 0.8;
const LATER_SEED_MIN_LOG_ODDS = -0.6;
/** Limits the time of a later tap. */
const RESCORED_SEED_COUNT = 2;
/** The weight of a surface's mean in the log odds of its segments. */
const SURFACE_POOLING = 0.2;
/** Log odds per unit of `selectionThreshold`. */
const THRESHOLD_GAIN = 0.06;
/** Above this `selectionThreshold`, a seed crosses corners. */
const WHOLE_ROOM_THRESHOLD = 75;
/** Below this `selectionThreshold`, even the tapped segment shrinks toward the tapped color. */
const COLOR_LIMIT_THRESHOLD = 35;
/** The color distance that a `selectionThreshold` of 0 allows, in log units. */
const MIN_COLOR_LIMIT = 0.015;

function poolLogOdds(
  { segments, surfaceIds, superpixels }: Segmentation,
  logOdds: readonly number[],
): number[] {
  const sums = new Float32Array(superpixels.length);
  const areas = new Float32Array(superpixels.length);
  for (const { index, area } of segments) {
    sums[surfaceIds[index]] += area * logOdds[index];
    areas[surfaceIds[index]] += area;
  }
  return logOdds.map(
    (value, index) => value + SURFACE_POOLING * (sums[surfaceIds[index]] / areas[surfaceIds[index]] - value),
  );
}

/**
 * For each segment, its log odds less the minimum for selection. The first add seeds are scored again,
 * because `seed` and the selection so far are new evidence for the segments that they left out.
 */
function computeAddMargins(context: SeedContext, seed: LocatedSeed, weights: SeedWeights): number[] {
  const { segmentation, earlierSeeds } = context;
  const rescoredSeeds = earlierSeeds
    .filter(({ operation }) => operation === 'add')
    .slice(0, RESCORED_SEED_COUNT);
  const margins = segmentation.segments.map(() => -Infinity);
  for (const source of [...rescoredSeeds, seed]) {
    const otherSeeds = [...earlierSeeds, seed].filter((other) => other !== source);
    const minLogOdds =
      source === seed && earlierSeeds.length > 0 ? LATER_SEED_MIN_LOG_ODDS : FIRST_SEED_MIN_LOG_ODDS;
    const logOdds = poolLogOdds(
      segmentation,
      scoreSegments({ ...context, earlierSeeds: otherSeeds }, source, weights),
    );
    logOdds.forEach((value, index) => (margins[index] = Math.max(margins[index], value - minLogOdds)));
  }
  return margins;
}

/** Balances each segment's score against the cost of an outline that follows no visible edge. */
function chooseSegments(
  context: SeedContext,
  seed: LocatedSeed,
  selectionThreshold: number,
  weights: SeedWeights,
): Patch[] {
  const { segmentation, earlierSeeds, selectedFractions } = context;
  const isAdding = seed.operation === 'add';
  const thresholdOffset = THRESHOLD_GAIN * (selectionThreshold - DEFAULT_SELECTION_THRESHOLD);
  const margins = isAdding
    ? computeAddMargins(context, seed, weights)
    : poolLogOdds(segmentation, scoreSegments(context, seed, weights));

  // The gain of selecting a segment is the expected number of its right pixels minus that of its wrong ones.
  const sign = isAdding ? 1 : -1;
  const subtractSeeds = earlierSeeds.filter(({ operation }) => operation === 'subtract');
  const gains = segmentation.segments.map(({ index, area }) => {
    const isSelected = selectedFractions[index] > 0.5;
    if (isSelected === isAdding) return sign * area;
    // What an earlier seed subtracted stays out, unless the new seed is closer to it.
    if (isAdding && subtractSeeds.some(({ costs }) => costs[index] < seed.costs[index])) return -area;
    return sign * area * Math.tanh((margins[index] + sign * thresholdOffset) / 2);
  });
  for (const { operation, segments } of [...earlierSeeds, seed]) {
    for (const { index } of segments) gains[index] = operation === 'add' ? Infinity : -Infinity;
  }
  const isSelectedByIndex = segmentation.findMinimumCut(gains);
  return segmentation.segments.filter(({ index }) => isSelectedByIndex[index] === isAdding);
}

/** Returns the next state. An add seed never deselects, and a subtract seed never selects. */
export function applySeed(
  segmentation: Segmentation,
  state: SelectionState,
  seed: LocatedSeed,
  selectionThreshold: number,
  weights: SeedWeights = fittedWeights,
): SelectionState {
  const isAdding = seed.operation === 'add';
  const isLimitedToWall = isAdding && selectionThreshold <= WHOLE_ROOM_THRESHOLD;
  const context = {
    segmentation,
    earlierSeeds: state.seeds,
    selectedFractions: measureSelectedFractions(segmentation, state),
  };

  let segments = stopAtBarriers(context, seed, chooseSegments(context, seed, selectionThreshold, weights));
  if (isLimitedToWall) segments = limitToWallSpan(context, seed, segments);
  let superpixels = segments.flatMap(({ index }) => segmentation.superpixelsBySegment[index]);
  if (isLimitedToWall) superpixels = stopAtCorners(context, seed, superpixels);
  if (isAdding && selectionThreshold < COLOR_LIMIT_THRESHOLD) {
    const maxColorDistance =
      (MIN_COLOR_LIMIT * COLOR_LIMIT_THRESHOLD ** 2) / (COLOR_LIMIT_THRESHOLD - selectionThreshold) ** 2;
    superpixels = limitColorDistance(seed, maxColorDistance, superpixels);
  }
  superpixels = excludeOppositeSeeds(context, seed, superpixels);

  const selectedFlags = state.selectedFlags.slice();
  for (const { index } of superpixels.concat(seed.superpixels)) selectedFlags[index] = isAdding ? 1 : 0;
  return { selectedFlags, seeds: [...state.seeds, seed] };
}
