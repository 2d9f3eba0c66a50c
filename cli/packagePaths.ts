import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);

// A package that has `exports` can name itself, so this holds in the checkout and in the bundled command alike.
const packageRoot = dirname(require.resolve('music-remix/package.json'));

export const WEB_APP_DIR = join(packageRoot, 'dist', 'web');
export const DEMO_PACK_DIR = join(packageRoot, 'dist', 'demo-pack');

export function requireWebApp(): void {
  if (!existsSync(join(WEB_APP_DIR, 'index.html')))
    throw new Error('The browser app is not built. Run `npm run build` first.');
}
