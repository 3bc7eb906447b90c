import { expect, type Page } from '@playwright/test';

import { tapButton } from './editor';

/** Creates a palette from the Palettes tab or the Add to palette sheet. */
export async function createPalette(page: Page, name: string) {
  await tapButton(page, 'New palette');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await tapButton(page, 'Create');
}

export async function expectAlert(page: Page, text: string) {
  await expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();
}
