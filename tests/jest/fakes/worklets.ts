// The stock mock runs every worklet in place, which suits animations. Sound needs runtimes that are really apart.
// tests/phone goes further, and runs the library's own JavaScript.
import type { Runtime, Runtimes } from '../../fakes/Runtimes';

/** Copies a value into a runtime, or into the main one, by the library's rules. */
function carry(value, to: Runtime | null) {
  if (value?.__workletHash && to) {
    const unpacked = { __closure: carry(value.__closure, to), __initData: value.__initData };
    return to.evaluate(value.__initData.code).bind(unpacked);
  }
  if (typeof value !== 'object' || value === null || value.isHostObject) return value;
  if (ArrayBuffer.isView(value) || 'byteLength' in value) return value.slice(0);
  if (Array.isArray(value)) return value.map((item) => carry(item, to));
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, carry(item, to)]));
}

export function workletsOn(runtimes: Runtimes, stockMock) {
  let onWorker = false;

  function asWorker(task: () => void) {
    return () => {
      onWorker = true;
      try {
        task();
      } finally {
        onWorker = false;
      }
    };
  }

  function createWorkletRuntime({ name }: { name: string }) {
    const runtime = runtimes.create(name);
    runtime.global.global = runtime.global;
    runtime.global.setTimeout = (task: () => void, waitMs: number) => {
      runtimes.setTimer(
        runtime,
        waitMs,
        asWorker(() => timer.live && task()),
      );
      const timer = { live: true };
      return timer;
    };
    runtime.global.clearTimeout = (timer?: { live: boolean }) => timer && (timer.live = false);
    return { isHostObject: true, runtime };
  }

  function scheduleOnRuntime({ runtime }: { runtime: Runtime }, worklet, ...args: unknown[]) {
    const [run, ...copies] = carry([worklet, ...args], runtime);
    runtimes.schedule(
      runtime,
      asWorker(() => run(...copies)),
    );
  }

  function scheduleOnRN(run, ...args: unknown[]) {
    if (!onWorker) return stockMock.scheduleOnRN(run, ...args);
    const copies = carry(args, null);
    runtimes.schedule('main', () => run(...copies));
  }

  return { ...stockMock, __esModule: true, createWorkletRuntime, scheduleOnRuntime, scheduleOnRN };
}
