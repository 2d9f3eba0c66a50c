import { clamp } from '@/config/clamp';
import { clipRule, deleteClip, putClip } from './clipRules';
import { clipEndBar } from './extent';
import { gapAround } from './layout';
import type { Rule } from './refusal';
import type { Clip } from './schema';

/** The same clip over other bars. Each bar that it keeps sounds as it did. */
export function cutClip(clip: Clip, startBar: number, endBar: number): Clip {
  const { offsetBars, loopBars } = clip;
  const shifted = (offsetBars + startBar - clip.startBar) % loopBars;
  return { ...clip, startBar, bars: endBar - startBar, offsetBars: (shifted + loopBars) % loopBars };
}

/** The second half begins at `bar`, and is called `restId`. */
export const splitClip = (clipId: string, bar: number, restId: string): Rule =>
  clipRule(clipId, (remix, { clip, laneIndex }) => {
    if (bar <= clip.startBar || bar >= clipEndBar(clip)) return 'nothingToSplit';
    const first = putClip(remix, { clip: cutClip(clip, clip.startBar, bar), laneIndex });
    return putClip(first, { clip: { ...cutClip(clip, bar, clipEndBar(clip)), id: restId }, laneIndex });
  });

/** Moves a clip's start and leaves its end. It can grow back as far as the clip before it. */
export const trimClip = (clipId: string, wantedBar: number): Rule =>
  clipRule(clipId, (remix, { clip, laneIndex }) => {
    const others = remix.lanes[laneIndex].clips.filter((other) => other !== clip);
    const startBar = clamp(wantedBar, gapAround(others, clip.startBar).startBar, clipEndBar(clip) - 1);
    if (startBar !== clip.startBar) {
      return putClip(remix, { clip: cutClip(clip, startBar, clipEndBar(clip)), laneIndex });
    }
    return wantedBar === startBar ? remix : wantedBar < startBar ? 'cannotGrow' : 'cannotShrink';
  });

/** Leaves a hole of one bar. If the clip goes on at both sides of it, the later part is called `restId`. */
export const silenceBar = (clipId: string, bar: number, restId: string): Rule =>
  clipRule(clipId, (remix, { clip, laneIndex }) => {
    if (bar < clip.startBar || bar >= clipEndBar(clip)) return remix;
    const parts = [cutClip(clip, clip.startBar, bar), cutClip(clip, bar + 1, clipEndBar(clip))];
    const [first, rest] = parts.filter(({ bars }) => bars > 0) as (Clip | undefined)[];
    if (!first) return deleteClip(clipId)(remix);
    const cut = putClip(remix, { clip: first, laneIndex });
    return rest ? putClip(cut, { clip: { ...rest, id: restId }, laneIndex }) : cut;
  });
