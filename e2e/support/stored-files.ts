import type { JSHandle, Page } from '@playwright/test';

/** The IndexedDB databases of dev/browser-platform.ts. */
type StoreName = 'documents' | 'cache';

/** `page` must be on the app's origin. */
async function runWithDatabase<Result>(
  page: Page,
  storeName: StoreName,
  runQuery: (database: JSHandle<IDBDatabase>) => Promise<Result>,
): Promise<Result> {
  const database = await page.evaluateHandle(
    (name) =>
      new Promise<IDBDatabase>((resolve, reject) => {
        const request = indexedDB.open(name);
        request.onupgradeneeded = () => request.result.createObjectStore('files');
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      }),
    storeName,
  );
  try {
    return await runQuery(database);
  } finally {
    await database.evaluate((connection) => connection.close());
  }
}

/** Resolves to the sorted paths that start with `prefix`, such as `designs/<id>/photo.jpg`. */
export async function listStoredFiles(
  page: Page,
  prefix: string,
  storeName: StoreName = 'documents',
): Promise<string[]> {
  const paths = await runWithDatabase(page, storeName, (database) =>
    database.evaluate(
      (connection) =>
        new Promise<string[]>((resolve) => {
          const request = connection.transaction('files').objectStore('files').getAllKeys();
          request.onsuccess = () => resolve(request.result as string[]);
        }),
    ),
  );
  return paths.filter((path) => path.startsWith(prefix));
}

export async function readStoredFile(page: Page, path: string): Promise<Buffer> {
  const bytes = await runWithDatabase(page, 'documents', (database) =>
    database.evaluate(
      (connection, key) =>
        new Promise<Uint8Array | undefined>((resolve) => {
          const request = connection.transaction('files').objectStore('files').get(key);
          request.onsuccess = () => resolve(request.result);
        }),
      path,
    ),
  );
  if (!bytes) throw new Error(`No stored file has path "${path}".`);
  return Buffer.from(bytes);
}

/** Writes all `files` in one transaction. The app reads them after a reload. */
export function writeStoredFiles(page: Page, files: Iterable<readonly [string, Uint8Array]>): Promise<void> {
  return runWithDatabase(page, 'documents', (database) =>
    database.evaluate(
      (connection, entries) =>
        new Promise<void>((resolve, reject) => {
          const transaction = connection.transaction('files', 'readwrite');
          for (const { path, bytes } of entries) transaction.objectStore('files').put(bytes, path);
          transaction.oncomplete = () => resolve();
          transaction.onabort = () => reject(transaction.error);
        }),
      Array.from(files, ([path, bytes]) => ({ path, bytes: new Uint8Array(bytes) })),
    ),
  );
}
