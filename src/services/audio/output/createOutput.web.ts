import { DEFAULT_BUFFER_MS } from '@/config/limits';
import {
  STATUS_LENGTH,
  TAKE_RING_FRAMES,
  type EngineEvent,
  type EngineMemory,
  type LoopAudio,
} from '../../core/engine/protocol';
import type { CreateOutput } from './AudioOutput';
import { decodeLoop } from './browser/decodeLoop';
import { createLoopMemory } from './browser/loopMemory';
import { openTakeFile, type TakeFile } from './browser/openTakeFile';
import { startEngine, type RunningEngine } from './browser/startEngine';

/** Suspending drops what is still on its way out, which would cut the closing fade. */
const DRAIN_MS = 400;

function createSharedMemory(): EngineMemory {
  if (!isSecureContext) {
    throw new Error(
      'Browsers play this kind of sound only on a page opened over HTTPS. Open the app’s https:// address.',
    );
  }
  if (!crossOriginIsolated) {
    throw new Error(
      'This page may not share sound between threads. Open it in its own tab, in an up-to-date browser.',
    );
  }
  return {
    status: new Float64Array(new SharedArrayBuffer(STATUS_LENGTH * Float64Array.BYTES_PER_ELEMENT)),
    takeRing: new Int16Array(new SharedArrayBuffer(TAKE_RING_FRAMES * 2 * Int16Array.BYTES_PER_ELEMENT)),
  };
}

const channelsOf = ({ left, right }: LoopAudio) => (left === right ? [left] : [left, right]);

export const createOutput: CreateOutput = (onEvent) => {
  const memory = createSharedMemory();
  const loopMemory = createLoopMemory();
  // Kept here, so that loops are decoded before the first tap, and only once however many engines come.
  const loops = new Map<string, LoopAudio>();
  let bufferMs = DEFAULT_BUFFER_MS;
  let engine: RunningEngine | null = null;
  let take: TakeFile | null = null;
  let wanted = false;
  let resumed = false;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function handleEngineEvent(event: EngineEvent): void {
    if (event.type === 'takeStarted') {
      take?.follow().catch((error: Error) => onEvent({ type: 'takeFailed', message: error.message }));
    }
    onEvent(event);
  }

  function discardEngine(): void {
    engine?.close();
    engine = null;
    resumed = false;
  }

  /** An engine that was cut off in mid-sound would begin the next run with a click, so it goes too. */
  function handleLoss(): void {
    onEvent({ type: 'interrupted' });
    discardEngine();
  }

  /** The engine is made inside the first tap that needs it, as browsers ask, and again for a new buffer size. */
  function ensureEngine(): RunningEngine {
    if (engine && (wanted || engine.bufferMs === bufferMs)) return engine;
    discardEngine();
    const started = (engine = startEngine(memory, bufferMs, {
      onEvent: handleEngineEvent,
      onCrash: handleLoss,
    }));
    started.context.onstatechange = () => {
      if (resumed && started.context.state !== 'running') handleLoss();
    };
    onEvent({ type: 'newEngine' });
    return started;
  }

  return {
    status: memory.status,
    sharesMainThread: false,
    get latencyMs() {
      return engine ? (engine.context.baseLatency + (engine.context.outputLatency ?? 0)) * 1000 : 0;
    },

    async resume() {
      // Without this, Safari lets the ringer switch mute the app.
      if ('audioSession' in navigator) (navigator.audioSession as { type: string }).type = 'playback';
      const { context, ready } = ensureEngine();
      clearTimeout(restTimer);
      wanted = true;
      try {
        await Promise.all([context.resume(), ready]);
        resumed = wanted;
      } catch (error) {
        discardEngine();
        throw error;
      }
    },

    suspend() {
      wanted = resumed = false;
      clearTimeout(restTimer);
      restTimer = setTimeout(() => engine?.context.suspend(), DRAIN_MS);
    },

    setBufferMs(next) {
      bufferMs = next;
    },

    async loadLoop(loop) {
      const audio = loops.get(loop.id) ?? (await decodeLoop(loop, loopMemory));
      engine?.send({ type: 'loadLoop', loop: audio });
      loops.set(loop.id, audio);
    },

    unloadLoop(loopId) {
      engine?.send({ type: 'unloadLoop', loopId });
      const loop = loops.get(loopId);
      if (loop) channelsOf(loop).forEach(loopMemory.release);
      loops.delete(loopId);
    },

    heldBytes: () =>
      [...loops.values()].flatMap(channelsOf).reduce((sum, channel) => sum + channel.byteLength, 0),

    send: (command) => engine?.send(command),

    async openTake(fileUri) {
      take = await openTakeFile(fileUri, memory);
    },

    async closeTake(frames) {
      const closing = take?.close(frames);
      take = null;
      await closing;
    },
  };
};
