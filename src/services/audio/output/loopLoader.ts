import type { Loop } from '../../pack/format';
import type { AudioOutput } from './AudioOutput';

interface Listeners {
  onChange(loadedLoops: number): void;
  onDamaged(loop: Loop, error: Error): void;
}

export interface LoopLoader {
  /** Frees every other loop at once, and resolves when each of these has loaded or failed. */
  hold(loops: readonly Loop[]): Promise<void>;
  has(loopId: string): boolean;
  /** A loop that failed is not tried again, nor reported again, until this is called. */
  forgetFailures(): void;
  /** For a new engine, which holds nothing. */
  forgetLoaded(): void;
}

/** Keeps exactly the wanted loops in the engine. It decodes one at a time, since decoding needs floats. */
export function createLoopLoader(output: AudioOutput, { onChange, onDamaged }: Listeners): LoopLoader {
  const loaded = new Set<string>();
  const failed = new Set<string>();
  let wanted: readonly Loop[] = [];
  let loading = Promise.resolve();

  function freeUnwanted(): void {
    for (const loopId of loaded) {
      if (wanted.some((loop) => loop.id === loopId)) continue;
      loaded.delete(loopId);
      output.unloadLoop(loopId);
    }
    onChange(loaded.size);
  }

  const nextMissing = () => wanted.find(({ id }) => !loaded.has(id) && !failed.has(id));

  async function loadMissing(): Promise<void> {
    for (let loop = nextMissing(); loop; loop = nextMissing()) {
      try {
        await output.loadLoop(loop);
        loaded.add(loop.id);
      } catch (error) {
        failed.add(loop.id);
        onDamaged(loop, error as Error);
      }
      freeUnwanted();
    }
  }

  return {
    hold(loops) {
      wanted = loops;
      freeUnwanted();
      return (loading = loading.then(loadMissing));
    },
    has: (loopId) => loaded.has(loopId),
    forgetFailures: () => failed.clear(),
    forgetLoaded: () => loaded.clear(),
  };
}
