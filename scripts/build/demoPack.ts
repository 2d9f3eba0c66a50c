import { DEMO_PACK_DIR } from '../../cli/packagePaths';
import { importedFiles, runIfStale } from './stale';

export const buildDemoPackIfStale = () =>
  runIfStale({
    name: 'demo pack',
    output: DEMO_PACK_DIR,
    inputs: () => importedFiles('packs/demo/buildDemoPack.ts'),
    run: async () => (await import('../../packs/demo/buildDemoPack')).buildDemoPack(DEMO_PACK_DIR),
  });
