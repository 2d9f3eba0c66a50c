import { MIN_FREE_BYTES } from '@/config/limits';
import { services } from '../runtime/services';

/** A take ends here, while there is still room for its last frames and for the app's records. */
export const RESERVE_BYTES = 10_000_000;
/** Asking costs a browser a write, so it is not done for every piece of sound. */
const SPACE_CHECK_MS = 1000;

export const NO_SPACE_MESSAGE = `Recording needs ${MIN_FREE_BYTES / 1e6} MB of free storage. Delete some recordings or other files, then try again.`;

/** When the device will not say, the take goes ahead: a write that fails ends it whole too. */
export const lacksRoom = (bytes: number): Promise<boolean> =>
  services()
    .takeFiles.hasRoom(bytes)
    .then(
      (room) => !room,
      () => false,
    );

/** Tells, for as long as a file is being written, whenever only the reserve is left. Gives the function that stops it. */
export function watchRoom(onLow: () => void): () => void {
  const watch = setInterval(async () => {
    if (await lacksRoom(RESERVE_BYTES)) onLow();
  }, SPACE_CHECK_MS);
  return () => clearInterval(watch);
}
