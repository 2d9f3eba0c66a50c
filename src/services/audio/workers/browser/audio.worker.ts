// Runs in the AudioWorklet, after the engine's bundle.
import type {} from '../../../core/engine/bundle';
import { hostEngine } from './hostEngine';
import { PROCESSOR_NAME } from './threads';

// The compiler's DOM types leave out the worklet's own globals.
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: new () => AudioWorkletProcessor): void;

class EngineProcessor extends AudioWorkletProcessor {
  private host: ReturnType<typeof hostEngine> | null = null;

  constructor() {
    super();
    // The first message brings a port to the planner; the rest are the host's.
    this.port.onmessage = ({ ports: [planner] }) => (this.host = hostEngine(this.port, planner));
  }

  process(_inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    this.host?.render(outputs[0][0], outputs[0][1]);
    return true;
  }
}

registerProcessor(PROCESSOR_NAME, EngineProcessor);
