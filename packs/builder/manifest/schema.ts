// Every scalar arrives as text (see readYaml.ts), so that a title like 007 or 1.10 stays as it was typed.
import { z } from 'zod';
import { LOOP_BARS, MAX_LABEL_LENGTH, PART_TYPES } from '@/services/core/pack/format';
import { parseKey } from '@/services/core/pack/keys';

export const TRACK_BPM = { min: 40, max: 250 };
const MAX_TEXT_LENGTH = 200;
export const NO_LICENCE = 'All rights reserved';

/** Messages follow the field's name: `"bpm" must be…`. */
const mustBe = (what: string) => ({
  error: ({ input }: { input?: unknown }) => (input === undefined ? 'is missing' : `must be ${what}`),
});

/** Text that `read` turns into a value, or refuses by giving null. */
const field = <T>(what: string, read: (text: string) => T | null | undefined) =>
  z.string(mustBe(what)).transform((typed, context) => {
    const value = read(typed.trim());
    if (value != null) return value;
    context.addIssue(`must be ${what}, not ${JSON.stringify(typed.slice(0, 40))}`);
    return z.NEVER;
  });

const number = (what: string, allows: (value: number) => boolean) =>
  field(what, (typed) => {
    const digits = /^[-+]?\d+([.,]\d+)?(e[-+]?\d+)?(?=\s*(bpm|db|s)?$)/i.exec(
      typed.normalize('NFKC').replace('−', '-'),
    )?.[0];
    const value = Number(digits?.replace(',', '.'));
    return allows(value) ? value : null;
  });

const textUpTo = (length: number) =>
  field(`text of 1 to ${length} characters`, (typed) => {
    const line = typed
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    return line && [...line].length <= length ? line : null;
  });
const text = textUpTo(MAX_TEXT_LENGTH);
const countedFromZero = number('a whole number from 0', (count) => Number.isInteger(count) && count >= 0);
const path = field('a path', (typed) => typed || null);

export const loopSchema = z.strictObject(
  {
    id: text.optional(),
    name: text,
    label: textUpTo(MAX_LABEL_LENGTH).optional(),
    part: field(`one of ${PART_TYPES.join(', ')}`, (typed) =>
      PART_TYPES.find((part) => [part, `${part}s`].includes(typed.normalize('NFKC').toLowerCase())),
    ),
    bars: field(`one of ${LOOP_BARS.join(', ')}`, (typed) =>
      LOOP_BARS.find((bars) => bars === Number(typed)),
    ),
    startBar: countedFromZero.optional(),
    file: path,
    rightFile: path.optional(),
    stream: countedFromZero.optional(),
  },
  mustBe('a loop, with a file, name, part and bars'),
);

export const trackSchema = z.strictObject(
  {
    id: text.optional(),
    title: text,
    bpm: number(
      `a number from ${TRACK_BPM.min} to ${TRACK_BPM.max}`,
      (bpm) => bpm >= TRACK_BPM.min && bpm <= TRACK_BPM.max,
    ).optional(),
    key: field('a key such as "A minor", "F#m", "Bb major", "8A" or "1m"', parseKey).optional(),
    offsetSeconds: number(
      'a number of seconds from 0 to 600',
      (seconds) => seconds >= 0 && seconds <= 600,
    ).optional(),
    genre: text.optional(),
    cover: path.optional(),
    gainDb: number('a number from -60 to 60', (db) => Math.abs(db) <= 60).optional(),
    stems: path.optional(),
    /** In a chosen manifest: changes when the track's files do, which are then listened to again. */
    stamp: text.optional(),
    loops: z.array(loopSchema, mustBe('a list of loops')).default([]),
  },
  mustBe('a track, with a title and its stems or loops'),
);

export const manifestSchema = z.strictObject(
  {
    artist: text,
    licence: text.default(NO_LICENCE),
    credits: z.array(text, mustBe('a list of lines')).optional(),
    tracks: z.array(trackSchema, mustBe('a list of tracks')).min(1, 'must list at least one track'),
    /** In a chosen manifest: what is out of the pack for now. It is never built. */
    setAside: z.array(trackSchema, mustBe('a list of tracks')).optional(),
  },
  mustBe('an artist and a list of tracks'),
);

export type Manifest = z.output<typeof manifestSchema>;
export type ManifestTrack = z.output<typeof trackSchema>;
export type ManifestLoop = z.output<typeof loopSchema>;
