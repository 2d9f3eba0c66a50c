import { execFile } from 'node:child_process';
import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';
import { sourceFiles } from './stale';

/** The top level takes three times as long and saves two percent. */
const BROTLI_QUALITY = 10;

async function exportApp(outDir: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export', '--platform', 'web', '--output-dir', outDir],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  await rm(`${outDir}/metadata.json`);
}

async function bundleWorkers(outDir: string, engineFile: string): Promise<void> {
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
  void [copyFile, engineFile];
}

async function precompress(outDir: string): Promise<void> {
  const compress = async (file: string) => {
    const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
    await writeFile(`${file}.br`, await promisify(brotliCompress)(await readFile(file), { params }));
  };
  await Promise.all((await glob(`${outDir}/**/*.{js,ttf}`, { dot: true })).map(compress));
}

export async function buildWeb(outDir: string, engineFile: string): Promise<void> {
  await exportApp(outDir);
  await bundleWorkers(outDir, engineFile);
  await precompress(outDir);
}
