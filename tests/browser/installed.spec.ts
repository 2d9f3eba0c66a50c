import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { expect, test } from '@playwright/test';
import { startServer } from './support/server';
import { button, play } from './support/steps';

let home: string;
let command: string;

// The tarball, beside its declared dependencies and nothing else. They are linked, as fetching them takes minutes.
test.beforeAll(() => {
  home = mkdtempSync(join(tmpdir(), 'installed-'));
  const tarball = execFileSync('npm', ['pack', '--ignore-scripts', '--silent', '--pack-destination', home], {
    encoding: 'utf8',
  });
  execFileSync('tar', ['xf', tarball.trim().split('\n').at(-1)!], { cwd: home });
  const { bin, dependencies } = JSON.parse(readFileSync(join(home, 'package/package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const link = join(home, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve('node_modules', name), link);
  }
  command = join(home, 'package', bin['music-remix']);
});

test.afterAll(() => rmSync(home, { recursive: true }));

test('the installed command serves the app and the demo, with its data in the user’s folder', async ({
  page,
}) => {
  const server = await startServer({
    command: [command],
    env: { DATA_DIR: undefined, HOME: home, XDG_DATA_HOME: join(home, 'data') },
  });
  try {
    await page.goto(server.url);
    await page.getByRole('button', { name: /BPM/ }).first().click();
    await button(page, 'Remix this track').click();
    await play(page);
    await expect(page.getByRole('timer', { name: 'Bar 2' })).toBeVisible();
    expect(existsSync(join(home, 'data', 'music-remix'))).toBe(true);
  } finally {
    await server.stop();
  }
});

test('the installed command builds a pack and renders a remix of it', () => {
  const run = (program: string, line: string) =>
    execFileSync(program, line.split(' '), { cwd: home, encoding: 'utf8', stdio: 'pipe' });
  run('ffmpeg', '-f lavfi -i sine=440:d=2 tone.wav');
  const loops = [{ file: 'tone.wav', name: 'Tone', part: 'lead', bars: 1 }];
  writeFileSync(
    join(home, 'pack.yaml'),
    JSON.stringify({
      artist: 'Test',
      licence: 'CC0-1.0',
      tracks: [{ title: 'One', bpm: 120, key: 'Am', loops }],
    }),
  );
  writeFileSync(
    join(home, 'remix.json'),
    JSON.stringify({
      version: 1,
      bpm: 80,
      lanes: [{ clips: [{ loopId: 'one/tone', startBar: 0, repeats: 2 }] }],
    }),
  );

  run(command, 'pack pack.yaml --out pack');
  run(command, 'render remix.json --pack pack --out remix.flac');
  expect(Number(run('ffprobe', '-show_entries format=duration -of csv=p=0 remix.flac'))).toBeCloseTo(6, 1);
});
