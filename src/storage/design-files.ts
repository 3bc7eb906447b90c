import { removeMissingTextures } from '../core/design/finishes';
import { applyRecipe } from '../core/design/regions';
import type { Design } from '../core/design/types';
import { listImagePaths, listUserTextureIds } from '../core/library/design-references';
import { LibraryError } from '../core/library/library-error';
import type { FileStore } from '../platform/types';
import { decodeDataFile, encodeDataFile } from './data-file';
import type { CommittedChange, Database } from './database';
import { DESIGN_FILE, designSchema } from './design-schema';
import type { Row } from './store-schema';

export const DRAFTS_DIRECTORY = 'drafts';
/** Holds a marker file, named by the design's id, for each design that may have unreferenced files. */
export const MARKERS_DIRECTORY = 'modified';

export function getDesignDirectory(designId: string): string {
  return `designs/${designId}`;
}

function getRevisionFileNames(revisionId: string): { design: string; thumbnail: string } {
  return { design: `design-${revisionId}.json`, thumbnail: `thumbnail-${revisionId}.jpg` };
}

export function getThumbnailPath(designId: string, { revisionId }: Row<'designs'>): string {
  return `${getDesignDirectory(designId)}/${getRevisionFileNames(revisionId).thumbnail}`;
}

/** Returns all files of one revision, relative to the design's directory. */
export function listRevisionPaths(design: Design, revisionId: string): string[] {
  return [...Object.values(getRevisionFileNames(revisionId)), ...listImagePaths(design)];
}

/** Defers the design's garbage collection to a later launch, and makes that launch inspect it. */
export async function markDesignModified(
  { files, activeDesignIds }: Database,
  designId: string,
): Promise<void> {
  if (activeDesignIds.has(designId)) return;
  await files.writeFile(`${MARKERS_DIRECTORY}/${designId}`, new Uint8Array(1));
  activeDesignIds.add(designId);
}

export function removeTextures(design: Design, textureIds: readonly string[]): Design {
  if (textureIds.length === 0) return design;
  const recipe = removeMissingTextures((textureId) => !textureIds.includes(textureId));
  return { ...design, content: applyRecipe(design.content, recipe) };
}

export function removeDeletedTextures({ tables }: Database, design: Design): Design {
  const deletedIds = listUserTextureIds(design.content).filter((id) => !tables.findRow('textures', id));
  return removeTextures(design, deletedIds);
}

/** Resolves to null for a missing or damaged file. The row overrides the file's id, name and date. */
export async function readRevision(
  files: Pick<FileStore, 'readFile'>,
  id: string,
  row: Row<'designs'>,
): Promise<Design | null> {
  const bytes = await files.readFile(
    `${getDesignDirectory(id)}/${getRevisionFileNames(row.revisionId).design}`,
  );
  const design = decodeDataFile(DESIGN_FILE, bytes).data;
  return design && { ...design, id, name: row.name, updatedAt: row.updatedAt };
}

export async function readDesignFile(
  { files }: Database,
  designId: string,
  path: string,
): Promise<Uint8Array> {
  const bytes = await files.readFile(`${getDesignDirectory(designId)}/${path}`);
  if (!bytes) throw new LibraryError('damaged-design');
  return bytes;
}

/** Writes the design file and the thumbnail under new names. Resolves to the change that publishes them. */
export async function writeRevision(
  database: Database,
  design: Design,
  thumbnailBytes: Uint8Array,
  saveCount: number,
): Promise<CommittedChange> {
  const { id, name, updatedAt, content } = design;
  const designBytes = encodeDataFile(designSchema.parse(design));
  const revisionId = database.createId();
  const directory = getDesignDirectory(id);
  const fileNames = getRevisionFileNames(revisionId);
  await markDesignModified(database, id);
  await database.files.writeFile(`${directory}/${fileNames.design}`, designBytes);
  await database.files.writeFile(`${directory}/${fileNames.thumbnail}`, thumbnailBytes);
  return {
    tableId: 'designs',
    id,
    row: { name, updatedAt, revisionId, saveCount, userTextureIds: listUserTextureIds(content) },
    filePaths: listRevisionPaths(design, revisionId).map((path) => `${directory}/${path}`),
  };
}
