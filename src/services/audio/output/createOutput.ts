import { DEFAULT_BUFFER_MS } from '@/config/limits';
import { framesToMs, msToFrames } from '../../core/time/musicalTime';
import { PUMP_BLOCK_FRAMES } from '../workers/phone/createPump';
import type { Report, Role } from '../workers/phone/messages';
import { viewEngineMemory } from '../workers/phone/sharedMemory';
import type { CreateOutput } from './AudioOutput';
import { allocateEngineMemory } from './phone/allocate';
import { createRenderer } from './phone/createRenderer';
import { createSpeaker } from './phone/createSpeaker';
import { holdLoops } from './phone/holdLoops';
import { openTakeFile, type TakeFile } from './phone/openTakeFile';
import { startThreads, type Threads } from './phone/startThreads';

/** Deep enough for the pump to sit out a slow render of the screen. */
const MAIN_THREAD_BUFFER_MS = 341;
/** What the system itself may still hold when the queue has emptied. */
const SYSTEM_BUFFER_MS = 50;

/** The phone's output. docs/developers/phones.md explains its three threads. */
export const createOutput: CreateOutput = (onEvent) => {
  const memory = allocateEngineMemory();
  const onMain = new Set<Role>();
  const loops = holdLoops(
    () => threads,
    () => wantsSound,
  );
  const renderer = createRenderer(runningThreads, loops);
  const speaker = createSpeaker(() => threads, interrupt);
  let bufferMs: number = DEFAULT_BUFFER_MS;
  /** The least that the system's own way of asking for sound allows. The pump measures it. */
  let leastDepthFrames = 0;
  let takeFile: TakeFile | null = null;
  let wantsSound = false;
  let restTimer: ReturnType<typeof setTimeout> | undefined;
  let threads = startThreads({ memory, onMain, onReport, onFailure });
  sendDepth();

  function depthFrames(): number {
    const depthMs = onMain.has('pump') ? MAIN_THREAD_BUFFER_MS : bufferMs;
    return Math.round(msToFrames(depthMs) / PUMP_BLOCK_FRAMES) * PUMP_BLOCK_FRAMES;
  }

  function latencyMs(): number {
    return framesToMs(Math.max(depthFrames(), leastDepthFrames));
  }

  function sendDepth(): void {
    threads.tell('pump', { type: 'setDepth', frames: depthFrames() });
  }

  function onReport(report: Report): void {
    if (report.type === 'takeChunk') void takeFile?.append(report.chunk);
    else if (report.type === 'renderedPiece') renderer.onPiece(report.piece);
    else if (report.type === 'leastDepth') leastDepthFrames = report.frames;
    else onEvent(report.type === 'engineEvent' ? report.event : report);
  }

  function interrupt(): void {
    const wasSounding = wantsSound;
    wantsSound = false;
    void speaker.discard();
    if (wasSounding) onEvent({ type: 'interrupted' });
  }

  function restart(): void {
    loops.unloadAll();
    threads = startThreads({ memory, onMain, onReport, onFailure });
    onEvent({ type: 'newEngine' });
    sendDepth();
  }

  function runningThreads(): Threads {
    if (threads.stopped) restart();
    return threads;
  }

  function onFailure(role: Role, reason: string): void {
    console.warn(`The sound’s ${role} failed: ${reason}`);
    // On the main runtime there is nowhere left to go. To wait for the next Play keeps a bad fault from looping.
    if (onMain.has(role)) return interrupt();
    onMain.add(role);
    void speaker.discard();
    restart();
    if (wantsSound) speaker.start().catch(interrupt);
  }

  return {
    status: viewEngineMemory(memory).status,
    get latencyMs() {
      return latencyMs();
    },
    get sharesMainThread() {
      return onMain.has('pump');
    },

    async resume() {
      clearTimeout(restTimer);
      runningThreads();
      wantsSound = true;
      await speaker.start();
    },
    suspend() {
      wantsSound = false;
      clearTimeout(restTimer);
      restTimer = setTimeout(speaker.stop, latencyMs() + SYSTEM_BUFFER_MS);
    },
    setBufferMs(ms) {
      bufferMs = ms;
      sendDepth();
    },

    loadLoop: loops.load,
    unloadLoop: loops.unload,
    heldBytes: loops.heldBytes,

    send(command) {
      const message = { type: 'command', json: JSON.stringify(command) } as const;
      // Effects move with every screen frame, and are nothing to the planner.
      if (command.type === 'setLiveLayers') threads.tell('pump', message);
      else threads.tellBoth(message);
    },

    openRendering: renderer.open,

    async openTake(fileUri) {
      takeFile = openTakeFile(fileUri, (message) => onEvent({ type: 'takeFailed', message }));
    },
    async closeTake(frames) {
      const closing = takeFile;
      await threads.ask('helper', { type: 'closeTake', frames });
      if (takeFile === closing) takeFile = null;
      await closing?.close();
    },
  };
};
