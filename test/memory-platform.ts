import type { FileStore, Platform } from '../src/platform/types';

export interface MemoryFileStore extends FileStore {
  readonly files: Map<string, Uint8Array>;
}

export interface MemoryPlatform extends Platform {
  readonly documents: MemoryFileStore;
  readonly cache: MemoryFileStore;
  /** Camera, picker and backup files by URI, and bundled assets by module. */
  readonly externalFiles: Map<unknown, Uint8Array>;
  readonly sharedFiles: { path: string; mimeType: string }[];
  freeDiskSpace: number | null;
}

function createMemoryFileStore(files: Map<string, Uint8Array>): MemoryFileStore {
  const listEntryPaths = (path: string): string[] =>
    [...files.keys()].filter((filePath) => filePath === path || filePath.startsWith(`${path}/`));
  return {
    files,
    readFile: async (path) => (files.has(path) ? new Uint8Array(files.get(path)!) : null),
    async writeFile(path, bytes) {
      files.set(path, new Uint8Array(bytes));
    },
    async moveEntry(sourcePath, destinationDirectory) {
      for (const path of listEntryPaths(sourcePath)) {
        files.set(`${destinationDirectory}/${path.slice(sourcePath.lastIndexOf('/') + 1)}`, files.get(path)!);
        files.delete(path);
      }
    },
    deleteEntry: async (path) => listEntryPaths(path).forEach((filePath) => files.delete(filePath)),
    listDirectory: async (path) => [
      ...new Set(
        listEntryPaths(path)
          .filter((filePath) => filePath !== path)
          .map((filePath) => filePath.slice(path.length + 1).split('/')[0]),
      ),
    ],
    getFileSize: async (path) => files.get(path)?.length ?? null,
    getDirectorySize: async (path) =>
      listEntryPaths(path).reduce((size, filePath) => size + files.get(filePath)!.length, 0),
    resolveUri: async (path) => `memory:///${path}`,
  };
}

/** Pass the `documents.files` of another instance to simulate a restart. */
export function createMemoryPlatform(documentFiles = new Map<string, Uint8Array>()): MemoryPlatform {
  const externalFiles = new Map<unknown, Uint8Array>();

  async function readExternalFile(key: unknown): Promise<Uint8Array> {
    const bytes = externalFiles.get(key);
    if (!bytes) throw new Error(`externalFiles has no entry ${JSON.stringify(key)}.`);
    return new Uint8Array(bytes);
  }

  const platform: MemoryPlatform = {
    documents: createMemoryFileStore(documentFiles),
    cache: createMemoryFileStore(new Map()),
    externalFiles,
    sharedFiles: [],
    freeDiskSpace: 10e9,
    readUri: readExternalFile,
    readAsset: readExternalFile,
    async openUri(uri) {
      const bytes = await readExternalFile(uri);
      return {
        size: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      };
    },
    async deleteTemporaryUri(uri) {
      externalFiles.delete(uri);
    },
    async deleteTemporaryFilesBefore() {},
    getFreeDiskSpace: async () => platform.freeDiskSpace,
    pickFile: async () => null,
    pickDirectory: async () => ({
      async createFile(name) {
        const uri = `picked:///${name}`;
        const chunks: Uint8Array[] = [];
        return {
          async write(bytes) {
            chunks.push(new Uint8Array(bytes));
          },
          async close() {
            externalFiles.set(uri, new Uint8Array(Buffer.concat(chunks)));
            return uri;
          },
          async abort() {
            externalFiles.delete(uri);
          },
        };
      },
    }),
    loadSystemFonts: () => Promise.reject(new Error('Override loadSystemFonts in a test that draws text.')),
    async shareFile(path, mimeType) {
      platform.sharedFiles.push({ path, mimeType });
    },
    async openSettings() {},
  };
  return platform;
}
