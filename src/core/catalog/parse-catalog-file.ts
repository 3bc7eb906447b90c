import { UserFacingError } from '../user-facing-error';
import type { CatalogImportResult } from './catalog-import-result';
import { describeSkippedEntries } from './describe-skipped-entries';
import { hasAseSignature, parseAseCatalog } from './parse-ase-catalog';
import { parseCsvCatalog } from './parse-csv-catalog';

const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;

/** Callers check the size before they read the file. */
export function assertCatalogFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT)
    throw new UserFacingError('This file is larger than 20 MB, the limit for a catalog.');
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(
      'This is not an .ase file or UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”.',
    );
  }
}

/** The content decides the format, not the file name. Throws a `UserFacingError` if the whole file is unusable. */
export function parseCatalogFile(bytes: Uint8Array): CatalogImportResult {
  assertCatalogFileSize(bytes.length);
  if (bytes.length === 0) throw new UserFacingError('This file is empty.');
  const result = hasAseSignature(bytes) ? parseAseCatalog(bytes) : parseCsvCatalog(decodeText(bytes));
  if (result.colors.length === 0) {
    const causes = result.skipped.map((entries) => describeSkippedEntries(entries, result.format));
    throw new UserFacingError(['This file has no usable colors.', ...causes].join('\n'));
  }
  return result;
}
