import { CUTOFF_HZ } from '@/config/limits';
import type { EffectLayer } from '@/services/core/engine/protocol';
import type { Effects, EffectType } from '@/services/core/remix/schema';
import type { Tilt } from './tilt';

// Full tilt stops short of the filters' ends, so that it never silences the song.
const LOW_FILTER_CLOSED_HZ = 150;
const HIGH_FILTER_CLOSED_HZ = 6000;

// Apart, so that a hand trembling at the edge does not make the Looper chatter.
const LOOPER_ENGAGES = 0.7;
const LOOPER_LETS_GO = 0.6;

const sweep = (openHz: number, closedHz: number, value: number) =>
  openHz * (closedHz / openHz) ** Math.max(0, value);

/** What a tilt does to each effect that has an axis. `before` is what the last tilt did. */
export function tiltLayer(tilt: Tilt, effects: Effects, before: EffectLayer): EffectLayer {
  function driven<Params>(type: EffectType, paramsAt: (value: number) => Params): Params | undefined {
    const axis = effects[type].motionAxis;
    return axis === 'none' ? undefined : paramsAt(tilt[axis]);
  }
  return {
    lowFilter: driven('lowFilter', (value) => ({
      cutoffHz: sweep(CUTOFF_HZ.max, LOW_FILTER_CLOSED_HZ, value),
    })),
    highFilter: driven('highFilter', (value) => ({
      cutoffHz: sweep(CUTOFF_HZ.min, HIGH_FILTER_CLOSED_HZ, value),
    })),
    delay: driven('delay', (value) => ({ wet: Math.max(0, value) })),
    looper: driven('looper', (value) => ({
      engaged: before.looper?.engaged ? Math.abs(value) >= LOOPER_LETS_GO : Math.abs(value) > LOOPER_ENGAGES,
    })),
  };
}
