import * as fc from 'fast-check';

import { EMPTY_CONTENT } from '../design/defaults';
import { chooseCans, computeLiters, computeNetArea } from './quantity';
import { LITERS_PER_GALLON, type UnitSystem } from './units';

const BRIEF = EMPTY_CONTENT.painterBrief;

function computeCanVolume(liters: number, unitSystem: UnitSystem) {
  return chooseCans(liters, unitSystem).reduce((sum, can) => sum + can.count * can.liters, 0);
}

test('liters = net area × coats ÷ coverage × 1.1', () => {
  const measurement = { widthMeters: 5, heightMeters: 3, doorCount: 1, windowCount: 1 };
  expect(computeNetArea(measurement, BRIEF)).toBeCloseTo(12);
  expect(computeNetArea({ ...measurement, heightMeters: 0 }, BRIEF)).toBeNull();
  expect(computeLiters(12, 2, BRIEF)).toBeCloseTo(2.64);
  expect(computeLiters(12, 2, { ...BRIEF, location: 'exterior' })).toBeCloseTo(4.4);
  expect(
    computeLiters(12, 3, { ...BRIEF, location: 'exterior', coverageSquareMetersPerLiter: 12 }),
  ).toBeCloseTo(3.3);
});

test.each([
  [0.01, 'metric', '1 × 1 L'],
  [2.64, 'metric', '1 × 2.5 L, 1 × 1 L'],
  [3.9, 'metric', '1 × 5 L'],
  [50 * 1.1, 'metric', '5 × 10 L, 1 × 5 L'],
  [0.4 * LITERS_PER_GALLON, 'us', '2 × 1 qt'],
  [0.6 * LITERS_PER_GALLON, 'us', '1 × 1 gal'],
  [4.1 * LITERS_PER_GALLON, 'us', '1 × 5 gal'],
  [6.2 * LITERS_PER_GALLON, 'us', '1 × 5 gal, 1 × 1 gal, 1 × 1 qt'],
] as const)('%d liters in %s cans are %s', (liters, unitSystem, expected) => {
  expect(
    chooseCans(liters, unitSystem)
      .map(({ count, label }) => `${count} × ${label}`)
      .join(', '),
  ).toBe(expected);
});

test('cans hold the quantity with less than 2.5 liters or a gallon left, and more paint never means fewer liters', () => {
  const litersArbitrary = fc.integer({ min: 1, max: 20_000 }).map((centiliters) => centiliters / 100);
  fc.assert(
    fc.property(litersArbitrary, fc.constantFrom<UnitSystem>('metric', 'us'), (liters, unitSystem) => {
      const volume = computeCanVolume(liters, unitSystem);
      expect(volume).toBeGreaterThanOrEqual(liters);
      expect(volume - liters).toBeLessThan(unitSystem === 'us' ? LITERS_PER_GALLON : 2.5);
      expect(computeCanVolume(liters + 0.1, unitSystem)).toBeGreaterThanOrEqual(volume);
    }),
    { numRuns: 500 },
  );
});
