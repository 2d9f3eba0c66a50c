// The entry of the script that follows the engine's bundle on each worklet runtime.
import type { Letter } from './messages';
import { startWorker } from './startWorker';

declare global {
  var startPhoneWorker: typeof startWorker;
  /** Set on a worklet runtime once its worker has started. */
  var receiveLetter: ((letter: Letter) => void) | undefined;
}

globalThis.startPhoneWorker = startWorker;
