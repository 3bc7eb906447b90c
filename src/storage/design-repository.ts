import { MAX_DESIGN_NAME_LENGTH } from '../core/design/defaults';
import type { Design } from '../core/design/types';
import { listImagePaths } from '../core/library/design-references';
import { LibraryError } from '../core/library/library-error';
import { appendNameSuffix, getNextDesignName, validateName } from '../core/library/names';
import type { DesignSummary } from '../core/library/types';
import type { Database } from './database';
import {
  DRAFTS_DIRECTORY,
  getDesignDirectory,
  getThumbnailPath,
  markDesignModified,
  MARKERS_DIRECTORY,
  readDesignFile,
  readRevision,
  removeDeletedTextures,
  writeRevision,
} from './design-files';
import { idSchema, relativePathSchema } from './field-schemas';
import type { LiveList } from './tables';

export interface DesignRepository {
  /** Saved designs, last edited first. */
  readonly designs: LiveList<DesignSummary>;
  getNextDesignName(): string;
  /** Adds an immutable file, also to a design that has never been saved. `path` is relative to its directory. */
  writeDesignFile(designId: string, path: string, bytes: Uint8Array): Promise<void>;
  readDesignFile(designId: string, path: string): Promise<Uint8Array>;
  /** Supersedes the design's draft. Resolves to `design` with a trimmed name and a new `updatedAt`. */
  saveDesign(design: Design, thumbnailBytes: Uint8Array): Promise<Design>;
  loadDesign(designId: string): Promise<Design>;
  renameDesign(designId: string, name: string): Promise<void>;
  /** Resolves to the copy, which shares no file with the original. */
  duplicateDesign(designId: string): Promise<Design>;
  deleteDesign(designId: string): Promise<void>;
}

export function createDesignRepository(database: Database): DesignRepository {
  const { files, tables, runExclusive, commitChanges, commitDeletion, createId, getTimestamp } = database;
  const designs = tables.createLiveList('designs', 'updatedAt', (id, row) => ({
    id,
    name: row.name,
    updatedAt: row.updatedAt,
    thumbnailPath: getThumbnailPath(id, row),
  }));

  async function loadDesign(designId: string): Promise<Design> {
    const design = await readRevision(files, designId, tables.getRow('designs', designId));
    if (!design) throw new LibraryError('damaged-design');
    return removeDeletedTextures(database, design);
  }

  async function writeDesignFile(designId: string, path: string, bytes: Uint8Array): Promise<void> {
    const fullPath = `${getDesignDirectory(idSchema.parse(designId))}/${relativePathSchema.parse(path)}`;
    await markDesignModified(database, designId);
    await files.writeFile(fullPath, bytes);
  }

  return {
    designs,
    getNextDesignName: () => getNextDesignName(designs.getItems().map(({ name }) => name)),
    writeDesignFile: (designId, path, bytes) => runExclusive(() => writeDesignFile(designId, path, bytes)),
    readDesignFile: (designId, path) => readDesignFile(database, designId, path),
    loadDesign,
    saveDesign: (design, thumbnailBytes) =>
      runExclusive(async () => {
        const savedDesign = {
          ...removeDeletedTextures(database, design),
          name: validateName(design.name, MAX_DESIGN_NAME_LENGTH),
          updatedAt: getTimestamp(),
        };
        const saveCount = (tables.findRow('designs', design.id)?.saveCount ?? 0) + 1;
        await commitChanges([await writeRevision(database, savedDesign, thumbnailBytes, saveCount)]);
        return savedDesign;
      }),
    renameDesign: (id, name) =>
      runExclusive(async () => {
        const row = { ...tables.getRow('designs', id), name: validateName(name, MAX_DESIGN_NAME_LENGTH) };
        await commitChanges([{ tableId: 'designs', id, row }]);
      }),
    duplicateDesign: (designId) =>
      runExclusive(async () => {
        const original = await loadDesign(designId);
        const createdAt = getTimestamp();
        const name = appendNameSuffix(original.name, ' copy', MAX_DESIGN_NAME_LENGTH);
        const copy = { ...original, id: createId(), name, createdAt, updatedAt: createdAt };
        for (const path of listImagePaths(original)) {
          await writeDesignFile(copy.id, path, await readDesignFile(database, designId, path));
        }
        const thumbnailBytes = await files.readFile(
          getThumbnailPath(designId, tables.getRow('designs', designId)),
        );
        await commitChanges([await writeRevision(database, copy, thumbnailBytes ?? new Uint8Array(), 1)]);
        return copy;
      }),
    deleteDesign: (id) =>
      runExclusive(() =>
        commitDeletion(
          [
            { tableId: 'designs', id, row: null },
            { tableId: 'deletedDesigns', id, row: { deletedAt: getTimestamp() } },
          ],
          [getDesignDirectory(idSchema.parse(id)), `${DRAFTS_DIRECTORY}/${id}`, `${MARKERS_DIRECTORY}/${id}`],
        ),
      ),
  };
}
