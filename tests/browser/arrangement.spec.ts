// The grid under real touch input.
import type { Page } from '@playwright/test';
import { slider, toggle } from './support/deck';
import { fingersOn, pointOn, type Point } from './support/fingers';
import { clipLabels, clipOf, expectClips, openStudioWith, spotOn } from './support/grid';
import { button, play } from './support/steps';
import { expect, test } from './support/test';

const clicks = (startBar: number, repeats = 1) => clipOf('steady/clicks', 4, startBar, repeats);
const tone = (startBar: number, repeats = 1) => clipOf('steady/tone', 4, startBar, repeats);
const CLICKS = 'Clicks, Steady, lane 1, bars 1 to 4';

const tap = async (page: Page, at: Promise<Point>) => page.touchscreen.tap((await at).x, (await at).y);
const firstBarX = async (page: Page) => (await spotOn(page, 0, 0)).x;
const barWidth = async (page: Page) => (await page.getByTestId('all bars').boundingBox())!.width / 64;

/** Rests a finger on a clip until it is picked up. */
async function pickUp(page: Page, lane: number, bar: number) {
  const finger = await (await fingersOn(page))(await spotOn(page, lane, bar));
  await expect(page.getByTestId('selected')).toBeVisible();
  return finger;
}

async function drag(page: Page, from: Point, to: Point) {
  const finger = await (await fingersOn(page))(from);
  await finger.slideTo(to, 4);
  await finger.lift();
}

/** The page's clock stands still meanwhile, so that no delay of the machine's is taken for a resting finger. */
async function swipe(page: Page, from: Point, to: Point) {
  await page.clock.pauseAt(Date.now() + 3_600_000);
  await drag(page, from, to);
  await page.clock.resume();
}

test('acceptance check 3: a clip dropped on another snaps to the next free bar, where its ghost showed', async ({
  page,
}) => {
  await openStudioWith(page, [[clicks(0)], [tone(8)]]);
  const finger = await pickUp(page, 1, 9);
  await finger.slideTo(await spotOn(page, 0, 3));
  const barFour = await spotOn(page, 0, 4);
  await expect.poll(async () => (await page.getByTestId('ghost').boundingBox())?.x).toBeCloseTo(barFour.x, 0);
  await finger.lift();
  await expectClips(page, [CLICKS, 'Tone, Steady, lane 1, bars 5 to 8']);

  await button(page, 'Undo').tap();
  await expectClips(page, [CLICKS, 'Tone, Steady, lane 2, bars 9 to 12']);
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Redo').tap();
  await expectClips(page, [CLICKS, 'Tone, Steady, lane 1, bars 5 to 8']);
});

test('a drop on a full lane is refused with a reason', async ({ page }) => {
  await openStudioWith(page, [[clicks(0, 16)], [tone(0)]]);
  const finger = await pickUp(page, 1, 1);
  await finger.slideTo(await spotOn(page, 0, 6));
  await finger.lift();
  await expect(page.getByText('That spot is taken.')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('the end of a clip drags in whole repeats, up to the next clip', async ({ page }) => {
  await openStudioWith(page, [[clicks(0), tone(14)]]);
  await tap(page, spotOn(page, 0, 1));
  await expect(button(page, 'Edit Clicks, bars 1-4')).toBeVisible();
  for (const [fromBar, toBar, words] of [
    [4.3, 7.5, '1 to 8'],
    [8.3, 15.9, '1 to 12'],
    [12.3, 0, '1 to 4'],
  ] as const) {
    const finger = await pickUp(page, 0, fromBar);
    await finger.slideTo(await spotOn(page, 0, toBar));
    await finger.lift();
    await expectClips(page, [`Clicks, Steady, lane 1, bars ${words}`, 'Tone, Steady, lane 1, bars 15 to 18']);
  }
});

test('a long press deletes as the finger lifts and offers Undo, but a pause before a drag does not', async ({
  page,
}) => {
  await openStudioWith(page, [[clicks(0)]]);
  const pausing = await pickUp(page, 0, 1);
  await expect(page.getByText('Lift to delete')).toBeVisible();
  await pausing.slideTo(await spotOn(page, 2, 5));
  await pausing.lift();
  await expectClips(page, ['Clicks, Steady, lane 3, bars 5 to 8']);

  const holding = await pickUp(page, 2, 5);
  await expect(page.getByText('Lift to delete')).toBeVisible();
  expect(await clipLabels(page)).toHaveLength(1);
  await holding.lift();
  await expectClips(page, []);
  await page.getByRole('button', { name: 'Undo' }).getByText('Undo').tap();
  await expectClips(page, ['Clicks, Steady, lane 3, bars 5 to 8']);
});

test('a drag that pushes on the edge scrolls to the last bar', async ({ page }) => {
  await openStudioWith(page, [[clicks(0)]]);
  const finger = await pickUp(page, 0, 1);
  await finger.slideTo({ x: 389, y: (await spotOn(page, 0, 0)).y });
  await expect.poll(async () => (await spotOn(page, 0, 64)).x).toBeLessThan(370);
  await finger.lift();
  await expectClips(page, ['Clicks, Steady, lane 1, bars 61 to 64']);
});

test('on a small phone, swipes scroll a grid full of clips both ways and move none', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.clock.install();
  await openStudioWith(
    page,
    Array.from({ length: 8 }, () => [clicks(0, 16)]),
  );
  const start = await spotOn(page, 0, 0);
  await swipe(page, await spotOn(page, 4, 20), await spotOn(page, 1, 8));
  await expect.poll(() => firstBarX(page)).toBeLessThan(start.x - 50);
  await expect.poll(async () => (await spotOn(page, 0, 0)).y).toBeLessThan(start.y - 50);
  await expect(button(page, 'Undo')).toBeDisabled();
  await expect(page.getByTestId('selected')).toBeHidden();
});

test('where the whole song is in view, a sideways swipe on a clip drags it at once, and an upright one never does', async ({
  page,
}) => {
  await page.clock.install();
  await openStudioWith(page, [[clicks(0)]]);
  await swipe(page, await spotOn(page, 0, 1), await spotOn(page, 1, 9));
  await expectClips(page, ['Clicks, Steady, lane 2, bars 9 to 12']);
  await swipe(page, await spotOn(page, 1, 10), await spotOn(page, 5, 10));
  await button(page, 'Undo').tap();
  await expectClips(page, [CLICKS]);
});

test('a handle trims its own clip and never reaches over a neighbour', async ({ page }) => {
  await page.clock.install();
  await openStudioWith(page, [[clicks(0, 2), tone(8)]]);
  await tap(page, spotOn(page, 0, 4));
  await expect(button(page, 'Edit Clicks, bars 1-8')).toBeVisible();
  await swipe(page, await spotOn(page, 0, 0.3), await spotOn(page, 0, 3.3));
  await swipe(page, await spotOn(page, 0, 8.3), await spotOn(page, 0, 10.3));
  await expectClips(page, ['Clicks, Steady, lane 1, bars 4 to 8', 'Tone, Steady, lane 1, bars 11 to 14']);
});

test('neither a rest on an end nor a nudge deletes', async ({ page }) => {
  await page.clock.install();
  await openStudioWith(page, [[clicks(0)]]);
  await page.clock.pauseAt(Date.now() + 3_600_000);
  const putDown = await fingersOn(page);
  for (const [bar, nudge] of [
    [3.8, 0],
    [2, 7],
  ]) {
    const { x, y } = await spotOn(page, 0, bar);
    const finger = await putDown({ x, y });
    await page.clock.runFor(300);
    await finger.slideTo({ x: x + nudge, y }, 2);
    await page.clock.runFor(1000);
    await finger.lift();
    await page.clock.runFor(1000);
  }
  await expect(button(page, 'Edit Clicks, bars 1-4')).toBeVisible();
  await expectClips(page, [CLICKS]);
});

test('a loop lands on the gap that was tapped, and the picker opens on the part of its lane', async ({
  page,
}) => {
  await openStudioWith(page, [[clicks(0)], [], [], [], [tone(0)]]);
  await tap(page, spotOn(page, 4, 9.5));
  await tap(page, pointOn(page.getByTestId('plus')));
  await expect(page.getByRole('radio', { name: 'Lead' })).toBeChecked();
  await button(page, 'Choose High Tone').tap();
  await expectClips(page, [
    CLICKS,
    'Tone, Steady, lane 5, bars 1 to 4',
    'High Tone, Swift, lane 5, bars 10 to 16',
  ]);
});

test('a move is dragged and resized as a clip is, and while playing a tap on a section queues a jump', async ({
  page,
}) => {
  await page.clock.install();
  await openStudioWith(page, [[clicks(0, 4)]], {
    bpm: 70,
    sections: [
      { name: 'Build', startBar: 0 },
      { name: 'Drop', startBar: 12 },
    ],
    moves: [{ name: 'Fade in', startBar: 0, bars: 4, curves: { volume: [[0, 1]] } }],
  });
  const { y } = await pointOn(page.getByTestId('moves'));
  const at = async (bar: number) => ({ x: (await spotOn(page, 0, bar)).x, y });
  await swipe(page, await at(1.5), await at(5.5));
  await expect(button(page, 'Fade in, move, bars 5 to 8')).toBeVisible();
  await swipe(page, await at(7.8), await at(9.8));
  await expect(button(page, 'Fade in, move, bars 5 to 10')).toBeVisible();

  await play(page);
  await expect(page.getByTestId('light')).toBeVisible();
  await tap(page, spotOn(page, -1, 14.5));
  await expect(slider(page, 'Playhead')).toHaveAttribute('aria-valuetext', 'Bar 13');
});

test('a swipe up the Mixer moves no fader, and the transport stays in reach', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openStudioWith(page, [[clicks(0)]]);
  await button(page, 'Mixer').tap();
  await play(page);
  const from = await pointOn(slider(page, 'Volume of lane 4'), 0.2);
  await drag(page, from, { x: from.x + 3, y: from.y - 120 });
  await expect(slider(page, 'Volume of lane 1')).not.toBeInViewport();
  await expect(button(page, 'Undo')).toBeDisabled();
  await toggle(page, 'Skip effects on lane 6').tap();
  await expect(toggle(page, 'Skip effects on lane 6')).toBeChecked();
});

test('a far region opens in view, and silence is explained clear of the ruler', async ({ page }) => {
  await openStudioWith(page, [[clicks(0), clicks(60)]], { region: { startBar: 32, endBar: 40 } });
  await expect(page.getByTestId('loop region')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('The loop region has no clips')).toBeVisible();
  await page.getByTestId('clip').last().press('Shift+ArrowRight');
  const refusal = (await page.getByText('There is no room to make it longer').boundingBox())!;
  expect(refusal.y).toBeGreaterThan((await spotOn(page, 0, 0)).y);
  await button(page, 'Clear the loop region, bars 33 to 40').tap();
  await expect(page.getByText('The loop region has no clips')).toBeHidden();
});

test('a pinch zooms, and so do the keys', async ({ page }) => {
  await openStudioWith(page, [[clicks(0, 4)]]);
  const opening = await barWidth(page);
  const putDown = await fingersOn(page);
  const [left, right] = [await putDown(await spotOn(page, 5, 2)), await putDown(await spotOn(page, 5, 6))];
  await right.slideTo(await spotOn(page, 5, 17));
  await right.lift();
  await left.lift();
  await expect.poll(() => barWidth(page)).toBeGreaterThan(1.5 * opening);

  await button(page, 'Zoom out').tap();
  await expect.poll(() => barWidth(page)).toBeCloseTo(opening, 0);
  await button(page, 'Zoom in').tap();
  await expect.poll(() => barWidth(page)).toBeGreaterThan(opening);
  await expectClips(page, ['Clicks, Steady, lane 1, bars 1 to 16']);
});

test('the ruler seeks, and draws, adjusts and clears the loop region', async ({ page }) => {
  await openStudioWith(page, [[clicks(0, 4)]]);
  await tap(page, spotOn(page, -1, 6.5));
  await expect(page.getByRole('slider', { name: 'Playhead' })).toHaveAttribute('aria-valuetext', 'Bar 7');

  await drag(page, await spotOn(page, -1, 12.2), await spotOn(page, -1, 3.9));
  await expect(button(page, 'Clear the loop region, bars 5 to 12')).toBeVisible();
  await drag(page, await spotOn(page, -1, 12), await spotOn(page, -1, 8));
  await button(page, 'Clear the loop region, bars 5 to 8').tap();
  await expect(page.getByRole('button', { name: 'Clear the loop region' })).toBeHidden();
});

test('loops are found by part and track, land together, and are brought into view', async ({ page }) => {
  await openStudioWith(page, [[clicks(0)]], { region: { startBar: 48, endBar: 56 } });
  await button(page, 'Add loops').tap();
  await page.getByRole('radio', { name: 'Lead' }).tap();
  await expect(page.getByRole('button', { name: 'Add to remix' })).toHaveCount(2);
  await page.getByRole('radio', { name: 'Swift' }).tap();
  await expect(page.getByRole('button', { name: 'Add to remix' })).toHaveCount(1);
  await page.getByRole('button', { name: 'Add to remix' }).tap();
  await button(page, 'Done').tap();
  await expectClips(page, [CLICKS, 'High Tone, Swift, lane 2, bars 49 to 56']);
  await expect(page.getByTestId('clip').last()).toBeInViewport({ ratio: 1 });
});

test('a clip whose loop is missing from the pack is marked, and keeps its place', async ({ page }) => {
  await openStudioWith(page, [[clipOf('gone/riff', 8, 0)], [clicks(0)]]);
  await expect(page.getByText('Missing: gone/riff')).toBeVisible();
  const finger = await pickUp(page, 1, 1);
  await finger.slideTo(await spotOn(page, 0, 5));
  await finger.lift();
  await expectClips(page, [
    'gone/riff, missing from the pack, lane 1, bars 1 to 8',
    'Clicks, Steady, lane 1, bars 9 to 12',
  ]);
});
