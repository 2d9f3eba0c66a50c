import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { formatDuration } from '../../src/config/formatDuration';
import { BLOCK_FRAMES } from '../../src/services/core/flac/format';
import { expectReading, slider } from '../browser/support/deck';
import { button, saveTake } from '../browser/support/steps';
import {
  hearTake,
  makeTake,
  notice,
  recordedSeconds,
  recordFor,
  review,
  titleField,
  watchPlayer,
} from '../browser/support/takes';
import { seedBrowser, storedFile, storedFileNames, storedOfKind } from './support/browserStore';
import { cutTakes } from './support/cutTakes';
import { decodeTake } from './support/decodeTake';
import { test } from './support/durabilityTest';
import { fastForward, fitAccelerator } from './support/fastForward';
import { lastOpen, RATE, remixOfTone, statedFrames, together } from './support/samples';

// Noise does not compress, so it fills a disk soonest.
const inStudio = together(remixOfTone('Tune', 'steady/noise'), lastOpen('Tune'));

async function openStudio(page: Page): Promise<void> {
  await Promise.all([watchPlayer(page), fitAccelerator(page)]);
  await seedBrowser(page, inStudio);
  await page.goto('/studio');
}

async function theTake(page: Page, status: string) {
  await expect.poll(() => storedOfKind(page, 'recording')).toMatchObject([{ status }]);
  return (await storedOfKind(page, 'recording'))[0];
}

/** Checks that the file is whole and states its own length, and gives that in seconds. */
async function wholeSeconds(page: Page, fileUri: string): Promise<number> {
  const file = await storedFile(page, fileUri);
  expect(decodeTake(file)).toHaveLength(statedFrames(file));
  return statedFrames(file) / RATE;
}

/** Gives a function that leaves the app this many bytes more, or with none, all it wants. */
async function diskOf(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  return async (freeBytes?: number) => {
    const { usage } = await cdp.send('Storage.getUsageAndQuota', { origin });
    const quotaSize = freeBytes === undefined ? undefined : usage + freeBytes;
    await cdp.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  };
}

test('takes that were cut at random bytes are offered at the next launch, whole and seekable', async ({
  page,
}) => {
  const { stored, cuts, sound } = cutTakes();
  await watchPlayer(page);
  await seedBrowser(page, stored);
  await page.goto('/');
  await expect(titleField(page)).toHaveValue(cuts.at(-1)!.id);

  const kept = cuts.filter(({ frames }) => frames > 0);
  const durations = async () =>
    Object.fromEntries((await storedOfKind(page, 'recording')).map(({ id, durationMs }) => [id, durationMs]));
  await expect
    .poll(durations)
    .toEqual(Object.fromEntries(kept.map(({ id, frames }) => [id, Math.floor(frames / 48)])));
  expect(await storedFileNames(page)).toHaveLength(2 * kept.length);
  for (const { id, frames } of kept) {
    const file = await storedFile(page, `takes/${id}.flac`);
    expect(statedFrames(file)).toBe(frames);
    expect(Buffer.from(decodeTake(file).buffer).equals(Buffer.from(sound.buffer, 0, frames * 2))).toBe(true);
  }

  await slider(page, 'Position').click();
  await button(page, 'Play').click();
  await hearTake(page, cuts.at(-1)!.frames / RATE / 2);
});

test('recording is blocked under 50 MB, and ends whole when space runs low', async ({ launch }) => {
  const { page } = await launch();
  await openStudio(page);
  const leaveFree = await diskOf(page);
  await leaveFree(49_000_000);
  await button(page, 'Record').click();
  await expect(notice(page, 'Recording needs 50 MB of free storage.')).toBeVisible();
  expect(await storedFileNames(page)).toEqual([]);

  await leaveFree(52_000_000);
  await recordFor(page, 2);
  await leaveFree(9_000_000);
  await expect(notice(page, 'Storage is nearly full, so recording stopped.')).toBeVisible();
  await expect(review(page)).toBeVisible();
  expect(await wholeSeconds(page, (await theTake(page, 'unsaved')).fileUri)).toBeGreaterThanOrEqual(2);
});

test('a disk that fills in mid-frame, with quota to spare, ends the take whole and says why', async ({
  page,
}) => {
  const roomBytes = 200_000;
  await page.route('**/workers/take.js', async (route) => {
    const response = await route.fetch();
    const fillingDisk = `{
      const { write } = FileSystemSyncAccessHandle.prototype;
      FileSystemSyncAccessHandle.prototype.write = function (bytes) {
        const written = write.call(this, bytes.subarray(0, ${roomBytes} - this.getSize()));
        if (written < bytes.length) throw new DOMException('No space is left.', 'QuotaExceededError');
        return written;
      };
    }`;
    await route.fulfill({ response, body: fillingDisk + (await response.text()) });
  });
  await seedBrowser(page, inStudio);
  await page.goto('/studio');
  await button(page, 'Record').click();
  await expect(notice(page, 'Storage is nearly full, so recording stopped.')).toBeVisible();
  await expect(review(page)).toBeVisible();

  const { fileUri, durationMs } = await theTake(page, 'unsaved');
  expect(await wholeSeconds(page, fileUri)).toBeCloseTo(durationMs / 1000, 2);
  // Only the torn frame is lost, and a frame is at most its samples and a short header.
  const lostBytes = roomBytes - (await storedFile(page, fileUri)).length;
  expect(lostBytes).toBeLessThan(4 * BLOCK_FRAMES + 32);
});

test('a take outlives a quota that runs out with no warning, and then a kill', async ({ launch }) => {
  const first = await launch();
  await openStudio(first.page);
  await recordFor(first.page, 2);
  const { fileUri } = await theTake(first.page, 'writing');
  await (
    await diskOf(first.page)
  )(0);
  void fastForward(first.page, fileUri, 600).catch(() => {});
  await expect(review(first.page)).toBeVisible({ timeout: 120_000 });
  await first.kill();

  const { page } = await launch();
  await page.goto('/');
  await expect(review(page)).toBeVisible();
  expect(await wholeSeconds(page, fileUri)).toBeGreaterThan(1);
});

test('interrupted at 12 s, Review opens with 12 s', async ({ launch }) => {
  const { page } = await launch();
  await page.addInitScript(`{
    const resume = AudioContext.prototype.resume;
    AudioContext.prototype.resume = function () { return resume.call((window.soundCard = this)); };
  }`);
  await openStudio(page);
  await recordFor(page, 1);
  const { fileUri } = await theTake(page, 'writing');
  await fastForward(page, fileUri, 11);
  await page.waitForFunction(`soundedFrames >= ${12.1 * RATE}`);
  // However late a busy machine delivers the interruption, the take must hold just what had sounded by then.
  await page.evaluate('soundCard.suspend()');
  await expect(review(page)).toBeVisible();
  const soundedS = (await page.evaluate<number>('soundedFrames')) / RATE;
  const keptS = await wholeSeconds(page, fileUri);
  expect(keptS).toBeCloseTo(soundedS, 1);
  await expectReading(page, 'Position', `0:00 of ${formatDuration(keptS * 1000)}`);
});

test('recordings play after the browser’s profile has moved', async ({ launch, folder }) => {
  const before = await launch('old');
  await openStudio(before.page);
  await makeTake(before.page, 2);
  await saveTake(before.page, 'Moved');
  await theTake(before.page, 'saved');
  await before.context.close();
  await rename(join(folder, 'old'), join(folder, 'new'));

  const { page } = await launch('new');
  await watchPlayer(page);
  await page.goto('/remixes');
  await button(page, 'Play Moved').click();
  await hearTake(page);
});

const ISOLATION = {
  'cross-origin-opener-policy': 'same-origin',
  'cross-origin-embedder-policy': 'require-corp',
};

test('a take stops itself at 10 minutes, having needed within 10 MB of its first minute', async ({
  launch,
}) => {
  const { page, context } = await launch('profile', ['--enable-blink-features=ForceEagerMeasureMemory']);
  // Only an isolated page may weigh itself.
  await context.route('**', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), ...ISOLATION } });
  });
  // It collects garbage first, and counts the page with its workers.
  const memoryBytes = () =>
    page.evaluate<number>('performance.measureUserAgentSpecificMemory().then(({ bytes }) => bytes)');
  await openStudio(page);
  await recordFor(page, 1);
  const { fileUri } = await theTake(page, 'writing');
  await fastForward(page, fileUri, 60);
  const atOneMinute = await memoryBytes();
  await fastForward(page, fileUri, 580);
  await expect.poll(() => recordedSeconds(page)).toBeGreaterThanOrEqual(579);
  expect(await memoryBytes()).toBeLessThan(atOneMinute + 10e6);

  await fastForward(page, fileUri, 599);
  await expect(notice(page, 'A recording lasts 10 minutes at most')).toBeVisible();
  const { durationMs } = await theTake(page, 'unsaved');
  expect(durationMs).toBeGreaterThan(599_900);
  expect(durationMs).toBeLessThanOrEqual(600_000);

  await slider(page, 'Position').click();
  await button(page, 'Play').click();
  await hearTake(page, 300);
  await saveTake(page, 'Marathon');
  await Promise.all([page.waitForEvent('download'), button(page, 'Save or send file').click()]);
  expect(await memoryBytes()).toBeLessThan(atOneMinute + 10e6);
});
