import type { Page } from '@playwright/test';

import { tapButton } from './controls';

/** Taps the button named `buttonName`, and gives `file` to the file chooser that it opens. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

// These MIME types are constant, because the app must detect a file's format from its content.

export function chooseGalleryFile(page: Page, name: string, buffer: Buffer) {
  return chooseFile(page, 'Choose from gallery', { name, mimeType: 'image/jpeg', buffer });
}

export function chooseCatalogFile(page: Page, name: string, content: string | Buffer) {
  return chooseFile(page, 'Import catalog', {
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
