import { UserFacingError } from '../../core/user-facing-error';

const MESSAGE_BY_CODE = {
  'not-a-backup': 'This file isn’t a backup from this app. Choose the zip file that Back up made.',
  damaged: 'This backup is damaged or incomplete.',
  'newer-format': 'This backup was made by a newer version of the app. Update the app to restore it.',
  'unsafe-path': 'This archive has a file path that leads outside the archive.',
  'too-large': 'A backup can hold at most 4 GB, in up to 60,000 files of 64 MB each.',
  'insufficient-space': 'There isn’t enough free storage on this phone to restore this backup.',
  'write-failed': 'Couldn’t write the backup. Free up some storage or choose another folder.',
  'verification-failed': 'The backup didn’t read back correctly, so it was removed. Try another folder.',
} as const;

type BackupErrorCode = keyof typeof MESSAGE_BY_CODE;

export class BackupError extends UserFacingError {
  override readonly name = 'BackupError';
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, options?: ErrorOptions) {
    super(MESSAGE_BY_CODE[code], options);
    this.code = code;
  }
}
