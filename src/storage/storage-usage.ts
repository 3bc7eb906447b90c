import type { FileStore } from '../platform/types';
import { STORE_DIRECTORY } from './database';
import { DRAFTS_DIRECTORY } from './design-files';
import { QUARANTINE_DIRECTORY } from './garbage-collection';

/** Sizes in bytes. */
export interface StorageUsage {
  /** Includes drafts. */
  readonly designs: number;
  readonly textures: number;
  /** Catalogs, and the store, which holds palettes and recent colors. */
  readonly colors: number;
  readonly quarantine: number;
}

export async function measureStorageUsage({ getDirectorySize }: FileStore): Promise<StorageUsage> {
  return {
    designs: (await getDirectorySize('designs')) + (await getDirectorySize(DRAFTS_DIRECTORY)),
    textures: await getDirectorySize('textures'),
    colors: (await getDirectorySize('catalogs')) + (await getDirectorySize(STORE_DIRECTORY)),
    quarantine: await getDirectorySize(QUARANTINE_DIRECTORY),
  };
}
