import type { Point } from '../../geometry/types';
import type { Segmentation } from './segment-photo';
import { getLineOffset, projectOntoLine, type Line } from './lines';

/** Pixels by which an outline may leave a line and return to it, and still be snapped to it throughout. */
const SNAP_DISTANCE = 2.5;
const LONG_LINE_SNAP_DISTANCE = 3.5;
/** Cracks that an outline must share with a line to be snapped to it. */
const MIN_SNAP_LENGTH = 6;
/** Pixels. The direction of a shorter line is too uncertain to extend it. */
const MIN_EXTENDED_LENGTH = 60;
const MAX_PARALLEL_SLOPE_DIFFERENCE = 0.03;

/** The midpoint of a crack. */
interface OutlinePoint extends Point {
  readonly line: Line | null;
  /** 1 if the outline runs right or down here, otherwise -1. */
  readonly direction: number;
}

function createBorderLine(isSteep: boolean, intercept: number): Line {
  return { isSteep, intercept, slope: 0, start: -Infinity, end: Infinity, contrast: 0, isBarrier: true };
}

/** Follows the outline that includes the top crack of `startPixel`, and marks its top cracks in `visitedFlags`. */
function traceLoop(
  segmentation: Segmentation,
  selectedFlags: Uint8Array,
  startPixel: number,
  visitedFlags: Uint8Array,
): OutlinePoint[] {
  const { labels, lines, lineNumbers, width, height } = segmentation;
  const [leftBorder, rightBorder] = [createBorderLine(true, 0), createBorderLine(true, width)];
  const [topBorder, bottomBorder] = [createBorderLine(false, 0), createBorderLine(false, height)];
  const isSelected = (x: number, y: number): boolean =>
    x > 0 && y > 0 && x < width && y < height && selectedFlags[labels[(y | 0) * width + (x | 0)]] === 1;

  // The selection stays on the right of the direction of travel.
  let stepX = selectedFlags[labels[startPixel]] ? 1 : -1;
  let stepY = 0;
  const startX = (startPixel % width) + 0.5;
  const startY = Math.floor(startPixel / width);
  let x = startX;
  let y = startY;
  const points: OutlinePoint[] = [];
  do {
    const pixel = (y | 0) * width + (x | 0);
    let line =
      x === 0
        ? leftBorder
        : x === width
          ? rightBorder
          : y === 0
            ? topBorder
            : y === height
              ? bottomBorder
              : null;
    if (!line) {
      const lineNumber = lineNumbers[2 * pixel + (stepY === 0 ? 1 : 0)];
      if (lineNumber > 0) line = lines[lineNumber - 1];
    }
    if (stepY === 0 && y < height) visitedFlags[pixel] = 1;
    points.push({ x, y, line, direction: stepX + stepY });

    const turn = !isSelected(x + stepX - stepY / 2, y + stepY + stepX / 2)
      ? 1
      : isSelected(x + stepX + stepY / 2, y + stepY - stepX / 2)
        ? -1
        : 0;
    const nextStepX = turn === 0 ? stepX : -turn * stepY;
    const nextStepY = turn === 0 ? stepY : turn * stepX;
    x += (stepX + nextStepX) / 2;
    y += (stepY + nextStepY) / 2;
    stepX = nextStepX;
    stepY = nextStepY;
  } while (x !== startX || y !== startY);
  return points;
}

/** A thin joint has an edge on each side, and an outline that changed between them would show a notch. */
function isOnParallelLine({ x, y, line }: OutlinePoint, { isSteep, slope, start, end }: Line): boolean {
  const length = end - start;
  return (
    line?.isSteep === isSteep &&
    length >= MIN_EXTENDED_LENGTH &&
    Math.abs(line.slope - slope) < MAX_PARALLEL_SLOPE_DIFFERENCE &&
    Math.abs((isSteep ? y : x) - (start + end) / 2) < 2 * length
  );
}

/** The index of the last point of the straight run that starts at `start`, or -1 if there is none. */
function findRunEnd(points: readonly OutlinePoint[], start: number, line: Line): number {
  let end = start;
  let sharedCount = 1;
  const maxDistance = line.end - line.start >= MIN_EXTENDED_LENGTH ? LONG_LINE_SNAP_DISTANCE : SNAP_DISTANCE;
  for (let index = start + 1; index < points.length; index++) {
    const point = points[index];
    if (point.line !== line) {
      if (line.isBarrier || point.line?.isBarrier || Math.abs(getLineOffset(line, point)) > maxDistance)
        break;
      if (!isOnParallelLine(point, line)) continue;
    }
    end = index;
    sharedCount++;
  }
  return line.isBarrier || sharedCount >= MIN_SNAP_LENGTH ? end : -1;
}

/** Replaces each run along a line by its two ends, and averages the other points in pairs to remove the staircase. */
function straightenLoop(loop: readonly OutlinePoint[]): Point[] {
  // Start at the beginning of a run, so that none is split between the two ends of the array.
  const offset = Math.max(
    0,
    loop.findIndex(({ line }) => line !== loop[0].line),
  );
  const points = loop.slice(offset).concat(loop.slice(0, offset));
  const vertices: Point[] = [];
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const end = point.line ? findRunEnd(points, index, point.line) : -1;
    if (point.line && end >= index) {
      vertices.push(...extendRun(point.line, point, points[end]));
      index = end;
    } else {
      const next = index + 1 < points.length && !points[index + 1].line ? points[++index] : point;
      vertices.push({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 });
    }
  }
  return vertices;
}

/** The ends of a run on `line`, half a pixel beyond the midpoints of its first and last cracks. */
function extendRun(line: Line, first: OutlinePoint, last: OutlinePoint): Point[] {
  const margin = Math.sign(line.isSteep ? last.y - first.y : last.x - first.x) / 2 || first.direction / 2;
  return [
    projectOntoLine(line, { x: first.x - margin, y: first.y - margin }),
    projectOntoLine(line, { x: last.x + margin, y: last.y + margin }),
  ];
}

/** Returns closed polygons that enclose the selection by the even-odd rule. Takes time in proportion to their length. */
export function traceOutlines(segmentation: Segmentation, selectedFlags: Uint8Array): Point[][] {
  const { labels, width, superpixels } = segmentation;
  const visitedFlags = new Uint8Array(labels.length);
  const outlines: Point[][] = [];
  // The first pixel inside any outline is the first pixel of a superpixel.
  for (const { index, firstPixel } of superpixels) {
    const upperFlag = firstPixel < width ? 0 : selectedFlags[labels[firstPixel - width]];
    if (selectedFlags[index] === upperFlag || visitedFlags[firstPixel]) continue;
    outlines.push(straightenLoop(traceLoop(segmentation, selectedFlags, firstPixel, visitedFlags)));
  }
  return outlines;
}
