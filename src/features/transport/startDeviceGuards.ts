import { showNotice } from '@/components/notices';
import { saveNow } from '../remix/saved/autosave';
import { services } from '../runtime/services';

/** Answers what the device does to a playing app: dimming the screen, taking the sound and running out of memory. */
export function startDeviceGuards(): void {
  const { audio, device } = services();

  let playing = false;
  audio.subscribe((event) => {
    if (event.type === 'interrupted') showNotice('The sound was interrupted. Press Play to carry on.');
    if (event.type !== 'state' || playing === (event.state.transport !== 'stopped')) return;
    playing = !playing;
    device.keepAwake(playing);
  });

  device.onLowMemory(() => {
    const problem = playing ? 'Memory is low, so playback stopped.' : 'Memory is low.';
    void saveNow();
    audio.freeMemory();
    showNotice(`${problem} Remove some loops, or close other apps.`);
  });
}
