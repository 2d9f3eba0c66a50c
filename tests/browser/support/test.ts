import { expect, test as base } from '@playwright/test';
import { startServer, type Server } from './server';
import { soundCardOf, tapSoundCard } from './soundCard';
import { testPackDir } from './testPack';

interface WorkerFixtures {
  /** The test pack has plain signals that can be measured; the demo is for looking at. */
  pack: 'test' | 'demo';
  server: Server;
}

/** Each test gets a fresh install of the app on a real server, and fails on any uncaught error. */
export const test = base.extend<object, WorkerFixtures>({
  pack: ['test', { option: true, scope: 'worker' }],
  server: [
    async ({ pack }, provide) => {
      const server = await startServer({ packDir: pack === 'test' ? await testPackDir() : undefined });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    // A route that is still fetching as its page closes would fail the test.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(errors).toEqual([]);
  },
});

/** For tests that listen. The tap needs the page's security policy off; all other tests run under it. */
export const soundTest = test.extend<{ sound: ReturnType<typeof soundCardOf> }>({
  bypassCSP: true,
  sound: async ({ page }, provide) => {
    await tapSoundCard(page);
    await provide(soundCardOf(page));
  },
});

export { expect };
