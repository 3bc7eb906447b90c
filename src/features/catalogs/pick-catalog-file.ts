import type { CatalogImportResult } from '../../core/catalog/catalog-import-result';
import { assertCatalogFileSize, parseCatalogFile } from '../../core/catalog/parse-catalog-file';
import { MAX_NAME_LENGTH } from '../../core/design/defaults';
import type { Platform } from '../../platform/types';

export interface PendingImport extends CatalogImportResult {
  readonly suggestedName: string;
}

/** Resolves to null when the user cancels. Rejects with a `UserFacingError` for an unusable file. */
export async function pickCatalogFile(platform: Platform): Promise<PendingImport | null> {
  const file = await platform.pickFile();
  if (!file) return null;
  try {
    assertCatalogFileSize(file.size);
    const baseName =
      file.name
        ?.replace(/\.\w+$/, '')
        .replace(/_/g, ' ')
        .trim() || 'Paint colors';
    const suggestedName = Array.from(baseName).slice(0, MAX_NAME_LENGTH).join('');
    return { ...parseCatalogFile(await platform.readUri(file.uri)), suggestedName };
  } finally {
    await platform.deleteTemporaryUri(file.uri);
  }
}
