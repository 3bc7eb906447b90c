import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

import type { FileStore } from '../src/platform/types';

/** A file store in the IndexedDB database `databaseName`: one record per file, keyed by its path. */
export function createBrowserFileStore(databaseName: string): FileStore {
  const runTransaction = createStore(databaseName, 'files');
  const objectUrlByPath = new Map<string, string>();

  async function readFile(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
    return (await get<Uint8Array<ArrayBuffer>>(path, runTransaction)) ?? null;
  }

  function writeFile(path: string, bytes: Uint8Array): Promise<void> {
    revokeObjectUrl(path);
    // Structured cloning stores a view's whole buffer, so copy only the viewed range.
    return set(path, bytes.slice(), runTransaction);
  }

  function listPaths(query: string | IDBKeyRange): Promise<string[]> {
    return runTransaction('readonly', (store) => promisifyRequest(store.getAllKeys(query))) as Promise<
      string[]
    >;
  }

  function listDescendantPaths(path: string): Promise<string[]> {
    return listPaths(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`));
  }

  async function listEntryPaths(path: string): Promise<string[]> {
    return [...(await listPaths(path)), ...(await listDescendantPaths(path))];
  }

  function revokeObjectUrl(path: string): void {
    const objectUrl = objectUrlByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlByPath.delete(path);
  }

  async function deleteEntry(path: string): Promise<void> {
    const filePaths = await listEntryPaths(path);
    filePaths.forEach(revokeObjectUrl);
    await delMany(filePaths, runTransaction);
  }

  async function getFileSize(path: string): Promise<number | null> {
    return (await readFile(path))?.length ?? null;
  }

  return {
    readFile,
    writeFile,
    deleteEntry,
    getFileSize,
    async moveEntry(sourcePath, destinationDirectory) {
      for (const path of await listEntryPaths(sourcePath)) {
        await set(
          `${destinationDirectory}/${path.slice(sourcePath.lastIndexOf('/') + 1)}`,
          await readFile(path),
          runTransaction,
        );
      }
      await deleteEntry(sourcePath);
    },
    async listDirectory(path) {
      const filePaths = await listDescendantPaths(path);
      return [...new Set(filePaths.map((filePath) => filePath.slice(path.length + 1).split('/')[0]))];
    },
    async getDirectorySize(path) {
      let size = 0;
      for (const filePath of await listDescendantPaths(path)) size += (await getFileSize(filePath)) ?? 0;
      return size;
    },
    async resolveUri(path) {
      const objectUrl =
        objectUrlByPath.get(path) ?? URL.createObjectURL(new Blob([(await readFile(path)) ?? '']));
      objectUrlByPath.set(path, objectUrl);
      return objectUrl;
    },
  };
}
