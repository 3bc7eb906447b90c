import type { Page } from '@playwright/test';

import { expectAlert, getNameField, tapButton, tapMenuAction, tapRadio } from './support/controls';
import { createPalette } from './support/palettes';
import { expect, test } from './support/test';
import { dragFinger } from './support/touch';

async function addHexColor(page: Page, hex: string) {
  await tapButton(page, 'Add color');
  await page.getByLabel('Hex color').fill(hex);
  await tapButton(page, 'Add to palette');
}

async function expectPaletteColors(page: Page, details: string[]) {
  await expect(page.getByRole('button').getByText(/#[0-9A-F]{6}$/)).toHaveText(details);
}

test('acceptance 8: adding #fff to a palette with #FFFFFF shows a duplicate notice', async ({ page }) => {
  await page.goto('/palettes');
  await createPalette(page, 'Living room');
  await addHexColor(page, '#FFFFFF');
  await expectPaletteColors(page, ['#FFFFFF']);

  await addHexColor(page, '#fff');
  await expectAlert(page, '#FFFFFF is already in this palette.');
  await tapButton(page, 'Close');
  await expect(page.getByText('1 color', { exact: true }).filter({ visible: true })).toBeVisible();
  await page.reload();
  await expectPaletteColors(page, ['#FFFFFF']);
});

test('palettes: add by hex, picker and catalog, edit, reorder, rename and delete', async ({ page }) => {
  await page.goto('/palettes');
  await createPalette(page, 'Hall');
  const hexField = page.getByLabel('Hex color');

  await test.step('a refused hex keeps the brand, name and code', async () => {
    await tapButton(page, 'Add color');
    await hexField.fill('#4A7C5');
    await page.getByLabel('Brand').fill('Acme');
    await page.getByLabel('Color name').fill('Moss');
    await page.getByLabel('Code').fill('A-12');
    await tapButton(page, 'Add to palette');
    await expectAlert(page, 'not 5');
    await hexField.fill(' 4a7c59');
    await tapButton(page, 'Add to palette');
    await expectPaletteColors(page, ['Acme · A-12 · #4A7C59']);
  });

  await test.step('RGB fields and the picker edit the same color', async () => {
    await tapButton(page, 'Add color');
    await tapRadio(page, 'Picker');
    for (const [name, value] of Object.entries({ Red: '200', Green: '100', Blue: '256' })) {
      await page.getByRole('textbox', { name }).fill(value);
    }
    await page.keyboard.press('Enter');
    await expectAlert(page, 'from 0 to 255');
    await page.getByRole('textbox', { name: 'Blue' }).fill('50');
    await page.keyboard.press('Enter');
    await expect(hexField).toHaveValue('#C86432');
    const track = (await page.getByRole('slider', { name: 'Saturation' }).boundingBox())!;
    await dragFinger(
      page,
      [track.width / 2, 0].map((offset) => ({ x: track.x + offset, y: track.y + track.height / 2 })),
    );
    await expect(hexField).toHaveValue('#C8C8C8');
    await tapButton(page, 'Add to palette');
  });

  await test.step('a catalog color keeps its name and takes a code', async () => {
    await tapButton(page, 'Add color');
    await tapRadio(page, 'Catalog');
    await page.getByLabel('Search colors').fill('navy');
    await tapRadio(page, 'Navy');
    await tapButton(page, 'Add to palette');
    await tapButton(page, 'Navy');
    await page.getByLabel('Code').fill('N-1');
    await tapButton(page, 'Save');
    await expectPaletteColors(page, ['Acme · A-12 · #4A7C59', '#C8C8C8', 'N-1 · #2F3E55']);
  });

  await test.step('both ways to reorder persist', async () => {
    const handles = await Promise.all(
      ['Drag Moss', 'Drag Navy'].map((label) => page.getByLabel(label).boundingBox()),
    );
    await dragFinger(
      page,
      handles.map((box) => ({ x: box!.x + box!.width / 2, y: box!.y + box!.height / 2 })),
    );
    await expectPaletteColors(page, ['#C8C8C8', 'N-1 · #2F3E55', 'Acme · A-12 · #4A7C59']);
    await tapMenuAction(page, 'Moss', 'Move up');
    await tapMenuAction(page, 'Light gray', 'Delete color');
    await expectPaletteColors(page, ['Acme · A-12 · #4A7C59', 'N-1 · #2F3E55']);
    await page.goto('/palettes');
    await tapButton(page, 'Hall');
    await expectPaletteColors(page, ['Acme · A-12 · #4A7C59', 'N-1 · #2F3E55']);
  });

  await tapMenuAction(page, 'Hall', 'Rename');
  await getNameField(page).fill('Stairs / 🏠');
  await page.keyboard.press('Enter');
  await tapMenuAction(page, 'Stairs / 🏠', 'Delete palette');
  await tapButton(page, 'Delete');
  await expect(page.getByText('No palettes yet')).toBeVisible();
});
