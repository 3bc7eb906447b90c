import { estimateFilledArea, findNearestPointIndex, interpolatePoints } from '../geometry/polyline';
import { createImagePoint, type ImagePoint, type Point, type Size } from '../geometry/types';
import { HANDLE_HIT_RADIUS, type PointerInput, PointerPath } from './pointer';

export const MIN_VERTEX_COUNT = 3;
/** Square image pixels. */
const MIN_POLYGON_AREA = 0.25;

/** Viewport units. A finger cannot comfortably reach the very edge of the canvas. */
const BORDER_SNAP_DISTANCE = 8;

/** Keeps `point` inside the image, and moves it onto a border that is near at `scale`. */
export function snapToImage({ x, y }: Point, { width, height }: Size, scale: number): ImagePoint {
  const snapDistance = Math.min(BORDER_SNAP_DISTANCE / scale, width / 8, height / 8);
  function snapCoordinate(coordinate: number, length: number): number {
    if (coordinate < snapDistance) return 0;
    return coordinate > length - snapDistance ? length : coordinate;
  }
  return createImagePoint(snapCoordinate(x, width), snapCoordinate(y, height));
}

/** Returns the notice that refuses `points` as a polygon, or null when they are valid. */
export function findPolygonError(points: readonly ImagePoint[]): string | null {
  if (points.length < MIN_VERTEX_COUNT) return 'A polygon needs at least 3 points.';
  return estimateFilledArea(points) < MIN_POLYGON_AREA
    ? 'Those points are in a line and enclose no area.'
    : null;
}

/** Returns the midpoint of each edge; midpoint `i` follows vertex `i`. */
export function getMidpoints(points: readonly ImagePoint[], isClosed: boolean): ImagePoint[] {
  const starts = isClosed ? points : points.slice(0, -1);
  return starts.map((start, index) => interpolatePoints(start, points[(index + 1) % points.length], 0.5));
}

/** One finger that holds vertex `index`. The vertex keeps its offset from the finger. */
export class VertexDrag {
  private readonly path = new PointerPath();
  private readonly origin: ImagePoint;

  constructor(
    public points: readonly ImagePoint[],
    readonly index: number,
    downInput: PointerInput,
    private readonly imageSize: Size,
  ) {
    this.origin = points[index];
    this.path.recordInput(downInput);
  }

  get hasMoved(): boolean {
    return this.path.isDrag;
  }

  get vertex(): ImagePoint {
    return this.points[this.index];
  }

  moveVertex(input: PointerInput): void {
    this.path.recordInput(input);
    if (!this.path.isDrag) return;
    const [start] = this.path.points;
    const position = {
      x: this.origin.x + input.point.x - start.x,
      y: this.origin.y + input.point.y - start.y,
    };
    this.points = this.points.map((point, index) =>
      index === this.index ? snapToImage(position, this.imageSize, input.scale) : point,
    );
  }
}

/** Starts dragging the nearest handle under the finger. A midpoint becomes a new vertex. */
export function startVertexDrag(
  points: readonly ImagePoint[],
  midpoints: readonly ImagePoint[],
  input: PointerInput,
  imageSize: Size,
  hitRadius = HANDLE_HIT_RADIUS,
): VertexDrag | null {
  const handleIndex = findNearestPointIndex([...points, ...midpoints], input.point, hitRadius / input.scale);
  if (handleIndex === null) return null;
  if (handleIndex < points.length) return new VertexDrag(points, handleIndex, input, imageSize);
  const index = handleIndex - points.length + 1;
  return new VertexDrag(
    [...points.slice(0, index), midpoints[index - 1], ...points.slice(index)],
    index,
    input,
    imageSize,
  );
}
