// What the app needs beside Metro's bundle. It goes in `public`, so that Expo's own web commands have it too.
import { copyFile, cp, readFile, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { DEMO_PACK_DIR } from '../../cli/packagePaths';
import { runIfStale, sourceFiles } from './stale';

const WORKERS_DIR = 'public/workers';
const PACK_DIR = 'public/pack';

const workerEntries = () => sourceFiles(['src/**/*.worker.ts']);

/** The AAC encoder's WebAssembly comes in CommonJS that uses `import.meta`, so esbuild gives it no `exports`. */
const aacAsModule: Plugin = {
  name: 'AAC as a module',
  setup: ({ onLoad }) =>
    onLoad({ filter: /aac-encoder.+aac\.js$/ }, async ({ path }) => ({
      contents: `const exports = {}; ${await readFile(path, 'utf8')}; export default exports.default;`,
    })),
};

async function bundleWorkers(): Promise<void> {
  const { buildEngine, ENGINE_FILE } = await import('./engine');
  await rm(WORKERS_DIR, { recursive: true, force: true });
  await build({
    entryPoints: (await workerEntries()).map((file) => ({ in: file, out: basename(file, '.worker.ts') })),
    outdir: WORKERS_DIR,
    bundle: true,
    minify: true,
    target: 'es2020',
    plugins: [aacAsModule],
    // The app's own setting would keep imports that only bring types.
    tsconfigRaw: { compilerOptions: { baseUrl: '.', paths: { '@/*': ['./src/*'] } } },
  });
  await buildEngine();
  await copyFile(ENGINE_FILE, `${WORKERS_DIR}/engine.js`);
}

export const buildWorkersIfStale = () =>
  runIfStale({
    name: 'workers',
    output: WORKERS_DIR,
    inputs: () =>
      sourceFiles([
        '{src/services,src/config,patches}/**',
        'scripts/build/{engine,publicFiles}.ts',
        'package-lock.json',
      ]),
    run: bundleWorkers,
  });

/** A copy and not a link, since `expo export` empties `dist`. */
export const copyDemoPackIfStale = () =>
  runIfStale({
    name: 'public pack',
    output: PACK_DIR,
    inputs: async () => [`${DEMO_PACK_DIR}/pack.json`],
    async run() {
      await rm(PACK_DIR, { recursive: true, force: true });
      await cp(DEMO_PACK_DIR, PACK_DIR, { recursive: true });
    },
  });
