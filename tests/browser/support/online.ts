import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO_PACK_DIR, WEB_APP_DIR } from '../../../cli/packagePaths';
import { newEmail, PASSWORD } from '../../../server/testing/fans';
import { startTestServer, type TestServer } from '../../../server/testing/startTestServer';
import { noiseTake } from '../../../server/testing/takes';
import { listen } from '../../../src/services/online/testing/listen';
import { seedBrowser } from '../../durability/support/browserStore';
import { recordingRecord, together } from '../../durability/support/samples';
import { sheetsHaveFadedIn } from './axe';
import { button } from './steps';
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

export interface Take {
  title: string;
  seconds: number;
  /** Noise, unless given. */
  flac?: Uint8Array;
}

/** Opens My Remixes on a device that holds these takes. They are streamed in, as some are very large. */
export async function launchWith(page: Page, takes: Take[]): Promise<void> {
  const records = takes.map(({ title, seconds }, index) =>
    recordingRecord(`${index}`, { title, durationMs: seconds * 1000 }),
  );
  await seedBrowser(page, together(...records));
  const files = takes.map(({ seconds, flac }) => flac ?? noiseTake(seconds));
  const source = await listen(({ url }, response) =>
    response.writeHead(200, { 'Access-Control-Allow-Origin': '*' }).end(files[Number(url!.slice(1))]),
  );
  await page.evaluate(`(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('takes', { create: true });
    for (let index = 0; index < ${takes.length}; index++) {
      const file = await folder.getFileHandle(index + '.flac', { create: true });
      await (await fetch('${source.url}/' + index)).body.pipeTo(await file.createWritable());
    }
  })()`);
  await source.stop();
  await page.goto('/remixes');
}

export const sheet = (page: Page) => page.getByRole('dialog').last();
export const key = (within: Locator, name: string) => within.getByRole('button', { name, exact: true });
export const closeSheet = (page: Page) => key(sheet(page), 'Close').click();

/** Presses a key that opens a sign-in window, and gives that window. */
export async function popupOf(opener: Locator): Promise<Page> {
  // Chromium drops the end of an animation that a new window interrupts, and the sheet waits for that end.
  await sheetsHaveFadedIn(opener.page());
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
    devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await devTools.send('Network.enable');
  await set(bytesPerSecond);
  return () => set(-1);
}

export const uploadUnderWay = (page: Page) =>
  expect(page.getByRole('progressbar', { name: 'Upload' })).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);

export const shownLink = (page: Page) => sheet(page).getByText(/^http/).innerText({ timeout: 0 });

/** In the share sheet, goes to one of the ways under More. */
export async function chooseMore(page: Page, way: 'Audio file' | 'Listen link' | 'Mastodon'): Promise<void> {
  for (const name of ['More', way]) await page.getByRole('radio', { name, exact: true }).click();
}
