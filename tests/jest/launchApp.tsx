// Runs the real App on the fake phone. Each test begins on a new phone, which it may set up before the launch.
import { clearInterval as clearRealInterval, setInterval as setRealInterval } from 'node:timers';
import { afterEach } from '@jest/globals';
import { cleanup, render, screen } from '@testing-library/react-native';
import { framesToMs } from '@/services/core/time/musicalTime';
import { PULL_FRAMES } from './fakes/SoundSystem';
import { phone } from './phone';

const LAUNCH_TIMEOUT_MS = 60_000;

let endProcess: (() => Promise<void>) | undefined;

/** Notes every timer from now on. Gives the function that cancels them all, as the end of a process does. */
function trackTimers(): () => void {
  const { setTimeout, setInterval } = globalThis;
  const timers = new Set<NodeJS.Timeout>();
  const tracked = (set) =>
    Object.assign((...args: unknown[]) => {
      const timer = set(...args);
      timers.add(timer);
      return timer;
    }, set);
  Object.assign(globalThis, { setTimeout: tracked(setTimeout), setInterval: tracked(setInterval) });
  return () => {
    timers.forEach((timer) => clearTimeout(timer));
    Object.assign(globalThis, { setTimeout, setInterval });
  };
}

/**
 * Launches the app, and waits for its first page. If it is running it is first killed, with no chance to save.
 * Sound then plays by itself, no faster than real time; `phone.listen` skips ahead.
 */
export async function launchApp(): Promise<void> {
  await killApp();
  const cancelTimers = trackTimers();
  const soundCard = setRealInterval(phone.pull, framesToMs(PULL_FRAMES));
  endProcess = async () => {
    clearRealInterval(soundCard);
    await cleanup();
    cancelTimers();
    phone.endProcess();
  };
  // Not imported, so that a test's own fakes are in place first.
  const { App } = jest.requireActual('../../App');
  await render(<App />);
  // The app changes by itself as sound plays and files are written, with no `act` around it.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await screen.findAllByRole('heading', {}, { timeout: LAUNCH_TIMEOUT_MS });
}

export async function killApp(): Promise<void> {
  const end = endProcess;
  endProcess = undefined;
  await end?.();
}

afterEach(async () => {
  await killApp();
  phone.erase();
});
