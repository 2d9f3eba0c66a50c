import { resolve } from 'node:path';
import { buildSync } from 'esbuild';

/** Bundles what the sound's workers run, so that the tests need no earlier build. */
export default function bundleWorkers({ rootDir }) {
  process.env.WORKER_SCRIPT = resolve(rootDir, '.cache/jest/workers.js');
  buildSync({
    stdin: {
      contents: `import './core/engine/bundle'; import './audio/workers/phone/bundle';`,
      resolveDir: resolve(rootDir, 'src/services'),
    },
    bundle: true,
    outfile: process.env.WORKER_SCRIPT,
  });
}
