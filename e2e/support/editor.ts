import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import type { Point, Size } from '../../src/core/geometry/types';
import { createRoomPhoto, ROOM, ROOM_SIZE } from './room-photo';
import { dragFinger } from './touch';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).tap();
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

/** Also chooses a tool in the editor. */
export function tapTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).tap();
}

export function getCanvas(page: Page) {
  return page.getByRole('img', { name: 'Design canvas' });
}

/** Waits until the canvas shows the result of every edit so far. */
export async function waitForCanvas(page: Page) {
  await expect(getCanvas(page)).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 });
}

/** Goes from Home, or from its open New design menu, to the editor. */
export async function choosePhoto(page: Page, photo?: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from gallery');
  await (
    await fileChooser
  ).setFiles({ name: 'room.jpg', mimeType: 'image/jpeg', buffer: photo ?? (await createRoomPhoto()) });
  await tapButton(page, 'Use photo');
  await waitForCanvas(page);
}

/** Launches the app and opens `photo`, by default the room photo, in the editor. */
export async function openPhoto(page: Page, photo?: Buffer) {
  await page.goto('/');
  await choosePhoto(page, photo);
}

/** Converts image positions to page positions, for a canvas that is not zoomed. */
export async function locateImagePoints(page: Page, points: Point[], imageSize: Size = ROOM_SIZE) {
  const box = (await getCanvas(page).boundingBox())!;
  const scale = Math.min(box.width / imageSize.width, box.height / imageSize.height);
  return points.map(({ x, y }) => ({
    x: box.x + box.width / 2 + (x - imageSize.width / 2) * scale,
    y: box.y + box.height / 2 + (y - imageSize.height / 2) * scale,
  }));
}

export async function tapImage(page: Page, points: Point[], imageSize?: Size) {
  for (const { x, y } of await locateImagePoints(page, points, imageSize)) await page.touchscreen.tap(x, y);
  await waitForCanvas(page);
}

export async function dragOnImage(page: Page, points: Point[], imageSize?: Size) {
  await dragFinger(page, await locateImagePoints(page, points, imageSize));
  await waitForCanvas(page);
}

export async function drawPolygon(page: Page, points = ROOM.wallCorners, imageSize?: Size) {
  await tapTab(page, 'Polygon');
  await tapImage(page, points, imageSize);
  await tapButton(page, 'Done');
}

/** Paints the selection through the finish sheet, and closes the sheet. */
export async function enterHexColor(page: Page, hex: string) {
  await tapButton(page, 'More colors');
  const field = page.getByRole('textbox', { name: 'Hex color' });
  await field.fill(hex);
  await field.press('Enter');
  await tapButton(page, 'Done');
  await waitForCanvas(page);
}

export async function dragSlider(
  page: Page,
  name: string,
  value: number,
  beforeRelease?: () => Promise<unknown>,
) {
  const slider = page.getByRole('slider', { name });
  await slider.scrollIntoViewIfNeeded();
  const box = (await slider.boundingBox())!;
  const [minimum, maximum, current] = await Promise.all(
    ['min', 'max', 'now'].map(async (suffix) => Number(await slider.getAttribute(`aria-value${suffix}`))),
  );
  const thumbSize = 20;
  const path = [current, value].map((position) => ({
    x: box.x + thumbSize / 2 + ((box.width - thumbSize) * (position - minimum)) / (maximum - minimum),
    y: box.y + box.height / 2,
  }));
  await dragFinger(page, path, beforeRelease);
}

/** Saves a design for the first time. */
export async function saveNewDesign(page: Page, name?: string) {
  await tapButton(page, 'Save');
  const dialog = page.getByRole('dialog', { name: 'Name this design' });
  if (name) await dialog.getByRole('textbox').fill(name);
  await dialog.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

/** Returns [red, green, blue] at each position of an encoded image. */
export async function readImageColors(image: Buffer | string, points: Point[]) {
  const { data, info } = await sharp(image).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return points.map(({ x, y }) => {
    const offset = (Math.floor(y) * info.width + Math.floor(x)) * 3;
    return [...data.subarray(offset, offset + 3)];
  });
}

/** Returns the [red, green, blue] that the screen shows at each image position. */
export async function readCanvasColors(page: Page, points: Point[], imageSize?: Size) {
  await waitForCanvas(page);
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      ),
  );
  return readImageColors(
    await page.screenshot({ scale: 'css' }),
    await locateImagePoints(page, points, imageSize),
  );
}

export function getMaxChannelDifference(first: number[], second: number[]) {
  return Math.max(...first.map((value, channel) => Math.abs(value - second[channel])));
}
