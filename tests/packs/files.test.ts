import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { seamClick } from '../../packs/builder/seam';
import { peakOf } from '../../packs/builder/sound';
import { scratchFolder } from '../../packs/builder/testing/folders';
import { sampled, sine, type Voice } from '../../packs/builder/testing/signals';
import { builtLoop, errorDb, ffmpeg, saveAudio } from './support';

/** Goes round in two seconds and no sooner, and is far from zero at the seam. One frame late, it is 24 dB off. */
const CHORD: Voice = (t) => sine(220.5, 0.3)(t + 0.001) + sine(331, 0.2)(t) + sine(1000, 0.15)(t);
const BAR = sampled(CHORD, 2);

let folder: string;
beforeEach(() => void (folder = scratchFolder()));

const save = (name: string, options = '', rate = 48_000, seconds = 2) =>
  saveAudio(join(folder, name), sampled(CHORD, seconds, rate), options, rate);

describe('every depth, rate, channel count and header form gives the same loop', () => {
  const frontPair = (layout: string) => `-af pan=${layout}|c0=c0|c1=c0`;
  test.each([
    ['a.wav', '-c:a pcm_s16le', 48_000, -85],
    ['a.wav', '-c:a pcm_u8', 48_000, -33],
    ['a.wav', '-c:a pcm_s24le', 44_100, -70],
    ['a.wav', '-c:a pcm_s32le', 96_000, -70],
    ['a.wav', '-c:a pcm_f32le', 192_000, -70],
    ['a.wav', '-c:a pcm_f64le', 22_050, -70],
    ['a.wav', '-rf64 always -write_bext 1', 88_200, -70],
    ['a.wav', frontPair('stereo'), 8000, -70],
    ['a.wav', frontPair('quad'), 48_000, -85],
    ['a.wav', frontPair('5.1'), 48_000, -85],
    ['a.wav', frontPair('hexadecagonal'), 48_000, -85],
    ['a.aiff', '-c:a pcm_s24be', 44_100, -70],
    ['a.aif', '-c:a pcm_f32be', 48_000, -85],
    ['a.flac', '-sample_fmt s32', 96_000, -70],
    ['a.m4a', '-c:a alac', 44_100, -70],
    ['-Été "1" 100% #2: $HOME.WAV', '', 48_000, -85],
  ])('%s %s at %i Hz', async (name, options, rate, mostDb) => {
    save(name, options, rate);
    const loop = await builtLoop(folder, { file: name });
    expect(loop[0]).toHaveLength(96_000);
    for (const channel of loop) expect(errorDb(channel, BAR)).toBeLessThan(mostDb);
    expect(seamClick(loop)).toBeLessThan(2);
  });

  test('a WAV written as a stream, with no sizes in its header', async () => {
    writeFileSync(join(folder, 'piped.wav'), ffmpeg(['-i', save('a.wav'), '-f', 'wav', '-']));
    expect(errorDb((await builtLoop(folder, { file: 'piped.wav' }))[0], BAR)).toBeLessThan(-85);
  });

  test('a path may start at the home folder', async () => {
    save('a.wav');
    vi.stubEnv('HOME', folder);
    onTestFinished(() => void vi.unstubAllEnvs());
    expect((await builtLoop(scratchFolder(), { file: '~/a.wav' }))[0]).toHaveLength(96_000);
  });

  test('a path typed on Windows finds a name stored by a Mac', async () => {
    save('é.wav'.normalize('NFD'));
    expect(errorDb((await builtLoop(folder, { file: '.\\é.wav' }))[0], BAR)).toBeLessThan(-85);
  });
});

describe('a loop from a lossy file keeps its place on the grid and its exact length', () => {
  test.each([
    ['a.mp3', '-b:a 256k', 44_100],
    ['a.mp3', '-b:a 256k -write_xing 0', 44_100],
    ['a.mp3', '-b:a 256k -write_xing 0', 48_000],
    ['a.m4a', '-b:a 256k', 44_100],
    ['a.m4a', '-b:a 256k -use_editlist 0', 48_000],
    ['a.ogg', '-q:a 9', 44_100],
    ['a.ogg', '-c:a libopus -b:a 256k', 48_000],
  ])('%s %s at %i Hz', async (name, options, rate) => {
    const loop = await builtLoop(folder, { file: save(name, options, rate) });
    const middle = (samples: Float32Array) => samples.subarray(4800, -4800);
    expect(loop[0]).toHaveLength(96_000);
    expect(errorDb(middle(loop[0]), middle(BAR))).toBeLessThan(-28);
    expect(seamClick(loop)).toBeLessThan(2);
  });

  test('and so does a cut from a lossy stem', async () => {
    const [left] = await builtLoop(folder, { file: save('a.m4a', '-b:a 256k', 44_100, 8), startBar: 2 });
    expect(errorDb(left, BAR)).toBeLessThan(-28);
  });
});

describe('length', () => {
  test.each([1.993, 2.007])('%f s passes for 2 s, with a clean seam', async (seconds) => {
    const loop = await builtLoop(folder, { file: save('a.wav', '', 44_100, seconds) });
    expect(loop[0]).toHaveLength(96_000);
    expect(errorDb(loop[0].subarray(0, 94_000), BAR.subarray(0, 94_000))).toBeLessThan(-70);
    expect(seamClick(loop)).toBeLessThan(2);
  });

  test('a fractional tempo is cut to the frame, far into a stem', async () => {
    const stem = sampled(CHORD, 70);
    const file = saveAudio(join(folder, 'a.wav'), stem);
    const [left] = await builtLoop(folder, { file, startBar: 32, bars: 2 }, { bpm: 127.33 });
    const barFrames = (240 / 127.33) * 48_000;
    expect(left).toHaveLength(Math.round(2 * barFrames));
    expect(errorDb(left, stem.subarray(Math.round(32 * barFrames)).subarray(0, 180_000))).toBeLessThan(-85);
  });

  test.each([
    [4, {}, 'a.wav is 4.000 s long, but 1 bar at 120 BPM would be 2.000 s. Did you mean "bars: 2"?'],
    [1.95, {}, 'a.wav is 1.950 s long, but 1 bar at 120 BPM would be 2.000 s.'],
    [5, { startBar: 2 }, 'a.wav is 5.000 s long, but 1 bar from startBar 2 at 120 BPM would end at 6.000 s.'],
    [5, { startBar: 1e9 }, 'a.wav is 5.000 s long, but 1 bar from startBar 1000000000'],
  ])('%f s contradicts the bars %o', async (seconds, loop, message) => {
    await expect(builtLoop(folder, { file: save('a.wav', '', 48_000, seconds), ...loop })).rejects.toThrow(
      message,
    );
  });

  test('a file past the limit is refused', async () => {
    const file = join(folder, 'long.flac');
    ffmpeg(['-f', 'lavfi', '-i', 'anullsrc=r=8000:cl=mono', '-t', 21 * 60, file]);
    await expect(builtLoop(folder, { file, startBar: 0 })).rejects.toThrow('limit of 20 minutes');
  });
});

describe('level', () => {
  test('a file that goes over full scale is turned down, not clipped', async () => {
    const [left] = await builtLoop(folder, { file: save('a.wav', '-af volume=3 -c:a pcm_f32le') });
    const gain = peakOf([left]) / peakOf([BAR]);
    expect(peakOf([left])).toBeGreaterThan(0.95);
    expect(
      errorDb(
        left,
        BAR.map((sample) => sample * gain),
      ),
    ).toBeLessThan(-80);
  });

  test('gainDb turns a track down', async () => {
    const loop = await builtLoop(folder, { file: save('a.wav') }, { gainDb: -6 });
    expect(peakOf(loop) / peakOf([BAR])).toBeCloseTo(0.501, 3);
  });
});

describe('a bad file is named with its fault', () => {
  const scribble = (file: string) => writeFileSync(file, readFileSync(file).fill(0x55, 20_000, 20_400));
  const saveSamples = (value: number) => (file: string) =>
    saveAudio(file, BAR.slice().fill(value), '-c:a pcm_f32le');
  test.each<[string, (file: string) => unknown, string]>([
    ['text.wav', (file) => writeFileSync(file, 'These are my notes.'), 'is damaged, or is not WAV'],
    ['empty.mp3', (file) => truncateSync(file), 'is damaged, or is not WAV'],
    [
      'list.wav',
      (file) => writeFileSync(file, 'ffconcat version 1.0\nfile good.wav\n'),
      'is damaged, or is not WAV',
    ],
    ['cut.m4a', (file) => truncateSync(file, 9000), 'is damaged'],
    ['cut.flac', (file) => truncateSync(file, 30_000), 'is damaged'],
    ['scribbled.flac', scribble, 'is damaged'],
    ['nan.wav', saveSamples(NaN), 'is damaged'],
    ['silent.wav', saveSamples(0), 'is silent'],
  ])('%s', async (name, harm, fault) => {
    save('good.wav');
    harm(save(name));
    await expect(builtLoop(folder, { file: name })).rejects.toThrow(`${name} ${fault}`);
  });
});
