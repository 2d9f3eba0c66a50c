import { readFile } from 'node:fs/promises';
import { bundleScript } from '../../../scripts/build/engine';
import { runOnHermes } from '../../../scripts/testing/hermes';
import { Runtime } from '../../fakes/Runtimes';
import type { Options, Outcome } from './perform';

/** The very source that `npm run build:phone` compiled to bytecode, and then perform.ts. */
const scriptsFor = async (options: Options) => [
  await readFile('dist/phone/workers.js', 'utf8'),
  `var OPTIONS = ${JSON.stringify(options)}`,
  await bundleScript('tests/phone/hermes/perform.ts'),
];

export const performOnHermes = async (options: Options): Promise<Outcome> =>
  JSON.parse(await runOnHermes(...(await scriptsFor(options))));

export async function performOnNode(options: Options): Promise<Outcome> {
  const runtime = new Runtime('node');
  let printed = '';
  runtime.global.print = (text: string) => (printed = text);
  for (const script of await scriptsFor(options)) runtime.evaluate(script);
  return JSON.parse(printed);
}
