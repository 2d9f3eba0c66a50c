import { colors, partColors } from '@/config/theme';
import { VIDEO_SIZE, type ShownPad } from '../job';
import { blurred, sprite, type Pen } from './canvas';
import { BAND_COUNT } from './createEar';
import { SAFE } from './layout';

const { width, height } = VIDEO_SIZE;

const SPECTRUM = { pitch: width / BAND_COUNT, bar: 14, tallest: height - SAFE.y - SAFE.height - 24 };
/** Where in the spectrum each part is at home, from 0 for the lowest to 1. */
const PART_PLACES = { beat: [0, 1], bass: [0.18], lead: [0.42], vocal: [0.62], fx: [0.8] };

/** The cover's colours as light on a wall. It darkens from `darkFromY`, so that words stand out on any cover. */
export const drawnWall = (cover: ImageBitmap, darkFromY: number): OffscreenCanvas =>
  sprite(width, height, (pen) => {
    const light = blurred(cover, 5, height);
    pen.drawImage(light, (width - height) / 2, -height / 8);
    pen.globalCompositeOperation = 'soft-light';
    pen.drawImage(light, (width - height) / 2, -height / 8);
    pen.globalCompositeOperation = 'source-over';
    const shade = pen.createLinearGradient(0, 0, 0, height);
    shade.addColorStop(0, `${colors.well}10`);
    shade.addColorStop((darkFromY * 0.55) / height, `${colors.well}38`);
    shade.addColorStop(darkFromY / height, `${colors.well}B4`);
    shade.addColorStop(0.86, colors.well);
    pen.fillStyle = shade;
    pen.fillRect(0, 0, width, height);
  });

function colorOf(band: number, sounding: ShownPad[]): string {
  const distanceTo = ({ part }: ShownPad) =>
    Math.min(...PART_PLACES[part].map((place) => Math.abs(place - band / (BAND_COUNT - 1))));
  const [nearest] = [...sounding].sort((a, b) => distanceTo(a) - distanceTo(b));
  return nearest ? partColors[nearest.part] : colors.readout;
}

/** Bright only at its top, because captions will lie over the rest. */
const drawnBar = (color: string) =>
  sprite(SPECTRUM.bar, SPECTRUM.tallest, (pen) => {
    const fading = pen.createLinearGradient(0, 0, 0, SPECTRUM.tallest);
    fading.addColorStop(0, color);
    fading.addColorStop(0.06, color);
    fading.addColorStop(0.4, `${color}50`);
    fading.addColorStop(1, `${color}14`);
    pen.fillStyle = fading;
    pen.beginPath();
    pen.roundRect(0, 0, SPECTRUM.bar, SPECTRUM.tallest, 3);
    pen.fill();
  });

/** Rises from the bottom edge, in the colours of the parts that sound. */
export function createSpectrum() {
  const bars = new Map(
    [colors.readout, ...Object.values(partColors)].map((color) => [color as string, drawnBar(color)]),
  );
  return (pen: Pen, bands: number[], sounding: ShownPad[]): void =>
    bands.forEach((level, band) => {
      const x = band * SPECTRUM.pitch + (SPECTRUM.pitch - SPECTRUM.bar) / 2;
      const y = Math.round(height - 8 - level * (SPECTRUM.tallest - 8));
      pen.drawImage(bars.get(colorOf(band, sounding))!, x, y);
    });
}
