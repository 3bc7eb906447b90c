import type { PaintColor } from '../core/color/types';
import { MAX_NAME_LENGTH } from '../core/design/defaults';
import { LibraryError } from '../core/library/library-error';
import { MAX_CATALOG_COLOR_COUNT } from '../core/library/limits';
import { validateName } from '../core/library/names';
import type { ColorCatalog } from '../core/library/types';
import { decodeDataFile, encodeDataFile } from './data-file';
import type { Database } from './database';
import { idSchema } from './field-schemas';
import { CATALOG_FILE, getCatalogFilePath } from './store-schema';
import type { LiveList } from './tables';

export interface CatalogRepository {
  /** Imported catalogs, last imported first. */
  readonly catalogs: LiveList<ColorCatalog>;
  importCatalog(name: string, colors: readonly PaintColor[]): Promise<ColorCatalog>;
  /** Reads the file on each call. The colors of an id never change, so callers may cache them. */
  loadCatalogColors(catalogId: string): Promise<PaintColor[]>;
  renameCatalog(catalogId: string, name: string): Promise<void>;
  deleteCatalog(catalogId: string): Promise<void>;
}

export function createCatalogRepository(database: Database): CatalogRepository {
  const { files, tables, runExclusive, commitChanges, commitDeletion, createId, getTimestamp } = database;
  return {
    catalogs: tables.createLiveList('catalogs', 'createdAt', (id, row) => ({ id, ...row })),
    importCatalog: (name, colors) =>
      runExclusive(async () => {
        if (colors.length > MAX_CATALOG_COLOR_COUNT) throw new LibraryError('too-many-colors');
        const id = createId();
        const row = {
          name: validateName(name, MAX_NAME_LENGTH),
          colorCount: colors.length,
          createdAt: getTimestamp(),
        };
        await files.writeFile(getCatalogFilePath(id), encodeDataFile(colors));
        await commitChanges([{ tableId: 'catalogs', id, row, filePaths: [getCatalogFilePath(id)] }]);
        return { id, ...row };
      }),
    async loadCatalogColors(catalogId) {
      const colors = decodeDataFile(CATALOG_FILE, await files.readFile(getCatalogFilePath(catalogId))).data;
      if (!colors)
        throw new LibraryError(tables.findRow('catalogs', catalogId) ? 'damaged-catalog' : 'not-found');
      return colors;
    },
    renameCatalog: (id, name) =>
      runExclusive(async () => {
        const row = { ...tables.getRow('catalogs', id), name: validateName(name, MAX_NAME_LENGTH) };
        await commitChanges([{ tableId: 'catalogs', id, row }]);
      }),
    deleteCatalog: (id) =>
      runExclusive(() =>
        commitDeletion([{ tableId: 'catalogs', id, row: null }], [`catalogs/${idSchema.parse(id)}`]),
      ),
  };
}
