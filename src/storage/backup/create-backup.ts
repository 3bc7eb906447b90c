import { Zip, ZipPassThrough } from 'fflate';

import type { ExternalFileWriter, FileStore, PickedDirectory, Platform } from '../../platform/types';
import { encodeDataFile } from '../data-file';
import type { Database } from '../database';
import { getThumbnailPath } from '../design-files';
import { BackupError } from './backup-error';
import {
  BACKUP_TABLE_IDS,
  type BackupItem,
  countItems,
  getItemDirectory,
  type ItemCounts,
  MANIFEST_PATH,
  type ProgressListener,
  readItemContents,
} from './backup-items';
import { openArchive } from './open-archive';
import { assertWithinLimits } from './zip-reader';

export interface BackupReport {
  readonly fileName: string;
  /** Bytes. */
  readonly size: number;
  readonly itemCounts: ItemCounts;
  /** The items that were left out because a file is missing or damaged. */
  readonly damagedNames: readonly string[];
}

interface BackupPlan {
  readonly items: BackupItem[];
  readonly files: { readonly path: string; readonly size: number }[];
  readonly damagedNames: string[];
}

async function listItemFiles(store: FileStore, item: BackupItem): Promise<BackupPlan['files'] | null> {
  const contents = await readItemContents(store, item);
  if (!contents) return null;
  const files: BackupPlan['files'] = [];
  for (const relativePath of contents.paths) {
    const path = `${getItemDirectory(item)}/${relativePath}`;
    const size = await store.getFileSize(path);
    const isThumbnail = item.tableId === 'designs' && path === getThumbnailPath(item.id, item.row);
    if (!size && !isThumbnail) return null;
    files.push({ path, size: size ?? 0 });
  }
  return files;
}

async function planBackup({ files, tables }: Database): Promise<BackupPlan> {
  const plan: BackupPlan = { items: [], files: [], damagedNames: [] };
  for (const tableId of BACKUP_TABLE_IDS) {
    for (const id of tables.listRowIds(tableId)) {
      const item = { tableId, id, row: tables.getRow(tableId, id) } as BackupItem;
      const itemFiles = await listItemFiles(files, item);
      if (itemFiles) {
        plan.items.push(item);
        plan.files.push(...itemFiles);
      } else {
        plan.damagedNames.push(item.row.name);
      }
    }
  }
  return plan;
}

/** Holds one file at a time. Entries are stored uncompressed, because JPEG and PNG data dominates. */
async function writeArchive(
  store: FileStore,
  plan: BackupPlan,
  writer: ExternalFileWriter,
  onProgress: ProgressListener,
): Promise<string> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of chunks.splice(0)) await writer.write(chunk);
  }

  function writeEntry(path: string, bytes: Uint8Array): Promise<void> {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
    return flushChunks();
  }

  await writeEntry(MANIFEST_PATH, encodeDataFile({ items: plan.items }));
  for (const [index, { path }] of plan.files.entries()) {
    onProgress({ phase: 'writing', fraction: index / plan.files.length });
    await writeEntry(path, (await store.readFile(path)) ?? new Uint8Array());
  }
  zip.end();
  await flushChunks();
  return writer.close();
}

/** Resolves to the archive's size in bytes. */
async function verifyArchive(platform: Platform, uri: string, onProgress: ProgressListener): Promise<number> {
  const file = await platform.openUri(uri);
  await openArchive(file, onProgress).finally(() => file.close());
  return file.size;
}

function createBackupFileName(time: number): string {
  const localTime = new Date(time - new Date(time).getTimezoneOffset() * 60_000);
  return `wall-colors-${localTime.toISOString().slice(0, 19).replace('T', '-').replace(/:/g, '')}.zip`;
}

/** A rejection leaves no file in `directory`. */
export async function createBackup(
  platform: Platform,
  database: Database,
  directory: PickedDirectory,
  onProgress: ProgressListener,
): Promise<BackupReport> {
  onProgress({ phase: 'writing', fraction: 0 });
  const plan = await planBackup(database);
  assertWithinLimits(plan.files.map(({ size }) => size));
  const fileName = createBackupFileName(database.getTime());
  let writer: ExternalFileWriter | undefined;
  let uri: string | undefined;
  try {
    writer = await directory.createFile(fileName, 'application/zip');
    uri = await writeArchive(database.files, plan, writer, onProgress);
    const size = await verifyArchive(platform, uri, onProgress);
    return { fileName, size, itemCounts: countItems(plan.items), damagedNames: plan.damagedNames };
  } catch (cause) {
    await Promise.allSettled([writer?.abort()]);
    throw new BackupError(uri ? 'verification-failed' : 'write-failed', { cause });
  }
}
