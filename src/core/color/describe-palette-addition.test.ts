import { planPaletteAddition } from '../library/palette-colors';
import { describePaletteAddition } from './describe-palette-addition';
import { convertRgbToHex } from './hex';

test('one notice covers added, duplicate and overflowing colors', () => {
  const colors = Array.from({ length: 50 }, (_, index) => ({ hex: convertRgbToHex([0, 0, index]) }));
  expect(describePaletteAddition(planPaletteAddition(colors.slice(0, 47), colors.slice(46)), 'Hall')).toBe(
    'Added 1 color to “Hall”. #00002E is already in this palette. No room for 2 colors. A palette holds at most 48 colors.',
  );
});
