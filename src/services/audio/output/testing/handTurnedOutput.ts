import { pcmOf } from '../../../core/dsp/pcm';
import { createOfflineHost } from '../../../core/engine/createOfflineHost';
import type { AudioOutput, LoadWatch, OutputEvent } from '../AudioOutput';

export const loopNamed = (id: string) => ({ id, name: id, bars: 1, frames: 96_000, sizeBytes: 192_000 });

/** The real engine behind a sound card that a test turns by hand. Events arrive late, as they do from a thread. */
export function createHandTurnedOutput() {
  const pending: OutputEvent[] = [];
  let host = createOfflineHost((event) => pending.push(event));
  let deliver: (event: OutputEvent) => void;

  const device = {
    running: false,
    refusal: null as Error | null,
    damaged: new Set<string>(),
    decoding: Promise.resolve(),
    /** Stands for the network, if there is one. */
    download: async (_loopId: string, _watch: LoadWatch) => {},
    held: new Set<string>(),
    closedTakes: [] as number[],

    /** Renders while the device runs, and gives the left channel. */
    async turn(seconds: number): Promise<Float32Array> {
      const left = new Float32Array(Math.round((seconds * 48_000) / 128) * 128);
      for (let at = 0; at < left.length; at += 128) {
        if (device.running) host.render(left.subarray(at, at + 128), new Float32Array(128));
        if (at % 1024 === 0 || pending.length > 0) await device.settle();
      }
      return left;
    },
    async settle(): Promise<void> {
      for (const event of pending.splice(0)) deliver(event);
      await new Promise(setImmediate);
    },
    emit: (event: OutputEvent) => deliver(event),
    loseEngine(): void {
      device.held.clear();
      pending.length = 0;
      const next = createOfflineHost((event) => pending.push(event));
      next.memory.status.set(host.memory.status);
      host = next;
      deliver({ type: 'newEngine' });
    },
  };

  function create(onEvent): AudioOutput {
    deliver = onEvent;
    return {
      get status() {
        return host.memory.status;
      },
      latencyMs: 0,
      sharesMainThread: false,
      async resume() {
        if (device.refusal) throw device.refusal;
        device.running = true;
      },
      suspend() {
        device.running = false;
      },
      setBufferMs() {},
      async loadLoop({ id, bars, frames }, watch) {
        const receiver = host;
        await device.download(id, watch);
        watch?.onArrived?.();
        await device.decoding;
        if (device.damaged.has(id)) throw new Error('Its file is damaged.');
        const pcm = pcmOf(new Int16Array(frames).fill(8192));
        receiver.send({
          type: 'loadLoop',
          loop: { id, bars, percussive: false, onsets: [], pcm },
        });
        device.held.add(id);
      },
      unloadLoop(loopId) {
        host.send({ type: 'unloadLoop', loopId });
        device.held.delete(loopId);
      },
      heldBytes: () => device.held.size * 192_000,
      send: (command) => host.send(command),
      // As a browser's, it wants its own copies of the loops. Its song is one empty piece.
      async openRendering(_, makeRoom) {
        makeRoom();
        return { next: async () => ({ frames: 0, bars: [], isLast: true }), close: async () => {} };
      },
      async openTake() {},
      async closeTake(frames) {
        device.closedTakes.push(frames);
      },
    };
  }

  return { device, create };
}
