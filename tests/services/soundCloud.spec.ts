// Against a strict stand-in, through the real server's token broker.
import { expect } from '@playwright/test';
import { SHORT_TAKE } from '../../server/testing/takes';
import { sha256 } from '../../src/services/online/testing/sha256';
import { startSoundCloudStandIn } from '../../src/services/online/testing/soundCloudStandIn';
import {
  authorize,
  closeSheet,
  CREDIT,
  key,
  launchWith,
  sheet,
  shownLink,
  test as onlineTest,
} from '../browser/support/online';
import { button } from '../browser/support/steps';
import { storedOfKind } from '../durability/support/browserStore';

const test = onlineTest.extend<{ soundCloud: Awaited<ReturnType<typeof startSoundCloudStandIn>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  soundCloud: async ({}, provide) => {
    const soundCloud = await startSoundCloudStandIn();
    await provide(soundCloud);
    await soundCloud.stop();
  },
  siteEnv: ({ soundCloud }, provide) => provide(soundCloud.serverEnv),
});

test('Upload goes to SoundCloud when the server is set up for it', async ({ page, site, soundCloud }) => {
  await launchWith(page, [{ title: 'Night drive', seconds: 1, flac: SHORT_TAKE }]);
  await button(page, 'Upload').click();
  await expect(sheet(page)).toContainText('Your SoundCloud account');
  await page.getByRole('radio', { name: 'Private' }).click();
  await authorize(button(page, 'Sign in and upload'));
  const link = await shownLink(page);
  expect(soundCloud.tracks).toMatchObject([
    {
      permalink_url: link,
      title: 'Night drive',
      description: expect.stringMatching(CREDIT),
      sharing: 'private',
      downloadable: false,
      hash: sha256(SHORT_TAKE),
    },
  ]);
  expect(await site.storedFiles()).toEqual([]);

  await expect.poll(() => storedOfKind(page, 'share')).toMatchObject([{ upload: { status: 'done' } }]);

  // An hour later, and after a reload.
  soundCloud.accessTokens.clear();
  await page.reload();
  await button(page, 'Upload').click();
  await button(page, 'Upload again').click();
  await key(sheet(page), 'Upload').click();
  expect(await shownLink(page)).not.toBe(link);
  expect(soundCloud.grants).toEqual(['authorization_code', 'refresh_token']);

  await closeSheet(page);
  await button(page, 'Settings').click();
  await button(page, 'Disconnect SoundCloud').click();
  await expect(page.getByText('Disconnected from SoundCloud.')).toBeVisible();
  expect([soundCloud.accessTokens.size, await page.evaluate(() => sessionStorage.length)]).toEqual([0, 0]);
});
