import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { publisher } from '@/config/publisher';
import { colors } from '@/config/theme';
import { buildServiceWorker, bundleOfflineScript } from './serviceWorker';

const ICON_FILE = 'assets/icon.png';
const ICON_SIZES = [192, 512];

const iconPath = (size: number) => `icon-${size}.png`;

// The base tells the app that our server is behind it. `music-remix site` takes it out.
const HEAD = [
  '<base href="/">',
  '<link rel="manifest" href="manifest.webmanifest">',
  `<link rel="apple-touch-icon" href="${iconPath(ICON_SIZES[0])}">`,
  `<meta name="theme-color" content="${colors.ground}">`,
  '<script src="register.js" defer></script>',
].join('');

const manifest = {
  name: publisher.appName,
  start_url: '.',
  display: 'standalone',
  orientation: 'portrait',
  background_color: colors.ground,
  theme_color: colors.ground,
  icons: ICON_SIZES.map((size) => ({
    src: iconPath(size),
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
};

/** Lets the finished build in `outDir` be installed and run with no network. */
export async function addOfflineSupport(outDir: string): Promise<void> {
  const page = await readFile(`${outDir}/index.html`, 'utf8');
  await Promise.all([
    writeFile(`${outDir}/index.html`, page.replace('</head>', `${HEAD}</head>`)),
    writeFile(`${outDir}/manifest.webmanifest`, JSON.stringify(manifest)),
    bundleOfflineScript('register', `${outDir}/register.js`),
    ...ICON_SIZES.map((size) =>
      sharp(ICON_FILE)
        .resize(size)
        .png({ palette: true })
        .toFile(`${outDir}/${iconPath(size)}`),
    ),
  ]);
  await buildServiceWorker(outDir);
}
