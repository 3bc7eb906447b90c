import { z } from 'zod';

import type { Design } from '../../core/design/types';
import { USER_TEXTURE_ID_PREFIX } from '../../core/library/design-references';
import type { FileStore } from '../../platform/types';
import { type DataFileType, decodeDataFile } from '../data-file';
import { listRevisionPaths, readRevision } from '../design-files';
import { idSchema } from '../field-schemas';
import { ROW_SCHEMAS, CATALOG_FILE, CATALOG_FILE_NAME } from '../store-schema';
import { TEXTURE_FILE_NAME } from '../texture-repository';

export const MANIFEST_PATH = 'backup.json';

/** Textures precede the designs that refer to them. */
export const BACKUP_TABLE_IDS = ['textures', 'designs', 'palettes', 'catalogs'] as const;

const itemSchema = z.discriminatedUnion('tableId', [
  z.object({
    tableId: z.literal('textures'),
    id: idSchema.startsWith(USER_TEXTURE_ID_PREFIX),
    row: ROW_SCHEMAS.textures,
  }),
  z.object({ tableId: z.literal('designs'), id: idSchema, row: ROW_SCHEMAS.designs }),
  z.object({ tableId: z.literal('palettes'), id: idSchema, row: ROW_SCHEMAS.palettes }),
  z.object({ tableId: z.literal('catalogs'), id: idSchema, row: ROW_SCHEMAS.catalogs }),
]);

export type BackupItem = z.infer<typeof itemSchema>;

export type ItemCounts = Readonly<Record<BackupItem['tableId'], number>>;

export interface BackupProgress {
  readonly phase: 'writing' | 'verifying' | 'comparing';
  /** The completed part of the phase, 0 to 1. */
  readonly fraction: number;
}

export type ProgressListener = (progress: BackupProgress) => void;

/** The directory of an item is the same in the document store and in an archive. */
export function getItemDirectory({ tableId, id }: Pick<BackupItem, 'tableId' | 'id'>): string {
  return `${tableId}/${id}`;
}

export const MANIFEST_FILE: DataFileType<{ items: BackupItem[] }> = {
  kind: 'backup',
  schema: z.object({
    items: z.array(itemSchema).refine((items) => new Set(items.map(getItemDirectory)).size === items.length),
  }),
};

export function countItems(items: readonly BackupItem[]): ItemCounts {
  const counts = { designs: 0, palettes: 0, textures: 0, catalogs: 0 };
  for (const { tableId } of items) counts[tableId] += 1;
  return counts;
}

export interface ItemContents {
  /** Relative to the item's directory. */
  readonly paths: readonly string[];
  readonly design: Design | null;
}

/** Resolves to null if the item's data file is missing or damaged. It does not read images. */
export async function readItemContents(
  source: Pick<FileStore, 'readFile'>,
  item: BackupItem,
): Promise<ItemContents | null> {
  switch (item.tableId) {
    case 'palettes':
      return { paths: [], design: null };
    case 'textures':
      return { paths: [TEXTURE_FILE_NAME], design: null };
    case 'catalogs': {
      const bytes = await source.readFile(`${getItemDirectory(item)}/${CATALOG_FILE_NAME}`);
      return decodeDataFile(CATALOG_FILE, bytes).data && { paths: [CATALOG_FILE_NAME], design: null };
    }
    case 'designs': {
      const design = await readRevision(source, item.id, item.row);
      return design && { paths: listRevisionPaths(design, item.row.revisionId), design };
    }
  }
}
