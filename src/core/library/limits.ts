export const MAX_PALETTE_COLOR_COUNT = 48;
export const MAX_RECENT_COLOR_COUNT = 12;
export const MAX_CATALOG_COLOR_COUNT = 50_000;
/** Save warns when the free disk space is below this many bytes. */
export const LOW_STORAGE_THRESHOLD = 50_000_000;
