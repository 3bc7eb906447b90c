import { LOW_STORAGE_THRESHOLD } from '../core/library/limits';
import type { PickedDirectory, Platform } from '../platform/types';
import type { ProgressListener } from './backup/backup-items';
import { type BackupReport, createBackup } from './backup/create-backup';
import { restoreBackup, type RestoreReport } from './backup/restore-backup';
import { type CatalogRepository, createCatalogRepository } from './catalog-repository';
import { type Database, openDatabase } from './database';
import { createDesignRepository, type DesignRepository } from './design-repository';
import { createDraftRepository, type DraftRepository } from './draft-repository';
import { deleteExportsBefore, shareJpeg } from './export-files';
import { collectGarbage, QUARANTINE_DIRECTORY } from './garbage-collection';
import type { LoadStatus } from './load-tables';
import { createPaletteRepository, type PaletteRepository } from './palette-repository';
import { measureStorageUsage, type StorageUsage } from './storage-usage';
import { createTextureRepository, type TextureRepository } from './texture-repository';

const LOAD_NOTICES: Readonly<Record<LoadStatus, string | null>> = {
  clean: null,
  recovered:
    'Some saved data was damaged, so the last good copy was opened. Your latest change may be missing.',
  rebuilt:
    'The list of your saved items was damaged. Designs, textures and catalogs were recovered from their files. Restore a backup to get your palettes back.',
  'newer-format':
    'Your data was saved by a newer version of this app. It is untouched: update the app to use it.',
};

function getLoadNotice({ loadStatus, rolledBackNames }: Database): string | null {
  const [firstName, ...otherNames] = rolledBackNames;
  if (!firstName) return LOAD_NOTICES[loadStatus];
  const subject = `“${firstName}”${otherNames.length > 0 ? ` and ${otherNames.length} more` : ''}`;
  return `The last save of ${subject} was undone, because one of its files is missing or damaged. Everything else is safe.`;
}

/** All persistent user data. Expected failures reject with a `LibraryError`. No method uses `this`. */
export interface Library
  extends DesignRepository, DraftRepository, PaletteRepository, TextureRepository, CatalogRepository {
  readonly loadReport: { readonly status: LoadStatus; readonly notice: string | null };
  isStorageLow(): Promise<boolean>;
  measureStorageUsage(): Promise<StorageUsage>;
  deleteQuarantine(): Promise<void>;
  createBackup(directory: PickedDirectory, onProgress: ProgressListener): Promise<BackupReport>;
  restoreBackup(uri: string, onProgress: ProgressListener): Promise<RestoreReport>;
  /** Writes a temporary file, named after `name`, and opens the share sheet. */
  shareJpeg(name: string, jpegBytes: Uint8Array): Promise<void>;
  /** Deletes the exports, temporary files and superseded files of earlier launches. Never rejects. */
  collectGarbage(): Promise<void>;
}

/** `createId` returns a UUID. Rejects, without having written anything, if the store cannot be read. */
export async function openLibrary(platform: Platform, createId: () => string): Promise<Library> {
  const database = await openDatabase(platform.documents, createId);
  const { loadStatus, getTime, runExclusive } = database;
  const launchTime = getTime();
  const drafts = createDraftRepository(database);
  let collection: Promise<unknown> | null = null;

  const library: Library = {
    ...createDesignRepository(database),
    ...drafts,
    ...createPaletteRepository(database),
    ...createTextureRepository(database, drafts),
    ...createCatalogRepository(database),
    loadReport: { status: loadStatus, notice: getLoadNotice(database) },
    isStorageLow: async () => ((await platform.getFreeDiskSpace()) ?? Infinity) < LOW_STORAGE_THRESHOLD,
    measureStorageUsage: () => measureStorageUsage(platform.documents),
    deleteQuarantine: () => runExclusive(() => platform.documents.deleteEntry(QUARANTINE_DIRECTORY)),
    createBackup: (directory, onProgress) =>
      runExclusive(() => createBackup(platform, database, directory, onProgress)),
    restoreBackup: (uri, onProgress) =>
      runExclusive(() => restoreBackup(platform, database, uri, onProgress)),
    shareJpeg: (name, jpegBytes) => shareJpeg(platform, getTime(), name, jpegBytes),
    async collectGarbage() {
      // A failed step only leaves files for the next launch.
      collection ??= Promise.allSettled([
        runExclusive(() => collectGarbage(database)),
        deleteExportsBefore(platform.cache, launchTime),
        platform.deleteTemporaryFilesBefore(launchTime),
      ]);
      await collection;
    },
  };
  if (loadStatus === 'recovered' || loadStatus === 'rebuilt') await library.collectGarbage();
  return library;
}
