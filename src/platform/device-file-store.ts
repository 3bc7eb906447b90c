import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './types';

export function createDeviceFileStore(root: Directory): FileStore {
  function findEntry(path: string): File | Directory | undefined {
    return [new File(root, path), new Directory(root, path)].find((entry) => entry.exists);
  }

  function createDirectory(path: string): Directory {
    const directory = new Directory(root, path);
    directory.create({ intermediates: true, idempotent: true });
    return directory;
  }

  return {
    async readFile(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(path, bytes) {
      createDirectory(Paths.dirname(path));
      const file = new File(root, path);
      await file.write(bytes);
      // Android issues one FileChannel.write and ignores its count, which is short on a full disk.
      if (file.size !== bytes.length) {
        throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to "${path}".`);
      }
    },
    async moveEntry(sourcePath, destinationDirectory) {
      const source = findEntry(sourcePath);
      if (!source) throw new Error(`sourcePath "${sourcePath}" does not exist.`);
      await source.move(createDirectory(destinationDirectory));
    },
    async deleteEntry(path) {
      findEntry(path)?.delete();
    },
    async listDirectory(path) {
      const directory = new Directory(root, path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async getFileSize(path) {
      const file = new File(root, path);
      return file.exists ? file.size : null;
    },
    async getDirectorySize(path) {
      const directory = new Directory(root, path);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
    async resolveUri(path) {
      return new File(root, path).uri;
    },
  };
}
