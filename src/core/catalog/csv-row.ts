import { type HexParseResult, parseHexColor, parseRgbColor } from '../color/hex';
import { createPaintColor } from '../color/paint-color';
import type { PaintColor } from '../color/types';
import { type ColumnName, type CsvHeader, normalizeHeaderName } from './csv-columns';

export const FRACTIONAL_CHANNEL_REASON =
  'R, G and B look like fractions of 1. Use whole numbers from 0 to 255.';

type CsvRow =
  | { readonly kind: 'color'; readonly color: PaintColor }
  | { readonly kind: 'invalid'; readonly reason: string }
  | { readonly kind: 'ignored' };

function parseHexCell(cell: string): HexParseResult {
  // A spreadsheet saves 000123 as 123 and 1234E5 as 1.23E+08.
  if (/^\d{1,5}$|^\d[\d.,]*E\+\d+$/i.test(cell)) {
    return {
      isValid: false,
      reason: 'The hex color was saved as a number and may have lost digits. Start it with #.',
    };
  }
  const result = parseHexColor(cell.replace(/^0x/i, ''));
  return result.isValid ? result : { isValid: false, reason: 'The hex color needs 6 digits, like #4A7C59.' };
}

function parseChannelCells(cells: readonly string[]): HexParseResult {
  // Three decimal places could also be a thousands group, so only one or two are accepted.
  const result = parseRgbColor(cells.map((cell) => cell.replace(/[.,]00?$/, '')));
  const isFractional = !result.isValid && cells.every((cell) => /^(0?[.,]\d+|0|1([.,]0+)?)$/.test(cell));
  return isFractional ? { isValid: false, reason: FRACTIONAL_CHANNEL_REASON } : result;
}

/** The hex column takes precedence. R, G and B are used where it is empty or invalid. */
function parseColorCells(readCell: (column: ColumnName) => string): HexParseResult {
  const hexResult = readCell('hex') === '' ? null : parseHexCell(readCell('hex'));
  if (hexResult?.isValid) return hexResult;

  const channelCells = [readCell('red'), readCell('green'), readCell('blue')];
  if (channelCells.some(Boolean)) return parseChannelCells(channelCells);

  const rgbParts = readCell('rgb')
    .replace(/^rgb/i, '')
    .replace(/(\d)-(?=\d)/g, '$1 ')
    .split(/[\s,;/()]+/)
    .filter(Boolean);
  if (rgbParts.length > 0)
    return rgbParts.length === 1 ? parseHexCell(rgbParts[0]) : parseChannelCells(rgbParts);
  return hexResult ?? { isValid: false, reason: 'No color value.' };
}

/** An empty row and a repeated header are ignored. */
export function parseCsvRow(cells: readonly string[], { indexByColumn, normalizedNames }: CsvHeader): CsvRow {
  const usedCellCount = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
  if (usedCellCount === 0) return { kind: 'ignored' };
  if (usedCellCount > normalizedNames.length) {
    return {
      kind: 'invalid',
      reason: 'More cells than the header has. A name with a comma needs quotation marks.',
    };
  }

  const readCell = (column: ColumnName): string => {
    const index = indexByColumn[column];
    return index === undefined ? '' : (cells[index]?.trim() ?? '');
  };
  const result = parseColorCells(readCell);
  if (!result.isValid) {
    const isHeader = normalizedNames.every((name, index) => normalizeHeaderName(cells[index] ?? '') === name);
    return isHeader ? { kind: 'ignored' } : { kind: 'invalid', reason: result.reason };
  }
  const identity = { name: readCell('name'), code: readCell('code'), brand: readCell('brand') };
  return { kind: 'color', color: createPaintColor(result.hex, identity) };
}
