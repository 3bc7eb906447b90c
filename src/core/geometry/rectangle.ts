import { createImagePoint, type Point, type Quadrilateral, type Rectangle, type Size } from './types';

export function createRectangleAtOrigin({ width, height }: Size): Rectangle {
  return { x: 0, y: 0, width, height };
}

function createRectangleFromEdges(left: number, top: number, right: number, bottom: number): Rectangle {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The smallest rectangle that contains `points`, grown by `margin` on every side. */
export function getBoundingRectangle(points: readonly Point[], margin = 0): Rectangle {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return createRectangleFromEdges(left - margin, top - margin, right + margin, bottom + margin);
}

export function getRectangleCorners({ x, y, width, height }: Rectangle): Quadrilateral {
  return [
    createImagePoint(x, y),
    createImagePoint(x + width, y),
    createImagePoint(x + width, y + height),
    createImagePoint(x, y + height),
  ];
}

export function uniteRectangles(first: Rectangle, second: Rectangle): Rectangle {
  return createRectangleFromEdges(
    Math.min(first.x, second.x),
    Math.min(first.y, second.y),
    Math.max(first.x + first.width, second.x + second.width),
    Math.max(first.y + first.height, second.y + second.height),
  );
}

/** Returns null when the intersection has no area. */
export function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle | null {
  const intersection = createRectangleFromEdges(
    Math.max(first.x, second.x),
    Math.max(first.y, second.y),
    Math.min(first.x + first.width, second.x + second.width),
    Math.min(first.y + first.height, second.y + second.height),
  );
  return intersection.width > 0 && intersection.height > 0 ? intersection : null;
}

/** The smallest rectangle with integer edges that contains the argument. */
export function roundRectangleOutward({ x, y, width, height }: Rectangle): Rectangle {
  return createRectangleFromEdges(Math.floor(x), Math.floor(y), Math.ceil(x + width), Math.ceil(y + height));
}

/** Scales a size down, never up, to integers whose larger one is at most `maxEdge`. */
export function limitSize({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, Math.floor(maxEdge) / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function scaleRectangle({ x, y, width, height }: Rectangle, factor: number): Rectangle {
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}
