import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';

import type { Rectangle, Size } from '../../core/geometry/types';
import { ImageImportError } from '../../core/image-format/image-import-error';
import type { ImageHeader } from '../../core/image-format/inspect-image';

interface TranscodeOptions {
  readonly format: ImageHeader['format'];
  /** The decoder downsamples to this long edge, so the full-size bitmap never exists. */
  readonly decodeEdge: number;
  /** Receives the decoded size, which is the only reliable one: the picker can swap width and height. */
  readonly getCropBounds?: (decodedSize: Size) => Rectangle;
}

/** Formats of opaque photographs. PNG would take several times as long to write. */
const PHOTOGRAPH_FORMATS: readonly ImageHeader['format'][] = ['jpeg', 'heic'];

/**
 * Decodes `uri` with the system's decoder, which applies the orientation and, unlike Skia, reads HEIC.
 * Writes a temporary file that Skia can decode and that may keep the ICC profile. The caller deletes it.
 */
export async function transcodePhoto(
  uri: string,
  { format, decodeEdge, getCropBounds }: TranscodeOptions,
): Promise<ImageResult> {
  const nativeObjects: { release(): void }[] = [];

  async function renderContext(context: ImageManipulatorContext): Promise<ImageRef> {
    nativeObjects.push(context);
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  try {
    const context = ImageManipulator.manipulate(uri, { maxWidth: decodeEdge, maxHeight: decodeEdge });
    let image = await renderContext(context).catch((cause: unknown) => {
      throw new ImageImportError('undecodable', `The system cannot decode the ${format} file.`, { cause });
    });
    if (getCropBounds) {
      const { x, y, width, height } = getCropBounds({ width: image.width, height: image.height });
      image = await renderContext(
        ImageManipulator.manipulate(image).crop({ originX: x, originY: y, width, height }),
      );
    }
    const saveFormat = PHOTOGRAPH_FORMATS.includes(format) ? SaveFormat.JPEG : SaveFormat.PNG;
    return await image.saveAsync({ format: saveFormat, compress: 1 });
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
