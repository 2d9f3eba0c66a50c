import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { phoneRedirectUri } from '@/services/core/contract/oauth';
import { DELETE_ACCOUNT_PATH, PRIVACY_PATH } from '@/services/core/contract/paths';
import { contestPath, DESK_PATH, NEW_CONTEST_PATH, REPORTS_PATH } from '../../server/desk/paths';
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
  const operator = await signInOperator(site);
  await page.goto(DESK_PATH);
  await signIn(page, operator.email);
  await page.waitForURL(DESK_PATH);
  return operator;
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
  const friend = await page.context().newPage();
  await friend.goto(url);
  await page.getByText('Remove', { exact: true }).click();
  await button(page, 'Remove this recording').click();
  await expect(page.getByText('Nothing is reported')).toBeVisible();
  await button(friend, `Play ${WIDEST_TITLE}`).click();
  await expect(friend.getByText('This remix has been removed.')).toBeVisible();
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
  // A double click whose second half comes once Undo stands under the pointer.
  await secondRow.getByRole('button', { name: 'Shortlist' }).hover();
  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
    await expect(secondRow.getByRole('button', { name: 'Undo' })).toBeEnabled();
  }
  await expect(secondRow).not.toHaveAttribute('aria-busy');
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

test('a judge works by keyboard, and is shown what another judge decided meanwhile', async ({
  page,
  site,
}) => {
  const contest = await readCurrentContest(site);
  const ids: string[] = [];
  for (const title of ['One', 'Two', 'Three']) {
    ids.push((await (await (await signUpFan(site)).enter(contest, { title, audio: TAKE })).json()).id);
  }
  const otherJudge = await openDesk(page, site);
  await page.goto(contestPath(contest.id));
  await otherJudge.decide(ids[2], 'winner');
  const [one, two, three] = await page.getByRole('listitem').all();
  const press = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };

  await press('j', 'ArrowRight', 'Space', 's');
  await expect(one.locator('.badge')).toHaveText('shortlisted');
  expect(await secondsPlayed(page)).toBeGreaterThanOrEqual(5);
  await press('w', 'Escape', 'u');
  await expect(one.locator('.badge')).toBeHidden();

  await press('j', 'r');
  await page.keyboard.type('just sparks');
  await press('Control+Enter');
  await expect(two.locator('.typed')).toHaveText('just sparks');
  await expect(button(page, 'Pause Two')).toBeVisible();

  await press('j', 's');
  await expect(three.getByRole('alert')).toContainText('Someone named this entry a winner meanwhile');
  await expect(three.locator('.badge')).toHaveText('winner');
  await expect(page.getByText('1 of 1 named')).toBeVisible();
});

test('dates are typed in the operator’s zone, Back makes no second contest, and the app shows the prize', async ({
  page,
  site,
}) => {
  await openDesk(page, site);
  await page.getByRole('link', { name: 'New contest' }).click();
  for (const [name, value] of Object.entries(contestFields(site.now(), { awardAt: '2099-02-01T09:00' }))) {
    await page.locator(`#${name}`).fill(value);
  }
  await page.getByLabel('Deadline (Tokyo time)').fill('2099-01-01T08:30');
  await button(page, 'Save contest').click();
  await expectUsable(page, 'Spring remix contest');
  const saved = await readCurrentContest(site);
  expect(saved.closesAt).toBe('2098-12-31T23:30:00.000Z');

  await page.goBack();
  await expect(page.getByLabel('Deadline (Tokyo time)')).toHaveValue('2099-01-01T08:30');
  await page.getByLabel('Title').fill('Summer remix contest');
  await button(page, 'Save contest').click();
  await expectUsable(page, 'Summer remix contest');
  expect(await readCurrentContest(site)).toEqual({ ...saved, title: 'Summer remix contest' });

  const buffer = await page.screenshot();
  await page.getByText('Picture', { exact: true }).click();
  await page
    .getByLabel('Picture of the prize')
    .setInputFiles({ name: 'prize.png', mimeType: 'image/png', buffer });
  await button(page, 'Save picture').click();
  await expect(page.getByAltText('The prize')).toBeVisible();
  await page.goto('/contest');
  await expect(page.getByAltText('A picture of the prize')).toHaveJSProperty(
    'naturalWidth',
    buffer.readUInt32BE(16),
  );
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
