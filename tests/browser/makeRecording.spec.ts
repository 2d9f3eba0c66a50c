import { readFile, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { decodeFlac } from '@/services/core/flac/testing/decodeFlac';
import { readPack } from '../../packs/readPack';
import { seedBrowser } from '../durability/support/browserStore';
import { runCli } from './support/server';
import { button, openTab, play } from './support/steps';
import { notice, review } from './support/takes';
import { expect, test } from './support/test';
import { testPackDir } from './support/testPack';

const lane = (loopId: string, loopBars: number, bars: number, fields = {}) => ({
  clips: [{ loopId, loopBars, startBar: 0, bars }],
  ...fields,
});

const SONG = {
  version: 2,
  id: 'song',
  title: 'Song',
  updatedAt: '2026-01-01T00:00:00Z',
  bpm: 133,
  looping: true,
  region: { startBar: 1, endBar: 2 },
  lanes: [
    lane('steady/clicks', 4, 6, { dry: true }),
    lane('steady/tone', 4, 5),
    lane('swift/high-tone', 4, 6),
    lane('steady/noise', 4, 4, { muted: true }),
  ],
  effects: { delay: { enabled: true } },
  sections: [
    { name: 'Build', startBar: 0 },
    { name: 'Drop', startBar: 4, plays: 2 },
  ],
  moves: [
    {
      name: 'Sweep up',
      startBar: 0,
      bars: 4,
      curves: {
        'highFilter.cutoffHz': [
          [0, 20],
          [1, 6000],
        ],
      },
    },
  ],
};

async function openSong(page: Page, changes = {}): Promise<void> {
  await seedBrowser(page, {
    records: {
      'remix/song': JSON.stringify({ ...SONG, ...changes }),
      'openRemix/last': JSON.stringify({ version: 1, remixId: 'song' }),
    },
  });
  await page.goto('/studio');
}

/** The files of takes, by their endings. */
const takeFiles = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(async () => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('takes', { create: true });
    const files = {};
    for await (const [name, handle] of folder.entries()) {
      const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
      files[name.split('.').at(-1)] = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    }
    return files;
  });

test('Make recording equals `render` sample for sample, keeps its performance, and Play works after', async ({
  page,
}) => {
  const [remixFile, rendered] = ['song.json', 'song.flac'].map((name) => test.info().outputPath(name));
  await writeFile(remixFile, JSON.stringify(SONG));
  await runCli(['render', remixFile, '--pack', await testPackDir(), '--out', rendered]);
  await openSong(page);
  await play(page);
  await button(page, 'Make recording').tap();
  await expect(review(page)).toBeVisible();

  const { flac, peaks: _peaks, ...performance } = await takeFiles(page);
  const [made, expected] = [
    await decodeFlac(Buffer.from(flac, 'base64')),
    await decodeFlac(await readFile(rendered)),
  ];
  expect(made[0].length).toBe(expected[0].length);
  for (const side of [0, 1])
    expect(made[side].findIndex((sample, at) => sample !== expected[side][at])).toBe(-1);
  const bars = atob(Object.values(performance)[0])
    .split('\n')
    .filter((line) => line.includes('steady/clicks'));
  expect(bars).toHaveLength(8);

  await button(page, 'Back').tap();
  await play(page);
});

test('a slow loop is waited for and can be cancelled, and a lost one is named; neither leaves anything', async ({
  page,
}) => {
  let lose: () => void;
  const lost = new Promise<void>((resolve) => (lose = resolve));
  const { tracks } = await readPack(await testPackDir());
  await page.route(`**/${tracks[1].loops[1].audioAsset}`, (route) => lost.then(() => route.abort()));
  await openSong(page);
  await button(page, 'Make recording').tap();
  await expect(page.getByText('Getting the loops ready')).toBeVisible();
  await button(page, 'Cancel').tap();
  lose();

  await button(page, 'Make recording').tap();
  await expect(notice(page, /could not be made. “High Tone” could not be loaded/)).toBeVisible();
  await expect.poll(() => takeFiles(page)).toEqual({});
  await openTab(page, 'My Remixes');
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(1);
});

test('a song over ten minutes is refused before it starts', async ({ page }) => {
  await openSong(page, {
    bpm: 90,
    lanes: [lane('steady/tone', 4, 64)],
    sections: [{ name: 'All', startBar: 0, plays: 4 }],
  });
  await button(page, 'Make recording').tap();
  await expect(notice(page, /lasts 11:2\d, and a recording 10 minutes at most/)).toBeVisible();
});
