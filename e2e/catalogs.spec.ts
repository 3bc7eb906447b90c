import type { Page } from '@playwright/test';

import { encodeAseFile } from '../test/ase-fixture';
import { expectAlert, getButton, tapButton, tapMenuAction, tapRadio } from './support/controls';
import { chooseCatalogFile } from './support/file-choosers';
import { createPalette } from './support/palettes';
import { listStoredFiles } from './support/stored-files';
import { expect, test } from './support/test';

async function countCatalogFiles(page: Page) {
  return (await listStoredFiles(page, 'catalogs/')).length;
}

test('catalog import: preview, search, nearest match, and codes that outlive the catalog', async ({
  page,
}) => {
  await page.goto('/palettes');
  await tapButton(page, 'Paint catalogs');

  await chooseCatalogFile(page, 'notes.csv', 'Moss,#4A7C59');
  await expectAlert(page, 'No header row found.');

  await chooseCatalogFile(
    page,
    'Acme_2027.csv',
    '\uFEFFAcme paints;;\r\n\r\nNAME;Code;Hex\r\nCrème;AC 0042;#F0E4C8\r\n;;\r\nTypo;AC 1;#12\r\nMoss;AC 7008;4a7c59\r\n',
  );
  await expect(page.getByText('1 row skipped')).toBeVisible();
  await expect(page.getByText('Row 6: The hex color needs 6 digits, like #4A7C59.')).toBeVisible();
  await page.getByLabel('Brand').fill('Acme');
  await expect(page.getByText('Acme · AC 0042 · #F0E4C8')).toBeVisible();
  expect(await countCatalogFiles(page)).toBe(0);
  await tapButton(page, 'Import 2 colors');

  const swatch = { name: 'ST 12 Flint', model: 'LAB', components: [0.5, 0, 0] };
  await chooseCatalogFile(page, 'Stone.ase', encodeAseFile([{ name: 'Grays', entries: [swatch] }]));
  await tapButton(page, 'Import 1 color');
  await tapButton(page, 'Stone');
  await tapRadio(page, 'ST 12 Flint');
  await createPalette(page, 'Kitchen');
  await expectAlert(page, 'Added 1 color to “Kitchen”.');

  await page.goto('/palettes');
  await tapButton(page, 'Kitchen');
  await tapButton(page, 'Add color');
  await tapRadio(page, 'Catalog');
  await page.getByLabel('Search colors').fill('ac0042');
  await expect(page.getByRole('radio', { name: 'Moss' })).toBeHidden();
  await tapRadio(page, 'Crème');
  await expect(getButton(page, 'Paint details')).toContainText('AC 0042');
  await page.getByLabel('Hex color').fill('#4E805C');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Code')).toHaveValue('');
  await tapRadio(page, 'Related');
  await expect(getButton(page, 'Moss')).toContainText('Very close · Acme · AC 7008');
  await tapButton(page, 'Moss');
  await tapButton(page, 'Add to palette');

  await tapButton(page, 'Back');
  await tapButton(page, 'Paint catalogs');
  await tapMenuAction(page, 'Acme 2027', 'Delete catalog');
  await tapButton(page, 'Delete');
  await expect.poll(() => countCatalogFiles(page)).toBe(1);
  await tapButton(page, 'Back');
  await tapButton(page, 'Kitchen');
  await expect(getButton(page, 'Moss')).toContainText('Acme · AC 7008 · #4A7C59');
  await expect(getButton(page, 'ST 12 Flint')).toContainText('#777777');
});
