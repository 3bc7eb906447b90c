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
