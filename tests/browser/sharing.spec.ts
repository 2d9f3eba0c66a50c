import { expect, type Page } from '@playwright/test';
import { noiseTake } from '../../server/testing/takes';
import { storedOfKind, storedTexts } from '../durability/support/browserStore';
import { expectAccessible } from './support/axe';
import {
  closeSheet,
  CREDIT,
  launchWith,
  sheet,
  shownLink,
  signUp,
  signUpInSettings,
  test,
  throttle,
  uploadUnderWay,
} from './support/online';
import { button } from './support/steps';

const NIGHT_DRIVE = { title: 'Night drive', seconds: 1 };

const terms = (page: Page) => page.getByRole('checkbox', { name: 'I accept the hosting terms' });
const statuses = async (page: Page) => (await storedOfKind(page, 'share')).map(({ upload }) => upload.status);

/** From My Remixes, signed out, to the link. */
async function upload(page: Page): Promise<string> {
  await button(page, 'Upload').click();
  await terms(page).click();
  await signUp(button(page, 'Sign in and upload'));
  return shownLink(page);
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance check 7: offline, Upload fails; Retry succeeds online, and a friend can play the link', async ({
  page,
  context,
  browser,
}) => {
  await launchWith(page, [{ title: 'Night drive', seconds: 5 }]);
  await signUpInSettings(page);

  await context.setOffline(true);
  await button(page, 'Upload').click();
  await expect(sheet(page).getByRole('alert')).toContainText("You're offline");
  await expect.poll(() => statuses(page)).toEqual(['failed']);
  await expect(sheet(page)).toContainText(CREDIT);
  await terms(page).click();
  const tried = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/takes'));
  await button(page, 'Retry').click();
  await tried;
  await expectAccessible(page, 'A failed upload');
  await expect.poll(() => statuses(page)).toEqual(['failed']);

  await context.setOffline(false);
  await button(page, 'Retry').click();
  await button(page, 'Copy link').click();
  await expect.poll(() => statuses(page)).toEqual(['done']);
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(await shownLink(page));

  const friend = await browser.newPage();
  await friend.goto(link);
  await expect(friend.getByText(CREDIT)).toBeVisible();
  await button(friend, 'Play Night drive').click();
  await expect
    .poll(() => friend.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime))
    .toBeGreaterThan(0.5);
  await friend.close();
});

test('an upload can be cancelled, comes back failed after a crash, and goes on behind a closed sheet', async ({
  page,
  site,
}) => {
  await launchWith(page, [{ title: 'Night drive', seconds: 20 }]);
  await signUpInSettings(page);
  const unthrottle = await throttle(page, 100_000);
  await button(page, 'Upload').click();
  await terms(page).click();
  await sheet(page).getByRole('button', { name: 'Upload' }).click();
  await uploadUnderWay(page);
  await button(page, 'Cancel').click();

  await sheet(page).getByRole('button', { name: 'Upload' }).click();
  await uploadUnderWay(page);
  await expect.poll(() => statuses(page)).toEqual(['uploading']);
  await page.reload();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await button(page, 'Upload').click();
  await expect(sheet(page).getByRole('alert')).toContainText('The app closed');

  await button(page, 'Retry').click();
  await uploadUnderWay(page);
  await closeSheet(page);
  await expect(page.getByText(/^Sending \d+%$/)).toBeVisible();
  await unthrottle();
  await expect(page.getByText('Link is live: “Night drive”.')).toBeVisible();
  await expect.poll(site.storedFiles).toHaveLength(1);
});

test('a link can be taken down after its recording is deleted', async ({ page, request }) => {
  await launchWith(page, [NIGHT_DRIVE]);
  const link = await upload(page);
  await closeSheet(page);
  await button(page, 'Delete Night drive').click();
  await button(page, 'Delete recording').click();
  await expect.poll(() => statuses(page)).toEqual([]);
  await expect(await request.get(link)).toBeOK();

  await button(page, 'Settings').click();
  await button(page, 'Take down Night drive').waitFor();
  await expectAccessible(page, 'Listen links');
  await button(page, 'Take down Night drive').click();
  await button(page, 'Take link down').click();
  await expect(page.getByText(/^No links yet/)).toBeVisible();
  await expect(await request.get(link)).not.toBeOK();
});

test('the token is never stored with the records, and deleting the account ends it and its links', async ({
  page,
  request,
  site,
}) => {
  await launchWith(page, [NIGHT_DRIVE]);
  const link = await upload(page);
  const [{ tokenRef }] = await storedOfKind(page, 'account');
  const { accessToken, refreshToken } = JSON.parse(
    await page.evaluate((ref) => sessionStorage[ref], tokenRef),
  );
  expect(JSON.stringify(await storedTexts(page))).not.toMatch(new RegExp(`${accessToken}|${refreshToken}`));

  await closeSheet(page);
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in to Music Remix')).toBeVisible();
  await expect.poll(() => statuses(page)).toEqual([]);
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
  await expect(await request.get(link)).not.toBeOK();
  expect(await site.storedFiles()).toEqual([]);
});

test('a 10-minute take is uploaded whole, without being read into memory', async ({ page, request }) => {
  const flac = noiseTake(600, () => 0.1);
  await launchWith(page, [{ title: 'Long set', seconds: 600, flac }]);
  await page.evaluate(`{
    window.bytesRead = 0;
    for (const name of ['arrayBuffer', 'bytes', 'stream', 'text']) {
      const read = Blob.prototype[name];
      Blob.prototype[name] = function () { return (bytesRead += this.size), read.call(this); };
    }
    window.FileReader = undefined;
  }`);
  const link = await upload(page);
  // Only its header and last frames are read, to check that it is sealed.
  expect(await page.evaluate('bytesRead')).toBeLessThan(flac.length / 1000);
  expect(await (await request.get(link)).text()).toContain('10:00');
});
