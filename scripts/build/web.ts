import { execFile } from 'node:child_process';
import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { buildEngine, ENGINE_FILE } from './engine';
import { licencesOf } from './licences';
import { addOfflineSupport } from './offline';
import { sourceFiles } from './stale';

/** The top level is much slower for little gain. */
const BROTLI_QUALITY = 10;

async function exportApp(outDir: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      'node_modules/expo/bin/cli',
      'export',
      '--platform',
      'web',
      '--source-maps',
      'external',
      '--output-dir',
      outDir,
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  await rm(`${outDir}/metadata.json`);
}

/** The source maps say exactly which packages were bundled, and are needed for nothing else. */
async function writeLicences(outDir: string): Promise<void> {
  const sources = ['node_modules/workbox-core'];
  for (const map of await glob(`${outDir}/**/*.map`)) {
    const { sections }: { sections: { map: { sources: string[] } }[] } = JSON.parse(
      await readFile(map, 'utf8'),
    );
    sources.push(...sections.flatMap((section) => section.map.sources));
    await rm(map);
  }
  await writeFile(`${outDir}/licences.txt`, await licencesOf(sources));
}

async function bundleWorkers(outDir: string): Promise<void> {
  const workers = await sourceFiles(['src/**/*.worker.ts']);
  await build({
    entryPoints: workers.map((file) => ({ in: file, out: basename(file, '.worker.ts') })),
    outdir: `${outDir}/workers`,
    bundle: true,
    minify: true,
    target: 'es2020',
    // The app's own setting would keep imports that only bring types.
    tsconfigRaw: { compilerOptions: { baseUrl: '.', paths: { '@/*': ['./src/*'] } } },
  });
  await buildEngine();
  await copyFile(ENGINE_FILE, `${outDir}/workers/engine.js`);
}

async function precompress(outDir: string): Promise<void> {
  const compress = async (file: string) => {
    const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
    await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file), { params }));
  };
  await Promise.all((await glob(`${outDir}/**/*.{js,ttf,txt}`, { dot: true })).map(compress));
}

export async function buildWeb(outDir: string): Promise<void> {
  await exportApp(outDir);
  await writeLicences(outDir);
  await bundleWorkers(outDir);
  await addOfflineSupport(outDir);
  await precompress(outDir);
}
