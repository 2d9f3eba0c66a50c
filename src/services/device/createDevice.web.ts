import { createScreenLock } from './createScreenLock';
import type { Device } from './Device';

function onLeaving(listener: () => void): () => void {
  const listening = new AbortController();
  document.addEventListener('visibilitychange', () => document.hidden && listener(), listening);
  // A page that is reloaded or replaced is hidden only as it ends, too late for a write to finish.
  window.addEventListener('beforeunload', () => void listener(), listening);
  return () => listening.abort();
}

/** Browsers have no haptics to speak of, and keep quiet about memory. */
export function createDevice(): Device {
  const lockScreen = createScreenLock();
  let wanted = false;
  // A hidden tab loses its lock, though its music plays on.
  document.addEventListener('visibilitychange', () => wanted && !document.hidden && lockScreen(true));
  return {
    keepAwake(awake) {
      wanted = awake;
      lockScreen(awake);
    },
    haptic() {},
    readMemory: async () => null,
    onLowMemory: () => () => {},
    onLeaving,
  };
}
