import type { Device } from './Device';

export const MEMORY_POLL_MS = 5000;
/** The app's share of the device's memory at which it counts as low, and under which the warning is armed again. */
const LOW_SHARE = 0.3;
const RECOVERED_SHARE = 0.25;

/** Android sends no memory warning, so this makes one: once each time that the app outgrows its share. */
export function pollMemory(readMemory: Device['readMemory'], onLow: () => void): () => void {
  let warned = false;
  const timer = setInterval(async () => {
    const memory = await readMemory();
    if (!memory) return;
    const share = memory.usedBytes / memory.totalBytes;
    if (share < RECOVERED_SHARE) warned = false;
    if (share < LOW_SHARE || warned) return;
    warned = true;
    onLow();
  }, MEMORY_POLL_MS);
  return () => clearInterval(timer);
}
