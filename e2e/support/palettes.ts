import type { Page } from '@playwright/test';

import { getNameField, tapButton } from './controls';

/** Creates a palette from the Palettes tab or the Add to palette sheet. */
export async function createPalette(page: Page, name: string) {
  await tapButton(page, 'New palette');
  await getNameField(page).fill(name);
  await tapButton(page, 'Create');
}
