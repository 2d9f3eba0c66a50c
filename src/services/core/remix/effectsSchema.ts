import { z } from 'zod';
import {
  CUTOFF_HZ,
  DELAY_TIMES_BEATS,
  LOOPER_LENGTHS_BEATS,
  MAX_DELAY_FEEDBACK,
  RESONANCE,
} from '@/config/limits';
import type { CurveTarget } from '../engine/curves';
import { share, within } from './fields';

const cutoffHz = within(CUTOFF_HZ);
const resonance = within(RESONANCE);
const timeBeats = z.literal(DELAY_TIMES_BEATS);
const feedback = within({ min: 0, max: MAX_DELAY_FEEDBACK });
const lengthBeats = z.literal(LOOPER_LENGTHS_BEATS);

const effect = {
  enabled: z.boolean().default(false),
  motionAxis: z.enum(['none', 'x', 'y']).default('none'),
};

const filterSchema = (openHz: number) =>
  z.strictObject({
    ...effect,
    cutoffHz: cutoffHz.default(openHz),
    resonance: resonance.default(RESONANCE.default),
  });

export const effectsSchema = z.strictObject({
  delay: z
    .strictObject({
      ...effect,
      timeBeats: timeBeats.default(0.5),
      feedback: feedback.default(0.4),
      wet: share.default(0.3),
    })
    .prefault({}),
  lowFilter: filterSchema(CUTOFF_HZ.max).prefault({}),
  highFilter: filterSchema(CUTOFF_HZ.min).prefault({}),
  looper: z
    .strictObject({ ...effect, lengthBeats: lengthBeats.default(0.5), engaged: z.boolean().default(false) })
    .prefault({}),
});

const curveOf = (value: z.ZodType<number>) =>
  z
    .array(z.tuple([share, value], { error: 'must be a point such as [0.5, 1]' }))
    .min(1)
    .superRefine((points, context) => {
      // Two points on one place make a jump.
      const early = points.findIndex(([place], index) => index > 0 && place < points[index - 1][0]);
      if (early < 0) return;
      const message = `is out of order: place ${points[early][0]} comes after ${points[early - 1][0]}`;
      context.addIssue({ code: 'custom', path: [early], message });
    })
    .optional();

const onOrOff = z.literal([true, false, 1, 0]).transform(Number);

export const curvesSchema = z.strictObject({
  'looper.enabled': curveOf(onOrOff),
  'looper.engaged': curveOf(onOrOff),
  'looper.lengthBeats': curveOf(lengthBeats),
  'highFilter.enabled': curveOf(onOrOff),
  'highFilter.cutoffHz': curveOf(cutoffHz),
  'highFilter.resonance': curveOf(resonance),
  'lowFilter.enabled': curveOf(onOrOff),
  'lowFilter.cutoffHz': curveOf(cutoffHz),
  'lowFilter.resonance': curveOf(resonance),
  'delay.enabled': curveOf(onOrOff),
  'delay.timeBeats': curveOf(timeBeats),
  'delay.feedback': curveOf(feedback),
  'delay.wet': curveOf(share),
  volume: curveOf(share),
} satisfies Record<CurveTarget, z.ZodType>);
