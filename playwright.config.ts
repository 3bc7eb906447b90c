import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './e2e/support/chromium';

const STATIC_SERVER_PORT = 8090;
/** Set E2E_BASE_URL to test a running server instead of a fresh production build. */
const externalUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: externalUrl ?? `http://localhost:${STATIC_SERVER_PORT}`,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  webServer: externalUrl
    ? undefined
    : {
        command: `npm run build:browser && sirv dev/dist --single --quiet --port ${STATIC_SERVER_PORT}`,
        port: STATIC_SERVER_PORT,
        timeout: 600_000,
      },
});
