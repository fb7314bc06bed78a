import type { CDPSession, Page } from '@playwright/test';

import { DEVICES, type Device } from './devices';

interface PreviewOptions {
  device?: Device;
  colorScheme?: 'light' | 'dark';
  path?: string;
}

const sessionsByPage = new WeakMap<Page, Promise<CDPSession>>();

/** One DevTools session per page, because emulation and touch state belong to a session. */
export function getDevToolsSession(page: Page) {
  const session = sessionsByPage.get(page) ?? page.context().newCDPSession(page);
  sessionsByPage.set(page, session);
  return session;
}

export async function emulateDevice(page: Page, { width, height, insets }: Device) {
  await page.setViewportSize({ width, height });
  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export async function openPreview(
  page: Page,
  { device = DEVICES.tablet, colorScheme = 'dark', path = '/' }: PreviewOptions = {},
) {
  // Keeps a development server from reloading the page during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.emulateMedia({ colorScheme });
  await emulateDevice(page, device);
  await page.goto(path);
  await page.getByTestId('layout-root').getByRole('button').first().waitFor();
}

/** Loads the Init patch, a plain sine, through the header's menu. */
export async function loadInitPatch(page: Page) {
  await page.getByRole('button', { name: 'More', exact: true }).tap();
  await page.getByRole('button', { name: 'New preset' }).tap();
  await page.getByRole('button', { name: 'Preset: Init' }).waitFor();
  await page.getByRole('button', { name: 'New preset' }).waitFor({ state: 'detached' });
}
