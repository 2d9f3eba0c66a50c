import { makeMutable } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { LANE_COUNT } from '@/config/limits';
import { BEATS_PER_BAR } from '@/services/core/time/musicalTime';
import { launchStore } from '../runtime/launchState';
import { services } from '../runtime/services';
import { playheadBar } from '../transport/liveValues';
import { padStatesOf, type PadState } from './padStates';

/** Finer than the eye can tell on so small a ring, and coarse enough that most frames draw none. */
const RING_STEPS = 32;

interface LivePads {
  states: Record<string, PadState>;
  /** The lane in which each sounding loop is heard, which a clip's may not share with its pad. */
  lanes: Record<string, number>;
  takenOver: boolean;
  returning: boolean;
  /** The bar being heard, and the one to which a jump is queued. */
  bar: number;
  jumpBar: number | null;
}

/** What changes on bar lines and taps. What changes faster is in the shared values below. */
export const useLivePads = launchStore<LivePads>(() => ({
  states: {},
  lanes: {},
  takenOver: false,
  returning: false,
  bar: 0,
  jumpBar: null,
}));

export const laneProgress = Array.from({ length: LANE_COUNT }, () => makeMutable(0));
/** Half beats into the bar, or -1 while stopped. Whatever waits for the bar line blinks by it. */
export const halfBeat = makeMutable(-1);

function show(): void {
  const { audio } = services();
  const statuses = laneProgress.map((_, lane) => audio.readLane(lane));
  statuses.forEach(({ progress }, lane) =>
    laneProgress[lane].set(Math.ceil(progress * RING_STEPS) / RING_STEPS),
  );
  const playing = audio.state.transport === 'playing';
  const heardBar = playing ? playheadBar.get() : audio.state.cueBar;
  halfBeat.set(playing ? Math.floor((heardBar % 1) * 2 * BEATS_PER_BAR) : -1);

  const before = useLivePads.getState();
  const states = padStatesOf(statuses);
  const lanes = Object.fromEntries(statuses.flatMap(({ loopId }, lane) => (loopId ? [[loopId, lane]] : [])));
  const now: LivePads = {
    states: shallow(states, before.states) ? before.states : states,
    lanes: shallow(lanes, before.lanes) ? before.lanes : lanes,
    takenOver: statuses.some(({ takenOver }) => takenOver),
    returning: statuses.some(({ queued }) => queued === 'song'),
    bar: Math.floor(heardBar),
    jumpBar: playing ? audio.readQueuedJump() : null,
  };
  if (!shallow(now, before)) useLivePads.setState(now);
}

/** Reads the lanes once a screen frame while the song runs. Gives the function that stops it. */
export function followPads(): () => void {
  const { audio } = services();
  let request: number | null = null;

  function follow(): void {
    request ??= requestAnimationFrame(() => {
      request = null;
      show();
      if (audio.state.transport !== 'stopped') follow();
    });
  }

  show();
  follow();
  const unsubscribe = audio.subscribe(follow);
  return () => {
    unsubscribe();
    if (request !== null) cancelAnimationFrame(request);
  };
}
