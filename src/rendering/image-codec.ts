import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
  type ImageInfo,
  type SkData,
  type SkImage,
} from '@shopify/react-native-skia';

import type { RgbaImage } from '../core/geometry/types';
import { runInDisposalScope } from './disposal-scope';

export class ImageDecodeError extends Error {
  override readonly name = 'ImageDecodeError';
}

/** On phones, `Data.fromBytes` ignores a view's offset and length, so a partial view is copied. */
function createData(bytes: Uint8Array): SkData {
  return Skia.Data.fromBytes(bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes));
}

/** Decodes a JPEG, PNG or WebP file. The caller disposes the result. */
export function decodeImage(bytes: Uint8Array): SkImage {
  const data = createData(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new ImageDecodeError(`Skia cannot decode an image from ${bytes.length} bytes`);
  return image;
}

/** `quality` ranges from 1 to 100. */
export function encodeJpeg(image: SkImage, quality: number): Uint8Array {
  return image.encodeToBytes(ImageFormat.JPEG, quality);
}

/** Copies `pixels`, which has no row padding. The caller disposes the result. */
export function createImageFromPixels(pixels: Uint8Array, imageInfo: ImageInfo): SkImage {
  const data = createData(pixels);
  const image = Skia.Image.MakeImage(imageInfo, data, pixels.length / imageInfo.height);
  data.dispose();
  if (!image) {
    throw new RangeError(`${pixels.length} bytes do not form a ${imageInfo.width}x${imageInfo.height} image`);
  }
  return image;
}

/** The caller disposes the result. */
export function createImageFromRgba({ pixels, width, height }: RgbaImage): SkImage {
  return createImageFromPixels(pixels, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
}

/** The file has no metadata. `quality` ranges from 1 to 100. */
export function encodeRgbaAsJpeg(image: RgbaImage, quality: number): Uint8Array {
  return runInDisposalScope((track) => encodeJpeg(track(createImageFromRgba(image)), quality));
}
