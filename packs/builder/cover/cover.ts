import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { Problem } from '../problems';

/** Sharp at 200 points on a phone's densest screen, and light enough for a long list. */
const COVER_PIXELS = 600;

export interface Cover {
  extension: 'png' | 'jpg';
  bytes: Uint8Array;
}

/** Draws SVG shapes that lie in a 100 by 100 square. Use no text: fonts differ from one machine to the next. */
export async function coverFromShapes(shapes: string): Promise<Cover> {
  const size = `width="${COVER_PIXELS}" height="${COVER_PIXELS}" viewBox="0 0 100 100"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`;
  return { extension: 'png', bytes: await sharp(Buffer.from(svg)).png().toBuffer() };
}

/** An artist's picture: upright, cropped to a square about its centre, and without the camera's metadata. */
export async function coverFromFile(file: string): Promise<Cover> {
  const bytes = await sharp(file, { autoOrient: true })
    .resize(COVER_PIXELS, COVER_PIXELS)
    .flatten()
    .jpeg({ quality: 85, mozjpeg: true })
    .toBuffer()
    .catch(() => {
      const fault = existsSync(file)
        ? 'is damaged, or is not a PNG, JPEG, WebP or TIFF picture'
        : 'was not found';
      throw new Problem(`${file} ${fault}.`);
    });
  return { extension: 'jpg', bytes };
}
