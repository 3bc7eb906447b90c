import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import {
  dragSlider,
  getButton,
  getNameField,
  getRadio,
  renameItem,
  tapButton,
  tapMenuAction,
  tapRadio,
  tapTab,
} from './support/controls';
import { choosePhoto, drawPolygon, openPhoto, readCanvasColors, saveNewDesign } from './support/editor';
import { chooseGalleryFile } from './support/file-choosers';
import { getMaxChannelDifference } from './support/pixels';
import { listStoredFiles } from './support/stored-files';
import { expect, test } from './support/test';

/** A horizontal line across the polygon that `drawPolygon` marks, two image pixels a step. */
const WALL_LINE = Array.from({ length: 145 }, (_, index) => ({ x: 50 + 2 * index, y: 200 }));

/** Vertical orange boards with dark gaps, a little brighter on the right. */
function createBoardsPhoto() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <pattern id="boards" width="110" height="480" patternUnits="userSpaceOnUse"><rect width="55" height="480" fill="#502808"/></pattern>
    <linearGradient id="shade"><stop stop-opacity="0.3"/><stop offset="1" stop-opacity="0"/></linearGradient>
    <rect width="640" height="480" fill="#F09030"/>
    <rect width="640" height="480" fill="url(#boards)"/>
    <rect width="640" height="480" fill="url(#shade)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

async function openTextureForm(page: Page) {
  await tapButton(page, 'Create texture');
  await chooseGalleryFile(page, 'boards.jpg', await createBoardsPhoto());
  await tapButton(page, 'Use photo');
}

async function saveTexture(page: Page, name: string) {
  await getNameField(page).fill(name);
  await tapButton(page, 'Save');
  await expect(page.getByText('Saved to My textures.')).toBeVisible();
}

function isOrange([red, , blue]: ArrayLike<number> & Iterable<number>) {
  return red - blue > 105;
}

/** Returns the mean width of the stripes along `WALL_LINE`, in steps. */
function measureStripeWidth(colors: number[][]) {
  const edgeIndices = [...colors.keys()].filter(
    (index) => index > 0 && isOrange(colors[index]) !== isOrange(colors[index - 1]),
  );
  expect(edgeIndices.length).toBeGreaterThanOrEqual(4);
  return (edgeIndices.at(-1)! - edgeIndices[0]) / (edgeIndices.length - 1);
}

async function captureOrangePixels(locator: Locator) {
  const data = await sharp(await locator.screenshot())
    .resize(200)
    .removeAlpha()
    .raw()
    .toBuffer();
  return Array.from({ length: data.length / 3 }, (_, index) =>
    data.subarray(3 * index, 3 * index + 3),
  ).filter(isOrange);
}

/** Returns the interquartile range of the boards' red level. */
async function measureBoardUnevenness(locator: Locator) {
  const levels = Uint8Array.from(await captureOrangePixels(locator), ([red]) => red).sort();
  return levels[Math.floor(levels.length * 0.75)] - levels[Math.floor(levels.length * 0.25)];
}

test('acceptance 9: a texture created from a gallery image tiles at 200 % and survives a restart', async ({
  page,
}) => {
  await page.goto('/');
  await tapTab(page, 'Textures');
  await openTextureForm(page);

  await test.step('the tiled preview follows the seamless-edge blend', async () => {
    const preview = page.getByRole('img', { name: 'Tiled preview' });
    const blendCheckbox = page.getByRole('checkbox', { name: 'Seamless-edge blend' });
    await blendCheckbox.tap();
    await expect.poll(() => measureBoardUnevenness(preview)).toBeGreaterThan(15);
    const unblendedUnevenness = await measureBoardUnevenness(preview);
    await blendCheckbox.tap();
    await expect.poll(() => measureBoardUnevenness(preview)).toBeLessThan(0.6 * unblendedUnevenness);
  });

  await tapButton(page, 'Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await tapRadio(page, 'Wood');
  await saveTexture(page, 'Oak');
  await expect(getRadio(page, 'My textures')).toBeChecked();
  await expect(getButton(page, 'Oak')).toBeVisible();
  await tapRadio(page, 'Wood');
  await expect(getButton(page, 'Lap siding')).toBeVisible();
  await expect(getButton(page, /^More actions for/)).toHaveAccessibleName('More actions for Oak');

  await tapTab(page, 'Designs');
  await choosePhoto(page);
  await drawPolygon(page);
  await tapButton(page, 'More colors');
  await tapTab(page, 'Texture');
  await tapRadio(page, 'My textures');
  await tapRadio(page, 'Oak');
  const defaultStripeWidth = measureStripeWidth(await readCanvasColors(page, WALL_LINE));
  await dragSlider(page, 'Scale', 200);
  await expect(page.getByRole('slider', { name: 'Scale' })).toHaveAttribute('aria-valuenow', '200');
  expect(measureStripeWidth(await readCanvasColors(page, WALL_LINE)) / defaultStripeWidth / 2).toBeCloseTo(
    1,
    1,
  );
  await saveNewDesign(page, 'Hall');

  await page.goto('/');
  await tapButton(page, /^Hall, edited/);
  expect(measureStripeWidth(await readCanvasColors(page, WALL_LINE)) / defaultStripeWidth / 2).toBeCloseTo(
    1,
    1,
  );
});

test('deleting a texture asks first, and reverts the walls that have it', async ({ page }) => {
  await openPhoto(page);
  const originalColors = await readCanvasColors(page, WALL_LINE);
  await drawPolygon(page);
  await tapButton(page, 'Textures');
  await tapRadio(page, 'Red brick');
  const brickColors = await readCanvasColors(
    page,
    WALL_LINE.map(({ x }) => ({ x, y: x + 50 })),
  );
  expect(brickColors.filter(([red, green]) => red - green > 25).length).toBeGreaterThan(WALL_LINE.length / 2);

  await test.step('a texture created in the editor is applied at once', async () => {
    await openTextureForm(page);
    await expect(getNameField(page)).toBeVisible();
    await tapButton(page, 'Back');
    await page
      .getByRole('dialog', { name: 'Discard this texture?' })
      .getByRole('button', { name: 'Cancel' })
      .tap();
    await saveTexture(page, 'Boards');
    await expect(getRadio(page, 'Boards')).toBeChecked();
  });
  await saveNewDesign(page, 'Hall');
  await tapButton(page, 'Done');
  await tapButton(page, 'Back');
  const designTile = getButton(page, /^Hall, edited/);
  await expect.poll(async () => (await captureOrangePixels(designTile)).length).toBeGreaterThan(1000);

  await tapTab(page, 'Textures');
  await tapRadio(page, 'My textures');
  await renameItem(page, 'Boards', 'Pine <b>');
  for (const choice of ['Cancel', 'Delete']) {
    expect(await listStoredFiles(page, 'textures/')).toHaveLength(1);
    await tapMenuAction(page, 'Pine <b>', 'Delete texture');
    await expect(page.getByRole('dialog', { name: 'Delete “Pine <b>”?' })).toContainText('used in 1 design.');
    await tapButton(page, choice);
  }
  await expect(page.getByText('No textures of your own yet')).toBeVisible();
  await expect.poll(() => listStoredFiles(page, 'textures/')).toEqual([]);

  await tapTab(page, 'Designs');
  await expect.poll(async () => (await captureOrangePixels(designTile)).length).toBe(0);
  await designTile.tap();
  const revertedColors = await readCanvasColors(page, WALL_LINE);
  expect(getMaxChannelDifference(revertedColors.flat(), originalColors.flat())).toBeLessThanOrEqual(3);
});
