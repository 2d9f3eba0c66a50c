import { showNotice } from '@/components/notices';
import { launchStore, onLaunchEnd, perLaunch } from './launchState';

const RETRY_MS = 2000;
/** A notice passes, so it comes back for as long as work is unsaved. */
const REMINDER_MS = 30_000;

export const SAVE_FAILED_MESSAGE =
  'Your latest changes could not be saved. Keep the app open and free some storage space: it will go on trying.';

/** How many writes have failed and are being tried again. */
export const useFailingWrites = launchStore<number>(() => 0);

const queues = perLaunch(() => new Map<string, Promise<void>>());

const reminder = perLaunch(() => {
  let timer: ReturnType<typeof setInterval> | undefined;
  onLaunchEnd(() => clearInterval(timer));
  return {
    start() {
      showNotice(SAVE_FAILED_MESSAGE);
      timer = setInterval(() => showNotice(SAVE_FAILED_MESSAGE), REMINDER_MS);
    },
    stop() {
      clearInterval(timer);
      showNotice('Everything is saved again.');
    },
  };
});

function countFailing(step: 1 | -1): void {
  const before = useFailingWrites.getState();
  useFailingWrites.setState(before + step);
  if (before === 0) reminder().start();
  else if (before + step === 0) reminder().stop();
}

async function untilWritten(write: () => Promise<void>): Promise<void> {
  const succeeds = () =>
    write().then(
      () => true,
      () => false,
    );
  if (await succeeds()) return;

  countFailing(1);
  do await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  while (!(await succeeds()));
  countFailing(-1);
}

/**
 * Writes after earlier writes to the same record, and resolves once it has. A failure is shown and tried again.
 * Other records do not wait, so that deleting one can make room.
 */
export function queueWrite(key: string, write: () => Promise<void>): Promise<void> {
  const lastInLine = queues();
  const written: Promise<void> = (lastInLine.get(key) ?? Promise.resolve())
    .then(() => untilWritten(write))
    .then(() => {
      if (lastInLine.get(key) === written) lastInLine.delete(key);
    });
  lastInLine.set(key, written);
  return written;
}

/** Reads a record at a moment when this tab has nothing left to write to it. */
export async function readWhenWritten<Result>(key: string, read: () => Promise<Result>): Promise<Result> {
  await queues().get(key);
  const result = await read();
  return queues().has(key) ? readWhenWritten(key, read) : result;
}
