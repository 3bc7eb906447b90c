import { differenceCie76, differenceCiede2000 } from 'culori';
import * as fc from 'fast-check';
import { convertRgbToLab } from './lab';
import { computeDeltaE2000, computeDeltaE76 } from './lab-difference';

// From table I of Sharma, Wu and Dalal (2005): blues, a neutral, both sides of the hue discontinuity, darks.
test.each([
  [1, { l: 50, a: 2.6772, b: -79.7751 }, { l: 50, a: 0, b: -82.7485 }, 2.0425],
  [7, { l: 50, a: 0, b: 0 }, { l: 50, a: -1, b: 2 }, 2.3669],
  [9, { l: 50, a: 2.49, b: -0.001 }, { l: 50, a: -2.49, b: 0.0009 }, 7.1792],
  [11, { l: 50, a: 2.49, b: -0.001 }, { l: 50, a: -2.49, b: 0.0011 }, 7.2195],
  [13, { l: 50, a: -0.001, b: 2.49 }, { l: 50, a: 0.0009, b: -2.49 }, 4.8045],
  [15, { l: 50, a: -0.001, b: 2.49 }, { l: 50, a: 0.0011, b: -2.49 }, 4.7461],
  [17, { l: 50, a: 2.5, b: 0 }, { l: 73, a: 25, b: -18 }, 27.1492],
  [25, { l: 60.2574, a: -34.0099, b: 36.2677 }, { l: 60.4626, a: -34.1751, b: 39.4387 }, 1.2644],
  [34, { l: 2.0776, a: 0.0795, b: -1.135 }, { l: 0.9033, a: -0.0636, b: -0.5514 }, 0.9082],
])('CIEDE2000 of published pair %i', (_, first, second, expected) => {
  expect(computeDeltaE2000(first, second)).toBeCloseTo(expected, 4);
  expect(computeDeltaE2000(second, first)).toBeCloseTo(expected, 4);
});

test('both differences equal those of culori', () => {
  const labArbitrary = fc
    .tuple(fc.nat(255), fc.nat(255), fc.nat(255))
    .map((channels) => ({ mode: 'lab65', ...convertRgbToLab(...channels) }));
  fc.assert(
    fc.property(labArbitrary, labArbitrary, (first, second) => {
      expect(computeDeltaE76(first, second)).toBeCloseTo(differenceCie76()(first, second), 9);
      expect(computeDeltaE2000(first, second)).toBeCloseTo(differenceCiede2000()(first, second), 3);
    }),
    { numRuns: 1000 },
  );
});
