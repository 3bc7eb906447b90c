import { clampValue } from '../clamp';
import { createImagePoint, type ImagePoint, type Point, type Size } from './types';

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function interpolatePoints(start: ImagePoint, end: ImagePoint, ratio: number): ImagePoint {
  return createImagePoint(start.x + (end.x - start.x) * ratio, start.y + (end.y - start.y) * ratio);
}

export function computeSegmentDistance(point: ImagePoint, start: ImagePoint, end: ImagePoint): number {
  const projection = (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const ratio = clampValue(projection / (computeDistance(start, end) ** 2 || 1), 0, 1);
  return computeDistance(point, interpolatePoints(start, end, ratio));
}

export function clampToImage({ x, y }: Point, { width, height }: Size): ImagePoint {
  return createImagePoint(clampValue(x, 0, width), clampValue(y, 0, height));
}

export function isInsideImage({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}

/** Returns the index of the point nearest to `target`, or null when none is within `maxDistance`. */
export function findNearestPointIndex(
  points: readonly Point[],
  target: Point,
  maxDistance: number,
): number | null {
  const distances = points.map((point) => computeDistance(point, target));
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : null;
}

const AREA_SCANLINE_COUNT = 128;

/**
 * Estimates the area that the even-odd rule fills. The shoelace formula does not serve, because the
 * lobes of a self-intersecting path cancel in it.
 */
export function estimateFilledArea(points: readonly Point[]): number {
  const rows = points.map(({ y }) => y);
  const top = Math.min(...rows);
  const rowHeight = (Math.max(...rows) - top) / AREA_SCANLINE_COUNT;
  let area = 0;
  for (let rowIndex = 0; rowIndex < AREA_SCANLINE_COUNT; rowIndex++) {
    const y = top + (rowIndex + 0.5) * rowHeight;
    const crossings: number[] = [];
    points.forEach((start, index) => {
      const end = points[(index + 1) % points.length];
      if (start.y <= y !== end.y <= y)
        crossings.push(start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
    });
    crossings.sort((first, second) => first - second);
    for (let index = 0; index < crossings.length; index += 2)
      area += (crossings[index + 1] - crossings[index]) * rowHeight;
  }
  return area;
}
