import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

export const bundleOfflineScript = (name: string, outfile: string, define = {}) =>
  build({
    entryPoints: [`src/services/offline/${name}.ts`],
    outfile,
    define: { 'process.env.NODE_ENV': '"production"', ...define },
    bundle: true,
    minify: true,
    target: 'es2020',
  });

/** Such a name changes with the content, so the browser's own cache may supply the file, and it is sent once. */
const HASHED_NAME = /[.-][0-9a-f]{32}/;

const LARGE_WORKERS = ['workers/export.js'];

/** Lists every file in `outDir` with its hash, so any change to the build makes a new service worker. */
export async function buildServiceWorker(outDir: string): Promise<void> {
  const { manifestEntries } = await getManifest({
    globDirectory: outDir,
    globPatterns: ['**/*'],
    // Workbox's own default would leave out the fonts, which Expo puts under a node_modules folder.
    globIgnores: ['**/*.br', 'service-worker.js', 'licences.txt'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    dontCacheBustURLsMatching: HASHED_NAME,
  });
  const page = await readFile(`${outDir}/index.html`, 'utf8');
  const loadsOnDemand = ({ url }: { url: string }) =>
    LARGE_WORKERS.includes(url) || (HASHED_NAME.test(url) && !url.endsWith('.ttf') && !page.includes(url));
  await bundleOfflineScript('serviceWorker', `${outDir}/service-worker.js`, {
    FIRST_FILES: JSON.stringify(manifestEntries.filter((entry) => !loadsOnDemand(entry))),
    LATER_FILES: JSON.stringify(manifestEntries.filter(loadsOnDemand)),
  });
}
