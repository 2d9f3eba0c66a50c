import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { phoneRedirectUri } from '@/services/core/contract/oauth';
import { DELETE_ACCOUNT_PATH, PRIVACY_PATH } from '@/services/core/contract/paths';
import { DESK_PATH, NEW_CONTEST_PATH, REPORTS_PATH } from '../../server/desk/paths';
import { beginSignIn, PASSWORD, readCurrentContest, signUpFan } from '../../server/testing/fans';
import { contestFields, signInOperator } from '../../server/testing/operators';
import type { TestServer } from '../../server/testing/startTestServer';
import { noiseTake } from '../../server/testing/takes';
import { test } from './support/online';
import { button } from './support/steps';

const TAKE = noiseTake(40);
const WIDEST_TITLE = 'W'.repeat(60);

test.use({ viewport: { width: 360, height: 640 }, timezoneId: 'Asia/Tokyo' });

const secondsPlayed = (page: Page, index = 0) =>
  page
    .locator('audio')
    .nth(index)
    .evaluate((audio: HTMLAudioElement) => audio.currentTime);

async function signIn(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

async function openDesk(page: Page, site: TestServer) {
  const { email } = await signInOperator(site);
  await page.goto(DESK_PATH);
  await signIn(page, email);
  await page.waitForURL(DESK_PATH);
}

async function expectUsable(page: Page, heading: string) {
  // A click returns before the next page has its styles and script.
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
  await page.waitForLoadState();
  expect((await new AxeBuilder({ page }).analyze()).violations, page.url()).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth), page.url()).toBe(360);
}

test('a friend plays a link, seeks in it and reports it, and an operator removes it', async ({
  page,
  site,
}) => {
  const fan = await signUpFan(site);
  const { url } = await (await fan.host({ audio: TAKE, title: WIDEST_TITLE })).json();
  await page.goto(url);
  await expectUsable(page, WIDEST_TITLE);
  expect(
    await page.locator('.cover').evaluate((cover: HTMLImageElement) => cover.naturalWidth),
  ).toBeGreaterThan(0);

  await page.getByRole('slider', { name: 'Position' }).tap();
  await expect(page.locator('.clock')).toHaveText(/^0:(19|20)\/0:40$/);
  await page.getByRole('slider', { name: 'Position' }).press('ArrowRight');
  await button(page, `Play ${WIDEST_TITLE}`).click();
  expect(await secondsPlayed(page)).toBeGreaterThan(24);
  await expect.poll(() => secondsPlayed(page)).toBeGreaterThan(25.5);

  await page.getByRole('link', { name: 'Report' }).click();
  await expectUsable(page, 'Report this remix');
  await page.getByLabel('It is spam').check();
  await button(page, 'Send report').click();
  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();

  await openDesk(page, site);
  await page.goto(REPORTS_PATH);
  await expectUsable(page, 'Reports');
  await page.getByText('Remove', { exact: true }).click();
  await button(page, 'Remove this take').click();
  await expect(page.getByText('Nothing is reported')).toBeVisible();
  await page.goto(url);
  await expect(page.getByText('This remix was removed')).toBeVisible();
});

test('an operator listens through entries, and decides without stopping the music', async ({
  page,
  site,
}) => {
  const contest = await readCurrentContest(site);
  const [first, second] = [await signUpFan(site), await signUpFan(site)];
  await first.enter(contest, { title: 'Short' });
  await second.enter(contest, { title: WIDEST_TITLE, audio: TAKE });
  await openDesk(page, site);
  await page.getByRole('link', { name: contest.title }).click();
  await expectUsable(page, contest.title);
  const [firstRow, secondRow] = await page.getByRole('listitem').all();

  await button(page, 'Play Short').click();
  await expect.poll(() => secondsPlayed(page, 1)).toBeGreaterThan(0);
  await secondRow.getByRole('button', { name: 'Shortlist' }).click();
  await expect(page.getByRole('link', { name: 'Shortlist 1' })).toBeVisible();
  await expect(secondRow.locator('time')).toContainText('GMT+9');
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

test('a typed contest is not left without a question, and a double tap sends it once', async ({
  page,
  site,
}) => {
  await openDesk(page, site);
  await page.goto(NEW_CONTEST_PATH);
  for (const [name, value] of Object.entries(contestFields(site.now())))
    await page.locator(`#${name}`).fill(value);
  const questions: string[] = [];
  page.on('dialog', (dialog) => (questions.push(dialog.type()), dialog.dismiss()));
  await page.getByRole('link', { name: 'Cancel' }).click({ noWaitAfter: true });
  await expect.poll(() => questions).toEqual(['beforeunload']);

  const stopped = await button(page, 'Save contest').evaluate((key: HTMLElement) => {
    const stopped: boolean[] = [];
    addEventListener('submit', (event) => stopped.push(event.defaultPrevented));
    key.click();
    key.click();
    return stopped;
  });
  expect(stopped).toEqual([false, true]);
  await expect(page.getByRole('heading', { name: 'Spring remix contest' })).toBeVisible();
  expect(questions).toHaveLength(1);
});

test('signing in from a phone asks for consent, and the page’s policy lets it return', async ({
  page,
  site,
}) => {
  const { email } = await signUpFan(site);
  const { page: signInPage, exchange } = await beginSignIn(site, {
    redirect_uri: phoneRedirectUri('contest'),
  });
  await page.goto(signInPage);
  await expectUsable(page, 'Sign in');
  await signIn(page, email);
  await expectUsable(page, 'Continue to the app?');

  const returned = page.waitForEvent('requestfailed', (request) => request.url().startsWith('musicremix:'));
  const complaints: string[] = [];
  page.on('console', (message) => complaints.push(message.text()));
  await button(page, 'Allow').click({ noWaitAfter: true });
  expect((await exchange((await returned).url())).status).toBe(200);
  expect(complaints.join()).not.toContain('Content Security Policy');
});

test('the other pages fit a small phone, and axe finds nothing', async ({ page, site }) => {
  await openDesk(page, site);
  for (const [path, heading] of [
    [DESK_PATH, 'Contests'],
    [NEW_CONTEST_PATH, 'New contest'],
    ['/account/sign-up', 'Create an account'],
    [DELETE_ACCOUNT_PATH, 'Delete your account'],
    [PRIVACY_PATH, 'Privacy'],
  ]) {
    await page.goto(path);
    await expectUsable(page, heading);
  }
});
