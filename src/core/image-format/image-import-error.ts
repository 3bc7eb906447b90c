export type ImageImportFailure =
  'empty' | 'unknown-format' | 'truncated' | 'undecodable' | 'too-many-bytes' | 'too-many-pixels';

/** The input file cannot become an image. */
export class ImageImportError extends Error {
  readonly failure: ImageImportFailure;

  constructor(failure: ImageImportFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ImageImportError';
    this.failure = failure;
  }
}
