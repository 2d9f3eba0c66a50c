import { CURVE_TARGETS } from '../engine/curves';
import type { Score, ScoreMove } from '../engine/protocol';
import type { Catalogue } from '../pack/catalogue';
import { clipEndBar, loopRegionOf, sectionSpans } from './extent';
import { semitonesFor, soundingKey } from './keyMatching';
import { padsOf } from './pads';
import type { Lane, Move, Remix } from './schema';

export const isAudible = (lane: Lane, remix: Remix): boolean =>
  !lane.muted && (lane.solo || !remix.lanes.some((other) => other.solo));

const scoreMoveOf = (move: Move): ScoreMove => ({
  startBar: move.startBar,
  endBar: clipEndBar(move),
  curves: CURVE_TARGETS.flatMap((target) => {
    const points = move.curves[target];
    return points ? { target, points } : [];
  }),
});

/** All that the engine plays for a remix. A clip or a pad whose loop is missing from the pack is silent. */
export function scoreOf(remix: Remix, catalogue: Catalogue): Score {
  const key = soundingKey(remix, catalogue);
  return {
    bpm: remix.bpm,
    loopRegion: loopRegionOf(remix),
    lanes: remix.lanes.map((lane) => ({
      gain: isAudible(lane, remix) ? lane.volume : 0,
      dry: lane.dry,
      clips: lane.clips.flatMap(({ loopId, startBar, bars, offsetBars }) => {
        const entry = catalogue.entries.get(loopId);
        return entry ? { loopId, startBar, bars, offsetBars, semitones: semitonesFor(entry, key) } : [];
      }),
    })),
    pads: padsOf(remix).flatMap(({ loopId, lane }) => {
      const entry = catalogue.entries.get(loopId);
      if (!entry) return [];
      const { bars: loopBars, partType } = entry.loop;
      return { loopId, lane, loopBars, semitones: semitonesFor(entry, key), once: partType === 'fx' };
    }),
    repeats: sectionSpans(remix)
      .filter(({ plays }) => plays > 1)
      .map(({ startBar, endBar, plays }) => ({ startBar, endBar, plays })),
    moves: remix.moves.map(scoreMoveOf),
    effects: remix.effects,
  };
}

/** In the app the Looper is only ever held, so a document that says `engaged` cannot leave it stuck. */
export const withLooperReleased = (remix: Remix): Remix =>
  remix.effects.looper.engaged
    ? { ...remix, effects: { ...remix.effects, looper: { ...remix.effects.looper, engaged: false } } }
    : remix;
