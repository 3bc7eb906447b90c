import { getAxes, type Line } from './lines';
import type { LogColorImage } from './log-color-image';
import { processInChunks, type SlicedTask } from './time-slicing';

/** Pixels along the major axis that are averaged into one strip, which suppresses noise. */
const STRIP_WIDTH = 3;

// Measured with `npm run evaluate:selection`.
/** Log units; about one 8-bit level on a white wall. */
const MIN_CONTRAST = 0.004;
const MIN_POINT_COUNT = 8;
/** Pixels between a line and one of its edge points. */
const MAX_RESIDUAL = 0.7;
/** Between consecutive points, so that a strong edge does not continue through noise. */
const MAX_CONTRAST_RATIO = 5;
/** Consecutive strips without an edge point. */
const MAX_GAP = 3;
/** Estimated log odds against an alignment by chance. */
const MIN_SIGNIFICANCE = 6;

interface EdgePoint {
  readonly strip: number;
  /** Subpixel minor coordinate. */
  readonly position: number;
  /** Signed log units. */
  readonly contrast: number;
}

/** For each strip, the edge points that no line has used yet, indexed by the floor of their position. */
type EdgePointGrid = (EdgePoint | undefined)[][];

/** Finds the extrema of the luminance derivative across one strip, after subtracting smooth shading. */
function findEdgePoints(image: LogColorImage, isSteep: boolean, strip: number): EdgePoint[] {
  const { luminance } = image;
  const { majorStride, minorStride, minorSize } = getAxes(image, isSteep);
  const minSquaredContrast = MIN_CONTRAST ** 2;
  const points: EdgePoint[] = [];
  // A sliding window of two means and five central differences, in variables for speed under Hermes.
  let [olderMean, previousMean, farBefore, before, center, after] = [0, 0, 0, 0, 0, 0];
  let index = (strip * STRIP_WIDTH + 1) * majorStride;
  for (let minor = 0; minor < minorSize; minor++, index += minorStride) {
    const mean = (luminance[index - majorStride] + luminance[index] + luminance[index + majorStride]) / 3;
    const farAfter = mean - olderMean;
    const rise = center - before;
    const fall = center - after;
    if (rise * center > 0 && fall * center >= 0 && minor >= 6) {
      const excess = center - (farBefore + farAfter) / 2;
      if (excess * center > 0 && excess * excess >= minSquaredContrast) {
        const position = minor - 2.5 + (rise - fall) / (2 * (rise + fall));
        points.push({ strip, position, contrast: excess * excess < center * center ? excess : center });
      }
    }
    olderMean = previousMean;
    previousMean = mean;
    farBefore = before;
    before = center;
    center = after;
    after = farAfter;
  }
  return points;
}

/** The point of `strip` nearest to `position` whose contrast continues `contrast`. */
function findNearestPoint(
  strip: EdgePointGrid[number],
  position: number,
  contrast: number,
  maxDistance: number,
): EdgePoint | null {
  let nearest: EdgePoint | null = null;
  let nearestDistance = maxDistance;
  for (
    let cell = position > maxDistance ? (position - maxDistance) | 0 : 0;
    cell < position + nearestDistance;
    cell++
  ) {
    const point = strip[cell];
    if (!point) continue;
    const contrastRatio = point.contrast / contrast;
    if (contrastRatio < 1 / MAX_CONTRAST_RATIO || contrastRatio > MAX_CONTRAST_RATIO) continue;
    const distance = point.position > position ? point.position - position : position - point.position;
    if (distance < nearestDistance) {
      nearest = point;
      nearestDistance = distance;
    }
  }
  return nearest;
}

/** A least-squares fit of position against strip index. */
interface LineFit {
  readonly points: EdgePoint[];
  stripSum: number;
  positionSum: number;
  squaredStripSum: number;
  productSum: number;
  slope: number;
  intercept: number;
}

function addPoint(fit: LineFit, point: EdgePoint): void {
  const count = fit.points.push(point);
  fit.stripSum += point.strip;
  fit.positionSum += point.position;
  fit.squaredStripSum += point.strip * point.strip;
  fit.productSum += point.strip * point.position;
  fit.slope =
    (count * fit.productSum - fit.stripSum * fit.positionSum) /
    (count * fit.squaredStripSum - fit.stripSum * fit.stripSum);
  fit.intercept = (fit.positionSum - fit.slope * fit.stripSum) / count;
}

/** Adds collinear points beyond the last point of `fit`. A longer line bridges a longer gap. */
function extendFit(fit: LineFit, grid: EdgePointGrid, direction: number): void {
  let lastPoint = fit.points[fit.points.length - 1];
  let gap = 0;
  for (let strip = lastPoint.strip + direction; strip >= 0 && strip < grid.length; strip += direction) {
    const point = findNearestPoint(
      grid[strip],
      fit.intercept + fit.slope * strip,
      lastPoint.contrast,
      MAX_RESIDUAL,
    );
    gap = point ? 0 : gap + 1;
    lastPoint = point ?? lastPoint;
    if (point) addPoint(fit, point);
    else if (gap > MAX_GAP || gap > fit.points.length / 4) return;
  }
}

/** Points that align by chance scatter over the whole tolerance and vary in contrast. */
function isSignificant({ points, slope, intercept }: LineFit): boolean {
  if (points.length < MIN_POINT_COUNT) return false;
  let [squaredResidualSum, contrastSum, contrastChangeSum] = [0, 0, 0];
  let previousContrast = points[0].contrast;
  for (const { strip, position, contrast } of points) {
    const residual = position - intercept - slope * strip;
    squaredResidualSum += residual * residual;
    contrastSum += contrast;
    contrastChangeSum += Math.abs(contrast - previousContrast);
    previousContrast = contrast;
  }
  const scatter = 0.1 + Math.sqrt(squaredResidualSum / points.length);
  const variation = 0.1 + contrastChangeSum / Math.abs(contrastSum);
  return (points.length - 3) * Math.log(0.3 / (scatter * variation)) >= MIN_SIGNIFICANCE;
}

function fitLineThrough(point: EdgePoint, grid: EdgePointGrid): LineFit | null {
  const { strip, position, contrast } = point;
  if (strip < 1 || strip > grid.length - 2 || grid[strip][position | 0] !== point) return null;
  const next = findNearestPoint(grid[strip + 1], position, contrast, STRIP_WIDTH + MAX_RESIDUAL / 2);
  const previous = next && findNearestPoint(grid[strip - 1], 2 * position - next.position, contrast, 0.5);
  if (!previous) return null;
  const fit: LineFit = {
    points: [],
    stripSum: 0,
    positionSum: 0,
    squaredStripSum: 0,
    productSum: 0,
    slope: 0,
    intercept: 0,
  };
  addPoint(fit, next);
  addPoint(fit, point);
  addPoint(fit, previous);
  extendFit(fit, grid, -1);
  fit.points.reverse();
  extendFit(fit, grid, 1);
  return isSignificant(fit) ? fit : null;
}

function convertFitToLine({ points, slope, intercept }: LineFit, isSteep: boolean): Line {
  return {
    isSteep,
    intercept: intercept - slope / 2,
    slope: slope / STRIP_WIDTH,
    start: points[0].strip * STRIP_WIDTH,
    end: (points[points.length - 1].strip + 1) * STRIP_WIDTH,
    contrast: Math.abs(points.reduce((sum, { contrast }) => sum + contrast, 0)) / points.length,
    isBarrier: false,
  };
}

function* detectOrientedLines(image: LogColorImage, isSteep: boolean): SlicedTask<Line[]> {
  const { majorSize, minorSize } = getAxes(image, isSteep);
  const grid: EdgePointGrid = [];
  const startPoints: EdgePoint[] = [];
  const lines: Line[] = [];
  yield* processInChunks(Math.floor(majorSize / STRIP_WIDTH), minorSize, (start, end) => {
    for (let strip = start; strip < end; strip++) {
      const cells = new Array<EdgePoint | undefined>(minorSize).fill(undefined);
      const points = findEdgePoints(image, isSteep, strip);
      for (const point of points) cells[point.position | 0] = point;
      // Every line spans several even strips.
      if (strip % 2 === 0) startPoints.push(...points);
      grid.push(cells);
    }
  });
  yield* processInChunks(startPoints.length, 10, (start, end) => {
    for (let index = start; index < end; index++) {
      const fit = fitLineThrough(startPoints[index], grid);
      if (!fit) continue;
      for (const { strip, position } of fit.points) grid[strip][position | 0] = undefined;
      lines.push(convertFitToLine(fit, isSteep));
    }
  });
  return lines;
}

/** Finds straight luminance edges, also those that are too faint to see in any one pixel. Shortest first. */
export function* detectLines(image: LogColorImage): SlicedTask<Line[]> {
  const shallowLines = yield* detectOrientedLines(image, false);
  const steepLines = yield* detectOrientedLines(image, true);
  return [...shallowLines, ...steepLines].sort(
    (first, second) => first.end - first.start - (second.end - second.start),
  );
}
