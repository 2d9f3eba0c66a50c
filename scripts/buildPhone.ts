// Makes what the phone app bundles besides its own code: the publisher's pack and the sound's workers.
import { mkdir } from 'node:fs/promises';
import { publisher } from '@/config/publisher';
import { DEMO_PACK_DIR } from '../cli/packagePaths';
import { buildDemoPackIfStale } from './build/demoPack';
import { bundlePack } from './build/phonePack';
import { buildWorkerScript } from './build/phoneWorkers';

/** package.json's `imports` point here. */
const OUT_DIR = 'dist/phone';

try {
  await mkdir(OUT_DIR, { recursive: true });
  if (!publisher.packDir) await buildDemoPackIfStale();
  await Promise.all([bundlePack(publisher.packDir ?? DEMO_PACK_DIR, OUT_DIR), buildWorkerScript(OUT_DIR)]);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
