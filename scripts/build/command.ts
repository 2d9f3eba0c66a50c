import { rm } from 'node:fs/promises';
import { build } from 'esbuild';

export const COMMAND_ENTRY = 'cli/main.ts';

/** The `music-remix` command as plain JavaScript, so that an installed package needs no compiler. */
export async function buildCommand(outDir: string): Promise<void> {
  await rm(outDir, { recursive: true, force: true });
  await build({
    entryPoints: [COMMAND_ENTRY],
    outdir: outDir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
  });
}
