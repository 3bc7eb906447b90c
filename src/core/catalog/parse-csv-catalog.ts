import { parse as parseCsv } from 'papaparse';

import { UserFacingError } from '../user-facing-error';
import { CatalogCollector, type CatalogImportResult } from './catalog-import-result';
import { type CsvHeader, parseCsvHeader } from './csv-columns';
import { FRACTIONAL_CHANNEL_REASON, parseCsvRow } from './csv-row';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTER_COUNT = 16_384;
const HEADER_SEARCH_ROW_COUNT = 50;
/** A spreadsheet's row limit. It bounds the time spent on empty rows. */
const MAX_ROW_COUNT = 2 ** 20;

/** Papa Parse guesses the delimiter from the first rows, which fails below a title row. The header decides instead. */
function findHeader(text: string): { header: CsvHeader; headerRowNumber: number; delimiter: string } {
  const leadingText = text.slice(0, HEADER_SEARCH_CHARACTER_COUNT);
  for (const delimiter of DELIMITERS) {
    const rows = parseCsv<string[]>(leadingText, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data;
    for (const [rowIndex, cells] of rows.entries()) {
      const header = parseCsvHeader(cells);
      if (header) return { header, headerRowNumber: rowIndex + 1, delimiter };
    }
  }
  throw new UserFacingError(
    'No header row found. The file needs a “name” or “code” column, and a “hex” column or “R”, “G” and “B” columns.',
  );
}

export function parseCsvCatalog(fileText: string): CatalogImportResult {
  const text = fileText.replace(/\r+\n?/g, '\n');
  const { header, headerRowNumber, delimiter } = findHeader(text);
  const collector = new CatalogCollector();
  let rowNumber = 0;

  parseCsv<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole input before the first step, so no limit could stop it early.
    fastMode: false,
    step: ({ data: cells, errors }) => {
      if (++rowNumber <= headerRowNumber) return;
      if (rowNumber > MAX_ROW_COUNT + 1) throw new UserFacingError('This file has more than a million rows.');
      if (errors.length > 0) {
        throw new UserFacingError(
          `Row ${rowNumber} has a stray or unclosed quotation mark. Fix it and try again.`,
        );
      }
      const row = parseCsvRow(cells, header);
      if (row.kind === 'color') collector.addColor(rowNumber, row.color);
      else if (row.kind === 'invalid') collector.skipEntry(rowNumber, row.reason);
    },
  });

  const { colors } = collector;
  const skipped = collector.listSkippedEntries();
  // On a 0-to-1 scale, white (1, 1, 1) would be imported as near-black.
  if (
    skipped.some(({ reason }) => reason === FRACTIONAL_CHANNEL_REASON) &&
    colors.every(({ hex }) => /^#(0[01]){3}$/.test(hex))
  ) {
    throw new UserFacingError(FRACTIONAL_CHANNEL_REASON);
  }
  return { format: 'csv', colors, skipped, hasCmykColors: false };
}
