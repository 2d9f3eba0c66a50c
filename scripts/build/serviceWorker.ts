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

/** Lists every file in `outDir` with its hash, so any change to the build makes a new service worker. */
export async function buildServiceWorker(outDir: string): Promise<void> {
  const { manifestEntries } = await getManifest({
    globDirectory: outDir,
    globPatterns: ['**/*'],
    // Workbox's own default would leave out the fonts, which Expo puts under a node_modules folder.
    globIgnores: ['**/*.br', 'service-worker.js'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  await bundleOfflineScript('serviceWorker', `${outDir}/service-worker.js`, {
    APP_FILES: JSON.stringify(manifestEntries),
  });
}
