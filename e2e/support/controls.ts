import { expect, type Page } from '@playwright/test';

import { dragFinger } from './touch';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).tap();
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

/** Also chooses a tool in the editor. */
export function tapTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).tap();
}

export function tapRadio(page: Page, name: string) {
  return getRadio(page, name).tap();
}

export function tapDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
}

export function getNameField(page: Page) {
  return page.getByRole('textbox', { name: 'Name', exact: true });
}

/** Opens the menu of the item named `itemName`, and taps one of its actions. */
export async function tapMenuAction(page: Page, itemName: string, actionName: string) {
  await tapButton(page, `More actions for ${itemName}`);
  await tapButton(page, actionName);
}

export async function renameItem(page: Page, itemName: string, newName: string) {
  await tapMenuAction(page, itemName, 'Rename');
  await getNameField(page).fill(newName);
  await tapButton(page, 'Rename');
}

export async function dragSlider(
  page: Page,
  name: string,
  value: number,
  beforeRelease?: () => Promise<unknown>,
) {
  const slider = page.getByRole('slider', { name });
  await slider.scrollIntoViewIfNeeded();
  const box = (await slider.boundingBox())!;
  const [minimum, maximum, current] = await Promise.all(
    ['min', 'max', 'now'].map(async (suffix) => Number(await slider.getAttribute(`aria-value${suffix}`))),
  );
  const thumbSize = 20;
  const path = [current, value].map((position) => ({
    x: box.x + thumbSize / 2 + ((box.width - thumbSize) * (position - minimum)) / (maximum - minimum),
    y: box.y + box.height / 2,
  }));
  await dragFinger(page, path, beforeRelease);
}

export async function expectAlert(page: Page, text: string) {
  await expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();
}
