import { z } from 'zod';

import type { PaintColor } from '../core/color/types';
import { MAX_DESIGN_NAME_LENGTH } from '../core/design/defaults';
import { MAX_CATALOG_COLOR_COUNT, MAX_PALETTE_COLOR_COUNT } from '../core/library/limits';
import { PALETTE_COLOR_SOURCES } from '../core/library/types';
import { TEXTURE_CATEGORIES } from '../core/texture/categories';
import type { DataFileType } from './data-file';
import { idSchema, paintColorSchema, timestampSchema } from './field-schemas';

/** A code point takes up to two UTF-16 code units. */
const nameSchema = z
  .string()
  .min(1)
  .max(2 * MAX_DESIGN_NAME_LENGTH);

export const ROW_SCHEMAS = {
  designs: z.object({
    name: nameSchema,
    updatedAt: timestampSchema,
    /** Names the design file and the thumbnail. */
    revisionId: idSchema,
    /** A draft that was based on a lower count is superseded. */
    saveCount: z.int().positive(),
    userTextureIds: z.array(idSchema),
  }),
  palettes: z.object({
    name: nameSchema,
    colors: z
      .array(paintColorSchema.extend({ source: z.enum(PALETTE_COLOR_SOURCES) }))
      .max(MAX_PALETTE_COLOR_COUNT),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  textures: z.object({
    name: nameSchema,
    category: z.enum(TEXTURE_CATEGORIES),
    widthMeters: z.number().positive(),
    createdAt: timestampSchema,
  }),
  catalogs: z.object({ name: nameSchema, colorCount: z.int(), createdAt: timestampSchema }),
  /** The row id is the hex value. */
  recentColors: z.object({ color: paintColorSchema, useIndex: z.int() }),
  /** Tombstones that hide the drafts of deleted designs until garbage collection. */
  deletedDesigns: z.object({ deletedAt: timestampSchema }),
};

export type TableId = keyof typeof ROW_SCHEMAS;
export type Row<Table extends TableId> = z.infer<(typeof ROW_SCHEMAS)[Table]>;

/** A null `row` deletes the row. */
export type RowChange = {
  [Table in TableId]: { readonly tableId: Table; readonly id: string; readonly row: Row<Table> | null };
}[TableId];

/** Each row of these tables owns the directory `<tableId>/<id>`. */
export const DIRECTORY_TABLE_IDS = ['designs', 'textures', 'catalogs'] as const;

export const fileSizesSchema = z.record(z.string(), z.int());

/** Bytes by path. */
export type FileSizes = z.infer<typeof fileSizesSchema>;

const journalEntrySchema = z.object({
  /** Unix milliseconds. The entries of one commit share it, and no other commit has it. */
  committedAt: z.number(),
  fileSizes: fileSizesSchema,
  rollback: z.custom<RowChange>(),
});

/** Undoes a row change if one of the files that it added did not reach the disk. */
export type JournalEntry = z.infer<typeof journalEntrySchema>;

// Rows are validated when committed and protected by the checksum, so a launch does not validate each again.
const storeFileSchema = z.object({
  /** The output of TinyBase's getTablesJson. */
  tablesJson: z.string(),
  journal: z.array(journalEntrySchema),
});

export type StoreFile = z.infer<typeof storeFileSchema>;

export const STORE_FILE: DataFileType<StoreFile> = { kind: 'store', schema: storeFileSchema };

export const CATALOG_FILE: DataFileType<PaintColor[]> = {
  kind: 'catalog',
  schema: z.array(paintColorSchema).max(MAX_CATALOG_COLOR_COUNT),
};
export const CATALOG_FILE_NAME = 'colors.json';

export function getCatalogFilePath(catalogId: string): string {
  return `catalogs/${catalogId}/${CATALOG_FILE_NAME}`;
}
