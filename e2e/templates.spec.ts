import type { Page } from '@playwright/test';

import { getButton, tapButton, tapTab } from './support/controls';
import { enterHexColor, readCanvasColors, saveNewDesign, tapImage, waitForCanvas } from './support/editor';
import { getMaxChannelDifference } from './support/pixels';
import { expect, test } from './support/test';

const INTERIOR_NAMES = ['Living room', 'Bedroom', 'Kitchen', 'Bathroom'];
const EXTERIOR_NAMES = ['Two-story house', 'Modern house', 'Cottage', 'Townhouse'];
const TEMPLATE_SIZE = { width: 1200, height: 1600 };
/** Positions in two-story-house.jpg. */
const HOUSE = {
  frontSiding: { x: 820, y: 700 },
  sideSiding: { x: 1030, y: 950 },
  sky: { x: 1000, y: 300 },
  lawn: { x: 600, y: 1500 },
};

async function expectTemplates(page: Page, names: string[]) {
  await expect(getButton(page, new RegExp([...INTERIOR_NAMES, ...EXTERIOR_NAMES].join('|')))).toHaveText(
    names.map((name) => new RegExp(`^${name}`)),
  );
}

test('acceptance 1: a fresh install shows the empty state, three start buttons and no designs', async ({
  page,
}) => {
  await page.goto('/');

  await expect(page.getByText('No designs yet')).toBeVisible();
  for (const name of ['Take photo', 'Choose from gallery', 'Use a template']) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  }
  await expect(getButton(page, /, edited /)).toHaveCount(0);
});

test('acceptance 10: an exterior template opens with regions, and a tapped one takes a color', async ({
  page,
}) => {
  await page.goto('/');
  await tapButton(page, 'Use a template');
  await expectTemplates(page, [...INTERIOR_NAMES, ...EXTERIOR_NAMES]);
  await tapTab(page, 'Interior');
  await expectTemplates(page, INTERIOR_NAMES);
  await tapTab(page, 'Exterior');
  await expectTemplates(page, EXTERIOR_NAMES);

  await tapButton(page, 'Two-story house');
  await expect(page.getByRole('tab', { name: 'Move/select' })).toHaveAttribute('aria-selected', 'true');
  const readColors = () => readCanvasColors(page, Object.values(HOUSE), TEMPLATE_SIZE);
  const [, ...originalSurroundings] = await readColors();
  await tapImage(page, [HOUSE.frontSiding], TEMPLATE_SIZE);
  await enterHexColor(page, '#4A7C59');

  const [frontSiding, ...surroundings] = await readColors();
  expect(getMaxChannelDifference(frontSiding, [0x4a, 0x7c, 0x59])).toBeLessThan(20);
  expect(surroundings).toEqual(originalSurroundings);
  await tapButton(page, 'Regions');
  await expect(getButton(page, /, finish: /)).toHaveCount(6);
  await expect(getButton(page, /, finish: None/)).toHaveCount(5);
});

test("a saved design reopens without its template's files", async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Use a template');
  const templateRequest = page.waitForRequest(/two-story-house-trim/);
  await tapButton(page, 'Two-story house');
  await templateRequest;
  await waitForCanvas(page);
  await tapImage(page, [HOUSE.frontSiding], TEMPLATE_SIZE);
  await enterHexColor(page, '#27364F');
  const readSidingColor = async () => (await readCanvasColors(page, [HOUSE.frontSiding], TEMPLATE_SIZE))[0];
  const paintedColor = await readSidingColor();
  expect(Math.max(...paintedColor)).toBeLessThan(128);
  await saveNewDesign(page, 'Navy house');

  await page.route(/two-story-house/, (route) => route.abort());
  await page.goto('/');
  await tapButton(page, /^Navy house, edited /);

  expect(await readSidingColor()).toEqual(paintedColor);
});
