import { AlphaType, ColorType, ImageFormat, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { ImagePoint, Rectangle, Size } from '../core/geometry/types';
import { runInDisposalScope } from './disposal-scope';
import { createImageFromPixels, decodeImage, ImageDecodeError } from './image-codec';
import { getImageSize } from './image-sampling';
import { PREMULTIPLIED_FORMAT, renderPixels } from './shared-surface';

export interface RasterMask {
  /** A non-texture Alpha_8 image whose alpha is the coverage. It is stretched to fill `bounds`. */
  readonly image: SkImage;
  /** Image pixels. */
  readonly bounds: Rectangle;
  /** The part of `bounds` that is not padding, if the mask has any. */
  readonly contentBounds?: Rectangle;
}

const COVERAGE_FORMAT = { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };
const GRAY_FORMAT = { colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque };

const RED_OFFSET = 0;
const ALPHA_OFFSET = 3;

/** Returns one byte of each pixel and overwrites `rgbaPixels`. It avoids a loop, which Hermes interprets. */
function extractChannel(rgbaPixels: Uint8Array, channelOffset: number): Uint8Array {
  if (channelOffset > 0) rgbaPixels.set(rgbaPixels.subarray(channelOffset));
  // Converting little-endian 32-bit words to bytes keeps the first byte of each word.
  return new Uint8Array(new Uint32Array(rgbaPixels.buffer));
}

function readChannel(image: SkImage, channelOffset: number): Uint8Array {
  const pixels = image.readPixels(0, 0, { ...getImageSize(image), ...PREMULTIPLIED_FORMAT });
  if (!pixels)
    throw new ImageDecodeError(`Cannot read the pixels of a ${image.width()}x${image.height()} mask`);
  return extractChannel(pixels as Uint8Array, channelOffset);
}

/** Runs `draw` on the shared surface and returns the alpha of each pixel. */
export function renderCoverage({ width, height }: Size, draw: (canvas: SkCanvas) => void): Uint8Array {
  return extractChannel(renderPixels({ width, height, ...PREMULTIPLIED_FORMAT }, draw), ALPHA_OFFSET);
}

/** `coverage` has one byte per pixel of `size`. The caller disposes the result's `image`. */
export function createRasterMask(coverage: Uint8Array, size: Size, bounds: Rectangle): RasterMask {
  const { width, height } = size;
  return { image: createImageFromPixels(coverage, { width, height, ...COVERAGE_FORMAT }), bounds };
}

/** Returns one byte per pixel of `mask.image`. */
export function readCoverage({ image }: RasterMask): Uint8Array {
  return readChannel(image, ALPHA_OFFSET);
}

/** Returns a grayscale PNG in which white is full coverage. */
export function encodeMask(mask: RasterMask): Uint8Array {
  const imageInfo = { ...getImageSize(mask.image), ...GRAY_FORMAT };
  return runInDisposalScope((track) =>
    track(createImageFromPixels(readCoverage(mask), imageInfo)).encodeToBytes(ImageFormat.PNG),
  );
}

/** Decodes a PNG whose gray level is the coverage. The caller disposes the result's `image`. */
export function decodeMask(bytes: Uint8Array, bounds: Rectangle): RasterMask {
  return runInDisposalScope((track) => {
    const grayImage = track(decodeImage(bytes));
    return createRasterMask(readChannel(grayImage, RED_OFFSET), getImageSize(grayImage), bounds);
  });
}

/** Returns the coverage at `point`, from 0 to 1. */
export function sampleCoverage({ image, bounds }: RasterMask, point: ImagePoint): number {
  const x = Math.floor(((point.x - bounds.x) / bounds.width) * image.width());
  const y = Math.floor(((point.y - bounds.y) / bounds.height) * image.height());
  if (x < 0 || y < 0 || x >= image.width() || y >= image.height()) return 0;
  return image.readPixels(x, y, { width: 1, height: 1, ...PREMULTIPLIED_FORMAT })![3] / 255;
}
