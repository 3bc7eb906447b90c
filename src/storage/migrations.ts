export type DataFileKind = 'store' | 'design' | 'draft' | 'catalog' | 'backup';

/** Converts the data of each changed file kind to the next format version. */
export type Migration = Partial<Record<DataFileKind, (data: unknown) => unknown>>;

/** The entry at index N converts format version N + 1 to N + 2. Append one for each format change. */
export const MIGRATIONS: readonly Migration[] = [];
