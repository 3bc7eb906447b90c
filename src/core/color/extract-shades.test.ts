import * as fc from 'fast-check';
import { createRgbaImage } from '../../../test/rgba-image-fixture';
import { extractShades, MAX_SHADE_COUNT } from './extract-shades';
import { convertHexToRgb } from './hex';
import { convertHexToLab } from './lab';
import { computeDeltaE2000 } from './lab-difference';

const NOISE = fc.sample(fc.noBias(fc.integer({ min: -5, max: 5 })), { numRuns: 1009, seed: 1 });

function createStripes(hexes, stripeWidth) {
  return createRgbaImage(240, 160, (x) => convertHexToRgb(hexes[Math.floor(x / stripeWidth) % hexes.length]));
}

test('returns the exact colors of flat areas, largest area first', () => {
  const image = createStripes(['#C0392B', '#4A7C59', '#4A7C59', '#1F3A5F', '#1F3A5F', '#1F3A5F'], 40);
  expect(extractShades(image)).toEqual([
    { hex: '#1F3A5F', areaFraction: expect.closeTo(3 / 6, 1) },
    { hex: '#4A7C59', areaFraction: expect.closeTo(2 / 6, 1) },
    { hex: '#C0392B', areaFraction: expect.closeTo(1 / 6, 1) },
  ]);
});

test('keeps the neighboring steps of a paint chip apart', () => {
  const hexes = ['#E4EBE2', '#D3DED1', '#C1D0BF', '#AFC2AD', '#9DB49B'];
  const shades = extractShades(createStripes(hexes, 48));
  expect(new Set(shades.map(({ hex }) => hex))).toEqual(new Set(hexes));
});

test('finds both colors of stripes whose period divides the sampling interval', () => {
  const image = createRgbaImage(256, 256, (x) => (x % 2 ? [200, 40, 40] : [240, 240, 240]));
  expect(extractShades(image).map(({ areaFraction }) => areaFraction)).toEqual([
    expect.closeTo(0.5, 1),
    expect.closeTo(0.5, 1),
  ]);
});

test.each(['#4A7C59', '#808080', '#C0392B', '#1F3A5F', '#E0D8C8', '#202020'])(
  'gives one shade for a plain %s object with sensor noise and uneven light',
  (hex) => {
    const image = createRgbaImage(120, 90, (x, y) =>
      convertHexToRgb(hex).map(
        (value, channel) =>
          value * (0.92 + (0.16 * x) / 120) + NOISE[((y * 120 + x) * 3 + channel) % NOISE.length],
      ),
    );
    const shades = extractShades(image);
    expect(shades).toHaveLength(1);
    expect(computeDeltaE2000(convertHexToLab(shades[0].hex), convertHexToLab(hex))).toBeLessThan(1);
  },
);

test('any image gives 1 to 6 distinct shades whose area fractions total 1, the same each time', () => {
  const colorsArbitrary = fc.array(fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(colorsArbitrary, (colors) => {
      const image = createRgbaImage(colors.length, 1, (x) => colors[x]);
      const shades = extractShades(image);
      expect(shades.length).toBeLessThanOrEqual(MAX_SHADE_COUNT);
      expect(new Set(shades.map(({ hex }) => hex)).size).toBe(shades.length);
      expect(shades.reduce((sum, { areaFraction }) => sum + areaFraction, 0)).toBeCloseTo(1, 9);
      expect(extractShades(image)).toEqual(shades);
    }),
  );
});
