import * as fc from 'fast-check';

import { convertRgbToHex } from './hex';
import { convertHexToLab } from './lab';
import { computeDeltaE2000 } from './lab-difference';
import { convertHexToOklch } from './oklch';
import {
  listLightnessSteps,
  suggestAccentColors,
  suggestColorsFromPhoto,
  suggestTrimColors,
} from './related-colors';

const hexArbitrary = fc.oneof(
  fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)).map(convertRgbToHex),
  fc.nat(255).map((level) => convertRgbToHex([level, level, level])),
);

test('the seven steps include the color and get strictly darker', () => {
  fc.assert(
    fc.property(hexArbitrary, (hex) => {
      const steps = listLightnessSteps(hex);
      expect(steps).toHaveLength(7);
      expect(steps).toContain(hex);
      const lightnesses = steps.map((step) => convertHexToOklch(step).lightness);
      lightnesses.slice(1).forEach((lightness, index) => expect(lightness).toBeLessThan(lightnesses[index]));
    }),
  );
});

test('accents are muted and clearly differ from the color, and trims are nearly neutral', () => {
  fc.assert(
    fc.property(hexArbitrary, (hex) => {
      for (const accent of suggestAccentColors(hex)) {
        expect(convertHexToOklch(accent).chroma).toBeLessThan(0.105);
        expect(computeDeltaE2000(convertHexToLab(accent), convertHexToLab(hex))).toBeGreaterThan(10);
      }
      for (const trim of suggestTrimColors(hex).map(convertHexToOklch))
        expect(trim.chroma).toBeLessThan(0.02);
    }),
  );
});

test('photo suggestions start with the hue of the most colorful shade', () => {
  const [firstSuggestion] = suggestColorsFromPhoto(['#8A8580', '#1F6F8B']);
  expect(Math.abs(convertHexToOklch(firstSuggestion).hue - convertHexToOklch('#1F6F8B').hue)).toBeLessThan(4);
  expect(suggestColorsFromPhoto([])).toEqual([]);
});
