import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO_PACK_DIR, WEB_APP_DIR } from '../../../cli/packagePaths';
import { newEmail, PASSWORD } from '../../../server/testing/fans';
import { startTestServer, type TestServer } from '../../../server/testing/startTestServer';
import { seedBrowser } from '../../durability/support/browserStore';
import { recordingRecord, together, type Stored } from '../../durability/support/samples';
import { button, openTab } from './steps';
import { test as appTest } from './test';

/** Each test gets a real server of its own, whose clock it can move. */
export const test = appTest.extend<{ site: TestServer; siteEnv: Record<string, string> }>({
  siteEnv: {},
  site: async ({ siteEnv }, provide) => {
    const site = await startTestServer({ env: siteEnv, webDir: WEB_APP_DIR, packDir: DEMO_PACK_DIR });
    await provide(site);
    await site.stop();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

export const CREDIT = /A remix of music by .+, made with Music Remix\./;

export const take = (title: string, seconds: number, flac: Uint8Array): Stored => {
  const id = title.replace(/\W/g, '');
  return { ...recordingRecord(id, { title, durationMs: seconds * 1000 }), files: { [`takes/${id}.flac`]: flac } };
};

/** Opens My Remixes on a device that holds these takes. */
export async function launchWith(page: Page, ...takes: Stored[]): Promise<void> {
  await seedBrowser(page, together(...takes));
  await page.goto('/');
  await openTab(page, 'My Remixes');
}

export const sheet = (page: Page) => page.getByRole('dialog').last();
export const key = (within: Locator, name: string) => within.getByRole('button', { name, exact: true });
export const closeSheet = (page: Page) => key(sheet(page), 'Close').click();

/** Presses a key that opens a sign-in window, and gives that window. */
export async function popupOf(opener: Locator): Promise<Page> {
  const [popup] = await Promise.all([opener.page().context().waitForEvent('page'), opener.click()]);
  return popup;
}

/** Presses the last key of a sign-in, after which the window must close itself. */
export async function finishSignIn(last: Locator): Promise<void> {
  await last.click({ noWaitAfter: true });
  await expect.poll(() => last.page().isClosed()).toBe(true);
}

/** Makes an account on our server's own pages, and gives its address. */
export async function signUp(opener: Locator): Promise<string> {
  const email = newEmail();
  const popup = await popupOf(opener);
  await popup.getByRole('link', { name: 'Create an account' }).click();
  await popup.getByLabel('Name').fill('Test fan');
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password').fill(PASSWORD);
  await finishSignIn(button(popup, 'Create account'));
  return email;
}

export async function signIn(opener: Locator, email: string): Promise<void> {
  const popup = await popupOf(opener);
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password').fill(PASSWORD);
  await finishSignIn(button(popup, 'Sign in'));
}

export const authorize = async (opener: Locator) =>
  finishSignIn((await popupOf(opener)).getByRole('link', { name: 'Authorize' }));

/** From My Remixes, by way of Settings. */
export async function signUpInSettings(page: Page): Promise<string> {
  await button(page, 'Settings').click();
  const email = await signUp(button(page, 'Sign in to Music Remix'));
  await expect(page.getByText(email)).toBeVisible();
  await button(page, 'Back').click();
  return email;
}

/** Chromium then sends at this rate, so that an upload can be caught part way. */
export async function throttle(page: Page, bytesPerSecond: number): Promise<() => Promise<unknown>> {
  const devTools = await page.context().newCDPSession(page);
  const set = (uploadThroughput: number) =>
    devTools.send('Network.emulateNetworkConditions', { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput });
  await devTools.send('Network.enable');
  await set(bytesPerSecond);
  return () => set(-1);
}

export const uploadUnderWay = (page: Page) =>
  expect(page.getByRole('progressbar', { name: 'Upload' })).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);

export const shownLink = (page: Page) => sheet(page).getByText(/^http/).innerText();
