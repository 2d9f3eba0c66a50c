import { SAMPLE_RATE } from '@/config/limits';
import { NOT_LOADED } from '@/config/notLoaded';
import type { Command, EngineEvent } from '../../../core/engine/protocol';
import { workerUrl } from '../../../device/remoteWorker.web';
import { PROCESSOR_NAME, type ToPage } from '../../workers/browser/threads';

/**
 * The hint sizes one callback, which is as long as a slider's move can wait. This keeps that wait under 20 ms at
 * the default buffer size. The browser settles the whole delay itself, and `latencyMs` reports what it chose.
 */
const CALLBACKS_PER_BUFFER = 7;

/** The planner hears of loops from the audio thread, which holds them, and effects are nothing to it. */
const NOT_FOR_PLANNER: Command['type'][] = ['loadLoop', 'unloadLoop', 'setLiveLayers'];

export interface RunningEngine {
  readonly context: AudioContext;
  readonly bufferMs: number;
  /** Rejects if the engine's scripts could not be loaded. */
  readonly ready: Promise<unknown>;
  send(command: Command, handedOver?: Transferable[]): void;
  close(): void;
}

/** The engine in an AudioWorklet, with its planner in a worker beside it. Its reports keep `status` fresh. */
export function startEngine(
  status: Float64Array,
  bufferMs: number,
  listeners: { onEvent(event: EngineEvent): void; onCrash(): void },
): RunningEngine {
  const context = new AudioContext({
    sampleRate: SAMPLE_RATE,
    latencyHint: bufferMs / CALLBACKS_PER_BUFFER / 1000,
  });
  const planner = new Worker(workerUrl('planner'));
  let closed = false;
  const splices = new MessageChannel();
  planner.postMessage(null, [splices.port1]);

  // With no planner, every stretched loop would be silent.
  const plannerRuns = new Promise((resolve, reject) => {
    planner.onmessage = resolve;
    planner.onerror = reject;
  });

  async function connect(): Promise<MessagePort> {
    await Promise.all([plannerRuns, context.audioWorklet.addModule(workerUrl('engine'))]);
    planner.onerror = listeners.onCrash;
    await context.audioWorklet.addModule(workerUrl('audio'));
    const node = new AudioWorkletNode(context, PROCESSOR_NAME, {
      numberOfInputs: 0,
      outputChannelCount: [2],
    });
    node.port.onmessage = ({ data }: MessageEvent<ToPage>) => {
      if (closed || 'freed' in data) return;
      status.set(data.status);
      if (data.event) listeners.onEvent(data.event);
    };
    node.onprocessorerror = listeners.onCrash;
    node.port.postMessage(null, [splices.port2]);
    node.connect(context.destination);
    return node.port;
  }

  const ready = connect().catch((cause) => {
    throw new Error(NOT_LOADED, { cause });
  });
  // Whoever needs sound awaits `ready` and hears of a failure there.
  const whenReady = (use: (port: MessagePort) => void) => void ready.then(use, () => {});

  return {
    context,
    bufferMs,
    ready,
    send(command, handedOver = []) {
      whenReady((port) => {
        port.postMessage(command, handedOver);
        if (!NOT_FOR_PLANNER.includes(command.type)) planner.postMessage(command);
      });
    },
    close() {
      closed = true;
      context.onstatechange = null;
      whenReady((port) => port.close());
      planner.terminate();
      void context.close();
    },
  };
}
