// Runs in the AudioWorklet, after the engine's bundle.
import type {} from '../../../core/engine/bundle';
import type { EngineMemory } from '../../../core/engine/protocol';
import { PROCESSOR_NAME } from './threads';

// The compiler's DOM types leave out the worklet's own globals.
declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(
  name: string,
  processor: new (options: AudioWorkletNodeOptions) => AudioWorkletProcessor,
): void;

class EngineProcessor extends AudioWorkletProcessor {
  private readonly engine;

  constructor({ processorOptions }: AudioWorkletNodeOptions) {
    super();
    this.engine = RemixEngine.createEngine(processorOptions as EngineMemory, (event) =>
      this.port.postMessage(event),
    );
    this.port.onmessage = ({ data, ports: [planner] }) => {
      if (planner) planner.onmessage = (splices) => this.engine.send(splices.data);
      else this.engine.send(data);
    };
  }

  process(_inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    this.engine.render(outputs[0][0], outputs[0][1]);
    return true;
  }
}

registerProcessor(PROCESSOR_NAME, EngineProcessor);
