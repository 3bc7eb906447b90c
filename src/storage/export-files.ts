import { LibraryError } from '../core/library/library-error';
import { createSafeFileName } from '../core/library/names';
import type { FileStore, Platform } from '../platform/types';

/** Holds one directory per export, named by its time in Unix milliseconds. */
const EXPORTS_DIRECTORY = 'exports';
/** Milliseconds. The receiving app may read a file after the share sheet has closed. */
const EXPORT_LIFETIME = 60 * 60_000;

export async function deleteExportsBefore(cache: FileStore, time: number): Promise<void> {
  for (const name of await cache.listDirectory(EXPORTS_DIRECTORY)) {
    if (Number(name) < time) await cache.deleteEntry(`${EXPORTS_DIRECTORY}/${name}`);
  }
}

export async function shareJpeg(
  platform: Platform,
  time: number,
  name: string,
  jpegBytes: Uint8Array,
): Promise<void> {
  const path = `${EXPORTS_DIRECTORY}/${time}/${createSafeFileName(name, 'jpg')}`;
  try {
    await deleteExportsBefore(platform.cache, time - EXPORT_LIFETIME);
    await platform.cache.writeFile(path, jpegBytes);
  } catch (cause) {
    throw new LibraryError('write-failed', { cause });
  }
  await platform.shareFile(path, 'image/jpeg');
}
