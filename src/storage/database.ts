import { Mutex } from 'async-mutex';

import { LibraryError } from '../core/library/library-error';
import type { FileStore } from '../platform/types';
import { encodeDataFile } from './data-file';
import { openGenerationLog } from './generation-log';
import { createLibraryFiles, FLUSH_DELAY, type LibraryFiles } from './library-files';
import { type LoadStatus, loadTables } from './load-tables';
import { type JournalEntry, ROW_SCHEMAS, type RowChange, type StoreFile } from './store-schema';
import type { Tables } from './tables';

export const STORE_DIRECTORY = 'store';

/** `filePaths` lists the files that `row` refers to, if it refers to any new one. */
export type CommittedChange = RowChange & { readonly filePaths?: readonly string[] };

/** The state that the repositories share. */
export interface Database {
  readonly files: LibraryFiles;
  /** The live store. Only `commitChanges` changes it. */
  readonly tables: Omit<Tables, 'applyChanges'>;
  readonly loadStatus: LoadStatus;
  /** The items whose last save the launch undid, because one of its files was incomplete. */
  readonly rolledBackNames: readonly string[];
  /** Whether the loaded generation has journal entries, which the next commit drops. */
  readonly hasLoadedJournal: boolean;
  /** The designs that this launch has written to. Garbage collection skips them. */
  readonly activeDesignIds: Set<string>;
  readonly createId: () => string;
  /** Unix milliseconds, strictly increasing. */
  readonly getTime: () => number;
  readonly getTimestamp: () => string;
  /** Runs `operation` after all earlier ones. Every write happens inside one. */
  readonly runExclusive: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  /** The number of `runExclusive` calls so far. */
  readonly getOperationCount: () => number;
  /** Writes a generation, then updates the live store. A rejection changes nothing. */
  readonly commitChanges: (changes: readonly CommittedChange[]) => Promise<void>;
  /** Commits `changes`, then deletes `directories`. */
  readonly commitDeletion: (
    changes: readonly CommittedChange[],
    directories: readonly string[],
  ) => Promise<void>;
}

export async function openDatabase(documents: FileStore, createId: () => string): Promise<Database> {
  let lastTime = 0;
  const getTime = (): number => (lastTime = Math.max(Date.now(), lastTime + 1));
  const files = createLibraryFiles(documents, getTime);
  const log = await openGenerationLog(files, STORE_DIRECTORY, getTime);
  const { tables, status, hasJournal, rolledBackNames } = await loadTables(files, log);
  const mutex = new Mutex();
  let operationCount = 0;
  let journal: JournalEntry[] = [];

  function extendJournal(changes: readonly CommittedChange[]): JournalEntry[] {
    const committedAt = getTime();
    const deletions = changes.filter(({ row }) => row === null);
    const retainedEntries = journal.filter(
      (entry) =>
        entry.committedAt >= committedAt - FLUSH_DELAY &&
        !deletions.some(({ tableId, id }) => tableId === entry.rollback.tableId && id === entry.rollback.id),
    );
    if (!changes.some(({ filePaths }) => filePaths)) return retainedEntries;
    // A deletion removes its files at once, so it cannot be rolled back.
    const newEntries = changes
      .filter(({ row }) => row !== null)
      .map((change) => ({
        committedAt,
        fileSizes: files.getUnflushedSizes(change.filePaths ?? []),
        rollback: tables.invertChange(change),
      }));
    return [...retainedEntries, ...newEntries];
  }

  async function commitChanges(changes: readonly CommittedChange[]): Promise<void> {
    for (const { tableId, row } of changes) {
      if (row) ROW_SCHEMAS[tableId].parse(row);
    }
    const storeFile: StoreFile = {
      journal: extendJournal(changes),
      tablesJson: tables.serializeWithChanges(changes),
    };
    await log.append(encodeDataFile(storeFile));
    journal = storeFile.journal;
    tables.applyChanges(changes);
  }

  return {
    files,
    tables,
    loadStatus: status,
    rolledBackNames,
    hasLoadedJournal: hasJournal,
    activeDesignIds: new Set(),
    createId,
    getTime,
    getTimestamp: () => new Date(getTime()).toISOString(),
    async runExclusive(operation) {
      if (status === 'newer-format') throw new LibraryError('read-only');
      operationCount += 1;
      return mutex.runExclusive(operation);
    },
    getOperationCount: () => operationCount,
    commitChanges,
    async commitDeletion(changes, directories) {
      await commitChanges(changes);
      // The second generation keeps the loss of either from reviving a row whose files are gone.
      // The deletion is committed, so no later failure rejects: garbage collection removes what remains.
      await Promise.allSettled([commitChanges([])]);
      await Promise.allSettled(directories.map((directory) => files.deleteEntry(directory)));
    },
  };
}
