import { DEFAULT_BUFFER_MS } from '@/config/limits';
import { STATUS_LENGTH, type LoopAudio } from '../../core/engine/protocol';
import type { CreateOutput } from './AudioOutput';
import { decodeLoop } from './browser/decodeLoop';
import { openRendering } from './browser/openRendering';
import { openTakeFile, type TakeFile } from './browser/openTakeFile';
import { startEngine, type RunningEngine } from './browser/startEngine';

/** Suspending drops what is still on its way out, which would cut the closing fade. */
const DRAIN_MS = 400;

const USUAL_LATENCY_MS = 40;

/** Firefox, which alone has no base latency, is never asked for its output's: the answer can lock its audio thread. */
const latencyMsOf = (context: AudioContext): number =>
  context.baseLatency > 0 ? (context.baseLatency + (context.outputLatency ?? 0)) * 1000 : USUAL_LATENCY_MS;

export const createOutput: CreateOutput = (onEvent) => {
  if (!isSecureContext) {
    throw new Error(
      'Browsers play this kind of sound only on a page opened over HTTPS. Open the app’s https:// address.',
    );
  }
  const status = new Float64Array(STATUS_LENGTH);
  /** Loops that were decoded before the first tap wait here. The engine is given them, and not copies. */
  const waiting = new Map<string, LoopAudio>();
  const loopBytes = new Map<string, number>();
  let bufferMs = DEFAULT_BUFFER_MS;
  let engine: RunningEngine | null = null;
  let take: TakeFile | null = null;
  let wanted = false;
  let resumed = false;
  let restTimer: ReturnType<typeof setTimeout> | undefined;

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

  /** The engine is made when it is first needed, and again for a new buffer size. */
  function ensureEngine(): RunningEngine {
    if (engine && (wanted || engine.bufferMs === bufferMs)) return engine;
    discardEngine();
    const started = (engine = startEngine(status, bufferMs, {
      onEvent,
      onCrash: handleLoss,
    }));
    started.context.onstatechange = () => {
      if (resumed && started.context.state !== 'running') handleLoss();
    };
    onEvent({ type: 'newEngine' });
    return started;
  }

  return {
    status,
    sharesMainThread: false,
    get latencyMs() {
      return engine ? latencyMsOf(engine.context) : 0;
    },

    warmUp() {
      // Before the page's first tap, browsers refuse sound with a warning.
      if (engine || !navigator.userActivation?.hasBeenActive) return;
      const warmed = ensureEngine();
      warmed.ready.catch(() => engine === warmed && discardEngine());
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

    async loadLoop(loop, watch) {
      const receiver = engine;
      const audio = waiting.get(loop.id) ?? (await decodeLoop(loop, watch));
      loopBytes.set(loop.id, audio.pcm.byteLength);
      // The session asks again for a loop that was on its way when a new engine came.
      if (!engine || engine !== receiver) return void waiting.set(loop.id, audio);
      waiting.delete(loop.id);
      engine.send({ type: 'loadLoop', loop: audio }, [audio.pcm.buffer]);
    },

    unloadLoop(loopId) {
      engine?.send({ type: 'unloadLoop', loopId });
      waiting.delete(loopId);
      loopBytes.delete(loopId);
    },

    heldBytes: () => [...loopBytes.values()].reduce((sum, bytes) => sum + bytes, 0),

    send(command) {
      const takePort =
        command.type === 'startTake' &&
        take?.connect(({ message }) => onEvent({ type: 'takeFailed', message }));
      engine?.send(command, takePort ? [takePort] : []);
    },

    openRendering,

    async openTake(fileUri) {
      take = await openTakeFile(fileUri);
    },

    async closeTake(frames) {
      const closing = take?.close(frames);
      take = null;
      await closing;
    },
  };
};
