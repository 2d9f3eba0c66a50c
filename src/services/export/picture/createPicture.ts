import { colors, fonts } from '@/config/theme';
import { lengthMs } from '../excerpt';
import {
  FRAMES_PER_SECOND,
  SHOWN_EFFECTS,
  VIDEO_SIZE,
  type Port,
  type Show,
  type ShownEffect,
  type VideoJob,
} from '../job';
import { createSpectrum, drawnWall } from './backdrop';
import { easeOut, faded, held, readImage, sprite, type Pen } from './canvas';
import { createCovers } from './covers';
import { createEar } from './createEar';
import { CENTRE_X, layOut, SAFE } from './layout';
import { createInvitation, createMeters, createPad, type PadLight } from './panel';
import { drawText, fitText, heightOf, weightOf, type TextBlock } from './text';

const FRAME_MS = 1000 / FRAMES_PER_SECOND;
const INVITATION = { shownMs: 2000, arrivingMs: 300 };
const WORDS_GAP = 8;

async function loadFonts(sources: VideoJob['fonts'], port: Port): Promise<void> {
  // A worker has fonts of its own, and a web view has its document's.
  const known = globalThis.document?.fonts ?? (globalThis as unknown as FontFaceSource).fonts;
  for (const [family, source] of Object.entries(sources))
    known.add(await new FontFace(family, await port.readAsset(source), { weight: weightOf(family) }).load());
}

function lightOf(show: Show, pad: number, nowMs: number, before: PadLight): PadLight {
  const cue = show.cues.find((each) => each.pad === pad && each.startMs <= nowMs && nowMs < each.endMs);
  if (!cue) return { ...before, on: 0 };
  const { levels } = show.pads[pad];
  const placeAt = (ms: number) => cue.from + ((cue.to - cue.from) * (ms - cue.startMs)) / lengthMs(cue);
  const place = placeAt(nowMs);
  const level = levels[Math.floor(place * levels.length)] / (Math.max(...levels) || 1);
  return { on: 1, place, level: held(before.level, level ** 2, 0.7) };
}

/** It breaks at its last comma where it can, which keeps the artist's name on one line. */
function fitCredit(pen: Pen, credit: string): TextBlock {
  const room = { family: fonts.body, sizes: [25, 22, 19], width: SAFE.width };
  const clauses = credit.split(/(?<=,) (?=[^,]*$)/);
  const fitted = clauses.map((clause) => fitText(pen, clause, { ...room, sizes: [25], lines: 1 }));
  const whole = fitted.every(({ lines }, index) => lines[0] === clauses[index]);
  return whole ? { ...fitted[0], lines: clauses } : fitText(pen, credit, { ...room, lines: 3 });
}

/** Draws a video's frames, which must be asked for in order. */
export async function createPicture(job: VideoJob, port: Port) {
  const { excerpt, label, show, app } = job;
  await loadFonts(job.fonts, port);
  const [icon, ...covers] = await Promise.all(
    [app.icon, ...label.covers].map((source) => readImage(source, port)),
  );

  const canvas = new OffscreenCanvas(VIDEO_SIZE.width, VIDEO_SIZE.height);
  const pen = canvas.getContext('2d', { alpha: false })!;
  const titleRoom = { family: fonts.legend, width: SAFE.width };
  const oneLine = fitText(pen, label.title, { ...titleRoom, sizes: [72, 64, 56], lines: 1 });
  const title =
    oneLine.lines[0] === label.title
      ? oneLine
      : fitText(pen, label.title, { ...titleRoom, sizes: [52, 46, 40, 36, 32], lines: 2 });
  const credit = fitCredit(pen, label.credit);
  const used = SHOWN_EFFECTS.filter((name) => show.effects[name]);
  const layout = layOut(heightOf(title) + WORDS_GAP + heightOf(credit), show.pads.length, used.length > 0);

  const still = sprite(
    canvas.width,
    canvas.height,
    (wall) => {
      wall.drawImage(drawnWall(covers[0], layout.wordsY), 0, 0);
      drawText(wall, title, { x: CENTRE_X, y: layout.wordsY, color: colors.text });
      const creditY = layout.wordsY + heightOf(title) + WORDS_GAP;
      drawText(wall, credit, { x: CENTRE_X, y: creditY, color: `${colors.text}D0` });
    },
    { alpha: false },
  );
  const drawCovers = createCovers(covers, layout.coverSize, layout.coverY, layout.wordsY);
  const pads = show.pads.map((pad, index) => createPad(pad, covers[pad.cover], layout.pads[index]));
  const drawMeters = createMeters(used, layout.metersY);
  const drawInvitation = createInvitation(app, icon, layout.panel);
  const drawSpectrum = createSpectrum();
  const hear = createEar();
  let lights: PadLight[] = pads.map(() => ({ on: 0, level: 0, place: 0 }));

  function draw(frame: number, block: Float32Array[]): void {
    const elapsedMs = (frame + 0.5) * FRAME_MS;
    const { bands, thump } = hear(block);
    lights = lights.map((before, pad) => lightOf(show, pad, excerpt.startMs + elapsedMs, before));
    const sounding = show.pads.filter((_, pad) => lights[pad].on > 0);
    const effects = Object.fromEntries(
      SHOWN_EFFECTS.map((name) => [name, show.effects[name]?.[frame] ?? 0]),
    ) as Record<ShownEffect, number>;
    const presence = covers.map((_, cover) =>
      Number(pads.length === 0 || sounding.some((pad) => pad.cover === cover)),
    );
    const sinceDueMs = elapsedMs - (lengthMs(excerpt) - INVITATION.shownMs);
    const invited = easeOut(1 + sinceDueMs / INVITATION.arrivingMs);

    pen.drawImage(still, 0, 0);
    drawSpectrum(pen, bands, sounding);
    drawCovers(pen, { frame, thump, effects, presence });
    faded(pen, 1 - invited, () => {
      pads.forEach((pad, index) => pad.drawGlow(pen, lights[index]));
      pads.forEach((pad, index) => pad.draw(pen, lights[index]));
      drawMeters(pen, effects);
    });
    drawInvitation(pen, invited);
  }

  return { canvas, draw };
}
