import { ImageImportError, type ImageImportFailure } from '../../core/image-format/image-import-error';
import { MAX_INPUT_MEGABYTES, MAX_INPUT_MEGAPIXELS } from '../../core/image-format/inspect-image';

export const IMPORT_FAILURE_TITLE = "Can't open this image.";

export const GALLERY_FAILURE_REASON =
  'The gallery couldn’t read it. If access to your photos is turned off, take a photo instead.';

const FAILURE_REASONS: Record<ImageImportFailure, string> = {
  empty: 'The file is empty.',
  'unknown-format': 'It is damaged, or it isn’t a JPEG, HEIC, PNG, WebP, AVIF or GIF picture.',
  truncated: 'Part of the file is missing. It may not have finished downloading.',
  undecodable: 'It is damaged, or this device can’t read its format.',
  'too-many-bytes': `It is larger than the limit of ${MAX_INPUT_MEGABYTES} MB.`,
  'too-many-pixels': `It is larger than the limit of ${MAX_INPUT_MEGAPIXELS} megapixels.`,
};

/** The sentence that follows `IMPORT_FAILURE_TITLE`. An unexpected `error` is also logged. */
export function explainImportFailure(error: unknown): string {
  if (error instanceof ImageImportError) return FAILURE_REASONS[error.failure];
  console.warn(error);
  return 'Check that your phone has free storage, then try again.';
}
