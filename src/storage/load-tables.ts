import { decodeDataFile } from './data-file';
import type { GenerationLog } from './generation-log';
import type { LibraryFiles } from './library-files';
import { rebuildRows } from './rebuild-rows';
import { DIRECTORY_TABLE_IDS, type JournalEntry, type RowChange, STORE_FILE } from './store-schema';
import { Tables } from './tables';

/**
 * `recovered`: the newest change may be missing. `rebuilt`: no generation was valid, and the rows come from
 * the items' files. `newer-format`: the library is empty and read-only.
 */
export type LoadStatus = 'clean' | 'recovered' | 'rebuilt' | 'newer-format';

interface LoadResult {
  readonly tables: Tables;
  readonly status: LoadStatus;
  readonly hasJournal: boolean;
  readonly rolledBackNames: readonly string[];
}

/** Returns the changes that undo each commit with an incomplete file, except for rows that a later commit replaced. */
async function listRollbacks(files: LibraryFiles, journal: readonly JournalEntry[]): Promise<RowChange[]> {
  const getRowKey = ({ rollback }: JournalEntry): string => `${rollback.tableId}/${rollback.id}`;
  const verifiedRowKeys = new Set<string>();
  const rollbacks: RowChange[] = [];
  for (const committedAt of [...new Set(journal.map((entry) => entry.committedAt))].reverse()) {
    const entries = journal.filter(
      (entry) => entry.committedAt === committedAt && !verifiedRowKeys.has(getRowKey(entry)),
    );
    if (
      await files.matchesSizes(
        Object.fromEntries(entries.flatMap((entry) => Object.entries(entry.fileSizes))),
      )
    ) {
      entries.forEach((entry) => verifiedRowKeys.add(getRowKey(entry)));
    } else {
      entries.forEach((entry) => rollbacks.push(entry.rollback));
    }
  }
  return rollbacks;
}

/** An older generation can list items whose directories a confirmed deletion has since removed. */
async function listCompletedDeletions(files: LibraryFiles, tables: Tables): Promise<RowChange[]> {
  const deletions: RowChange[] = [];
  for (const tableId of DIRECTORY_TABLE_IDS) {
    const directoryNames = new Set(await files.listDirectory(tableId));
    for (const id of tables.listRowIds(tableId)) {
      if (!directoryNames.has(id)) deletions.push({ tableId, id, row: null });
    }
  }
  return deletions;
}

/** Loads the newest consistent state. It writes nothing. */
export async function loadTables(files: LibraryFiles, log: GenerationLog): Promise<LoadResult> {
  let hasDamagedGeneration = false;
  const newest = await log.findNewest(async (bytes) => {
    const result = decodeDataFile(STORE_FILE, bytes);
    if (result.status !== 'damaged') return result;
    hasDamagedGeneration = true;
    return null;
  });
  const { tablesJson, journal } = newest?.data ?? { tablesJson: '{}', journal: [] };
  const tables = new Tables(tablesJson);
  if (newest?.status === 'newer-format')
    return { tables, status: 'newer-format', hasJournal: false, rolledBackNames: [] };

  const rebuiltRows = newest ? [] : await rebuildRows(files);
  if (rebuiltRows.length > 0) {
    tables.applyChanges(rebuiltRows);
    return { tables, status: 'rebuilt', hasJournal: false, rolledBackNames: [] };
  }

  const rollbacks = await listRollbacks(files, journal);
  const rolledBackNames = rollbacks.flatMap(({ tableId, id }) => {
    const row = tables.findRow(tableId, id);
    return row && 'name' in row ? [row.name] : [];
  });
  tables.applyChanges(rollbacks);
  const isRecovered = hasDamagedGeneration || rollbacks.length > 0;
  if (isRecovered) tables.applyChanges(await listCompletedDeletions(files, tables));
  return {
    tables,
    status: isRecovered ? 'recovered' : 'clean',
    hasJournal: journal.length > 0,
    rolledBackNames: [...new Set(rolledBackNames)],
  };
}
