import { clamp } from '@/config/clamp';
import { SONG_BARS } from '@/config/limits';
import { clipEndBar } from './extent';
import type { Clip, Remix } from './schema';

export const byStartBar = (a: Clip, b: Clip): number => a.startBar - b.startBar;

export const isFree = (clips: readonly Clip[], startBar: number, endBar: number): boolean =>
  clips.every((clip) => clipEndBar(clip) <= startBar || clip.startBar >= endBar);

/** The first bar from `wantedBar` on where `bars` fit between `clips`. Null when the song ends first. */
export function nextFreeBar(clips: readonly Clip[], wantedBar: number, bars: number): number | null {
  let startBar = clamp(wantedBar, 0, SONG_BARS - bars);
  for (const clip of [...clips].sort(byStartBar)) {
    if (!isFree([clip], startBar, startBar + bars)) startBar = clipEndBar(clip);
  }
  return startBar + bars <= SONG_BARS ? startBar : null;
}

/** How often a clip can repeat before it meets the next one or the end of the song. */
export function mostRepeats(clips: readonly Clip[], clip: Clip): number {
  const later = clips.map((other) => other.startBar).filter((startBar) => startBar > clip.startBar);
  return Math.floor((Math.min(SONG_BARS, ...later) - clip.startBar) / clip.loopBars);
}

/** What the edit rules never allow but a document may hold, in words that count lanes and bars as it does: from 0. */
export function layoutProblems(remix: Remix): string[] {
  return remix.lanes.flatMap(({ clips }, laneIndex) =>
    [...clips].sort(byStartBar).flatMap((clip, index, sorted) => {
      const subject = `lanes[${laneIndex}]: ${describe(clip)}`;
      const under = sorted.slice(0, index).find((earlier) => clipEndBar(earlier) > clip.startBar);
      return [
        ...(under ? [`${subject} overlaps ${describe(under)}`] : []),
        ...(clipEndBar(clip) > SONG_BARS ? [`${subject} runs past the song's ${SONG_BARS} bars`] : []),
      ];
    }),
  );
}

const describe = (clip: Clip) => `"${clip.loopId}" at bars ${clip.startBar} to ${clipEndBar(clip) - 1}`;
