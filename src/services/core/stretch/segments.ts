import { clamp } from '@/config/clamp';
import { msToFrames } from '../time/musicalTime';
import type { StretchSource } from './plan';

/** The part of a loop from one hit to the next, and the frames of the stretched pass that it must fill. */
export interface Segment {
  sourceStart: number;
  sourceEnd: number;
  start: number;
  end: number;
}

/** Hits nearer than this to the loop's start, or to each other, move as one. */
const SHORTEST_FRAMES = msToFrames(2);
/** A hit this near to the seam belongs to the downbeat. */
const DOWNBEAT_FRAMES = msToFrames(10);

/** Hits are not pushed closer than this, where they would be heard as one. */
const FLAM_FRAMES = msToFrames(17);

export function opensWithHit({ onsets, pcm }: StretchSource): boolean {
  if (onsets.length === 0) return false;
  return onsets[0] < DOWNBEAT_FRAMES || onsets[onsets.length - 1] > pcm.length - DOWNBEAT_FRAMES;
}

/** Cuts a loop at its hits, and gives each the place that it has on the new grid. */
export function segmentsOf(loop: StretchSource, passFrames: number, rate: number): Segment[] {
  const loopFrames = loop.pcm.length;
  const segments: Segment[] = [];
  let sourceStart = 0;
  let start = 0;
  for (const onset of loop.onsets) {
    const framesLeft = loopFrames - onset;
    const onGrid = (onset * passFrames) / loopFrames;
    const flamGap = onset === loop.onsets[0] ? 0 : Math.min(FLAM_FRAMES, (onset - sourceStart) / rate);
    // The attack of an early downbeat runs across the seam, so it must not be stretched.
    const beforeSeam = passFrames - framesLeft / rate;
    const end = Math.round(
      framesLeft < DOWNBEAT_FRAMES ? beforeSeam : clamp(start + flamGap, onGrid, onGrid + FLAM_FRAMES),
    );
    const shortest = Math.min(onset - sourceStart, framesLeft, 2 * (end - start), 2 * (passFrames - end));
    if (shortest < SHORTEST_FRAMES) continue;
    segments.push({ sourceStart, sourceEnd: onset, start, end });
    sourceStart = onset;
    start = end;
  }
  segments.push({ sourceStart, sourceEnd: loopFrames, start, end: passFrames });
  return segments;
}
