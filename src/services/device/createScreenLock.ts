import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { takeTurns } from '../takeTurns';

const TAG = 'playback';

/** Keeps the screen awake or lets it sleep. Requests run in turn, so a quick Play and Stop leaves no lock behind. */
export function createScreenLock(): (awake: boolean) => void {
  const inTurn = takeTurns();
  // A device that saves its battery may refuse. The music plays on.
  return (awake) =>
    void inTurn(() => (awake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG))).catch(() => {});
}
