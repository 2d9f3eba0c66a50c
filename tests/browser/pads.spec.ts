import { storedOfKind } from '../durability/support/browserStore';
import { expectAccessible } from './support/axe';
import { bandDb, toggle } from './support/deck';
import { fingersOn, pointOn } from './support/fingers';
import { expectPad, openPadsWith, pad, showView } from './support/pads';
import { button, openTab, openTrack, play } from './support/steps';
import { recordFor, review } from './support/takes';
import { expect, soundTest, test } from './support/test';
import { tiltSensorOf } from './support/tilt';

const over = (samples: Int16Array, hz: number, otherHz: number) =>
  bandDb(samples, hz, hz) - bandDb(samples, otherHz, otherHz);

soundTest('two touches from launch a fan is jamming, and can keep the jam', async ({ page, sound }) => {
  await page.addInitScript(`window.touches = 0; addEventListener('pointerdown', () => touches++, true);`);
  await page.goto('/');
  await page.getByRole('button', { name: 'Steady,' }).tap();
  await button(page, 'Jam').tap();
  for (const name of ['Clicks', 'Bass', 'Tone']) await expectPad(page, name, 'playing');
  await expect.poll(async () => over(await sound.listen(0.3), 440, 660)).toBeGreaterThan(20);
  expect(await page.evaluate('touches')).toBe(2);

  // Both act as they land, and neither has lifted.
  const putDown = await fingersOn(page);
  const fingers = [
    await putDown(await pointOn(pad(page, 'Voice'))),
    await putDown(await pointOn(pad(page, 'Tone'))),
  ];
  await expectPad(page, 'Voice', 'playing');
  await expectPad(page, 'Tone', 'off');
  for (const finger of fingers) await finger.lift();
  await expect.poll(async () => over(await sound.listen(0.3), 660, 440)).toBeGreaterThan(20);
  await expectPad(page, 'Voice', 'playing');
  await expect(button(page, 'Undo')).toBeDisabled();

  await expect(page.getByRole('timer')).not.toHaveAccessibleName(/Bar [12]$/);
  await button(page, 'Stop').tap();
  await button(page, 'Keep that jam').tap();
  await expect(page.getByTestId('clip').and(page.getByLabel(/^Bass,/))).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

soundTest(
  'a thumb on the XY pad bends the sound while another plays pads, and leaves nothing behind',
  async ({ page, sound }) => {
    await openPadsWith(page, [['clicks'], ['bass']]);
    const highs = async () => bandDb(await sound.listen(0.5), 4000, 5600);
    await page.keyboard.press('1');
    await expectPad(page, 'Clicks', 'playing');
    await sound.listen(0.3);
    const open = await highs();

    const putDown = await fingersOn(page);
    const xy = await pointOn(page.getByRole('slider', { name: 'XY pad' }));
    const thumb = await putDown({ x: xy.x, y: xy.y + 60 });
    await thumb.slideTo({ x: 0, y: xy.y + 60 });
    await expect.poll(async () => open - (await highs())).toBeGreaterThan(30);
    await (await putDown(await pointOn(pad(page, 'Bass')))).lift();
    await expectPad(page, 'Bass', 'playing');
    await thumb.lift();
    await expect.poll(async () => open - (await highs())).toBeLessThan(6);
    await expect(button(page, 'Undo')).toBeDisabled();
  },
);

test('over a song, pads show what sounds, take a lane over and hand it back, and chips jump', async ({
  page,
}) => {
  await openPadsWith(page, [['tone', 'voice']], {
    bpm: 180,
    lanes: [{ clips: [{ loopId: 'steady/tone', loopBars: 4, startBar: 0, bars: 64 }] }],
    sections: [
      { name: 'Intro', startBar: 0 },
      { name: 'Drop', startBar: 48 },
    ],
  });
  await play(page);
  await expectPad(page, 'Tone', 'playing');
  await pad(page, 'Voice').tap();
  await expectPad(page, 'Voice', 'playing');
  await expectPad(page, 'Tone', 'off');
  await expectAccessible(page, 'Pads');
  await showView(page, 'Arrange');
  await showView(page, 'Pads');
  await expectPad(page, 'Voice', 'playing');

  await button(page, 'Back to song').tap();
  await expectPad(page, 'Tone', 'playing');
  await expect(button(page, 'Back to song')).toBeHidden();
  await button(page, 'Jump to Drop').tap();
  await expect(button(page, 'Jump to Drop, current section')).toBeVisible();
});

test('an empty pad adds a loop, and Edit swaps, moves and removes one without playing it', async ({
  page,
}) => {
  await openPadsWith(page, [['tone']]);
  await button(page, 'Empty pad. Add a loop').first().tap();
  await button(page, 'Choose Bass').tap();
  await toggle(page, 'Edit pads').tap();
  await button(page, 'Edit the pad Tone, Lead, lane 1').tap();
  await page.getByRole('radio', { name: 'Lane 5' }).tap();
  await button(page, 'Swap').tap();
  await button(page, 'Choose High Tone').tap();
  await button(page, 'Edit the pad Bass, Bass, lane 2').tap();
  await button(page, 'Remove').tap();
  await toggle(page, 'Edit pads').tap();
  await expect(page.getByTestId('pad')).toHaveAccessibleName('High Tone, Lead, lane 5, off');
  await expect(button(page, 'Play')).toBeVisible();
});

test('16 keys play the 16 pads as they lie, and with reduced motion a waiting pad does not blink', async ({
  page,
}) => {
  const spares = Array.from({ length: 11 }, (_, index) => `spare-${index + 1}`);
  const loops = ['clicks', 'bass', 'tone', 'voice', 'noise', ...spares];
  const lanes = Array.from({ length: 8 }, (_, lane) => loops.slice(2 * lane, 2 * lane + 2));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPadsWith(page, lanes, { bpm: 180 });
  await expect(page.getByTestId('pad').last()).toHaveAccessibleName(/, off$/);
  const opacities = await page.evaluateHandle(() => {
    const seen = new Set<string>();
    (function look() {
      for (const blink of document.querySelectorAll('[data-testid=blink]')) seen.add(blink.style.opacity);
      requestAnimationFrame(look);
    })();
    return seen;
  });

  // Neighbours share a lane, so each half of the keys is played and heard before the other.
  const shortcuts = [...'1234qwerasdfzxcv'];
  for (const half of [0, 1]) {
    const cells = [...shortcuts.keys()].filter((cell) => cell % 2 === half);
    for (const cell of cells) await page.keyboard.press(shortcuts[cell]);
    for (const cell of cells) {
      await expect(page.getByTestId('pad').nth(cell)).toHaveAccessibleName(/, playing$/);
    }
  }
  // A key that comes just after a bar line acts at once, so it may take several for one pad to wait.
  await expect(async () => {
    await page.keyboard.press('1');
    await expect(page.getByTestId('blink').first()).toBeVisible({ timeout: 500 });
  }).toPass();
  await expect(page.getByTestId('blink')).toHaveCount(0);
  expect(await opacities.evaluate((seen) => [...seen])).toEqual(['1']);
});

test('the deck remembers what it showed, and that it was folded', async ({ page }) => {
  await openPadsWith(page, [['tone']]);
  await toggle(page, 'Effects').tap();
  await button(page, 'Fold the deck').tap();
  await expect(button(page, 'Hold to loop')).toBeHidden();
  await expect.poll(() => storedOfKind(page, 'settings')).toMatchObject([{ deckFolded: true }]);
  await page.reload();
  await button(page, 'Unfold the deck').tap();
  await expect(toggle(page, 'Effects')).toBeChecked();
});

test('all 16 pads, the transport and the XY pad are in view and large enough, in any window', async ({
  page,
}) => {
  await tiltSensorOf(page);
  await openPadsWith(page, [
    ['noise'],
    ['clicks'],
    ['bass'],
    ['tone'],
    Array.from({ length: 12 }, (_, spare) => `spare-${spare + 1}`),
  ]);
  const misfits = () =>
    page.locator('[role=main] [tabindex="0"]:visible').evaluateAll((controls) =>
      controls.flatMap((control) => {
        const { left, top, right, bottom, width, height } = control.getBoundingClientRect();
        const fits =
          Math.min(width, height) >= 44 &&
          left >= 0 &&
          top >= 0 &&
          right <= innerWidth &&
          bottom <= innerHeight;
        return fits ? [] : `${control.ariaLabel} is ${width} x ${height} at ${left}, ${top}`;
      }),
    );
  for (const [width, height] of [
    [320, 640],
    [360, 640],
    [844, 390],
    [1280, 800],
  ]) {
    await page.setViewportSize({ width, height });
    await expect.poll(misfits, `${width} x ${height}`).toEqual([]);
    await expect(page.getByRole('slider', { name: 'XY pad' })).toBeInViewport({ ratio: 1 });
  }
});

test('other pages show a recording, previews stop when covered, and no recording ends unsaid', async ({
  page,
}) => {
  await openPadsWith(page, [['tone']]);
  await pad(page, 'Tone').tap();
  await expectPad(page, 'Tone', 'playing');
  await recordFor(page, 1);
  await openTab(page, 'Library');
  await expect(page.getByRole('region', { name: 'Recording' })).toContainText('Given');
  await toggle(page, 'Hear the drop of Swift').tap();
  await expect(page.getByText('Finish the recording first.')).toBeVisible();

  await openTrack(page, 'Steady');
  await page.getByRole('switch', { name: 'Preview Voice' }).tap();
  await page.getByRole('region', { name: 'Recording' }).getByRole('button', { name: 'Stop' }).tap();
  await expect(review(page)).toBeVisible();
  await button(page, 'Back').tap();
  await expect(page.getByRole('switch', { name: 'Preview Voice' })).not.toBeChecked();

  await button(page, 'Open Studio').tap();
  await pad(page, 'Tone').tap();
  await recordFor(page, 1);
  await openTrack(page, 'Swift');
  await button(page, 'Jam').tap();
  await expect(page.getByText('Its remix was closed, so recording stopped.')).toBeVisible();
  await expect(review(page)).toBeVisible();
});

soundTest(
  'the Library plays a taste of a track, and then gives the sound back to the open remix',
  async ({ page, sound }) => {
    await openPadsWith(page, [['tone']]);
    await openTab(page, 'Library');
    const taste = toggle(page, 'Hear the drop of Swift');
    await taste.tap();
    await expect.poll(async () => over(await sound.listen(0.3), 987.5, 440)).toBeGreaterThan(20);
    await openTab(page, 'Studio');
    await expect(button(page, 'Play')).toBeVisible();
    await pad(page, 'Tone').tap();
    await expect.poll(async () => over(await sound.listen(0.3), 440, 987.5)).toBeGreaterThan(20);
  },
);
