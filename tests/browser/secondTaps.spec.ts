import type { Locator, Page } from '@playwright/test';
import { pointOn, secondTapGuardGone, type Point } from './support/fingers';
import { clipOf, openStudioWith } from './support/grid';
import { button, openTab, openTrack, play, saveTake } from './support/steps';
import { makeTake } from './support/takes';
import { expect, test } from './support/test';

const tapAt = (page: Page, { x, y }: Point) => page.touchscreen.tap(x, y);

/** Stops the page's clock, so that on any machine the taps come within the guard's time. */
async function quickly(page: Page, taps: () => Promise<void>): Promise<void> {
  await secondTapGuardGone(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await taps();
  await page.clock.resume();
  await secondTapGuardGone(page);
}

async function doubleTap(page: Page, first: Locator, second = first): Promise<void> {
  const from = await pointOn(first);
  await quickly(page, async () => {
    await tapAt(page, from);
    await page.clock.runFor(150);
    const box = second === first ? null : await second.boundingBox();
    await tapAt(page, box ? { x: box.x + box.width / 2, y: box.y + box.height / 2 } : from);
  });
}

const GUARDED = { atOnce: true, later: true };

/** Taps a button, and tells whether a second tap on it, or `elsewhere`, would be ignored. */
async function guardedAfter(page: Page, name: string, elsewhere?: Point) {
  const target = await pointOn(button(page, name));
  const isGuarded = () =>
    page.evaluate(
      ({ x, y }) => !!document.elementFromPoint(x, y)?.closest('[data-testid="second-tap guard"]'),
      elsewhere ?? target,
    );
  const guarded = { atOnce: false, later: false };
  await quickly(page, async () => {
    await tapAt(page, target);
    guarded.atOnce = await isGuarded();
    await page.clock.runFor(100);
    guarded.later = await isGuarded();
  });
  return guarded;
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openStudioWith(page, [[clipOf('steady/tone', 4, 0, 16)]]);
});

test('a double tap neither confirms a deletion nor makes two copies', async ({ page }) => {
  await openTab(page, 'My Remixes');
  await button(page, 'Options for Given').tap();
  await doubleTap(page, button(page, 'Delete Given'), button(page, 'Delete remix'));
  await button(page, 'Cancel').tap();
  await doubleTap(page, button(page, 'Duplicate Given'));
  await expect(page.getByRole('button', { name: /^Open Given/ })).toHaveCount(2);
});

test('a closing sheet guards what it uncovers, but never Stop', async ({ page }) => {
  await play(page);
  const looping = page.getByRole('switch', { name: 'Looping' });
  const wasLooping = await looping.isChecked();
  const points = [await pointOn(looping), await pointOn(button(page, 'Stop'))];
  await button(page, 'Add loops').tap();
  const close = await pointOn(button(page, 'Close'));
  await quickly(page, async () => {
    for (const point of [close, ...points]) {
      await tapAt(page, point);
      await page.clock.runFor(100);
    }
  });
  await expect(button(page, 'Play')).toBeVisible();
  await expect(looping).toBeChecked({ checked: wasLooping });
});

test('a double tap on Rec starts a recording and does not finish it', async ({ page }) => {
  await doubleTap(page, button(page, 'Record'));
  await expect(button(page, 'Finish recording')).toContainText('0:03');
});

test('a double tap on a track only opens it, and one on Jam stops none of its pads', async ({ page }) => {
  await openTab(page, 'Library');
  await doubleTap(page, page.getByRole('button', { name: 'Steady,' }), button(page, 'Jam'));
  await doubleTap(page, button(page, 'Jam'));
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Bar (?!1$)/);
  await expect(page.getByRole('button', { name: /, playing$/ })).toHaveCount(3);
});

test('a double click on Jam makes one jam, and selects no text on its page', async ({ page }) => {
  await openTrack(page, 'Steady');
  await button(page, 'Jam').dblclick();
  await expect(button(page, 'Stop')).toBeVisible();
  expect(await page.evaluate('getSelection().type')).not.toBe('Range');
  await openTab(page, 'My Remixes');
  await expect(page.getByText(/· 12 loops$/)).toBeVisible();
});

test('the XY pad takes a second tap only while it is in front', async ({ page }) => {
  const xyPad = await pointOn(page.getByRole('slider', { name: 'XY pad' }));
  await button(page, 'Add loops').tap();
  expect((await guardedAfter(page, 'Close', xyPad)).later).toBe(false);
  expect(await guardedAfter(page, 'Add loops', xyPad)).toEqual(GUARDED);
  await button(page, 'Close').tap();

  await openTab(page, 'My Remixes');
  await button(page, 'Options for Given').tap();
  await button(page, 'Delete Given').tap();
  expect(await guardedAfter(page, 'Cancel', xyPad)).toEqual(GUARDED);
});

test('a double tap on one step of a contest entry does not take the next', async ({ page }) => {
  await makeTake(page);
  await saveTake(page, 'Mine');
  await openTab(page, 'Contest');
  await button(page, 'Enter').tap();
  for (const step of ['Choose Mine', 'Change recording'])
    expect(await guardedAfter(page, step)).toEqual(GUARDED);
});
