import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

export const ENGINE_ENTRY = 'src/services/core/engine/bundle.ts';
export const ENGINE_FILE = 'dist/engine/engine.js';

/** Bundles an entry into one script that runs alike in browsers and on Hermes. */
export async function bundleScript(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    format: 'iife',
    target: 'es2019',
    // Writes constants into the sample loops, where an interpreter would look each one up every time.
    minifySyntax: true,
    write: false,
  });
  // Hermes has no classes, and silently gives all closures of a `for (let …)` loop one variable.
  const lowered = await transformAsync(outputFiles[0].text, {
    configFile: false,
    babelrc: false,
    sourceType: 'script',
    assumptions: { noClassCalls: true, setClassMethods: true },
    plugins: ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'],
  });
  if (!lowered?.code) throw new Error(`Babel gave no code for ${entry}.`);
  return lowered.code;
}

export async function buildEngine(): Promise<void> {
  await mkdir(dirname(ENGINE_FILE), { recursive: true });
  await writeFile(ENGINE_FILE, await bundleScript(ENGINE_ENTRY));
}
