import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { buildPack } from '../../packs/builder/buildPack';
import { decodeAtOwnRate } from '../../packs/builder/decode/decode';
import { probe } from '../../packs/builder/decode/probe';
import { loudnessOf } from '../../packs/builder/loudness';
import { scratchFolder } from '../../packs/builder/testing/folders';
import { builtLoop, errorDb, REAL_AUDIO, saveManifest, soundsIn, withoutRealAudio } from './support';

const skipped = withoutRealAudio('real loops and format samples');

/** The rows of a folder's SOURCES.tsv. */
function sourcesOf(folder: string): Record<string, string>[] {
  if (skipped) return [];
  const lines = readFileSync(join(REAL_AUDIO, folder, 'SOURCES.tsv'), 'utf8')
    .trim()
    .split('\n');
  const [header, ...rows] = lines.map((line) => line.split('\t'));
  return rows.map((row) => Object.fromEntries(header.map((name, column) => [name, row[column]])));
}

describe.skipIf(skipped)('public format samples', () => {
  const samples = sourcesOf('formats');
  const pathOf = (name: string) => join(REAL_AUDIO, 'formats', name);
  const decoded = async (name: string) => decodeAtOwnRate(await probe(pathOf(name)));

  test('are all listed', () => {
    const files = readdirSync(pathOf('.')).filter((name) => !/\.(txt|tsv)$/.test(name));
    expect(samples.map(({ file }) => file).sort()).toEqual(files.sort());
  });

  test.each(samples)('$file is built, or refused for its length alone', async (sample) => {
    const frames = Number(sample['frames(ffmpeg)']);
    const seconds = frames / Number(sample.rate);
    expect((await decoded(sample.file))[0]).toHaveLength(frames);

    const bpm = seconds > 1 ? (480 / seconds).toFixed(3) : 120;
    const building = builtLoop(scratchFolder(), { file: pathOf(sample.file), bars: 2 }, { bpm });
    if (seconds > 1) expect(((await building)[0].length / 48_000 - seconds) ** 2).toBeLessThan(1e-6);
    else
      await expect(building).rejects.toThrow(
        new RegExp(`1 problem.*is ${seconds.toFixed(3)} s long, but`, 's'),
      );
  });

  test.each(samples.filter(({ file, channels }) => file.endsWith('.flac') && Number(channels) <= 2))(
    '$file decodes to the checksum in its header',
    async ({ file, codec }) => {
      const bits = Number(codec.split('/')[1]);
      const [sound, width] = [await decoded(file), Math.ceil(bits / 8)];
      const bytes = Buffer.alloc(sound[0].length * sound.length * width);
      sound.forEach((channel, index) =>
        channel.forEach((sample, frame) =>
          bytes.writeIntLE(sample * 2 ** (bits - 1), (frame * sound.length + index) * width, width),
        ),
      );
      expect(createHash('md5').update(bytes).digest('hex')).toBe(
        readFileSync(pathOf(file)).toString('hex', 26, 42),
      );
    },
  );

  test.each(samples.filter(({ file }) => file.startsWith('pluck')))(
    '$file is the same pluck',
    async ({ file }) => {
      const [[actual], [expected]] = [await decoded(file), await decoded('pluck-pcm24.wav')];
      expect(errorDb(actual, expected)).toBeLessThan(-28);
    },
  );

  test('24 bits stored in 32 are read as the file’s bytes say', async () => {
    const name = 'waveformatextensible-24bit-4byte-48kHz-stereo.wav';
    const data = readFileSync(pathOf(name)).subarray(-16);
    const [left, right] = await decoded(name);
    const expected = [0, 4, 8, 12].map((offset) => Math.fround(data.readInt32LE(offset) / 2 ** 31));
    expect([left[0], right[0], left[1], right[1]]).toEqual(expected);
  });
});

test.skipIf(skipped)('real loops in mixed formats make one pack', async () => {
  const folder = scratchFolder();
  const sources = sourcesOf('loops');
  const tracks = sources.map(({ file, part, bars, bpm }) => ({
    title: file,
    bpm,
    loops: [{ file: join(REAL_AUDIO, 'loops', file), name: 'Loop', part, bars }],
  }));
  await buildPack(saveManifest(folder, tracks), join(folder, 'out'));
  const sounds = Object.values(await soundsIn(join(folder, 'out')));
  expect(sounds.map(([left]) => left.length)).toEqual(
    sources.map(({ bars, bpm }) => Math.round((Number(bars) * 240 * 48_000) / Number(bpm))),
  );
  expect(Math.min(...sounds.map(loudnessOf))).toBeGreaterThan(-50);
});
