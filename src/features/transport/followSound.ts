import { Status } from '@/services/core/engine/protocol';
import { BEATS_PER_BAR } from '@/services/core/time/musicalTime';
import { previewProgress } from '../catalogue/preview';
import { onLaunchEnd, perLaunch } from '../runtime/launchState';
import { services } from '../runtime/services';
import { createHeardPosition } from './heardPosition';
import { showLanes } from './liveLanes';
import { halfBeat, laneLevels, laneProgress, masterLevel, playheadBar } from './liveValues';

/** Every other frame at 60 a second, which is fast enough for a meter and halves its cost. */
const METER_PAUSE_MS = 25;
const FRAME_MS = 16;

const pace = perLaunch(() => ({ inSteps: false }));

/**
 * Has the screen move only on half beats, until the function that it gives is called. Chromium holds a touch
 * back while a frame has been asked for, so a screen that draws all the time plays its pads a frame late.
 */
export function drawInSteps(): () => void {
  const held = pace();
  held.inSteps = true;
  return () => void (held.inSteps = false);
}

/** Copies the engine's status into the live values and lanes, 60 times a second and only while something sounds. */
export function followSound(): void {
  const { audio } = services();
  let heardPosition = createHeardPosition();
  let following = false;
  let ended = false;
  let meteredMs = 0;

  function heardBarAt(timeMs: number): number {
    const { status, state } = audio;
    if (state.transport !== 'playing') {
      heardPosition = createHeardPosition();
      return state.cueBar;
    }
    if (status[Status.playing] !== 1) return playheadBar.get();
    return heardPosition({ timeMs, bar: status[Status.bar], bpm: status[Status.bpm] }, audio.latencyMs);
  }

  function showLevels(playing: boolean): void {
    const { status } = audio;
    masterLevel.set(playing ? status[Status.masterLevel] : 0);
    laneLevels.forEach((level, lane) => level.set(playing ? status[Status.firstLaneLevel + lane] : 0));
  }

  function show(timeMs: number): void {
    if (ended) return;
    const { status, state } = audio;
    const playing = state.transport === 'playing';
    const bar = heardBarAt(timeMs);
    const lanes = laneProgress.map((_, lane) => audio.readLane(lane));
    showLanes({ lanes, bar: Math.floor(bar), jumpBar: audio.readQueuedJump() });

    const half = playing ? Math.floor((bar % 1) * 2 * BEATS_PER_BAR) : -1;
    const onStep = half !== halfBeat.get() || Math.floor(bar) !== Math.floor(playheadBar.get());
    if (onStep) lanes.forEach(({ progress }, lane) => laneProgress[lane].set(progress));
    halfBeat.set(half);

    const inSteps = pace().inSteps && status[Status.playing] === 1 && state.previewLoopId === null;
    if (!playing || !inSteps || onStep) playheadBar.set(bar);
    if (!playing || (inSteps ? onStep : timeMs - meteredMs >= METER_PAUSE_MS)) {
      meteredMs = timeMs;
      showLevels(playing);
    }
    previewProgress.set(state.previewLoopId === null ? 0 : status[Status.previewProgress]);

    following = state.transport !== 'stopped' || state.previewLoopId !== null;
    if (following && inSteps) setTimeout(() => show(performance.now()), FRAME_MS);
    else if (following) requestAnimationFrame(show);
  }

  function follow(): void {
    if (!following) requestAnimationFrame(show);
    following = true;
  }

  follow();
  onLaunchEnd(audio.subscribe(follow));
  onLaunchEnd(() => (ended = true));
}
