import { DEVICES } from './devices';

const sessionsByPage = new WeakMap();

/** One DevTools session per page, because emulation and touch state belong to a session. */
export function getDevToolsSession(page) {
  if (!sessionsByPage.has(page)) sessionsByPage.set(page, page.context().newCDPSession(page));
  return sessionsByPage.get(page);
}

export async function emulateDevice(page, { width, height, insets }) {
  await page.setViewportSize({ width, height });
  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export async function openPreview(
  page,
  { device = DEVICES.tablet, colorScheme = 'dark', path = '/' } = {},
) {
  // Keeps a development server from reloading the page during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.emulateMedia({ colorScheme });
  await emulateDevice(page, device);
  await page.goto(path);
  await page.getByTestId('layout-root').getByRole('button').first().waitFor();
}

/** Loads the Init patch, a plain sine, through the header's menu. */
export async function loadInitPatch(page) {
  await page.getByRole('button', { name: 'More', exact: true }).tap();
  await page.getByRole('button', { name: 'New preset' }).tap();
  await page.getByRole('button', { name: 'Preset: Init' }).waitFor();
  await page.getByRole('button', { name: 'New preset' }).waitFor({ state: 'detached' });
}
