import * as fc from 'fast-check';

import { encodeAseFile } from '../../../test/ase-fixture';
import { convertRgbToHex } from '../color/hex';
import { UserFacingError } from '../user-facing-error';
import { parseCatalogFile } from './parse-catalog-file';

const byteArbitrary = fc.integer({ min: 0, max: 255 });
const swatchesArbitrary = fc.uniqueArray(
  fc.record({
    name: fc
      .string({ unit: 'grapheme', minLength: 1, maxLength: 12 })
      .map((name) => name.trim())
      .filter(Boolean),
    channels: fc.tuple(byteArbitrary, byteArbitrary, byteArbitrary),
    isGrouped: fc.boolean(),
  }),
  { minLength: 1, selector: ({ name }) => name },
);

function encodeSwatches(swatches) {
  return encodeAseFile(
    swatches.map(({ name, channels, isGrouped }) => {
      const entry = { name, model: 'RGB', components: channels.map((channel) => channel / 255) };
      return isGrouped ? { name: 'Group', entries: [entry] } : entry;
    }),
  );
}

test('reads back any RGB swatches, grouped or not, from a view into a larger buffer', () => {
  fc.assert(
    fc.property(swatchesArbitrary, (swatches) => {
      const bytes = Buffer.concat([Buffer.alloc(3), encodeSwatches(swatches)]).subarray(3);
      expect(parseCatalogFile(bytes)).toEqual({
        format: 'ase',
        colors: swatches.map(({ name, channels }) => ({ name, hex: convertRgbToHex(channels) })),
        skipped: [],
        hasCmykColors: false,
      });
    }),
  );
});

test('refuses every truncation', () => {
  fc.assert(
    fc.property(swatchesArbitrary, fc.nat(), (swatches, length) => {
      const bytes = encodeSwatches(swatches);
      expect(() => parseCatalogFile(bytes.subarray(0, 4 + (length % (bytes.length - 4))))).toThrow(
        'incomplete',
      );
    }),
  );
});

test('a corrupt byte gives valid colors or a user-facing error', () => {
  fc.assert(
    fc.property(swatchesArbitrary, fc.nat(), byteArbitrary, (swatches, offset, value) => {
      const bytes = encodeSwatches(swatches);
      bytes[offset % bytes.length] = value;
      try {
        return parseCatalogFile(bytes).colors.every(({ hex }) => /^#[0-9A-F]{6}$/.test(hex));
      } catch (error) {
        return error instanceof UserFacingError;
      }
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['LAB', [0.54291, 80.805, 69.891], '#FF0000'],
  ['LAB', [1, 0, 0], '#FFFFFF'],
  ['LAB', [0.5, 0, 0], '#777777'],
  ['Gray', [0.2], '#333333'],
  ['CMYK', [0, 0, 0, 0], '#FFFFFF'],
  ['CMYK', [0, 1, 1, 0], '#ED1C24'],
  ['CMYK', [0, 0, 0, 1], '#231F20'],
])('converts %s %j to %s', (model, components, hex) => {
  const result = parseCatalogFile(encodeAseFile([{ name: 'Sample', model, components }]));
  expect(result).toMatchObject({ colors: [{ name: 'Sample', hex }], hasCmykColors: model === 'CMYK' });
});

test('reports each skipped swatch with its reason', () => {
  const { colors, skipped } = parseCatalogFile(
    encodeAseFile([
      { name: 'Valid', model: 'Gray', components: [1] },
      { name: 'Unknown model', model: 'HSB', components: [0, 0, 0] },
      { name: 'Not a number', model: 'RGB', components: [NaN, 0, 0] },
      { name: 'Byte scale', model: 'RGB', components: [255, 0, 0] },
      { name: '', model: 'Gray', components: [0] },
    ]),
  );
  expect(colors).toHaveLength(1);
  expect(skipped).toEqual([
    { reason: 'Not an RGB, Lab, CMYK or gray color.', positions: [2] },
    { reason: 'A color value is missing or out of range.', positions: [3, 4] },
    { reason: 'No name or code.', positions: [5] },
  ]);
});
