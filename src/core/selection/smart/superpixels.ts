import type { Size } from '../../geometry/types';
import type { LineMap } from './lines';
import type { LogColorImage } from './log-color-image';
import { processInChunks, type SlicedTask } from './time-slicing';

// Measured with `npm run evaluate:selection`.
/** Pixels. The mean area is about three times this. */
const MIN_AREA = 16;
/** Levels per square root of a log unit; the root spends most levels on faint differences. */
const LEVEL_SCALE = 130;
/** Levels added to a crack on a straight line. */
const LINE_LEVEL_BONUS = 30;

/** The level of cracks on a barrier or on the image border, which are never merged. */
const BLOCKED_LEVEL = 255;

export interface Superpixels extends Size {
  /** The superpixel of each pixel. Labels count up from 0 in the row-major order of their first pixels. */
  readonly labels: Uint16Array;
}

/** A bucket sort: one linked list of cracks for each level, terminated by -1. */
interface CrackBuckets {
  readonly heads: Int32Array;
  readonly links: Int32Array;
}

/** Inserts the left and top cracks of row `y` into their buckets. */
function sortCracks(
  { luminance, redBlue, greenMagenta, width }: LogColorImage,
  { lines, lineNumbers }: LineMap,
  { heads, links }: CrackBuckets,
  y: number,
): void {
  const { sqrt } = Math;
  const levelScale = LEVEL_SCALE;
  const maxLevel = BLOCKED_LEVEL - 1;
  const startCrack = 2 * y * width;
  const endCrack = startCrack + 2 * width;
  // Array reads dominate under Hermes, so a pixel's color stays in variables until it is the left neighbor.
  let ownLuminance = 0;
  let ownRedBlue = 0;
  let ownGreenMagenta = 0;
  for (let crack = startCrack; crack < endCrack; crack++) {
    let luminanceStep = ownLuminance;
    let redBlueStep = ownRedBlue;
    let greenStep = ownGreenMagenta;
    const index = crack >> 1;
    if (crack & 1) {
      if (y === 0) continue;
      const upperIndex = index - width;
      luminanceStep -= luminance[upperIndex];
      redBlueStep -= redBlue[upperIndex];
      greenStep -= greenMagenta[upperIndex];
    } else {
      ownLuminance = luminance[index];
      ownRedBlue = redBlue[index];
      ownGreenMagenta = greenMagenta[index];
      if (crack === startCrack) continue;
      luminanceStep -= ownLuminance;
      redBlueStep -= ownRedBlue;
      greenStep -= ownGreenMagenta;
    }
    const difference =
      (luminanceStep < 0 ? -2 : 2) * luminanceStep +
      (redBlueStep < 0 ? -redBlueStep : redBlueStep) +
      (greenStep < 0 ? -greenStep : greenStep);
    const lineNumber = lineNumbers[crack];
    let level = (levelScale * sqrt(difference) + (lineNumber ? LINE_LEVEL_BONUS : 0)) | 0;
    if (level > maxLevel) level = maxLevel;
    if (lineNumber && lines[lineNumber - 1].isBarrier) level = BLOCKED_LEVEL;
    links[crack] = heads[level];
    heads[level] = crack;
  }
}

/**
 * Removes up to `crackCount` cracks from the lowest buckets and unites the two sides of each, unless both
 * have reached MIN_AREA. In the union-find forest `parents`, a root holds its negated area.
 */
function mergeCracks(
  { heads, links }: CrackBuckets,
  parents: Int32Array,
  width: number,
  crackCount: number,
): void {
  const completeRoot = -MIN_AREA;
  let remainingCount = crackCount;
  for (let level = 0; level < BLOCKED_LEVEL && remainingCount > 0; level++) {
    let crack = heads[level];
    for (; crack >= 0 && remainingCount > 0; crack = links[crack], remainingCount--) {
      let first = crack >> 1;
      let second = first - (crack & 1 ? width : 1);
      let firstParent = parents[first];
      let secondParent = parents[second];
      if (firstParent === secondParent && firstParent >= 0) continue;
      for (; firstParent >= 0; firstParent = parents[first]) first = firstParent;
      for (; secondParent >= 0; secondParent = parents[second]) second = secondParent;
      if (first === second || (firstParent <= completeRoot && secondParent <= completeRoot)) continue;
      const root = firstParent < secondParent ? first : second;
      parents[root] = firstParent + secondParent;
      parents[first + second - root] = root;
    }
    heads[level] = crack;
  }
}

/** Labels the pixels from `start` to `end` and returns the new label count. */
function assignLabels(
  parents: Int32Array,
  labelByRoot: Int32Array,
  labels: Uint16Array,
  labelCount: number,
  start: number,
  end: number,
): number {
  let nextLabel = labelCount;
  for (let index = start; index < end; index++) {
    let root = index;
    for (let parent = parents[root]; parent >= 0; parent = parents[root]) root = parent;
    const label = labelByRoot[root];
    labels[index] = label >= 0 ? label : (labelByRoot[root] = nextLabel++);
  }
  return nextLabel;
}

/** An area-constrained watershed (Kruskal's algorithm). It has no seed grid, so thin trim gets its own superpixels. */
export function* computeSuperpixels(image: LogColorImage, lineMap: LineMap): SlicedTask<Superpixels> {
  const { width, height } = image;
  const pixelCount = width * height;
  const buckets = {
    heads: new Int32Array(BLOCKED_LEVEL + 1).fill(-1),
    links: new Int32Array(2 * pixelCount),
  };
  const parents = new Int32Array(pixelCount).fill(-1);
  const labelByRoot = parents.slice();
  const labels = new Uint16Array(pixelCount);
  let labelCount = 0;
  yield* processInChunks(height, 2 * width, (start, end) => {
    for (let y = start; y < end; y++) sortCracks(image, lineMap, buckets, y);
  });
  yield* processInChunks(2 * pixelCount, 1, (start, end) =>
    mergeCracks(buckets, parents, width, end - start),
  );
  yield* processInChunks(pixelCount, 1, (start, end) => {
    labelCount = assignLabels(parents, labelByRoot, labels, labelCount, start, end);
  });
  return { width, height, labels };
}
