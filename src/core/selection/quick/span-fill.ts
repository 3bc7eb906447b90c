import type { Point } from '../../geometry/types';
import { LEVEL_COUNT, type ColorLevels, type IndexedImage } from './indexed-image';
import { addSpansToExtent, type SpanExtent } from './span-extent';

/**
 * A 4-connected scanline flood fill that can resume at a higher tolerance and roll back to a lower one.
 * Its frontier holds the rejected pixels that touch it, in one linked list for each color level. A link is a
 * pixel index plus 1, or END_OF_LIST.
 */
export interface SpanFill extends ColorLevels {
  readonly image: IndexedImage;
  /** 255 for each pixel that is filled or on a barrier, else 0. */
  readonly closed: Uint8Array;
  /** For each pixel, the link to the next one in its frontier list, or 0 if it is in no list. */
  readonly frontierLinks: Int32Array;
  /** By descending tolerance. The buffers above are in the state of the first one. */
  readonly checkpoints: Checkpoint[];
}

/** The state of a fill that is complete at `tolerance`. */
interface Checkpoint {
  readonly tolerance: number;
  /** The start index and exclusive end index of each span filled since the previous checkpoint. */
  readonly spans: Int32Array;
  /** For each color level, the link to the first pixel of its frontier list. */
  readonly frontierHeads: Int32Array;
  readonly extent: SpanExtent;
}

const END_OF_LIST = -1;
/** A falling tolerance leaves a checkpoint at the next lower multiple of each, for later ones to resume. */
const CHECKPOINT_INTERVALS = [16, 8, 4];

/** Returns a fill without pixels, whose frontier is the pixel (`x`, `y`). */
export function createSpanFill(
  image: IndexedImage,
  { x, y }: Point,
  barrierIndices: readonly number[],
): SpanFill {
  const seedIndex = y * image.width + x;
  const closed = new Uint8Array(image.width * image.height);
  for (const index of barrierIndices) closed[index] = 255;
  const frontierLinks = new Int32Array(closed.length);
  const frontierHeads = new Int32Array(LEVEL_COUNT).fill(END_OF_LIST);
  frontierLinks[seedIndex] = END_OF_LIST;
  frontierHeads[1] = seedIndex + 1;
  const extent = { filledCount: 0, left: x, top: y, right: x, bottom: y };
  const checkpoint = { tolerance: -1, spans: new Int32Array(0), frontierHeads, extent };
  return { ...image.createColorLevels(seedIndex), image, closed, frontierLinks, checkpoints: [checkpoint] };
}

/** Typed arrays serve as stacks, because appending to a plain array is several times slower under Hermes. */
function doubleCapacity(values: Int32Array): Int32Array {
  const enlarged = new Int32Array(2 * values.length);
  enlarged.set(values);
  return enlarged;
}

/** Continues `fill` to `tolerance`, which must be above that of its first checkpoint. */
function growFill(fill: SpanFill, tolerance: number): void {
  // No closures or function calls: Hermes keeps every variable in a register, which saves about 10 %.
  const { closed, frontierLinks, levelByColorIndex, computeLevel } = fill;
  const { width, colorIndices } = fill.image;
  const [base] = fill.checkpoints;
  const pixelCount = closed.length;
  const maxLevel = tolerance + 1;
  const frontierHeads = base.frontierHeads.slice();
  let spans: Int32Array = new Int32Array(64);
  let spansLength = 0;
  /** A stack of ranges within one row: a start index and a length, negated if the scan moves upward. */
  let ranges: Int32Array = new Int32Array(64);
  let rangesLength = 0;

  for (let entryLevel = base.tolerance + 2; entryLevel <= maxLevel; entryLevel++) {
    for (let link = frontierHeads[entryLevel]; link > 0; link = frontierLinks[link - 1]) {
      if (closed[link - 1]) continue;
      // Scan downward from this frontier pixel, and upward from the pixel above it.
      if (closed[link - 1 - width] === 0) {
        ranges[rangesLength++] = link - 1 - width;
        ranges[rangesLength++] = -1;
      }
      ranges[rangesLength++] = link - 1;
      ranges[rangesLength++] = 1;

      // Invariant: each open neighbor of a filled pixel is in a range or in the frontier.
      while (rangesLength > 0) {
        const signedLength = ranges[--rangesLength];
        const rangeStart = ranges[--rangesLength];
        if (rangeStart < 0 || rangeStart >= pixelCount) continue;
        const direction = signedLength > 0 ? 1 : -1;
        const rangeEnd = rangeStart + direction * signedLength;

        for (let index = rangeStart; index < rangeEnd; index++) {
          // Advance to the next accepted pixel. Rejected ones join the frontier.
          let level = 0;
          for (; index < rangeEnd; index++) {
            if (closed[index]) continue;
            level = levelByColorIndex[colorIndices[index]] || computeLevel(index);
            if (level <= maxLevel) break;
            if (frontierLinks[index]) continue;
            frontierLinks[index] = frontierHeads[level];
            frontierHeads[level] = index + 1;
          }
          if (index === rangeEnd) break;

          // Extend it in both directions to the span from `start` to `index`, exclusive.
          const rowStart = ((index / width) | 0) * width;
          const rowEnd = rowStart + width;
          let start = index;
          while (
            --start >= rowStart &&
            !closed[start] &&
            (level = levelByColorIndex[colorIndices[start]] || computeLevel(start)) <= maxLevel
          );
          if (level > maxLevel && !frontierLinks[start]) {
            frontierLinks[start] = frontierHeads[level];
            frontierHeads[level] = start + 1;
          }
          start++;
          level = 0;
          while (
            ++index < rowEnd &&
            !closed[index] &&
            (level = levelByColorIndex[colorIndices[index]] || computeLevel(index)) <= maxLevel
          );
          if (level > maxLevel && !frontierLinks[index]) {
            frontierLinks[index] = frontierHeads[level];
            frontierHeads[level] = index + 1;
          }

          const length = index - start;
          if (length === 1) closed[start] = 255;
          else closed.fill(255, start, index);
          if (spans[spansLength] === undefined) spans = doubleCapacity(spans);
          spans[spansLength++] = start;
          spans[spansLength++] = index;

          const rowStep = direction * width;
          if (ranges[rangesLength + 5] === undefined) ranges = doubleCapacity(ranges);
          if (length > 1 || !closed[start + rowStep]) {
            ranges[rangesLength++] = start + rowStep;
            ranges[rangesLength++] = direction * length;
          }
          // Where the span overhangs its range, the previous row is unvisited.
          if (start < rangeStart) {
            ranges[rangesLength++] = start - rowStep;
            ranges[rangesLength++] = direction * (start - rangeStart);
          }
          if (index > rangeEnd) {
            ranges[rangesLength++] = rangeEnd - rowStep;
            ranges[rangesLength++] = direction * (rangeEnd - index);
          }
        }
      }
    }
  }
  spans = spans.subarray(0, spansLength);
  const extent = addSpansToExtent(base.extent, spans, width);
  fill.checkpoints.unshift({ tolerance, spans, frontierHeads, extent });
}

/** Discards the first checkpoint of `fill`, and returns its buffers to the next one. */
function rollBackFill({ closed, frontierLinks, checkpoints }: SpanFill): void {
  const [{ spans, frontierHeads }, base] = checkpoints;
  checkpoints.shift();
  for (let offset = spans.length - 2; offset >= 0; offset -= 2) {
    const start = spans[offset];
    const end = spans[offset + 1];
    if (end - start === 1) closed[start] = 0;
    else closed.fill(0, start, end);
  }
  // Pixels are only ever prepended, so each list still ends with the list of `base`.
  for (let level = 0; level < LEVEL_COUNT; level++) {
    const baseHead = base.frontierHeads[level];
    for (let link = frontierHeads[level]; link !== baseHead;) {
      const index = link - 1;
      link = frontierLinks[index];
      frontierLinks[index] = 0;
    }
  }
}

/** Brings `fill` to the integer `tolerance`. */
export function setFillTolerance(fill: SpanFill, tolerance: number): SpanExtent {
  const { checkpoints } = fill;
  if (checkpoints[0].tolerance > tolerance) {
    while (checkpoints[0].tolerance > tolerance) rollBackFill(fill);
    for (const interval of CHECKPOINT_INTERVALS) {
      const lowerTolerance = tolerance - (tolerance % interval);
      if (checkpoints[0].tolerance < lowerTolerance) growFill(fill, lowerTolerance);
    }
  }
  if (checkpoints[0].tolerance < tolerance) growFill(fill, tolerance);
  return checkpoints[0].extent;
}
