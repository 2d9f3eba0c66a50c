import type { Loop } from '../../../core/pack/format';
import { ROLES } from '../../workers/phone/messages';
import type { SharedLoop } from '../../workers/phone/sharedMemory';
import { release } from './allocate';
import { decodeLoop } from './decodeLoop';
import type { Threads } from './startThreads';

/** A loop that is unloaded while it sounds is read until it has faded. */
const FADE_OUT_MS = 100;

const bytesOf = ({ frames, channels }: SharedLoop) => frames * channels * Int16Array.BYTES_PER_ELEMENT;

/** The one copy of each loop, which both workers read. It is freed as soon as neither does. */
export function holdLoops(currentThreads: () => Threads, isSounding: () => boolean) {
  const held = new Map<string, SharedLoop>();
  let freeing: Promise<unknown> = Promise.resolve();

  async function free(loopId: string, { pcm }: SharedLoop): Promise<void> {
    await Promise.all(ROLES.map((role) => currentThreads().ask(role, { type: 'unloadLoop', loopId })));
    if (isSounding()) await new Promise((resolve) => setTimeout(resolve, FADE_OUT_MS));
    release(pcm);
  }

  function unload(loopId: string): void {
    const loop = held.get(loopId);
    if (!loop) return;
    held.delete(loopId);
    freeing = Promise.all([freeing, free(loopId, loop)]).then(() => {});
  }

  return {
    async load(loop: Loop): Promise<void> {
      // So that swapping loops never holds both the old and the new.
      await freeing;
      const conversion = await decodeLoop(loop);
      // If these threads stop meanwhile, the session loads the loop again for the next.
      const receiver = currentThreads();
      await receiver.ask('helper', { type: 'convert', ...conversion });
      release(conversion.decoded);
      unload(loop.id);
      receiver.tellBoth({ type: 'loadLoop', loop: conversion.loop });
      held.set(loop.id, conversion.loop);
    },
    unload,
    unloadAll: () => [...held.keys()].forEach(unload),
    heldBytes: () => [...held.values()].reduce((sum, loop) => sum + bytesOf(loop), 0),
  };
}
