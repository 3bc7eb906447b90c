import type { Page } from '@playwright/test';

import { tapButton } from './editor';

/** The MIME type is the same for every file, because the app must go by the content. */
export async function chooseGalleryFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles({ name, mimeType: 'image/jpeg', buffer });
}
