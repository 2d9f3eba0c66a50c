import type { EffectLayer } from '@/services/core/engine/protocol';
import type { Effects, EffectType } from '@/services/core/remix/schema';
import { BENDS } from '../effects/bends';
import type { Tilt } from './tilt';

// Apart, so that a hand trembling at the edge does not make the Looper chatter.
const LOOPER_ENGAGES = 0.7;
const LOOPER_LETS_GO = 0.6;

/** What a tilt does to each effect that has an axis. `before` is what the last tilt did. */
export function tiltLayer(tilt: Tilt, effects: Effects, before: EffectLayer): EffectLayer {
  function amountOf(type: EffectType): number {
    const axis = effects[type].motionAxis;
    return axis === 'none' ? 0 : tilt[axis];
  }
  const lean = Math.abs(amountOf('looper'));
  const engaged = before.looper?.engaged ? lean >= LOOPER_LETS_GO : lean > LOOPER_ENGAGES;
  return {
    lowFilter: BENDS.lowFilter(amountOf('lowFilter')),
    highFilter: BENDS.highFilter(amountOf('highFilter')),
    delay: BENDS.delay(amountOf('delay')),
    looper: engaged ? { enabled: true, engaged } : undefined,
  };
}
