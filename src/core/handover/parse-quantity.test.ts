import * as fc from 'fast-check';

import { parseAmount, parseLength, parseOpeningCount, QuantityInputError } from './parse-quantity';
import { formatAmount, formatLength, resolveUnitFormat, type UnitFormat } from './units';

const METRIC: UnitFormat = { unitSystem: 'metric', decimalSeparator: ',' };
const US: UnitFormat = { unitSystem: 'us', decimalSeparator: '.' };
const formatArbitrary = fc.record<UnitFormat>({
  unitSystem: fc.constantFrom('metric', 'us'),
  decimalSeparator: fc.constantFrom('.', ','),
});

test.each([
  '3,5',
  '3.5',
  ' 3,50 M ',
  '3,500',
  '350cm',
  '3500 mm',
  '3m50',
  '3 m 50 cm',
  '3½',
  '３．５',
  '٣٫٥',
  '3.5 metres',
])('%s is 3.5 meters', (text) => {
  expect(parseLength(text, METRIC)).toBeCloseTo(3.5, 9);
});

test.each([
  '12.5',
  '12,5',
  `12' 6"`,
  `12'6`,
  `12'-6"`,
  '12’6”',
  '12′ 6″',
  `12' 6''`,
  '12 ft. 6 in.',
  '12 feet, 6 inches',
  '150"',
  '12 1/2',
  '12½ ft',
  '3.81 m',
])('%s is 12.5 feet', (text) => {
  expect(parseLength(text, US)).toBeCloseTo(3.81, 9);
});

test('inches may have a fraction', () => {
  expect(parseLength(`8' 3 1/2"`, US)).toBeCloseTo(99.5 * 0.0254, 9);
});

test.each([
  ['1,200', US, 'Is that 1.200 or 1200?'],
  ['1.200', METRIC, 'Is that 1,200 or 1200?'],
  [`3'5`, METRIC, `Is that 3,5 m or 3'5"?`],
  ['12 6', US, `such as 12'6" or 12.5`],
  ['12/6', US, 'less than 1'],
  ['0/0', US, 'less than 1'],
  [`8' 14"`, US, 'less than 12'],
  ['3m5', METRIC, 'such as 3,5'],
  ['3x4', METRIC, 'one length'],
  ['1.234,5', METRIC, 'one length'],
  ['-3', METRIC, 'one length'],
  ['1e1', METRIC, 'one length'],
  ['0', METRIC, '0,05 to 60 m'],
  ['350', METRIC, '0,05 to 60 m'],
  ['900', US, '0.1 to 200 ft'],
])('%s is refused with its reason', (text, format, reason) => {
  expect(() => parseLength(text, format)).toThrow(reason);
});

test('any text gives a length in range or a QuantityInputError', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...`0123456789.,'"/- mcft`), maxLength: 7 });
  fc.assert(
    fc.property(textArbitrary, formatArbitrary, (text, format) => {
      try {
        const meters = parseLength(text, format);
        return meters > 0.03 && meters < 61;
      } catch (error) {
        return error instanceof QuantityInputError;
      }
    }),
    { numRuns: 2000 },
  );
});

test('a field reads back the text that it shows', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 30_000 }), formatArbitrary, (thousandths, format) => {
      const value = thousandths / 1000;
      expect(parseLength(formatLength(value, format), format)).toBeCloseTo(value, 3);
      for (const dimension of ['area', 'coverage'] as const) {
        const ratio = parseAmount(formatAmount(value, dimension, format), dimension, format) / value;
        expect(Math.abs(ratio - 1)).toBeLessThan(0.006);
      }
    }),
  );
});

test('areas, coverage and counts are converted and bounded', () => {
  expect(parseAmount('1,8 m²', 'area', METRIC)).toBe(1.8);
  expect(parseAmount('400', 'coverage', US)).toBeCloseTo(9.817, 3);
  expect(() => parseAmount('0', 'coverage', METRIC)).toThrow('1 to 30 m²/L');
  expect(parseOpeningCount(' 2 ')).toBe(2);
  for (const text of ['1.5', '-1', '51', 'two'])
    expect(() => parseOpeningCount(text)).toThrow('whole number');
});

test.each([
  [null, 'us', 'US', 'us'],
  [null, null, 'US', 'us'],
  [null, 'metric', 'US', 'metric'],
  [null, 'uk', 'GB', 'metric'],
  ['us', 'metric', 'DE', 'us'],
] as const)(
  'choice %s under system %s in %s gives %s units',
  (choice, measurementSystem, regionCode, expected) => {
    expect(
      resolveUnitFormat(choice, { measurementSystem, regionCode, decimalSeparator: '.' }).unitSystem,
    ).toBe(expected);
  },
);
