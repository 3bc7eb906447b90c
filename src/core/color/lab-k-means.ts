import type { Lab } from './lab';
import { computeDeltaE76 } from './lab-difference';
import type { HistogramColor, WeightedLab } from './lab-histogram';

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
/** Weiszfeld's step falls short of the median. Any factor below 2 still converges. */
const MEDIAN_RELAXATION = 1.8;

const { sqrt } = Math;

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

/** Sets each color's `centerIndex` to that of its nearest center, and its `squaredDistance` from it. */
function assignColors(colors: readonly HistogramColor[], centers: readonly Lab[]): void {
  // No other center is nearer to a color within half the distance between its center and the closest one.
  const squaredSafeRadii = centers.map(
    (center) =>
      Math.min(...centers.map((other) => (other === center ? Infinity : computeDeltaE76(center, other)))) **
        2 /
      4,
  );
  for (const color of colors) {
    const { l, a, b } = color;
    // Centers can have been dropped or merged since the last call.
    const centerIndex = (color.centerIndex %= centers.length);
    const previous = centers[centerIndex];
    let deltaL = previous.l - l;
    let deltaA = previous.a - a;
    let deltaB = previous.b - b;
    let minSquaredDistance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
    if (minSquaredDistance >= squaredSafeRadii[centerIndex]) {
      for (let index = centers.length - 1; index >= 0; index--) {
        const center = centers[index];
        deltaL = center.l - l;
        if (index === centerIndex || deltaL * deltaL >= minSquaredDistance) continue;
        deltaA = center.a - a;
        deltaB = center.b - b;
        const squaredDistance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
        if (squaredDistance < minSquaredDistance) {
          minSquaredDistance = squaredDistance;
          color.centerIndex = index;
        }
      }
    }
    color.squaredDistance = minSquaredDistance;
  }
}

/**
 * Moves each center to the mean of its nearest colors (Lloyd), or one step toward their geometric median
 * (Weiszfeld). A center that is nearest to no color is dropped.
 */
export function moveCenters(
  colors: readonly HistogramColor[],
  centers: readonly Lab[],
  statistic: 'mean' | 'median',
): WeightedLab[] {
  assignColors(colors, centers);
  const isMean = statistic === 'mean';
  const sums = centers.map(() => ({ weight: 0, divisor: 0, l: 0, a: 0, b: 0 }));
  for (const { l, a, b, weight, centerIndex, squaredDistance } of colors) {
    const sum = sums[centerIndex];
    // The 1 stands for the spread within a histogram cell, and prevents a division by zero.
    const factor = isMean ? weight : weight / (1 + sqrt(squaredDistance));
    sum.weight += weight;
    sum.divisor += factor;
    sum.l += factor * l;
    sum.a += factor * a;
    sum.b += factor * b;
  }
  const relaxation = isMean ? 1 : MEDIAN_RELAXATION;
  return sums
    .map((sum, index) => {
      const { l, a, b } = centers[index];
      return {
        l: l + relaxation * (sum.l / sum.divisor - l),
        a: a + relaxation * (sum.a / sum.divisor - a),
        b: b + relaxation * (sum.b / sum.divisor - b),
        weight: sum.weight,
      };
    })
    .filter(({ weight }) => weight > 0);
}

/** Deterministic weighted k-means. `colors` must be distinct and not empty. */
export function runKMeans(colors: readonly HistogramColor[], maxClusterCount: number): Cluster[] {
  let centers: readonly Lab[] = splitClusters(colors, maxClusterCount);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const previous = centers;
    centers = moveCenters(colors, previous, 'mean');
    if (centers.every((center, index) => computeDeltaE76(center, previous[index]) < CONVERGENCE_DISTANCE))
      break;
  }
  assignColors(colors, centers);
  const groups = centers.map((): HistogramColor[] => []);
  for (const color of colors) groups[color.centerIndex].push(color);
  return groups.filter((members) => members.length > 0).map(createCluster);
}
