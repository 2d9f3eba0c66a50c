import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { buildEngine, bundleScript, ENGINE_FILE } from './engine';
import { hermesProgram } from './hermesProgram';

/** React Native's own, since Hermes runs only the bytecode of its exact version. */
function hermesCompiler(): string {
  const reactNative = createRequire(import.meta.url).resolve('react-native/package.json');
  const compilerPackage = createRequire(reactNative).resolve('hermes-compiler/package.json');
  return hermesProgram(join(dirname(compilerPackage), 'hermesc'), 'hermesc');
}

/** Writes `#phone/workerScript`: the engine's bundle and the phone's workers, as bytecode and as source. */
export async function buildWorkerScript(outDir: string): Promise<void> {
  await buildEngine();
  const workers = await bundleScript('src/services/audio/workers/phone/bundle.ts');
  const source = `${await readFile(ENGINE_FILE, 'utf8')}\n${workers}`;

  const [sourceFile, bytecodeFile] = [join(outDir, 'workers.js'), join(outDir, 'workers.hbc')];
  await writeFile(sourceFile, source);
  await promisify(execFile)(hermesCompiler(), ['-O', '-w', '-emit-binary', '-out', bytecodeFile, sourceFile]);

  const lines = [
    `export const bytecode = new Uint8Array([${(await readFile(bytecodeFile)).join()}]).buffer;`,
    `export const source = ${JSON.stringify(source)};`,
  ];
  await writeFile(join(outDir, 'workerScript.js'), lines.join('\n'));
}
