import sharp from 'sharp';

import { averagePatchColor } from '../../core/capture/patch-color';
import { convertHexToLab } from '../../core/color/lab';
import { computeDeltaE2000 } from '../../core/color/lab-difference';
import { createImageFromRgba } from '../image-codec';
import { sampleCenterColor, sampleImageColor } from './sample-image-color';

/** Red is 10 times the column and green 10 times the row. Blue is 243 at (10, 10) only, which a 9x9 mean makes 3. */
const GRADIENT = {
  width: 20,
  height: 20,
  pixels: Uint8Array.from(
    Array.from({ length: 400 }, (_, index) => [
      (index % 20) * 10,
      Math.floor(index / 20) * 10,
      index === 210 ? 243 : 0,
      255,
    ]).flat(),
  ),
};

test.each([
  [{ x: 10.9, y: 6 }, '#643C03'],
  [{ x: 10, y: 5 }, '#643200'],
  [{ x: 0, y: 0 }, '#141400'],
  [{ x: 500, y: -3 }, '#AA1400'],
])('averages the 9x9 patch at %j, clipped to the image, to %s', (point, expectedHex) => {
  const image = createImageFromRgba(GRADIENT);
  expect(averagePatchColor(GRADIENT, point)).toBe(expectedHex);
  expect(sampleImageColor(image, point)).toBe(expectedHex);
  image.dispose();
});

test.each([1, 2, 6, 8])(
  'reads the center of a Display P3 frame with orientation %i in sRGB',
  async (orientation) => {
    const bytes = await sharp({ create: { width: 16, height: 16, channels: 3, background: '#F38845' } })
      .extend({ left: 72, right: 72, top: 40, bottom: 40, background: '#2F3E55' })
      .withMetadata({ orientation })
      .withIccProfile('p3')
      .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
      .toBuffer();
    expect(
      computeDeltaE2000(convertHexToLab(sampleCenterColor(bytes)), convertHexToLab('#F38845')),
    ).toBeLessThan(1);
  },
);
