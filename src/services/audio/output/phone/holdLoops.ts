import { pcmBytesOf } from '../../../core/dsp/pcm';
import type { Loop } from '../../../core/pack/format';
import { ROLES } from '../../workers/phone/messages';
import type { SharedLoop } from '../../workers/phone/sharedMemory';
import { release } from './allocate';
import { decodeLoop } from './decodeLoop';
import type { Threads } from './startThreads';

/** A loop that is unloaded while it sounds is read until it has faded. */
const FADE_OUT_MS = 100;

export type HeldLoops = ReturnType<typeof holdLoops>;

/** The one copy of each loop, which both workers read. It is freed as soon as nothing does. */
export function holdLoops(currentThreads: () => Threads, isSounding: () => boolean) {
  const inEngine = new Map<string, SharedLoop>();
  const readers = new Map<SharedLoop, number>();
  let freeing: Promise<unknown> = Promise.resolve();

  async function decode(loop: Loop, threads: Threads): Promise<SharedLoop> {
    // So that swapping loops never holds both the old and the new.
    await freeing;
    const conversion = await decodeLoop(loop);
    await threads.ask('helper', { type: 'convert', channels: loop.channels, ...conversion });
    release(conversion.decoded);
    return conversion.loop;
  }

  function addReader(loop: SharedLoop): SharedLoop {
    readers.set(loop, (readers.get(loop) ?? 0) + 1);
    return loop;
  }

  function giveBack(loop: SharedLoop): void {
    const others = readers.get(loop)! - 1;
    if (others > 0) return void readers.set(loop, others);
    readers.delete(loop);
    release(loop.pcm);
  }

  async function takeFromEngine(loopId: string, loop: SharedLoop): Promise<void> {
    await Promise.all(ROLES.map((role) => currentThreads().ask(role, { type: 'unloadLoop', loopId })));
    if (isSounding()) await new Promise((resolve) => setTimeout(resolve, FADE_OUT_MS));
    giveBack(loop);
  }

  function unload(loopId: string): void {
    const loop = inEngine.get(loopId);
    if (!loop) return;
    inEngine.delete(loopId);
    freeing = Promise.all([freeing, takeFromEngine(loopId, loop)]).then(() => {});
  }

  return {
    async load(loop: Loop): Promise<void> {
      // If these threads stop meanwhile, the session loads the loop again for the next.
      const receiver = currentThreads();
      const shared = await decode(loop, receiver);
      unload(loop.id);
      receiver.tellBoth({ type: 'loadLoop', loop: shared });
      inEngine.set(loop.id, addReader(shared));
    },
    unload,
    /** For threads that have stopped, which neither answer nor fade. */
    unloadAll(): void {
      inEngine.forEach(giveBack);
      inEngine.clear();
    },
    /** It stays whole until it is given back, whatever the engine does meanwhile. */
    borrow: async (loop: Loop) => addReader(inEngine.get(loop.id) ?? (await decode(loop, currentThreads()))),
    giveBack,
    heldBytes: () => pcmBytesOf([...inEngine.values()]),
  };
}
