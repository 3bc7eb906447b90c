import { formatCount } from '../format-count';
import type { CatalogImportResult, SkippedEntries } from './catalog-import-result';

const MAX_LISTED_POSITION_COUNT = 5;
const ENTRY_NOUNS_BY_FORMAT = { csv: ['Row', 'Rows'], ase: ['Swatch', 'Swatches'] } as const;

/** For example "2 rows skipped". */
export function describeSkippedCount({ skipped, format }: CatalogImportResult): string {
  const [singular, plural] = ENTRY_NOUNS_BY_FORMAT[format];
  const skippedCount = skipped.reduce((sum, { positions }) => sum + positions.length, 0);
  return `${formatCount(skippedCount, singular, plural).toLowerCase()} skipped`;
}

/** For example "Rows 4, 9: No color value." */
export function describeSkippedEntries(
  { reason, positions }: SkippedEntries,
  format: CatalogImportResult['format'],
): string {
  const [singular, plural] = ENTRY_NOUNS_BY_FORMAT[format];
  const unlistedCount = positions.length - MAX_LISTED_POSITION_COUNT;
  const list =
    positions.slice(0, MAX_LISTED_POSITION_COUNT).join(', ') +
    (unlistedCount > 0 ? ` and ${unlistedCount} more` : '');
  return `${positions.length === 1 ? singular : plural} ${list}: ${reason}`;
}
