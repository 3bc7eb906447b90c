import type { Region, WallPerspective } from '../design/types';
import type { ImagePoint, Quadrilateral } from './types';

/** Image pixels. */
const MIN_EDGE_LENGTH = 4;
/** A corner within 5 degrees of a straight or a zero angle makes the homography ill-conditioned. */
const MIN_CORNER_SINE = Math.sin((5 * Math.PI) / 180);

/** Large when the left and right edges point down. Walls have vertical sides even when the top slopes. */
function scoreUprightness([topLeft, topRight, bottomRight, bottomLeft]: Quadrilateral): number {
  const getDownwardCosine = (start: ImagePoint, end: ImagePoint): number =>
    Math.sin(Math.atan2(end.y - start.y, end.x - start.x));
  return getDownwardCosine(topLeft, bottomLeft) + getDownwardCosine(topRight, bottomRight);
}

/** Sorts four `points`, given in any order, into top-left, top-right, bottom-right, bottom-left. */
export function orderQuadrilateral(points: readonly ImagePoint[]): Quadrilateral {
  if (points.length !== 4) throw new RangeError(`Expected 4 points, received ${points.length}`);
  const centerX = points.reduce((sum, { x }) => sum + x, 0) / 4;
  const centerY = points.reduce((sum, { y }) => sum + y, 0) / 4;
  const getAngle = ({ x, y }: ImagePoint): number => Math.atan2(y - centerY, x - centerX);
  const [first, second, third, fourth] = [...points].sort((left, right) => getAngle(left) - getAngle(right));
  const rotations: Quadrilateral[] = [
    [first, second, third, fourth],
    [second, third, fourth, first],
    [third, fourth, first, second],
    [fourth, first, second, third],
  ];
  return rotations.reduce((best, rotation) =>
    scoreUprightness(rotation) > scoreUprightness(best) ? rotation : best,
  );
}

/** True when `corners` are clockwise and strictly convex, as the image of a rectangle is. */
export function isValidQuadrilateral(corners: Quadrilateral): boolean {
  return corners.every((corner, index) => {
    const [next, previous] = [corners[(index + 1) % 4], corners[(index + 3) % 4]];
    const [nextX, nextY] = [next.x - corner.x, next.y - corner.y];
    const [previousX, previousY] = [previous.x - corner.x, previous.y - corner.y];
    const edgeLength = Math.hypot(nextX, nextY);
    const sine = (nextX * previousY - nextY * previousX) / (edgeLength * Math.hypot(previousX, previousY));
    return edgeLength >= MIN_EDGE_LENGTH && sine >= MIN_CORNER_SINE;
  });
}

/** The stored perspective, else that of a convex four-point polygon base, else null. */
export function getRegionPerspective({ perspective, mask: { base } }: Region): WallPerspective | null {
  if (perspective) return perspective;
  if (base.kind !== 'polygon' || base.points.length !== 4) return null;
  const corners = orderQuadrilateral(base.points);
  return isValidQuadrilateral(corners) ? { corners, physicalSize: null } : null;
}
