import {
  computeCropBounds,
  computeDecodeEdge,
  createInitialCrop,
  isWholePhoto,
  rotateSize,
  type PhotoCrop,
} from '../../core/capture/crop';
import { createRectangleAtOrigin } from '../../core/geometry/rectangle';
import type { RgbaImage, Size } from '../../core/geometry/types';
import { inspectImage, validateByteCount, type ImageHeader } from '../../core/image-format/inspect-image';
import type { Platform } from '../../platform/types';
import { runInDisposalScope } from '../disposal-scope';
import { decodeImage } from '../image-codec';
import { getImageSize } from '../image-sampling';
import { convertToSrgb } from './convert-to-srgb';
import { transcodePhoto } from './transcode-photo';

/** A validated photo that awaits its crop. */
export interface OpenedPhoto {
  /** An upright, reduced copy for an image view. */
  readonly previewUri: string;
  /** The upright size of the original. */
  readonly size: Size;
  /** Resolves to opaque sRGB pixels. A crop is cut from the original, so it loses no resolution to the preview. */
  renderCrop(crop: PhotoCrop): Promise<RgbaImage>;
  /** Deletes the preview and the source file. */
  close(): Promise<void>;
}

async function inspectUri(platform: Platform, uri: string): Promise<ImageHeader> {
  const reader = await platform.openUri(uri);
  const byteCount = reader.size;
  reader.close();
  validateByteCount(byteCount);
  return inspectImage(await platform.readUri(uri));
}

async function readSrgbPixels(platform: Platform, uri: string, quarterTurnCount: number): Promise<RgbaImage> {
  const bytes = await platform.readUri(uri);
  return runInDisposalScope((track) => {
    const image = track(decodeImage(bytes));
    return convertToSrgb(image, createRectangleAtOrigin(getImageSize(image)), quarterTurnCount);
  });
}

/**
 * Takes ownership of `uri`, a temporary file from the camera or the picker, and deletes it on failure.
 * Rejects with `ImageImportError` for an unusable file. No result has an edge above `maxEdge`.
 */
export async function openPhoto(platform: Platform, uri: string, maxEdge: number): Promise<OpenedPhoto> {
  try {
    const { format, ...storedSize } = await inspectUri(platform, uri);
    const preview = await transcodePhoto(uri, { format, decodeEdge: maxEdge });
    const isTransposed = (storedSize.width - storedSize.height) * (preview.width - preview.height) < 0;
    const size = rotateSize(storedSize, isTransposed ? 1 : 0);
    return {
      previewUri: preview.uri,
      size,
      async renderCrop(crop) {
        if (isWholePhoto(crop)) return readSrgbPixels(platform, preview.uri, crop.quarterTurnCount);
        const cropped = await transcodePhoto(uri, {
          format,
          decodeEdge: computeDecodeEdge(crop, size, maxEdge),
          getCropBounds: (decodedSize) => computeCropBounds(crop, decodedSize, maxEdge),
        });
        try {
          return await readSrgbPixels(platform, cropped.uri, crop.quarterTurnCount);
        } finally {
          await platform.deleteTemporaryUri(cropped.uri);
        }
      },
      async close() {
        await Promise.all([platform.deleteTemporaryUri(preview.uri), platform.deleteTemporaryUri(uri)]);
      },
    };
  } catch (error) {
    await platform.deleteTemporaryUri(uri);
    throw error;
  }
}

/** Resolves to the whole photo as upright, opaque sRGB pixels, and deletes `uri`. See `openPhoto`. */
export async function importPhoto(platform: Platform, uri: string, maxEdge: number): Promise<RgbaImage> {
  const photo = await openPhoto(platform, uri, maxEdge);
  try {
    return await photo.renderCrop(createInitialCrop(photo.size, 'free'));
  } finally {
    await photo.close();
  }
}
