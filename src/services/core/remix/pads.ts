import { produce } from 'immer';
import type { Catalogue } from '../pack/catalogue';
import type { Loop } from '../pack/format';
import { capRefusal } from './addLoop';
import { loopIdsOf, orderedLoopIds } from './extent';
import type { Rule } from './refusal';
import type { Pad, Remix } from './schema';

/** One for each of the remix's loops, lane by lane. A loop with no stored pad has one in its first clip's lane. */
export function padsOf(remix: Remix): Pad[] {
  const laneOf = (loopId: string) =>
    remix.pads.find((pad) => pad.loopId === loopId)?.lane ??
    remix.lanes.findIndex(({ clips }) => clips.some((clip) => clip.loopId === loopId));
  return orderedLoopIds(remix)
    .map((loopId) => ({ loopId, lane: laneOf(loopId) }))
    .sort((a, b) => a.lane - b.lane);
}

/** Beats and leads sound well in layers, so they take a free lane. Other parts take turns with their own kind. */
function laneFor(remix: Remix, { partType }: Loop, catalogue: Catalogue): number {
  const pads = padsOf(remix);
  const layers = partType === 'beat' || partType === 'lead';
  const rank = (lane: number) => {
    const held = pads.filter((pad) => pad.lane === lane);
    const isAlike = held.some((pad) => catalogue.entries.get(pad.loopId)?.loop.partType === partType);
    const isFree = held.length === 0 && remix.lanes[lane].clips.length === 0;
    const kind = isFree ? 1 : !isAlike ? 3 : layers ? 2 : 0;
    return 100 * kind + held.length;
  };
  return [...remix.lanes.keys()].sort((a, b) => rank(a) - rank(b))[0];
}

/** A loop that the remix holds has its pad already. */
export const addPad =
  (loop: Loop, catalogue: Catalogue, lane?: number): Rule =>
  (remix) => {
    if (loopIdsOf(remix).has(loop.id)) return remix;
    return (
      capRefusal(remix, loop.id, catalogue) ??
      produce(remix, (draft) => {
        draft.loopOrder = [...orderedLoopIds(remix), loop.id];
        draft.pads.push({ loopId: loop.id, lane: lane ?? laneFor(remix, loop, catalogue) });
      })
    );
  };

/** Takes the loop out of the remix. Its clips go too, since they would bring the pad back. */
export const removePad =
  (loopId: string): Rule =>
  (remix) => {
    if (!loopIdsOf(remix).has(loopId)) return remix;
    const isOther = (item: { loopId: string }) => item.loopId !== loopId;
    return produce(remix, (draft) => {
      draft.loopOrder = orderedLoopIds(remix).filter((id) => id !== loopId);
      draft.pads = remix.pads.filter(isOther);
      remix.lanes.forEach(({ clips }, lane) => {
        if (!clips.every(isOther)) draft.lanes[lane].clips = clips.filter(isOther);
      });
    });
  };

/** The loop's clips stay where they are. */
export const setPadLane =
  (loopId: string, lane: number): Rule =>
  (remix) => {
    const pad = padsOf(remix).find((each) => each.loopId === loopId);
    if (!pad || pad.lane === lane || !(lane in remix.lanes)) return remix;
    return produce(remix, (draft) => {
      draft.loopOrder = orderedLoopIds(remix);
      draft.pads = [...remix.pads.filter((each) => each.loopId !== loopId), { loopId, lane }];
    });
  };
