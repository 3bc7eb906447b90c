import { lab65, wcagLuminance } from 'culori';
import * as fc from 'fast-check';
import { convertRgbToHex } from './hex';
import {
  computeLuminance,
  convertHexToLab,
  convertLabToHex,
  convertRgbToLab,
  createLab,
  LINEAR_BY_BYTE,
} from './lab';

const channelsArbitrary = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));

test('Lab and luminance equal those of culori', () => {
  fc.assert(
    fc.property(channelsArbitrary, (channels) => {
      const hex = convertRgbToHex(channels);
      const target = createLab();
      expect(convertRgbToLab(...channels, target)).toBe(target);
      for (const axis of ['l', 'a', 'b']) expect(target[axis]).toBeCloseTo(lab65(hex)[axis], 9);
      expect(computeLuminance(...channels.map((byte) => LINEAR_BY_BYTE[byte]))).toBeCloseTo(
        wcagLuminance(hex),
        3,
      );
    }),
  );
});

test('a color survives the round trip through Lab', () => {
  fc.assert(
    fc.property(channelsArbitrary.map(convertRgbToHex), (hex) => {
      expect(convertLabToHex(convertHexToLab(hex))).toBe(hex);
    }),
  );
});

test.each([
  [{ l: 110, a: 0, b: 0 }, '#FFFFFF'],
  [{ l: -5, a: 0, b: 0 }, '#000000'],
  [{ l: 54, a: 100, b: 100 }, '#FF0000'],
])('clamps the out-of-gamut color %j to %s', (lab, expected) => {
  expect(convertLabToHex(lab)).toBe(expected);
});
