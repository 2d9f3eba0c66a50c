import { expect } from '@playwright/test';
import { noiseTake } from '../../server/testing/takes';
import {
  chooseMore,
  closeSheet,
  CREDIT,
  finishSignIn,
  launchWith,
  popupOf,
  shownLink,
  test as onlineTest,
} from '../browser/support/online';
import { button } from '../browser/support/steps';
import { startSnac } from './support/snac';

const test = onlineTest.extend<{ snac: Awaited<ReturnType<typeof startSnac>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  snac: async ({}, provide) => {
    const snac = await startSnac();
    await provide(snac);
    await snac.stop();
  },
});

test('a take shared to a real server is posted with the same bytes and the credit', async ({
  page,
  request,
  snac,
}) => {
  const flac = noiseTake(5);
  await launchWith(page, [{ title: 'Night <b>drive</b>', seconds: 5, flac }]);
  await button(page, 'Share').click();
  await chooseMore(page, 'Mastodon');
  await page.getByRole('textbox', { name: 'Your server or handle' }).fill(snac.handle);
  const popup = await popupOf(button(page, 'Sign in'));
  await popup.locator('[name=login]').fill('fan');
  await popup.locator('[name=passwd]').fill(snac.password);
  await finishSignIn(popup.locator('[type=submit]'));

  await expect(page.getByText(snac.handle)).toBeVisible();
  await page.getByRole('textbox', { name: 'Your words' }).fill('Made on the train');
  await button(page, 'Post').click();

  const post = await (
    await request.get(await shownLink(page), { headers: { Accept: 'application/activity+json' } })
  ).json();
  expect(post.content).toMatch(CREDIT);
  expect(post.content).toContain('Made on the train');
  expect(post.to).toContain('https://www.w3.org/ns/activitystreams#Public');
  expect(post.attachment).toHaveLength(1);
  expect((await (await request.get(post.attachment[0].url)).body()).equals(flac)).toBe(true);

  const { accessToken } = JSON.parse(await page.evaluate(() => sessionStorage['music-remix.social']));
  const whoAmI = () =>
    request.get(`${snac.url}/api/v1/accounts/verify_credentials`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
  await expect(await whoAmI()).toBeOK();
  await closeSheet(page);
  await button(page, 'Settings').click();
  await button(page, 'Disconnect Mastodon').click();
  await expect(page.getByText('Disconnected from Mastodon.')).toBeVisible();
  await expect(await whoAmI()).not.toBeOK();
});
