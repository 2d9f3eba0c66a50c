import { SONG_BARS } from '@/config/limits';
import type { Rendition, Score, ScoreClip } from './protocol';
import { repeatAt } from './score';

export interface Playhead {
  bar: number;
  /** The tempo being heard, or null while the song is not playing. */
  bpm: number | null;
}

export type PreviewedLoop = Pick<Rendition, 'loopId' | 'semitones'>;

/** Bars of play until the clip is heard. Clips that play will not reach come after all that it will. */
export function barsUntil({ startBar, bars }: ScoreClip, bar: number, score: Score): number {
  const endBar = startBar + bars;
  const repeat = repeatAt(score, bar);
  if (repeat && endBar <= bar && endBar > repeat.startBar) {
    return repeat.endBar - bar + Math.max(0, startBar - repeat.startBar);
  }
  const { loopRegion } = score;
  const lastBar = loopRegion ? Math.max(loopRegion.endBar, bar + 1) : SONG_BARS;
  if (endBar > bar && startBar < lastBar) return Math.max(0, startBar - bar);
  if (loopRegion && endBar > loopRegion.startBar && startBar < loopRegion.endBar) {
    return lastBar - bar + Math.max(0, startBar - loopRegion.startBar);
  }
  return 2 * SONG_BARS + startBar;
}

/** A pad may be tapped at any time, but the song's next bars are sure to come. */
const IDLE_PAD_BARS = 4;

export const keyOf = ({ loopId, bpm, semitones }: Rendition): string => `${bpm} ${semitones} ${loopId}`;

/** Every rendition that the engine may ask for, by key, with the soonest first. */
export function needsOf(
  score: Score,
  preview: PreviewedLoop | null,
  playhead: Playhead,
  tappedLoopIds: ReadonlySet<string>,
): Map<string, Rendition> {
  const needs: { rendition: Rendition; bars: number }[] = [];
  const add = ({ loopId, semitones }: PreviewedLoop, bars: number) => {
    const { bpm } = playhead;
    if (bpm === null || bpm === score.bpm) {
      needs.push({ rendition: { loopId, semitones, bpm: score.bpm }, bars });
      return;
    }
    // The old tempo may have to last through the next bar, and the new one cannot be heard before that bar.
    if (bars <= 1) needs.push({ rendition: { loopId, semitones, bpm }, bars });
    needs.push({ rendition: { loopId, semitones, bpm: score.bpm }, bars: Math.max(1, bars) + 0.5 });
  };
  for (const lane of score.lanes) {
    for (const clip of lane.clips) add(clip, barsUntil(clip, playhead.bar, score));
  }
  for (const pad of score.pads) add(pad, tappedLoopIds.has(pad.loopId) ? 0 : IDLE_PAD_BARS);
  if (preview) add(preview, 1);

  // A Map keeps a repeated key in its first place.
  needs.sort((a, b) => a.bars - b.bars);
  return new Map(needs.map(({ rendition }) => [keyOf(rendition), rendition]));
}
