import type { RgbaImage } from '../geometry/types';
import { convertLabToHex } from './lab';
import { computeDeltaE2000, computeDeltaE76 } from './lab-difference';
import { buildLabHistogram, type WeightedLab } from './lab-histogram';
import { createCluster, moveCenters, runKMeans, type Cluster } from './lab-k-means';

export interface Shade {
  /** Uppercase `#RRGGBB`. */
  readonly hex: string;
  /** The fraction of the image that the shade stands for, 0 to 1. */
  readonly share: number;
}

export const MAX_SHADE_COUNT = 6;
const MEDIAN_STEP_COUNT = 3;
/** CIEDE2000. Closer clusters always merge. */
const IDENTICAL_DISTANCE = 2.5;
/** CIEDE2000. Closer clusters merge if no gap separates them, as in the shading of one surface. */
const SHADING_DISTANCE = 5.5;

/** CIEDE2000, except between near-neutrals, where it magnifies a camera's color noise beyond ΔE76. */
function computeShadeDistance(first: Cluster, second: Cluster): number {
  return Math.min(computeDeltaE2000(first, second), computeDeltaE76(first, second));
}

/** The two halves of an even gradient lie √3 times the sum of their root-mean-square radii apart. */
function areContiguous(first: Cluster, second: Cluster): boolean {
  const radiusSum =
    Math.sqrt(first.squaredError / first.weight) + Math.sqrt(second.squaredError / second.weight);
  return computeDeltaE76(first, second) < 2 * radiusSum + IDENTICAL_DISTANCE;
}

/** Merges the closest pair of near-identical clusters until none is left. */
function mergeClusters(clusters: readonly Cluster[]): readonly Cluster[] {
  const [closestPair] = clusters
    .flatMap((first, index) =>
      clusters
        .slice(index + 1)
        .map((second) => ({ first, second, distance: computeShadeDistance(first, second) })),
    )
    .filter(
      ({ first, second, distance }) =>
        distance < (areContiguous(first, second) ? SHADING_DISTANCE : IDENTICAL_DISTANCE),
    )
    .sort((firstPair, secondPair) => firstPair.distance - secondPair.distance);
  if (!closestPair) return clusters;
  const { first, second } = closestPair;
  return mergeClusters([
    createCluster(first.members.concat(second.members)),
    ...clusters.filter((cluster) => cluster !== first && cluster !== second),
  ]);
}

/** The 1 to 6 dominant shades of an opaque image by deterministic k-means in Lab, largest share first. */
export function extractShades(image: RgbaImage): Shade[] {
  const colors = buildLabHistogram(image);
  let centers: readonly WeightedLab[] = mergeClusters(runKMeans(colors, MAX_SHADE_COUNT));
  // Edge pixels and highlights pull a mean away from the object's own color, but hardly move a median.
  for (let step = 0; step < MEDIAN_STEP_COUNT; step++) centers = moveCenters(colors, centers, 'median');
  const totalWeight = centers.reduce((sum, { weight }) => sum + weight, 0);
  return centers
    .map((center) => ({ hex: convertLabToHex(center), share: center.weight / totalWeight }))
    .sort((first, second) => second.share - first.share);
}
