import * as fc from 'fast-check';
import { unparse as formatCsv } from 'papaparse';

import { convertRgbToHex } from '../color/hex';
import { UserFacingError } from '../user-facing-error';
import { parseCatalogFile } from './parse-catalog-file';

const parseText = (text) => parseCatalogFile(Buffer.from(text));
const MOSS = { name: 'Moss', code: '007', hex: '#4A7C59' };

const byteArbitrary = fc.integer({ min: 0, max: 255 });
const labelArbitrary = fc
  .string({ unit: fc.constantFrom(...'aZ09 ,;"\'=#|é白ש🎨'), minLength: 1, maxLength: 12 })
  .map((label) => label.trim())
  .filter(Boolean);

test('every spreadsheet dialect gives the same colors', () => {
  const paintsArbitrary = fc.uniqueArray(
    fc.record({
      name: labelArbitrary,
      code: labelArbitrary,
      channels: fc.tuple(byteArbitrary, byteArbitrary, byteArbitrary),
    }),
    { minLength: 1, selector: ({ code }) => code },
  );
  const dialectArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    prefix: fc.constantFrom('', '\uFEFF'),
    titleRows: fc.constantFrom([], [['Paints, 2nd edition; draft']], [['Paints', '', ''], []]),
    emptyRows: fc.constantFrom([], [[]], [['', '', '']]),
    isUppercase: fc.boolean(),
    columns: fc.oneof(
      fc.shuffledSubarray(['name', 'code', 'hex', 'notes'], { minLength: 4 }),
      fc.shuffledSubarray(['name', 'code', 'r', 'g', 'b'], { minLength: 5 }),
    ),
  });
  fc.assert(
    fc.property(paintsArbitrary, dialectArbitrary, (paints, dialect) => {
      const header = dialect.columns.map((column) =>
        dialect.isUppercase ? ` ${column.toUpperCase()}` : column,
      );
      const rows = paints.flatMap(({ name, code, channels }) => {
        const [r, g, b] = channels;
        const cellByColumn = {
          name,
          code,
          r,
          g,
          b,
          hex: convertRgbToHex(channels).toLowerCase(),
          notes: 'Two\nlines',
        };
        return [dialect.columns.map((column) => cellByColumn[column]), ...dialect.emptyRows];
      });
      const { colors, skipped } = parseText(
        dialect.prefix + formatCsv([...dialect.titleRows, header, ...rows], dialect),
      );
      expect(colors).toEqual(
        paints.map(({ name, code, channels }) => ({ name, code, hex: convertRgbToHex(channels) })),
      );
      expect(skipped).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test('arbitrary rows give valid colors or a user-facing error', () => {
  const bodyArbitrary = fc.string({
    unit: fc.constantFrom(',', '"', '\n', 'Moss', '#4A7C59', '12', ' ', '\0'),
    size: 'medium',
  });
  fc.assert(
    fc.property(bodyArbitrary, (body) => {
      try {
        return parseText(`name,hex,r,g,b\n${body}`).colors.every(
          ({ hex, name }) => /^#[0-9A-F]{6}$/.test(hex) && name,
        );
      } catch (error) {
        return error instanceof UserFacingError;
      }
    }),
  );
});

test.each([
  'sep=;\nColour Name;Colour #;Hex Code\nMoss;007;4a7c59',
  'id,name,code,Red (0-255),Green (0-255),Blue (0-255)\n1,Moss,007,74.0,124.0,89.0',
  'name,code,RGB\nMoss,007,"rgb(74, 124, 89)"',
  'name,code,hex,r,g,b\nMoss,007,4.70E+59,74,124,89',
  'name,code,hex\nMoss,007,#4A7C59,,\nname,code,hex\n',
])('reads %j', (text) => {
  expect(parseText(text)).toMatchObject({ colors: [MOSS], skipped: [] });
});

test('reports skipped rows by spreadsheet row number and reason', () => {
  const { colors, skipped } = parseText(
    [
      'Paints',
      'name,code,hex,r,g,b',
      'Moss,007,#4A7C59',
      '',
      'Moss,007,#4A7C59',
      'Typo,1,#4A7C5G',
      'Lost zeros,2,123',
      'Overflow,3,,256,0,0',
      'Blank,4',
      ',,#FFFFFF',
      'Red, Dark,5,,10,20,30',
      `${'x'.repeat(81)},6,#000`,
    ].join('\n'),
  );
  expect(colors).toEqual([MOSS]);
  expect(skipped).toEqual(
    [
      'Repeats',
      'needs 6 digits, like',
      'saved as a number',
      '0 to 255',
      'No color',
      'No name',
      'More cells',
      '80 characters',
    ].map((reason, index) => ({ reason: expect.stringContaining(reason), positions: [index + 5] })),
  );
});

test.each([
  ['', 'empty'],
  ['Moss,007,#4A7C59', 'No header row'],
  ['name,hex', 'no usable colors'],
  ['name,hex\nMoss,green', 'Row 2: The hex color'],
  ['name,hex,HEX\nMoss,#000,#FFF', 'Two columns'],
  ['name,hex\nInk,#000\n"Moss,#4A7C59\nSnow,#FFF', 'Row 3 has a stray or unclosed quotation mark'],
  ['name,r,g,b\nSnow,1,1,1\nMoss,0.29,0.49,0.35', 'fractions of 1'],
])('refuses %j', (text, message) => {
  expect(() => parseText(text)).toThrow(message);
});

test('refuses text that is not UTF-8', () => {
  expect(() => parseCatalogFile(Buffer.from('name,hex\nCrème,#FFE', 'latin1'))).toThrow('CSV UTF-8');
});

test('accepts 50,000 colors, and refuses one more or a file over 20 MB', () => {
  const text = `code,hex\n${Array.from({ length: 50_000 }, (_, index) => `${index},#FFF\n`).join('')}`;
  expect(parseText(text).colors).toHaveLength(50_000);
  expect(() => parseText(`${text}last,#FFF`)).toThrow('more than 50,000 colors');
  expect(() => parseCatalogFile(new Uint8Array(20 * 1024 * 1024 + 1))).toThrow('20 MB');
});

test.each([
  ['No.,Name,Product Code,Hex', '1,Moss,007,#4A7C59'],
  ['Shade Code,Shade Name,RGB Value', '007,Moss,74-124-89'],
  ['Color,Name,sRGB R,sRGB G,sRGB B', '007,Moss,74,124,89'],
  ['Colour Ref,Name,R,G,B,L*,a*,b*', '007,Moss,74,124,89,47.8,-24.8,14.3'],
])('the header %s gives the name, code and color', (header, row) => {
  expect(parseText(`${header}\n${row}`).colors).toEqual([MOSS]);
});
