import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { readQueuedJump } from '../../core/engine/liveStatus';
import { Status } from '../../core/engine/protocol';
import { EMPTY_SCORE, startBarOf } from '../../core/engine/score';
import type { CreateOutput, OutputEvent } from './AudioOutput';
import type { AudioSession, SessionEvents, SessionState, TakeEnd } from './AudioSession';
import { EngineContents } from './EngineContents';
import { LivePlay } from './LivePlay';
import { OutputPower } from './OutputPower';
import { Previews } from './Previews';
import { renderSong } from './renderSong';
import { SongRunner } from './SongRunner';

const AT_REST: SessionState = {
  transport: 'stopped',
  run: null,
  take: 'none',
  cueBar: 0,
  jammed: false,
  previewLoopId: null,
  isLoading: false,
  loading: null,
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
  const live = new LivePlay(session, contents);
  const song = new SongRunner(session, contents, power, live);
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
    const padLoopIds = live.soundingLoopIds();
    contents.fillNewEngine();
    store.setState({ sharesMainThread: output.sharesMainThread });
    previews.onNewEngine();
    power.stopIfSilent();
    song.carryOn(bar, padLoopIds);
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

  function play(): Promise<void> {
    makeRoomForSong();
    return song.play();
  }

  const isPlaying = () => store.getState().transport === 'playing';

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
    get startBar() {
      return startBarOf(contents.score ?? EMPTY_SCORE, store.getState().cueBar);
    },
    get takeFrames() {
      return song.takeFrames();
    },
    get playedBars() {
      return live.playedBars;
    },
    readLane: (lane) => live.readLane(lane),
    readQueuedJump: () => (isPlaying() ? readQueuedJump(output.status) : null),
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
    warmUp: () => output.warmUp?.(),
    play,
    stop: () => song.stop(),
    seek: (bar) => song.seek(bar),
    tapPad(loopId) {
      if (!live.hasPad(loopId)) return;
      if (store.getState().transport === 'stopped') void play();
      live.tapPad(loopId);
    },
    backToSong: () => live.backToSong(),
    jumpTo: (bar) => song.jumpTo(bar),
    forgetJam: () => live.forgetJam(),
    startPreview: (loop, semitones) => previews.start(loop, semitones),
    stopPreview: () => previews.stop(),
    record(fileUri, onBar) {
      makeRoomForSong();
      return song.record(fileUri, onBar);
    },
    finishTake: () => song.finishTake(),
    render(job) {
      song.stop();
      previews.stop();
      return renderSong(output, contents, job);
    },
    freeMemory() {
      halt('memory');
      contents.spareMemory(true);
    },
  };
}
