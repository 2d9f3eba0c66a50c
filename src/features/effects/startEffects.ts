import { useOpenRemix } from '../remix/openRemix';
import { services } from '../runtime/services';
import { holdLooper, sendEffects } from './liveEffects';

/** Keeps the engine's effects in step with the open remix. */
export function startEffects(): void {
  sendEffects();
  useOpenRemix.subscribe((state, before) => {
    if (state.remix?.effects !== before.remix?.effects) sendEffects();
  });
  // A finger that leaves with the app may never be seen to lift.
  services().device.onLeaving(() => holdLooper(false));
}
