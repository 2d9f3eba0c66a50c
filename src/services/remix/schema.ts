import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import {
  BPM,
  CUTOFF_HZ,
  DELAY_TIMES_BEATS,
  LANE_COUNT,
  LOOPER_LENGTHS_BEATS,
  MAX_DELAY_FEEDBACK,
  RESONANCE,
  SENSITIVITY,
  SONG_BARS,
} from '@/config/limits';
import { LOOP_BARS } from '../pack/format';
import { parseKey } from '../pack/keys';
import { titleSchema } from './title';

export const REMIX_VERSION = 1;

const within = ({ min, max }: { min: number; max: number }) => {
  const error = `must be a number from ${min} to ${max}`;
  return z.number({ error }).min(min, { error }).max(max, { error });
};
const wholeWithin = (range: { min: number; max: number }) =>
  within(range).int({ error: 'must be a whole number' });

const id = z
  .string()
  .min(1)
  .default(() => uuid());
const moment = z.iso.datetime({ offset: true }).default(() => new Date().toISOString());
const share = within({ min: 0, max: 1 });

const keySchema = z.string().transform((text, context) => {
  const key = text === 'auto' || text === 'off' ? text : parseKey(text);
  if (key) return key;
  context.addIssue(`must be "auto", "off" or a key such as "A minor", not "${text}"`);
  return z.NEVER;
});

const clipSchema = z.strictObject({
  id,
  loopId: z.string().min(1),
  startBar: wholeWithin({ min: 0, max: SONG_BARS - 1 }),
  repeats: wholeWithin({ min: 1, max: SONG_BARS }),
  /** Kept with the clip, so that it holds its place even while its loop is missing from the pack. */
  loopBars: z.literal(LOOP_BARS),
});

export const laneSchema = z.strictObject({
  id,
  /** Empty until the user names it; the Studio then calls it after the part that fills most of it. */
  name: z.string().default(''),
  muted: z.boolean().default(false),
  solo: z.boolean().default(false),
  volume: share.default(1),
  clips: z.array(clipSchema).default(() => []),
});

const effect = {
  enabled: z.boolean().default(false),
  motionAxis: z.enum(['none', 'x', 'y']).default('none'),
};

const filterSchema = (openHz: number) =>
  z.strictObject({
    ...effect,
    cutoffHz: within(CUTOFF_HZ).default(openHz),
    resonance: within(RESONANCE).default(RESONANCE.default),
  });

const effectsSchema = z.strictObject({
  delay: z
    .strictObject({
      ...effect,
      timeBeats: z.literal(DELAY_TIMES_BEATS).default(0.5),
      feedback: within({ min: 0, max: MAX_DELAY_FEEDBACK }).default(0.4),
      wet: share.default(0.3),
    })
    .prefault({}),
  lowFilter: filterSchema(CUTOFF_HZ.max).prefault({}),
  highFilter: filterSchema(CUTOFF_HZ.min).prefault({}),
  looper: z
    .strictObject({
      ...effect,
      lengthBeats: z.literal(LOOPER_LENGTHS_BEATS).default(0.5),
      engaged: z.boolean().default(false),
    })
    .prefault({}),
});

const regionSchema = z
  .strictObject({
    startBar: wholeWithin({ min: 0, max: SONG_BARS - 1 }),
    endBar: wholeWithin({ min: 1, max: SONG_BARS }),
  })
  .refine(({ startBar, endBar }) => startBar < endBar, 'must end after it starts');

/** Nesting stands for the links between remix, lane, clip and effect, and a lane's place for its index. */
export const remixSchema = z.strictObject({
  version: z.literal(REMIX_VERSION),
  id,
  title: titleSchema.default('Untitled remix'),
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
  /** Loop ids in the order in which they were added, so that moving a clip never changes the auto key. */
  loopOrder: z.array(z.string()).default(() => []),
  effects: effectsSchema.prefault({}),
});

export type Remix = z.output<typeof remixSchema>;
export type Lane = z.output<typeof laneSchema>;
export type Clip = z.output<typeof clipSchema>;
export type Effects = Remix['effects'];
export type EffectType = keyof Effects;

export const createRemix = (fields: Partial<Remix> = {}): Remix =>
  remixSchema.parse({ version: REMIX_VERSION, ...fields });
