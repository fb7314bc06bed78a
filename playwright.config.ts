import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const PORT = 8182;

/** Set PREVIEW_URL to test a running `npm run dev` in place of the exported preview. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  // The tests measure real-time audio, which a busy machine can interrupt.
  retries: process.env.CI ? 2 : 0,
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: previewUrl
    ? undefined
    : { command: `npx sirv dev/dist --single --quiet --port ${PORT}`, port: PORT, cwd: __dirname },
});
