import { expect, type Page } from '@playwright/test';
import { PASSWORD } from '../../server/testing/fans';
import { signInOperator } from '../../server/testing/operators';
import { noiseTake } from '../../server/testing/takes';
import { storedOfKind } from '../durability/support/browserStore';
import { expectAccessible } from './support/axe';
import {
  closeSheet,
  key,
  launchWith,
  popupOf,
  sheet,
  signIn,
  signUp,
  signUpInSettings,
  test,
} from './support/online';
import { button, openTab } from './support/steps';

const NIGHT_DRIVE = { title: 'Night drive', seconds: 1 };

const terms = (page: Page) => page.getByRole('checkbox', { name: 'I accept the official rules' });
const words = (page: Page, text: string) => page.getByRole('main').getByText(text, { exact: true });

async function choose(page: Page, title: string): Promise<void> {
  await openTab(page, 'Contest');
  await button(page, 'Enter').click();
  await button(page, `Choose ${title}`).click();
}

/** Leaves the tab and comes back, which asks the server again. */
async function revisit(page: Page): Promise<void> {
  await openTab(page, 'Library');
  await openTab(page, 'Contest');
}

test('acceptance check 8: a 3-minute recording is submitted, and Enter is then disabled', async ({
  page,
  site,
}) => {
  await (await signInOperator(site)).createContest();
  await launchWith(page, [{ title: 'Night drive', seconds: 180, flac: noiseTake(180, () => 0.01) }]);
  await signUpInSettings(page);
  await openTab(page, 'Contest');
  await expect(words(page, 'The only test pressing of the album.')).toBeVisible();

  await choose(page, 'Night drive');
  await expect(button(page, 'Submit')).toBeDisabled();
  await button(page, 'Read the official rules').click();
  await expect(sheet(page)).toContainText(/One entry each\..*No app store is a sponsor/);
  await closeSheet(page);
  await terms(page).press('Space');
  await button(page, 'Submit').click();

  await expect(sheet(page).getByText('Submitted')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Enter')).toBeDisabled();
  // The length is the server's own measure of what arrived.
  await expect
    .poll(() => storedOfKind(page, 'entry'))
    .toMatchObject([
      {
        consent: { termsVersion: expect.any(String) },
        durationMs: 180_000,
        upload: { receipt: { status: 'submitted', remoteId: expect.any(String) } },
      },
    ]);
  expect(await site.storedFiles()).toHaveLength(1);
});

test('acceptance check 9: past the deadline Enter is unavailable and the entry shows; then it wins', async ({
  page,
  site,
  browser,
}) => {
  const operator = await signInOperator(site);
  const contest = await operator.createContest();
  await launchWith(page, [NIGHT_DRIVE]);
  await button(page, 'Enter contest').click();
  await terms(page).click();
  const email = await signUp(button(page, 'Sign in and submit'));
  await button(page, 'Done').click();

  site.clock.set(contest.closesAt);
  await openTab(page, 'Contest');
  await expect(page.getByText(/^Entries closed/)).toBeVisible();
  await expect(button(page, 'Enter')).toBeDisabled();
  await expect(words(page, 'Submitted')).toBeVisible();

  const desk = await browser.newPage();
  await desk.goto(`${site.url}/desk`);
  await desk.getByLabel('Email').fill(operator.email);
  await desk.getByLabel('Password').fill(PASSWORD);
  await button(desk, 'Sign in').click();
  await desk.getByRole('link', { name: contest.title }).click();
  await desk.locator('summary', { hasText: 'Winner' }).click();
  const decided = desk.waitForResponse((response) => response.request().method() === 'POST');
  await button(desk, 'Name winner').click();
  await decided;
  await desk.close();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'You won' })).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
  await expectAccessible(page, 'A win');

  // Another tab has no token, but knows the entry; once signed in again it hears that the contest is over.
  await button(page, 'Put this away').click();
  await operator.post(`${contest.path}/close`);
  const other = await page.context().newPage();
  await other.goto('/contest');
  await expect(words(other, 'Winner')).toBeVisible();
  await signIn(button(other, 'Sign in'), email);
  await expect(button(other, 'Sign in')).toBeHidden();
  await expect(other.getByText(`Your prize: ${contest.prize}`)).toBeVisible();
});

test('Enter closes by itself at the deadline, by the server’s clock and not the device’s', async ({
  page,
  site,
}) => {
  await (await signInOperator(site)).createContest();
  await page.clock.install({ time: new Date('2020-01-01') });
  await page.goto('/contest');
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Closes in (0 days, 23 hours|1 day,)/);
  await expect(button(page, 'Enter')).toBeEnabled();

  await page.clock.setSystemTime(new Date('2020-01-02T00:05Z'));
  await expect(page.getByText(/^Entries closed/)).toBeVisible();
  await expect(button(page, 'Enter')).toBeDisabled();
});

test('offline, an entry fails and can be retried, and the last contest is shown read-only', async ({
  page,
  context,
}) => {
  await launchWith(page, [NIGHT_DRIVE]);
  await signUpInSettings(page);
  await openTab(page, 'Contest');
  await expect(button(page, 'Enter')).toBeEnabled();

  await context.setOffline(true);
  await revisit(page);
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(page.getByRole('heading', { name: 'Demo contest' })).toBeVisible();
  await expect(button(page, 'Enter')).toBeDisabled();

  await context.setOffline(false);
  await choose(page, 'Night drive');
  await terms(page).click();
  await context.setOffline(true);
  // It reads Retry already if the sheet's own look at the contest was still under way.
  await sheet(page)
    .getByRole('button', { name: /^(Submit|Retry)$/ })
    .click();
  await expect(sheet(page).getByRole('alert')).toContainText("You're offline");
  await closeSheet(page);
  await expect(words(page, 'Failed')).toBeVisible();

  await context.setOffline(false);
  await button(page, 'Retry entry').click();
  await key(sheet(page), 'Retry').click();
  await expect(sheet(page).getByText('Submitted')).toBeVisible();
});

test('a sign-in can be cancelled, and a blocked window is explained', async ({ page }) => {
  await launchWith(page, [NIGHT_DRIVE]);
  await button(page, 'Enter contest').click();
  await terms(page).click();
  await (await popupOf(button(page, 'Sign in and submit'))).close();
  await button(page, 'Cancel sign-in').click();
  await expect(button(page, 'Sign in and submit')).toBeEnabled();
  await expect(sheet(page).getByRole('alert')).toBeHidden();

  await page.evaluate('window.open = () => null');
  await button(page, 'Sign in and submit').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Allow pop-ups for this site');
});

test('a sign-in window that comes back with another state is ignored', async ({ page, site }) => {
  await launchWith(page, [NIGHT_DRIVE]);
  await button(page, 'Settings').click();
  const popup = await popupOf(button(page, 'Sign in to Music Remix'));
  const stray = await page.context().newPage();
  await stray.goto(`${site.url}/oauth/contest?code=stale&state=another`);
  await expect(stray.getByText('You can close this window')).toBeVisible();
  await expect(stray).toHaveURL(`${site.url}/oauth/contest`);
  await expect(popup.getByLabel('Email')).toBeVisible();
  await expect(button(page, 'Cancel sign-in')).toBeVisible();
  expect(site.logLines.join()).not.toContain('token');
});
