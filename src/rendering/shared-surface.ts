import {
  AlphaType,
  ClipOp,
  ColorType,
  Skia,
  type ImageInfo,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import { MAX_IMAGE_EDGE } from '../core/design/defaults';
import type { RgbaImage, Size } from '../core/geometry/types';
import { createImageFromPixels } from './image-codec';

export const PREMULTIPLIED_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

/** Draws on a transparent canvas. It must not call another function that uses the shared surface. */
type DrawCallback = (canvas: SkCanvas) => void;

// One GPU surface, owned by the JavaScript thread, lives as long as the app: in a browser each
// MakeOffscreen call leaks a WebGL context.
let sharedSurface: SkSurface | null = null;
let isDrawing = false;

/** Runs `draw` on the shared surface and returns its RGBA pixels with the alpha type of `imageInfo`. */
export function renderPixels(imageInfo: ImageInfo, draw: DrawCallback): Uint8Array {
  const { width, height } = imageInfo;
  if (![width, height].every((edge) => Number.isInteger(edge) && edge >= 1 && edge <= MAX_IMAGE_EDGE)) {
    throw new RangeError(`Size ${width}x${height} must consist of integers from 1 to ${MAX_IMAGE_EDGE}`);
  }
  if (isDrawing) throw new Error('The shared surface is not reentrant');
  sharedSurface ??= Skia.Surface.MakeOffscreen(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE);
  if (!sharedSurface) throw new Error(`Cannot create a ${MAX_IMAGE_EDGE}x${MAX_IMAGE_EDGE} GPU surface`);
  const canvas = sharedSurface.getCanvas();
  const saveCount = canvas.save();
  isDrawing = true;
  try {
    canvas.clipRect({ x: 0, y: 0, width, height }, ClipOp.Intersect, false);
    canvas.clear(Float32Array.of(0, 0, 0, 0));
    draw(canvas);
    const pixels = canvas.readPixels(0, 0, imageInfo);
    if (!pixels) throw new Error(`Cannot read ${width}x${height} pixels from the GPU surface`);
    return pixels as Uint8Array;
  } finally {
    isDrawing = false;
    canvas.restoreToCount(saveCount);
  }
}

/** Runs `draw` on the shared surface and returns unpremultiplied pixels. */
export function renderRgbaImage({ width, height }: Size, draw: DrawCallback): RgbaImage {
  const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return { width, height, pixels: renderPixels(imageInfo, draw) };
}

/** Runs `draw` on the shared surface. Any thread can draw the non-texture result; the caller disposes it. */
export function renderImage({ width, height }: Size, draw: DrawCallback): SkImage {
  const imageInfo = { width, height, ...PREMULTIPLIED_FORMAT };
  return createImageFromPixels(renderPixels(imageInfo, draw), imageInfo);
}

/** Lets the next images reuse the textures of disposed ones. Skia notices a disposal only when it draws. */
export function recycleTextures(): void {
  renderRgbaImage({ width: 1, height: 1 }, () => {});
}
