import * as Haptics from 'expo-haptics';
import { AppState, Platform } from 'react-native';
import { getTotalMemory, getUsedMemory } from 'react-native-device-info';
import { createScreenLock } from './createScreenLock';
import type { Device } from './Device';
import { onLeaving } from './onLeaving';
import { pollMemory } from './pollMemory';

// Android's view haptics need no permission to vibrate, and follow the user's setting for touch feedback.
const HAPTICS =
  Platform.OS === 'android'
    ? {
        snap: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
        pad: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key),
        record: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press),
      }
    : {
        snap: () => Haptics.selectionAsync(),
        pad: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
        record: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
      };

async function readMemory(): ReturnType<Device['readMemory']> {
  // When the system will not tell, iOS rejects and Android answers -1.
  const [usedBytes, totalBytes] = await Promise.all([getUsedMemory(), getTotalMemory()]).catch(() => [
    -1, -1,
  ]);
  return usedBytes > 0 && totalBytes > 0 ? { usedBytes, totalBytes } : null;
}

function onLowMemory(listener: () => void): () => void {
  if (Platform.OS === 'android') return pollMemory(readMemory, listener);
  const subscription = AppState.addEventListener('memoryWarning', listener);
  return () => subscription.remove();
}

export const createDevice = (): Device => ({
  keepAwake: createScreenLock(),
  // A tap that the phone cannot give is not missed.
  haptic: (kind) => void HAPTICS[kind]().catch(() => {}),
  readMemory,
  onLowMemory,
  onLeaving,
});
