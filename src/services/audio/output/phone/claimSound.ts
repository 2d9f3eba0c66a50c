import { AudioManager } from 'react-native-audio-api';
import { onLeaving } from '../../../device/onLeaving';
import { onHeadphonesLost } from './onHeadphonesLost';

/**
 * Asks the system for the sound, which must come before an AudioContext starts, each time.
 * `onLost` is called for a call, an alarm, headphones pulled out, or leaving the app.
 * Rejects when the system refuses, as in a call. Resolves to a function that stops listening.
 */
export async function claimSound(onLost: () => void): Promise<() => void> {
  // In any other category, the iPhone's ringer switch mutes the app.
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
  // On Android this is also what takes the audio focus from other apps. Patch 005 makes the next line tell a refusal.
  AudioManager.observeAudioInterruptions(true);
  await AudioManager.setAudioSessionActivity(true);

  const calls = AudioManager.addSystemEventListener(
    'interruption',
    ({ type }) => type === 'began' && onLost(),
  );
  const listeners = [() => calls.remove(), onHeadphonesLost(onLost), onLeaving(onLost)];
  return () => listeners.forEach((remove) => remove());
}
