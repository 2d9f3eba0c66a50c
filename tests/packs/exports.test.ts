// Stems as studios really export them.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { parse } from 'yaml';
import { buildPack } from '../../packs/builder/buildPack';
import { describeBuild } from '../../packs/builder/describeBuild';
import { buildFolder } from '../../packs/builder/folder/buildFolder';
import { titleFrom } from '../../packs/builder/folder/findTracks';
import { peakOf } from '../../packs/builder/sound';
import { band, type Playing } from '../../packs/builder/testing/band';
import { contentsOf, scratchFolder } from '../../packs/builder/testing/folders';
import { fourOf, kick, played } from '../../packs/builder/testing/signals';
import { runCli } from '../browser/support/server';
import { builtLoop, ffmpeg, firstHitMs, saveAudio, saveManifest, soundsIn } from './support';

let folder: string;
beforeEach(() => void (folder = scratchFolder()));
const at = (path: string) => join(folder, path);

function saveBand(path: string, playing: Playing = {}, names = ['Kick', 'Snare', 'Bass', 'Pad']) {
  mkdirSync(at(path), { recursive: true });
  const stems = band({ ...playing, rate: 48_000 });
  return names.map((name) => saveAudio(at(`${path}/${name}.wav`), stems[name]));
}
const build = (track: object) => buildPack(saveManifest(folder, [track]), at('out'));
const said = async (track: object) => describeBuild(await build(track), 'out').join('\n');

describe('a lead-in', () => {
  test('is found again when the stems are exported afresh, and every loop keeps its id', async () => {
    saveBand('stems');
    await build({ stems: 'stems' });
    saveBand('stems', { leadIn: 0.62 });
    const report = await build({ stems: 'stems' });
    expect([report.lostLoopIds, report.newLoopIds]).toEqual([[], []]);
    expect(describeBuild(report, 'out').join()).toMatch(/Found bar 1 at 0\.6(2|19) s/);
    expect(firstHitMs((await soundsIn(at('out')))['song/kick'])).toBeLessThan(2);
    await buildPack(at('pack.chosen.yaml'), at('again'));
    expect(contentsOf(at('again'))).toEqual(contentsOf(at('out')));
  });

  test('is taken from listed loops too, so that a pad goes by the drums, and so is a wrong tempo', async () => {
    const files = saveBand('stems', { leadIn: 0.12 }, ['Kick', 'Snare', 'Pad']);
    const loops = files.map((file, index) => ({ file, name: index, part: 'lead', startBar: 4, bars: 1 }));
    expect((await build({ loops })).tracks[0].settled.offsetSeconds).toBeCloseTo(0.12, 2);
    expect(peakOf((await soundsIn(at('out')))['song/2'], 0, 480)).toBeLessThan(0.001);
    await expect(build({ loops, bpm: 126 })).rejects.toThrow('keep time at 120 BPM');
  });

  test('that is stated stands, with a warning if the drums then miss the grid', async () => {
    saveBand('stems', { leadIn: 0.025 }, ['Kick']);
    expect(await said({ stems: 'stems', offsetSeconds: 0 })).toContain('Kick.wav fall 25 ms after');
    expect(await said({ stems: 'stems', offsetSeconds: 0.025 })).not.toContain('Warning');
  });

  test('inside a file that is one loop is reported', async () => {
    const late = new Float32Array(96_000);
    late.set(played([fourOf(kick)]).subarray(0, -1440), 1440);
    const loops = [{ file: saveAudio(at('a.wav'), late), name: 'Kick', part: 'beat', bars: 1 }];
    expect(await said({ loops })).toContain('a.wav fall 30 ms after');
  });
});

test.each([
  ['Kick.L', 'Kick.R'],
  ['Kick_L', 'Kick_R'],
  ['Kick (Left)', 'Kick (Right)'],
])('%s and %s are one stereo stem', async (left, right) => {
  const { Kick } = band({ bars: 4, rate: 48_000 });
  saveAudio(at(`${left}.wav`), Kick);
  saveAudio(at(`${right}.wav`), Kick, '-af volume=0.5');
  expect((await build({ stems: '.' })).pack.tracks[0].loops).toMatchObject([
    { id: 'song/kick', name: 'Kick', channels: 2 },
  ]);
  const sides = (await soundsIn(at('out')))['song/kick'];
  expect(peakOf([sides[1]]) / peakOf([sides[0]])).toBeCloseTo(0.5, 2);
  await buildPack(at('pack.chosen.yaml'), at('again'));
  expect(contentsOf(at('again'))).toEqual(contentsOf(at('out')));
});

test.each(['Song.m4a', 'Song.stem.mp4'])(
  'the four stems in %s are used, and its mix is not',
  async (name) => {
    const files = [
      ...saveBand('parts', { bars: 8 }, ['Kick', 'Bass', 'Pad']),
      ...saveBand('up', { bars: 8, semitones: 12 }, ['Pad']),
    ];
    mkdirSync(at('stems'));
    const streams = ['[mix]', 0, 1, 2, 3].flatMap((stream) => ['-map', stream]);
    ffmpeg([
      ...files.flatMap((file) => ['-i', file]),
      '-filter_complex',
      'amix=4[mix]',
      ...streams,
      '-c:a',
      'alac',
      at(`stems/${name}`),
    ]);
    const [{ settled, skipped }] = (await build({ stems: 'stems' })).tracks;
    expect(new Set(settled.loops.map(({ stream, part }) => `${stream} ${part}`))).toEqual(
      new Set(['1 beat', '2 bass', '3 lead', '4 vocal']),
    );
    expect(skipped).toEqual([{ file: `${name}, stream 0`, reason: 'it is the mix of the other streams' }]);
  },
);

test('a constant offset is removed from loops and stems, and a lopsided kick stays bit for bit', async () => {
  const clean = played([fourOf(kick)]).map((sample) => Math.round(sample * 16_384) / 32_768);
  expect((await builtLoop(folder, { file: saveAudio(at('a.wav'), clean) }))[0]).toEqual(
    clean.map((sample) => sample + 0),
  );
  const file = saveAudio(at('b.wav'), clean, '-af dcshift=0.2');
  for (const startBar of [undefined, 0]) {
    const [left] = await builtLoop(scratchFolder(), { file, startBar });
    expect(peakOf([left.map((sample, frame) => sample - clean[frame])], 0, 90_000)).toBeLessThan(0.2 / 100);
  }
});

test('a key that the notes plainly contradict is reported, and stands', async () => {
  saveBand('stems', { bars: 8 }, ['Bass', 'Pad']);
  expect(await said({ stems: 'stems', key: 'A aeolian' })).not.toContain('Warning');
  expect(await said({ stems: 'stems', key: 'Eb minor' })).toMatch(
    /Eb minor\).*sound like (A minor|C major), not Eb minor.*was in A minor/s,
  );
});

test('with no bpm, a file that is one loop gives it', async () => {
  const loops = [
    {
      file: saveAudio(at('a.wav'), played([fourOf(kick)]).subarray(0, 90_353)),
      name: 'A',
      part: 'beat',
      bars: 1,
    },
  ];
  expect((await build({ loops, bpm: undefined, genre: 'Dub' })).pack.tracks[0]).toMatchObject({
    bpm: 127.5,
    genre: 'Dub',
  });
});

describe('a folder with no manifest', () => {
  test('gives titles, covers, tempo, key and bar 1, and a manifest whose corrections then stand', async () => {
    saveBand('album/01 - First_Song (Stems)', { bpm: 104, leadIn: 0.25, semitones: 2 });
    saveBand('album/02 Second/WAV', { bpm: 132 });
    await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } }).toFile(
      at('album/Cover.png'),
    );
    const run = () => runCli(['pack', at('album'), '--artist', '*NSYNC', '--out', at('album/out')]);
    expect((await run()).stdout).toMatch(
      /Found 104 BPM \(.*sure\), (B minor|D major) \(.*sure\), bar 1 at 0\.2(5|49) s/,
    );
    const text = readFileSync(at('album/pack.yaml'), 'utf8');
    expect(parse(text)).toMatchObject({
      artist: '*NSYNC',
      licence: 'All rights reserved',
      tracks: [
        { title: 'First Song', bpm: 104, cover: 'Cover.png' },
        { title: 'Second', bpm: 132, offsetSeconds: 0 },
      ],
    });

    const corrected = text.replace('All rights reserved', 'CC0-1.0');
    writeFileSync(at('album/pack.yaml'), corrected);
    const again = await buildFolder(at('album'), at('album/out'), {});
    expect([again.pack.licence, again.lostLoopIds, again.newLoopIds]).toEqual(['CC0-1.0', [], []]);
    expect(readFileSync(at('album/pack.yaml'), 'utf8')).toBe(corrected);
  });

  test('needs an artist and stems, and leaves a manifest to correct when a track is refused', async () => {
    await expect(buildFolder(folder, at('out'), {})).rejects.toThrow('--artist');
    await expect(buildFolder(folder, at('out'), { artist: 'A' })).rejects.toThrow('has no stems');
    saveBand('Waltz', { beatsPerBar: 3, bars: 24 });
    await expect(buildFolder(folder, at('out'), { artist: 'A' })).rejects.toThrow('Waltz is in 3/4');
    expect(readFileSync(at('pack.yaml'), 'utf8')).toContain('title: Waltz');
  });

  test.each([
    ['3.Sodium', 'Sodium'],
    ['99 Problems', '99 Problems'],
    ['1999', '1999'],
    ['Zoë - Night Bus - Stems 132bpm', 'Night Bus'],
    ['Stems', 'Stems'],
  ])('calls the track in %s "%s"', (name, title) => expect(titleFrom(name, 'Zoë')).toBe(title));
});
