import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { createPopulatedLibrary } from '../test/library-fixtures';
import { getButton, tapButton, tapTab } from './support/controls';
import { chooseFile } from './support/file-choosers';
import { listStoredFiles, readStoredFile, writeStoredFiles } from './support/stored-files';
import { expect, test } from './support/test';

function restoreFile(page: Page, buffer: Buffer) {
  return chooseFile(page, 'Restore', { name: 'backup.zip', mimeType: 'application/zip', buffer });
}

async function dismissDialog(page: Page, name: string, expectedText: string) {
  await expect(page.getByRole('dialog', { name })).toContainText(expectedText);
  await tapButton(page, 'OK');
}

test('settings: a backup restores everything after the whole store is damaged', async ({ page }) => {
  await page.goto('/settings');
  await tapButton(page, 'Back up');
  await expect(page.getByText('Nothing to back up yet.')).toBeVisible();
  await writeStoredFiles(page, (await createPopulatedLibrary()).files);
  await page.reload();

  const download = page.waitForEvent('download');
  await tapButton(page, 'Back up');
  await dismissDialog(page, 'Backup saved', '2 designs, 1 palette, 1 texture and 1 paint catalog');
  const backup = await readFile(await (await download).path());
  const photo = await readStoredFile(page, 'designs/hall/photo.jpg');
  expect(Buffer.from(unzipSync(backup)['designs/hall/photo.jpg'])).toEqual(photo);

  await restoreFile(page, backup);
  await dismissDialog(page, 'Restore finished', 'already on this phone');
  await restoreFile(page, backup.subarray(0, backup.length >> 1));
  await dismissDialog(page, 'Nothing was restored', 'damaged or incomplete');

  const generationPaths = await listStoredFiles(page, 'store/');
  await writeStoredFiles(
    page,
    generationPaths.map((path) => [path, new Uint8Array(9)]),
  );
  await page.reload();
  await dismissDialog(page, 'About your saved data', 'recovered from their files');
  await tapButton(page, 'Delete damaged files');
  await tapButton(page, 'Delete');
  await expect(getButton(page, 'Delete damaged files')).toBeHidden();
  expect(await readStoredFile(page, 'designs/hall/photo.jpg')).toEqual(photo);

  await restoreFile(page, backup);
  await dismissDialog(page, 'Restore finished', '1 palette');
  await expect(page.getByText('Designs and photos').locator('..')).toContainText('2 KB');
  expect(await readStoredFile(page, 'designs/hall/photo.jpg')).toEqual(photo);
  await tapTab(page, 'Designs');
  await expect(page.getByText('kitchen', { exact: true })).toBeVisible();
});
