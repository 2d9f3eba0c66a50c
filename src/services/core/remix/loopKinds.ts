// A part says little of a stem: a beat may be a whole kit or one shaker. Names say more.
import type { Loop } from '../pack/format';

const KINDS = {
  fill: /build|fill|\broll\b/i,
  tops: /hat|tops?\b|ride|shaker/i,
  kick: /kick|drum|beat|break|kit/i,
  snare: /snare|clap|rim/i,
  percussion: /perc|conga|bongo|tom/i,
  riser: /rise|sweep|swell|lift/i,
  impact: /impact|crash|hit|boom/i,
};

/** A name of several kinds has the first. */
const BEAT_KINDS = ['fill', 'tops', 'kick'] as const;

export type BeatKind = (typeof BEAT_KINDS)[number] | 'percussion';

export const beatKindOf = ({ name }: Pick<Loop, 'name'>): BeatKind =>
  BEAT_KINDS.find((kind) => KINDS[kind].test(name)) ?? 'percussion';

export const isAlike = (a: Loop, b: Loop): boolean =>
  Object.values(KINDS).some((kind) => kind.test(a.name) && kind.test(b.name));
