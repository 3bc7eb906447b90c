import { UserFacingError } from '../user-facing-error';

/** Normalized header names of each column, in order of preference. */
const HEADER_NAMES_BY_COLUMN = {
  name: ['colorname', 'paintname', 'name', 'shadename', 'color', 'paint', 'shade', 'title'],
  code: [
    'colorcode',
    'paintcode',
    'shadecode',
    'productcode',
    'code',
    'colornumber',
    'colorno',
    'shadenumber',
    'shadeno',
    'colorreference',
    'colorref',
    'colorid',
    'ral',
    'ncs',
    'reference',
    'ref',
    'number',
    'sku',
    'no',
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
  red: ['r', 'red', 'rvalue', 'rgbr', 'srgbr'],
  green: ['g', 'green', 'gvalue', 'rgbg', 'srgbg'],
  blue: ['b', 'blue', 'bvalue', 'rgbb', 'srgbb'],
  rgb: ['rgb', 'srgb', 'rgbvalue'],
};

export type ColumnName = keyof typeof HEADER_NAMES_BY_COLUMN;

export interface CsvHeader {
  readonly indexByColumn: Partial<Record<ColumnName, number>>;
  readonly normalizedNames: readonly string[];
}

/** Maps "Colour #" to "colornumber", "R (0-255)" to "r", and CIELAB's "b*" to "labb". */
export function normalizeHeaderName(cell: string): string {
  return cell
    .toLowerCase()
    .replace('colour', 'color')
    .replace(/^\s*([lab])\*/, 'lab$1')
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
  // Beside a name column, a column headed only "Color" holds the code.
  const colorIndex = normalizedNames.indexOf('color');
  if (colorIndex >= 0 && colorIndex !== indexByColumn.name) indexByColumn.code ??= colorIndex;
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
