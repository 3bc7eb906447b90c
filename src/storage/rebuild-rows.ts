import { listUserTextureIds } from '../core/library/design-references';
import type { FileStore } from '../platform/types';
import { decodeDataFile } from './data-file';
import { getDesignDirectory } from './design-files';
import { DESIGN_FILE } from './design-schema';
import { CATALOG_FILE, getCatalogFilePath, type Row, type RowChange } from './store-schema';

async function rebuildDesignRow(files: FileStore, designId: string): Promise<Row<'designs'> | null> {
  const directory = getDesignDirectory(designId);
  let row: Row<'designs'> | null = null;
  for (const fileName of await files.listDirectory(directory)) {
    const revisionId = /^design-(.+)\.json$/.exec(fileName)?.[1];
    if (!revisionId) continue;
    const design = decodeDataFile(DESIGN_FILE, await files.readFile(`${directory}/${fileName}`)).data;
    if (!design || (row && row.updatedAt > design.updatedAt)) continue;
    const { name, updatedAt, content } = design;
    row = { name, updatedAt, revisionId, saveCount: 1, userTextureIds: listUserTextureIds(content) };
  }
  return row;
}

/** Recreates the rows of items that have files, for a store without a valid generation. */
export async function rebuildRows(files: FileStore): Promise<RowChange[]> {
  const changes: RowChange[] = [];
  const createdAt = new Date().toISOString();
  for (const id of await files.listDirectory('designs')) {
    const row = await rebuildDesignRow(files, id);
    if (row) changes.push({ tableId: 'designs', id, row });
  }
  for (const id of await files.listDirectory('textures')) {
    const row = { name: 'Recovered texture', category: 'custom', widthMeters: 1, createdAt } as const;
    changes.push({ tableId: 'textures', id, row });
  }
  for (const id of await files.listDirectory('catalogs')) {
    const colors = decodeDataFile(CATALOG_FILE, await files.readFile(getCatalogFilePath(id))).data;
    if (colors)
      changes.push({
        tableId: 'catalogs',
        id,
        row: { name: 'Recovered catalog', colorCount: colors.length, createdAt },
      });
  }
  return changes;
}
