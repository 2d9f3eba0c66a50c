import { createStore } from 'zustand';
import type { EffectLayer, LiveLayers } from '@/services/core/engine/protocol';
import { NO_BEND, xyLayer, type Bend } from './bends';
import type { Dial } from './dials';

/** What fingers and tilt are doing to the effects. None of it is stored. */
export function createLiveLayers() {
  const store = createStore<LiveLayers>(() => ({ tilt: {}, finger: {} }));
  const underFingers = new Map<Dial, number>();
  let looperHeld = false;
  let bend = NO_BEND;

  function updateFinger(): void {
    const finger: EffectLayer = xyLayer(bend);
    if (looperHeld) finger.looper = { enabled: true, engaged: true };
    for (const [{ effect, param }, value] of underFingers)
      finger[effect] = { ...finger[effect], [param]: value };
    store.setState({ finger });
  }

  return {
    store,
    isUnderFinger: (dial: Dial): boolean => underFingers.has(dial),
    isLooperHeld: (): boolean => looperHeld,
    setTilt: (tilt: EffectLayer): void => store.setState({ tilt }),
    /** With null, the finger has lifted. */
    touchDial(dial: Dial, value: number | null): void {
      if (value === null) underFingers.delete(dial);
      else underFingers.set(dial, value);
      updateFinger();
    },
    bendTo(place: Bend): void {
      bend = place;
      updateFinger();
    },
    holdLooper(held: boolean): void {
      looperHeld = held;
      updateFinger();
    },
  };
}
