import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { loopFrames } from '../../packs/builder/sound';
import { writePack } from '../../packs/builder/writePack';
import { buildServiceWorker } from '../../scripts/build/serviceWorker';
import { storedFile, storedOfKind } from '../durability/support/browserStore';
import { decodeTake } from '../durability/support/decodeTake';
import { keptFiles, siteTest as test, visitOnce } from './support/changingSite';
import { addLoops, button, openTab, play, saveTake } from './support/steps';
import { hearTake, makeTake, notice, watchPlayer } from './support/takes';

const ALL_LOOPS = 19;
const maintenancePage = (request) => request.html('<h1>Back soon</h1>');

async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'My Remixes');
  await button(page, 'Settings').click();
}

test('after one short visit the app starts with the network off, and records with the loops it used', async ({
  page,
  context,
  site,
}) => {
  await watchPlayer(page);
  await visitOnce(page);
  expect(site.asked.filter((path) => /\.flac$|export\.js$/.test(path))).toEqual([]);
  await addLoops(page, 'Swift', ['High Tone']);
  await expect.poll(async () => (await keptFiles(page)).length).toBe(4);
  expect(site.loopsAsked()).toHaveLength(1);
  const exporterSize = () =>
    page.evaluate(async () => (await (await fetch('/workers/export.js')).blob()).size);
  const exporterBytes = await exporterSize();
  const cdp = await context.newCDPSession(page);
  const { errors, data } = await cdp.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({ display: 'standalone', icons: [{}, { sizes: '512x512' }] });
  await expect.poll(async () => (await storedOfKind(page, 'remix')).length).toBe(1);

  await site.stop();
  await cdp.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.goto('/studio');
  await makeTake(page, 2);
  await saveTake(page, 'On the train');

  await page.reload();
  await button(page, 'Play On the train').click();
  await hearTake(page);
  const [{ fileUri }] = await storedOfKind(page, 'recording');
  const loudest = decodeTake(await storedFile(page, fileUri)).reduce((peak, sample) =>
    Math.max(peak, sample),
  );
  expect(loudest).toBeGreaterThan(4000);
  const shown = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(shown).toEqual(['loaded', 'loaded', 'loaded']);
  expect(await exporterSize()).toBe(exporterBytes);
});

test('the rest of the pack follows the first Play, and “Try again” carries on where it broke off', async ({
  page,
  site,
}) => {
  await visitOnce(page);
  site.answer = (request) => site.loopsAsked().length > 5 && maintenancePage(request);
  await addLoops(page, 'Steady', ['Tone']);
  await play(page);
  await openSettings(page);
  await expect(page.getByText(`5 of ${ALL_LOOPS} loops on this device`)).toBeVisible();
  await expect(page.getByText('The server is not giving out loops just now.')).toBeVisible();

  site.answer = () => null;
  await page.getByRole('button', { name: /^Try again \(\d+ MB\)/ }).click();
  await expect(page.getByText('The app and all its loops work offline.')).toBeVisible();
  expect(site.loopsAsked()).toHaveLength(ALL_LOOPS + 1);
});

for (const reason of ['Data Saver is on', 'the pack is large']) {
  test(`the rest of the pack waits to be asked for when ${reason}`, async ({ page, site }) => {
    if (reason === 'Data Saver is on') {
      await page.addInitScript(`Object.defineProperty(navigator.connection, 'saveData', { value: true })`);
    } else {
      const index = join(site.packDir, 'pack.json');
      await writeFile(
        index,
        (await readFile(index, 'utf8')).replace(/"fileBytes": ?\d+/, '"fileBytes":50000000'),
      );
    }
    await visitOnce(page);
    await addLoops(page, 'Steady', ['Tone']);
    await play(page);
    await page.getByRole('timer', { name: 'Bar 2' }).waitFor();
    await openSettings(page);
    await expect(page.getByText(`1 of ${ALL_LOOPS} loops on this device`)).toBeVisible();
    await page.getByRole('button', { name: /^Download the rest/ }).click();
    await expect(page.getByText('The app and all its loops work offline.')).toBeVisible();
  });
}

test('a maintenance page never takes the place of the pack, and a new pack does', async ({ page, site }) => {
  await visitOnce(page);
  site.answer = maintenancePage;
  for (let visit = 0; visit < 2; visit++) {
    await page.reload();
    await expect(page.getByRole('button', { name: 'Steady,' })).toBeVisible();
  }

  site.answer = () => null;
  const sound = [new Float32Array(loopFrames(1, 100)).fill(0.1)];
  const tracks = [
    { title: 'Encore', bpm: 100, key: 'C major', loops: [{ name: 'Hum', part: 'fx', bars: 1, sound }] },
  ];
  const next = await writePack(site.packDir, { artist: 'Next Signals', licence: 'CC0-1.0', tracks });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Encore,' })).toBeVisible();
  await expect
    .poll(async () => (await keptFiles(page)).sort())
    .toEqual([`/pack/${next.tracks[0].coverAsset}`, '/pack/pack.json']);
});

test('a loop whose request stalls holds nothing up, and is named once it is given up', async ({
  page,
  site,
}) => {
  site.answer = (request) => request.req.path === site.loopsAsked()[0] && new Promise(() => {});
  await page.goto('/');
  await addLoops(page, 'Steady', ['Tone', 'Bass']);
  await play(page);
  await page.getByRole('timer', { name: 'Bar 2' }).waitFor();
  await expect(
    notice(page, '“Tone” could not be loaded, so it is silent. The connection has stalled.'),
  ).toBeVisible();
});

test('a new build takes over at the next visit, once no other tab runs the old one', async ({
  page,
  context,
  site,
}) => {
  await visitOnce(page);
  const index = join(site.webDir, 'index.html');
  await writeFile(index, (await readFile(index, 'utf8')).replace('<body>', '<body class="next">'));
  await buildServiceWorker(site.webDir);
  await rm(join(site.webDir, 'service-worker.js.br'));

  const other = await context.newPage();
  await other.goto('/');
  const isWaiting = () => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
  await expect.poll(isWaiting).toBe(true);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  expect(await isWaiting()).toBe(true);

  await other.close();
  // The browser takes a moment to notice that a tab has gone.
  await expect(async () => {
    await page.reload();
    await expect(page.locator('body.next')).toBeVisible({ timeout: 5000 });
  }).toPass();
});

test('the server’s own pages are never answered from the cache', async ({ page }) => {
  await visitOnce(page);
  let visits = 0;
  for (const prefix of ['api', 'auth', 'listen', 'desk', 'api']) {
    const response = await page.goto(`/${prefix}/page`);
    expect(response!.fromServiceWorker()).toBe(false);
    await expect(page.getByText(`Visit ${++visits}`)).toBeVisible();
  }
});
