// Builds what the tests of this folder share. `npm run test:phone` runs it first.
import { buildDemoPackIfStale } from '../../scripts/build/demoPack';
import { buildAddon } from './rig/buildAddon';
import { bundleApp } from './rig/bundleApp';

await buildDemoPackIfStale();
await Promise.all([buildAddon(), bundleApp('release'), bundleApp('development')]);
