import type { Matrix3 } from './matrix3';
import type { Point, Quadrilateral } from './types';

/** A projective map of the plane, acting on (x, y, 1). */
export type Homography = Matrix3;

/** Maps (0, 0), (1, 0), (1, 1) and (0, 1) to `corners`. */
export function createHomography([topLeft, topRight, bottomRight, bottomLeft]: Quadrilateral): Homography {
  const rightEdge = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottomEdge = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const determinant = rightEdge.x * bottomEdge.y - bottomEdge.x * rightEdge.y;
  const depthPerX = (skewX * bottomEdge.y - bottomEdge.x * skewY) / determinant;
  const depthPerY = (rightEdge.x * skewY - skewX * rightEdge.y) / determinant;
  return [
    topRight.x * (1 + depthPerX) - topLeft.x,
    bottomLeft.x * (1 + depthPerY) - topLeft.x,
    topLeft.x,
    topRight.y * (1 + depthPerX) - topLeft.y,
    bottomLeft.y * (1 + depthPerY) - topLeft.y,
    topLeft.y,
    depthPerX,
    depthPerY,
    1,
  ];
}

export function applyHomography([a, b, c, d, e, f, g, h, i]: Homography, { x, y }: Point): Point {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}
