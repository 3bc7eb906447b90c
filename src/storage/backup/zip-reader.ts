// fflate's streaming Unzip finds the end of a streamed entry by scanning for a 4-byte signature, which
// about one in eight 200 MB archives of JPEGs contains by chance. So entries are located through the
// central directory (PKWARE APPNOTE 4.3), which also gives every size before anything is expanded.
import { buf as computeCrc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import type { ExternalFileReader } from '../../platform/types';
import { BackupError } from './backup-error';

// These limits keep an archive within the 32-bit ZIP format. The 'too-large' message states them.
const MAX_TOTAL_SIZE = 4e9;
const MAX_ENTRY_SIZE = 64e6;
const MAX_ENTRY_COUNT = 60_000;

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const MAX_COMMENT_SIZE = 0xffff;
const STORED_METHOD = 0;
/** Bytes. DEFLATE expands at most 1032-fold, so one chunk yields at most 17 MB. */
const INFLATE_CHUNK_SIZE = 16_384;

export interface ZipEntry {
  readonly path: string;
  /** CRC-32, as a signed integer. */
  readonly checksum: number;
  readonly size: number;
  readonly compressedSize: number;
  readonly isStored: boolean;
  readonly headerOffset: number;
}

export function assertWithinLimits(entrySizes: readonly number[]): void {
  const totalSize = entrySizes.reduce((sum, size) => sum + size, 0);
  if (
    entrySizes.length > MAX_ENTRY_COUNT ||
    totalSize > MAX_TOTAL_SIZE ||
    entrySizes.some((size) => size > MAX_ENTRY_SIZE)
  ) {
    throw new BackupError('too-large');
  }
}

async function readExactly(file: ExternalFileReader, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > file.size) throw new BackupError('damaged');
  assertWithinLimits([length]);
  const bytes = await file.read(offset, length);
  if (bytes.length !== length) throw new BackupError('damaged');
  return bytes;
}

async function readView(file: ExternalFileReader, offset: number, length: number): Promise<DataView> {
  const bytes = await readExactly(file, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

async function readCentralDirectory(file: ExternalFileReader): Promise<DataView> {
  const tailSize = Math.min(file.size, END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = await readView(file, file.size - tailSize, tailSize);
  for (let offset = tailSize - END_RECORD.size; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) !== END_RECORD.signature) continue;
    return readView(file, tail.getUint32(offset + 16, true), tail.getUint32(offset + 12, true));
  }
  const isTruncatedZip =
    file.size >= 4 && (await readView(file, 0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
  throw new BackupError(isTruncatedZip ? 'damaged' : 'not-a-backup');
}

function normalizePath(rawPath: string): string {
  const path = rawPath.replace(/\\/g, '/');
  if (/^(\/|[a-z]:)/i.test(path) || path.split('/').includes('..')) throw new BackupError('unsafe-path');
  return path;
}

/** Rejects an archive that exceeds the limits or has a path outside its root. */
export async function listZipEntries(file: ExternalFileReader): Promise<ZipEntry[]> {
  if (file.size >= 2 ** 32) throw new BackupError('too-large');
  const directory = await readCentralDirectory(file);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.byteLength && entries.length <= MAX_ENTRY_COUNT;) {
    const pathOffset = offset + CENTRAL_HEADER.size;
    if (pathOffset > directory.byteLength || directory.getUint32(offset, true) !== CENTRAL_HEADER.signature) {
      throw new BackupError('damaged');
    }
    const pathSize = directory.getUint16(offset + 28, true);
    if (pathOffset + pathSize > directory.byteLength) throw new BackupError('damaged');
    entries.push({
      path: normalizePath(
        strFromU8(new Uint8Array(directory.buffer, directory.byteOffset + pathOffset, pathSize)),
      ),
      isStored: directory.getUint16(offset + 10, true) === STORED_METHOD,
      checksum: directory.getInt32(offset + 16, true),
      compressedSize: directory.getUint32(offset + 20, true),
      size: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true),
    });
    const extraFieldSize = directory.getUint16(offset + 30, true);
    const commentSize = directory.getUint16(offset + 32, true);
    offset = pathOffset + pathSize + extraFieldSize + commentSize;
  }
  assertWithinLimits(entries.map(({ size }) => size));
  return entries;
}

/** Stops as soon as the output exceeds the declared `size`. */
function inflateBytes(compressedBytes: Uint8Array, size: number): Uint8Array {
  const bytes = new Uint8Array(size);
  let outputOffset = 0;
  const stream = new Inflate((chunk) => {
    bytes.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressedBytes.length; offset += INFLATE_CHUNK_SIZE) {
      const end = offset + INFLATE_CHUNK_SIZE;
      stream.push(compressedBytes.subarray(offset, end), end >= compressedBytes.length);
    }
  } catch (cause) {
    throw new BackupError('damaged', { cause });
  }
  return bytes.subarray(0, outputOffset);
}

/** Resolves to the entry's content, verified against its size and checksum. */
export async function readZipEntry(file: ExternalFileReader, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER.size);
  const pathAndExtraFieldSize = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.size + pathAndExtraFieldSize;
  const data = await readExactly(file, dataOffset, entry.compressedSize);
  const bytes = entry.isStored ? data : inflateBytes(data, entry.size);
  if (bytes.length !== entry.size || computeCrc32(bytes) !== entry.checksum) throw new BackupError('damaged');
  return bytes;
}
