// The only code that the worklets Babel plugin carries to other runtimes. The rest arrives as one script.
import { scheduleOnRN, scheduleOnRuntime, type WorkletRuntime } from 'react-native-worklets';
import type { Letter, Role, ToMain } from '../../workers/phone/messages';
import type { SharedEngineMemory } from '../../workers/phone/sharedMemory';

/** Where a worker's letters go: to its own runtime, or to a function on the main one. */
export type Port = { runtime: WorkletRuntime } | { receive: (letter: Letter) => void };

/** Works from any runtime, so the workers talk to each other while the main one is busy. */
export function post(port: Port, letter: Letter): void {
  'worklet';
  if ('receive' in port) return scheduleOnRN(port.receive, letter);
  // Written in place, because a worklet that came from another runtime cannot be sent on.
  scheduleOnRuntime(port.runtime, () => {
    'worklet';
    globalThis.receiveLetter?.(letter);
  });
}

export interface WorkerSetup {
  role: Role;
  memory: SharedEngineMemory;
  peer: Port;
  onMessage: (message: ToMain) => void;
}

/** Starts a worker on the calling runtime, which has the worker script. */
export function connectWorker({ role, memory, peer, onMessage }: WorkerSetup): (letter: Letter) => void {
  'worklet';
  return globalThis.startPhoneWorker(role, memory, {
    toMain: (message) => scheduleOnRN(onMessage, message),
    toPeer: (letter) => post(peer, letter),
  });
}

/** The first thing that a new runtime runs. */
export function bootWorker(setup: WorkerSetup, bytecode: ArrayBuffer, source: string): void {
  'worklet';
  try {
    try {
      (globalThis as unknown as { evalBytecode(bytecode: ArrayBuffer): void }).evalBytecode(bytecode);
    } catch {
      // Hermes refuses bytecode of any other version. The source costs about twice as much to run.
      (0, eval)(source);
    }
    globalThis.receiveLetter = connectWorker(setup);
  } catch (error) {
    scheduleOnRN(setup.onMessage, { type: 'failed', role: setup.role, reason: String(error) });
  }
}
