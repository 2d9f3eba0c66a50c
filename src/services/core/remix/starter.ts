import { v4 as uuid } from 'uuid';
import { BPM } from '@/config/limits';
import type { Loop, PartType, Track } from '../pack/format';
import { PHRASE_BARS } from './addLoop';
import { byStartBar } from './extent';
import { isFree } from './layout';
import { laneSchema, type Clip, type Remix } from './schema';

interface Role {
  /** The first of these that the track still has plays the role. */
  parts: PartType[];
  /** A letter for every four bars: the role's first loop, its second, or a rest. */
  plan: string;
  /** A part says too little of stems: a beat may be a whole kit or one shaker. Names say more. */
  prefers?: RegExp;
  avoids?: RegExp;
}

const STEP_BARS = PHRASE_BARS / 2;

const BACKING = /backing|harmon/i;
/** What leads into a section does not bear repeating through it. */
const FILL = /build|fill|\broll\b/i;
const KICK_OR_FILL = new RegExp(`kick|${FILL.source}`, 'i');

// The phrases are intro, build, drop, breakdown and second drop.
const ROLES: Role[] = [
  { parts: ['beat'], plan: '.A AA AA .. AA', prefers: /kick|drum|beat/i, avoids: FILL },
  { parts: ['beat'], plan: 'AA BB AA .B AA', prefers: /hat|tops|ride|shaker/i, avoids: KICK_OR_FILL },
  { parts: ['bass', 'beat'], plan: '.. AA AA .. BB', avoids: KICK_OR_FILL },
  { parts: ['lead', 'vocal'], plan: 'AA AA AA BB BB', prefers: BACKING },
  { parts: ['vocal', 'lead'], plan: '.. .. AA AA BB', avoids: BACKING },
  { parts: ['fx'], plan: '.. .A .. .A ..' },
];
const STARTER_BARS = 5 * PHRASE_BARS;

interface Cast {
  plan: string;
  first: Loop;
  second: Loop;
}

/** The lower, the better a loop suits a role. Its part counts for more than its name. */
function misfit({ parts, prefers, avoids }: Role, { partType, name }: Loop): number {
  const nameMisfit = avoids?.test(name) ? 2 : prefers?.test(name) ? 0 : 1;
  return 3 * parts.indexOf(partType) + nameMisfit;
}

/** Each role gets a loop before any gets its second. Among loops that suit it equally, the artist's order decides. */
function castOf(track: Track): Cast[] {
  const unused = new Set(track.loops);
  function take(role: Role, first?: Loop): Loop | undefined {
    // A lone bass had better play again than give way to drums.
    const follows = (loop: Loop) =>
      !first || loop.partType === first.partType || role.prefers?.test(loop.name);
    const suited = [...unused].filter((loop) => role.parts.includes(loop.partType) && follows(loop));
    const [best] = suited.sort((a, b) => misfit(role, a) - misfit(role, b));
    unused.delete(best);
    return best;
  }
  return ROLES.flatMap((role) => {
    const first = take(role);
    return first ? { role, first } : [];
  }).map(({ role, first }) => ({
    plan: role.plan,
    first,
    second: (role.plan.includes('B') && take(role, first)) || first,
  }));
}

/** Loops of one track agree only when each starts on a multiple of its length, so a long one waits or comes early. */
function clipOver(loop: Loop, fromBar: number, endBar: number): Clip {
  const repeats = Math.max(1, Math.floor((endBar - fromBar) / loop.bars));
  return {
    id: uuid(),
    loopId: loop.id,
    startBar: endBar - repeats * loop.bars,
    bars: repeats * loop.bars,
    offsetBars: 0,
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
