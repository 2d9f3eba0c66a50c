import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test as base, type Page } from '@playwright/test';
import { Hono, type Context } from 'hono';
import { appFiles } from '../../../server/site/appFiles';
import { listen } from './staticHost';
import { testPackDir } from './testPack';

/** A site whose build and pack the test can change, and for which it can give any answer. */
async function startSite() {
  const folder = await mkdtemp(join(tmpdir(), 'music-remix-site-'));
  const [webDir, packDir] = [join(folder, 'web'), join(folder, 'pack')];
  await Promise.all([
    cp('dist/web', webDir, { recursive: true }),
    cp(await testPackDir(), packDir, { recursive: true }),
  ]);
  let visits = 0;
  const { url, close } = await listen(
    new Hono()
      .use(async (c, next) => (site.asked.push(c.req.path), (await site.answer(c)) || next()))
      .get('/:prefix{api|auth|listen|desk}/page', (c) => c.text(`Visit ${++visits}`))
      .route('/', appFiles({ webDir, packDir })),
  );
  const site = {
    url,
    webDir,
    packDir,
    asked: [] as string[],
    loopsAsked: () => site.asked.filter((path) => path.endsWith('.flac')),
    /** With no answer, the site gives its own. */
    answer: (_request: Context): unknown => null,
    async stop() {
      close();
      await rm(folder, { recursive: true, force: true });
    },
  };
  return site;
}

export const siteTest = base.extend<{ site: Awaited<ReturnType<typeof startSite>> }>({
  serviceWorkers: 'allow',
  site: async ({ browserName: _ }, provide) => {
    const site = await startSite();
    await provide(site);
    await site.stop();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

export const keptFiles = (page: Page) =>
  page.evaluate(async () =>
    (await (await caches.open('pack')).keys()).map(({ url }) => new URL(url).pathname),
  );

/** Until the browser has kept the app and the list of loops. */
export async function visitOnce(page: Page): Promise<void> {
  await page.goto('/');
  await expect.poll(() => page.evaluate('navigator.serviceWorker.controller !== null')).toBe(true);
  await expect.poll(() => keptFiles(page)).toContain('/pack/pack.json');
}
