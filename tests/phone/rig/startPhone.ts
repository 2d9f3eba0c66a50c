// The app's sound on the audio library's real C++ engine. Time passes only while a test listens.
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { setFlagsFromString } from 'node:v8';
import { compileFunction, runInNewContext } from 'node:vm';
import { createClock } from '@sinonjs/fake-timers';
import { SAMPLE_RATE } from '@/config/limits';
import { framesToMs, msToFrames } from '@/services/core/time/musicalTime';
import { readPack } from '../../../packs/readPack';
import { Disk, fileSystemOn } from '../../fakes/Disk';
import { Listeners } from '../../fakes/Listeners';
import { Runtimes } from '../../fakes/Runtimes';
import type * as App from './appEntry';
import { ADDON_FILE } from './buildAddon';
import { appFile, type Build } from './bundleApp';
import { createWorkletsProxy } from './nativeWorklets';

const require = createRequire(import.meta.url);
const addon = require(ADDON_FILE);
// Every runtime gets `gc`, as Hermes's have.
setFlagsFromString('--expose-gc');
globalThis.gc = runInNewContext('gc');

export const PULL_FRAMES = 256;
/** Node's own loop gets a turn after this many pulls, to settle promises and free what was collected. */
const PULLS_PER_TURN = 16;

/** How Android behaves: see stubs/oboe/Oboe.h. Even at its quickest, a stream is starting until it is pulled. */
const QUICKEST = { startMs: 0, burstFrames: 128, opens: true, starts: true };

function setDevice(changes: Partial<typeof QUICKEST> = {}): void {
  const { startMs, burstFrames, opens, starts } = { ...QUICKEST, ...changes };
  addon.setDevice(msToFrames(startMs), burstFrames, opens, starts);
}

export interface Stereo {
  left: Float32Array;
  right: Float32Array;
}

function reactNative(appState: Listeners, installWorklets: () => void) {
  const doNothing = async () => {};
  const modules = {
    WorkletsModule: { installTurboModule: installWorklets, start: doNothing },
    AudioAPIModule: new Proxy({}, { get: () => doNothing }),
  };
  return {
    AppState: { addEventListener: appState.add },
    Platform: { OS: 'ios' },
    TurboModuleRegistry: { get: (name: string) => modules[name] },
  };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

export async function startPhone(packDir: string, kind: Build = 'release') {
  setDevice();
  const pack = await readPack(packDir);
  const { source } = await import(pathToFileURL(resolve('dist/phone/workerScript.js')).href);
  const [runtimes, disk, appState] = [new Runtimes(), new Disk(), new Listeners()];
  const proxy = createWorkletsProxy(runtimes, source, kind === 'development');
  const setProxy = (__workletsModuleProxy?: object) => Object.assign(globalThis, { __workletsModuleProxy });

  const modules = {
    'react-native': reactNative(appState, () => setProxy(proxy)),
    'expo-file-system': fileSystemOn(disk),
    'expo-sharing': {},
    'react-native-device-info': {},
    'expo-asset': {
      Asset: { fromModule: (localUri: string) => ({ downloadAsync: async () => ({ localUri }) }) },
    },
    '#phone/pack': {
      assets: new Proxy({}, { get: (_, asset: string) => pathToFileURL(resolve(packDir, asset)).href }),
    },
  };
  const module = { exports: {} as typeof App };
  setProxy(undefined);
  // The main runtime's timers, which unlike a worker's do not follow the wall clock.
  const clock = createClock();
  const { setTimeout, clearTimeout, setInterval, clearInterval } = clock;
  const scope = {
    module,
    require: (name: string) => modules[name],
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
  };
  compileFunction(readFileSync(appFile(kind), 'utf8'), Object.keys(scope))(...Object.values(scope));

  /** What the speaker plays in the next `seconds`. `beforePull` is told how many frames have passed. */
  async function listen(seconds: number, { mainIsBusy = false, beforePull = (_frame: number) => {} } = {}) {
    const frames = Math.ceil((seconds * SAMPLE_RATE) / PULL_FRAMES) * PULL_FRAMES;
    const heard: Stereo = { left: new Float32Array(frames), right: new Float32Array(frames) };
    for (let frame = 0; frame < frames; frame += PULL_FRAMES) {
      if (frame % (PULL_FRAMES * PULLS_PER_TURN) === 0 && !mainIsBusy) await setImmediate();
      beforePull(frame);
      addon.pull(
        heard.left.subarray(frame, frame + PULL_FRAMES),
        heard.right.subarray(frame, frame + PULL_FRAMES),
      );
      runtimes.advance(framesToMs(PULL_FRAMES), { mainIsBusy });
      if (!mainIsBusy) clock.tick(framesToMs(PULL_FRAMES));
    }
    return heard;
  }

  /** Lets time pass until something that the library's threads are doing has happened. */
  async function listenUntil(hasHappened: () => boolean): Promise<void> {
    while (!hasHappened()) await listen(0.05);
  }

  async function leaveApp(): Promise<void> {
    appState.emit('change', 'background');
    await listenUntil(() => addon.runningContexts() === 0);
  }

  /** What the process holds outside the JavaScript heap, and in it, once all garbage is gone. */
  async function heldBytes(): Promise<number> {
    // A buffer goes in steps: its view, then the object that owned it, each freed on a later turn.
    for (let round = 0; round < 5; round++) {
      gc();
      await setImmediate();
      // Any call into the addon frees the references that C++ has dropped.
      addon.runningContexts();
    }
    return addon.allocatedBytes() + process.memoryUsage().heapUsed;
  }

  return {
    app: module.exports,
    loops: pack.tracks.flatMap((track) => track.loops),
    ...{ pack, runtimes, disk, listen, listenUntil, leaveApp, heldBytes },
    setDevice,
    /** Headphones go in, or Bluetooth takes over. */
    changeOutput: (): void => addon.changeOutput(),
    unguardedCallbacks: (): number => addon.unguardedCallbacks(),
    /** What the system charges the process for, garbage included. */
    residentBytes: process.memoryUsage.rss,
    threadCount: () => readdirSync('/proc/self/task').length,
    runningContexts: (): number => addon.runningContexts(),
    async switchOff() {
      await leaveApp();
      runtimes.clear();
      disk.erase();
    },
  };
}
