import { UserFacingError } from '../user-facing-error';

const MESSAGE_BY_CODE = {
  'blank-name': 'Enter a name.',
  'long-name': 'This name is too long.',
  'duplicate-color': 'This color is already in the palette.',
  'too-many-colors': 'A catalog can hold at most 50,000 colors.',
  'not-found': 'This item has been deleted.',
  'damaged-design': 'Can’t open this design: one of its files is missing or damaged.',
  'damaged-catalog': 'Can’t open this catalog: its file is missing or damaged. Import it again.',
  'write-failed': 'Couldn’t save. Free up some storage and try again.',
  'read-only': 'Your data was saved by a newer version of this app. Update the app to use it.',
} as const;

type LibraryErrorCode = keyof typeof MESSAGE_BY_CODE;

export class LibraryError extends UserFacingError {
  override readonly name = 'LibraryError';
  readonly code: LibraryErrorCode;

  constructor(code: LibraryErrorCode, options?: ErrorOptions) {
    super(MESSAGE_BY_CODE[code], options);
    this.code = code;
  }
}
