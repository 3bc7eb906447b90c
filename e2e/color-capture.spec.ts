import type { Locator, Page } from '@playwright/test';

import { convertHexToRgb } from '../src/core/color/hex';
import { createQuadrantImage, QUADRANT_COLORS } from '../test/image-format-fixtures';
import { expectAlert, getButton, tapButton } from './support/controls';
import { drawPolygon, openPhoto } from './support/editor';
import { CAMERA_CENTER_COLORS, CAMERA_QUADRANT_COLORS, test } from './support/fake-camera';
import { chooseGalleryFile } from './support/file-choosers';
import { createPalette } from './support/palettes';
import { getMaxChannelDifference } from './support/pixels';
import { expect } from './support/test';
import { dragFinger } from './support/touch';

const HEX_PATTERN = /^#[0-9A-F]{6}$/;

function isNearColor(firstHex: string, secondHex: string) {
  return getMaxChannelDifference(convertHexToRgb(firstHex), convertHexToRgb(secondHex)) <= 4;
}

function getShades(page: Page) {
  return page.getByRole('group', { name: 'Shades' }).getByRole('checkbox');
}

/** Waits until the elements of `locator` show `expectedColors`, in any order, apart from `ignoredColors`. */
async function expectColors(
  locator: Locator,
  expectedColors: readonly string[],
  ignoredColors: readonly string[] = [],
) {
  const readColors = async () =>
    (await locator.allTextContents())
      .filter((hex) => !ignoredColors.some((ignoredHex) => isNearColor(hex, ignoredHex)))
      .map((hex) => expectedColors.find((expectedHex) => isNearColor(hex, expectedHex)) ?? hex)
      .sort();
  await expect.poll(readColors, { intervals: [150] }).toEqual([...expectedColors].sort());
}

test('acceptance 6: a denied camera is explained, and the gallery still gives shades', async ({ page }) => {
  await page.goto('/palettes');
  await tapButton(page, 'Color Capture');
  await expect(page.getByText('Allow the camera in Settings')).toBeVisible();
  const settingsDialog = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await tapButton(page, 'Open settings');
  await settingsDialog;

  await chooseGalleryFile(page, 'empty.jpg', Buffer.alloc(0));
  await expect(page.getByText("Can't open this image.")).toBeVisible();
  await chooseGalleryFile(
    page,
    'display-p3.png',
    await createQuadrantImage().withIccProfile('p3').png().toBuffer(),
  );
  await expectColors(getShades(page), QUADRANT_COLORS);
});

test.describe('with camera permission', () => {
  test.use({ permissions: ['camera'] });

  test('acceptance 7: saving two captured shades adds exactly two colors to a palette', async ({ page }) => {
    await page.goto('/palettes');
    await createPalette(page, 'Living room');
    await tapButton(page, 'From camera');
    for (const hex of CAMERA_CENTER_COLORS) await expectColors(page.getByText(HEX_PATTERN), [hex]);
    const stream = await page
      .locator('video')
      .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);

    await tapButton(page, 'Capture photo');
    await expectColors(getShades(page), CAMERA_QUADRANT_COLORS, CAMERA_CENTER_COLORS);
    expect(await stream.evaluate(({ active }) => active)).toBe(false);
    const shadeColors = await getShades(page).allTextContents();
    expect(shadeColors.length).toBeLessThanOrEqual(6);
    for (const index of [0, 1, 2, 1]) await getShades(page).nth(index).tap();
    await tapButton(page, 'Add to palette');

    await expect(page.getByRole('heading', { name: 'Living room' })).toBeVisible();
    // The browser's history goes back after the screen does.
    await expect(page).toHaveURL(/\/palette\//);
    await page.reload();
    await expect(page.getByText(/#[0-9A-F]{6}/)).toHaveText([shadeColors[0], shadeColors[2]]);
  });

  test('a picked point is white-balanced, named and applied to the selected region', async ({ page }) => {
    await openPhoto(page);
    await drawPolygon(page);
    await tapButton(page, 'More colors');
    await tapButton(page, 'Color Capture');
    await tapButton(page, 'Capture photo');
    const box = (await page.getByRole('img', { name: 'Captured photo' }).boundingBox())!;
    const [green, white] = [-80, 80].map((offset) => ({
      x: box.x + box.width / 2 + offset,
      y: box.y + box.height / 2 + 60,
    }));
    const pickedColor = page.getByRole('checkbox', { name: 'Picked color' });
    await dragFinger(page, [green, white], () => expectColors(pickedColor, [CAMERA_QUADRANT_COLORS[3]]));
    await expect(pickedColor).toBeChecked();

    await page.getByRole('checkbox', { name: 'White balance' }).tap();
    await page.touchscreen.tap(green.x, green.y - 120);
    await expectAlert(page, 'too dark or too colorful');
    await page.touchscreen.tap(white.x, white.y);
    await expect(pickedColor).toHaveText(/^#(..)\1\1$/);
    await expect(getShades(page).filter({ hasText: /^#(..)\1\1$/ })).toHaveCount(2);

    const balancedHex = (await pickedColor.textContent())!;
    await tapButton(page, 'Paint details');
    await page.getByRole('textbox', { name: 'Color name' }).fill('Chalk');
    await tapButton(page, 'Apply to region');
    await expect(page.getByRole('textbox', { name: 'Hex color' })).toHaveValue(balancedHex);
    await expect(page.getByText('Chalk', { exact: true }).first()).toBeVisible();
    await expect(getButton(page, 'Apply to region')).toHaveCount(0);
  });
});
