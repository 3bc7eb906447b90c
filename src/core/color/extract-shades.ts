import type { RgbaImage } from '../geometry/types';
import { buildLabHistogram, type WeightedLab } from './extract-shades-histogram';
import { convertLabToHex, type Lab } from './lab';
import { computeDeltaE2000, computeDeltaE76 } from './lab-difference';

export interface Shade {
  /** Uppercase `#RRGGBB`. */
  readonly hex: string;
  /** The fraction of the image that the shade stands for, 0 to 1. */
  readonly share: number;
}

/** `l`, `a` and `b` are the weighted mean of `members`. */
interface Cluster extends WeightedLab {
  readonly members: readonly WeightedLab[];
  /** The weighted sum of the members' squared ΔE76 from the mean. */
  readonly squaredError: number;
  readonly widestAxis: keyof Lab;
}

export const MAX_SHADE_COUNT = 6;
const MAX_ITERATION_COUNT = 12;
/** ΔE76. Iteration ends when no center moves farther. */
const CONVERGENCE_DISTANCE = 0.5;
const MEDIAN_ITERATION_COUNT = 3;
/** CIEDE2000. Closer clusters always merge. */
const IDENTICAL_DISTANCE = 2.5;
/** CIEDE2000. Closer clusters merge if no gap separates them, as in the shading of one surface. */
const SHADING_DISTANCE = 6;

function createCluster(members: readonly WeightedLab[]): Cluster {
  let weight = 0;
  let sumL = 0;
  let sumA = 0;
  let sumB = 0;
  let squareSumL = 0;
  let squareSumA = 0;
  let squareSumB = 0;
  for (const { l, a, b, weight: memberWeight } of members) {
    weight += memberWeight;
    sumL += memberWeight * l;
    sumA += memberWeight * a;
    sumB += memberWeight * b;
    squareSumL += memberWeight * l * l;
    squareSumA += memberWeight * a * a;
    squareSumB += memberWeight * b * b;
  }
  const errorL = squareSumL - (sumL * sumL) / weight;
  const errorA = squareSumA - (sumA * sumA) / weight;
  const errorB = squareSumB - (sumB * sumB) / weight;
  return {
    l: sumL / weight,
    a: sumA / weight,
    b: sumB / weight,
    weight,
    members,
    squaredError: Math.max(0, errorL + errorA + errorB),
    widestAxis: errorL >= errorA && errorL >= errorB ? 'l' : errorA >= errorB ? 'a' : 'b',
  };
}

/** Seeds k-means without randomness: splits the cluster with the largest error at its mean, repeatedly. */
function splitClusters(colors: readonly WeightedLab[]): Cluster[] {
  const clusters = [createCluster(colors)];
  while (clusters.length < MAX_SHADE_COUNT && clusters[0].members.length > 1) {
    const { members, widestAxis, [widestAxis]: pivot } = clusters[0];
    const lowerMembers: WeightedLab[] = [];
    const upperMembers: WeightedLab[] = [];
    for (const member of members) (member[widestAxis] <= pivot ? lowerMembers : upperMembers).push(member);
    clusters.splice(0, 1, createCluster(lowerMembers), createCluster(upperMembers));
    clusters.sort((first, second) => second.squaredError - first.squaredError);
  }
  return clusters;
}

/** One Lloyd iteration. A cluster that loses all its members is dropped. */
function reassignMembers(clusters: readonly Cluster[]): Cluster[] {
  const centers = clusters.map(({ l, a, b }) => ({ l, a, b, members: [] as WeightedLab[] }));
  clusters.forEach((cluster, clusterIndex) => {
    for (const member of cluster.members) {
      const { l, a, b } = member;
      let nearest = centers[clusterIndex];
      let minSquaredDistance = Infinity;
      for (const center of centers) {
        const deltaL = center.l - l;
        const deltaA = center.a - a;
        const deltaB = center.b - b;
        const squaredDistance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
        if (squaredDistance < minSquaredDistance) {
          minSquaredDistance = squaredDistance;
          nearest = center;
        }
      }
      nearest.members.push(member);
    }
  });
  return centers.filter(({ members }) => members.length > 0).map(({ members }) => createCluster(members));
}

function runKMeans(initialClusters: readonly Cluster[]): readonly Cluster[] {
  let clusters = initialClusters;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const previous = clusters;
    clusters = reassignMembers(previous);
    if (clusters.every((cluster, index) => computeDeltaE76(cluster, previous[index]) < CONVERGENCE_DISTANCE))
      break;
  }
  return clusters;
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
        .map((second) => ({ first, second, distance: computeDeltaE2000(first, second) })),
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

/**
 * Approximates the geometric median by Weiszfeld's algorithm. Unlike the mean, it minimizes the mean ΔE76,
 * and edge pixels or highlights hardly pull it away from the object's own color.
 */
function computeMedian(cluster: Cluster): Lab {
  const { sqrt } = Math;
  let { l, a, b } = cluster;
  for (let iteration = 0; iteration < MEDIAN_ITERATION_COUNT; iteration++) {
    let weightSum = 0;
    let shiftL = 0;
    let shiftA = 0;
    let shiftB = 0;
    for (const member of cluster.members) {
      const deltaL = member.l - l;
      const deltaA = member.a - a;
      const deltaB = member.b - b;
      // The 1 stands for the spread within a histogram cell, and prevents a division by zero.
      const weight = member.weight / sqrt(1 + deltaL * deltaL + deltaA * deltaA + deltaB * deltaB);
      weightSum += weight;
      shiftL += weight * deltaL;
      shiftA += weight * deltaA;
      shiftB += weight * deltaB;
    }
    l += shiftL / weightSum;
    a += shiftA / weightSum;
    b += shiftB / weightSum;
  }
  return { l, a, b };
}

/** The 1 to 6 dominant shades of an opaque image by deterministic k-means in Lab, largest share first. */
export function extractShades(image: RgbaImage): Shade[] {
  const clusters = mergeClusters(runKMeans(splitClusters(buildLabHistogram(image))));
  const totalWeight = clusters.reduce((sum, { weight }) => sum + weight, 0);
  return clusters
    .map((cluster) => ({ hex: convertLabToHex(computeMedian(cluster)), share: cluster.weight / totalWeight }))
    .sort((first, second) => second.share - first.share);
}
