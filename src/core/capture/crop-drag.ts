import { clampValue } from '../clamp';
import type { Point, Size } from '../geometry/types';
import type { PhotoCrop } from './crop';

/** Display units from an edge within which a finger grabs it. */
const HANDLE_MARGIN = 32;
/** Display units. */
const MIN_FRAME_LENGTH = 56;

/** The frame and the drag along one axis, in display units. */
interface AxisDrag {
  readonly start: number;
  readonly length: number;
  readonly photoLength: number;
  /** -1 when the finger holds the start edge, 1 the end edge, 0 neither. */
  readonly side: -1 | 0 | 1;
  readonly translation: number;
}

function createAxisDrag(
  startFraction: number,
  lengthFraction: number,
  photoLength: number,
  from: number,
  to: number,
): AxisDrag {
  const start = startFraction * photoLength;
  const length = lengthFraction * photoLength;
  // The middle of a small frame stays free for moving it.
  const innerMargin = Math.min(HANDLE_MARGIN, length / 4);
  const side = from < start + innerMargin ? -1 : from > start + length - innerMargin ? 1 : 0;
  return { start, length, photoLength, side, translation: to - from };
}

function isNearFrame({ start, length }: AxisDrag, position: number): boolean {
  return position >= start - HANDLE_MARGIN && position <= start + length + HANDLE_MARGIN;
}

function getMaxLength({ start, length, photoLength, side }: AxisDrag): number {
  if (side === 0) return photoLength;
  return side === 1 ? photoLength - start : start + length;
}

/** The common length of `axes`, which resize together. */
function computeResizedLength(axes: readonly AxisDrag[]): number {
  const growths = axes.filter(({ side }) => side !== 0).map(({ side, translation }) => side * translation);
  const growth = growths.reduce((sum, value) => sum + value / growths.length, 0);
  const { length } = axes[0];
  return clampValue(length + growth, Math.min(length, MIN_FRAME_LENGTH), Math.min(...axes.map(getMaxLength)));
}

/**
 * The result of one drag that began on `crop`. Edges and corners resize the frame and its interior
 * moves it. `from` and `to` are relative to the photo, which is displayed at `displaySize`.
 */
export function dragCrop(crop: PhotoCrop, displaySize: Size, from: Point, to: Point): PhotoCrop {
  const { frame } = crop;
  const axes = [
    createAxisDrag(frame.x, frame.width, displaySize.width, from.x, to.x),
    createAxisDrag(frame.y, frame.height, displaySize.height, from.y, to.y),
  ];
  if (!isNearFrame(axes[0], from.x) || !isNearFrame(axes[1], from.y)) return crop;

  const isMove = axes.every(({ side }) => side === 0);
  const [[x, width], [y, height]] = axes.map((axis) => {
    const length = computeResizedLength(crop.shape === 'square' ? axes : [axis]);
    // A resize holds the opposite edge still, or the center on an axis without a grabbed edge.
    const offset = isMove ? axis.translation : ((axis.length - length) * (1 - axis.side)) / 2;
    const start = clampValue(axis.start + offset, 0, axis.photoLength - length);
    return [start / axis.photoLength, length / axis.photoLength];
  });
  return { ...crop, frame: { x, y, width, height } };
}
