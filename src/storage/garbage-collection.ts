import { decodeDataFile } from './data-file';
import { type Database, STORE_DIRECTORY } from './database';
import {
  DRAFTS_DIRECTORY,
  getDesignDirectory,
  listRevisionPaths,
  MARKERS_DIRECTORY,
  readRevision,
} from './design-files';
import { readDraft } from './draft-repository';
import { DIRECTORY_TABLE_IDS, type RowChange, STORE_FILE } from './store-schema';
import { Tables } from './tables';

export const QUARANTINE_DIRECTORY = 'quarantine';

interface CollectionContext {
  readonly database: Database;
  /** The live store and each valid retained generation. */
  readonly snapshots: readonly Database['tables'][];
  /** Designs that have a draft or that this launch has written to. */
  readonly skippedDesignIds: Set<string>;
  readonly removeEntry: (path: string) => Promise<void>;
}

async function readGenerations({
  files,
}: Database): Promise<{ snapshots: Tables[]; damagedPaths: string[] }> {
  const snapshots: Tables[] = [];
  const damagedPaths: string[] = [];
  for (const name of await files.listDirectory(STORE_DIRECTORY)) {
    const path = `${STORE_DIRECTORY}/${name}`;
    const { data } = decodeDataFile(STORE_FILE, await files.readFile(path));
    if (data) snapshots.push(new Tables(data.tablesJson));
    else damagedPaths.push(path);
  }
  return { snapshots, damagedPaths };
}

async function removeSupersededDrafts({
  database,
  skippedDesignIds,
  removeEntry,
}: CollectionContext): Promise<void> {
  for (const id of await database.files.listDirectory(DRAFTS_DIRECTORY)) {
    if (skippedDesignIds.has(id) || (await readDraft(database, id))) skippedDesignIds.add(id);
    else await removeEntry(`${DRAFTS_DIRECTORY}/${id}`);
  }
}

async function removeUnownedDirectories({
  database,
  skippedDesignIds,
  removeEntry,
}: CollectionContext): Promise<void> {
  for (const tableId of DIRECTORY_TABLE_IDS) {
    const rowIds = new Set(database.tables.listRowIds(tableId));
    for (const id of await database.files.listDirectory(tableId)) {
      if (!rowIds.has(id) && !skippedDesignIds.has(id)) await removeEntry(`${tableId}/${id}`);
    }
  }
}

async function removeFilesExcept(
  context: CollectionContext,
  directory: string,
  retainedPaths: readonly string[],
): Promise<void> {
  for (const name of await context.database.files.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (retainedPaths.includes(path)) continue;
    if (retainedPaths.some((retainedPath) => retainedPath.startsWith(`${path}/`)))
      await removeFilesExcept(context, path, retainedPaths);
    else await context.removeEntry(path);
  }
}

async function removeSupersededFiles(context: CollectionContext, designId: string): Promise<void> {
  const { database, snapshots } = context;
  const directory = getDesignDirectory(designId);
  const rows = snapshots.flatMap((snapshot) => snapshot.findRow('designs', designId) ?? []);
  const rowByRevisionId = new Map(rows.map((row) => [row.revisionId, row]));
  const retainedPaths: string[] = [];
  for (const [revisionId, row] of rowByRevisionId) {
    const design = await readRevision(database.files, designId, row);
    // The references of a damaged design file are unknown, so every file stays.
    if (!design) return;
    retainedPaths.push(...listRevisionPaths(design, revisionId).map((path) => `${directory}/${path}`));
  }
  await removeFilesExcept(context, directory, retainedPaths);
  if (rowByRevisionId.size <= 1) await database.files.deleteEntry(`${MARKERS_DIRECTORY}/${designId}`);
}

/**
 * Removes the files of earlier launches that no retained generation and no draft refers to. After
 * corruption they are quarantined instead of deleted, since the damaged generation may refer to them.
 */
export async function collectGarbage(database: Database): Promise<void> {
  const { files, tables, activeDesignIds } = database;
  const { snapshots, damagedPaths } = await readGenerations(database);
  const hasCorruption = database.loadStatus !== 'clean' || damagedPaths.length > 0;
  const quarantineDirectory = `${QUARANTINE_DIRECTORY}/${database.getTime()}`;
  const context: CollectionContext = {
    database,
    snapshots: [tables, ...snapshots],
    skippedDesignIds: new Set(activeDesignIds),
    removeEntry: (path) =>
      hasCorruption
        ? files.moveEntry(path, `${quarantineDirectory}/${path.slice(0, path.lastIndexOf('/'))}`)
        : files.deleteEntry(path),
  };

  await removeSupersededDrafts(context);
  await removeUnownedDirectories(context);
  for (const designId of await files.listDirectory(MARKERS_DIRECTORY)) {
    if (!context.skippedDesignIds.has(designId)) await removeSupersededFiles(context, designId);
  }

  const tombstoneDeletions = tables
    .listRowIds('deletedDesigns')
    .filter((id) => !activeDesignIds.has(id))
    .map((id): RowChange => ({ tableId: 'deletedDesigns', id, row: null }));
  // The new generation drops the verified journal, so later damage to a file rolls nothing back.
  if (hasCorruption || database.hasLoadedJournal || tombstoneDeletions.length > 0)
    await database.commitChanges(tombstoneDeletions);
  // These go last: while one remains, an interrupted collection is repeated in quarantine mode.
  for (const path of damagedPaths) await context.removeEntry(path);
}
