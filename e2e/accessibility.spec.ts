import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { createRoomPhoto } from '../test/room-photo';
import { expectAccessible } from './support/accessibility';
import { getButton, getNameField, getRadio, tapButton, tapRadio, tapTab } from './support/controls';
import { drawPolygon, getCanvas, waitForCanvas } from './support/editor';
import { test } from './support/fake-camera';
import { chooseCatalogFile, chooseGalleryFile } from './support/file-choosers';
import { createPalette } from './support/palettes';
import { expect } from './support/test';

type Role = Parameters<Page['getByRole']>[0];

/** Taps each control in turn, and checks the state that it leads to. */
async function tapAndCheck(page: Page, role: Role, ...names: string[]) {
  for (const name of names) {
    await page.getByRole(role, { name, exact: true }).tap();
    await expectAccessible(page, `after ${name}`);
  }
}

/** Checks the state in which `locator` is visible. */
async function waitAndCheck(locator: Locator) {
  await expect(locator).toBeVisible();
  await expectAccessible(locator.page(), `with ${locator}`);
}

test('accessibility: Home, intake, the editor’s panels and the exports have no serious axe violation', async ({
  page,
}) => {
  await page.goto('/');
  await waitAndCheck(page.getByText('No designs yet'));
  await tapAndCheck(page, 'button', 'Use a template');
  await tapButton(page, 'Back');
  await tapButton(page, 'Take photo');
  await waitAndCheck(getButton(page, 'Open settings'));
  await chooseGalleryFile(page, 'empty.jpg', Buffer.alloc(0));
  await waitAndCheck(page.getByText("Can't open this image."));
  await chooseGalleryFile(page, 'room.jpg', await createRoomPhoto());
  await waitAndCheck(getButton(page, 'Use photo'));
  await tapButton(page, 'Use photo');
  await waitForCanvas(page);
  await tapAndCheck(page, 'tab', 'Smart select', 'Polygon');

  await drawPolygon(page);
  await tapRadio(page, 'Sage');
  await tapAndCheck(page, 'tab', 'Lasso', 'Quick select', 'Eraser', 'Move/select');
  await tapAndCheck(page, 'button', 'More colors');
  await tapButton(page, 'Paint details');
  await tapAndCheck(page, 'radio', 'Catalog', 'Related', 'Picker');
  await tapTab(page, 'Texture');
  await tapAndCheck(page, 'radio', 'Red brick');
  await tapButton(page, 'Undo');
  await tapAndCheck(page, 'button', 'Light', 'Regions', 'More actions for Wall 1');
  await tapButton(page, 'Close');

  await tapAndCheck(page, 'button', 'Options', 'Save as option', 'More actions for Sage');
  await tapButton(page, 'Close');
  await tapAndCheck(page, 'button', 'Compare');
  await tapAndCheck(page, 'tab', 'Divider');
  await tapButton(page, 'Back');
  await tapAndCheck(page, 'button', 'Share', 'Share with painter', 'Sage', 'Units and coverage');
  await tapButton(page, 'Back');

  await tapAndCheck(page, 'button', 'Back', 'Save');
  await tapButton(page, 'Save');
  await waitAndCheck(getButton(page, 'New design'));
  await tapAndCheck(page, 'button', 'New design');
  await tapButton(page, 'Close');
  await tapAndCheck(page, 'button', 'More actions for Design 1', 'Delete');
});

test('accessibility: palettes, Color Capture, catalogs, textures and Settings have no serious axe violation', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await page.goto('/');
  await tapAndCheck(page, 'tab', 'Settings', 'Textures');
  await tapAndCheck(page, 'button', 'Red brick');
  await tapButton(page, 'Close');
  await tapAndCheck(page, 'button', 'Create texture');
  await chooseGalleryFile(page, 'room.jpg', await createRoomPhoto());
  await tapButton(page, 'Use photo');
  await tapAndCheck(page, 'button', 'Save');
  await getNameField(page).fill('Oak');
  await tapButton(page, 'Save');
  await waitAndCheck(getButton(page, 'More actions for Oak'));

  await tapAndCheck(page, 'tab', 'Palettes');
  await createPalette(page, 'Hall');
  await waitAndCheck(page.getByText('No colors yet'));
  await tapAndCheck(page, 'button', 'Add color');
  await tapButton(page, 'Close');
  await tapAndCheck(page, 'button', 'From camera', 'Use color');
  await tapButton(page, 'Close');
  await tapButton(page, 'Capture photo');
  await page.getByRole('group', { name: 'Shades' }).getByRole('checkbox').first().tap();
  await expectAccessible(page, 'captured shades');
  await tapButton(page, 'Add to palette');
  await waitAndCheck(page.getByRole('heading', { name: 'Hall' }));

  await tapAndCheck(page, 'button', 'Back', 'Paint catalogs');
  await chooseCatalogFile(page, 'Acme.csv', 'name,code,hex\nMoss,A1,#4A7C59\nTypo,A2,#12');
  await waitAndCheck(page.getByText('1 row skipped'));
  await tapButton(page, 'Import 1 color');
  await tapAndCheck(page, 'button', 'Acme');
  await tapAndCheck(page, 'radio', 'Moss');
});

test('accessibility: a screen-reader user paints a template through the region list', async ({ page }) => {
  const activateControl = (role: Role, name: string) =>
    page.getByRole(role, { name, exact: true }).press('Enter');
  const measureMeanBlue = async () =>
    (await sharp(await getCanvas(page).screenshot()).stats()).channels[2].mean;

  await page.goto('/');
  await activateControl('button', 'Use a template');
  await activateControl('button', 'Living room');
  await activateControl('button', 'Regions');
  await waitForCanvas(page);
  const originalMeanBlue = await measureMeanBlue();

  await activateControl('button', 'Back wall, finish: None');
  await activateControl('checkbox', 'Include Side wall in the selection');
  await activateControl('radio', 'Terracotta');
  await expect(getRadio(page, 'Terracotta')).toBeChecked();
  await expect(getButton(page, /finish: Terracotta$/)).toHaveText([/Back wall/, /Side wall/]);
  await expect.poll(measureMeanBlue).toBeLessThan(originalMeanBlue - 10);

  await activateControl('button', 'More colors');
  const opacitySlider = page.getByRole('slider', { name: 'Opacity' });
  for (const [key, expectedValue] of Object.entries({ ArrowRight: '86', PageDown: '76', End: '100' })) {
    await opacitySlider.press(key);
    await expect(opacitySlider).toHaveAttribute('aria-valuenow', expectedValue);
  }
  await activateControl('button', 'Save');
  await activateControl('textbox', 'Name');
  await expect(page.getByRole('alert')).toHaveText('Saved');
});
