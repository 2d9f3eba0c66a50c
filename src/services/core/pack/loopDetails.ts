import type { LoopShape } from '../engine/protocol';
import type { Loop, PartType } from './format';

export const WAVEFORM_PEAKS_PER_BAR = 32;

const LEVELS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const TOP_LEVEL = LEVELS.length - 1;

/** One character for each level from 0 to 1. */
export const packLevels = (levels: readonly number[]): string =>
  levels.map((level) => LEVELS[Math.round(level * TOP_LEVEL)]).join('');

const levelsIn = (packed: string): number[] =>
  packed.split('').map((level) => LEVELS.indexOf(level) / TOP_LEVEL);

export const waveformOf = (loop: Pick<Loop, 'waveform'>): number[] => levelsIn(loop.waveform);

/** Bar by bar, how strongly each of the twelve notes sounds, from C upward. Empty if the pack does not say. */
export const notesOf = (loop: Pick<Loop, 'notes'>): number[] => levelsIn(loop.notes ?? '');

/** Frames in base 36, with spaces between. */
export const packOnsets = (frames: readonly number[]): string =>
  frames.map((frame) => frame.toString(36)).join(' ');

export const isPercussive = (part: PartType): boolean => part === 'beat';

/** What the engine needs to know of a loop besides its samples. */
export const shapeOf = (loop: Loop): LoopShape => ({
  id: loop.id,
  bars: loop.bars,
  percussive: isPercussive(loop.partType),
  onsets: loop.onsets === '' ? [] : loop.onsets.split(' ').map((frame) => parseInt(frame, 36)),
});
