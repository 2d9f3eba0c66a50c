import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'playback';

/** Keeps the screen awake or lets it sleep. Requests run in turn, so a quick Play and Stop leaves no lock behind. */
export function createScreenLock(): (awake: boolean) => void {
  let requests = Promise.resolve();
  return (awake) => {
    requests = requests
      .then(() => (awake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)))
      // A device that saves its battery may refuse. The music plays on.
      .catch(() => {});
  };
}
