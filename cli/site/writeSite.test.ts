import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { loopFrames } from '../../packs/builder/sound';
import { writePack } from '../../packs/builder/writePack';
import { writeSite } from './writeSite';

let root: string;
let folders: Record<'webDir' | 'packDir' | 'outDir', string>;

async function put(path: string, text = ''): Promise<void> {
  await mkdir(dirname(join(root, path)), { recursive: true });
  await writeFile(join(root, path), text);
}

function packOf(level: number) {
  const sound = [new Float32Array(loopFrames(1, 120)).fill(level)];
  const tracks = [
    { title: 'One', bpm: 120, key: 'C major', loops: [{ name: 'Hum', part: 'fx', bars: 1, sound }] },
  ];
  return writePack(folders.packDir, { artist: 'Signals', licence: 'CC0-1.0', tracks });
}

beforeEach(async () => {
  root = await mkdtemp(join(tmpdir(), 'music-remix-site-'));
  folders = { webDir: join(root, 'web'), packDir: join(root, 'pack'), outDir: join(root, 'out') };
  await put('web/index.html', '<base href="/"><script src="/_expo/app.js"></script>');
  await put('web/_expo/app.js', 'font = "/assets/font.ttf"; later = "/_expo/later.js"; path = "/api/about"');
  await put('web/workers/engine.js');
  await packOf(0.1);
});
afterEach(() => rm(root, { recursive: true }));

it('makes the addresses of the app’s own files relative, and no others', async () => {
  await writeSite(folders);
  const read = (path: string) => readFile(join(folders.outDir, path), 'utf8');
  expect(await read('index.html')).toBe('<script src="./_expo/app.js"></script>');
  expect(await read('_expo/app.js')).toBe(
    'font = "./assets/font.ttf"; later = "./_expo/later.js"; path = "/api/about"',
  );
});

it('replaces an earlier site’s pack, and leaves the owner’s own files', async () => {
  await writeSite(folders);
  await put('out/CNAME');
  const { tracks } = await packOf(0.2);
  await writeSite(folders);
  expect((await readdir(join(folders.outDir, 'pack/loops'))).map((name) => `loops/${name}`)).toEqual([
    tracks[0].loops[0].audioAsset,
  ]);
  expect(existsSync(join(root, 'out/CNAME'))).toBe(true);
});

it('refuses to write over another site, or over its own pack', async () => {
  await put('out/index.html', 'Tour dates');
  await expect(writeSite(folders)).rejects.toThrow('holds other files');
  await expect(writeSite({ ...folders, outDir: root })).rejects.toThrow('Choose another folder');
  expect(await readdir(folders.outDir)).toEqual(['index.html']);
});

it('names a file that the pack lacks, and writes nothing', async () => {
  await rm(join(folders.packDir, 'loops'), { recursive: true });
  await expect(writeSite(folders)).rejects.toThrow(/lacks its file loops\//);
  expect(existsSync(folders.outDir)).toBe(false);
});
