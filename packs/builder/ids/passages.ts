// How to tell whether a loop is still the passage that fans know by its id.
import { z } from 'zod';
import { SEMITONES } from '@/services/core/pack/harmony';
import { notesOf, waveformOf } from '@/services/core/pack/loopDetails';
import { mean, sum } from '../statistics';

export const passageSchema = z.object({
  bars: z.number(),
  /** The stem and the bar that it was cut from. A pack's index does not say. */
  place: z.string().optional(),
  waveform: z.string(),
  notes: z.string().optional(),
});

export type Passage = z.output<typeof passageSchema>;

/**
 * How far two loops may differ, from 0 to about 1. A stem may be mixed afresh, but a loop from another place
 * must be all but a copy, as it is when its stem was only renamed or given a longer intro.
 */
const MOST_CHANGE = { samePlace: 0.35, unknownPlace: 0.08, otherPlace: 0.003 };

const squares = (values: number[]) => sum(values.map((value) => value ** 2));

/** `floor` keeps what is nearly flat or silent from seeming to change wholly. */
const changeBetween = (a: number[], b: number[], floor: number) =>
  squares(a.map((value, index) => value - b[index])) / (squares(a) + squares(b) + floor * a.length);

function shapeOf(passage: Passage): number[] {
  const peaks = waveformOf(passage);
  const average = mean(peaks);
  return peaks.map((peak) => peak - average);
}

export function isSamePassage(a: Passage, b: Passage): boolean {
  if (a.bars !== b.bars) return false;
  const limit =
    MOST_CHANGE[!a.place || !b.place ? 'unknownPlace' : a.place === b.place ? 'samePlace' : 'otherPlace'];
  const notesChange = a.notes && b.notes ? changeBetween(notesOf(a), notesOf(b), 0.1 / SEMITONES) : 0;
  return Math.max(notesChange, changeBetween(shapeOf(a), shapeOf(b), 0.01)) < limit;
}
