import { TOUCH_TARGET } from '@/config/theme';
import { moveClip, resizeClip } from '@/services/core/remix/clipRules';
import { clipEndBar, repeatsOf } from '@/services/core/remix/extent';
import type { Rule } from '@/services/core/remix/refusal';
import type { Clip } from '@/services/core/remix/schema';

/** A clip as a finger holds it. */
export interface Grip {
  clip: Clip;
  laneIndex: number;
  by: 'body' | 'end';
  /** Where the finger came down, with its fraction. */
  bar: number;
}

/** Where a drag points, before the rules have their say. */
export interface Aim {
  laneIndex: number;
  startBar: number;
  repeats: number;
}

/** How far the end of a clip reaches into it, in points, and past it once it is selected. */
const END_REACH = { mouse: 10, finger: TOUCH_TARGET / 2 };

export function clipAt(clips: readonly Clip[], bar: number): Clip | undefined {
  'worklet';
  return clips.find((clip) => bar >= clip.startBar && bar < clipEndBar(clip));
}

interface Touch {
  laneIndex: number;
  bar: number;
  barWidth: number;
  pointer: keyof typeof END_REACH;
  selectedId: string | null;
}

export function gripAt(
  clips: readonly Clip[],
  { laneIndex, bar, barWidth, pointer, selectedId }: Touch,
): Grip | null {
  'worklet';
  const reachBars = END_REACH[pointer] / barWidth;
  const handled = clips.find(
    (clip) => clip.id === selectedId && bar >= clipEndBar(clip) && bar < clipEndBar(clip) + reachBars,
  );
  const clip = handled ?? clipAt(clips, bar);
  if (!clip) return null;
  // However narrow a clip is, most of it moves it.
  const innerBars = Math.min(reachBars, clip.bars / 4);
  return { clip, laneIndex, bar, by: bar >= clipEndBar(clip) - innerBars ? 'end' : 'body' };
}

export function aimOf(grip: Grip, laneIndex: number, bar: number): Aim {
  'worklet';
  const { startBar, loopBars } = grip.clip;
  const repeats = repeatsOf(grip.clip);
  const movedBars = bar - grip.bar;
  return grip.by === 'body'
    ? { laneIndex, startBar: Math.round(startBar + movedBars), repeats }
    : { laneIndex: grip.laneIndex, startBar, repeats: Math.round(repeats + movedBars / loopBars) };
}

export const ruleFor = ({ clip, by }: Grip, aim: Aim): Rule =>
  by === 'body' ? moveClip(clip.id, aim.laneIndex, aim.startBar) : resizeClip(clip.id, aim.repeats);
