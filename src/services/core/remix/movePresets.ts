import { v4 as uuid } from 'uuid';
import { CUTOFF_HZ } from '@/config/limits';
import type { Move } from './schema';

interface MovePreset {
  /** How long it is when it is placed. */
  bars: number;
  /** The end of a section at which it belongs. */
  edge: 'start' | 'end';
  curves: Move['curves'];
}

const MUFFLED_HZ = 400;

// prettier-ignore
export const MOVE_PRESETS = {
  'Sweep up': {
    bars: 4, edge: 'end',
    curves: { 'highFilter.cutoffHz': [[0, CUTOFF_HZ.min], [1, 6000]] },
  },
  Muffle: {
    bars: 4, edge: 'end',
    curves: { 'lowFilter.cutoffHz': [[0, CUTOFF_HZ.max], [0.5, MUFFLED_HZ]] },
  },
  'Open up': {
    bars: 8, edge: 'start',
    curves: { 'lowFilter.cutoffHz': [[0, MUFFLED_HZ], [1, CUTOFF_HZ.max]] },
  },
  'Echo out': {
    bars: 1, edge: 'end',
    curves: { 'delay.timeBeats': [[0, 0.75]], 'delay.feedback': [[0, 0.6]], 'delay.wet': [[0, 0.2], [1, 0.7]] },
  },
  Stutter: {
    bars: 1, edge: 'end',
    curves: { 'looper.lengthBeats': [[0, 0.5], [0.5, 0.25], [0.75, 0.125]] },
  },
  'Fade in': { bars: 4, edge: 'start', curves: { volume: [[0, 0], [0.5, 0.3], [1, 1]] } },
  'Fade out': { bars: 4, edge: 'end', curves: { volume: [[0, 1], [0.5, 0.3], [1, 0]] } },
} satisfies Record<string, MovePreset>;

export type MoveName = keyof typeof MOVE_PRESETS;

export const MOVE_NAMES = Object.keys(MOVE_PRESETS) as MoveName[];

export const presetMove = (name: MoveName, startBar: number, bars = MOVE_PRESETS[name].bars): Move => ({
  id: uuid(),
  name,
  startBar,
  bars,
  curves: MOVE_PRESETS[name].curves,
});
