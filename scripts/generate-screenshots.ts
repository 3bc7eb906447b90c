import { chromium, type Page } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';

import { serveApp } from '../benchmarks/app/app-server';
import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from '../e2e/support/chromium';
import { tapButton, tapRadio } from '../e2e/support/controls';
import { saveNewDesign, waitForCanvas } from '../e2e/support/editor';

const OUTPUT_PATH = path.resolve(__dirname, '../docs/images/screens.jpg');
const OPTION_COLORS = ['Terracotta', 'Navy', 'Sage'];
/** Covers software rendering and a notice's fade. */
const SETTLE_MILLISECONDS = 6000;
const GUTTER_PIXELS = 24;

async function captureScreens(page: Page): Promise<Buffer[]> {
  const screenshots: Buffer[] = [];
  async function captureScreen(): Promise<void> {
    await page.waitForTimeout(SETTLE_MILLISECONDS);
    screenshots.push(
      await sharp(await page.screenshot())
        .extend({
          top: GUTTER_PIXELS,
          bottom: GUTTER_PIXELS,
          left: GUTTER_PIXELS,
          right: GUTTER_PIXELS,
          background: '#5E5E5E',
        })
        .toBuffer(),
    );
  }

  await page.goto('/templates');
  await tapButton(page, /^Living room/);
  await waitForCanvas(page);
  await saveNewDesign(page, 'Living room');
  await captureScreen();

  await tapButton(page, 'Regions');
  for (const name of ['Back wall', 'Side wall']) await page.getByRole('checkbox', { name }).tap();
  await tapButton(page, 'Options');
  for (const name of OPTION_COLORS) {
    await tapRadio(page, name);
    await tapButton(page, 'Save as option');
  }
  await captureScreen();

  await tapButton(page, 'Compare');
  await captureScreen();

  await tapButton(page, 'Back');
  await tapButton(page, 'Share');
  await tapButton(page, 'Share with painter');
  await captureScreen();
  return screenshots;
}

async function generateScreenshots(): Promise<void> {
  const baseURL = await serveApp();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const screenshots = await captureScreens(
      await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL, deviceScaleFactor: 1.5 }),
    );
    await sharp(screenshots, { join: { across: screenshots.length } })
      .jpeg({ quality: 85 })
      .toFile(OUTPUT_PATH);
  } finally {
    await browser.close();
  }
}

void generateScreenshots();
