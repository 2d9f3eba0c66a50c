import { createHelper } from './createHelper';
import { createPump } from './createPump';
import type { Job, Letter, Links, Role, ToHelper, ToPump } from './messages';
import { collectGarbage, viewEngineMemory, type SharedEngineMemory } from './sharedMemory';

const JOBS = { pump: createPump, helper: createHelper };

/** Runs a role's job on whichever runtime calls this. Gives the function that takes its messages. */
export function startWorker(role: Role, memory: SharedEngineMemory, links: Links): (letter: Letter) => void {
  let job: Job<ToPump | ToHelper> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasQuit = false;

  function quit(): void {
    hasQuit = true;
    job = null;
    clearTimeout(timer);
    collectGarbage();
  }

  /** A throw that leaves a worker's timer aborts the whole app. */
  function guarded(step: () => void): void {
    try {
      step();
    } catch (error) {
      quit();
      links.toMain({ type: 'failed', role, reason: (error as Error).stack ?? String(error) });
    }
  }

  function workAfter(waitMs: number | null): void {
    clearTimeout(timer);
    timer = waitMs === null ? undefined : setTimeout(() => guarded(work), waitMs);
  }

  function work(): void {
    workAfter(job?.work() ?? null);
  }

  function receive(letter: Letter): void {
    if (letter.type === 'quit') return quit();
    if (hasQuit) return;
    // Not sooner, as a new engine wipes the status, where the main runtime first reads how far the last one came.
    job ??= JOBS[role](viewEngineMemory(memory), links);
    if (letter.type === 'collect') collectGarbage();
    else if (letter.type !== 'ping') job.receive(letter);
    if (letter.id !== undefined) links.toMain({ type: 'done', id: letter.id });
    // A worker's timers follow the wall clock, and stall when it is set back. Each ping arms a new one.
    if (timer === undefined || letter.type === 'ping') workAfter(0);
  }

  return (letter) => guarded(() => receive(letter));
}
