import { blurField, PIXEL_COUNT, RESOLUTION } from './field';

const BLUR_RADIUS = Math.round(RESOLUTION / 13);

/** Removes the light and dark areas of an RGB tile that are broad enough to reveal its repeat from a distance. */
export function flattenBroadTones(pixels: Uint8ClampedArray): Uint8ClampedArray {
  const result = new Uint8ClampedArray(pixels.length);
  for (let channel = 0; channel < 3; channel++) {
    const levels = new Float32Array(PIXEL_COUNT).map((_, index) => pixels[3 * index + channel]);
    const localMeans = blurField(blurField(levels, BLUR_RADIUS), BLUR_RADIUS);
    const mean = levels.reduce((sum, level) => sum + level, 0) / PIXEL_COUNT;
    for (let index = 0; index < PIXEL_COUNT; index++) {
      result[3 * index + channel] = (levels[index] * mean) / localMeans[index];
    }
  }
  return result;
}
