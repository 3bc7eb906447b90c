import type { MaskOperation } from '../../design/types';
import type { PhotoAnalysis } from './analyze-photo';
import type { Patch } from './patches';
import { createFlags, spareRivals, stayOnWall, stopAtBarriers, stopAtCorners } from './seed-limits';
import {
  computeSeedFeatures,
  type LocatedSeed,
  type SeedFeatureName,
  type SeedFeatures,
  type SelectionState,
} from './seed-model';
import { DEFAULT_SELECTION_THRESHOLD } from './threshold';
import fittedWeights from './weights.json';

export type SeedWeights = Readonly<Record<MaskOperation, Partial<SeedFeatures>>>;

/** Log odds per unit of `selectionThreshold`. */
const THRESHOLD_GAIN = 0.07;
export const P = { sm: 10, t0: 0.7, t1: -0.3, t2: 0, pool: 0.2, span: 1, corner: 1 };

function computeLogOdds(features: readonly SeedFeatures[], weights: Partial<SeedFeatures>): number[] {
  const terms = Object.entries(weights).map(([name, weight]) => ({ name: name as SeedFeatureName, weight }));
  return features.map((values) => {
    let sum = 0;
    for (const { name, weight } of terms) sum += weight * values[name];
    return sum;
  });
}

/** Pulls each segment toward its neighbors across weak boundaries, so that a selection ends at an edge. */
function smoothLogOdds(segments: readonly Patch[], logOdds: readonly number[]): number[] {
  const smoothed = [...logOdds];
  for (let pass = 0; pass < 2; pass++) {
    for (const { index, area, links } of segments) {
      let weightSum = area;
      let sum = area * logOdds[index];
      for (const { neighbor, length, cost } of links) {
        const weight = P.sm * length * Math.exp(-2 * cost);
        weightSum += weight;
        sum += weight * smoothed[neighbor.index];
      }
      smoothed[index] = sum / weightSum;
    }
  }
  return smoothed;
}

/** Pulls each segment toward the mean of its surface. */
function poolLogOdds(
  { segments, surfaceIds, superpixels }: PhotoAnalysis,
  logOdds: readonly number[],
): number[] {
  const sums = new Float32Array(superpixels.length);
  const areas = new Float32Array(superpixels.length);
  for (const { index, area } of segments) {
    sums[surfaceIds[index]] += area * logOdds[index];
    areas[surfaceIds[index]] += area;
  }
  return logOdds.map(
    (value, index) => value + P.pool * (sums[surfaceIds[index]] / areas[surfaceIds[index]] - value),
  );
}

/** Returns the next state. An add seed never deselects, and a subtract seed never selects. */
export function applySeed(
  analysis: PhotoAnalysis,
  state: SelectionState,
  seed: LocatedSeed,
  selectionThreshold: number,
  weights: SeedWeights = fittedWeights,
): SelectionState {
  const isAdding = seed.operation === 'add';
  const features = computeSeedFeatures(analysis, state, seed);
  const logOdds = smoothLogOdds(
    analysis.segments,
    poolLogOdds(analysis, computeLogOdds(features, weights[seed.operation])),
  );
  const minLogOdds = isAdding
    ? (state.seeds.length === 0 ? P.t0 : P.t1) -
      THRESHOLD_GAIN * (selectionThreshold - DEFAULT_SELECTION_THRESHOLD)
    : P.t2;

  let segments = analysis.segments.filter(
    ({ index }) => logOdds[index] > minLogOdds || seed.costs[index] === 0,
  );
  segments = stopAtBarriers(analysis, seed, segments);
  if (isAdding && P.span) segments = stayOnWall(analysis, state, seed, segments);
  const segmentFlags = createFlags(analysis.segments.length, segments);
  let superpixels = analysis.superpixels.filter(
    ({ index }) => segmentFlags[analysis.segmentByLabel[index].index],
  );
  if (isAdding && (P.corner == 1 || (P.corner == 2 && !state.seeds.length)))
    superpixels = stopAtCorners(analysis, seed, superpixels);
  superpixels = spareRivals(analysis, state, seed, superpixels);

  const selectedFlags = state.selectedFlags.slice();
  for (const { index } of superpixels.concat(seed.superpixels)) selectedFlags[index] = isAdding ? 1 : 0;
  return { selectedFlags, seeds: [...state.seeds, seed] };
}
