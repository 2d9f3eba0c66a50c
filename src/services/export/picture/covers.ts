import { colors } from '@/config/theme';
import type { ShownEffect } from '../job';
import { blurred, drawRounded, faded, fillRounded, sprite, square, type Pen } from './canvas';
import { CENTRE_X } from './layout';

const RADIUS = 14;
const SHADOW = 44;
/** The covers behind the first, as a hand of cards: to which side, how far out, and how large. */
const FAN = [
  { side: 1, out: 0.42, scale: 0.76 },
  { side: -1, out: 0.42, scale: 0.76 },
  { side: 1, out: 0.72, scale: 0.58 },
  { side: -1, out: 0.72, scale: 0.58 },
];
/** Tall phones crop a video's sides to about here. */
const FAN_HALF_WIDTH = 290;
const FAN_TURN = 0.3;
const THUMP_SCALE = 0.05;
const ECHOES = 3;
const ECHO_FRAMES = 12;
const SLICES = 7;

interface Moment {
  frame: number;
  thump: number;
  effects: Record<ShownEffect, number>;
  /** For each cover, how much of its track sounds. */
  presence: number[];
}

const card = (image: CanvasImageSource, size: number) =>
  sprite(size, size, (pen) => drawRounded(pen, image, square(size), RADIUS));

function shadowed(image: CanvasImageSource, size: number, turn = 0): OffscreenCanvas {
  const side = size * (1 + Math.abs(turn)) + 2 * SHADOW;
  return sprite(side, side, (pen) => {
    pen.translate(side / 2, side / 2);
    pen.rotate(turn);
    const box = square(size, -size / 2, -size / 2);
    pen.save();
    Object.assign(pen, { shadowColor: colors.lip, shadowBlur: SHADOW * 0.7, shadowOffsetY: SHADOW / 4 });
    fillRounded(pen, box, RADIUS, colors.well);
    pen.restore();
    drawRounded(pen, image, box, RADIUS);
  });
}

/** The covers jump with the kick, and the first shows each effect as it sounds. */
export function createCovers(
  [first, ...others]: ImageBitmap[],
  fullSize: number,
  centreY: number,
  wordsY: number,
) {
  const size = Math.round(fullSize / (1 + THUMP_SCALE));
  const front = shadowed(first, size);
  const sharp = card(first, size);
  const muffled = card(blurred(first, 9, size), size);
  const outermost = FAN[Math.max(0, Math.min(FAN.length, others.length) - 1)];
  const squeeze = Math.min(1, (FAN_HALF_WIDTH / size - outermost.scale * 0.56) / outermost.out);
  const fan = others.slice(0, FAN.length).map((image, index) => {
    const { side, out, scale } = FAN[index];
    const reach = side * out * size * squeeze;
    return { index, reach, art: shadowed(image, size * scale, side * out * FAN_TURN) };
  });
  // A lone second cover leans out to one side, so the pair moves over.
  const centreX = CENTRE_X - (fan.length === 1 ? Math.max(0, fan[0].reach - size * 0.12) / 2 : 0);
  const leans = fan.map(() => 1);
  const half = size / 2;

  function drawEchoes(pen: Pen, { frame, effects }: Moment): void {
    // They die out downward, before the title.
    const ink = pen.createLinearGradient(0, 0, 0, wordsY - centreY - 12);
    ink.addColorStop(0, colors.text);
    ink.addColorStop(1, `${colors.text}00`);
    for (let echo = 0; echo < ECHOES; echo++) {
      const age = (echo + (frame % ECHO_FRAMES) / ECHO_FRAMES) / ECHOES;
      const reach = half * (1 + age * 0.9);
      faded(pen, effects.echo * (1 - age), () => {
        pen.beginPath();
        pen.roundRect(-reach, -reach, 2 * reach, 2 * reach, RADIUS * (1 + 3 * age));
        Object.assign(pen, { strokeStyle: ink, lineWidth: 10 - 7 * age }).stroke();
      });
    }
  }

  function drawSlices(pen: Pen, frame: number): void {
    const tall = size / SLICES;
    for (let slice = 0; slice < SLICES; slice++) {
      const shift = Math.sin(slice * 2.4 + Math.floor(frame / 3) * 7.7) * size * 0.05;
      pen.drawImage(sharp, 0, slice * tall, size, tall, shift - half, slice * tall - half, size, tall + 1);
    }
  }

  return (pen: Pen, moment: Moment): void => {
    const { thump, effects, presence } = moment;
    for (const { index, reach, art } of [...fan].reverse()) {
      leans[index] += (0.8 + 0.2 * presence[index + 1] - leans[index]) * 0.25;
      const x = centreX + reach * (leans[index] + 0.06 * thump) - art.width / 2;
      pen.drawImage(art, Math.round(x), Math.round(centreY - art.height / 2 + Math.abs(reach) * 0.12));
    }
    pen.save();
    pen.translate(centreX, centreY);
    const scale = 1 + THUMP_SCALE * thump - 0.1 * effects.muffle;
    pen.scale(scale, scale);
    drawEchoes(pen, moment);
    if (effects.stutter > 0.5) drawSlices(pen, moment.frame);
    else {
      pen.drawImage(front, -front.width / 2, -front.height / 2);
      faded(pen, effects.muffle * 1.5, () => pen.drawImage(muffled, -half, -half));
      faded(pen, effects.thin * 0.6, () => fillRounded(pen, square(size, -half, -half), RADIUS, colors.text));
    }
    pen.restore();
  };
}
