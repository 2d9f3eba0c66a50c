import { showNotice } from '@/components/notices';
import { saveNow } from '../remix/saved/autosave';
import { services } from '../runtime/services';

/** Answers what the device does to a playing app: dimming the screen, taking the sound and running out of memory. */
export function startDeviceGuards(): void {
  const { audio, device } = services();

  let awake = false;
  audio.subscribe((event) => {
    if (event.type === 'interrupted') showNotice('The sound was interrupted. Press Play to carry on.');
    if (event.type !== 'state' || awake === (event.state.transport !== 'stopped')) return;
    awake = !awake;
    device.keepAwake(awake);
  });

  device.onLowMemory(() => {
    void saveNow();
    audio.freeMemory();
    showNotice('Memory is low, so playback stopped. Remove some loops, or close other apps.');
  });
}
