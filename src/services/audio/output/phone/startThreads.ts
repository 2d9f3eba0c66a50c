import { createWorkletRuntime, scheduleOnRuntime } from 'react-native-worklets';
import { bytecode, source } from '#phone/workerScript';
// The same two scripts as modules of the app, for a worker that has to run on the main runtime.
import '../../../core/engine/bundle';
import '../../workers/phone/bundle';
import {
  ROLES,
  type Inbox,
  type Letter,
  type Report,
  type Role,
  type ToBoth,
  type ToMain,
} from '../../workers/phone/messages';
import type { SharedEngineMemory } from '../../workers/phone/sharedMemory';
import { bootWorker, connectWorker, post, type Port } from './ports';

export interface Threads {
  readonly stopped: boolean;
  tell<To extends Role>(role: To, message: Inbox[To]): void;
  tellBoth(message: ToBoth): void;
  /** Resolves once the worker has acted, or the threads have stopped. */
  ask<To extends Role>(role: To, message: Inbox[To]): Promise<void>;
  /** Stops both workers and reports this one as failed. */
  fail(role: Role, reason: string): void;
}

interface Options {
  memory: SharedEngineMemory;
  /** Roles that get no runtime of their own. */
  onMain: ReadonlySet<Role>;
  onReport: (report: Report) => void;
  onFailure: (role: Role, reason: string) => void;
}

/** A new, empty engine with its pump and helper. The two live and stop together. */
export function startThreads({ memory, onMain, onReport, onFailure }: Options): Threads {
  const waiting = new Map<number, () => void>();
  const mainWorkers: Partial<Record<Role, (letter: Letter) => void>> = {};
  let lastId = 0;
  let stopped = false;

  function onMessage(message: ToMain): void {
    if (stopped) return;
    if (message.type === 'failed') return fail(message.role, message.reason);
    if (message.type !== 'done') return onReport(message);
    waiting.get(message.id)?.();
    waiting.delete(message.id);
  }

  function openPort(role: Role): Port {
    const mainPort = { receive: (letter: Letter) => mainWorkers[role]?.(letter) };
    if (onMain.has(role)) return mainPort;
    try {
      return { runtime: createWorkletRuntime({ name: `remix-${role}`, enableNetworking: false }) };
    } catch (error) {
      queueMicrotask(() => fail(role, String(error)));
      return mainPort;
    }
  }

  function send(role: Role, letter: Letter): void {
    if (!stopped) post(ports[role], letter);
  }

  function fail(role: Role, reason: string): void {
    if (stopped) return;
    ROLES.forEach((each) => send(each, { type: 'quit' }));
    stopped = true;
    waiting.forEach((resolve) => resolve());
    onFailure(role, reason);
  }

  const ports = { pump: openPort('pump'), helper: openPort('helper') };
  for (const role of ROLES) {
    const port = ports[role];
    const setup = { role, memory, peer: role === 'pump' ? ports.helper : ports.pump, onMessage };
    if ('runtime' in port) scheduleOnRuntime(port.runtime, bootWorker, setup, bytecode, source);
    else mainWorkers[role] = connectWorker(setup);
  }

  return {
    get stopped() {
      return stopped;
    },
    tell: send,
    tellBoth: (message) => ROLES.forEach((role) => send(role, message)),
    ask: (role, message) =>
      new Promise((resolve) => {
        if (stopped) return resolve();
        waiting.set(++lastId, resolve);
        send(role, { ...message, id: lastId });
      }),
    fail,
  };
}
