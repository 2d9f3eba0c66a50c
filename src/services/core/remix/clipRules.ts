import { produce } from 'immer';
import { clamp } from '@/config/clamp';
import type { Loop } from '../pack/format';
import { byStartBar, clipEndBar, orderedLoopIds, repeatsOf, type Block } from './extent';
import { hopBar, isFree, landingBar, mostBars, nextFreeBar } from './layout';
import { isRefusal, type Rule } from './refusal';
import type { Clip, Remix } from './schema';

export interface PlacedClip {
  clip: Clip;
  laneIndex: number;
}

type Step = -1 | 0 | 1;

export function findClip(remix: Remix, clipId: string): PlacedClip | null {
  for (const [laneIndex, lane] of remix.lanes.entries()) {
    const clip = lane.clips.find(({ id }) => id === clipId);
    if (clip) return { clip, laneIndex };
  }
  return null;
}

/** A loop joins in phrase, so that chords agree. An fx loop plays once, from its start. */
export function clipOf(loop: Loop, id: string, { startBar, bars }: Block): Clip {
  const clip = { id, loopId: loop.id, startBar, loopBars: loop.bars };
  return loop.partType === 'fx'
    ? { ...clip, bars: Math.min(bars, loop.bars), offsetBars: 0 }
    : { ...clip, bars, offsetBars: startBar % loop.bars };
}

const without = (clips: Clip[], clipId: string) => clips.filter(({ id }) => id !== clipId);

/** Puts a clip on a spot that is known to be free, and takes it from where it was. */
export function putClip(remix: Remix, { clip, laneIndex }: PlacedClip): Remix {
  const fromIndex = findClip(remix, clip.id)?.laneIndex ?? laneIndex;
  return produce(remix, (draft) => {
    draft.loopOrder = [...new Set([...orderedLoopIds(remix), clip.loopId])];
    draft.lanes[fromIndex].clips = without(remix.lanes[fromIndex].clips, clip.id);
    draft.lanes[laneIndex].clips = [...without(remix.lanes[laneIndex].clips, clip.id), clip].sort(byStartBar);
  });
}

/** A clip can be undone away in the middle of a gesture. Its rules then do nothing. */
export const clipRule =
  (clipId: string, edit: (remix: Remix, placed: PlacedClip) => ReturnType<Rule>): Rule =>
  (remix) => {
    const placed = findClip(remix, clipId);
    return placed ? edit(remix, placed) : remix;
  };

/** A clip dropped on another goes to the next bar where it fits, if that is near. */
export const moveClip = (clipId: string, toLaneIndex: number, wantedBar: number): Rule =>
  clipRule(clipId, (remix, { clip, laneIndex: fromIndex }) => {
    const laneIndex = clamp(toLaneIndex, 0, remix.lanes.length - 1);
    const startBar = landingBar(without(remix.lanes[laneIndex].clips, clipId), wantedBar, clip.bars);
    if (startBar === null) return 'taken';
    if (startBar === clip.startBar && laneIndex === fromIndex) return remix;
    return putClip(remix, { clip: { ...clip, startBar }, laneIndex });
  });

/** Moves a clip by whole steps in one direction until it is on a free spot, so that it hops over others. */
export const stepClip = (clipId: string, { lanes = 0, bars = 0 }: { lanes?: Step; bars?: Step }): Rule =>
  clipRule(clipId, (remix, { clip, laneIndex: fromIndex }) => {
    if (bars !== 0) {
      const startBar = hopBar(without(remix.lanes[fromIndex].clips, clipId), clip, bars);
      return startBar === null
        ? 'blocked'
        : putClip(remix, { clip: { ...clip, startBar }, laneIndex: fromIndex });
    }
    for (let laneIndex = fromIndex + lanes; lanes !== 0 && laneIndex in remix.lanes; laneIndex += lanes) {
      if (isFree(remix.lanes[laneIndex].clips, clip.startBar, clipEndBar(clip))) {
        return putClip(remix, { clip, laneIndex });
      }
    }
    return 'blocked';
  });

/** A clip ends where a pass of its loop does, and grows only as far as the next clip. */
export const resizeClip = (clipId: string, wantedRepeats: number): Rule =>
  clipRule(clipId, (remix, { clip, laneIndex }) => {
    const { loopBars, offsetBars } = clip;
    const mostRepeats = Math.floor((offsetBars + mostBars(remix.lanes[laneIndex].clips, clip)) / loopBars);
    const bars = clamp(wantedRepeats, 1, mostRepeats) * loopBars - offsetBars;
    // A cut clip with no room for a whole pass more must not shrink when asked to grow.
    const stays = bars < 1 || bars === clip.bars || (bars < clip.bars && wantedRepeats >= repeatsOf(clip));
    return stays ? remix : putClip(remix, { clip: { ...clip, bars }, laneIndex });
  });

/** One pass more or less, or the reason why not. */
export const stepClipLength = (clipId: string, step: -1 | 1): Rule =>
  clipRule(clipId, (remix, { clip }) => {
    const endsOnPass = (clip.offsetBars + clip.bars) % clip.loopBars === 0;
    const outcome = resizeClip(clipId, repeatsOf(clip) + (step > 0 && !endsOnPass ? 0 : step))(remix);
    const grew = !isRefusal(outcome) && findClip(outcome, clipId)!.clip.bars > clip.bars;
    if (step > 0) return grew ? outcome : 'cannotGrow';
    return outcome === remix || grew ? 'cannotShrink' : outcome;
  });

/** The copy goes to the next bar of the same lane where it fits. */
export const duplicateClip = (clipId: string, copyId: string): Rule =>
  clipRule(clipId, (remix, { clip, laneIndex }) => {
    const startBar = nextFreeBar(remix.lanes[laneIndex].clips, clipEndBar(clip), clip.bars);
    if (startBar === null) return 'noRoom';
    return putClip(remix, { clip: { ...clip, id: copyId, startBar }, laneIndex });
  });

export const deleteClip = (clipId: string): Rule =>
  clipRule(clipId, (remix, { laneIndex }) =>
    produce(remix, (draft) => {
      draft.loopOrder = orderedLoopIds(remix);
      draft.lanes[laneIndex].clips = without(remix.lanes[laneIndex].clips, clipId);
    }),
  );
