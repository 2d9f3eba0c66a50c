import { createEngine } from './createEngine';
import { createPlanner } from './createPlanner';
import {
  STATUS_LENGTH,
  TAKE_RING_FRAMES,
  type Command,
  type Engine,
  type EngineEvent,
  type EngineMemory,
} from './protocol';

export interface OfflineHost extends Pick<Engine, 'render'> {
  memory: EngineMemory;
  send(command: Command): void;
  /** Does a little of the planning that `render` would do first. False when none is left. */
  plan(): boolean;
}

export const createMemory = (): EngineMemory => ({
  status: new Float64Array(STATUS_LENGTH),
  takeRing: new Int16Array(TAKE_RING_FRAMES * 2),
});

/** An engine and its planner on one thread. With no clock to keep up with, every plan is made before it is needed. */
export function createOfflineHost(emit: (event: EngineEvent) => void): OfflineHost {
  const memory = createMemory();
  const engine = createEngine(memory, emit);
  const planner = createPlanner(memory.status, (message) => engine.send(message));
  return {
    memory,
    send(command) {
      engine.send(command);
      planner.send(command);
    },
    plan: () => planner.work(),
    render(left, right) {
      while (planner.work());
      engine.render(left, right);
    },
  };
}
