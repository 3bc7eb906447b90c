import { LibraryError } from '../core/library/library-error';
import type { FileStore } from '../platform/types';
import type { FileSizes } from './store-schema';

/** Milliseconds after which a write is assumed durable. Android and iOS flush within about 30 seconds. */
export const FLUSH_DELAY = 60_000;

/** The document store with typed write errors and a record of the files that this launch wrote. */
export interface LibraryFiles extends FileStore {
  /** Returns the sizes of those `paths` that were written less than `FLUSH_DELAY` ago. */
  getUnflushedSizes(paths: readonly string[]): FileSizes;
  matchesSizes(fileSizes: FileSizes): Promise<boolean>;
}

export function createLibraryFiles(documents: FileStore, getTime: () => number): LibraryFiles {
  const writeByPath = new Map<string, { readonly size: number; readonly writtenAt: number }>();
  return {
    ...documents,
    async writeFile(path, bytes) {
      try {
        await documents.writeFile(path, bytes);
      } catch (cause) {
        // If the partial file cannot be deleted either, garbage collection handles it.
        await Promise.allSettled([documents.deleteEntry(path)]);
        throw new LibraryError('write-failed', { cause });
      }
      writeByPath.set(path, { size: bytes.length, writtenAt: getTime() });
    },
    getUnflushedSizes(paths) {
      const flushedBefore = getTime() - FLUSH_DELAY;
      for (const [path, { writtenAt }] of writeByPath) {
        // Entries are in write order.
        if (writtenAt >= flushedBefore) break;
        writeByPath.delete(path);
      }
      const fileSizes: FileSizes = {};
      for (const path of paths) {
        const write = writeByPath.get(path);
        if (write) fileSizes[path] = write.size;
      }
      return fileSizes;
    },
    async matchesSizes(fileSizes) {
      for (const [path, size] of Object.entries(fileSizes)) {
        if ((await documents.getFileSize(path)) !== size) return false;
      }
      return true;
    },
  };
}
