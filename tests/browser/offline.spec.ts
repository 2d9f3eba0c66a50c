import { once } from 'node:events';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serve } from '@hono/node-server';
import { expect, test as base, type Page } from '@playwright/test';
import { Hono } from 'hono';
import { loopFrames } from '../../packs/builder/sound';
import { writePack } from '../../packs/builder/writePack';
import { buildServiceWorker } from '../../scripts/build/serviceWorker';
import { appFiles } from '../../server/site/appFiles';
import { storedFile, storedOfKind } from '../durability/support/browserStore';
import { decodeTake } from '../durability/support/decodeTake';
import { addLoops, button, saveTake } from './support/steps';
import { hearTake, makeTake, watchPlayer } from './support/takes';
import { testPackDir } from './support/testPack';

/** A site whose build and pack the test can change, and whose every answer it can withhold. */
async function startSite() {
  const folder = await mkdtemp(join(tmpdir(), 'music-remix-site-'));
  const [webDir, packDir] = [join(folder, 'web'), join(folder, 'pack')];
  await Promise.all([
    cp('dist/web', webDir, { recursive: true }),
    cp(await testPackDir(), packDir, { recursive: true }),
  ]);
  const site = { webDir, packDir, withheld: null as RegExp | null, refusals: 0, url: '', stop };
  let visits = 0;
  const app = new Hono()
    .use(async (c, next) => (site.withheld?.test(c.req.path) ? c.text(String(++site.refusals), 503) : next()))
    .get('/:prefix{api|auth|listen|desk}/page', (c) => c.text(`Visit ${++visits}`))
    .route('/', appFiles({ webDir, packDir }));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  site.url = `http://127.0.0.1:${server.address().port}`;

  async function stop() {
    server.close();
    server.closeAllConnections();
    await rm(folder, { recursive: true, force: true });
  }
  return site;
}

const test = base.extend<{ site: Awaited<ReturnType<typeof startSite>> }>({
  serviceWorkers: 'allow',
  site: async ({ browserName: _ }, provide) => {
    const site = await startSite();
    await provide(site);
    await site.stop();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

const storedArtist = (page: Page) =>
  page.evaluate(async () => (await (await caches.match('/pack/pack.json'))?.json())?.artist);

async function visitOnce(page: Page): Promise<void> {
  await page.goto('/');
  await expect.poll(() => storedArtist(page)).toBe('Test Signals');
}

test('after one visit, the Library, the Studio and recording work with the network off', async ({
  page,
  context,
  site,
}) => {
  await watchPlayer(page);
  await visitOnce(page);
  const cdp = await context.newCDPSession(page);
  const { errors, data } = await cdp.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data!)).toMatchObject({ display: 'standalone', icons: [{}, { sizes: '512x512' }] });

  await site.stop();
  await cdp.send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.goto('/studio');
  await addLoops(page, 'Swift', ['High Tone']);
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
});

test('a new pack replaces the stored one, but only once all of it has arrived', async ({ page, site }) => {
  await visitOnce(page);
  const sound = [new Float32Array(loopFrames(1, 100)).fill(0.1)];
  const tracks = [
    { title: 'Encore', bpm: 100, key: 'C major', loops: [{ name: 'Hum', part: 'fx', bars: 1, sound }] },
  ];
  await writePack(site.packDir, { artist: 'Next Signals', licence: 'CC0-1.0', tracks });

  site.withheld = /\.flac$/;
  await page.reload();
  await expect(page.getByRole('button', { name: 'Encore,' })).toBeVisible();
  await expect.poll(() => site.refusals).toBeGreaterThan(0);
  site.withheld = /./;
  await page.reload();
  await expect(page.getByRole('button', { name: 'Steady,' })).toBeVisible();

  site.withheld = null;
  await page.reload();
  await expect.poll(() => storedArtist(page)).toBe('Next Signals');
  // The index, one cover and one loop.
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('pack')).keys()).length))
    .toBe(3);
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
