import * as fc from 'fast-check';
import { convertRgbToHex } from './hex';
import { convertHexToLab } from './lab';
import { computeDeltaE2000 } from './lab-difference';
import { createNearestColorIndex } from './nearest-color';

function findByBruteForce(colors, hex, count) {
  return colors
    .map((color, index) => ({
      color,
      index,
      distance: computeDeltaE2000(convertHexToLab(hex), convertHexToLab(color.hex)),
    }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, count);
}

// The narrow ranges are those in which a term of the pruning bound is tightest.
test.each([
  ['all colors', [0, 0, 0], 255],
  ['saturated blues', [0, 0, 175], 80],
  ['off-whites', [235, 235, 235], 20],
  ['near-blacks with duplicates', [0, 0, 0], 4],
])('equals brute force over %s', (_, minChannels, range) => {
  const hexArbitrary = fc
    .tuple(...minChannels.map((min) => fc.integer({ min, max: min + range })))
    .map(convertRgbToHex);
  const colorsArbitrary = fc.array(fc.record({ hex: hexArbitrary }), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(colorsArbitrary, hexArbitrary, fc.nat(12), (colors, hex, count) => {
      expect(createNearestColorIndex(colors).findNearest(hex, count)).toEqual(
        findByBruteForce(colors, hex, count),
      );
    }),
  );
});

test('finds a color at the opposite end of the lightness range', () => {
  expect(createNearestColorIndex([{ hex: '#000000' }]).findNearest('#FFFFFF', 3)).toHaveLength(1);
  expect(createNearestColorIndex([{ hex: '#FFFFFF' }]).findNearest('#000000', 3)).toHaveLength(1);
});
