import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { waveformOf } from '@/services/core/pack/loopDetails';
import { readLoop, readPack, readSamples } from '../readPack';
import { contentsOf, scratchFolder } from './testing/folders';
import { barOf, BPM, fourOf, hat, kick, played, rest } from './testing/signals';
import { writePack } from './writePack';

const KICKS = played([fourOf(kick)]);
const track = (title = 'One', sound = [KICKS]) =>
  ({ title, bpm: BPM, key: 'A minor', loops: [{ name: 'Beat', part: 'beat', bars: 1, sound }] }) as const;
const write = (dir: string, tracks) => writePack(dir, { artist: 'Test', licence: 'CC0-1.0', tracks });

async function written(sound?: Float32Array[]) {
  const dir = scratchFolder();
  await write(dir, [track('One', sound)]);
  return { dir, loop: (await readPack(dir)).tracks[0].loops[0] };
}

describe('a written pack', () => {
  test('gives back every 16-bit value exactly', async () => {
    const stored = Int16Array.from({ length: 96_000 }, (_, frame) => frame * 7);
    const left = Float32Array.from(stored, (sample) => sample / 32768);
    const { dir, loop } = await written([left, new Float32Array(96_000)]);
    const audio = await readSamples(dir, loop);
    expect(loop).toMatchObject({ id: 'one/beat', channels: 2, frames: 96_000, sizeBytes: 384_000 });
    expect(audio.left.every((sample, frame) => sample === stored[frame])).toBe(true);
    expect(audio.right.some(Boolean)).toBe(false);
  });

  test('holds the same sound on both sides once', async () => {
    const { loop } = await written([KICKS, KICKS.slice()]);
    expect(loop).toMatchObject({ channels: 1, sizeBytes: 192_000 });
  });

  test('stores onsets and a waveform', async () => {
    const { dir, loop } = await written([played([barOf(rest, hat, rest, hat)])]);
    const { onsets } = await readLoop(dir, loop);
    expect(onsets.map((frame) => Math.round(frame / 480))).toEqual([50, 150]);
    expect(waveformOf(loop).flatMap((peak, slice) => (peak > 0.5 ? [slice] : []))).toEqual([8, 24]);
  });

  test('gives each track a square cover of its own, and is the same every time', async () => {
    const [dir, again] = [scratchFolder(), scratchFolder()];
    const tracks = ['A', 'B', 'C', 'D', 'E', 'F'].map((title) => track(title));
    const covers = (await write(dir, tracks)).tracks.map(({ coverAsset }) => coverAsset);
    expect(new Set(covers).size).toBe(6);
    expect(await sharp(join(dir, covers[0])).metadata()).toMatchObject({
      format: 'png',
      width: 600,
      height: 600,
    });
    await write(again, tracks);
    expect(contentsOf(again)).toEqual(contentsOf(dir));
  });
});

describe('the folder', () => {
  function* failing() {
    yield track('Two', [played([fourOf(hat)])]);
    throw new Error('The second track failed.');
  }

  test('keeps the old pack whole when a build fails', async () => {
    const { dir } = await written();
    const before = contentsOf(dir);
    await expect(write(dir, failing())).rejects.toThrow('second track');
    expect(contentsOf(dir)).toEqual(before);
  });

  test('is refused to a second build, and the first is not disturbed', async () => {
    const dir = join(scratchFolder(), 'pack');
    const [first, second] = await Promise.allSettled([write(dir, [track()]), write(dir, [track()])]);
    const refusals = [first, second].flatMap((build) =>
      build.status === 'rejected' ? build.reason.message : [],
    );
    expect(refusals).toEqual([expect.stringContaining('Another build is writing to')]);
    await readLoop(dir, (await readPack(dir)).tracks[0].loops[0]);
  });

  test('is taken over from a build that was killed', async () => {
    const { dir } = await written();
    mkdirSync(join(dir, '.building'));
    writeFileSync(join(dir, '.building', 'owner'), String(spawnSync(process.execPath, ['-v']).pid));
    await write(dir, [track()]);
    expect(existsSync(join(dir, '.building'))).toBe(false);
  });

  test('is not left behind by a first build that fails', async () => {
    const parent = scratchFolder();
    await expect(write(join(parent, 'new', 'pack'), failing())).rejects.toThrow('second track');
    expect(readdirSync(parent)).toEqual([]);
  });

  test('loses the old pack’s files on a rebuild, and nothing else', async () => {
    const { dir, loop } = await written();
    writeFileSync(join(dir, 'loops', 'my notes.txt'), 'mine');
    await write(dir, [track('Two', [played([fourOf(hat)])])]);
    expect(existsSync(join(dir, loop.audioAsset))).toBe(false);
    expect(readFileSync(join(dir, 'loops', 'my notes.txt'), 'utf8')).toBe('mine');
  });

  test.each(['song.wav', 'pack.json'])('is refused if it holds someone else’s %s', async (name) => {
    const dir = scratchFolder();
    writeFileSync(join(dir, name), '{}');
    const before = contentsOf(dir);
    await expect(write(dir, [track()])).rejects.toThrow('is not a pack');
    await expect(write(join(dir, name), [track()])).rejects.toThrow('is a file');
    expect(contentsOf(dir)).toEqual(before);
  });
});

describe('reading names what is wrong', () => {
  const flipByte = (file: string) =>
    writeFileSync(
      file,
      readFileSync(file).map((byte, i) => (i === 9000 ? ~byte : byte)),
    );

  test.each([
    ['missing', rmSync],
    ['damaged', (file: string) => truncateSync(file, 9000)],
    ['damaged', (file: string) => writeFileSync(file, 'not audio')],
    ['damaged', flipByte],
  ])('a loop that is %s (%#)', async (state, harm) => {
    const { dir, loop } = await written();
    harm(join(dir, loop.audioAsset));
    await expect(readLoop(dir, loop)).rejects.toThrow(`"one/beat" is ${state}`);
  });

  test.each([
    ['{"version', 'it is not JSON'],
    ['{"version":2}', 'is a version 2 pack'],
    ['{"version":1}', 'is damaged at artist'],
  ])('an index of %s', async (index, message) => {
    const dir = scratchFolder();
    await expect(readPack(dir)).rejects.toThrow('is not a pack');
    writeFileSync(join(dir, 'pack.json'), index);
    await expect(readPack(dir)).rejects.toThrow(message);
  });
});
