import { makeMutable } from 'react-native-reanimated';
import { create } from 'zustand';
import type { EffectParams } from '@/services/audio/engine/protocol';
import type { EffectType } from '@/services/remix/schema';
import { setEffect } from '@/services/remix/settingRules';
import { editRemix, useOpenRemix } from '../remix/openRemix';
import { services } from '../runtime/services';
import { ALL_DIALS, type Dial } from './dials';
import { heardEffects, type EffectLayer } from './effectLayers';

// Playing changes values many times a second. They go straight to the engine and to shared values, past React.
const underFingers = new Map<Dial, number>();
let looperHeld = false;
let sent: EffectParams | undefined;

const useTiltLayer = create<EffectLayer>(() => ({}));

export const useTilted = ({ effect, param }: Dial): boolean =>
  useTiltLayer((layer) => param in (layer[effect] ?? {}));

/** True while the Looper repeats, by hand or by tilt. */
export const looperSounding = makeMutable(false);

function handLayer(): EffectLayer {
  const layer: EffectLayer = { looper: { engaged: looperHeld } };
  for (const [{ effect, param }, value] of underFingers) layer[effect] = { ...layer[effect], [param]: value };
  return layer;
}

export function sendEffects(): void {
  const { remix } = useOpenRemix.getState();
  if (!remix) return;
  const effects = heardEffects(remix.effects, useTiltLayer.getState(), handLayer());
  services().audio.setEffects(effects);
  for (const { read, heard } of ALL_DIALS) {
    if (!sent || read(sent) !== read(effects)) heard.set(read(effects));
  }
  looperSounding.set(effects.looper.enabled && effects.looper.engaged);
  sent = effects;
}

/** Whoever plays an effect means to hear it. */
const switchOn = (effect: EffectType, gesture?: object) =>
  editRemix(setEffect(effect, { enabled: true }), gesture);

export function moveDial(dial: Dial, value: number, gesture: object): void {
  const firstMove = !underFingers.has(dial);
  underFingers.set(dial, value);
  sendEffects();
  if (firstMove) switchOn(dial.effect, gesture);
}

/** Saves where the drag ended, as one undo step. */
export function releaseDial(dial: Dial, value: number, gesture: object): void {
  editRemix(setEffect(dial.effect, { [dial.param]: value }), gesture);
  underFingers.delete(dial);
  sendEffects();
}

export function holdLooper(held: boolean): void {
  if (held === looperHeld) return;
  looperHeld = held;
  if (held) switchOn('looper');
  sendEffects();
}

export function setTiltLayer(layer: EffectLayer): void {
  useTiltLayer.setState(layer, true);
  sendEffects();
}
