import type { Line, LineMap } from './lines';
import type { Patch } from './patches';
import type { Superpixels } from './superpixels';
import type { SlicedTask } from './time-slicing';

// Measured with `npm run evaluate:selection`.
/** Pixels across a leaf, a rail or a chair leg. */
const MAX_OCCLUDER_WIDTH = 10;
/** Log units between the two sides of an occluder. */
const MAX_COLOR_DIFFERENCE = 0.07;
/** A straight horizontal occluder counts against a bridge: it is usually the frame around a picture's mat. */
const FRAME_SIMILARITY = -2;
const MAX_FRAME_SLOPE = 0.35;
/** Pixels of the larger segment. Two small ones, such as the folds of a curtain, say nothing about a wall. */
const MIN_WALL_AREA = 400;
/** Pixels between two scanned rows or columns. */
const SCAN_STRIDE = 3;

/** Two segments that continue each other's color, directly or on opposite sides of something thin. */
export interface Bridge {
  readonly larger: Patch;
  readonly smaller: Patch;
  /** Pixels along the occluder, weighted by the similarity of the colors. */
  length: number;
}

function isHorizontal({ isSteep, slope }: Line): boolean {
  return !isSteep && Math.abs(slope) < MAX_FRAME_SLOPE;
}

/** 1 for equal colors, falling to 0 at MAX_COLOR_DIFFERENCE. */
function computeSimilarity(first: Patch, second: Patch): number {
  const luminance = first.luminance - second.luminance;
  const redBlue = first.redBlue - second.redBlue;
  const greenMagenta = first.greenMagenta - second.greenMagenta;
  const squaredDifference =
    (luminance * luminance) / 2 + 4 * (redBlue * redBlue + greenMagenta * greenMagenta);
  return 1 - squaredDifference / (MAX_COLOR_DIFFERENCE * MAX_COLOR_DIFFERENCE);
}

export function* findBridges(
  { labels, width, height }: Superpixels,
  { lines, lineNumbers }: LineMap,
  superpixels: readonly Patch[],
  segmentByLabel: readonly Patch[],
): SlicedTask<Bridge[]> {
  const bridgeByPair = new Map<number, Bridge>();

  function extendBridge(first: Patch, second: Patch, length: number): void {
    const larger = first.area > second.area ? first : second;
    const smaller = larger === first ? second : first;
    const key = larger.index * superpixels.length + smaller.index;
    const bridge = bridgeByPair.get(key);
    if (bridge) bridge.length += length;
    else bridgeByPair.set(key, { larger, smaller, length });
  }

  function scanLine(firstPixel: number, stride: number, pixelCount: number): void {
    const runs: { readonly superpixel: Patch; readonly end: number }[] = [];
    let previousLabel = labels[firstPixel];
    for (let position = 1; position < pixelCount; position++) {
      const label = labels[firstPixel + position * stride];
      if (label === previousLabel) continue;
      const superpixel = superpixels[label];
      runs.push({ superpixel: superpixels[previousLabel], end: position });
      previousLabel = label;
      for (
        let index = runs.length - 1;
        index >= 0 && position - runs[index].end <= MAX_OCCLUDER_WIDTH;
        index--
      ) {
        const other = runs[index].superpixel;
        if (segmentByLabel[other.index] === segmentByLabel[label]) break;
        const similarity = computeSimilarity(superpixel, other);
        if (similarity <= 0) continue;
        const isColumn = stride > 1;
        const lineNumber = lineNumbers[2 * (firstPixel + position * stride) + Number(isColumn)];
        const isFrame = isColumn && lineNumber > 0 && isHorizontal(lines[lineNumber - 1]);
        const hasOccluder = runs[index].end < position;
        if (hasOccluder || lineNumber === 0) {
          const length = SCAN_STRIDE * (isFrame ? FRAME_SIMILARITY : similarity);
          extendBridge(segmentByLabel[label], segmentByLabel[other.index], length);
        }
        break;
      }
    }
  }

  for (let y = 1; y < height; y += SCAN_STRIDE) yield scanLine(y * width, 1, width);
  for (let x = 1; x < width; x += SCAN_STRIDE) yield scanLine(x, width, height);
  return [...bridgeByPair.values()].filter(
    ({ larger, length }) => length > 0 && larger.area >= MIN_WALL_AREA,
  );
}
