import { v4 as uuid } from 'uuid';
import { BPM } from '@/config/limits';
import type { Loop, PartType, Track } from '../pack/format';
import { PHRASE_BARS } from './addLoop';
import { byStartBar, isFree } from './layout';
import { laneSchema, type Clip, type Remix } from './schema';

interface Role {
  /** The first of these that the track still has plays the role. */
  parts: PartType[];
  /** A letter for every four bars: the role's first loop, its second, or a rest. */
  plan: string;
}

const STEP_BARS = PHRASE_BARS / 2;

// The phrases are intro, build, drop, breakdown and second drop.
const ROLES: Role[] = [
  { parts: ['beat'], plan: '.A AA AA .. AA' },
  { parts: ['beat'], plan: 'AA .. AA .B BB' },
  { parts: ['bass'], plan: '.. AA AA .. BB' },
  { parts: ['lead', 'vocal'], plan: 'AA AA AA BB BB' },
  { parts: ['vocal', 'lead'], plan: '.. .. AA AA BB' },
  { parts: ['fx'], plan: '.. .A .. .A ..' },
];
const STARTER_BARS = 5 * PHRASE_BARS;

interface Cast {
  plan: string;
  first: Loop;
  second: Loop;
}

/** Gives out loops in the artist's order, but one kick first, since every drop needs it, and the rest last. */
function castOf(track: Track): Cast[] {
  const kicks = track.loops.filter((loop) => /kick/i.test(loop.name));
  const others = track.loops.filter((loop) => !kicks.includes(loop));
  const unused = [...kicks.slice(0, 1), ...others, ...kicks.slice(1)];
  const take = (parts: PartType[]) => {
    const index = parts
      .map((part) => unused.findIndex((loop) => loop.partType === part))
      .find((at) => at >= 0);
    return index === undefined ? undefined : unused.splice(index, 1)[0];
  };
  return ROLES.flatMap(({ parts, plan }) => {
    const first = take(parts);
    return first ? { plan, first } : [];
  }).map(({ plan, first }) => ({
    plan,
    first,
    second: (plan.includes('B') && take([first.partType])) || first,
  }));
}

/** Loops of one track agree only when each starts on a multiple of its length, so a long one waits or comes early. */
function clipOver(loop: Loop, fromBar: number, endBar: number): Clip {
  const repeats = Math.max(1, Math.floor((endBar - fromBar) / loop.bars));
  return {
    id: uuid(),
    loopId: loop.id,
    startBar: endBar - repeats * loop.bars,
    repeats,
    loopBars: loop.bars,
  };
}

const clipsFor = ({ plan, first, second }: Cast): Clip[] =>
  Array.from(plan.replaceAll(' ', '').matchAll(/A+|B+/g), ({ 0: run, index }) =>
    clipOver(run[0] === 'A' ? first : second, index * STEP_BARS, (index + run.length) * STEP_BARS),
  );

/** A track that lacks some parts would leave holes. The first lane fills one in the intro, and the last any other. */
function fillSilence(lanes: Clip[][], cast: Cast[]): void {
  for (let startBar = 0; startBar < STARTER_BARS; startBar += STEP_BARS) {
    if (!isFree(lanes.flat(), startBar, startBar + STEP_BARS)) continue;
    const laneIndex = startBar < PHRASE_BARS ? 0 : lanes.length - 1;
    const { first, second } = cast[laneIndex];
    const loop = second.bars < first.bars ? second : first;
    lanes[laneIndex].push(clipOver(loop, startBar, startBar + Math.max(STEP_BARS, loop.bars)));
    lanes[laneIndex].sort(byStartBar);
  }
}

/** Half or double time keeps the feel of a track whose tempo a remix cannot have. */
function playableBpm(bpm: number): number {
  if (bpm < BPM.min) return playableBpm(bpm * 2);
  return bpm > BPM.max ? playableBpm(bpm / 2) : Math.round(bpm);
}

/** A first arrangement of one track, which builds up and breaks down and leaves room for loops of others. */
export function starterOf(track: Track): Pick<Remix, 'bpm' | 'lanes'> {
  const cast = castOf(track);
  const lanes = cast.map(clipsFor);
  fillSilence(lanes, cast);
  return { bpm: playableBpm(track.bpm), lanes: lanes.map((clips) => laneSchema.parse({ clips })) };
}
