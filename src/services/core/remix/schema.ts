import { z } from 'zod';
import { counted } from '@/config/counted';
import {
  BPM,
  LANE_COUNT,
  MAX_SECTION_PLAYS,
  MAX_TITLE_LENGTH,
  SENSITIVITY,
  SONG_BARS,
} from '@/config/limits';
import { LOOP_BARS } from '../pack/format';
import { parseKey } from '../pack/keys';
import { curvesSchema, effectsSchema } from './effectsSchema';
import { id, lengthBars, share, startBar, wholeWithin, within } from './fields';
import { storedTitleSchema } from './title';

export const REMIX_VERSION = 2;

const moment = z.iso.datetime({ offset: true }).default(() => new Date().toISOString());
const label = z
  .string()
  .refine((text) => [...text].length <= MAX_TITLE_LENGTH, `must be at most ${MAX_TITLE_LENGTH} characters`)
  .default('');

const keySchema = z.string().transform((text, context) => {
  const key = text === 'auto' || text === 'off' ? text : parseKey(text);
  if (key) return key;
  context.addIssue(`must be "auto", "off" or a key such as "A minor", not "${text}"`);
  return z.NEVER;
});

const clipSchema = z
  .strictObject({
    id,
    loopId: z.string().min(1),
    startBar,
    /** The loop repeats to fill these. */
    bars: lengthBars,
    /** The loop's bar on which the clip begins. */
    offsetBars: wholeWithin({ min: 0, max: Math.max(...LOOP_BARS) - 1 }).default(0),
    /** Kept with the clip, so that it can be drawn and edited even while its loop is missing from the pack. */
    loopBars: z.literal(LOOP_BARS),
  })
  .superRefine(({ offsetBars, loopBars }, context) => {
    if (offsetBars < loopBars) return;
    const message = `must be less than the loop's ${counted(loopBars, 'bar')}, not ${offsetBars}`;
    context.addIssue({ code: 'custom', path: ['offsetBars'], message });
  });

export const laneSchema = z.strictObject({
  id,
  /** Empty until the user names it; the Studio then calls it after the part that fills most of it. */
  name: z.string().default(''),
  muted: z.boolean().default(false),
  solo: z.boolean().default(false),
  /** It passes by the four effects. */
  dry: z.boolean().default(false),
  volume: share.default(1),
  clips: z.array(clipSchema).default(() => []),
});

const padSchema = z.strictObject({
  loopId: z.string().min(1),
  lane: wholeWithin({ min: 0, max: LANE_COUNT - 1 }),
});

/** It runs to the next section, and the last to the song's end. */
const sectionSchema = z.strictObject({
  id,
  name: label,
  startBar,
  plays: wholeWithin({ min: 1, max: MAX_SECTION_PLAYS }).default(1),
});

const moveSchema = z.strictObject({ id, name: label, startBar, bars: lengthBars, curves: curvesSchema });

const regionSchema = z
  .strictObject({
    startBar,
    endBar: wholeWithin({ min: 1, max: SONG_BARS }),
  })
  .refine((region) => region.startBar < region.endBar, 'must end after it starts');

/** Nesting stands for the links between remix, lane, clip and effect, and a lane's place for its index. */
export const remixSchema = z.strictObject({
  version: z.literal(REMIX_VERSION),
  id,
  title: storedTitleSchema.default('Untitled remix'),
  bpm: wholeWithin(BPM).default(BPM.default),
  key: keySchema.default('auto'),
  createdAt: moment,
  updatedAt: moment,
  motionEnabled: z.boolean().default(false),
  sensitivity: within(SENSITIVITY).default(SENSITIVITY.default),
  looping: z.boolean().default(true),
  /** With none, looping covers the used bars. */
  region: regionSchema.nullable().default(null),
  lanes: z
    .array(laneSchema)
    .max(LANE_COUNT, `must be at most ${LANE_COUNT}`)
    .transform((lanes) =>
      Array.from({ length: LANE_COUNT }, (_, index) => lanes[index] ?? laneSchema.parse({})),
    )
    .prefault([]),
  /** A loop that has a clip needs none. */
  pads: z.array(padSchema).default(() => []),
  sections: z.array(sectionSchema).default(() => []),
  moves: z.array(moveSchema).default(() => []),
  /** Loop ids in the order in which they were added, so that moving a clip never changes the auto key. */
  loopOrder: z.array(z.string()).default(() => []),
  effects: effectsSchema.prefault({}),
});

export type Remix = z.output<typeof remixSchema>;
export type Lane = z.output<typeof laneSchema>;
export type Clip = z.output<typeof clipSchema>;
export type Pad = z.output<typeof padSchema>;
export type Section = z.output<typeof sectionSchema>;
export type Move = z.output<typeof moveSchema>;
export type Effects = Remix['effects'];
export type EffectType = keyof Effects;

export const createRemix = (fields: Partial<Remix> = {}): Remix =>
  remixSchema.parse({ version: REMIX_VERSION, ...fields });
