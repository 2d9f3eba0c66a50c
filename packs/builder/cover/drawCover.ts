import { createHash } from 'node:crypto';
import { range } from '../statistics';
import { type Cover, coverFromShapes } from './cover';

/** A dark ground, then four inks from deep to pale. */
const PALETTES = [
  ['#1D1A39', '#662549', '#E8505B', '#F9A65A', '#FCE8C8'],
  ['#06283D', '#1363DF', '#47B5FF', '#FF8F6B', '#DFF6FF'],
  ['#12261E', '#1F6F54', '#7BC47F', '#F2C14E', '#F7F3D9'],
  ['#22092C', '#872341', '#D9343F', '#F57D4A', '#FFE3B3'],
  ['#140F3D', '#4B2FBF', '#C549D8', '#FF8FB1', '#FFE9D6'],
  ['#0B2B33', '#0E7C86', '#3CC8B4', '#FF7A59', '#FFF1DC'],
  ['#211C18', '#8C3B1B', '#DB7127', '#EDB83D', '#F6EBD0'],
  ['#161B33', '#3D4E9E', '#8C9EFF', '#D7F75B', '#F1F2FF'],
];

/** Numbers from 0 to 1. */
type Random = () => number;
type Motif = (random: Random, inks: string[], ground: string) => string[];

const pick = <T>(random: Random, choices: readonly T[]) => choices[Math.floor(random() * choices.length)];

const rings: Motif = (random, inks, ground) => {
  const [x, y] = [100 * Math.round(random()), 20 + 60 * random()];
  const fills = [...inks, ground];
  return range(9).map(
    (ring) => `<circle cx="${x}" cy="${y}" r="${112 - ring * 12}" fill="${fills[ring % 5]}"/>`,
  );
};

const quarters: Motif = (random, inks, ground) =>
  range(9).map((tile) => {
    const [back, front] = [pick(random, [ground, inks[0]]), pick(random, inks.slice(1))];
    const place = `scale(${100 / 3}) translate(${tile % 3} ${Math.floor(tile / 3)})`;
    return `<g transform="${place} rotate(${90 * Math.floor(4 * random())} .5 .5)">
      <rect width="1" height="1" fill="${back}"/><path d="M0 0H1A1 1 0 0 1 0 1Z" fill="${front}"/></g>`;
  });

const dunes: Motif = (random, inks, ground) => [
  `<circle cx="${25 + 50 * random()}" cy="30" r="${14 + 6 * random()}" fill="${inks[3]}"/>`,
  ...[inks[2], inks[1], inks[0], ground].map((fill, layer) => {
    const y = () => 32 + layer * 15 + 20 * random();
    return `<path d="M0 ${y()}C20 ${y() - 12} 30 ${y()} 50 ${y()}S85 ${y()} 100 ${y()}V100H0Z" fill="${fill}"/>`;
  }),
];

const meters: Motif = (random, inks) =>
  range(7).map((column) => {
    const height = 30 + 52 * random();
    const bar = (fill: string, layer: number) => {
      const tall = Math.max(9, height * (1 - layer / 4));
      return `<rect x="${9.5 + column * 12}" y="${50 - tall / 2}" width="9" height="${tall}" rx="4.5" fill="${fill}"/>`;
    };
    return inks.map(bar).join('');
  });

const halftone: Motif = (random, inks) => {
  const [centreX, centreY] = [8 * random(), 8 * random()];
  return range(81).map((dot) => {
    const [column, row] = [dot % 9, Math.floor(dot / 9)];
    const swell = (1 + Math.cos(0.8 * Math.hypot(column - centreX, row - centreY))) / 2;
    const fill = inks[Math.min(3, Math.floor(4 * swell))];
    return `<circle cx="${10 + column * 10}" cy="${10 + row * 10}" r="${1.8 + 3 * swell}" fill="${fill}"/>`;
  });
};

function randomFrom(title: string): Random {
  let draws = 0;
  return () => createHash('sha256').update(`${draws++} ${title}`).digest().readUInt32BE() / 2 ** 32;
}

const MOTIFS = [dunes, quarters, rings, meters, halftone];

/** The title decides the drawing. Its place in the pack picks the motif and colours, so that no two of forty look alike. */
export function drawCover(title: string, place: number): Promise<Cover> {
  const [ground, ...inks] = PALETTES[place % PALETTES.length];
  const shapes = MOTIFS[place % MOTIFS.length](randomFrom(title), inks, ground);
  return coverFromShapes(`<rect width="100" height="100" fill="${ground}"/>${shapes.join('')}`);
}
