import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { glob } from 'tinyglobby';

const STAMPS_DIR = '.cache/built';

export interface BuildStep {
  name: string;
  output: string;
  inputs(): Promise<string[]>;
  run(): Promise<unknown>;
}

export const sourceFiles = (patterns: string[]): Promise<string[]> =>
  glob(patterns, { ignore: ['**/*.test.*', '**/testing/**'] });

/** Every file of the project that `entry` imports, however indirectly. */
export async function importedFiles(entry: string): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: [entry],
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    write: false,
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}

async function fingerprint(files: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const file of files.toSorted()) hash.update(file).update(await readFile(file));
  return hash.digest('hex');
}

/** Judges by content and not by time, so that switching branches and back rebuilds nothing. */
export async function runIfStale({ name, output, inputs, run }: BuildStep): Promise<void> {
  const stampFile = `${STAMPS_DIR}/${name.replaceAll(' ', '-')}`;
  const stamp = await fingerprint(await inputs());
  if (existsSync(output) && existsSync(stampFile) && (await readFile(stampFile, 'utf8')) === stamp) return;

  console.error(`Building the ${name}…`);
  await rm(stampFile, { force: true });
  await run();
  await mkdir(STAMPS_DIR, { recursive: true });
  await writeFile(stampFile, stamp);
}
