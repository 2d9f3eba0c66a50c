import { CURVE_SHAPES, CURVE_TARGETS } from '../engine/curves';
import { createEffectsOff } from '../engine/effectLayers';
import { Status, type EffectParams } from '../engine/protocol';

const SETTINGS = CURVE_TARGETS.map((target) => ({
  path: target.split('.') as [keyof EffectParams, string?],
  isSwitch: CURVE_SHAPES[target] === 'switch',
}));

/** What the four layers make of the effects. Null while the song is not playing. */
export function readHeardEffects(status: Float64Array): EffectParams | null {
  if (status[Status.playing] !== 1) return null;
  const heard = createEffectsOff();
  SETTINGS.forEach(({ path: [effect, name], isSwitch }, index) => {
    const value = status[Status.firstEffect + index];
    if (name) Object.assign(heard[effect], { [name]: isSwitch ? value === 1 : value });
  });
  return heard;
}
