// What arranging does to the sound while the remix plays.
import { bandDb, slider, toggle } from './support/deck';
import { fingersOn, pointOn } from './support/fingers';
import { clipOf, openStudioWith, spotOn } from './support/grid';
import { button, play } from './support/steps';
import { expect, soundTest as test } from './support/test';

const HZ = { bass: 110, tone: 440, highTone: 987.5, highToneInKey: 880 };

/** The test pack's tones that are sounding now. */
async function heard(sound): Promise<string[]> {
  const samples = await sound.listen(0.3);
  return Object.keys(HZ).filter((name) => bandDb(samples, HZ[name] - 12, HZ[name] + 12) > 115);
}

const expectHeard = (sound, names: string[]) => expect.poll(() => heard(sound)).toEqual(names);

test('mute, solo, volume and a dragged clip are all heard at once', async ({ page, sound }) => {
  const lanes = [[clipOf('steady/bass', 2, 0)], [clipOf('steady/tone', 4, 0)]];
  await openStudioWith(page, lanes, { region: { startBar: 0, endBar: 2 } });
  await play(page);
  await expectHeard(sound, ['bass', 'tone']);
  await toggle(page, 'Mute lane 1').tap();
  await expectHeard(sound, ['tone']);
  await toggle(page, 'Mute lane 1').tap();
  const holding = await (await fingersOn(page))(await pointOn(toggle(page, 'Mute lane 1')));
  await expect(toggle(page, 'Solo lane 1')).toBeChecked();
  await holding.lift();
  await expectHeard(sound, ['bass']);

  await button(page, 'Mixer').tap();
  await slider(page, 'Volume of lane 1').press('Home');
  await expectHeard(sound, []);
  await slider(page, 'Volume of lane 1').press('End');
  await button(page, 'Close').tap();

  const finger = await (await fingersOn(page))(await spotOn(page, 1, 1));
  await expect(page.getByTestId('selected')).toBeVisible();
  await finger.slideTo(await spotOn(page, 0, 1), 2);
  await finger.slideTo(await spotOn(page, 0, 3));
  await finger.lift();
  await button(page, 'Edit Tone, bars 3-6').tap();
  await button(page, 'Loop these bars').tap();
  await expectHeard(sound, ['tone']);
});

test('a preview joins the song in its key, and stops with its sheet', async ({ page, sound }) => {
  await openStudioWith(page, [[clipOf('steady/bass', 2, 0, 2)], [clipOf('steady/tone', 4, 0)]]);
  await play(page);
  await button(page, 'Add loops').tap();
  await page.getByRole('radio', { name: 'Swift' }).tap();
  await page.getByRole('switch', { name: 'Preview High Tone' }).tap();
  await expectHeard(sound, ['bass', 'tone', 'highToneInKey']);
  await button(page, 'Done').tap();
  await button(page, 'Add loops').tap();
  await expect(page.getByRole('switch', { name: 'Preview High Tone' })).not.toBeChecked();
  await expectHeard(sound, ['bass', 'tone']);
});

test('the view turns the page with the playhead', async ({ page }) => {
  await openStudioWith(page, [[clipOf('steady/tone', 4, 0, 16)]], { bpm: 180 });
  const { x, y } = await spotOn(page, -1, 26.5);
  await page.touchscreen.tap(x, y);
  await play(page);
  await expect.poll(async () => (await spotOn(page, 0, 26)).x).toBeLessThan(150);
  await expect(page.getByTestId('playhead')).toBeInViewport();
});
