import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runCli, startServer } from '../../browser/support/server';
import { startStaticHost } from '../../browser/support/staticHost';
import { testPackDir } from '../../browser/support/testPack';

/** The three ways to reach the app. Each has an origin of its own, and so its own storage. */
export async function startPlaces() {
  const packDir = await testPackDir();
  const [server, framed, host] = await Promise.all([
    startServer({ packDir }),
    startServer({ packDir }),
    startStaticHost(),
  ]);
  await runCli(['site', '--pack', packDir, '--out', join(host.root, 'fans', 'remix')]);
  await writeFile(
    join(host.root, 'artist.html'),
    `<!doctype html><link rel="icon" href="data:,"><body style="margin: 0"><iframe src="${framed.url}" style="display: block; border: 0; width: 100vw; height: 100vh"></iframe>`,
  );
  return {
    urls: {
      'on its server': server.url,
      // Under another name, the artist's page is another site and not only another port.
      'in a frame of another site': `${host.url.replace('127.0.0.1', 'localhost')}/artist.html`,
      'from a subfolder of a static host': `${host.url}/fans/remix/`,
    },
    missed: host.missed,
    stop: () => Promise.all([server.stop(), framed.stop(), host.stop()]),
  };
}
