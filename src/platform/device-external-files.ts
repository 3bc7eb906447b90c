import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { ExternalFileReader, ExternalFileWriter, PickedDirectory, PickedFile } from './types';

/** The cache subdirectories of expo-camera, expo-image-picker and expo-image-manipulator. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];
/** Android's code, then iOS's. */
const PICKER_CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

export async function openUri(uri: string): Promise<ExternalFileReader> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: handle.size ?? file.size,
    async read(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => handle.close(),
  };
}

export async function deleteTemporaryUri(uri: string): Promise<void> {
  // Android's file picker returns the original as a writable content:// URI. Every file:// URI is a copy.
  if (!uri.startsWith('file://')) return;
  try {
    new File(uri).delete();
  } catch {
    // The file is already deleted, or deleteTemporaryFilesBefore deletes it on a later launch.
  }
}

export async function deleteTemporaryFilesBefore(timestamp: number): Promise<void> {
  for (const name of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    for (const entry of directory.exists ? directory.list() : []) {
      if (entry instanceof File && (entry.lastModified ?? 0) < timestamp) entry.delete();
    }
  }
}

export async function pickFile(): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (!file) return null;
  // The last segment of a content:// URI is a document id, such as "primary:paints.csv" or "msf:42".
  const name = file.uri.startsWith('content://') ? /[^:/]+\.\w+$/.exec(file.name)?.[0] : file.name;
  return { uri: file.uri, name: name ?? null, size: file.size };
}

function openWriter(file: File): ExternalFileWriter {
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes) => handle.writeBytes(bytes),
    async close() {
      handle.close();
      return file.uri;
    },
    async abort() {
      handle.close();
      file.delete();
    },
  };
}

export async function pickDirectory(): Promise<PickedDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { createFile: async (name, mimeType) => openWriter(directory.createFile(name, mimeType)) };
  } catch (error) {
    if (PICKER_CANCELLATION_CODES.includes((error as { code: string }).code)) return null;
    throw error;
  }
}
