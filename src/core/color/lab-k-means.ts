import type { Lab } from './lab';
import { computeDeltaE76 } from './lab-difference';
import type { WeightedLab } from './lab-histogram';

/** `l`, `a` and `b` are the weighted mean of `members`. */
export interface Cluster extends WeightedLab {
  readonly members: readonly WeightedLab[];
  /** The weighted sum of the members' squared ΔE76 from the mean. */
  readonly squaredError: number;
  readonly widestAxis: keyof Lab;
}

const MAX_ITERATION_COUNT = 8;
/** ΔE76, one just-noticeable difference. Iteration ends when no center moves farther. */
const CONVERGENCE_DISTANCE = 2.3;

export function createCluster(members: readonly WeightedLab[]): Cluster {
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
function splitClusters(colors: readonly WeightedLab[], maxClusterCount: number): Cluster[] {
  const clusters = [createCluster(colors)];
  while (clusters.length < maxClusterCount && clusters[0].members.length > 1) {
    const { members, widestAxis, [widestAxis]: pivot } = clusters[0];
    const lowerMembers: WeightedLab[] = [];
    const upperMembers: WeightedLab[] = [];
    for (const member of members) (member[widestAxis] <= pivot ? lowerMembers : upperMembers).push(member);
    clusters.splice(0, 1, createCluster(lowerMembers), createCluster(upperMembers));
    clusters.sort((first, second) => second.squaredError - first.squaredError);
  }
  return clusters;
}

function findNearestCenter<Center extends Lab>(centers: readonly Center[], { l, a, b }: Lab): Center {
  let nearest = centers[0];
  let minSquaredDistance = Infinity;
  for (const center of centers) {
    const deltaL = center.l - l;
    if (deltaL * deltaL >= minSquaredDistance) continue;
    const deltaA = center.a - a;
    const deltaB = center.b - b;
    const squaredDistance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearest = center;
    }
  }
  return nearest;
}

/**
 * Moves each center to the mean of its nearest colors (Lloyd), or one step toward their geometric median
 * (Weiszfeld). A center that is nearest to no color is dropped.
 */
export function moveCenters(
  colors: readonly WeightedLab[],
  centers: readonly Lab[],
  statistic: 'mean' | 'median',
): WeightedLab[] {
  const accumulators = centers.map(({ l, a, b }) => ({
    l,
    a,
    b,
    weight: 0,
    divisor: 0,
    sumL: 0,
    sumA: 0,
    sumB: 0,
  }));
  for (const color of colors) {
    const nearest = findNearestCenter(accumulators, color);
    // The 1 stands for the spread within a histogram cell, and prevents a division by zero.
    const factor = statistic === 'mean' ? color.weight : color.weight / (1 + computeDeltaE76(color, nearest));
    nearest.weight += color.weight;
    nearest.divisor += factor;
    nearest.sumL += factor * color.l;
    nearest.sumA += factor * color.a;
    nearest.sumB += factor * color.b;
  }
  return accumulators
    .filter(({ weight }) => weight > 0)
    .map(({ sumL, sumA, sumB, divisor, weight }) => ({
      l: sumL / divisor,
      a: sumA / divisor,
      b: sumB / divisor,
      weight,
    }));
}

/** Deterministic weighted k-means. `colors` must be distinct and not empty. */
export function runKMeans(colors: readonly WeightedLab[], maxClusterCount: number): Cluster[] {
  let centers: readonly Lab[] = splitClusters(colors, maxClusterCount);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const previous = centers;
    centers = moveCenters(colors, previous, 'mean');
    if (centers.every((center, index) => computeDeltaE76(center, previous[index]) < CONVERGENCE_DISTANCE))
      break;
  }
  const groups = centers.map(({ l, a, b }) => ({ l, a, b, members: [] as WeightedLab[] }));
  for (const color of colors) findNearestCenter(groups, color).members.push(color);
  return groups.filter(({ members }) => members.length > 0).map(({ members }) => createCluster(members));
}
