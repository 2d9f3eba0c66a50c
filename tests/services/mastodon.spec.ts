// What snac does not do, against a strict stand-in.
import { expect, type Page } from '@playwright/test';
import { SHORT_TAKE } from '../../server/testing/takes';
import { listen } from '../../src/services/online/testing/listen';
import { startMastodonStandIn } from '../../src/services/online/testing/mastodonStandIn';
import { sha256 } from '../../src/services/online/testing/sha256';
import { expectAccessible } from '../browser/support/axe';
import {
  authorize,
  chooseMore,
  closeSheet,
  CREDIT,
  finishSignIn,
  launchWith,
  popupOf,
  sheet,
  shownLink,
  signUp,
  test as onlineTest,
} from '../browser/support/online';
import { button } from '../browser/support/steps';
import { storedOfKind } from '../durability/support/browserStore';

const test = onlineTest.extend<{ mastodon: Awaited<ReturnType<typeof startMastodonStandIn>> }>({
  mastodon: async ({ page }, provide) => {
    const mastodon = await startMastodonStandIn();
    await launchWith(page, [{ title: 'Night drive', seconds: 1, flac: SHORT_TAKE }]);
    await button(page, 'Share').click();
    await chooseMore(page, 'Mastodon');
    await page.getByRole('textbox', { name: 'Your server or handle' }).fill(`${mastodon.url}/@fan`);
    await provide(mastodon);
    await mastodon.stop();
  },
});

const words = (page: Page) => page.getByRole('textbox', { name: 'Your words' });

test('signs in with PKCE after a refusal, and posts what was shown to whom was chosen', async ({
  page,
  mastodon,
}) => {
  await finishSignIn((await popupOf(button(page, 'Sign in'))).getByRole('link', { name: 'Deny' }));
  await authorize(button(page, 'Sign in'));
  await expect(sheet(page)).toContainText(CREDIT);
  expect(mastodon.apps.size).toBe(1);

  await words(page).fill('a'.repeat(500));
  await expect(button(page, 'Post')).toBeDisabled();
  await words(page).fill('Made on the train');
  await page.getByRole('radio', { name: 'Followers' }).click();
  await expectAccessible(page, 'A post');
  await closeSheet(page);
  await button(page, 'Share').click();
  await chooseMore(page, 'Mastodon');
  await button(page, 'Post').click();

  const url = await shownLink(page);
  expect(mastodon.posts).toMatchObject([{ url, visibility: 'private', audio: { hash: sha256(SHORT_TAKE) } }]);
  expect(mastodon.posts[0].text).toMatch(
    new RegExp(`^Made on the train\n\n“Night drive”\n${CREDIT.source}$`),
  );
});

test('a revoked token leads to a new sign-in, and the words are kept', async ({ page, mastodon }) => {
  await authorize(button(page, 'Sign in'));
  await words(page).fill('Second try');
  mastodon.tokens.clear();
  await button(page, 'Post').click();
  await expect(sheet(page)).toContainText('You are signed out of Mastodon');
  await authorize(button(page, 'Sign in'));
  await button(page, 'Retry').click();
  await shownLink(page);
  expect(mastodon.posts).toMatchObject([{ text: expect.stringMatching(/^Second try/) }]);
});

test('a take that is too large is not sent, and its link goes to the share sheet instead', async ({
  page,
  mastodon,
}) => {
  mastodon.settings.maxBytes = 100_000;
  await page.addInitScript('navigator.share = async (data) => { window.shared = data; }');
  await authorize(button(page, 'Sign in'));
  await expect(sheet(page).getByRole('alert')).toContainText('takes at most 0.1 MB');

  await expect.poll(() => storedOfKind(page, 'account')).toHaveLength(1);
  await page.reload();
  await button(page, 'Share').click();
  await chooseMore(page, 'Mastodon');
  await button(page, 'Send a link instead').click();
  await page.getByRole('checkbox').click();
  await signUp(button(page, 'Sign in and get link'));
  await button(page, 'Send to another app').click();
  expect(await page.evaluate('shared.text')).toMatch(
    new RegExp(`${CREDIT.source}\n${await shownLink(page)}$`),
  );
  expect(mastodon.media.size).toBe(0);
});

test('a redirect does not carry the token to another host', async ({ page, mastodon }) => {
  const heard: unknown[] = [];
  const other = await listen(({ method, headers }, response) => {
    if (method === 'POST') heard.push(headers.authorization);
    response
      .writeHead(200, {
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Allow-Headers': 'authorization, *',
      })
      .end();
  });
  await authorize(button(page, 'Sign in'));
  mastodon.settings.postsMovedTo = other.url;
  await button(page, 'Post').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await other.stop();
  expect(heard).toEqual([undefined]);
});

test('the video is posted in place of the sound', async ({ page, mastodon }) => {
  await authorize(button(page, 'Sign in'));
  await page.getByRole('checkbox', { name: /^Post the video/ }).click();
  await expect(sheet(page)).toContainText(/Posts the video as/i, { timeout: 120_000 });
  await button(page, 'Post').click();
  await shownLink(page);
  expect(mastodon.posts).toHaveLength(1);
  expect(mastodon.posts[0].audio.hash).not.toBe(sha256(SHORT_TAKE));
});
