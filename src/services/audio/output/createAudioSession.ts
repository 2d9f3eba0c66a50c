import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { Status } from '../../core/engine/protocol';
import type { CreateOutput, OutputEvent } from './AudioOutput';
import type { AudioSession, SessionEvents, SessionState, TakeEnd } from './AudioSession';
import { EngineContents } from './EngineContents';
import { OutputPower } from './OutputPower';
import { Previews } from './Previews';
import { SongRunner } from './SongRunner';

const AT_REST: SessionState = {
  transport: 'stopped',
  run: null,
  take: 'none',
  cueBar: 0,
  previewLoopId: null,
  loadedLoops: 0,
  loadedBytes: 0,
  sharesMainThread: false,
};

export function createAudioSession(createOutput: CreateOutput): AudioSession {
  const store = createStore<SessionState>(() => AT_REST);
  const events = mitt<SessionEvents>();
  const output = createOutput(handle);
  const session = { output, store, events };
  const contents = new EngineContents(session);
  const power = new OutputPower(session, contents);
  const song = new SongRunner(session, contents, power);
  const previews = new Previews(session, contents, power);

  function halt(cause: TakeEnd): void {
    song.halt(cause);
    previews.stop();
  }

  function fillNewEngine(): void {
    // A take cannot follow the song there.
    if (song.isRecording()) halt('interrupted');
    power.onNewEngine();
    const bar = output.status[Status.bar];
    contents.fillNewEngine();
    store.setState({ sharesMainThread: output.sharesMainThread });
    previews.onNewEngine();
    power.stopIfSilent();
    song.carryOn(bar);
  }

  function handle(event: OutputEvent): void {
    switch (event.type) {
      case 'takeFailed':
        return song.halt('storage');
      case 'idle':
        return power.onIdle(event.run);
      case 'interrupted':
        if (!power.isWanted()) return;
        halt('interrupted');
        output.suspend();
        return events.emit('interrupted');
      case 'newEngine':
        return fillNewEngine();
      default:
        song.onEngineEvent(event);
    }
  }

  /** A preview gives way to a song that is starting. */
  function makeRoomForSong(): void {
    if (store.getState().transport !== 'playing') previews.stop();
  }

  return {
    get state() {
      return store.getState();
    },
    get status() {
      return output.status;
    },
    get latencyMs() {
      return output.latencyMs;
    },
    subscribe: store.subscribe,
    on(name, listener) {
      events.on(name, listener);
      return () => events.off(name, listener);
    },
    setScore(score, loops) {
      contents.setScore(score, loops);
      song.updateCue();
    },
    setLiveLayers: (layers) => contents.setLiveLayers(layers),
    setBufferMs: (bufferMs) => output.setBufferMs(bufferMs),
    play() {
      makeRoomForSong();
      return song.play();
    },
    stop: () => song.stop(),
    seek: (bar) => song.seek(bar),
    startPreview: (loop, semitones) => previews.start(loop, semitones),
    stopPreview: () => previews.stop(),
    record(fileUri) {
      makeRoomForSong();
      return song.record(fileUri);
    },
    finishTake: () => song.finishTake(),
    freeMemory() {
      halt('memory');
      contents.spareMemory(true);
    },
  };
}
