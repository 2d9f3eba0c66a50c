import { ROLES, type Role } from '../../workers/phone/messages';
import type { Threads } from './startThreads';

// Patience is counted in checks and not in time, so that a busy main runtime never blames the others.
const CHECK_MS = 250;
/** Bluetooth can take a couple of seconds to take the sound over. */
const CHECKS_FOR_CLOCK = 12;
const CHECKS_FOR_ANSWER = 20;

function everyCheck(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  return () => clearInterval(timer);
}

/** Pings the workers, which also re-arms their timers, and fails one that has stopped answering. */
export function watchWorkers(threads: Threads): () => void {
  const unanswered: Record<Role, number> = { pump: 0, helper: 0 };
  return everyCheck(() => {
    for (const role of ROLES) {
      if (++unanswered[role] > CHECKS_FOR_ANSWER) threads.fail(role, 'It stopped answering.');
      else void threads.ask(role, { type: 'ping' }).then(() => (unanswered[role] = 0));
    }
  });
}

/** The library says nothing when an output dies, as after a failed switch to Bluetooth. Its clock just stops. */
export function watchClock(clock: { readonly currentTime: number }, onStopped: () => void): () => void {
  let lastTime = clock.currentTime;
  let stillChecks = 0;
  return everyCheck(() => {
    const time = clock.currentTime;
    stillChecks = time === lastTime ? stillChecks + 1 : 0;
    lastTime = time;
    if (stillChecks === CHECKS_FOR_CLOCK) onStopped();
  });
}
