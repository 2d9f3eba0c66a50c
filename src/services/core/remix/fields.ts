// The rules for single values, which several parts of a document share.
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { SONG_BARS } from '@/config/limits';

export const within = ({ min, max }: { min: number; max: number }) => {
  const error = `must be a number from ${min} to ${max}`;
  return z.number({ error }).min(min, { error }).max(max, { error });
};
export const wholeWithin = (range: { min: number; max: number }) =>
  within(range).int({ error: 'must be a whole number' });

export const id = z
  .string()
  .min(1)
  .default(() => uuid());
export const share = within({ min: 0, max: 1 });
export const startBar = wholeWithin({ min: 0, max: SONG_BARS - 1 });

/** It has no upper end here: what runs past the song is told where it does. */
export const lengthBars = z.int({ error: `must be a whole number from 1 to ${SONG_BARS}` }).min(1);

export type Fields = Record<string, unknown>;

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

// Whatever has the wrong shape passes through these untouched, for the schema to name.
export const mapFields = (value: unknown, change: (fields: Fields) => Fields): unknown =>
  isFields(value) ? change(value) : value;
export const mapItems = (value: unknown, change: (fields: Fields, index: number) => Fields): unknown =>
  Array.isArray(value)
    ? value.map((item, index) => mapFields(item, (fields) => change(fields, index)))
    : value;

export const mapClips = (
  document: Fields,
  change: (clip: Fields, path: PropertyKey[]) => Fields,
): Fields => ({
  ...document,
  lanes: mapItems(document.lanes, (lane, laneIndex) => ({
    ...lane,
    clips: mapItems(lane.clips, (clip, index) => change(clip, ['lanes', laneIndex, 'clips', index])),
  })),
});
