// Draws the app's icons into assets/. They are committed, because a store build reads them before it runs any script.
import sharp from 'sharp';
import { FILLING_SCALE, ICON_ART, iconSvg } from '@/config/appIcon';
import { colors } from '@/config/theme';

const { button, stencil } = ICON_ART;

const draw = (name: string, pixels: number, art: string, scale: number, background?: string) =>
  sharp(Buffer.from(iconSvg(art, pixels, scale)))
    // The App Store refuses an icon with transparency.
    .flatten(background ? { background } : false)
    .toFile(`assets/${name}.png`);

await draw('icon', 1024, button, 1.04, colors.ground);
// Android shows only the middle two thirds of these three, and cuts that to a circle.
await draw('icon-foreground', 1024, button, 0.74);
await draw('icon-monochrome', 1024, stencil, 0.74);
await draw('splash', 1024, button, 1.04);
await draw('favicon', 96, button, FILLING_SCALE);
