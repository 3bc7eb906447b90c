import type { Page } from '@playwright/test';

import { convertHexToRgb } from '../src/core/color/hex';
import type { Point } from '../src/core/geometry/types';
import { ROOM, ROOM_SIZE } from '../test/room-photo';
import { getButton, renameItem, tapButton, tapMenuAction, tapRadio, tapTab } from './support/controls';
import { choosePhoto, drawPolygon, readWallColor, saveNewDesign } from './support/editor';
import { chooseCatalogFile } from './support/file-choosers';
import { countPixels, getMaxChannelDifference, readImageColors } from './support/pixels';
import { receiveSharedJpeg } from './support/share';
import { expect, test } from './support/test';
import { dragFinger, pinchFingers } from './support/touch';

const OPTION_NAMES = ['Navy', 'Terracotta', 'Moss'];
const NOTE = 'Protect the floor 🙂\n保护地板\nيرجى تغطية الأرضية\nנא לכסות';

test.use({ locale: 'de-DE' });

/** Converts a position in the room photo to the page, in the picture named `name`. */
async function locatePoint(page: Page, name: string, { x, y }: Point) {
  const box = (await page.getByRole('img', { name, exact: true }).boundingBox())!;
  return { x: box.x + (x / ROOM_SIZE.width) * box.width, y: box.y + (y / ROOM_SIZE.height) * box.height };
}

async function expectPictureColors(page: Page, point: Point, colorByName: Record<string, number[]>) {
  const points = await Promise.all(Object.keys(colorByName).map((name) => locatePoint(page, name, point)));
  await expect
    .poll(async () => {
      const colors = await readImageColors(await page.screenshot({ scale: 'css' }), points);
      return getMaxChannelDifference(colors.flat(), Object.values(colorByName).flat());
    })
    .toBeLessThanOrEqual(3);
}

async function importCatalog(page: Page) {
  await page.goto('/catalogs');
  await chooseCatalogFile(page, 'Acme.csv', 'Name;Code;Hex\nMoss;AC 7008;#4A7C59\n');
  await page.getByLabel('Brand').fill('Acme');
  await tapButton(page, 'Import 1 color');
  await tapButton(page, 'Back');
}

async function openPainterSheet(page: Page) {
  await tapButton(page, 'Share');
  await tapButton(page, 'Share with painter');
  await tapButton(page, 'Moss');
}

test('compare and export: three options, a catalog color and the painter’s sheet survive a reload', async ({
  page,
}) => {
  const readWall = () => readWallColor(page);
  const wallColors: Record<string, number[]> = {};

  await test.step('save three options', async () => {
    await importCatalog(page);
    await choosePhoto(page);
    wallColors.Original = await readWall();
    await drawPolygon(page);
    await tapButton(page, 'Options');
    for (const name of OPTION_NAMES.slice(0, 2)) {
      await tapRadio(page, name);
      await tapButton(page, 'Save as option');
      wallColors[name] = await readWall();
    }
    await tapButton(page, 'More colors');
    await tapRadio(page, 'Catalog');
    await page.getByLabel('Search colors').fill('ac7008');
    await tapRadio(page, 'Moss');
    await tapButton(page, 'Done');
    await tapButton(page, 'Save as option');
    wallColors.Moss = await readWall();
    expect(new Set(Object.values(wallColors).map(String)).size).toBe(4);

    await tapButton(page, 'Apply Navy');
    await expect.poll(readWall).toEqual(wallColors.Navy);
    await tapButton(page, 'Undo');
    await expect.poll(readWall).toEqual(wallColors.Moss);
  });

  await test.step('compare and share them', async () => {
    await tapButton(page, 'Compare');
    await expectPictureColors(page, ROOM.litWall, wallColors);
    const comparison = await receiveSharedJpeg(page, () => tapButton(page, 'Share'));
    for (const color of Object.values(wallColors))
      expect(await countPixels(comparison.bytes, color)).toBeGreaterThan(50_000);

    await tapTab(page, 'Divider');
    await page.getByRole('radiogroup', { name: 'Left' }).getByRole('radio', { name: 'Navy' }).tap();
    const pairName = 'Navy beside Moss';
    await expectPictureColors(page, ROOM.litWall, { [pairName]: wallColors.Navy });
    await dragFinger(
      page,
      await Promise.all([300, 150].map((x) => locatePoint(page, pairName, { x, y: 400 }))),
    );
    await expectPictureColors(page, ROOM.litWall, { [pairName]: wallColors.Moss });
    const divider = page.getByRole('slider', { name: 'Divider' });
    await divider.press('ArrowRight');
    await expect(divider).toHaveAttribute('aria-valuenow', '35');

    // Zooming into the wall of one picture pushes the floor out of all four.
    await tapTab(page, 'Side by side');
    await pinchFingers(page, await locatePoint(page, 'Navy', { x: 250, y: 150 }), 20, 140);
    await expectPictureColors(page, ROOM.floor, wallColors);
    await tapButton(page, 'Back');
  });

  const sheet = await test.step('fill in and share the sheet', async () => {
    await openPainterSheet(page);
    await expect(page.getByLabel('Code')).toHaveValue('AC 7008');
    await tapRadio(page, 'Satin');
    await page.getByLabel('Width (m)').fill('450');
    await page.getByLabel('Height (m)').fill('2.8');
    await expect(page.getByText('Enter 0,05 to 60 m.')).toBeVisible();
    await tapButton(page, 'Back');
    await tapButton(page, 'Keep editing');
    await page.getByLabel('Width (m)').fill('4,5');
    await page.getByLabel('Doors').fill('1');
    await page.getByLabel('Note for the painter').fill(NOTE);
    await expect(getButton(page, 'Moss')).toContainText('Satin · 2 coats · Buy 1 × 2,5 L');
    // As on a phone, a dispatched click leaves the focus in the field.
    const jpeg = await receiveSharedJpeg(page, () => getButton(page, 'Share').dispatchEvent('click'));
    expect(await countPixels(jpeg.bytes, convertHexToRgb('#4A7C59'))).toBeGreaterThan(5000);
    expect(await countPixels(jpeg.bytes, wallColors.Moss)).toBeGreaterThan(100_000);
    return jpeg;
  });

  await test.step('reload', async () => {
    await page.getByLabel('Windows').fill('2');
    await getButton(page, 'Back').dispatchEvent('click');
    await renameItem(page, 'Navy', 'Evening');
    await saveNewDesign(page);

    await page.goto('/');
    await tapButton(page, 'More actions for Design 1');
    await openPainterSheet(page);
    await expect(page.getByLabel('Note for the painter')).toHaveValue(NOTE);
    await expect(page.getByLabel('Windows')).toHaveValue('2');
    await page.getByLabel('Windows').clear();
    const reloadedSheet = await receiveSharedJpeg(page, () => tapButton(page, 'Share'));
    expect(reloadedSheet.bytes.equals(sheet.bytes)).toBe(true);

    await tapButton(page, 'Back');
    await tapButton(page, 'Options');
    await expect(getButton(page, /^Apply /)).toHaveText(['Evening', ...OPTION_NAMES.slice(1)]);
    await tapButton(page, 'Apply Evening');
    await expect.poll(readWall).toEqual(wallColors.Navy);
    await tapMenuAction(page, 'Terracotta', 'Delete option');
    await expect(getButton(page, /^Apply /)).toHaveText(['Evening', 'Moss']);
  });
});
