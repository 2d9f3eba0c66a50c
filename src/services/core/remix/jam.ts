import type { Loop, PartType, Track } from '../pack/format';
import { bestLoopsOf, playableBpm } from './casting';
import { beatKindOf, type BeatKind } from './loopKinds';
import type { Remix } from './schema';

export interface Jam {
  /** Of the new remix, whose grid is empty. */
  fields: Pick<Remix, 'bpm' | 'pads' | 'loopOrder'>;
  /** The pads that it opens with: a beat, a bass and a lead, as far as the track has them. */
  firstLoopIds: string[];
}

/** Two kits would fight, so they take turns in one lane. Hats and percussion lie over them. */
const BEAT_LANES: BeatKind[][] = [['kick'], ['tops'], ['percussion', 'fill']];

const dealt = (loops: Loop[], lanes: number): Loop[][] =>
  Array.from({ length: lanes }, (_, lane) => loops.filter((_loop, index) => index % lanes === lane));

function beatLanes(beats: Loop[]): Loop[][] {
  const namesSayNothing = beats.every((loop) => beatKindOf(loop) === 'percussion');
  if (namesSayNothing) return dealt(beats, BEAT_LANES.length);
  return BEAT_LANES.map((kinds) =>
    kinds.flatMap((kind) => beats.filter((loop) => beatKindOf(loop) === kind)),
  );
}

/** A track's best loops on pads. Beats get up to three lanes, leads two, and basses, vocals and fx one each. */
export function jamOf(track: Track): Jam {
  const loops = bestLoopsOf(track);
  const ofPart = (part: PartType) => loops.filter(({ partType }) => partType === part);
  const beats = beatLanes(ofPart('beat'));
  const lanes = [...beats, ofPart('bass'), ...dealt(ofPart('lead'), 2), ofPart('vocal'), ofPart('fx')];
  const pads = lanes
    .filter((held) => held.length > 0)
    .flatMap((held, lane) => held.map(({ id }) => ({ loopId: id, lane })));
  const first = [beats.flat(), ofPart('bass'), [...ofPart('lead'), ...ofPart('vocal')]].flatMap(
    (suited) => suited[0]?.id ?? [],
  );
  return {
    fields: { bpm: playableBpm(track.bpm), pads, loopOrder: pads.map(({ loopId }) => loopId) },
    firstLoopIds: first.length > 0 ? first : [loops[0].id],
  };
}
