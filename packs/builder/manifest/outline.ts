import { z } from 'zod';
import { loopSchema, trackSchema } from './schema';

const ifValid = <T extends z.ZodType>(schema: T) => schema.optional().catch(undefined);
const loop = loopSchema.shape;
const track = trackSchema.shape;

const loopOutline = z.object({
  id: ifValid(loop.id),
  name: ifValid(loop.name),
  file: ifValid(loop.file),
  rightFile: ifValid(loop.rightFile),
  stream: ifValid(loop.stream),
  bars: ifValid(loop.bars),
  startBar: loop.startBar.catch(0),
});

const trackOutline = z.object({
  id: ifValid(track.id),
  title: ifValid(track.title),
  bpm: ifValid(track.bpm),
  offsetSeconds: ifValid(track.offsetSeconds),
  cover: ifValid(track.cover),
  stems: ifValid(track.stems),
  loops: z.array(loopOutline.catch({})).catch([]),
});

/** Whatever is valid in a faulty manifest, so that its ids and files can be checked in the same run. */
export const outlineSchema = z.object({ tracks: z.array(ifValid(trackOutline)) }).catch({ tracks: [] });

export type TrackOutline = z.output<typeof trackOutline>;
