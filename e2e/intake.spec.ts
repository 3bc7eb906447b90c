import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  createPngWithHeaderSize,
  createQuadrantImage,
  LARGE_PHOTO_FIXTURE,
  measureQuadrantError,
  VALID_FIXTURES,
} from '../test/image-format-fixtures';
import { readRgba } from '../test/rgba-image-fixture';
import { getButton, tapButton, tapRadio } from './support/controls';
import { readCanvasColors, tapImage, waitForCanvas } from './support/editor';
import { CAMERA_QUADRANT_COLORS, test } from './support/fake-camera';
import { chooseGalleryFile } from './support/file-choosers';
import { getMaxChannelDifference } from './support/pixels';
import { listStoredFiles, readStoredFile } from './support/stored-files';
import { expect } from './support/test';
import { dragFinger } from './support/touch';

const EXTREME_FILE_NAMES = ['one-pixel.png', 'panorama.jpg'];

async function listStoredPhotos(page: Page) {
  return (await listStoredFiles(page, 'designs/')).filter((path) => path.endsWith('/photo.jpg'));
}

/** Waits for the editor and decodes the only stored photo, which must carry no metadata. */
async function readStoredPhoto(page: Page) {
  await waitForCanvas(page);
  await expect.poll(() => listStoredPhotos(page)).toHaveLength(1);
  const photo = sharp(await readStoredFile(page, (await listStoredPhotos(page))[0]));
  const { exif, xmp, iptc } = await photo.metadata();
  expect(exif ?? xmp ?? iptc).toBeUndefined();
  return readRgba(photo);
}

async function discardDesign(page: Page) {
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
}

test('a camera photo is cropped, rotated and stored once on a double tap', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.goto('/');
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Capture photo');
  await tapButton(page, 'Retake');
  await tapButton(page, 'Capture photo');
  const { x, y, width, height } = (await page.getByRole('img', { name: 'Crop frame' }).boundingBox())!;
  const cornerPath = [width, width / 2].map((offset) => ({ x: x + offset, y: y + height }));
  await dragFinger(page, cornerPath);
  await tapButton(page, 'Rotate');
  await getButton(page, 'Use photo').dblclick();

  const photo = await readStoredPhoto(page);
  expect([photo.width, photo.height]).toEqual([480, 320]);
  expect(
    measureQuadrantError(
      photo,
      [2, 0, 2, 0].map((index) => CAMERA_QUADRANT_COLORS[index]),
    ),
  ).toBeLessThanOrEqual(4);
});

test('a denied camera offers the gallery, and unusable files are refused with nothing stored', async ({
  page,
}) => {
  await page.goto('/');
  await tapButton(page, 'Take photo');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  const files: [string, Buffer][] = [
    ['The file is empty', Buffer.alloc(0)],
    ['isn’t a JPEG', Buffer.from('<html>Not found</html>')],
    ['Part of the file is missing', (await createQuadrantImage().jpeg().toBuffer()).subarray(0, -40)],
    ['limit of 250 megapixels', await createPngWithHeaderSize({ width: 30000, height: 30000 })],
    ['can’t read its format', await createPngWithHeaderSize({ width: 500, height: 500 })],
  ];
  for (const [reason, bytes] of files) {
    await chooseGalleryFile(page, 'photo.jpg', bytes);
    await expect(page.getByText(reason)).toBeVisible();
    await expect(page.getByText("Can't open this image.")).toBeVisible();
  }
  expect(await listStoredFiles(page, 'designs/')).toEqual([]);
});

test('every ordinary format is stored upright, in sRGB and without metadata', async ({ page }) => {
  await page.goto('/');
  for (const { fileName, createBytes, expectedSize, expectedColors, tolerance } of VALID_FIXTURES) {
    if (EXTREME_FILE_NAMES.includes(fileName)) continue;
    await chooseGalleryFile(page, fileName, await createBytes());
    await tapButton(page, 'Use photo');
    const photo = await readStoredPhoto(page);
    expect({ width: photo.width, height: photo.height }, fileName).toEqual(expectedSize);
    expect(measureQuadrantError(photo, expectedColors), fileName).toBeLessThanOrEqual(tolerance);
    await discardDesign(page);
  }
});

test('one pixel, a panorama and 108 megapixels open and can be painted', async ({ page }) => {
  await page.goto('/');
  const fixtures = [
    ...VALID_FIXTURES.filter(({ fileName }) => EXTREME_FILE_NAMES.includes(fileName)),
    LARGE_PHOTO_FIXTURE,
  ];
  for (const { fileName, createBytes, expectedSize } of fixtures) {
    await chooseGalleryFile(page, fileName, await createBytes());
    await tapButton(page, 'Use photo');
    const { width, height } = await readStoredPhoto(page);
    expect({ width, height }, fileName).toEqual(expectedSize);

    const points = [{ x: width / 4, y: height / 4 }];
    await tapImage(page, points, expectedSize);
    await tapRadio(page, 'Navy');
    const readNavyError = async () =>
      getMaxChannelDifference((await readCanvasColors(page, points, expectedSize))[0], [0x2f, 0x3e, 0x55]);
    await expect.poll(readNavyError, { message: fileName }).toBeLessThan(40);
    await discardDesign(page);
  }
});
