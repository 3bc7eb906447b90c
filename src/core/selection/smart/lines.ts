import type { Point, Size } from '../../geometry/types';

/**
 * The points whose minor coordinate is `intercept + slope * major`, for `major` from `start` to `end`.
 * The major axis is y for a steep line and x otherwise.
 */
export interface Line {
  readonly isSteep: boolean;
  readonly intercept: number;
  readonly slope: number;
  readonly start: number;
  readonly end: number;
  /** The mean luminance step across it, in log units. */
  readonly contrast: number;
  readonly isBarrier: boolean;
}

/**
 * A crack is the border between two adjacent pixels. Crack `2 * index` is the left border of pixel
 * `index` and crack `2 * index + 1` is its top border.
 */
export interface LineMap {
  readonly lines: readonly Line[];
  /** For each crack, one more than the index of the line that covers it, or 0. */
  readonly lineNumbers: Uint16Array;
}

/** Strides are steps of a row-major pixel index, and sizes are pixels. */
interface Axes {
  readonly majorStride: number;
  readonly minorStride: number;
  readonly majorSize: number;
  readonly minorSize: number;
}

export function getAxes({ width, height }: Size, isSteep: boolean): Axes {
  return isSteep
    ? { majorStride: width, minorStride: 1, majorSize: height, minorSize: width }
    : { majorStride: 1, minorStride: width, majorSize: width, minorSize: height };
}

export function createBarrierLine(first: Point, second: Point): Line {
  const isSteep = Math.abs(second.y - first.y) > Math.abs(second.x - first.x);
  const [major, minor] = isSteep ? (['y', 'x'] as const) : (['x', 'y'] as const);
  const slope = (second[minor] - first[minor]) / (second[major] - first[major] || 1);
  return {
    isSteep,
    intercept: first[minor] - slope * first[major],
    slope,
    start: Math.min(first[major], second[major]),
    end: Math.max(first[major], second[major]),
    contrast: 0,
    isBarrier: true,
  };
}

/** The signed distance along the minor axis from the unbounded `line` to `point`. */
export function getLineOffset({ isSteep, intercept, slope }: Line, { x, y }: Point): number {
  return isSteep ? x - intercept - slope * y : y - intercept - slope * x;
}

export function projectOntoLine(line: Line, point: Point): Point {
  const offset = getLineOffset(line, point);
  return line.isSteep ? { x: point.x - offset, y: point.y } : { x: point.x, y: point.y - offset };
}

export function isLineBetween(line: Line, first: Point, second: Point): boolean {
  const firstOffset = getLineOffset(line, first);
  const secondOffset = getLineOffset(line, second);
  if (firstOffset * secondOffset >= 0) return false;
  const axis = line.isSteep ? 'y' : 'x';
  const crossing = first[axis] + ((second[axis] - first[axis]) * firstOffset) / (firstOffset - secondOffset);
  return crossing >= line.start && crossing <= line.end;
}

/** Draws each line as a staircase of cracks without gaps. A later line overwrites an earlier one. */
export function rasterizeLines(lines: readonly Line[], size: Size): LineMap {
  const { round } = Math;
  const lineNumbers = new Uint16Array(2 * size.width * size.height);
  lines.forEach(({ isSteep, intercept, slope, start, end }, lineIndex) => {
    const { majorStride, minorStride, majorSize, minorSize } = getAxes(size, isSteep);
    const parallelCrack = isSteep ? 0 : 1;
    const majorStart = Math.max(0, Math.floor(start));
    const majorEnd = Math.min(majorSize, end);
    let previousMinor = round(intercept + slope * (majorStart + 0.5));
    for (let major = majorStart; major < majorEnd; major++) {
      const minor = round(intercept + slope * (major + 0.5));
      if (minor > 0 && minor < minorSize) {
        lineNumbers[2 * (major * majorStride + minor * minorStride) + parallelCrack] = lineIndex + 1;
      }
      while (previousMinor !== minor) {
        const stepMinor = previousMinor < minor ? previousMinor++ : --previousMinor;
        if (stepMinor < 0 || stepMinor >= minorSize) continue;
        lineNumbers[2 * (major * majorStride + stepMinor * minorStride) + 1 - parallelCrack] = lineIndex + 1;
      }
    }
  });
  return { lines, lineNumbers };
}
