import type { Point } from '../../geometry/types';
import { getMergeProbability, type RegionGraph } from './region-graph';

/** The `stripeFraction` from which a region counts as siding. Measured with `npm run evaluate:selection`. */
const MIN_SIDING_FRACTION = 0.25;

/** Means over a region; colors are in log units. */
export interface Appearance {
  readonly luminance: number;
  readonly redBlue: number;
  readonly greenMagenta: number;
  /** The logarithm of the mean luminance gradient. */
  readonly texture: number;
  readonly stripeFraction: number;
}

/** An immutable summary of a superpixel or a segment, at its centroid. */
export interface Patch extends Point, Appearance {
  /** Its index among the patches of the same graph. */
  readonly index: number;
  readonly firstPixel: number;
  readonly area: number;
  readonly links: PatchLink[];
}

interface PatchLink {
  readonly neighbor: Patch;
  /** The negative logarithm of the probability that both are one surface. Infinite across a barrier. */
  readonly cost: number;
  /** The cracks between both, times the probability that they are one surface. */
  readonly weakLength: number;
}

/** Returns one patch for each of `regions`, in the same order. */
export function createPatches({ regions, boundaries }: RegionGraph): Patch[] {
  const patches = regions.map((region, index): Patch => ({
    index,
    firstPixel: region.firstPixel,
    area: region.area,
    x: region.xSum / region.area,
    y: region.ySum / region.area,
    luminance: region.luminanceSum / region.area,
    redBlue: region.redBlueSum / region.area,
    greenMagenta: region.greenMagentaSum / region.area,
    texture: Math.log(0.004 + (region.xTextureSum + region.yTextureSum) / region.area),
    stripeFraction: region.stripeSum / region.area,
    links: [],
  }));
  const patchByLabel: Patch[] = [];
  regions.forEach(({ label }, index) => (patchByLabel[label] = patches[index]));
  for (const boundary of boundaries) {
    const first = patchByLabel[boundary.first.label];
    const second = patchByLabel[boundary.second.label];
    const probability = getMergeProbability(boundary);
    const cost = -Math.log(probability);
    const weakLength = boundary.length * probability;
    first.links.push({ neighbor: second, cost, weakLength });
    second.links.push({ neighbor: first, cost, weakLength });
  }
  return patches;
}

export function isSiding({ stripeFraction }: Appearance): boolean {
  return stripeFraction > MIN_SIDING_FRACTION;
}

/** Log units. Luminance counts little, because shading changes it. */
export function computeColorDistance(first: Appearance, second: Appearance): number {
  const redBlue = first.redBlue - second.redBlue;
  const greenMagenta = 1.5 * (first.greenMagenta - second.greenMagenta);
  return (
    Math.sqrt(redBlue * redBlue + greenMagenta * greenMagenta) +
    0.15 * Math.abs(first.luminance - second.luminance)
  );
}

export interface ShortestPaths {
  /** For each patch, the lowest sum of link costs from a source; at most `maxCost`. */
  readonly costs: Float64Array;
  /** For each patch, the source of that path. */
  readonly origins: Patch[];
}

/** Queue-based Bellman-Ford. Paths enter only the patches for which `canEnter` is true. */
export function findShortestPaths(
  patchCount: number,
  sources: readonly Patch[],
  maxCost: number,
  canEnter?: (patch: Patch) => boolean,
): ShortestPaths {
  const costs = new Float64Array(patchCount).fill(maxCost);
  const origins = new Array<Patch>(patchCount).fill(sources[0]);
  const queuedFlags = new Uint8Array(patchCount);
  const queue = [...sources];
  for (const source of sources) {
    costs[source.index] = 0;
    origins[source.index] = source;
  }
  for (let head = 0; head < queue.length; head++) {
    const { index, links } = queue[head];
    const pathCost = costs[index];
    queuedFlags[index] = 0;
    for (let linkIndex = 0; linkIndex < links.length; linkIndex++) {
      const { neighbor, cost } = links[linkIndex];
      if (pathCost + cost >= costs[neighbor.index] || canEnter?.(neighbor) === false) continue;
      costs[neighbor.index] = pathCost + cost;
      origins[neighbor.index] = origins[index];
      if (!queuedFlags[neighbor.index]) queue.push(neighbor);
      queuedFlags[neighbor.index] = 1;
    }
  }
  return { costs, origins };
}
