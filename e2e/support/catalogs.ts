import type { Page } from '@playwright/test';

import { tapButton } from './editor';

/** The MIME type is the same for every file, because the app must go by the content. */
export async function chooseCatalogFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import catalog');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
