import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';

import { createRectangleAtOrigin, limitSize } from '../core/geometry/rectangle';
import type { Rectangle, RgbaImage, Size } from '../core/geometry/types';
import { runInDisposalScope } from './disposal-scope';
import { renderRgbaImage } from './shared-surface';

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** The width of one output pixel in the current coordinates of `canvas`. */
export function getPixelSize(canvas: SkCanvas): number {
  const [scaleX, , , skewY] = runInDisposalScope((track) => track(canvas.getTotalMatrix()).get());
  return 1 / Math.hypot(scaleX, skewY);
}

/** Stretches `image` to fill `destination`, with mipmaps so that a reduction does not alias. */
export function drawScaledImage(
  canvas: SkCanvas,
  image: SkImage,
  destination: Rectangle,
  paint?: SkPaint,
): void {
  // drawImageRectOptions ignores its mipmap mode, because it constrains samples to the source rectangle.
  canvas.save();
  canvas.translate(destination.x, destination.y);
  canvas.scale(destination.width / image.width(), destination.height / image.height());
  const mipmapMode = getPixelSize(canvas) > 1 ? MipmapMode.Linear : MipmapMode.None;
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmapMode, paint ?? null);
  canvas.restore();
}

/** A bilinear shader that stretches `image` to fill `bounds`. The caller disposes the result. */
export function createImageShader(
  image: SkImage,
  bounds: Rectangle,
  tileMode = TileMode.Clamp,
  hasMipmaps = false,
): SkShader {
  const [scaleX, scaleY] = [bounds.width / image.width(), bounds.height / image.height()];
  return runInDisposalScope((track) => {
    const matrix = track(Skia.Matrix([scaleX, 0, bounds.x, 0, scaleY, bounds.y, 0, 0, 1]));
    const mipmapMode = hasMipmaps ? MipmapMode.Linear : MipmapMode.None;
    return image.makeShaderOptions(tileMode, tileMode, FilterMode.Linear, mipmapMode, matrix);
  });
}

/** Returns the pixels of `image`, reduced so that the long edge is at most `maxEdge`. */
export function readRgbaImage(image: SkImage, maxEdge: number): RgbaImage {
  const size = limitSize(getImageSize(image), maxEdge);
  return renderRgbaImage(size, (canvas) => drawScaledImage(canvas, image, createRectangleAtOrigin(size)));
}
