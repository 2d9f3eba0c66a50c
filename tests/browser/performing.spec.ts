import { bandDb, dockTab, expectReading, likeness, newRemix, playLoop, slider, toggle } from './support/deck';
import { fingersOn, pointOn } from './support/fingers';
import { clipOf, openStudioWith } from './support/grid';
import { button, play } from './support/steps';
import { expect, soundTest, test } from './support/test';
import { tiltSensorOf } from './support/tilt';

const CUTOFF = 'Low filter cutoff';
const BEAT_SECONDS = 0.5;

soundTest(
  'one thumb holds the Looper while the other moves sliders and changes tab',
  async ({ page, sound }) => {
    const putDown = await fingersOn(page);
    const repeatsEvery = async (beats: number) => likeness(await sound.listen(0.6), beats * BEAT_SECONDS);
    await playLoop(page, 'noise');
    const open = bandDb(await sound.listen(0.6), 4000, 5600);

    const left = await putDown(await pointOn(button(page, 'Hold to loop')));
    await expect.poll(() => repeatsEvery(1 / 2)).toBeGreaterThan(0.9);
    expect(await repeatsEvery(1 / 8)).toBeLessThan(0.2);

    let right = await putDown(await pointOn(slider(page, CUTOFF), 0.96));
    await right.slideTo(await pointOn(slider(page, CUTOFF), 0.6));
    await expect.poll(async () => open - bandDb(await sound.listen(0.3), 4000, 5600)).toBeGreaterThan(15);
    await right.lift();

    await (await putDown(await pointOn(dockTab(page, 'Looper')))).lift();
    await expect(dockTab(page, 'Looper')).toHaveAccessibleName('Looper, on');
    await expect(toggle(page, 'Looper')).not.toBeChecked();
    right = await putDown(await pointOn(slider(page, 'Looper length'), 0.65));
    await right.slideTo(await pointOn(slider(page, 'Looper length'), 0.02));
    await expect.poll(() => repeatsEvery(1 / 8)).toBeGreaterThan(0.9);

    await left.slideTo({ x: 100, y: 100 });
    expect(await repeatsEvery(1 / 8)).toBeGreaterThan(0.9);
    await left.lift();
    await expect.poll(() => repeatsEvery(1 / 8)).toBeLessThan(0.2);
    await right.lift();
  },
);

soundTest('the deck can be played from the keyboard', async ({ page, sound }) => {
  const repeats = async () => likeness(await sound.listen(0.6), BEAT_SECONDS / 2);
  await playLoop(page, 'noise');
  await sound.listen(0.3);
  await dockTab(page, 'Delay').press('Tab');
  await expect(button(page, 'Hold to loop')).toBeFocused();
  await page.keyboard.down('Space');
  await expect.poll(repeats).toBeGreaterThan(0.9);
  await page.keyboard.up('Space');
  await expect.poll(repeats).toBeLessThan(0.2);

  await page.keyboard.down('Enter');
  await expect.poll(repeats).toBeGreaterThan(0.9);
  await page.keyboard.press('Tab');
  await expect.poll(repeats).toBeLessThan(0.2);
  await page.keyboard.up('Enter');

  await dockTab(page, 'Delay').press('Enter');
  await slider(page, 'Delay feedback').press('Home');
  await slider(page, 'Delay wet').press('End');
  await slider(page, 'Delay time').press('ArrowLeft');
  await expectReading(page, 'Delay time', '1/4 beat');
  // A sound plus one echo as loud as itself is half alike to its own past.
  await expect.poll(async () => likeness(await sound.listen(0.6), BEAT_SECONDS / 4)).toBeCloseTo(0.5, 1);
  await toggle(page, 'Delay').press('Enter');
  await expect.poll(async () => likeness(await sound.listen(0.6), BEAT_SECONDS / 4)).toBeLessThan(0.1);
});

soundTest('tempo and key reach the sound while it plays', async ({ page, sound }) => {
  const toneOver = async (hz: number, otherHz: number) => {
    const samples = await sound.listen(0.4);
    return bandDb(samples, hz, hz) - bandDb(samples, otherHz, otherHz);
  };
  await playLoop(page, 'tone');
  await expect(page.getByRole('timer', { name: 'Bar 2' })).toBeVisible();
  await button(page, 'Key, A minor').tap();
  await page.getByRole('radio', { name: 'C minor' }).tap();
  await expect.poll(() => toneOver(523, 440)).toBeGreaterThan(20);
  await page.getByRole('radio', { name: 'Off' }).tap();
  await expect.poll(() => toneOver(440, 523)).toBeGreaterThan(20);
  await button(page, 'Close').tap();
  await expect(button(page, 'Key, off')).toBeVisible();

  await button(page, 'Tempo, 120 BPM').tap();
  const finger = await (await fingersOn(page))(await pointOn(slider(page, 'Tempo'), 0.45));
  await finger.slideTo({ ...(await pointOn(slider(page, 'Tempo'))), x: 389 });
  await finger.lift();
  await expect(button(page, 'Faster')).toBeDisabled();
  // Chromium would spend a tap that follows a flick on stopping a fling.
  await button(page, 'Slower').tap();
  await button(page, 'Close').tap();
  await expect(button(page, 'Tempo, 179 BPM')).toBeVisible();
  await expect(button(page, 'Stop')).toBeVisible();
  expect(await toneOver(440, 656)).toBeGreaterThan(20);
});

test('with looping off, the song stops by itself', async ({ page }) => {
  await openStudioWith(page, [[clipOf('steady/spare-1', 1, 0)]]);
  await play(page);
  await toggle(page, 'Looping').tap();
  await expect(toggle(page, 'Looping')).not.toBeChecked();
  await expect(button(page, 'Play')).toBeVisible();
});

test('keys answer one finger while another is down, and two at once', async ({ page }) => {
  const putDown = await fingersOn(page);
  await playLoop(page, 'tone');
  const thumb = await putDown(await pointOn(button(page, 'Hold to loop')));
  const holding = await putDown(await pointOn(toggle(page, 'Mute lane 3')));
  await expect(toggle(page, 'Solo lane 3')).toBeChecked();
  await holding.lift();
  await (await putDown(await pointOn(button(page, 'Stop')))).lift();
  await expect(button(page, 'Play')).toBeVisible();
  await thumb.lift();

  const mutes = [toggle(page, 'Mute lane 1'), toggle(page, 'Mute lane 2')];
  const fingers = [await putDown(await pointOn(mutes[0])), await putDown(await pointOn(mutes[1]))];
  for (const finger of fingers) await finger.lift();
  for (const mute of mutes) await expect(mute).toBeChecked();
});

test('a drag switches its effect on, and the two are one undo step', async ({ page }) => {
  await newRemix(page);
  const finger = await (await fingersOn(page))(await pointOn(slider(page, CUTOFF), 0.7));
  await finger.slideTo({ x: 1, y: 300 }, 30);
  await finger.lift();
  await expectReading(page, CUTOFF, '20 Hz');
  await expect(toggle(page, 'Low filter')).toBeChecked();

  await button(page, 'Undo').tap();
  await expectReading(page, CUTOFF, '20.0 kHz');
  await expect(toggle(page, 'Low filter')).not.toBeChecked();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('two sliders move at once, and a drag cut short by a change of tab is kept', async ({ page }) => {
  await newRemix(page);
  const putDown = await fingersOn(page);
  const [cutoff, resonance] = [slider(page, CUTOFF), slider(page, 'Low filter resonance')];
  const one = await putDown(await pointOn(cutoff, 0.96));
  const other = await putDown(await pointOn(resonance, 0.6));
  await one.slideTo({ ...(await pointOn(cutoff)), x: 1 });
  await other.slideTo({ ...(await pointOn(resonance)), x: 389 });
  await other.lift();
  await (await putDown(await pointOn(dockTab(page, 'Delay')))).lift();
  await expect(slider(page, 'Delay wet')).toBeVisible();
  await one.lift();

  await dockTab(page, 'Low filter').tap();
  await expectReading(page, CUTOFF, '20 Hz');
  await expectReading(page, 'Low filter resonance', '10.0');
  await button(page, 'Undo').tap();
  await expectReading(page, CUTOFF, '20.0 kHz');
});

for (const [width, height] of [
  [360, 640],
  [390, 844],
  [844, 390],
  [1280, 800],
  [1600, 900],
]) {
  test(`at ${width} x ${height}, every control of the deck is in view and large enough`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await tiltSensorOf(page);
    await newRemix(page);
    const deck = page.getByRole('group', { name: 'Transport' }).locator('..');
    for (const name of ['Motion', 'Looper', 'Low filter', 'High filter', 'Delay']) {
      if (width < 1600) await dockTab(page, name).tap();
      await toggle(page, name).tap();
      for (const control of await deck.locator('[tabindex="0"]').all()) {
        const box = (await control.boundingBox())!;
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
        await expect(control).toBeInViewport({ ratio: 1 });
      }
    }
  });
}
