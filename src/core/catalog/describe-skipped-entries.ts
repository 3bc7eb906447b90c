import type { CatalogImportResult, SkippedEntries } from './catalog-import-result';

const MAX_LISTED_POSITION_COUNT = 5;

/** For example "Rows 4, 9: No color value." */
export function describeSkippedEntries(
  { reason, positions }: SkippedEntries,
  format: CatalogImportResult['format'],
): string {
  const [singular, plural] = format === 'csv' ? ['Row', 'Rows'] : ['Swatch', 'Swatches'];
  const unlistedCount = positions.length - MAX_LISTED_POSITION_COUNT;
  const list =
    positions.slice(0, MAX_LISTED_POSITION_COUNT).join(', ') +
    (unlistedCount > 0 ? ` and ${unlistedCount} more` : '');
  return `${positions.length === 1 ? singular : plural} ${list}: ${reason}`;
}
