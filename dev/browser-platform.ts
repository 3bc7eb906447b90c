import { Asset } from 'expo-asset';

import type { AssetModule, ExternalFileWriter, PickedFile, Platform } from '../src/platform/types';
import { createBrowserFileStore } from './browser-file-store';
import { loadBrowserFonts } from './browser-fonts';

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Request for uri "${uri}" failed with status ${response.status}.`);
  return response.blob();
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function readUri(uri: string): Promise<Uint8Array> {
  return readBlob(await fetchBlob(uri));
}

function readAsset(assetModule: AssetModule): Promise<Uint8Array> {
  return readUri(Asset.fromModule(assetModule).uri);
}

/** Returns the object URL of the downloaded file. */
function downloadFile(name: string, parts: BlobPart[], mimeType: string): string {
  const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return href;
}

function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise<PickedFile | null>((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { uri: URL.createObjectURL(file), name: file.name, size: file.size } : null);
    };
    input.click();
  }).finally(() => input.remove());
}

async function createDownloadWriter(name: string, mimeType: string): Promise<ExternalFileWriter> {
  // Chromium keeps blobs outside the JavaScript heap and pages them to disk.
  const parts: Blob[] = [];
  return {
    async write(bytes) {
      parts.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
    },
    close: async () => downloadFile(name, parts, mimeType),
    async abort() {
      parts.length = 0;
    },
  };
}

/** Stand-ins for the phone: files persist in IndexedDB, and shared files and backups are downloaded. */
export function createBrowserPlatform(): Platform {
  const cache = createBrowserFileStore('cache');
  return {
    documents: createBrowserFileStore('documents'),
    cache,
    readUri,
    async openUri(uri) {
      const blob = await fetchBlob(uri);
      return {
        size: blob.size,
        read: (offset, length) => readBlob(blob.slice(offset, offset + length)),
        close() {},
      };
    },
    deleteTemporaryUri: async (uri) => URL.revokeObjectURL(uri),
    // Object URLs do not outlive the page.
    async deleteTemporaryFilesBefore() {},
    readAsset,
    async getFreeDiskSpace() {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
    pickFile,
    pickDirectory: async () => ({ createFile: createDownloadWriter }),
    loadSystemFonts: () => loadBrowserFonts(readAsset),
    async shareFile(cachePath, mimeType) {
      const blob = await fetchBlob(await cache.resolveUri(cachePath));
      URL.revokeObjectURL(downloadFile(cachePath.slice(cachePath.lastIndexOf('/') + 1), [blob], mimeType));
    },
    async openSettings() {
      window.alert('A phone opens its settings here. In a browser, use the icon beside the address.');
    },
  };
}
