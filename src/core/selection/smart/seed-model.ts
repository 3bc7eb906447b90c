import type { Segmentation } from './segment-photo';
import { computeColorDistance, isSiding, type Appearance, type Patch } from './patches';
import { estimateAppearances, rankPathCosts, type LocatedSeed } from './seed';
import type fittedWeights from './weights.json';

export type SeedWeights = Pick<typeof fittedWeights, 'add' | 'subtract'>;

/** The fraction of the photo's height below which furniture and floors outnumber walls. */
const HORIZON_RATIO = 0.55;

const { abs, exp, log, max, min, sqrt } = Math;

export interface SeedContext {
  readonly segmentation: Segmentation;
  readonly earlierSeeds: readonly LocatedSeed[];
  /** The fraction of each segment that `earlierSeeds` selected. */
  readonly selectedFractions: Float32Array;
}

// Each addend to a measurement is its noise floor.
const scalePathCost = (cost: number): number => log(0.2 + cost);
const scaleColorDistance = (distance: number): number => log(0.03 + distance);

function getSaturation({ redBlue, greenMagenta }: Appearance): number {
  return sqrt(redBlue * redBlue + greenMagenta * greenMagenta);
}

/** Negative if `segment` resembles one of `seeds` in color, otherwise 0. */
function compareSeedColors(segment: Patch, seeds: readonly LocatedSeed[]): number {
  let result = 0;
  for (const { origins } of seeds)
    result = min(result, scaleColorDistance(computeColorDistance(segment, origins[segment.index])) + 1);
  return result;
}

/** Negative if a cheap path leads from `segment` to one of `seeds`, otherwise 0. */
function compareSeedPaths(segment: Patch, seeds: readonly LocatedSeed[]): number {
  let result = 0;
  for (const { costs } of seeds) result = min(result, scalePathCost(costs[segment.index]) - 1.5);
  return result;
}

/** The length of the weak boundaries with selected neighbors minus that with unselected ones. */
function measureSelectedAffinity({ links }: Patch, selectedFractions: Float32Array): number {
  let sum = 0;
  for (const { neighbor, weakLength } of links)
    sum += weakLength * (2 * selectedFractions[neighbor.index] - 1);
  return sum;
}

function scoreAddition(
  { segmentation, earlierSeeds, selectedFractions }: SeedContext,
  seed: LocatedSeed,
  weights: SeedWeights['add'],
): number[] {
  const { segments, surfaceIds, layouts, width, height } = segmentation;
  const addSeeds = earlierSeeds.filter(({ operation }) => operation === 'add');
  const subtractSeeds = earlierSeeds.filter(({ operation }) => operation === 'subtract');
  const appearanceByOrigin = estimateAppearances(segments, seed);
  const isOnSiding = [...addSeeds, seed].some((addSeed) => addSeed.segments.some(isSiding));
  const pathRanks = rankPathCosts(segments, seed);
  return segments.map((segment, index) => {
    const origin = seed.origins[index];
    const wall = appearanceByOrigin.get(origin)!;
    const layout = layouts[index];
    const colorDistance = computeColorDistance(segment, wall);
    const wallSaturation = getSaturation(wall);
    const colorSimilarity = exp(-colorDistance / (0.08 + 0.25 * wallSaturation));
    return (
      weights.bias +
      (addSeeds.length === 0 ? weights.isFirstSeed : 0) +
      weights.pathCost * scalePathCost(seed.costs[index]) +
      weights.pathRank * log(0.005 + pathRanks[index]) +
      (surfaceIds[index] === surfaceIds[origin.index] ? weights.isSameSurface : 0) +
      weights.colorDistance * scaleColorDistance(colorDistance) +
      weights.saturation * log(0.1 + min(getSaturation(segment), wallSaturation)) +
      weights.extraBrightness * max(0, segment.luminance - origin.luminance) +
      weights.extraTexture * max(0, segment.texture - wall.texture) +
      weights.sharedStripes * sqrt(min(segment.stripeFraction, wall.stripeFraction)) * colorSimilarity +
      weights.missingStripes * max(0, wall.stripeFraction - segment.stripeFraction) +
      (isOnSiding ? weights.sidingTrim * layout.trimScore : 0) +
      weights.area * log(segment.area) +
      (weights.horizontalDistance * abs(segment.x - origin.x)) / width +
      (weights.distanceBelow * max(0, segment.y - max(origin.y, HORIZON_RATIO * height))) / height +
      weights.topBorder * layout.topBorderFraction +
      weights.bottomBorder * layout.bottomBorderFraction +
      weights.sideBorder * layout.sideBorderFraction +
      weights.upperLine * layout.upperLineFraction +
      weights.addedColorDistance * compareSeedColors(segment, addSeeds) +
      weights.subtractedColorDistance * compareSeedColors(segment, subtractSeeds) +
      (weights.selectedAffinity * measureSelectedAffinity(segment, selectedFractions)) / layout.perimeter
    );
  });
}

function scoreSubtraction(
  { segmentation, earlierSeeds }: SeedContext,
  seed: LocatedSeed,
  weights: SeedWeights['subtract'],
): number[] {
  const addSeeds = earlierSeeds.filter(({ operation }) => operation === 'add');
  return segmentation.segments.map(
    (segment, index) =>
      weights.bias +
      weights.pathCost * scalePathCost(seed.costs[index]) +
      weights.colorDistance * scaleColorDistance(computeColorDistance(segment, seed.origins[index])) +
      weights.addedPathCost * compareSeedPaths(segment, addSeeds) +
      weights.addedColorDistance * compareSeedColors(segment, addSeeds),
  );
}

/** For each segment, the log odds that `seed` is meant to change it. The result is linear in `weights`. */
export function scoreSegments(context: SeedContext, seed: LocatedSeed, weights: SeedWeights): number[] {
  return seed.operation === 'add'
    ? scoreAddition(context, seed, weights.add)
    : scoreSubtraction(context, seed, weights.subtract);
}
