import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { build } from 'esbuild';
import { seedBrowser, storedOfKind } from '../durability/support/browserStore';
import { releases } from '../durability/support/releases';
import { siteTest as test, visitOnce } from './support/changingSite';
import { button, openTab, play } from './support/steps';
import { hearTake, titleField, watchPlayer } from './support/takes';

const RELEASE_1 = 'tests/browser/support/release1';
const ISOLATION = {
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
};

async function release1() {
  const { outputFiles } = await build({
    entryPoints: [`${RELEASE_1}/serviceWorker.js`],
    define: { 'process.env.NODE_ENV': '"production"' },
    bundle: true,
    write: false,
  });
  const scripts = {
    '/service-worker.js': outputFiles[0].text,
    '/register.js': await readFile(`${RELEASE_1}/register.js`, 'utf8'),
    '/workers/engine.js': 'throw new Error("The engine of release 1")',
  };
  return (c) => {
    const { path } = c.req;
    if (scripts[path]) return c.body(scripts[path], 200, { ...ISOLATION, 'Content-Type': 'text/javascript' });
    return (
      !path.startsWith('/pack/') && c.html('<script src="/register.js"></script>Release 1', 200, ISOLATION)
    );
  };
}

test('what release 1.0.0 stored, its loops included, is all there once its service worker gives way', async ({
  page,
  context,
  site,
}) => {
  site.answer = await release1();
  await watchPlayer(page);
  await seedBrowser(page, releases.find(({ name }) => name === '1.0.0').stored);
  const remixCount = (await storedOfKind(page, 'remix')).length;
  await visitOnce(page);
  expect(await page.evaluate('crossOriginIsolated')).toBe(true);

  site.answer = () => null;
  site.asked.length = 0;
  await page.reload();
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null))
    .toBe(true);
  // The old worker gives way only at a visit that finds it idle.
  await expect(async () => {
    await page.reload();
    await expect(titleField(page)).toHaveValue('Cut-off take', { timeout: 10_000 });
  }).toPass();
  expect(await page.evaluate('crossOriginIsolated')).toBe(false);
  expect(site.loopsAsked()).toEqual([]);

  await site.stop();
  await context.setOffline(true);
  await button(page, 'Save').click();
  await button(page, 'Play Saved take').click();
  await hearTake(page);
  expect(await storedOfKind(page, 'remix')).toHaveLength(remixCount);
  await openTab(page, 'Studio');
  await play(page);
  await page.getByRole('timer', { name: /^Bar (?!1$)/ }).waitFor();
  await openTab(page, 'My Remixes');
  await button(page, 'Settings').click();
  await expect(page.getByText('The app and all its loops work offline.')).toBeVisible();
});
