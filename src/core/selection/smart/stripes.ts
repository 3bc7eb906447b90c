import type { LogColorImage } from './log-color-image';
import { processInChunks, type SlicedTask } from './time-slicing';

// Measured with `npm run evaluate:selection`.
/** Log units by which a groove differs from both of its sides. */
const MIN_DARK_GROOVE_DEPTH = 0.02;
const MIN_LIGHT_GROOVE_DEPTH = 0.06;
/** Pixels. */
const MIN_GROOVE_LENGTH = 6;
/** Pixels. */
const MAX_GROOVE_SPACING = 28;
/** Log units between the colors of two adjacent boards. */
const MAX_BOARD_DIFFERENCE = 0.25;

/** 1 for dark grooves, such as the shadows of siding laps, and -1 for light ones, such as mortar. */
type Polarity = 1 | -1;

/** A thin, roughly horizontal line. */
interface Groove {
  length: number;
  /** The number of columns in which it belongs to an evenly spaced series. */
  periodicLength: number;
}

interface GroovePoint {
  readonly y: number;
  readonly groove: Groove;
}

function findGroovePoints(
  { luminance, width, height }: LogColorImage,
  sign: Polarity,
  x: number,
  leftPoints: readonly GroovePoint[],
): GroovePoint[] {
  const points: GroovePoint[] = [];
  const minDepth = sign > 0 ? MIN_DARK_GROOVE_DEPTH : MIN_LIGHT_GROOVE_DEPTH;
  let leftIndex = 0;
  let above = sign * luminance[x + width];
  let center = sign * luminance[x + 2 * width];
  for (let y = 2, index = x + 2 * width; y < height - 2; y++, index += width) {
    const below = sign * luminance[index + width];
    if (center < above && center <= below) {
      const minSide = center + minDepth;
      if (
        (above > minSide || sign * luminance[index - 2 * width] > minSide) &&
        (below > minSide || sign * luminance[index + 2 * width] > minSide)
      ) {
        while (leftIndex < leftPoints.length && leftPoints[leftIndex].y < y - 1) leftIndex++;
        const isContinued = leftIndex < leftPoints.length && leftPoints[leftIndex].y <= y + 1;
        const groove = isContinued ? leftPoints[leftIndex++].groove : { length: 0, periodicLength: 0 };
        groove.length++;
        points.push({ y, groove });
      }
    }
    above = center;
    center = below;
  }
  return points;
}

/** Updates `periodicLength` for each series of four or more grooves that column `x` crosses. */
function countPeriodicPoints(
  { luminance, redBlue, width }: LogColorImage,
  x: number,
  column: readonly GroovePoint[],
): void {
  const { abs } = Math;
  const points = column.filter(({ groove }) => groove.length >= MIN_GROOVE_LENGTH);

  function areBoardsAlike(top: number, middle: number, bottom: number): boolean {
    const spacing = middle - top;
    if (spacing > MAX_GROOVE_SPACING || abs(bottom - middle - spacing) > 1 + spacing / 7) return false;
    const upper = ((top + middle) >> 1) * width + x;
    const lower = ((middle + bottom) >> 1) * width + x;
    return (
      abs(luminance[upper] - luminance[lower]) + abs(redBlue[upper] - redBlue[lower]) < MAX_BOARD_DIFFERENCE
    );
  }

  for (let first = 0, last = 1; last < points.length; last++) {
    if (last + 1 < points.length && areBoardsAlike(points[last - 1].y, points[last].y, points[last + 1].y))
      continue;
    if (last - first >= 3)
      for (let index = first; index <= last; index++) points[index].groove.periodicLength++;
    first = last;
  }
}

/** A morphological closing or opening: the groove at `index` takes the color of its more similar side. */
function fillGroove(
  { luminance, redBlue, greenMagenta, width }: LogColorImage,
  sign: Polarity,
  index: number,
  stripeFlags: Uint8Array,
): void {
  const above =
    index - (sign * (luminance[index - width] - luminance[index - 2 * width]) > 0 ? width : 2 * width);
  const below =
    index + (sign * (luminance[index + width] - luminance[index + 2 * width]) > 0 ? width : 2 * width);
  const source = sign * (luminance[above] - luminance[below]) < 0 ? above : below;
  for (let target = above; target <= below; target += width) {
    stripeFlags[target] = 1;
    if (sign * (luminance[target] - luminance[source]) >= 0) continue;
    luminance[target] = luminance[source];
    redBlue[target] = redBlue[source];
    greenMagenta[target] = greenMagenta[source];
  }
}

function* removeGrooves(image: LogColorImage, sign: Polarity, stripeFlags: Uint8Array): SlicedTask<void> {
  const { width, height } = image;
  const columns: GroovePoint[][] = [];
  yield* processInChunks(width, height, (start, end) => {
    for (let x = start; x < end; x++)
      columns.push(findGroovePoints(image, sign, x, x > 0 ? columns[x - 1] : []));
  });
  yield* processInChunks(width, height, (start, end) => {
    for (let x = start; x < end; x++) countPeriodicPoints(image, x, columns[x]);
  });
  yield* processInChunks(width, height, (start, end) => {
    for (let x = start; x < end; x++) {
      for (const { y, groove } of columns[x]) {
        if (groove.periodicLength > groove.length / 4) fillGroove(image, sign, y * width + x, stripeFlags);
      }
    }
  });
}

/**
 * Erases the evenly spaced grooves of siding and brick courses from `image`, in place. A single groove,
 * such as the gap above a door, stays. Returns 1 for each pixel at an erased groove and 0 elsewhere.
 */
export function* removeStripes(image: LogColorImage): SlicedTask<Uint8Array> {
  const stripeFlags = new Uint8Array(image.width * image.height);
  yield* removeGrooves(image, 1, stripeFlags);
  yield* removeGrooves(image, -1, stripeFlags);
  return stripeFlags;
}
