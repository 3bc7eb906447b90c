import type { Point, Quadrilateral } from './types';

/** A row-major 3x3 matrix that acts on column vectors (x, y, 1). */
export type Homography = readonly [number, number, number, number, number, number, number, number, number];

/** Maps (0, 0), (1, 0), (1, 1) and (0, 1) to `corners` (Heckbert 1989, section 2.2.3). */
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

export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  return [
    (e * i - f * h) / determinant,
    (c * h - b * i) / determinant,
    (b * f - c * e) / determinant,
    (f * g - d * i) / determinant,
    (a * i - c * g) / determinant,
    (c * d - a * f) / determinant,
    (d * h - e * g) / determinant,
    (b * g - a * h) / determinant,
    (a * e - b * d) / determinant,
  ];
}

export function applyHomography([a, b, c, d, e, f, g, h, i]: Homography, { x, y }: Point): Point {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}
