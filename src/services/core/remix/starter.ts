import { v4 as uuid } from 'uuid';
import type { Loop, PartType, Track } from '../pack/format';
import { bestLoopsOf, playableBpm } from './casting';
import { clipsFromBars, type LoopBar } from './clipsFromBars';
import { beatKindOf, rises, type BeatKind } from './loopKinds';
import { presetMove } from './movePresets';
import { laneSchema, type Remix, type Section } from './schema';
import { FORMS, STEP_BARS, type Form, type Role } from './starterForms';

interface Casting {
  /** The first of these that the track still has plays the role. */
  parts: PartType[];
  /** From 0, for a loop that is made for the role, to 2. */
  misfit(loop: Loop, isSecond: boolean): number;
}

const beatMisfit = (wanted: BeatKind | null) => (loop: Loop) => {
  const kind = loop.partType === 'beat' ? beatKindOf(loop) : null;
  return kind === wanted ? 0 : kind === 'fill' || kind === 'kick' ? 2 : 1;
};
const isBacking = ({ name }: Loop) => /backing|harmon/i.test(name);

const isTune = ({ name }: Loop) => /hook|lead|melod/i.test(name);

const CASTINGS: Record<Role, Casting> = {
  kick: { parts: ['beat'], misfit: beatMisfit('kick') },
  tops: { parts: ['beat'], misfit: beatMisfit('tops') },
  bass: { parts: ['bass', 'beat'], misfit: beatMisfit(null) },
  // A tune is saved for the second half, where it is news.
  lead: {
    parts: ['lead', 'vocal'],
    misfit: (loop, isSecond) => (isBacking(loop) || (isSecond && isTune(loop)) ? 0 : 1),
  },
  hook: { parts: ['vocal', 'lead'], misfit: (loop) => (isBacking(loop) ? 2 : 1) },
};

interface Cast {
  role: Role;
  first: Loop;
  second: Loop;
}

/** Each role gets a loop before any gets its second. Among loops that suit it equally, the pack's order decides. */
function castOf(loops: Loop[]): Cast[] {
  const unused = new Set(loops);
  function take({ parts, misfit }: Casting, first?: Loop): Loop | undefined {
    // A lone bass had better play again than give way to drums.
    const follows = (loop: Loop) => !first || loop.partType === first.partType || misfit(loop, true) === 0;
    const rank = (loop: Loop) => 3 * parts.indexOf(loop.partType) + misfit(loop, first !== undefined);
    const suited = [...unused].filter((loop) => parts.includes(loop.partType) && follows(loop));
    const [best] = suited.sort((a, b) => rank(a) - rank(b));
    unused.delete(best);
    return best;
  }
  return (Object.keys(CASTINGS) as Role[])
    .flatMap((role) => {
      const first = take(CASTINGS[role]);
      return first ? { role, first } : [];
    })
    .map(({ role, first }) => ({
      role,
      first,
      second: (role !== 'kick' && take(CASTINGS[role], first)) || first,
    }));
}

type LaneBars = (LoopBar | null)[];

const barOf = ({ id, bars }: Loop, bar: number): LoopBar => ({
  loopId: id,
  loopBars: bars,
  loopBar: bar % bars,
});

const roleBars = (form: Form, { role, first, second }: Cast): LaneBars =>
  [...form.plans[role].replaceAll(' ', '')].flatMap((letter, step) =>
    Array.from({ length: STEP_BARS }, (_, bar) => {
      const rests = letter === '.' || (bar === STEP_BARS - 1 && letter === letter.toLowerCase());
      return rests ? null : barOf(letter.toUpperCase() === 'A' ? first : second, step * STEP_BARS + bar);
    }),
  );

function fxBars(form: Form, fx: Loop[], songBars: number): LaneBars {
  const bars: LaneBars = Array.from({ length: songBars }, () => null);
  function playOnce(loop: Loop, startBar: number): void {
    for (let bar = 0; bar < loop.bars; bar++)
      if (startBar + bar in bars) bars[startBar + bar] = barOf(loop, bar);
  }
  const [riser, impact] = [fx.find(rises), fx.find((loop) => !rises(loop))];
  if (impact) for (const bar of form.impacts) playOnce(impact, bar);
  if (riser) for (const bar of form.risesTo) playOnce(riser, bar - riser.bars);
  return bars;
}

function sectionsOf({ sections }: Form): Section[] {
  let endBar = 0;
  return sections.map(([name, bars, plays = 1]) => ({
    id: uuid(),
    name,
    startBar: (endBar += bars) - bars,
    plays,
  }));
}

/** A whole song from one track, in a form that suits its tempo. It leaves room for loops of other tracks. */
export function starterOf(track: Track): Pick<Remix, 'bpm' | 'lanes' | 'sections' | 'moves'> {
  const bpm = playableBpm(track.bpm);
  const form = FORMS.find(({ upToBpm }) => bpm <= upToBpm)!;
  const songBars = form.sections.reduce((sum, [, bars]) => sum + bars, 0);
  const loops = bestLoopsOf(track);
  const cast = castOf(loops);
  const fx = loops.filter(({ partType }) => partType === 'fx');
  const parts = cast.map((each) => roleBars(form, each));
  const lanes = fx.length > 0 ? [...parts, fxBars(form, fx, songBars)] : parts;

  // A track that lacks some parts would leave holes, which the last part that it has fills.
  const filler = Math.max(0, parts.length - 1);
  for (let bar = 0; bar < songBars; bar++) {
    if (parts.every((bars) => !bars[bar])) lanes[filler][bar] ??= barOf(cast.at(-1)?.first ?? fx[0], bar);
  }
  return {
    bpm,
    lanes: lanes.map((bars) => laneSchema.parse({ clips: clipsFromBars(bars) })),
    sections: sectionsOf(form),
    moves: form.moves.map((move) => presetMove(...move)),
  };
}
