import { makeMutable } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { heardEffects, NO_LAYER } from '@/services/core/engine/effectLayers';
import type { EffectLayer, EffectParams } from '@/services/core/engine/protocol';
import type { EffectType } from '@/services/core/remix/schema';
import { withLooperReleased } from '@/services/core/remix/score';
import { setEffect } from '@/services/core/remix/settingRules';
import { editRemix, useOpenRemix } from '../remix/openRemix';
import { onLaunchEnd, perLaunch } from '../runtime/launchState';
import { services } from '../runtime/services';
import { NO_BEND, type Bend } from './bends';
import { ALL_DIALS, type Dial } from './dials';
import { createLiveLayers } from './liveLayers';

// Playing changes values many times a second. They go straight to the engine and to shared values, past React.
const layers = perLaunch(createLiveLayers);

export const useEffectOn = (type: EffectType): boolean =>
  useOpenRemix((state) => state.remix?.effects[type].enabled ?? false);

/** On in the stored settings, or for as long as tilt or a finger plays it. */
export function useEffectHeard(type: EffectType): boolean {
  const played = useStore(layers().store, ({ tilt, finger }) => Boolean(tilt[type] ?? finger[type]));
  return useEffectOn(type) || played;
}

export const useTilted = ({ effect, param }: Dial): boolean =>
  useStore(layers().store, ({ tilt }) => param in (tilt[effect] ?? {}));

/** True while the Looper repeats, by hand or by tilt. */
export const looperSounding = makeMutable(false);

export function moveDial(dial: Dial, value: number, gesture: object): void {
  const firstMove = !layers().isUnderFinger(dial);
  layers().touchDial(dial, value);
  // Whoever moves a slider means to hear it.
  if (firstMove) editRemix(setEffect(dial.effect, { enabled: true }), gesture);
}

/** Saves where the drag ended, as one undo step. */
export function releaseDial(dial: Dial, value: number, gesture: object): void {
  editRemix(setEffect(dial.effect, { [dial.param]: value }), gesture);
  layers().touchDial(dial, null);
}

export function holdLooper(held: boolean): void {
  if (held !== layers().isLooperHeld()) layers().holdLooper(held);
}

/** Where the XY pad is held. */
export const heldBend = makeMutable(NO_BEND);

export function bendTo(place: Bend): void {
  layers().bendTo(place);
  heldBend.set(place);
}

export const setTiltLayer = (layer: EffectLayer): void => layers().setTilt(layer);

/** Sends the live layers to the engine, and keeps the sliders at what is heard. */
export function startEffects(): void {
  const { audio, device } = services();
  const { store } = layers();
  let shown: EffectParams | undefined;

  function showHeard(): void {
    const { remix } = useOpenRemix.getState();
    if (!remix) return;
    const effects = heardEffects(withLooperReleased(remix).effects, NO_LAYER, store.getState());
    for (const { read, heard } of ALL_DIALS) {
      if (!shown || read(shown) !== read(effects)) heard.set(read(effects));
    }
    looperSounding.set(effects.looper.enabled && effects.looper.engaged);
    shown = effects;
  }

  showHeard();
  store.subscribe((live) => {
    audio.setLiveLayers(live);
    showHeard();
  });
  useOpenRemix.subscribe((state, before) => {
    if (state.remix?.effects !== before.remix?.effects) showHeard();
  });
  // A finger that leaves with the app may never be seen to lift.
  onLaunchEnd(
    device.onLeaving(() => {
      holdLooper(false);
      bendTo(NO_BEND);
    }),
  );
}
