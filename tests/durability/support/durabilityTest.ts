import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as browserTest } from '../../browser/support/test';
import { launchOnProfile } from './killableBrowser';

type Browser = Awaited<ReturnType<typeof launchOnProfile>>;

interface Fixtures {
  /** An empty folder for profiles. */
  folder: string;
  /** Starts a browser on the named profile. Unlike the usual test context, it keeps its data on the disk. */
  launch: (profile?: string, args?: string[]) => Promise<Browser>;
}

export const test = browserTest.extend<Fixtures>({
  folder: async ({ browserName: _ }, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'music-remix-profiles-'));
    await provide(folder);
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  },
  launch: async ({ folder, server }, provide) => {
    const launched: Browser[] = [];
    await provide(async (profile = 'profile', args) => {
      launched.push(await launchOnProfile(join(folder, profile), server.url, args));
      return launched.at(-1)!;
    });
    for (const { context } of launched) {
      // A route that is still fetching as its browser closes would fail the test. A killed browser has none to end.
      await context.unrouteAll({ behavior: 'ignoreErrors' }).catch(() => {});
      await context.close();
    }
  },
});
