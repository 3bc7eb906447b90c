import { UserFacingError } from '../user-facing-error';

/** Normalized header names of each column, in order of preference. */
const HEADER_NAMES_BY_COLUMN = {
  name: ['colorname', 'paintname', 'name', 'shadename', 'color', 'paint', 'shade', 'title'],
  code: [
    'colorcode',
    'paintcode',
    'code',
    'colornumber',
    'colorno',
    'number',
    'no',
    'reference',
    'ref',
    'sku',
    'id',
  ],
  brand: ['brand', 'brandname', 'manufacturer'],
  hex: [
    'hex',
    'hexcode',
    'hexcolor',
    'colorhex',
    'hexvalue',
    'hexcolorcode',
    'hexnumber',
    'hexadecimal',
    'rgbhex',
    'html',
  ],
  red: ['r', 'red'],
  green: ['g', 'green'],
  blue: ['b', 'blue'],
  rgb: ['rgb', 'srgb'],
};

export type ColumnName = keyof typeof HEADER_NAMES_BY_COLUMN;

export interface CsvHeader {
  readonly indexByColumn: Partial<Record<ColumnName, number>>;
  readonly normalizedNames: readonly string[];
}

/** Maps "Colour #" to "colornumber" and "R (0-255)" to "r". */
export function normalizeHeaderName(cell: string): string {
  return cell
    .toLowerCase()
    .replace('colour', 'color')
    .replace(/(\w ?)#/, '$1number')
    .replace(/\([^()]*\)|[^a-z0-9]/g, '');
}

/** Returns null unless `cells` has a name or code column and the columns of a color. */
export function parseCsvHeader(cells: readonly string[]): CsvHeader | null {
  const normalizedNames = cells.map(normalizeHeaderName);
  const indexByColumn: CsvHeader['indexByColumn'] = Object.fromEntries(
    Object.entries(HEADER_NAMES_BY_COLUMN).flatMap(([column, headerNames]) => {
      const headerName = headerNames.find((candidate) => normalizedNames.includes(candidate));
      return headerName === undefined ? [] : [[column, normalizedNames.indexOf(headerName)]];
    }),
  );
  const hasColumns = (...columns: ColumnName[]): boolean =>
    columns.every((column) => column in indexByColumn);
  const hasColor = hasColumns('hex') || hasColumns('rgb') || hasColumns('red', 'green', 'blue');
  if (!hasColor || !(hasColumns('name') || hasColumns('code'))) return null;

  for (const index of Object.values(indexByColumn)) {
    if (normalizedNames.lastIndexOf(normalizedNames[index]) !== index) {
      throw new UserFacingError(
        `Two columns are both headed “${cells[index].trim()}”. Rename or remove one.`,
      );
    }
  }
  return { indexByColumn, normalizedNames };
}
