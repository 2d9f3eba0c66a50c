import { counted } from '@/config/counted';
import { colors } from '@/config/theme';
import type { BarRange } from '@/services/core/engine/protocol';
import type { PartType } from '@/services/core/pack/format';
import type { PlacedClip } from '@/services/core/remix/clipRules';
import { clipEndBar, type Block } from '@/services/core/remix/extent';
import type { Clip, Lane, Move, Remix, Section } from '@/services/core/remix/schema';
import type { SectionBlock } from '@/services/core/remix/sectionRules';
import { catalogue } from '../catalogue/catalogue';
import { PARTS } from '../catalogue/parts';

/** Undefined while the clip's loop is missing from the pack. */
export const entryOf = (clip: Clip) => catalogue().entries.get(clip.loopId);

export const clipName = (clip: Clip): string => entryOf(clip)?.loop.name ?? clip.loopId;

export function clipColor(clip: Clip): string {
  const partType = entryOf(clip)?.loop.partType;
  return partType ? PARTS[partType].color : colors.muted;
}

/** The part that fills most of a lane, which gives the lane its colour and, until it has one, its name. */
export function partTypeOf({ clips }: Lane): PartType | null {
  const bars = new Map<PartType, number>();
  for (const clip of clips) {
    const partType = entryOf(clip)?.loop.partType;
    if (partType) bars.set(partType, (bars.get(partType) ?? 0) + clip.bars);
  }
  return [...bars].sort(([, a], [, b]) => b - a).at(0)?.[0] ?? null;
}

export function partOf(lane: Lane) {
  const partType = partTypeOf(lane);
  return partType && PARTS[partType];
}

/** As "Beat", "Beat 2" or "Lane 7". */
export function defaultLaneName({ lanes }: Remix, laneIndex: number): string {
  const part = partOf(lanes[laneIndex]);
  if (!part) return `Lane ${laneIndex + 1}`;
  const above = lanes.slice(0, laneIndex).filter((lane) => partOf(lane) === part).length;
  return above === 0 ? part.label : `${part.label} ${above + 1}`;
}

export const laneName = (remix: Remix, laneIndex: number): string =>
  remix.lanes[laneIndex].name.trim() || defaultLaneName(remix, laneIndex);

export const barCount = (bars: number): string => counted(bars, 'bar');

/** As the screen counts them, from 1. */
export const barsInWords = ({ startBar, endBar }: BarRange, to = ' to '): string =>
  endBar === startBar + 1 ? `bar ${endBar}` : `bars ${startBar + 1}${to}${endBar}`;

export const rangeOf = (block: Block): BarRange => ({ startBar: block.startBar, endBar: clipEndBar(block) });

/** All that the eye gets from a clip, for screen readers. */
export function describeClip({ clip, laneIndex }: PlacedClip): string {
  const source = entryOf(clip)?.track.title ?? 'missing from the pack';
  return `${clipName(clip)}, ${source}, lane ${laneIndex + 1}, ${barsInWords(rangeOf(clip))}`;
}

export const moveName = (move: Move): string => move.name.trim() || 'Move';
export const describeMove = (move: Move): string => `${moveName(move)}, move, ${barsInWords(rangeOf(move))}`;

export const sectionName = (section: Section): string => section.name.trim() || 'Section';

export const describeSection = (section: SectionBlock): string =>
  `${sectionName(section)}, section, ${barsInWords(section)}${section.plays > 1 ? `, plays ${section.plays} times` : ''}`;
