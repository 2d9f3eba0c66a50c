import type { EffectParams } from '@/services/audio/engine/protocol';
import type { Effects, EffectType } from '@/services/remix/schema';

/** Values that are being played, and so lie over the saved ones without changing them. */
export type EffectLayer = { [Type in EffectType]?: Partial<EffectParams[Type]> };

/** What the engine should play. A finger wins over tilt, and tilt over the remix. */
export function heardEffects(saved: Effects, tilt: EffectLayer, hand: EffectLayer): EffectParams {
  const heard = <Type extends EffectType>(type: Type) => ({ ...saved[type], ...tilt[type], ...hand[type] });
  return {
    // The Looper is only ever held, so a document that says `engaged` cannot leave it stuck.
    looper: { ...heard('looper'), engaged: Boolean(hand.looper?.engaged || tilt.looper?.engaged) },
    highFilter: heard('highFilter'),
    lowFilter: heard('lowFilter'),
    delay: heard('delay'),
  };
}
