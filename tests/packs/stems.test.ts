import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildPack } from '../../packs/builder/buildPack';
import { describeBuild } from '../../packs/builder/describeBuild';
import { loudnessOf } from '../../packs/builder/loudness';
import { contentsOf, scratchFolder } from '../../packs/builder/testing/folders';
import {
  fourOf,
  hat,
  kick,
  louder,
  note,
  played,
  rest,
  times,
  type Voice,
} from '../../packs/builder/testing/signals';
import { saveAudio, saveManifest, soundsIn } from './support';

const KICKS = times(8, fourOf(kick));
const BASS = [...times(4, rest), ...times(2, fourOf(note(55)), fourOf(note(73)))];

let folder: string;
beforeEach(() => {
  folder = scratchFolder();
  saveStem('stems/01 Song_KICK.wav', KICKS);
  saveStem('stems/02 Song_Basse Électrique.AIFF', BASS);
});

const at = (path: string) => join(folder, path);
function saveStem(path: string, bars: Voice[]) {
  mkdirSync(at(`${path}/..`), { recursive: true });
  saveAudio(at(path), played(bars));
}
const build = (tracks: object[] = [{ stems: 'stems/' }]) =>
  buildPack(saveManifest(folder, tracks), at('out'));
const audioById = ({ pack }) =>
  Object.fromEntries(pack.tracks[0].loops.map((loop) => [loop.id, loop.audioAsset]));
const editChosen = (edit: (text: string) => string) =>
  writeFileSync(at('pack.chosen.yaml'), edit(readFileSync(at('pack.chosen.yaml'), 'utf8')));

test('stray files are passed over, and audio that gives no loop is named', async () => {
  for (const stray of ['.DS_Store', '._01 Song_KICK.wav', 'notes.txt', 'Song_KICK.wav.asd', 'cover.png']) {
    writeFileSync(at(`stems/${stray}`), 'stray');
  }
  saveStem('stems/00 Song_KICK.mp3', KICKS);
  saveStem('stems/Song_Master.wav', KICKS);
  saveStem('stems/Song_Muted.flac', times(8, rest));
  saveStem('stems/Old/Song_Pad.wav', BASS);
  saveAudio(at('stems/Song_Shot.wav'), played([kick]).subarray(0, 9000));

  const { pack, tracks } = await build();
  expect(pack.tracks[0].loops).toMatchObject([
    { id: 'song/kick', partType: 'beat', bars: 1 },
    { id: 'song/basse-electrique', name: 'Basse Électrique', partType: 'bass', bars: 2 },
  ]);
  expect(Object.fromEntries(tracks[0].skipped.map(({ file, reason }) => [file, reason]))).toEqual({
    'Old/': 'folders inside are not searched',
    '00 Song_KICK.mp3': 'it sounds the same as another stem',
    'Song_Master.wav': 'its name says that it is not a stem',
    'Song_Muted.flac': 'it is silent',
    'Song_Shot.wav': 'it is shorter than a bar',
  });
});

test('stems with only numbers for names are told apart by sound', async () => {
  saveStem('bare/1.wav', times(4, fourOf(hat)));
  saveStem('bare/2.wav', BASS);
  expect(Object.keys(audioById(await build([{ stems: 'bare' }])))).toEqual(['song/beat', 'song/bass']);
});

test('a damaged stem fails the build', async () => {
  writeFileSync(at('stems/Song_Pad.wav'), 'RIFF');
  saveAudio(at('stems/Song_Top.wav'), played(KICKS).fill(NaN, 9000, 9001), '-c:a pcm_f32le');
  await expect(build()).rejects.toThrow(/Song_Pad.wav is damaged.*Song_Top.wav is damaged/s);
});

test('a tempo that the stems contradict is refused, even one near that of the last build', async () => {
  await build();
  const before = contentsOf(at('out'));
  for (const bpm of [128, 121]) {
    await expect(build([{ stems: 'stems', bpm }])).rejects.toThrow(
      `The stems of Song keep time at 120 BPM (or 60), so loops cut at ${bpm} BPM would be off the beat.`,
    );
  }
  expect(contentsOf(at('out'))).toEqual(before);
});

test('tracks come out equally loud, each with its own balance', async () => {
  saveStem(
    'quiet/Kick.wav',
    KICKS.map((bar) => louder(bar, 0.1)),
  );
  saveStem(
    'quiet/Bass.wav',
    BASS.map((bar) => louder(bar, 0.1)),
  );
  await build([{ stems: 'stems' }, { title: 'Quiet', stems: 'quiet' }]);
  const sounds = await soundsIn(at('out'));
  const lufs = (id: string) => loudnessOf(sounds[id]);
  const balance = loudnessOf([played(KICKS.slice(-1))]) - loudnessOf([played(BASS.slice(-2))]);
  expect(lufs('quiet/kick')).toBeCloseTo(lufs('song/kick'), 0);
  expect(lufs('song/kick') - lufs('song/basse-electrique')).toBeCloseTo(balance, 1);
  expect(lufs('quiet/kick') - lufs('quiet/bass')).toBeCloseTo(balance, 1);
});

describe('the chosen manifest', () => {
  test('builds the very same pack', async () => {
    await build([{ title: 'No: #1, "Live"', stems: 'stems' }]);
    await buildPack(at('pack.chosen.yaml'), at('again'));
    expect(contentsOf(at('again'))).toEqual(contentsOf(at('out')));
  });

  test('keeps the artist’s edits when the stems are built again', async () => {
    await build();
    editChosen((text) => `# My notes\n${text.replace('name: Kick, part: beat', 'name: Thud, part: fx')}`);
    expect((await build()).pack.tracks[0].loops[0]).toMatchObject({
      id: 'song/kick',
      name: 'Thud',
      partType: 'fx',
    });
    expect(readFileSync(at('pack.chosen.yaml.bak'), 'utf8')).toContain('# My notes');
  });

  test.each<[string, () => Promise<unknown>]>([
    [
      'its track is left out',
      () => buildPack(saveManifest(folder, [{ title: 'Other', stems: 'stems' }]), at('preview')),
    ],
    ['its track is at another tempo', () => build([{ stems: 'stems', bpm: 60 }])],
    [
      'its stem is away',
      async () => {
        renameSync(at('stems/01 Song_KICK.wav'), at('away.wav'));
        await build();
        renameSync(at('away.wav'), at('stems/01 Song_KICK.wav'));
      },
    ],
  ])('keeps an edit through builds in which %s', async (_, detour) => {
    await build();
    editChosen((text) => text.replace('name: Kick', 'name: Thud'));
    await detour();
    await detour();
    const aside = await buildPack(at('pack.chosen.yaml'), at('aside'));
    expect(JSON.stringify(aside.pack)).not.toContain('Thud');
    expect((await build()).pack.tracks[0].loops).toContainEqual(
      expect.objectContaining({ id: 'song/kick', name: 'Thud' }),
    );
  });

  test('never writes over an earlier copy of itself', async () => {
    await build();
    editChosen((text) => `# My notes\n${text}`);
    for (const gainDb of [-1, -2]) await build([{ stems: 'stems', gainDb }]);
    expect(readFileSync(at('pack.chosen.yaml.bak'), 'utf8')).toContain('# My notes');
  });

  test('is not overwritten while it has a mistake in it', async () => {
    await build();
    editChosen((text) => text.replace('part: beat', 'part: thud'));
    await expect(build()).rejects.toThrow(/pack\.chosen\.yaml has 1 problem.*"thud"/s);
    expect(readFileSync(at('pack.chosen.yaml'), 'utf8')).toContain('part: thud');
  });
});

describe('a later build', () => {
  const fixedLevel = (stems: string) => [{ stems, gainDb: 0 }];

  test('keeps every id and its sound when stems are added, changed and moved', async () => {
    const first = audioById(await build(fixedLevel('stems')));
    saveStem('stems/00 Kick.wav', times(8, fourOf(hat)));
    rmSync(at('stems/02 Song_Basse Électrique.AIFF'));
    saveStem('stems/02 Song_Basse Électrique.wav', [...BASS, ...times(8, fourOf(louder(note(98), 2)))]);
    renameSync(at('stems'), at('moved'));

    const later = await build(fixedLevel('moved'));
    expect(audioById(later)).toEqual({ ...first, 'song/kick-2': expect.any(String) });
    expect(later.lostLoopIds).toEqual([]);
  });

  test('keeps the ids of a stem that has been renamed', async () => {
    const first = audioById(await build());
    renameSync(at('stems/01 Song_KICK.wav'), at('stems/Kick.wav'));
    expect(audioById(await build())).toEqual(first);
  });

  test('names the loops that went with a deleted stem', async () => {
    await build();
    rmSync(at('stems/01 Song_KICK.wav'));
    expect((await build()).lostLoopIds).toEqual(['song/kick']);
  });
});

describe('a loop that has become another passage or length', () => {
  const BASS_ID = 'song/basse-electrique';
  const buildChosen = (out = 'out', options = {}) => buildPack(at('pack.chosen.yaml'), at(out), options);
  const idsOf = (report) => Object.keys(audioById(report));

  test('gets another id in any folder, keeps that, and has its first again when it is put back', async () => {
    await build();
    editChosen((text) => text.replace('bars: 2', 'bars: 4'));
    const changed = await buildChosen('preview');
    expect(describeBuild(changed, 'out').join()).toMatch(
      /so its id is song\/basse-electrique-v2.*--keep-ids/,
    );
    expect(idsOf(await build())).toEqual(['song/kick', `${BASS_ID}-v2`]);
    editChosen((text) => text.replace('bars: 4', 'bars: 2'));
    expect(idsOf(await buildChosen())).toEqual(['song/kick', BASS_ID]);
  });

  test('is told by its notes, though only a pack from 1.0.0 remembers it', async () => {
    await build();
    writeFileSync(
      at('out/pack.json'),
      readFileSync(at('out/pack.json'), 'utf8').replace(/,"notes":"[^"]*"/g, ''),
    );
    for (const file of ['pack.chosen.yaml', 'pack.ids.json']) rmSync(at(file));
    saveStem('stems/02 Song_Basse Électrique.AIFF', [
      ...times(4, rest),
      ...times(2, fourOf(note(65)), fourOf(note(49))),
    ]);
    expect((await build()).changedLoops).toEqual([{ asked: BASS_ID, given: `${BASS_ID}-v2` }]);
  });

  test('takes the old one’s place when the artist asks, even after a build that did not', async () => {
    await build();
    editChosen((text) => text.replace(/startBar: [46], bars: 2/, 'startBar: 5, bars: 2'));
    expect(idsOf(await buildChosen())).toContain(`${BASS_ID}-v2`);
    expect(idsOf(await buildChosen('out', { keepIds: true }))).toContain(BASS_ID);
    expect(idsOf(await buildChosen())).toContain(BASS_ID);
  });

  test('is not one whose stem has only been mixed afresh', async () => {
    await build();
    saveAudio(at('stems/01 Song_KICK.wav'), played(KICKS), '-af bass=g=-6,acompressor,aecho=1:0.8:90:0.2');
    expect((await build()).changedLoops).toEqual([]);
  });
});
