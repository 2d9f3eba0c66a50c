import { showNotice } from '@/components/notices';
import { saveNow } from '../remix/saved/autosave';
import { onLaunchEnd } from '../runtime/launchState';
import { services } from '../runtime/services';

/** Answers what the device does to a playing app: dimming the screen, taking the sound and running out of memory. */
export function startDeviceGuards(): void {
  const { audio, device } = services();

  const isPlaying = () => audio.state.transport !== 'stopped';

  function answerLowMemory(): void {
    const problem = isPlaying() ? 'Memory is low, so playback stopped.' : 'Memory is low.';
    void saveNow();
    audio.freeMemory();
    showNotice(`${problem} Remove some loops, or close other apps.`);
  }

  onLaunchEnd(
    audio.on('interrupted', () => showNotice('The sound was interrupted. Press Play to carry on.')),
  );
  onLaunchEnd(
    audio.subscribe((_, before) => {
      if (isPlaying() !== (before.transport !== 'stopped')) device.keepAwake(isPlaying());
    }),
  );
  onLaunchEnd(device.onLowMemory(answerLowMemory));
}
