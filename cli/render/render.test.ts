import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { decodeFlac } from '@/services/core/flac/testing/decodeFlac';
import type { Pack } from '@/services/core/pack/format';
import {
  centsBetween,
  entries,
  largestDifference,
  peak,
  pitchHz,
  spectrum,
} from '@/services/core/testing/measures';
import { BAR, BEAT } from '@/services/core/testing/rig';
import { drums, sine, type Signal } from '@/services/core/testing/sounds';
import { writePack } from '../../packs/builder/writePack';
import { readSamples } from '../../packs/readPack';
import { render } from '../commands/render';

let root: string;
let packDir: string;
let pack: Pack;
let folder: string;

beforeAll(async () => {
  root = await mkdtemp(join(tmpdir(), 'render-'));
  packDir = join(root, 'pack');
  const bar = (signal: Signal) => new Float32Array(BAR).map((_, frame) => signal(frame) / 32_768);
  const loops = [
    { name: 'Kick', part: 'beat', bars: 1, sound: [bar(drums(120)), bar(drums(120, 5))] },
    { name: 'Click', part: 'beat', bars: 1, sound: [bar((frame) => (frame === 0 ? 16_000 : 0))] },
    { name: 'Tone', part: 'lead', bars: 1, sound: [bar(sine(440))] },
  ] as const;
  const tracks = [{ title: 'Sodium', bpm: 120, key: 'A minor', loops }] as const;
  pack = await writePack(packDir, { artist: 'Test', licence: 'CC0-1.0', tracks });
});
beforeEach(async () => void (folder = await mkdtemp(join(root, 'case-'))));
afterAll(() => rm(root, { recursive: true }));

const clip = (name: string, startBar = 0, repeats = 1) => ({ loopId: `sodium/${name}`, startBar, repeats });
const remixOf = (clips: object[], fields = {}) =>
  JSON.stringify({ version: 1, bpm: 120, lanes: [{ clips }], ...fields });

async function run(document: string | Buffer, out = 'out.flac', from = packDir): Promise<Buffer> {
  await writeFile(join(folder, 'remix.json'), document);
  await render(join(folder, 'remix.json'), { pack: from, out: join(folder, out) });
  return readFile(join(folder, out));
}
const heard = async (document: string) => decodeFlac(await run(document));

describe('render', () => {
  it('puts bar 0 on frame 0, plays once whatever the region, and leaves a loop at its own tempo untouched', async () => {
    const [left, right] = await heard(remixOf([clip('kick', 0, 2)], { region: { startBar: 1, endBar: 2 } }));
    const loop = await readSamples(packDir, pack.tracks[0].loops[0]);
    expect(largestDifference(left.subarray(0, BAR), loop.left)).toBe(0);
    expect(largestDifference(right.subarray(BAR, 2 * BAR), loop.right)).toBe(0);
    expect(left.length - 2 * BAR).toBeLessThanOrEqual(256);
  });

  it('lasts to the end of the last bar, even if that is silent', async () => {
    const [left] = await heard(remixOf([clip('click', 1)], { bpm: 100 }));
    expect([entries(left), left.length]).toEqual([[1.2 * BAR], 2.4 * BAR]);
  });

  it('includes the echoes after the last clip', async () => {
    const delay = { enabled: true, timeBeats: 1, feedback: 0.5, wet: 1 };
    const [left] = await heard(remixOf([clip('click')], { effects: { delay } }));
    expect(left[10 * BEAT]).toBe(31);
    expect(peak(left.subarray(-BEAT))).toBeLessThan(5);
  });

  it('shifts pitched loops to the remix’s key', async () => {
    const [left] = await heard(remixOf([clip('tone')], { key: 'B minor' }));
    expect(centsBetween(440, pitchHz(spectrum(left)))).toBeCloseTo(200, -1);
  });

  it('writes the same samples to WAV', async () => {
    const [left, right] = await heard(remixOf([clip('kick')]));
    const wav = await run(remixOf([clip('kick')]), 'OUT.WAV');
    const header =
      '52494646 ???????? 57415645 666d7420 10000000 0100 0200 80bb0000 00ee0200 0400 1000 64617461';
    expect(wav.toString('hex', 0, 40)).toMatch(new RegExp(header.replaceAll(' ', '').replaceAll('?', '.')));
    expect([wav.readUInt32LE(4), wav.readUInt32LE(40)]).toEqual([wav.length - 8, 4 * left.length]);
    expect(
      largestDifference(
        left.map((_, frame) => wav.readInt16LE(44 + 4 * frame)),
        left,
      ),
    ).toBe(0);
    expect(
      largestDifference(
        right.map((_, frame) => wav.readInt16LE(46 + 4 * frame)),
        right,
      ),
    ).toBe(0);
  });

  it.each(['utf8', 'utf16le'] as const)('reads a file saved on Windows as %s', async (encoding) => {
    const text = remixOf([clip('kick')]);
    const saved = Buffer.from(`\uFEFF${text.replaceAll(',', ',\r\n')}\r\n`, encoding);
    expect((await run(saved)).equals(await run(text))).toBe(true);
  });
});

describe('render refuses', () => {
  async function refusal(attempt: Promise<unknown>): Promise<string> {
    const error = await attempt.catch((thrown) => thrown);
    expect(await readdir(folder)).toEqual(['remix.json']);
    return error.message;
  }

  it.each([
    ['an unknown loop', remixOf([clip('snare')]), 'the pack has no loop "sodium/snare"'],
    [
      'overlapping clips',
      remixOf([clip('kick', 0, 2), clip('tone', 1)]),
      'overlaps "sodium/kick" at bars 0 to 1',
    ],
    ['a clip past bar 64', remixOf([clip('kick', 63, 2)]), "runs past the song's 64 bars"],
    [
      'a tempo out of range',
      remixOf([clip('kick')], { bpm: 69 }),
      'bpm: must be a number from 70 to 180, not 69',
    ],
    ['a remix with no clips', remixOf([]), 'has no clips'],
    ['bad JSON, by its line', '{\n"version": 1,\n}', /remix.json is not valid JSON.*line 3/],
    ['an empty file', '', 'remix.json is not valid JSON'],
    ['a file far too large', ' '.repeat(3e6), 'over the limit of 2 MB'],
  ])('%s', async (_, document, cause) => {
    expect(await refusal(run(document))).toMatch(cause);
  });

  it.each([
    ['out.mp3', 'must end in .wav or .flac'],
    ['missing/out.wav', 'out.wav cannot be written: no such file or directory'],
  ])('to write %s', async (out, cause) => {
    expect(await refusal(run(remixOf([clip('kick')]), out))).toContain(cause);
  });

  it('a missing remix', async () => {
    const attempt = render(join(folder, 'gone.json'), { pack: packDir, out: join(folder, 'out.wav') });
    await expect(attempt).rejects.toThrow('gone.json cannot be read: no such file or directory');
  });

  it('to replace a folder, and leaves no draft behind', async () => {
    await mkdir(join(folder, 'out.wav'));
    await expect(run(remixOf([clip('kick')]), 'out.wav')).rejects.toThrow('out.wav cannot be written');
    expect(await readdir(folder)).toEqual(['out.wav', 'remix.json']);
  });

  it('a damaged loop, and keeps an earlier render', async () => {
    const earlier = await run(remixOf([clip('kick')]));
    const damaged = join(root, 'damaged');
    await cp(packDir, damaged, { recursive: true });
    const file = join(damaged, pack.tracks[0].loops[0].audioAsset);
    await writeFile(file, (await readFile(file)).fill(0x55, 20_000, 20_100));

    await expect(run(remixOf([clip('kick')]), 'out.flac', damaged)).rejects.toThrow(
      'loop "sodium/kick" is damaged',
    );
    expect((await readFile(join(folder, 'out.flac'))).equals(earlier)).toBe(true);
  });
});
