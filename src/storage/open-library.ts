import { LOW_STORAGE_THRESHOLD } from '../core/library/limits';
import type { Platform } from '../platform/types';
import { type CatalogRepository, createCatalogRepository } from './catalog-repository';
import { openDatabase } from './database';
import { createDesignRepository, type DesignRepository } from './design-repository';
import { createDraftRepository, type DraftRepository } from './draft-repository';
import { deleteExportsBefore, shareJpeg } from './export-files';
import { collectGarbage } from './garbage-collection';
import type { LoadStatus } from './load-tables';
import { createPaletteRepository, type PaletteRepository } from './palette-repository';
import { createTextureRepository, type TextureRepository } from './texture-repository';

const LOAD_NOTICES: Readonly<Record<LoadStatus, string | null>> = {
  clean: null,
  recovered:
    'Some saved data was damaged, so the last good copy was opened. Your latest change may be missing.',
  'newer-format':
    'Your data was saved by a newer version of this app. It is untouched: update the app to use it.',
};

/** All persistent user data. Expected failures reject with a `LibraryError`. No method uses `this`. */
export interface Library
  extends DesignRepository, DraftRepository, PaletteRepository, TextureRepository, CatalogRepository {
  readonly loadReport: { readonly status: LoadStatus; readonly notice: string | null };
  isStorageLow(): Promise<boolean>;
  /** Writes a temporary file, named after `name`, and opens the share sheet. */
  shareJpeg(name: string, jpegBytes: Uint8Array): Promise<void>;
  /** Deletes the exports, temporary files and superseded files of earlier launches. Never rejects. */
  collectGarbage(): Promise<void>;
}

/** `createId` returns a UUID. Rejects, without having written anything, if the store cannot be read. */
export async function openLibrary(platform: Platform, createId: () => string): Promise<Library> {
  const database = await openDatabase(platform.documents, createId);
  const { loadStatus, getTime } = database;
  const launchTime = getTime();
  const drafts = createDraftRepository(database);
  let collection: Promise<unknown> | null = null;

  const library: Library = {
    ...createDesignRepository(database),
    ...drafts,
    ...createPaletteRepository(database),
    ...createTextureRepository(database, drafts),
    ...createCatalogRepository(database),
    loadReport: { status: loadStatus, notice: LOAD_NOTICES[loadStatus] },
    isStorageLow: async () => ((await platform.getFreeDiskSpace()) ?? Infinity) < LOW_STORAGE_THRESHOLD,
    shareJpeg: (name, jpegBytes) => shareJpeg(platform, getTime(), name, jpegBytes),
    async collectGarbage() {
      // A failed step only leaves files for the next launch.
      collection ??= Promise.allSettled([
        database.runExclusive(() => collectGarbage(database)),
        deleteExportsBefore(platform.cache, launchTime),
        platform.deleteTemporaryFilesBefore(launchTime),
      ]);
      await collection;
    },
  };
  if (loadStatus === 'recovered') await library.collectGarbage();
  return library;
}
