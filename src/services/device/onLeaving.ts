import { AppState } from 'react-native';

/** Only `background` counts: iOS is `inactive` under Control Centre too, where people set the volume. */
export function onLeaving(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') listener();
  });
  return () => subscription.remove();
}
