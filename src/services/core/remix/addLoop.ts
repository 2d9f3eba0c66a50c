import { SONG_BARS } from '@/config/limits';
import type { BarRange } from '../engine/protocol';
import type { Catalogue } from '../pack/catalogue';
import type { Loop } from '../pack/format';
import { brokenCap } from './caps';
import { clipOf, putClip } from './clipRules';
import { clipsPlaying, loopIdsOf, loopRegionOf, sectionSpans, songBars } from './extent';
import { gapAround, isFree } from './layout';
import type { Refusal, Rule } from './refusal';
import type { Lane, Remix } from './schema';

/** Every loop fits a whole number of times into this. */
export const PHRASE_BARS = 8;

/** The cap that adding a loop would break. One that the remix already holds costs nothing. */
export function capRefusal(remix: Remix, loopId: string, catalogue: Catalogue): Refusal | null {
  const held = loopIdsOf(remix);
  return held.has(loopId) ? null : brokenCap(new Set(held).add(loopId), catalogue);
}

const stretchesOf = (bars: number, stepBars: number): BarRange[] =>
  Array.from({ length: (SONG_BARS - bars) / stepBars + 1 }, (_, index) => ({
    startBar: index * stepBars,
    endBar: index * stepBars + bars,
  }));

/** Where a new loop should play, best first: along with all that Play plays, else for a phrase, else in any gap. */
function stretchesFor(remix: Remix, loop: Loop): BarRange[] {
  const { startBar, endBar } = loopRegionOf(remix) ?? { startBar: 0, endBar: songBars(remix) || PHRASE_BARS };
  // Loops agree only when each starts on a multiple of its own length.
  const played = {
    startBar: Math.floor(startBar / loop.bars) * loop.bars,
    endBar: Math.ceil(endBar / loop.bars) * loop.bars,
  };
  const phrases = stretchesOf(PHRASE_BARS, PHRASE_BARS);
  return [
    played,
    ...phrases.filter((phrase) => phrase.endBar > startBar),
    ...phrases.filter((phrase) => phrase.endBar <= startBar),
    ...stretchesOf(loop.bars, 1),
  ];
}

/** Lane indexes, best first: the loop's own lane, an empty one, one of its part, any other, and last the muted. */
function lanesFor(remix: Remix, loop: Loop, catalogue: Catalogue): number[] {
  const rank = ({ clips, muted }: Lane) => {
    if (muted) return 4;
    if (clips.some((clip) => clip.loopId === loop.id)) return 0;
    if (clips.length === 0) return 1;
    return clips.some((clip) => catalogue.entries.get(clip.loopId)?.loop.partType === loop.partType) ? 2 : 3;
  };
  return [...remix.lanes.keys()].sort((a, b) => rank(remix.lanes[a]) - rank(remix.lanes[b]));
}

export const addLoop =
  (loop: Loop, catalogue: Catalogue, clipId: string): Rule =>
  (remix) => {
    const refusal = capRefusal(remix, loop.id, catalogue);
    if (refusal) return refusal;
    const laneIndexes = lanesFor(remix, loop, catalogue);
    const twins = clipsPlaying(remix, loop.id);
    const stretches = stretchesFor(remix, loop);
    // A loop on top of itself is only louder, so that comes last.
    const undoubled = stretches.filter(({ startBar, endBar }) => isFree(twins, startBar, endBar));
    for (const { startBar, endBar } of [...undoubled, ...stretches]) {
      const laneIndex = laneIndexes.find((index) => isFree(remix.lanes[index].clips, startBar, endBar));
      if (laneIndex === undefined) continue;
      return putClip(remix, { clip: clipOf(loop, clipId, { startBar, bars: endBar - startBar }), laneIndex });
    }
    return 'noRoom';
  };

/** The section that a bar is in, or else its phrase, as far as that lies outside sections and within the song. */
export function phraseAround(remix: Remix, bar: number): BarRange {
  const spans = sectionSpans(remix);
  const section = spans.find(({ startBar, endBar }) => startBar <= bar && bar < endBar);
  if (section) return { startBar: section.startBar, endBar: section.endBar };
  const lines = [songBars(remix), ...spans.map(({ startBar }) => startBar)];
  const phraseBar = bar - (bar % PHRASE_BARS);
  return {
    startBar: Math.max(phraseBar, ...lines.filter((line) => line <= bar)),
    endBar: Math.min(phraseBar + PHRASE_BARS, ...lines.filter((line) => line > bar)),
  };
}

/** A free bar of a lane. */
export interface Spot {
  laneIndex: number;
  bar: number;
}

/** The bars that a loop placed on a spot fills: up to the next clip, or the end of the section or phrase. */
export const barsFrom = (remix: Remix, { laneIndex, bar }: Spot): BarRange => ({
  startBar: bar,
  endBar: Math.min(gapAround(remix.lanes[laneIndex].clips, bar).endBar, phraseAround(remix, bar).endBar),
});

export const placeLoop =
  (loop: Loop, spot: Spot, catalogue: Catalogue, clipId: string): Rule =>
  (remix) => {
    const { laneIndex, bar } = spot;
    const { clips } = remix.lanes[laneIndex];
    if (!isFree(clips, bar, bar + 1)) return 'taken';
    const { endBar } = loop.partType === 'fx' ? gapAround(clips, bar) : barsFrom(remix, spot);
    const clip = clipOf(loop, clipId, { startBar: bar, bars: endBar - bar });
    return capRefusal(remix, loop.id, catalogue) ?? putClip(remix, { clip, laneIndex });
  };
