import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';

/** Keeps the screen awake or lets it sleep. Requests run in turn, so a quick Play and Stop leaves no lock behind. */
export function createScreenLock(tag = 'playback'): (awake: boolean) => void {
  const serially = pLimit(1);
  // A device that saves its battery may refuse. The music plays on.
  return (awake) =>
    void serially(() => (awake ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag))).catch(() => {});
}
