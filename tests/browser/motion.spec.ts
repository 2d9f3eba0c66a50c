import type { Page } from '@playwright/test';
import { bandDb, dockTab, expectReading, likeness, newRemix, playLoop, slider, toggle } from './support/deck';
import { fingersOn, pointOn } from './support/fingers';
import { button } from './support/steps';
import { expect, soundTest, test } from './support/test';
import { tiltSensorOf } from './support/tilt';

const CUTOFF = 'Low filter cutoff';

/** Ends once a reading, which calibrates, has been taken. */
async function switchMotionOn(page: Page) {
  await page.evaluate(() => {
    const add = window.addEventListener;
    window.addEventListener = (type, ...rest) => {
      add(type, ...rest);
      if (type === 'deviceorientation') add(type, () => (window.calibrated = true), { once: true });
    };
  });
  if (await dockTab(page, 'Low filter').isVisible()) await dockTab(page, 'Motion').tap();
  await toggle(page, 'Motion').tap();
  await page.waitForFunction(() => window.calibrated);
}

soundTest(
  'acceptance check 5: tilting forward sweeps the Low filter down, and Lock holds it',
  async ({ page, sound }) => {
    const tilt = await tiltSensorOf(page);
    const heard = async () => {
      const samples = await sound.listen(0.7);
      return { lows: bandDb(samples, 30, 90), highs: bandDb(samples, 4000, 5600) };
    };
    await playLoop(page, 'noise');
    await switchMotionOn(page);
    await expect(button(page, 'Low filter axis: Y, forward')).toBeVisible();
    await button(page, 'Calibrate').tap();
    await dockTab(page, 'Low filter').tap();
    await expectReading(page, CUTOFF, '20.0 kHz');
    const flat = await heard();

    // 12 dB an octave: 4.7 kHz is 1.5 octaves above the one cutoff, and 5 above the other.
    const expectHighsCut = (db: number) =>
      expect.poll(async () => Math.abs(flat.highs - (await heard()).highs - db)).toBeLessThan(3);
    await tilt({ forward: 22.5 });
    await expectReading(page, CUTOFF, '1.7 kHz');
    await expectHighsCut(18);
    await tilt({ forward: 60 });
    await expectReading(page, CUTOFF, '150 Hz');
    await expect(page.getByRole('tabpanel').locator('input').first()).toHaveValue('150 Hz');
    await expectHighsCut(60);
    const tilted = await heard();
    expect(Math.abs(flat.lows - tilted.lows)).toBeLessThan(6);

    await dockTab(page, 'Motion').tap();
    await toggle(page, 'Lock').tap();
    await dockTab(page, 'Low filter').tap();
    await tilt({ forward: -10, right: 40 });
    await sound.listen(0.5);
    expect(Math.abs((await heard()).highs - tilted.highs)).toBeLessThan(1.5);
    await expectReading(page, CUTOFF, '150 Hz');

    await dockTab(page, 'Motion').tap();
    await toggle(page, 'Lock').tap();
    await dockTab(page, 'Low filter').tap();
    await expectReading(page, CUTOFF, '20.0 kHz');
  },
);

soundTest(
  'acceptance check 11: with no sensor, motion is hidden and the sliders work',
  async ({ page, sound }) => {
    await playLoop(page, 'noise');
    const open = bandDb(await sound.listen(1), 4000, 5600);
    await expect(page.getByRole('tablist', { name: 'Effects' }).getByRole('tab')).toHaveCount(4);
    await expect(page.getByText(/motion|tilt|calibrate/i)).toHaveCount(0);

    const finger = await (await fingersOn(page))(await pointOn(slider(page, CUTOFF), 0.96));
    await finger.slideTo(await pointOn(slider(page, CUTOFF), 0.45));
    await finger.lift();
    await expectReading(page, CUTOFF, /^4\d\d Hz$/);
    await expect(toggle(page, 'Low filter')).toBeChecked();
    await expect.poll(async () => open - bandDb(await sound.listen(0.5), 4000, 5600)).toBeGreaterThan(35);
  },
);

soundTest('a hard tilt either way engages the Looper', async ({ page, sound }) => {
  const tilt = await tiltSensorOf(page);
  const repeats = async () => likeness(await sound.listen(0.6), 0.25);
  await playLoop(page, 'noise');
  await dockTab(page, 'Motion').tap();
  await button(page, 'Looper axis: none').tap();
  await switchMotionOn(page);
  await expect(button(page, 'Delay axis: none')).toBeVisible();

  for (const right of [40, -40]) {
    await tilt({ right });
    await expect.poll(repeats).toBeGreaterThan(0.9);
    await tilt({});
    await expect.poll(repeats).toBeLessThan(0.2);
  }
});

test.describe('with every panel in view', () => {
  test.use({ viewport: { width: 1600, height: 800 } });

  test('sensitivity and Calibrate follow the formula', async ({ page }) => {
    const tilt = await tiltSensorOf(page);
    await newRemix(page);
    await switchMotionOn(page);
    await tilt({ right: 18 });
    await expectReading(page, 'Delay wet', '40%');
    await slider(page, 'Motion sensitivity').press('End');
    await expectReading(page, 'Delay wet', '80%');
    await button(page, 'Calibrate').tap();
    // Level again, so the stored setting shows.
    await expectReading(page, 'Delay wet', '30%');
    await tilt({ right: 27 });
    await expectReading(page, 'Delay wet', '40%');
  });

  test('tilt is not saved and makes no undo steps', async ({ page }) => {
    const tilt = await tiltSensorOf(page);
    await newRemix(page);
    await switchMotionOn(page);
    await tilt({ forward: 50 });
    await expectReading(page, CUTOFF, '150 Hz');

    await toggle(page, 'Motion').tap();
    await expectReading(page, CUTOFF, '20.0 kHz');
    await expect(toggle(page, 'Delay')).not.toBeChecked();
    await button(page, 'Undo').tap();
    await button(page, 'Undo').tap();
    await expect(button(page, 'Undo')).toBeDisabled();
    await expect(toggle(page, 'Low filter')).not.toBeChecked();
  });

  test('with Motion on and the device level, a slider shows what it stores', async ({ page }) => {
    await tiltSensorOf(page);
    await newRemix(page);
    await switchMotionOn(page);
    await slider(page, 'Delay wet').press('End');
    await expectReading(page, 'Delay wet', '100%');
  });

  test('null, missing and NaN readings leave every value as it was', async ({ page }) => {
    const tilt = await tiltSensorOf(page);
    await newRemix(page);
    await switchMotionOn(page);
    await tilt({ right: 18 });
    await expectReading(page, 'Delay wet', '40%');
    await page.evaluate(() => {
      for (const reading of [{ beta: null, gamma: null }, { beta: 30 }, {}, { beta: NaN, gamma: NaN }]) {
        dispatchEvent(Object.assign(new Event('deviceorientation'), reading));
      }
    });
    await slider(page, 'Motion sensitivity').press('End');
    await expectReading(page, 'Delay wet', '80%');
    await expectReading(page, CUTOFF, '20.0 kHz');
  });

  test('calibrated leaning back past upright, tilt does not flip', async ({ page }) => {
    const tilt = await tiltSensorOf(page);
    await tilt({ forward: -105 });
    await newRemix(page);
    await switchMotionOn(page);
    await tilt({ forward: -82.5 });
    await expectReading(page, CUTOFF, '1.7 kHz');
    await tilt({ forward: -60 });
    await expectReading(page, CUTOFF, '150 Hz');
    await expectReading(page, 'Delay wet', '30%');
  });
});

test('where the browser guards motion, a button asks, and a refusal says how to grant it', async ({
  page,
}) => {
  // Safari's way: no events at all until the user has said yes.
  await page.addInitScript(`
    const answers = ['denied', 'granted'];
    DeviceOrientationEvent.requestPermission = async () => answers.shift();
    addEventListener('deviceorientation', (event) => answers.length && event.stopImmediatePropagation());
  `);
  await tiltSensorOf(page);
  await newRemix(page);
  await dockTab(page, 'Motion').tap();
  await button(page, 'Allow motion').tap();
  await expect(page.getByText('Motion is blocked. Allow motion sensors')).toBeVisible();
  await button(page, 'Allow motion').tap();
  await expect(toggle(page, 'Motion')).toBeVisible();
});

test('a sensor that is blocked in the site settings is not taken for a missing one', async ({
  page,
  context,
}) => {
  // Granting a list of permissions denies all others.
  await context.grantPermissions(['clipboard-read']);
  await newRemix(page);
  await dockTab(page, 'Motion').tap();
  await expect(page.getByText('Motion is blocked.')).toBeVisible();
});
