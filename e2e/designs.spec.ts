import type { Page } from '@playwright/test';

import { ROOM } from '../test/room-photo';
import { getButton, tapButton, tapDialogButton, tapMenuAction, tapRadio, tapTab } from './support/controls';
import { drawPolygon, getCanvas, openPhoto, readWallColor, saveNewDesign, tapImage } from './support/editor';
import { getMaxChannelDifference, readImageColors } from './support/pixels';
import { listStoredFiles, readStoredFile, writeStoredFiles } from './support/stored-files';
import { expect, test } from './support/test';
import { sendTouchFrames } from './support/touch';

async function tapColor(page: Page, name: string) {
  await tapRadio(page, name);
  return readWallColor(page);
}

/** Paints the room's wall through a mask file, and returns its color on screen. */
async function paintRoom(page: Page) {
  await openPhoto(page);
  await tapTab(page, 'Quick select');
  await tapImage(page, [ROOM.litWall]);
  return tapColor(page, 'Navy');
}

test('acceptance 11: a confirmed Delete removes the design and its files', async ({ page }) => {
  const painted = await paintRoom(page);
  await saveNewDesign(page);
  await tapButton(page, 'Back');
  const imagePaths = (await listStoredFiles(page, 'designs/')).filter((path) => /\.(jpg|png)$/.test(path));
  expect(imagePaths).toHaveLength(3);
  const thumbnail = await readStoredFile(
    page,
    imagePaths.find((path) => path.includes('thumbnail'))!,
  );
  expect(
    getMaxChannelDifference((await readImageColors(thumbnail, [ROOM.litWall]))[0], painted),
  ).toBeLessThan(5);

  const tile = (await getButton(page, /^Design 1, edited/).boundingBox())!;
  await sendTouchFrames(page, [[{ x: tile.x + 50, y: tile.y + 50 }]], () =>
    getButton(page, 'Delete').waitFor(),
  );
  await tapButton(page, 'Delete');
  await tapDialogButton(page, 'Delete');

  await expect(page.getByText('No designs yet')).toBeVisible();
  await expect.poll(() => listStoredFiles(page, 'designs/')).toEqual([]);
});

test('a duplicate is renamed as typed, and opens after its original is damaged and deleted', async ({
  page,
}) => {
  const name = '🏡 غرفة / Hall';
  const painted = await paintRoom(page);
  await saveNewDesign(page);
  await tapButton(page, 'Back');
  const photoPath = (await listStoredFiles(page, 'designs/')).find(
    (path) => /\.jpg$/.test(path) && !path.includes('thumbnail'),
  )!;
  await tapMenuAction(page, 'Design 1', 'Duplicate');
  await getButton(page, 'More actions for Design 1 copy').waitFor();
  await page.reload();
  await tapMenuAction(page, 'Design 1 copy', 'Rename');
  await page.getByRole('textbox').fill('  ');
  await tapDialogButton(page, 'Rename');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByRole('textbox').fill(name);
  await tapDialogButton(page, 'Rename');
  await expect(getButton(page, /, edited /)).toContainText([name, 'Design 1']);

  await writeStoredFiles(page, [[photoPath, (await readStoredFile(page, photoPath)).fill(7)]]);
  await page.reload();
  await tapButton(page, /^Design 1, edited/);
  await expect(page.getByText('Can’t open this design')).toBeVisible();
  await tapButton(page, 'Back to designs');
  await tapMenuAction(page, 'Design 1', 'Delete');
  await tapDialogButton(page, 'Delete');
  await expect(getButton(page, /, edited /)).toHaveCount(1);
  await tapButton(page, /Hall, edited/);
  expect(await readWallColor(page)).toEqual(painted);
});

test('Back asks Save, Discard or Cancel, and a failed save keeps the changes', async ({ page }) => {
  await openPhoto(page);
  await drawPolygon(page);
  const saved = await tapColor(page, 'Navy');
  await tapButton(page, 'Back');
  await tapDialogButton(page, 'Cancel');

  const restoreWrites = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    navigator.storage.estimate = async () => ({ quota: 10e6, usage: 0 });
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => Object.assign(IDBObjectStore.prototype, { put });
  });
  await tapButton(page, 'Back');
  await tapDialogButton(page, 'Save');
  await tapDialogButton(page, 'Save');
  await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
  await expect(getCanvas(page)).toBeVisible();

  await restoreWrites.evaluate((restore) => void restore());
  await tapButton(page, 'Back');
  await tapDialogButton(page, 'Save');
  await tapDialogButton(page, 'Save');
  await expect(page.getByText(/^Saved. Storage is almost full/)).toBeVisible();
  await expect(page).toHaveURL('/');
  await page.reload();
  await tapButton(page, /^Design 1, edited/);
  await tapImage(page, [ROOM.litWall]);
  expect(await tapColor(page, 'Sage')).not.toEqual(saved);
  await tapButton(page, 'Back');
  await tapDialogButton(page, 'Discard');
  await tapButton(page, /^Design 1, edited/);
  expect(await readWallColor(page)).toEqual(saved);
});

test('the next launch offers to continue a never-saved design, and a double tap saves it once', async ({
  page,
}) => {
  const painted = await paintRoom(page);
  await expect(async () => {
    const drafts = await Promise.all(
      (await listStoredFiles(page, 'drafts/')).map((path) => readStoredFile(page, path)),
    );
    expect(drafts.join()).toContain('Navy');
  }).toPass();
  await page.reload();
  await tapButton(page, 'Continue');
  expect(await readWallColor(page)).toEqual(painted);

  await getButton(page, 'Save').dblclick();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).dblclick();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getButton(page, /, edited /)).toHaveCount(1);
  await expect(getButton(page, 'Continue')).toBeHidden();
});
