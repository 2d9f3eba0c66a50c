import { SAMPLE_RATE } from '@/config/limits';
import type { Command, EngineEvent, EngineMemory } from '../../../core/engine/protocol';
import { NOT_LOADED, PROCESSOR_NAME, scriptUrl } from '../../workers/browser/threads';

/**
 * The hint sizes one callback, which is as long as a slider's move can wait. This keeps that wait under 20 ms at
 * the default buffer size. The browser settles the whole delay itself, and `latencyMs` reports what it chose.
 */
const CALLBACKS_PER_BUFFER = 7;

export interface RunningEngine {
  readonly context: AudioContext;
  readonly bufferMs: number;
  /** Rejects if the engine's scripts could not be loaded. */
  readonly ready: Promise<unknown>;
  send(command: Command): void;
  close(): void;
}

/** The engine in an AudioWorklet, with its planner in a worker beside it. */
export function startEngine(
  memory: EngineMemory,
  bufferMs: number,
  listeners: { onEvent(event: EngineEvent): void; onCrash(): void },
): RunningEngine {
  const context = new AudioContext({
    sampleRate: SAMPLE_RATE,
    latencyHint: bufferMs / CALLBACKS_PER_BUFFER / 1000,
  });
  const planner = new Worker(scriptUrl('planner'));
  const splices = new MessageChannel();
  planner.postMessage(memory.status, [splices.port1]);

  // With no planner, every stretched loop would be silent.
  const plannerRuns = new Promise((resolve, reject) => {
    planner.onmessage = resolve;
    planner.onerror = reject;
  });

  async function connect(): Promise<MessagePort> {
    await Promise.all([plannerRuns, context.audioWorklet.addModule(scriptUrl('engine'))]);
    planner.onerror = listeners.onCrash;
    await context.audioWorklet.addModule(scriptUrl('audio'));
    const node = new AudioWorkletNode(context, PROCESSOR_NAME, {
      numberOfInputs: 0,
      outputChannelCount: [2],
      processorOptions: memory,
    });
    node.port.onmessage = ({ data }) => listeners.onEvent(data);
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
    send(command) {
      whenReady((port) => {
        port.postMessage(command);
        if (command.type !== 'setLiveLayers') planner.postMessage(command);
      });
    },
    close() {
      context.onstatechange = null;
      whenReady((port) => port.close());
      planner.terminate();
      void context.close();
    },
  };
}
