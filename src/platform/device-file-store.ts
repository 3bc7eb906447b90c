import { Directory, File } from 'expo-file-system';

import type { FileStore } from './types';

export function createDeviceFileStore(root: Directory): FileStore {
  function findEntry(path: string): File | Directory | undefined {
    return [new File(root, path), new Directory(root, path)].find((entry) => entry.exists);
  }

  function createParentDirectory(path: string): void {
    new Directory(root, ...path.split('/').slice(0, -1)).create({ intermediates: true, idempotent: true });
  }

  return {
    async readFile(path) {
      const file = new File(root, path);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(path, bytes) {
      createParentDirectory(path);
      const file = new File(root, path);
      await file.write(bytes);
      // Android issues one FileChannel.write and ignores its count, which is short on a full disk.
      if (file.size !== bytes.length) {
        throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to "${path}".`);
      }
    },
    async moveEntry(sourcePath, destinationPath) {
      const source = findEntry(sourcePath);
      if (!source) throw new Error(`sourcePath "${sourcePath}" does not exist.`);
      createParentDirectory(destinationPath);
      const Entry = source instanceof File ? File : Directory;
      await source.move(new Entry(root, destinationPath));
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
