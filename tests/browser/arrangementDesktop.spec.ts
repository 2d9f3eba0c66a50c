// The grid under a mouse and a keyboard.
import { clipOf, expectClips, openStudioWith, spotOn } from './support/grid';
import { button, openTab } from './support/steps';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false });

const clicks = clipOf('steady/clicks', 4, 0);
const clicksAt = (place: string) => `Clicks, Steady, ${place}`;

test('a mouse drags a clip and its end at once, and the wheel scrolls and zooms', async ({ page }) => {
  await openStudioWith(page, [[clicks]]);
  const moveTo = async (lane: number, bar: number) => {
    const { x, y } = await spotOn(page, lane, bar);
    await page.mouse.move(x, y, { steps: 5 });
  };
  for (const [from, to, place] of [
    [[0, 1], [3, 3], 'lane 4, bars 3 to 6'],
    [[3, 5.95], [3, 13], 'lane 4, bars 3 to 14'],
  ] as const) {
    await moveTo(...from);
    await page.mouse.down();
    await moveTo(...to);
    await page.mouse.up();
    await expectClips(page, [clicksAt(place)]);
  }

  const bars = async () => (await page.getByTestId('all bars').boundingBox())!;
  const before = await bars();
  await page.mouse.wheel(0, 300);
  await expect.poll(async () => (await bars()).x).toBeCloseTo(before.x - 300);
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, 240);
  await expect.poll(async () => (await bars()).width).toBeCloseTo(before.width / 2, 0);
});

test('the keyboard alone adds, moves, resizes, duplicates and deletes, and undoes it all', async ({
  page,
}) => {
  await openStudioWith(page, []);
  for (const name of ['Add loops', 'Add to remix: Clicks', 'Done']) await button(page, name).press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByTestId('clip').focus();

  const steps = [
    ['ArrowRight', ['lane 1, bars 2 to 9']],
    ['ArrowDown', ['lane 2, bars 2 to 9']],
    ['Shift+ArrowLeft', ['lane 2, bars 2 to 5']],
    ['Control+d', ['lane 2, bars 2 to 5', 'lane 2, bars 6 to 9']],
    ['Delete', ['lane 2, bars 2 to 5']],
    ['Control+z', ['lane 2, bars 2 to 5', 'lane 2, bars 6 to 9']],
    ['Control+Shift+z', ['lane 2, bars 2 to 5']],
  ] as const;
  for (const [key, places] of steps) {
    await page.keyboard.press(key);
    await expectClips(page, places.map(clicksAt));
  }
  for (let step = 0; step < 6; step++) await page.keyboard.press('Control+z');
  await expectClips(page, []);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a held arrow is one undo step, and Tab brings a far clip into view', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openStudioWith(page, [[clicks, { ...clicks, startBar: 60 }]]);
  await page.getByTestId('clip').first().focus();
  for (let repeat = 0; repeat < 5; repeat++) await page.keyboard.down('ArrowRight');
  await page.keyboard.up('ArrowRight');
  await expect(button(page, clicksAt('lane 1, bars 6 to 9'))).toBeFocused();
  await page.keyboard.press('Control+z');
  await expect(button(page, 'Undo')).toBeDisabled();

  await page.keyboard.press('Tab');
  await expect(page.getByTestId('clip').last()).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Clicks' })).toContainText('bar 61');
});

test('Space plays and stops, except where it is typed or presses a key reached by Tab', async ({ page }) => {
  await openStudioWith(page, [[clicks]]);
  const mute = page.getByRole('switch', { name: 'Mute lane 1' });
  await mute.click();
  await page.keyboard.press('Space');
  await expect(button(page, 'Stop')).toBeVisible();
  await page.getByTestId('clip').press('Space');
  await expect(button(page, 'Play')).toBeVisible();
  await expect(mute).toBeChecked();

  await page.getByRole('switch', { name: 'Solo lane 1' }).press('Tab');
  await page.keyboard.press('Space');
  await expect(mute).not.toBeChecked();
  await page.keyboard.press('Enter');
  await expect(mute).toBeChecked();

  await button(page, 'Mixer').click();
  await page.getByRole('textbox', { name: 'Name of lane 1' }).pressSequentially('Big drumz');
  await page.keyboard.press('Backspace');
  await button(page, 'Close').click();
  await expect(page.getByText('Big drum', { exact: true })).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();

  await openTab(page, 'Library');
  await page.keyboard.press('Control+z');
  await openTab(page, 'Studio');
  await button(page, 'Undo').click();
  await expect(page.getByText('Beat', { exact: true })).toBeVisible();
  await expect(mute).toBeChecked();
});

test('the keyboard moves the playhead and sets the loop region', async ({ page }) => {
  await openStudioWith(page, [[{ ...clicks, repeats: 4 }]]);
  const playhead = page.getByRole('slider', { name: 'Playhead' });
  for (const key of ['ArrowRight', 'ArrowRight', '[', 'ArrowRight', 'ArrowRight', ']'])
    await playhead.press(key);
  await expect(button(page, 'Clear the loop region, bars 3 to 5')).toBeVisible();
});

test("a screen reader's clicks alone move, resize and delete a clip", async ({ page }) => {
  await openStudioWith(page, [[clicks]]);
  await page.getByTestId('clip').dispatchEvent('click');
  for (const name of ['Move later', 'Move down', 'Lengthen']) await button(page, name).dispatchEvent('click');
  await expectClips(page, [clicksAt('lane 2, bars 2 to 9')]);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).dispatchEvent('click');
  await expectClips(page, []);
});

test('the keyboard alone places, swaps and cuts a clip, adds a move, and marks and copies a section', async ({
  page,
}) => {
  await openStudioWith(page, [[clicks]]);
  const press = async (...names: string[]) => {
    for (const name of names) await page.getByLabel(name, { exact: true }).last().press('Enter');
  };
  await press('Place a loop in lane 3', 'Lead', 'Choose Tone', 'Tone, Steady, lane 3, bars 1 to 4');
  await press('High Tone, Swift', 'Silence bar 1', 'Close', 'Add a move', 'Fade in', 'Close');
  await press('Start a section at the playhead');
  await page.keyboard.press('Control+d');
  await expectClips(page, [
    ...['1 to 4', '5 to 8'].map((bars) => clicksAt(`lane 1, bars ${bars}`)),
    ...['2 to 4', '6 to 8'].map((bars) => `High Tone, Swift, lane 3, bars ${bars}`),
  ]);
  await expect(button(page, 'Fade in, move, bars 5 to 8')).toBeVisible();
  await expect(button(page, 'Section 2, section, bars 5 to 8')).toBeVisible();
});

test('a filter starts at the top of its list, and a loop that stays listed keeps the focus', async ({
  page,
}) => {
  await openStudioWith(page, [[clicks]]);
  await button(page, 'Place a loop in lane 3').press('Enter');
  const part = (name: string) => page.getByRole('radio', { name, exact: true });
  await button(page, 'Choose Tone').focus();
  await part('Lead').dispatchEvent('click');
  await expect(button(page, 'Choose Clicks')).toBeHidden();
  await expect(button(page, 'Choose Tone')).toBeFocused();

  await part('FX').click();
  await button(page, 'Choose Spare 12').scrollIntoViewIfNeeded();
  await part('All parts').click();
  await expect(button(page, 'Choose Clicks')).toBeInViewport({ ratio: 1 });
});
