// What is known of a recording without decoding it, and what is worked out from that.
import { BLOCK_FRAMES } from '@/services/core/flac/format';
import type { Catalogue } from '@/services/core/pack/catalogue';
import { PART_TYPES, type PartType } from '@/services/core/pack/format';
import { waveformOf } from '@/services/core/pack/loopDetails';
import { momentAt, type Performance } from '@/services/core/performance/performance';
import { framesToMs } from '@/services/core/time/musicalTime';
import { lengthMs, type Span } from '@/services/export/excerpt';

export interface Shape {
  /** From 0 to 1, one for each of the file's blocks. */
  peaks: number[];
  performance: Performance | null;
}

const PEAK_MS = framesToMs(BLOCK_FRAMES);
/** Nothing shorter is left between two places to cut. */
const SHORTEST_CUT_MS = 500;

/** The mean of the span's peaks. The loudest of them would draw a full mix as a block. */
export function levelIn(peaks: number[], { startMs, endMs }: Span): number {
  const first = Math.max(0, Math.floor(startMs / PEAK_MS));
  const covered = peaks.slice(first, Math.max(first + 1, Math.floor(endMs / PEAK_MS)));
  return covered.reduce((sum, peak) => sum + peak / covered.length, 0);
}

const slicesOf = (span: Span, count: number): Span[] =>
  Array.from({ length: count }, (_, index) => ({
    startMs: span.startMs + (index * lengthMs(span)) / count,
    endMs: span.startMs + ((index + 1) * lengthMs(span)) / count,
  }));

/** So many levels across the span, scaled to the tallest. */
export function contourOf(peaks: number[], span: Span, count: number): number[] {
  const levels = slicesOf(span, count).map((slice) => levelIn(peaks, slice));
  const tallest = Math.max(...levels) || 1;
  return levels.map((level) => level / tallest);
}

/** For so many places across the span, each part's share of the sound. Null where that is not known. */
export function partSharesOf(
  performance: Performance | null,
  catalogue: Pick<Catalogue, 'entries'>,
  span: Span,
  count: number,
): (Record<PartType, number> | null)[] {
  let last: Record<PartType, number> | null = null;
  return slicesOf(span, count).map(({ startMs, endMs }) => {
    const moment = performance && momentAt(performance, (startMs + endMs) / 2);
    const weights = Object.fromEntries(PART_TYPES.map((part) => [part, 0])) as Record<PartType, number>;
    for (const played of moment?.bar.lanes ?? []) {
      const loop = played && catalogue.entries.get(played.loopId)?.loop;
      if (!loop) continue;
      const levels = waveformOf(loop);
      const perBar = levels.length / loop.bars;
      const bar = levels.slice(played.loopBar * perBar, (played.loopBar + 1) * perBar);
      weights[loop.partType] += played.gain * Math.sqrt(bar.reduce((sum, level) => sum + level, 0));
    }
    const total = PART_TYPES.reduce((sum, part) => sum + weights[part], 0);
    // What sounds when no loop plays is the echo of those before.
    if (total === 0) return last;
    for (const part of PART_TYPES) weights[part] /= total;
    return (last = weights);
  });
}

/** Where a span may begin or end: its own ends and each bar line between, or each second if no bars are known. */
export function cutPlacesOf(performance: Performance | null, span: Span): number[] {
  const lines = performance
    ? performance.bars.flatMap(({ startMs, durationMs }) => [startMs, startMs + durationMs])
    : Array.from({ length: Math.ceil(span.endMs / 1000) }, (_, second) => second * 1000);
  const places = [span.startMs];
  for (const line of lines.map(Math.round)) {
    const isClear =
      line - places[places.length - 1] >= SHORTEST_CUT_MS && span.endMs - line >= SHORTEST_CUT_MS;
    if (isClear) places.push(line);
  }
  return [...places, span.endMs];
}

export const nearestIndex = (places: number[], positionMs: number): number =>
  places.reduce(
    (best, place, index) =>
      Math.abs(place - positionMs) < Math.abs(places[best] - positionMs) ? index : best,
    0,
  );
