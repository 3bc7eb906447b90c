import type { ExternalFileReader } from '../../platform/types';
import { decodeDataFile } from '../data-file';
import { BackupError } from './backup-error';
import {
  type BackupItem,
  getItemDirectory,
  type ItemContents,
  MANIFEST_FILE,
  MANIFEST_PATH,
  type ProgressListener,
  readItemContents,
} from './backup-items';
import { listZipEntries, readZipEntry, type ZipEntry } from './zip-reader';

/** A backup whose items are all complete. Its methods fail for a file that it lacks. */
export interface Archive {
  readonly items: readonly BackupItem[];
  readonly getEntry: (path: string) => ZipEntry;
  readonly readFile: (path: string) => Promise<Uint8Array>;
  readonly readContents: (item: BackupItem) => Promise<ItemContents>;
}

/** Reads and verifies every file of every item, one file at a time. */
export async function openArchive(file: ExternalFileReader, onProgress: ProgressListener): Promise<Archive> {
  const entries = await listZipEntries(file);
  // A file manager that unpacks and repacks a backup adds a top-level directory.
  const manifestEntry = entries.find(({ path }) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifestEntry) throw new BackupError('not-a-backup');
  const root = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  const manifest = decodeDataFile(MANIFEST_FILE, await readZipEntry(file, manifestEntry));
  if (manifest.status !== 'valid') throw new BackupError(manifest.status);

  const entryByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const archive: Archive = {
    items: manifest.data.items,
    getEntry(path) {
      const entry = entryByPath.get(root + path);
      if (!entry) throw new BackupError('damaged');
      return entry;
    },
    readFile: async (path) => readZipEntry(file, archive.getEntry(path)),
    async readContents(item) {
      const contents = await readItemContents(archive, item);
      if (!contents) throw new BackupError('damaged');
      return contents;
    },
  };

  for (const [index, item] of archive.items.entries()) {
    onProgress({ phase: 'verifying', fraction: index / archive.items.length });
    const { paths } = await archive.readContents(item);
    for (const path of paths) await archive.readFile(`${getItemDirectory(item)}/${path}`);
  }
  return archive;
}
