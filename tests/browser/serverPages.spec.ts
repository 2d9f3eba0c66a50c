import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { phoneRedirectUri } from '@/services/contract/oauth';
import { DELETE_ACCOUNT_PATH, PRIVACY_PATH } from '@/services/contract/paths';
import { DESK_PATH, NEW_CONTEST_PATH, REPORTS_PATH } from '../../server/desk/paths';
import { beginSignIn, PASSWORD, readCurrentContest, signUpFan } from '../../server/testing/fans';
import { signInOperator } from '../../server/testing/operators';
import { noiseTake } from '../../server/testing/takes';
import type { Server } from './support/server';
import { expect, test } from './support/test';

const TAKE = noiseTake(40);
const WIDEST_TITLE = 'W'.repeat(60);

test.use({ viewport: { width: 360, height: 640 } });

const key = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const secondsPlayed = (page: Page, index = 0) =>
  page
    .locator('audio')
    .nth(index)
    .evaluate((audio: HTMLAudioElement) => audio.currentTime);

async function signIn(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await key(page, 'Sign in').click();
}

async function openDesk(page: Page, { url, dataDir }: Server) {
  const { email } = await signInOperator({ url, env: { DATA_DIR: dataDir } });
  await page.goto(DESK_PATH);
  await signIn(page, email);
}

async function expectUsable(page: Page) {
  expect((await new AxeBuilder({ page }).analyze()).violations, page.url()).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth), page.url()).toBe(360);
}

test('a friend plays a link, seeks in it and reports it, and an operator removes it', async ({
  page,
  server,
}) => {
  const fan = await signUpFan(server);
  const { url } = await (await fan.host({ audio: TAKE, title: WIDEST_TITLE })).json();
  await page.goto(url);
  await expectUsable(page);
  expect(
    await page.locator('.cover').evaluate((cover: HTMLImageElement) => cover.naturalWidth),
  ).toBeGreaterThan(0);

  await page.getByRole('slider', { name: 'Position' }).tap();
  await expect(page.locator('.clock')).toHaveText(/^0:(19|20)\/0:40$/);
  await page.getByRole('slider', { name: 'Position' }).press('ArrowRight');
  await key(page, `Play ${WIDEST_TITLE}`).click();
  expect(await secondsPlayed(page)).toBeGreaterThan(24);
  await expect.poll(() => secondsPlayed(page)).toBeGreaterThan(25.5);

  await page.getByRole('link', { name: 'Report' }).click();
  await expectUsable(page);
  await page.getByLabel('It is spam').check();
  await key(page, 'Send report').click();
  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();

  await openDesk(page, server);
  await page.goto(REPORTS_PATH);
  await expectUsable(page);
  await page.getByText('Remove', { exact: true }).click();
  await key(page, 'Remove this take').click();
  await expect(page.getByText('Nothing is reported')).toBeVisible();
  await page.goto(url);
  await expect(page.getByText('This remix has been taken down')).toBeVisible();
});

test('an operator listens through entries, and decides without stopping the music', async ({
  page,
  server,
}) => {
  const contest = await readCurrentContest(server);
  const [first, second] = [await signUpFan(server), await signUpFan(server)];
  await first.enter(contest, { title: 'Short' });
  await second.enter(contest, { title: WIDEST_TITLE, audio: TAKE });
  await openDesk(page, server);
  await page.getByRole('link', { name: contest.title }).click();
  await expectUsable(page);
  const [firstRow, secondRow] = await page.getByRole('listitem').all();

  await key(page, 'Play Short').click();
  await expect.poll(() => secondsPlayed(page, 1)).toBeGreaterThan(0);
  await secondRow.getByRole('button', { name: 'Shortlist' }).click();
  await expect(page.getByRole('link', { name: 'Shortlist 1' })).toBeVisible();
  expect(await secondsPlayed(page, 1)).toBeGreaterThan(0);

  for (const row of [secondRow, firstRow]) {
    await row.getByText('Winner', { exact: true }).click();
    await row.getByRole('button', { name: 'Name winner' }).click();
    await expect(secondRow.getByRole('link', { name: second.email })).toBeVisible();
  }
  await expect(firstRow.getByRole('alert')).toContainText('Every winner of this contest is named.');

  await firstRow.getByText('Reject', { exact: true }).click();
  await firstRow.getByLabel('Reason').fill('Too short to judge.');
  await firstRow.getByRole('button', { name: 'Reject entry' }).click();
  await expect(page.getByRole('link', { name: 'Rejected 1' })).toBeVisible();
  expect(await first.entries()).toMatchObject([{ status: 'rejected', reason: 'Too short to judge.' }]);
});

test('signing in from a phone asks for consent, and the page’s policy lets it return', async ({
  page,
  server,
}) => {
  const { email } = await signUpFan(server);
  const { page: signInPage, exchange } = await beginSignIn(server, {
    redirect_uri: phoneRedirectUri('contest'),
  });
  await page.goto(signInPage);
  await expectUsable(page);
  await signIn(page, email);
  await expectUsable(page);

  const returned = page.waitForEvent('requestfailed', (request) => request.url().startsWith('musicremix:'));
  const complaints: string[] = [];
  page.on('console', (message) => complaints.push(message.text()));
  await key(page, 'Allow').click({ noWaitAfter: true });
  expect((await exchange((await returned).url())).status).toBe(200);
  expect(complaints.join()).not.toContain('Content Security Policy');
});

test('the other pages fit a small phone, and axe finds nothing', async ({ page, server }) => {
  await openDesk(page, server);
  for (const path of [DESK_PATH, NEW_CONTEST_PATH, '/account/sign-up', DELETE_ACCOUNT_PATH, PRIVACY_PATH]) {
    await page.goto(path);
    await expectUsable(page);
  }
});
