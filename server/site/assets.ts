import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { Hono } from 'hono';
import { FILLING_SCALE, ICON_ART, iconSvg } from '@/config/appIcon';
import { fonts } from '@/config/theme';
import { CACHE_FOR_GOOD } from './appFiles';
import { BASE_STYLES } from './styles/base';
import { CONTROL_STYLES } from './styles/controls';
import { DESK_STYLES } from './styles/desk';
import { PLAYER_STYLES } from './styles/player';

const require = createRequire(import.meta.url);

const FONT_FILES = {
  [fonts.body]: 'barlow/500Medium',
  [fonts.legend]: 'barlow-semi-condensed/700Bold',
  [fonts.readout]: 'share-tech-mono/400Regular',
};

export const assetRoutes = new Hono();

/** Serves the content at an address that changes with it. */
function publish(extension: string, type: string, content: string | Buffer<ArrayBuffer>): string {
  const path = `/site/${createHash('sha256').update(content).digest('hex').slice(0, 16)}.${extension}`;
  assetRoutes.get(path, (c) =>
    c.body(content, 200, { 'Content-Type': type, 'Cache-Control': CACHE_FOR_GOOD }),
  );
  return path;
}

const fontFaces = Object.entries(FONT_FILES).map(([family, folder]) => {
  const file = readFileSync(require.resolve(`@expo-google-fonts/${folder}/${family}.ttf`));
  return `@font-face { font-family: ${family}; src: url(${publish('ttf', 'font/ttf', file)}); font-display: swap; }`;
});

export const ASSET_PATHS = {
  styles: publish(
    'css',
    'text/css; charset=utf-8',
    [...fontFaces, BASE_STYLES, CONTROL_STYLES, PLAYER_STYLES, DESK_STYLES].join('\n'),
  ),
  script: publish('js', 'text/javascript; charset=utf-8', readFileSync(require.resolve('#site/script'))),
  mark: publish('svg', 'image/svg+xml', iconSvg(ICON_ART.button, 32, FILLING_SCALE)),
};
