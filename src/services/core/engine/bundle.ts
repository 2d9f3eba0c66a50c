// The entry of the one script that runs in an AudioWorklet, in workers and on a phone's Hermes runtimes.
import { createEngine } from './createEngine';
import { createPlanner } from './createPlanner';
import { createTakeRenderer } from './createTakeRenderer';
import { createTakeEncoder } from './takeEncoder';

const exported = { createEngine, createPlanner, createTakeEncoder, createTakeRenderer };

declare global {
  var RemixEngine: typeof exported;
}

globalThis.RemixEngine = exported;
