import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import { isHeadphonesConnected } from 'react-native-device-info';

const POLL_MS = 200;

/** Android's driver moves to the loudspeaker without a word, so the headphones have to be watched. */
function poll(listener: () => void): () => void {
  let wereConnected = false;
  async function check(): Promise<void> {
    const connected = await isHeadphonesConnected();
    if (wereConnected && !connected) listener();
    wereConnected = connected;
  }
  void check();
  const timer = setInterval(check, POLL_MS);
  return () => clearInterval(timer);
}

/** Wired or Bluetooth. Gives a function that stops listening. */
export function onHeadphonesLost(listener: () => void): () => void {
  if (Platform.OS === 'android') return poll(listener);
  const subscription = AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable') listener();
  });
  return () => subscription.remove();
}
