import sharp from 'sharp';

import type { Point } from '../../src/core/geometry/types';

/** Returns [red, green, blue] at each position of an encoded image. */
export async function readImageColors(image: Buffer | string, points: Point[]) {
  const { data, info } = await sharp(image).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return points.map(({ x, y }) => {
    const offset = (Math.floor(y) * info.width + Math.floor(x)) * 3;
    return [...data.subarray(offset, offset + 3)];
  });
}

export function getMaxChannelDifference(first: readonly number[], second: readonly number[]) {
  return Math.max(...first.map((value, channel) => Math.abs(value - second[channel])));
}

/** Counts the pixels of an encoded image that are within 4 levels of `color` in every channel. */
export async function countPixels(image: Buffer, color: readonly number[]) {
  const pixels = await sharp(image).removeAlpha().raw().toBuffer();
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (color.every((value, channel) => Math.abs(pixels[offset + channel] - value) <= 4)) pixelCount++;
  }
  return pixelCount;
}
