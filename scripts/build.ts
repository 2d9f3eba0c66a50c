// Builds whatever is stale of the three things that the package ships.
import { DEMO_PACK_DIR, WEB_APP_DIR } from '../cli/packagePaths';
import { buildCommand, COMMAND_ENTRY } from './build/command';
import { importedFiles, runIfStale, sourceFiles } from './build/stale';

const COMMAND_DIR = 'dist/cli';

const command = runIfStale({
  name: 'command',
  output: COMMAND_DIR,
  inputs: () => importedFiles(COMMAND_ENTRY),
  run: () => buildCommand(COMMAND_DIR),
});

const demoPack = runIfStale({
  name: 'demo pack',
  output: DEMO_PACK_DIR,
  inputs: () => importedFiles('packs/demo/buildDemoPack.ts'),
  run: async () => (await import('../packs/demo/buildDemoPack')).buildDemoPack(DEMO_PACK_DIR),
});

const webApp = runIfStale({
  name: 'browser app',
  output: WEB_APP_DIR,
  inputs: () =>
    sourceFiles([
      '{src,public,assets,scripts/build}/**',
      '{index.ts,App.tsx,app.config.ts,publisher.json,package-lock.json}',
    ]),
  run: async () => (await import('./build/web')).buildWeb(WEB_APP_DIR),
});

await Promise.all([command, demoPack, webApp]);
