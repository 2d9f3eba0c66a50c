// The phone that the app runs on in these tests. setup.ts puts its parts in place of the native modules.
import { setImmediate } from 'node:timers/promises';
import { framesToMs, msToFrames } from '@/services/core/time/musicalTime';
import { Disk } from '../fakes/Disk';
import { Listeners } from '../fakes/Listeners';
import { Runtimes } from '../fakes/Runtimes';
import { PULL_FRAMES, SoundSystem } from './fakes/SoundSystem';

/** The main runtime gets a turn after this many blocks, about a tenth of a second. */
const BLOCKS_PER_TURN = 20;

const factorySettings = () => ({
  /** AsyncStorage's contents. */
  storage: new Map<string, string>(),
  storageFails: false,
  /** Entries by service. */
  keychain: new Map<string, { username: string; password: string }>(),
  hasMotionSensor: true,
  headphonesIn: false,
  memory: { usedBytes: 300e6, totalBytes: 4e9 },
  /** Files offered to the system's share sheet. */
  sharedUris: [] as string[],
  /** Each tap that the finger was given, by the system's name for it. */
  haptics: [] as string[],
});

const runningApp = () => ({
  sound: new SoundSystem(),
  /** AppState's `change` and `memoryWarning`, and the sensor's `motion`. */
  events: new Listeners(),
  appState: 'active',
  /** The screen stays awake while any is held. */
  awakeTags: new Set<string>(),
});

export const phone = {
  ...factorySettings(),
  ...runningApp(),
  disk: new Disk(),
  runtimes: new Runtimes(),

  /** Lets one block of time pass. */
  pull(): Float32Array | undefined {
    const block = phone.sound.pull();
    phone.runtimes.advance(framesToMs(PULL_FRAMES));
    return block;
  },

  /** Lets sound play far faster than real time, and gives the left channel as the speaker got it. */
  async listen(seconds: number): Promise<Float32Array> {
    const blocks = Math.ceil(msToFrames(seconds * 1000) / PULL_FRAMES);
    const heard = new Float32Array(blocks * PULL_FRAMES);
    for (let block = 0; block < blocks; block++) {
      if (block % BLOCKS_PER_TURN === 0) await setImmediate();
      heard.set(phone.pull() ?? [], block * PULL_FRAMES);
    }
    return heard;
  },

  /** A call or an alarm takes the sound, until `hangUp`. */
  ring(): void {
    phone.sound.inCall = true;
    for (const context of phone.sound.running) context.dead = true;
    if (phone.sound.observesInterruptions) phone.sound.events.emit('interruption', { type: 'began' });
  },

  hangUp(): void {
    phone.sound.inCall = false;
    if (phone.sound.observesInterruptions) phone.sound.events.emit('interruption', { type: 'ended' });
  },

  /** Wired or Bluetooth. Only iOS tells the app. */
  setHeadphones(connected: boolean): void {
    phone.headphonesIn = connected;
    const reason = connected ? 'NewDeviceAvailable' : 'OldDeviceUnavailable';
    if (process.env.EXPO_OS === 'ios') phone.sound.events.emit('routeChange', { reason });
  },

  setAppState(state: 'active' | 'inactive' | 'background'): void {
    phone.appState = state;
    phone.events.emit('change', state);
  },

  /** Gives listeners one measurement, shaped as expo-sensors' DeviceMotion gives it. */
  move: (measurement: object): void => phone.events.emit('motion', measurement),

  /** What is left when the app's process has ended. */
  endProcess(): void {
    Object.assign(phone, runningApp());
    phone.runtimes.clear();
  },

  erase(): void {
    Object.assign(phone, factorySettings());
    phone.runtimes.refused.clear();
    phone.disk.erase();
  },
};
