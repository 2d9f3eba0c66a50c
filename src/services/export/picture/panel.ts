import { colors, fonts, partColors } from '@/config/theme';
import type { ShownEffect, ShownPad, VideoJob } from '../job';
import { drawRounded, faded, fillRounded, roundedPath, sprite, square, type Box, type Pen } from './canvas';
import { CENTRE_X, INVITATION_HEIGHT, METER_HEIGHT, PAD_GAP, SAFE } from './layout';
import { drawText, fitText, heightOf } from './text';

const RADIUS = 10;
const INSET = 10;
const LIP = 6;
const THUMBNAIL = 30;
const GLOW = 26;
/** A pad this tall has room for its cover above its name. */
const ROOMY_HEIGHT = 90;

export interface PadLight {
  /** 1 while it sounds, and soon 0 after. */
  on: number;
  level: number;
  /** How far through its loop it is. */
  place: number;
}

function drawFace(pen: Pen, { name, part }: ShownPad, cover: ImageBitmap, box: Box, lit: boolean): void {
  const { width, height } = box;
  const color = partColors[part];
  fillRounded(pen, box, RADIUS, lit ? color : colors.well);
  if (!lit) {
    faded(pen, 0.13, () => fillRounded(pen, box, RADIUS, color));
    faded(pen, 0.4, () => {
      roundedPath(pen, { x: 1, y: 1, width: width - 2, height: height - 2 }, RADIUS);
      Object.assign(pen, { strokeStyle: color, lineWidth: 2 }).stroke();
    });
  }
  const roomy = height >= ROOMY_HEIGHT;
  const room = { family: fonts.legend, sizes: [22, 20, 18], width: width - 2 * INSET, lines: 2 };
  const oneLine = fitText(pen, name, { ...room, sizes: [24, 22, 20], lines: 1 });
  const words = oneLine.lines[0] === name ? oneLine : fitText(pen, name, { ...room, sizes: [18] });
  const y = roomy ? height - LIP - 5 - heightOf(words) : (height - LIP - heightOf(words)) / 2;
  faded(pen, lit ? 1 : 0.75, () => {
    if (roomy) drawRounded(pen, cover, square(THUMBNAIL, INSET, INSET), 5);
    drawText(pen, words, { x: INSET, y, color: lit ? colors.ink : color, align: 'left' });
  });
}

/** A pad lights while its loop sounds, and flashes with each of its hits. */
export function createPad(pad: ShownPad, cover: ImageBitmap, { x, y, width, height }: Box) {
  const own = { x: 0, y: 0, width, height };
  const [dark, lit] = [false, true].map((on) =>
    sprite(width, height, (pen) => drawFace(pen, pad, cover, own, on)),
  );
  const glow = sprite(width + 2 * GLOW, height + 2 * GLOW, (pen) => {
    Object.assign(pen, { shadowColor: partColors[pad.part], shadowBlur: GLOW * 0.8 });
    fillRounded(pen, { ...own, x: GLOW, y: GLOW }, RADIUS, partColors[pad.part]);
  });
  return {
    drawGlow: (pen: Pen, { on, level }: PadLight) =>
      faded(pen, on * level, () => pen.drawImage(glow, x - GLOW, y - GLOW)),
    draw(pen: Pen, { on, level, place }: PadLight) {
      pen.drawImage(on > 0.5 ? lit : dark, x, y);
      if (on <= 0.5) return;
      const wash = level > 0.5 ? colors.text : colors.ink;
      faded(pen, 0.5 * Math.abs(level - 0.5), () => fillRounded(pen, { x, y, width, height }, RADIUS, wash));
      const slot = { x: x + INSET, y: y + height - LIP - 3, width: width - 2 * INSET, height: 4 };
      faded(pen, 0.22, () => fillRounded(pen, slot, 2, colors.ink));
      fillRounded(pen, { ...slot, width: slot.width * place }, 2, colors.ink);
    },
  };
}

/** One fader for each effect that was used, which fills as the effect is turned up. */
export function createMeters(names: ShownEffect[], y: number) {
  const width = Math.floor((SAFE.width + PAD_GAP) / names.length - PAD_GAP);
  const own = { x: 0, y: 0, width, height: METER_HEIGHT };
  const face = (name: string, ground: string, color: string) =>
    sprite(width, METER_HEIGHT, (pen) => {
      fillRounded(pen, own, 6, ground);
      const words = fitText(pen, name.toUpperCase(), { family: fonts.legend, sizes: [20], width, lines: 1 });
      drawText(pen, words, { x: width / 2, y: (METER_HEIGHT - heightOf(words)) / 2, color });
    });
  const faces = names.map((name) => ({
    empty: face(name, `${colors.text}1F`, colors.muted),
    full: face(name, colors.text, colors.ink),
  }));
  return (pen: Pen, effects: Record<ShownEffect, number>) =>
    faces.forEach(({ empty, full }, index) => {
      const x = SAFE.x + index * (width + PAD_GAP);
      const filled = Math.round(width * effects[names[index]]);
      pen.drawImage(empty, x, y);
      if (filled > 0) pen.drawImage(full, 0, 0, filled, METER_HEIGHT, x, y, filled, METER_HEIGHT);
    });
}

/** Where to get the app. */
export function createInvitation({ name, address }: VideoJob['app'], icon: ImageBitmap, panel: Box) {
  const iconSize = INVITATION_HEIGHT - 2 * INSET;
  const art = sprite(SAFE.width, INVITATION_HEIGHT, (pen) => {
    fillRounded(pen, { x: 0, y: 0, width: SAFE.width, height: INVITATION_HEIGHT }, 14, colors.text);
    drawRounded(pen, icon, square(iconSize, INSET, INSET), RADIUS);
    const x = iconSize + INSET + 18;
    const room = { family: fonts.legend, width: SAFE.width - x - 18, lines: 1 };
    const call = fitText(pen, 'Make your own remix', { ...room, family: fonts.body, sizes: [26] });
    const where = fitText(pen, address ?? `Get ${name}`, { ...room, sizes: [40, 34, 28, 24, 20, 17] });
    const y = (INVITATION_HEIGHT - heightOf(call) - heightOf(where)) / 2;
    drawText(pen, call, { x, y, color: colors.ink, align: 'left' });
    drawText(pen, where, { x, y: y + heightOf(call), color: colors.ink, align: 'left' });
  });
  const y = panel.y + Math.min(40, (panel.height - INVITATION_HEIGHT) / 2);
  return (pen: Pen, shown: number) =>
    faded(pen, shown, () => pen.drawImage(art, CENTRE_X - art.width / 2, Math.round(y + 30 * (1 - shown))));
}
