import { createStore, type Store } from 'tinybase/store';

import { LibraryError } from '../core/library/library-error';
import type { Row, RowChange, TableId } from './store-schema';

/** A list for `useSyncExternalStore`. The array and its records keep their identity until they change. */
export interface LiveList<Item> {
  readonly getItems: () => readonly Item[];
  readonly subscribe: (listener: () => void) => () => void;
}

/** Each row is one object cell, which TinyBase parses on demand. It loads 4 times faster than a cell per field. */
const RECORD_CELL_ID = 'record';

/** A typed view of one TinyBase store. */
export class Tables {
  private readonly store: Store;

  constructor(tablesJson: string) {
    this.store = createStore().setTablesJson(tablesJson);
  }

  listRowIds(tableId: TableId): string[] {
    return this.store.getRowIds(tableId);
  }

  findRow<Table extends TableId>(tableId: Table, id: string): Row<Table> | null {
    return (this.store.getCell(tableId, id, RECORD_CELL_ID) as Row<Table> | undefined) ?? null;
  }

  getRow<Table extends TableId>(tableId: Table, id: string): Row<Table> {
    const row = this.findRow(tableId, id);
    if (!row) throw new LibraryError('not-found');
    return row;
  }

  /** Returns the change that restores the current state of the row. */
  invertChange({ tableId, id }: RowChange): RowChange {
    return { tableId, id, row: this.findRow(tableId, id) } as RowChange;
  }

  applyChanges(changes: readonly RowChange[]): void {
    this.store.transaction(() => {
      for (const { tableId, id, row } of changes) {
        if (row) this.store.setCell(tableId, id, RECORD_CELL_ID, row);
        else this.store.delRow(tableId, id);
      }
    });
  }

  /** Serializes the tables as they would be after `changes`. The store and its listeners see no change. */
  serializeWithChanges(changes: readonly RowChange[]): string {
    const inverseChanges = changes.map((change) => this.invertChange(change));
    return this.store.transaction(() => {
      this.applyChanges(changes);
      const tablesJson = this.store.getTablesJson();
      // The doRollback argument of a transaction does not restore object cells in TinyBase 10.0.1.
      this.applyChanges(inverseChanges);
      return tablesJson;
    });
  }

  /** Lists the rows of `tableId` in descending order of the field `sortField`. */
  createLiveList<Table extends TableId, Item>(
    tableId: Table,
    sortField: keyof Row<Table>,
    createItem: (id: string, row: Row<Table>) => Item,
  ): LiveList<Item> {
    const { store } = this;
    type Entry = { readonly item: Item; readonly sortKey: Row<Table>[typeof sortField] };
    const entryById = new Map<string, Entry>();
    const listeners = new Set<() => void>();
    let items: readonly Item[] | null = null;
    // TinyBase calls row listeners before table listeners.
    store.addRowListener(tableId, null, (_store, _tableId, id) => {
      entryById.delete(id);
      items = null;
    });
    store.addTableListener(tableId, () => listeners.forEach((listener) => listener()));

    const createEntry = (id: string): Entry => {
      const row = this.getRow(tableId, id);
      const entry = { item: createItem(id, row), sortKey: row[sortField] };
      entryById.set(id, entry);
      return entry;
    };
    const listItems = (): Item[] =>
      this.listRowIds(tableId)
        .map((id) => entryById.get(id) ?? createEntry(id))
        .sort(
          (first, second) => Number(first.sortKey < second.sortKey) - Number(first.sortKey > second.sortKey),
        )
        .map(({ item }) => item);
    return {
      getItems: () => (items ??= listItems()),
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
  }
}
