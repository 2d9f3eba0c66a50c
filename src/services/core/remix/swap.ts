import { produce } from 'immer';
import type { BarRange } from '../engine/protocol';
import type { Catalogue } from '../pack/catalogue';
import type { Loop } from '../pack/format';
import { brokenCap } from './caps';
import { clipOf } from './clipRules';
import { clipEndBar, loopIdsOf, orderedLoopIds } from './extent';
import { rankByFit } from './fit';
import { soundingKey } from './keyMatching';
import { mostBars } from './layout';
import { likeOf } from './loopKinds';
import type { Rule } from './refusal';
import type { Clip, Remix } from './schema';

/** If other loops would now set the auto key, the one that was sounding becomes the remix's own. */
function keepingKey(before: Remix, after: Remix, catalogue: Catalogue): Remix {
  const key = soundingKey(before, catalogue);
  return key && soundingKey(after, catalogue) !== key ? { ...after, key } : after;
}

/** Puts a loop into the chosen clips, and onto the pad of `padLoopId`. */
export const swapWhere =
  (chosen: (clip: Clip) => boolean, padLoopId: string | null, loop: Loop, catalogue: Catalogue): Rule =>
  (remix) => {
    const swapped = produce(remix, (draft) => {
      remix.lanes.forEach(({ clips }, laneIndex) =>
        clips.forEach((clip, index) => {
          if (!chosen(clip) || clip.loopId === loop.id) return;
          // An fx loop plays whole if there is room, so that trying a short one does not cut the next short.
          const bars = loop.partType === 'fx' ? mostBars(clips, clip) : clip.bars;
          draft.lanes[laneIndex].clips[index] = clipOf(loop, clip.id, { startBar: clip.startBar, bars });
        }),
      );
      const padIndex = remix.pads.findIndex(({ loopId }) => loopId === padLoopId);
      if (padIndex < 0 || padLoopId === loop.id) return;
      if (remix.pads.some(({ loopId }) => loopId === loop.id)) draft.pads.splice(padIndex, 1);
      else draft.pads[padIndex].loopId = loop.id;
    });
    if (swapped === remix) return remix;
    const ordered = { ...swapped, loopOrder: [...new Set([...orderedLoopIds(remix), loop.id])] };
    return brokenCap(loopIdsOf(ordered), catalogue) ?? keepingKey(remix, ordered, catalogue);
  };

/** One clip plays another loop, in the same bars and in phrase. */
export const swapClip = (clipId: string, loop: Loop, catalogue: Catalogue): Rule =>
  swapWhere(({ id }) => id === clipId, null, loop, catalogue);

/** A loop gives all its clips, and its pad, to another. */
export const swapLoop = (oldLoopId: string, loop: Loop, catalogue: Catalogue): Rule =>
  swapWhere(({ loopId }) => loopId === oldLoopId, oldLoopId, loop, catalogue);

/** The loops of the same part that could take a clip's place, best fit first. Its own is among them. */
export function swapChoices(remix: Remix, clip: Clip, catalogue: Catalogue): Loop[] {
  const own = catalogue.entries.get(clip.loopId)?.loop;
  const loops = catalogue.tracks.flatMap((track) => track.loops);
  // Any loop may stand in for one that is missing from the pack.
  const ofPart = loops.filter((loop) => !own || loop.partType === own.partType);
  // Drums and fx have no notes to rank, so this order stands for them: a kick is offered kicks first.
  const alikeFirst = own ? [...new Set([...ofPart.filter(likeOf(own)), ...ofPart])] : ofPart;
  const bars: BarRange = { startBar: clip.startBar, endBar: clipEndBar(clip) };
  return rankByFit(alikeFirst, remix, bars, catalogue, clip.id);
}
