import { computeDistance } from '../geometry/polyline';
import { createImagePoint, type ImagePoint } from '../geometry/types';

export interface PointerInput {
  /** `cancel` means that a second finger or the system took over the gesture. */
  readonly phase: 'down' | 'move' | 'up' | 'cancel';
  /** May lie outside the image. */
  readonly point: ImagePoint;
  /** Viewport units per image pixel. Hit margins are divided by it. */
  readonly scale: number;
}

/** Viewport units within which a touch hits a handle: half of the minimum target size. */
export const HANDLE_HIT_RADIUS = 22;
/** Viewport units that a finger may drift during a tap. */
const MAX_TAP_DISTANCE = 8;
/** Viewport units between recorded points. */
const MIN_POINT_SPACING = 2;

/** Halves the size of a stored stroke, which every draft serializes again. */
function roundToTenths({ x, y }: ImagePoint): ImagePoint {
  return createImagePoint(Math.round(10 * x) / 10, Math.round(10 * y) / 10);
}

/** Records the path of one finger. */
export class PointerPath {
  points: readonly ImagePoint[] = [];
  isDrag = false;
  isPressed = false;

  recordInput({ phase, point, scale }: PointerInput): void {
    this.isPressed = phase === 'down' || phase === 'move';
    if (phase === 'down') {
      this.points = [point];
      this.isDrag = false;
    } else if (computeDistance(point, this.points[this.points.length - 1]) * scale >= MIN_POINT_SPACING) {
      this.points = [...this.points, roundToTenths(point)];
      this.isDrag ||= computeDistance(point, this.points[0]) * scale > MAX_TAP_DISTANCE;
    }
  }
}
