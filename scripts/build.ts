// Builds whatever is stale of what the package ships.
import { build } from 'esbuild';
import { WEB_APP_DIR } from '../cli/packagePaths';
import { buildCommand, COMMAND_ENTRY } from './build/command';
import { buildDemoPackIfStale } from './build/demoPack';
import { buildWorkersIfStale, copyDemoPackIfStale } from './build/publicFiles';
import { importedFiles, runIfStale, sourceFiles } from './build/stale';

const COMMAND_DIR = 'dist/cli';
const SITE_SCRIPT = { entry: 'server/site/scripts/main.ts', file: 'dist/site/script.js' };

const command = runIfStale({
  name: 'command',
  output: COMMAND_DIR,
  inputs: () => importedFiles(COMMAND_ENTRY),
  run: () => buildCommand(COMMAND_DIR),
});

const siteScript = runIfStale({
  name: 'site script',
  output: SITE_SCRIPT.file,
  inputs: () => importedFiles(SITE_SCRIPT.entry),
  run: () =>
    build({ entryPoints: [SITE_SCRIPT.entry], outfile: SITE_SCRIPT.file, bundle: true, minify: true }),
});

const buildWebApp = () =>
  runIfStale({
    name: 'browser app',
    output: WEB_APP_DIR,
    inputs: () =>
      sourceFiles([
        '{src,assets,patches,scripts/build}/**',
        'public/index.html',
        '{index.ts,App.tsx,app.config.ts,*.config.cjs,publisher.json,package-lock.json}',
      ]),
    run: async () => (await import('./build/web')).buildWeb(WEB_APP_DIR),
  });

await Promise.all([command, siteScript, buildDemoPackIfStale(), buildWorkersIfStale().then(buildWebApp)]);
await copyDemoPackIfStale();
