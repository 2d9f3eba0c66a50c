// A part says little of a stem: a beat may be a whole kit or one shaker, and an fx a riser or an impact.
import type { Loop } from '../pack/format';
import { waveformOf } from '../pack/loopDetails';

export type BeatKind = 'fill' | 'kick' | 'tops' | 'percussion';

/** The first that fits decides: "Kick Hats" carries a song, and "Drum Tops" lies over one. */
const BEAT_NAMES: [BeatKind, RegExp][] = [
  ['fill', /build|fill|\brolls?\b/i],
  ['kick', /kick|\bk\b/i],
  ['tops', /\b(hi|open|closed)?hats?\b|\b(top|ride)s?\b|shaker/i],
  ['percussion', /snare|clap|perc|conga|bongo|\b(rim|toms?\b)/i],
  ['kick', /drum|beat|break|kit/i],
];

export const beatKindOf = ({ name }: Pick<Loop, 'name'>): BeatKind =>
  BEAT_NAMES.find(([, pattern]) => pattern.test(name))?.[0] ?? 'percussion';

/** Names seldom tell a riser from an impact, but its waveform does. */
export function rises(loop: Loop): boolean {
  const levels = waveformOf(loop);
  return levels.reduce((lean, level, index) => lean + level * (2 * index + 1 - levels.length), 0) > 0;
}

function kindOf(loop: Loop): string {
  if (loop.partType === 'fx') return rises(loop) ? 'riser' : 'impact';
  return loop.partType === 'beat' ? beatKindOf(loop) : loop.partType;
}

/** Tells the loops that can do this one's job in a song. */
export function likeOf(own: Loop): (other: Loop) => boolean {
  const kind = kindOf(own);
  return (other) => kindOf(other) === kind;
}
