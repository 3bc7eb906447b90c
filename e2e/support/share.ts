import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

/** Runs `share` and returns the file that the share sheet receives, which must be a JPEG without metadata. */
export async function receiveSharedJpeg(page: Page, share: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  const bytes = await readFile(await download.path());
  const { format, width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
  expect({ format, exif, xmp, iptc }).toEqual({ format: 'jpeg' });
  expect(Math.max(width, height)).toBeLessThanOrEqual(2048);
  return { name: download.suggestedFilename(), bytes, width, height };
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
