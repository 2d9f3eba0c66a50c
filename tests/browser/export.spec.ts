import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { decodeFlac } from '@/services/core/flac/testing/decodeFlac';
import { storedOfKind } from '../durability/support/browserStore';
import { expectAccessible } from './support/axe';
import { expectGainRule, expectM4a, expectVideo, flacOf, onsets, probe, SOUNDS } from './support/exports';
import { chooseMore, closeSheet, launchWith } from './support/online';
import { addLoops, button } from './support/steps';
import { makeTake } from './support/takes';
import { expect, test } from './support/test';

const slider = (page: Page, name: string) => page.getByRole('slider', { name });

/** Waits for as long as the encoder works. */
async function made(page: Page, key: string): Promise<void> {
  const failure = page.getByText(/could not be made|cannot make/);
  await button(page, key).or(failure).waitFor({ timeout: 0 });
  expect(await failure.allInnerTexts()).toEqual([]);
}

async function downloaded(page: Page, key: string) {
  await made(page, key);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, key).click()]);
  return { name: download.suggestedFilename(), file: await readFile(await download.path()) };
}

test('two touches take a trimmed recording from Review to the share sheet, as a video', async ({ page }) => {
  await page.addInitScript(`
    window.touches = 0;
    addEventListener('pointerdown', () => touches++, true);
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file], text }) => {
      const pressed = navigator.userActivation.isActive;
      const bytes = new Uint8Array(await file.arrayBuffer()).toBase64();
      window.shared = { touches, pressed, text, name: file.name, type: file.type, bytes };
    };`);
  await page.goto('/');
  await addLoops(page, 'Steady', ['Clicks', 'Bass']);
  await makeTake(page, 5);

  // A bar is 1.875 seconds long.
  await slider(page, 'Trim end').press('Home');
  await expect(slider(page, 'Trim end')).toHaveAttribute('aria-valuetext', '0:02');
  await slider(page, 'Trim end').press('ArrowRight');
  await slider(page, 'Trim start').press('ArrowRight');
  await expect(slider(page, 'Position')).toHaveAttribute('aria-valuetext', '0:00 of 0:02');

  await page.evaluate('touches = 0');
  await button(page, 'Share video').tap();
  await made(page, 'Send video');
  await page.waitForFunction(() => document.querySelector('video').currentTime > 0);
  await expectAccessible(page, 'Share video');
  await button(page, 'Send video').tap();

  const { bytes, ...shared } = await (await page.waitForFunction(() => window.shared)).jsonValue();
  expect(shared).toEqual({
    touches: 2,
    pressed: true,
    name: expect.stringMatching(/\.mp4$/),
    type: 'video/mp4',
    text: expect.stringMatching(/A remix of music by Test Signals.*\nhttp.+#\d/),
  });
  expectVideo(Buffer.from(bytes, 'base64'), 1.875);
  expect(await storedOfKind(page, 'recording')).toMatchObject([
    { status: 'saved', trim: { startMs: 1875, endMs: 3750 }, trackIds: ['steady'] },
  ]);
});

test('with no share sheet the video is a download, whose sound keeps time with its picture', async ({
  page,
}) => {
  const flac = flacOf(4, SOUNDS.late);
  await launchWith(page, [{ title: 'שלום 🔥 a/b', seconds: 4, flac }]);
  await button(page, 'Share').click();
  const { name, file } = await downloaded(page, 'Download video');
  expect(name).toMatch(/\.mp4$/);
  expectVideo(file, 4);
  expectGainRule(flac, file);
  const { soundS, pictureS } = onsets(file);
  expect(soundS).toBeCloseTo(2, 2);
  expect(Math.abs(pictureS - soundS)).toBeLessThanOrEqual(1 / 30);
});

test('the preview can be paused before its first frame, and then plays', async ({ page }) => {
  await launchWith(page, [{ title: 'Brief', seconds: 1 }]);
  await page.evaluate(() =>
    new MutationObserver((_, observer) => {
      const pause = document.querySelector<HTMLElement>('[aria-label="Pause video"]');
      if (pause) observer.disconnect();
      pause?.click();
    }).observe(document.body, { childList: true, subtree: true }),
  );
  await button(page, 'Share').click();
  await made(page, 'Play video');
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await button(page, 'Play video').click();
  await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
});

for (const sound of ['loudest', 'quiet', 'spiky'] as const) {
  test(`the M4A of the ${sound} sound has the one gain, a cover and the credit`, async ({ page }) => {
    const flac = flacOf(3, SOUNDS[sound]);
    await launchWith(page, [{ title: 'Été', seconds: 3, flac }]);
    await button(page, 'Share').click();
    await chooseMore(page, 'Audio file');
    await button(page, 'Make M4A').click();
    const { name, file } = await downloaded(page, 'Download M4A');
    expect(name).toMatch(/\.m4a$/);
    expectM4a(file, 'Été', 3);
    expectGainRule(flac, file);
  });
}

test('Cancel and closing end the encoder, and what is saved is trimmed and faded', async ({ page }) => {
  const encoders = () => page.workers().filter((worker) => worker.url().includes('export')).length;
  await launchWith(page, [{ title: 'Long', seconds: 100, flac: flacOf(100, SOUNDS.loudest) }]);
  expect(encoders()).toBe(0);
  await button(page, 'Share').click();
  await page.getByRole('radio', { name: 'All 1:40' }).click();
  await button(page, 'Cancel').click();
  await expect.poll(encoders).toBe(0);
  await button(page, 'Make video').click();
  await expect.poll(encoders).toBe(1);
  await closeSheet(page);
  await expect.poll(encoders).toBe(0);

  await button(page, 'Trim').click();
  await slider(page, 'Trim end').press('Home');
  await slider(page, 'Trim end').press('PageUp');
  await page.getByRole('switch', { name: 'Fade out' }).click();
  await button(page, 'Save').click();
  const { file } = await downloaded(page, 'Save or send file');
  expect(probe(file).format).toMatchObject({ duration: '11.000000', tags: { TITLE: 'Long' } });
  const [left] = await decodeFlac(file);
  expect(Math.abs(left[48_000])).toBe(32767);
  expect(Math.abs(left[10 * 48_000])).toBeLessThan(3000);
});
