import type { RgbaImage } from '../geometry/types';
import { convertLabToHex } from './lab';
import { computeDeltaE2000, computeDeltaE76 } from './lab-difference';
import { buildLabHistogram, type WeightedLab } from './lab-histogram';
import { createCluster, moveCenters, runKMeans, type Cluster } from './lab-k-means';

export interface Shade {
  /** Uppercase `#RRGGBB`. */
  readonly hex: string;
  /** The fraction of the image that the shade stands for, 0 to 1. */
  readonly areaFraction: number;
}

export const MAX_SHADE_COUNT = 6;
const MEDIAN_STEP_COUNT = 3;
/** CIEDE2000. Closer clusters always merge. */
const IDENTICAL_DISTANCE = 2.5;
/** CIEDE2000. Closer clusters merge if no gap separates them, as in the shading of one surface. */
const SHADING_DISTANCE = 4.5;
/** ΔE76. In an image with a smaller radius, all clusters that no gap separates are one plain object. */
const PLAIN_IMAGE_RADIUS = 7;

/** The root-mean-square ΔE76 of the members from the mean. */
function computeRadius({ squaredError, weight }: Cluster): number {
  return Math.sqrt(squaredError / weight);
}

/** The two halves of an even gradient lie √3 times the sum of their root-mean-square radii apart. */
function areContiguous(first: Cluster, second: Cluster): boolean {
  const radiusSum = computeRadius(first) + computeRadius(second);
  return computeDeltaE76(first, second) < 2 * radiusSum + IDENTICAL_DISTANCE;
}

/** Merges the closest pair of near-identical clusters until none is left. */
function mergeClusters(clusters: readonly Cluster[], shadingDistance: number): readonly Cluster[] {
  const [closestPair] = clusters
    .flatMap((first, index) =>
      clusters
        .slice(index + 1)
        .map((second) => ({ first, second, distance: computeDeltaE2000(first, second) })),
    )
    .filter(
      ({ first, second, distance }) =>
        distance < (areContiguous(first, second) ? shadingDistance : IDENTICAL_DISTANCE),
    )
    .sort((firstPair, secondPair) => firstPair.distance - secondPair.distance);
  if (!closestPair) return clusters;
  const { first, second } = closestPair;
  const otherClusters = clusters.filter((cluster) => cluster !== first && cluster !== second);
  return mergeClusters(
    [createCluster(first.members.concat(second.members)), ...otherClusters],
    shadingDistance,
  );
}

/** The 1 to 6 dominant shades of an opaque image by deterministic k-means in Lab, largest area first. */
export function extractShades(image: RgbaImage): Shade[] {
  const colors = buildLabHistogram(image);
  const clusters = runKMeans(colors, MAX_SHADE_COUNT);
  const isPlain = computeRadius(createCluster(clusters)) < PLAIN_IMAGE_RADIUS;
  let centers: readonly WeightedLab[] = mergeClusters(clusters, isPlain ? Infinity : SHADING_DISTANCE);
  // Edge pixels and highlights pull a mean away from the object's own color, but hardly move a median.
  for (let step = 0; step < MEDIAN_STEP_COUNT; step++) centers = moveCenters(colors, centers, 'median');
  const totalWeight = centers.reduce((sum, { weight }) => sum + weight, 0);
  return centers
    .map((center) => ({ hex: convertLabToHex(center), areaFraction: center.weight / totalWeight }))
    .sort((first, second) => second.areaFraction - first.areaFraction);
}
