import { imageDimensionsFromData, type ImageType } from 'image-dimensions';

import type { Size } from '../geometry/types';
import { ImageImportError } from './image-import-error';
import { isCompleteFile } from './is-complete-file';

export const MAX_INPUT_MEGABYTES = 100;
export const MAX_INPUT_MEGAPIXELS = 250;

/** `width` and `height` are as stored, before any orientation is applied. */
export interface ImageHeader extends Size {
  readonly format: ImageType;
}

/** Throws `ImageImportError` for a file that must not be read into memory. */
export function validateByteCount(byteCount: number): void {
  if (byteCount === 0) throw new ImageImportError('empty', 'byteCount is 0.');
  if (byteCount > MAX_INPUT_MEGABYTES * 1e6) {
    throw new ImageImportError('too-many-bytes', `byteCount ${byteCount} exceeds ${MAX_INPUT_MEGABYTES} MB.`);
  }
}

/** Identifies a file by its content, without decoding it. Throws `ImageImportError` if it must not be decoded. */
export function inspectImage(bytes: Uint8Array): ImageHeader {
  const dimensions = imageDimensionsFromData(bytes);
  if (!dimensions?.width || !dimensions.height) {
    throw new ImageImportError('unknown-format', 'bytes has no recognized image header.');
  }
  const { width, height, type: format } = dimensions;
  if (width * height > MAX_INPUT_MEGAPIXELS * 1e6) {
    throw new ImageImportError(
      'too-many-pixels',
      `Size ${width}x${height} exceeds ${MAX_INPUT_MEGAPIXELS} megapixels.`,
    );
  }
  if (!isCompleteFile(bytes, format)) {
    throw new ImageImportError('truncated', `The ${format} data is truncated at ${bytes.length} bytes.`);
  }
  return { width, height, format };
}
