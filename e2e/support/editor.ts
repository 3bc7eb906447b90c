import { expect, type Page } from '@playwright/test';

import type { Point, Size } from '../../src/core/geometry/types';
import { createRoomPhoto, ROOM, ROOM_SIZE } from '../../test/room-photo';
import { tapButton, tapTab } from './controls';
import { chooseGalleryFile } from './file-choosers';
import { readImageColors } from './pixels';
import { dragFinger } from './touch';

export function getCanvas(page: Page) {
  return page.getByRole('img', { name: 'Design canvas' });
}

/** Waits until the canvas shows the result of every edit so far. */
export async function waitForCanvas(page: Page) {
  await expect(getCanvas(page)).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 });
}

/** Goes from Home, or from its open New design menu, to the editor. */
export async function choosePhoto(page: Page, photo?: Buffer) {
  await chooseGalleryFile(page, 'room.jpg', photo ?? (await createRoomPhoto()));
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

export async function dragOnImage(page: Page, points: Point[]) {
  await dragFinger(page, await locateImagePoints(page, points));
  await waitForCanvas(page);
}

export async function drawPolygon(page: Page, points = ROOM.wallCorners) {
  await tapTab(page, 'Polygon');
  await tapImage(page, points);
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

/** Saves a design for the first time. */
export async function saveNewDesign(page: Page, name?: string) {
  await tapButton(page, 'Save');
  const dialog = page.getByRole('dialog', { name: 'Name this design' });
  if (name) await dialog.getByRole('textbox').fill(name);
  await dialog.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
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

/** Returns the [red, green, blue] that the screen shows on the lit part of the room photo's wall. */
export async function readWallColor(page: Page) {
  return (await readCanvasColors(page, [ROOM.litWall]))[0];
}
