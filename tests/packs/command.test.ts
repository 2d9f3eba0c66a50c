import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeEach, expect, test, vi } from 'vitest';
import { contentsOf, scratchFolder } from '../../packs/builder/testing/folders';
import { fourOf, kick, played, times } from '../../packs/builder/testing/signals';
import { readPack } from '../../packs/readPack';
import { runCli } from '../browser/support/server';
import { saveAudio, saveManifest } from './support';

const KICK = { file: 'kick.wav', name: 'Kick', part: 'beat', bars: 2 };

let folder: string;
let out: string;
beforeEach(() => {
  folder = scratchFolder();
  out = join(folder, 'out');
  saveAudio(join(folder, 'kick.wav'), played(times(2, fourOf(kick))));
});

const pack = (tracks: object[], env = {}) =>
  runCli(['pack', saveManifest(folder, tracks), '--out', out], env);
const failure = (run: Promise<unknown>) =>
  run.then(
    () => expect.unreachable(),
    (error) => error,
  );

test('shows progress, prints what it chose and says where the manifest is', async () => {
  const { stdout, stderr } = await pack([{ stems: '.' }]);
  expect(stdout).toContain('[1/1] Song: listening to stems');
  expect(stdout).toMatch(/beat +Kick +1 bar +startBar 0 +kick\.wav/);
  expect(stdout).toContain(`edit ${join(folder, 'pack.chosen.yaml')}`);
  expect(stderr).toBe('');
});

test('reports problems of the manifest and of its files together, and leaves the old pack whole', async () => {
  await pack([{ loops: [KICK] }]);
  const before = contentsOf(out);
  const { code, stderr } = await failure(
    pack([
      { title: 'A', key: 'Q', cover: 'kick.wav', loops: [{ ...KICK, bars: 4 }] },
      { title: 'B', stems: 'nowhere', loops: [{ ...KICK, file: 'gone.wav', bars: 5 }] },
    ]),
  );
  expect(code).toBe(1);
  const causes = [
    '6 problems',
    'not "Q"',
    'not a PNG',
    '4.000 s long',
    'nowhere was not',
    'gone.wav was not',
    'not "5"',
  ];
  for (const cause of causes) expect(stderr).toContain(cause);
  expect(stderr).not.toMatch(/^\s+at /m);
  expect(contentsOf(out)).toEqual(before);
});

test('reports bad files of every track, and leaves no half-written pack', async () => {
  writeFileSync(join(folder, 'bad.wav'), 'RIFF');
  const { stderr } = await failure(
    pack(['kick.wav', 'bad.wav', 'gone.wav'].map((file) => ({ title: file, loops: [{ ...KICK, file }] }))),
  );
  expect(stderr).toMatch(/2 problems.*bad\.wav is damaged.*gone\.wav was not found/s);
  expect(existsSync(out)).toBe(false);
});

test('leaves nothing behind when it is interrupted', async () => {
  const manifest = saveManifest(
    folder,
    Array.from({ length: 200 }, (_, n) => ({ title: n, loops: [KICK] })),
  );
  const child = spawn(process.execPath, ['--import', 'tsx', 'cli/main.ts', 'pack', manifest, '--out', out]);
  await vi.waitUntil(() => existsSync(join(out, '.building', 'loops')), 120_000);
  child.kill('SIGINT');
  await once(child, 'exit');
  expect(existsSync(out)).toBe(false);
});

test('says how to get ffmpeg', async () => {
  const { stderr } = await failure(pack([{ loops: [KICK] }], { PATH: folder }));
  expect(stderr).toContain('brew install ffmpeg');
  expect(existsSync(out)).toBe(false);
});

test('warns when a rename would break fans’ remixes, and an id prevents it', async () => {
  await pack([{ loops: [KICK] }]);
  expect((await pack([{ title: 'Tune', id: 'song', loops: [KICK] }])).stdout).not.toContain('lacks');
  const { stdout } = await pack([{ title: 'Tune', loops: [KICK] }]);
  expect(stdout).toContain('this one lacks: song/kick');
  expect(stdout).toContain('New since the last build: tune/kick.');
});

test('scales an artist’s cover and drops its metadata', async () => {
  await sharp({ create: { width: 3000, height: 2000, channels: 3, background: '#c03020' } })
    .withExif({ IFD0: { Copyright: 'Private' } })
    .toFile(join(folder, 'Cover Art.jpg'));
  await pack([{ cover: 'Cover Art.jpg', loops: [KICK] }]);
  const cover = sharp(join(out, (await readPack(out)).tracks[0].coverAsset));
  const { width, height, exif } = await cover.metadata();
  expect({ width, height, exif }).toEqual({ width: 600, height: 600, exif: undefined });
  expect((await cover.stats()).channels[0].mean).toBeCloseTo(0xc0, -1);
});
