// Shaping a starter by real touch input, within a number of touches.
import type { Locator, Page } from '@playwright/test';
import { decodeFlac } from '@/services/core/flac/testing/decodeFlac';
import { bandDb, likeness, toggle } from './support/deck';
import { pointOn, type Point } from './support/fingers';
import { clipLabels, spotOn } from './support/grid';
import { storedTake } from './support/measure';
import { button, play } from './support/steps';
import { review } from './support/takes';
import { expect, test } from './support/test';

test.use({ pack: 'demo' });

// The first track's starter, in bars from 0: Intro 0, Build 4, Drop 8, Break 24, Drop 2 at 32, Outro 40.
const [TRACK, BPM] = ['First Light', 124];
const [KICK, TOPS, BASS] = [0, 1, 2];

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: `${TRACK},` }).tap();
  await button(page, 'Remix this track').tap();
  await expect(page.getByTestId('section')).toHaveCount(6);
});

/** Runs the steps, and counts the fingers that the page itself saw come down. */
async function touchesFor(page: Page, steps: () => Promise<unknown>): Promise<number> {
  await page.evaluate(`{
    window.touches = 0;
    window.countTouch ??= ({ pointerType }) => (touches += pointerType === 'touch' ? 1 : Infinity);
    addEventListener('pointerdown', countTouch, true);
  }`);
  await steps();
  return page.evaluate('touches');
}

async function tap(page: Page, at: Promise<Point>): Promise<void> {
  const { x, y } = await at;
  await page.touchscreen.tap(x, y);
}

const labelsOf = (items: Locator) => items.evaluateAll((all) => all.map((item) => item.ariaLabel));
const tapSection = (page: Page, name: string) => tap(page, pointOn(page.getByLabel(`${name}, section`)));

/** The clips that sound in a bar, as their loop, track and lane. */
async function clipsAt(page: Page, bar: number): Promise<string[]> {
  return (await clipLabels(page)).flatMap((label) => {
    const [, words, first, last = first] = /^(.*), bars? (\d+)(?: to (\d+))?$/.exec(label)!;
    return Number(first) <= bar + 1 && bar < Number(last) ? words : [];
  });
}

/** Two touches: the clip, and the best offer from a track that is not among these. Gives that track. */
async function swapAt(page: Page, lane: number, bar: number, usedTracks = [TRACK]): Promise<string> {
  await tap(page, spotOn(page, lane, bar + 0.5));
  const offers = page.getByRole('radiogroup', { name: 'Swap', exact: true }).getByRole('radio');
  await expect(offers.first()).toHaveAttribute(
    'aria-label',
    (await clipsAt(page, bar)).find((clip) => clip.endsWith(`lane ${lane + 1}`))!.replace(/, lane \d$/, ''),
  );
  const offer = offers.filter({ hasNotText: new RegExp(usedTracks.join('|')) }).first();
  await expect(offer).toBeInViewport();
  const words = (await offer.getAttribute('aria-label'))!;
  await offer.tap();
  await expect.poll(() => clipsAt(page, bar)).toContain(`${words}, lane ${lane + 1}`);
  return words.split(', ').at(-1)!;
}

test('another bass takes two touches, in the same key and without stopping', async ({ page }) => {
  await play(page);
  const key = await page.getByRole('button', { name: /^Key,/ }).innerText();
  const before = await clipLabels(page);
  expect(await touchesFor(page, () => swapAt(page, BASS, 12))).toBe(2);
  await expect(button(page, 'Stop')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Key,/ })).toHaveText(key, { useInnerText: true });
  await button(page, 'Undo').tap();
  await expect.poll(() => clipLabels(page)).toEqual(before);
});

test('other drums for the second drop take four touches, and leave the first alone', async ({ page }) => {
  const firstDrop = await clipsAt(page, 12);
  const touches = await touchesFor(page, async () => {
    await swapAt(page, KICK, 35);
    await swapAt(page, TOPS, 35);
  });
  expect(touches).toBe(4);
  expect(await clipsAt(page, 12)).toEqual(firstDrop);
});

test('copying a six-lane drop takes two touches, dropping the kick before it three, and sweeping into it two', async ({
  page,
}) => {
  const drop = await clipsAt(page, 8);
  expect(drop).toHaveLength(6);
  const copying = await touchesFor(page, async () => {
    await tapSection(page, 'Drop');
    await button(page, 'Duplicate').tap();
  });
  expect(copying).toBe(2);
  await expect.poll(() => clipsAt(page, 24)).toEqual(drop);

  const dropping = await touchesFor(page, async () => {
    await tap(page, spotOn(page, KICK, 22));
    await toggle(page, 'Cut').tap();
    await expect(button(page, 'Silence bar 24')).toBeInViewport();
    await button(page, 'Silence bar 24').tap();
  });
  expect(dropping).toBe(3);
  const kicks = async (bar: number) =>
    (await clipsAt(page, bar)).filter((clip) => clip.endsWith('lane 1')).length;
  await expect.poll(() => Promise.all([22, 23, 24].map(kicks))).toEqual([1, 0, 1]);

  const sweeping = await touchesFor(page, async () => {
    const { y } = await pointOn(page.getByTestId('moves'));
    await page.touchscreen.tap((await spotOn(page, 0, 22.5)).x, y);
    await button(page, 'Sweep up').tap();
  });
  expect(sweeping).toBe(2);
  await expect.poll(() => labelsOf(page.getByTestId('move'))).toContain('Sweep up, move, bars 21 to 24');
});

test('a three-minute song of three tracks takes under 25 touches, and is recorded as arranged', async ({
  page,
}) => {
  const twice = page.getByRole('radio', { name: 'Play 2 times' });
  const touches = await touchesFor(page, async () => {
    for (const name of ['Drop 2', 'Drop']) {
      await tapSection(page, name);
      await expect(page.getByRole('button', { name: `Edit ${name},` })).toBeVisible();
      await twice.tap();
    }
    await button(page, 'Duplicate').tap();
    const second = await swapAt(page, KICK, 30);
    await swapAt(page, BASS, 30, [TRACK, second]);
    await expect(page.getByRole('button', { name: /^Rename .* 3:14$/ })).toBeVisible();
    expect(new Set((await clipsAt(page, 30)).map((clip) => clip.split(', ').at(-2))).size).toBe(3);
    await button(page, 'Make recording').tap();
  });
  expect(touches).toBeLessThanOrEqual(25);
  await expect(review(page)).toBeVisible({ timeout: 120_000 });

  const [left] = await decodeFlac(await storedTake(page));
  const barS = 240 / BPM;
  expect(left.length / 48_000).toBeGreaterThan(100 * barS);
  const from = (bar: number, bars: number) =>
    left.subarray(Math.round(bar * barS * 48_000), Math.round((bar + bars) * barS * 48_000));
  // As heard: the drop at 8 and again at 24, its copy at 40 and 56, and the break at 72.
  const likeSixteenBarsOn = (bar: number) => likeness(from(bar, 20), 16 * barS);
  expect(likeSixteenBarsOn(10)).toBeGreaterThan(0.9);
  expect(likeSixteenBarsOn(26)).toBeLessThan(0.7);
  expect(likeSixteenBarsOn(42)).toBeGreaterThan(0.9);
  expect(bandDb(from(73, 2), 30, 100)).toBeLessThan(bandDb(from(10, 2), 30, 100) - 10);
});

test('with the deck folded, clips have 60% of a small phone, and all eight lanes', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await button(page, 'Fold the deck').tap();
  const share = async () => {
    const { width, height } = (await page.getByTestId('grid').boundingBox())!;
    return (width * height) / (360 * 640);
  };
  await expect.poll(share).toBeGreaterThanOrEqual(0.6);
  await expect(toggle(page, 'Mute lane 8')).toBeInViewport({ ratio: 0.99 });
});
