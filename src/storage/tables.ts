import { createStore, type Store } from 'tinybase/store';

import { LibraryError } from '../core/library/library-error';
import type { Row, RowChange, TableId } from './store-schema';

/** A list for `useSyncExternalStore`. The array and its records keep their identity until they change. */
export interface LiveList<Item> {
  readonly getItems: () => readonly Item[];
  readonly subscribe: (listener: () => void) => () => void;
}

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
    return this.store.hasRow(tableId, id) ? (this.store.getRow(tableId, id) as Row<Table>) : null;
  }

  getRow<Table extends TableId>(tableId: Table, id: string): Row<Table> {
    const row = this.findRow(tableId, id);
    if (!row) throw new LibraryError('not-found');
    return row;
  }

  applyChanges(changes: readonly RowChange[]): void {
    this.store.transaction(() => {
      for (const { tableId, id, row } of changes) {
        if (row) this.store.setRow(tableId, id, row);
        else this.store.delRow(tableId, id);
      }
    });
  }

  /** Serializes the tables as they would be after `changes`. The store and its listeners see no change. */
  serializeWithChanges(changes: readonly RowChange[]): string {
    return this.store.transaction(
      () => {
        this.applyChanges(changes);
        return this.store.getTablesJson();
      },
      () => true,
    );
  }

  /** Lists the rows of `tableId` in descending order of the cell `sortCellId`. */
  createLiveList<Table extends TableId, Item>(
    tableId: Table,
    sortCellId: keyof Row<Table> & string,
    createItem: (id: string, row: Row<Table>) => Item,
  ): LiveList<Item> {
    const { store } = this;
    const itemById = new Map<string, Item>();
    const listeners = new Set<() => void>();
    let items: readonly Item[] | null = null;
    // TinyBase calls row listeners before table listeners.
    store.addRowListener(tableId, null, (_store, _tableId, id) => {
      itemById.delete(id);
      items = null;
    });
    store.addTableListener(tableId, () => listeners.forEach((listener) => listener()));

    const getItem = (id: string): Item => {
      const item = itemById.get(id) ?? createItem(id, this.getRow(tableId, id));
      itemById.set(id, item);
      return item;
    };
    return {
      getItems: () => (items ??= store.getSortedRowIds(tableId, sortCellId, true).map(getItem)),
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
  }
}
