import type { MaskOperation } from '../../design/types';
import type { Point } from '../../geometry/types';
import type { Segmentation } from './segment-photo';
import {
  computeColorDistance,
  findShortestPaths,
  type Appearance,
  type Patch,
  type ShortestPaths,
} from './patches';

/** Costlier paths count as unconnected. */
export const MAX_PATH_COST = 20;
/** Per unit of path cost. Measured with `npm run evaluate:selection`. */
const APPEARANCE_FALLOFF = 3;
/** Histogram bins per square root of a unit of path cost. */
const COST_BIN_SCALE = 14;

/** A tap or a scribble with the shortest paths from it to each segment. */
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

export function createEmptyState({ superpixels }: Segmentation): SelectionState {
  return { selectedFlags: new Uint8Array(superpixels.length), seeds: [] };
}

/** `points` lie inside the working copy, at most one pixel apart. */
export function locateSeed(
  segmentation: Segmentation,
  operation: MaskOperation,
  points: readonly Point[],
): LocatedSeed {
  const labels = [
    ...new Set(
      points.map(({ x, y }) => segmentation.labels[Math.floor(y) * segmentation.width + Math.floor(x)]),
    ),
  ];
  const segments = [...new Set(labels.map((label) => segmentation.segmentByLabel[label]))];
  const superpixels = labels.map((label) => segmentation.superpixels[label]);
  const { costs, origins } = findShortestPaths(segmentation.segments.length, segments, MAX_PATH_COST);
  return { operation, points, superpixels, segments, costs, origins };
}

/** The mean appearance around each segment of `seed`, so that a tap on one brick or stain stands for the wall. */
export function estimateAppearances(segments: readonly Patch[], seed: LocatedSeed): Map<Patch, Appearance> {
  const means = new Map(
    seed.segments.map((origin) => [
      origin,
      { weightSum: 0, luminance: 0, redBlue: 0, greenMagenta: 0, texture: 0, stripeFraction: 0 },
    ]),
  );
  for (const segment of segments) {
    const origin = seed.origins[segment.index];
    const dissimilarity = seed.costs[segment.index] + 2 * computeColorDistance(segment, origin);
    const weight = segment.area * Math.exp(-APPEARANCE_FALLOFF * dissimilarity);
    if (weight < 1) continue;
    const mean = means.get(origin)!;
    mean.weightSum += weight;
    const fraction = weight / mean.weightSum;
    mean.luminance += fraction * (segment.luminance - mean.luminance);
    mean.redBlue += fraction * (segment.redBlue - mean.redBlue);
    mean.greenMagenta += fraction * (segment.greenMagenta - mean.greenMagenta);
    mean.texture += fraction * (segment.texture - mean.texture);
    mean.stripeFraction += fraction * (segment.stripeFraction - mean.stripeFraction);
  }
  return means;
}

/** For each segment, the fraction of the photo with a cheaper path. Unlike the cost, it adapts to the photo's contrast. */
export function rankPathCosts(segments: readonly Patch[], { costs }: LocatedSeed): number[] {
  const bins = segments.map(({ index }) => Math.floor(COST_BIN_SCALE * Math.sqrt(costs[index])));
  const cumulativeAreas = new Float32Array(Math.ceil(COST_BIN_SCALE * Math.sqrt(MAX_PATH_COST)) + 2);
  for (const { index, area } of segments) cumulativeAreas[bins[index] + 1] += area;
  for (let bin = 1; bin < cumulativeAreas.length; bin++) cumulativeAreas[bin] += cumulativeAreas[bin - 1];
  const totalArea = cumulativeAreas[cumulativeAreas.length - 1];
  return bins.map((bin) => cumulativeAreas[bin] / totalArea);
}

/** The selected fraction of each segment's area. */
export function measureSelectedFractions(
  { segments, superpixels, segmentByLabel }: Segmentation,
  { selectedFlags }: SelectionState,
): Float32Array {
  const fractions = new Float32Array(segments.length);
  for (let label = selectedFlags.indexOf(1); label >= 0; label = selectedFlags.indexOf(1, label + 1)) {
    const segment = segmentByLabel[label];
    fractions[segment.index] += superpixels[label].area / segment.area;
  }
  return fractions;
}
