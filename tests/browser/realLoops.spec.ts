import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decodeTake } from '../durability/support/decodeTake';
import { showEffects } from './support/deck';
import { firstSound, rms, storedTake } from './support/measure';
import { runCli, startServer } from './support/server';
import { addLoops, button, play, saveTake } from './support/steps';
import { expect, soundTest as test } from './support/test';

const REAL_AUDIO = process.env.REAL_AUDIO;
const CLOSING_FADE_FRAMES = 480;

const loop = (name, part, bars, file) => ({ name, part, bars, file: join(REAL_AUDIO!, 'loops', file) });

const manifest = () => ({
  artist: 'Software-Entwicklungskit',
  licence: 'CC0-1.0',
  tracks: [
    {
      title: 'Sodium',
      bpm: 140,
      key: 'G minor',
      loops: [
        loop('Bass', 'bass', 4, 'sodium_bass_140bpm_4bar.aiff'),
        loop('Vox', 'vocal', 2, 'sodium_vox_140bpm_2bar.wav'),
        loop('Rise', 'fx', 4, 'sodium_rise_140bpm_4bar.mp3'),
      ],
    },
    {
      title: 'Potassium',
      bpm: 90,
      key: 'C major',
      loops: [loop('Keys', 'lead', 4, 'potassium_keys_90bpm_4bar.mp3')],
    },
    {
      // Only unpitched loops, so the key does not matter.
      title: 'Francium',
      bpm: 128,
      key: 'A minor',
      loops: [
        loop('Garage Beat', 'beat', 4, 'francium_garage_beat_128bpm_4bar.wav'),
        loop('Texture', 'fx', 4, 'francium_texture_128bpm_4bar.ogg'),
      ],
    },
  ],
});

if (!REAL_AUDIO) console.log('Skipped: the remix of real loops. Set REAL_AUDIO to the folder of real audio.');
test.skip(!REAL_AUDIO, 'REAL_AUDIO is not set');

test('a remix of real loops from three tracks is recorded exactly as it was heard', async ({
  page,
  sound,
}) => {
  const dir = await mkdtemp(join(tmpdir(), 'real-loops-'));
  await writeFile(join(dir, 'pack.yaml'), JSON.stringify(manifest()));
  await runCli(['pack', join(dir, 'pack.yaml'), '--out', join(dir, 'pack')]);
  const server = await startServer({ packDir: join(dir, 'pack') });
  try {
    await page.goto(server.url);
    await addLoops(page, 'Francium', ['Garage Beat', 'Texture']);
    await addLoops(page, 'Sodium', ['Bass', 'Vox', 'Rise']);
    await addLoops(page, 'Potassium', ['Keys']);
    await play(page);
    await sound.listen(1);

    await showEffects(page);
    await button(page, 'Record').click();
    await sound.listen(3);
    await page.getByRole('slider', { name: 'Low filter cutoff' }).click();
    await sound.listen(2);
    await page.getByRole('tab', { name: /^Delay/ }).click();
    await page.getByRole('slider', { name: 'Delay wet' }).click();
    await button(page, 'Hold to loop').hover();
    await page.mouse.down();
    await sound.listen(1);
    await page.mouse.up();
    await sound.listen(2);
    await button(page, 'Stop').click();
    await saveTake(page, 'Three tracks');

    const file = await storedTake(page);
    const take = [0, 1].map((channel) => decodeTake(file, channel));
    expect(take[0].length).toBeGreaterThan(7 * 48_000);
    for (const [channel, recorded] of take.entries()) {
      const heard = await sound.since(0, channel);
      const body = recorded.slice(0, -CLOSING_FADE_FRAMES);
      // Sought whole, as its opening comes round again with every pass of the song.
      const start = Buffer.from(heard.buffer).indexOf(Buffer.from(body.buffer)) / 2;
      expect(start).toBeGreaterThan(firstSound(heard));
      expect(rms(body)).toBeGreaterThan(1000);
      expect(recorded.at(-1)).toBe(0);
    }

    await page.reload();
    await sound.tapPlayer();
    await button(page, 'Play Three tracks').click();
    await expect.poll(async () => rms(await sound.listen(0.5))).toBeGreaterThan(1000);
  } finally {
    await server.stop();
    await rm(dir, { recursive: true });
  }
});
