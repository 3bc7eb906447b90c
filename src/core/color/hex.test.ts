import * as fc from 'fast-check';

import { convertHexToRgb, convertRgbToHex, parseHexColor } from './hex';

test.each([
  ['#4A7C59', '#4A7C59'],
  [' 4a7c59\n', '#4A7C59'],
  ['#fff', '#FFFFFF'],
  ['1aB', '#11AABB'],
])('normalizes %j to %s', (text, hex) => {
  expect(parseHexColor(text)).toEqual({ isValid: true, hex });
});

test.each([
  ['#', 'Enter a hex color'],
  ['#4A7C5', 'not 5'],
  ['#4A7C59FF', 'not 8'],
  ['#4A7C5G', '“G”'],
  ['##FFF', '“#”'],
  ['4A 7C 59', 'a space'],
  ['🎨', '“🎨”'],
])('refuses %j with the reason', (text, reason) => {
  expect(parseHexColor(text)).toEqual({ isValid: false, reason: expect.stringContaining(reason) });
});

test('channels survive a round trip through hex', () => {
  fc.assert(
    fc.property(fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)), (channels) => {
      expect(convertHexToRgb(convertRgbToHex(channels))).toEqual(channels);
    }),
  );
});
