import { clampValue } from '../clamp';
import type { Rectangle, Size } from '../geometry/types';

export type CropShape = 'free' | 'square';

export interface PhotoCrop {
  readonly shape: CropShape;
  /** Clockwise, 0 to 3. */
  readonly quarterTurnCount: number;
  /** In fractions of the rotated photo's width and height. */
  readonly frame: Rectangle;
}

/** Bounds one decoded bitmap to 128 MB. */
const MAX_DECODED_PIXEL_COUNT = 32e6;

/** The largest centered crop of `shape`. */
export function createInitialCrop(photoSize: Size, shape: CropShape): PhotoCrop {
  const shortEdge = Math.min(photoSize.width, photoSize.height);
  const width = shape === 'square' ? shortEdge / photoSize.width : 1;
  const height = shape === 'square' ? shortEdge / photoSize.height : 1;
  return { shape, quarterTurnCount: 0, frame: { x: (1 - width) / 2, y: (1 - height) / 2, width, height } };
}

export function isWholePhoto({ frame }: PhotoCrop): boolean {
  return frame.width === 1 && frame.height === 1;
}

export function rotateSize({ width, height }: Size, quarterTurnCount: number): Size {
  return quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Adds a clockwise quarter turn. The frame keeps its content. */
export function rotateCrop({ shape, quarterTurnCount, frame }: PhotoCrop): PhotoCrop {
  return {
    shape,
    quarterTurnCount: (quarterTurnCount + 1) % 4,
    frame: { x: 1 - frame.y - frame.height, y: frame.x, width: frame.height, height: frame.width },
  };
}

function getUnrotatedFrame(crop: PhotoCrop): Rectangle {
  return crop.quarterTurnCount === 0 ? crop.frame : getUnrotatedFrame(rotateCrop(crop));
}

/**
 * The long edge at which to decode the whole photo so that `crop` measures `maxEdge`, as far as
 * memory allows. Only the aspect ratio of `photoSize` matters.
 */
export function computeDecodeEdge(crop: PhotoCrop, photoSize: Size, maxEdge: number): number {
  const frame = getUnrotatedFrame(crop);
  const cropScale = maxEdge / Math.max(frame.width * photoSize.width, frame.height * photoSize.height);
  const memoryScale = Math.sqrt(MAX_DECODED_PIXEL_COUNT / (photoSize.width * photoSize.height));
  return Math.round(Math.max(photoSize.width, photoSize.height) * Math.min(cropScale, memoryScale));
}

/** The pixels of the unrotated photo that `crop` covers: never empty, inside the photo and at most `maxEdge`. */
export function computeCropBounds(crop: PhotoCrop, photoSize: Size, maxEdge: number): Rectangle {
  const frame = getUnrotatedFrame(crop);
  let width = clampValue(Math.round(frame.width * photoSize.width), 1, maxEdge);
  let height = clampValue(Math.round(frame.height * photoSize.height), 1, maxEdge);
  if (crop.shape === 'square') width = height = Math.min(width, height);
  return {
    x: clampValue(Math.round(frame.x * photoSize.width), 0, photoSize.width - width),
    y: clampValue(Math.round(frame.y * photoSize.height), 0, photoSize.height - height),
    width,
    height,
  };
}
