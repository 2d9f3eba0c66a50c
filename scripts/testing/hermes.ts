import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { hermesProgram } from '../build/hermesProgram';

const HERMES = hermesProgram(resolve('node_modules/hermes-engine-cli'), 'hermes');

/** Runs scripts one after another as optimised bytecode on a real Hermes, and gives what they `print`. */
export async function runOnHermes(...scripts: string[]): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'hermes-'));
  try {
    const file = join(folder, 'script.js');
    await writeFile(file, scripts.join(';\n'));
    const { stdout } = await promisify(execFile)(HERMES, ['-O', '-w', file], { maxBuffer: 2 ** 28 });
    return stdout;
  } finally {
    await rm(folder, { recursive: true });
  }
}
