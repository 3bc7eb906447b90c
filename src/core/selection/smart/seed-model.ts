import type { MaskOperation } from '../../design/types';
import type { Point } from '../../geometry/types';
import type { PhotoAnalysis } from './analyze-photo';
import { computeColorDistance, findShortestPaths, type Patch, type ShortestPaths } from './patches';

/** Longer paths count as unconnected. */
const MAX_PATH_COST = 20;
/** The fraction of the photo's height below which furniture and floors outnumber walls. */
const HORIZON_RATIO = 0.55;

const { abs, exp, log, max, min, sqrt } = Math;

/** A tap or a scribble, located in a `PhotoAnalysis`. */
export interface LocatedSeed extends ShortestPaths {
  readonly operation: MaskOperation;
  readonly points: readonly Point[];
  readonly superpixels: readonly Patch[];
  readonly segments: readonly Patch[];
}

export interface SelectionState {
  /** 1 for each selected superpixel, otherwise 0. */
  readonly selectedFlags: Uint8Array;
  readonly seeds: readonly LocatedSeed[];
}

/** An ally is an earlier seed with the same operation, and a rival one with the opposite operation. */
export type SeedFeatureName =
  | 'bias'
  | 'isFirstSeed'
  | 'pathCost'
  | 'isSameSurface'
  | 'colorDistance'
  | 'saturation'
  | 'extraTexture'
  | 'stripeDifference'
  | 'sharedStripes'
  | 'horizontalDistance'
  | 'distanceAbove'
  | 'distanceBelow'
  | 'topBorder'
  | 'bottomBorder'
  | 'sideBorder'
  | 'upperLine'
  | 'allyColorDistance'
  | 'rivalColorDistance'
  | 'rivalPathCost'
  | 'selectedPerimeter'
  | 'selectedAffinity';
export type SeedFeatures = Readonly<Record<SeedFeatureName, number>>;

/** `points` lie inside the working copy, at most one pixel apart. */
export function locateSeed(
  analysis: PhotoAnalysis,
  operation: MaskOperation,
  points: readonly Point[],
): LocatedSeed {
  const labels = [
    ...new Set(points.map(({ x, y }) => analysis.labels[Math.floor(y) * analysis.width + Math.floor(x)])),
  ];
  const segments = [...new Set(labels.map((label) => analysis.segmentByLabel[label]))];
  return {
    operation,
    points,
    superpixels: labels.map((label) => analysis.superpixels[label]),
    segments,
    ...findShortestPaths(analysis.segments.length, segments, MAX_PATH_COST),
  };
}

function getSaturation({ redBlue, greenMagenta }: Patch): number {
  return sqrt(redBlue * redBlue + greenMagenta * greenMagenta);
}

/** Negative if `segment` resembles one of `seeds` in color, otherwise 0. */
function compareSeedColors(segment: Patch, seeds: readonly LocatedSeed[]): number {
  let distance = Infinity;
  for (const { origins } of seeds)
    distance = min(distance, computeColorDistance(segment, origins[segment.index]));
  return min(0, log(0.03 + distance) + 1);
}

/** Negative if a cheap path leads from `segment` to one of `seeds`, otherwise 0. */
function compareSeedPaths(segment: Patch, seeds: readonly LocatedSeed[]): number {
  let cost = Infinity;
  for (const { costs } of seeds) cost = min(cost, costs[segment.index]);
  return min(0, log(0.2 + cost) - 1.5);
}

/** For each segment, the inputs of the logistic model of "this segment is the surface that `seed` means". */
export function computeSeedFeatures(
  analysis: PhotoAnalysis,
  state: SelectionState,
  seed: LocatedSeed,
): SeedFeatures[] {
  const { segments, segmentByLabel, surfaceIds, layouts, width, height } = analysis;
  const allies = state.seeds.filter(({ operation }) => operation === seed.operation);
  const rivals = state.seeds.filter(({ operation }) => operation !== seed.operation);
  const selectedShares = new Float32Array(segments.length);
  for (const { index, area } of analysis.superpixels) {
    if (state.selectedFlags[index])
      selectedShares[segmentByLabel[index].index] += area / segmentByLabel[index].area;
  }

  return segments.map((segment) => {
    const origin = seed.origins[segment.index];
    const layout = layouts[segment.index];
    let selectedLength = 0;
    let affinitySum = 0;
    for (const { neighbor, length, cost } of segment.links) {
      const selectedShare = selectedShares[neighbor.index];
      selectedLength += length * selectedShare;
      affinitySum += length * exp(-cost) * (2 * selectedShare - 1);
    }
    return {
      bias: 1,
      isFirstSeed: allies.length === 0 ? 1 : 0,
      pathCost: log(0.2 + seed.costs[segment.index]),
      isSameSurface: surfaceIds[segment.index] === surfaceIds[origin.index] ? 1 : 0,
      colorDistance: log(0.03 + computeColorDistance(segment, origin)),
      saturation: log(0.1 + min(getSaturation(segment), getSaturation(origin))),
      extraTexture: max(0, segment.texture - origin.texture),
      stripeDifference: abs(segment.stripeShare - origin.stripeShare),
      sharedStripes: min(segment.stripeShare, origin.stripeShare),
      horizontalDistance: abs(segment.x - origin.x) / width,
      distanceAbove: max(0, origin.y - segment.y) / height,
      distanceBelow: max(0, segment.y - max(origin.y, HORIZON_RATIO * height)) / height,
      topBorder: layout.topBorderShare,
      bottomBorder: layout.bottomBorderShare,
      sideBorder: layout.sideBorderShare,
      upperLine: layout.upperLineShare,
      allyColorDistance: compareSeedColors(segment, allies),
      rivalColorDistance: compareSeedColors(segment, rivals),
      rivalPathCost: compareSeedPaths(segment, rivals),
      selectedPerimeter: selectedLength / layout.perimeter,
      selectedAffinity: affinitySum / layout.perimeter,
    };
  });
}
