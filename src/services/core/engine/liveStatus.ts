// The status slots for pads, jumps and effects: how the engine writes them, and how a screen reads them.
import { LANE_COUNT } from '@/config/limits';
import { CURVE_SHAPES, CURVE_TARGETS } from './curves';
import { createEffectsOff } from './effectLayers';
import { QUEUED, Status, type EffectParams, type Score } from './protocol';
import { padIndexOf } from './score';
import type { Sequencer } from './Sequencer';

export interface LaneStatus {
  /** What it plays, from a pad or a clip. */
  loopId: string | null;
  /** From 0 to 1 through that loop. */
  progress: number;
  /** What the next bar line brings: a pad's loop, silence, or the song's clips again. */
  queued: { loopId: string } | 'stop' | 'song' | null;
  takenOver: boolean;
}

export const SILENT_LANE: LaneStatus = { loopId: null, progress: 0, queued: null, takenOver: false };

export function writeLaunches({ launcher, score, queuedJump }: Sequencer, status: Float64Array): void {
  for (let lane = 0; lane < LANE_COUNT; lane++) {
    const { loopId, queued, takenOver } = launcher.slots[lane];
    status[Status.firstLanePad + lane] = padIndexOf(score, loopId) + 1;
    status[Status.firstLaneQueue + lane] =
      typeof queued === 'string' ? QUEUED[queued] : padIndexOf(score, queued && queued.loopId) + 1;
    status[Status.firstLaneTakenOver + lane] = takenOver ? 1 : 0;
  }
  status[Status.queuedJump] = queuedJump === null ? 0 : queuedJump + 1;
}

export function readLane(status: Float64Array, { pads }: Score, lane: number): LaneStatus {
  const queue = status[Status.firstLaneQueue + lane];
  const queuedPad = pads[queue - 1] ? { loopId: pads[queue - 1].loopId } : null;
  return {
    loopId: pads[status[Status.firstLanePad + lane] - 1]?.loopId ?? null,
    progress: status[Status.firstLaneProgress + lane],
    queued: queue === QUEUED.stop ? 'stop' : queue === QUEUED.song ? 'song' : queuedPad,
    takenOver: status[Status.firstLaneTakenOver + lane] === 1,
  };
}

export const readQueuedJump = (status: Float64Array): number | null =>
  status[Status.queuedJump] > 0 ? status[Status.queuedJump] - 1 : null;

const SETTINGS = CURVE_TARGETS.map((target) => ({
  path: target.split('.') as [keyof EffectParams, string?],
  isSwitch: CURVE_SHAPES[target] === 'switch',
}));

/** What the four layers make of the effects. Null while the song is not playing. */
export function readHeardEffects(status: Float64Array): EffectParams | null {
  if (status[Status.playing] !== 1) return null;
  const heard = createEffectsOff();
  SETTINGS.forEach(({ path: [effect, name], isSwitch }, index) => {
    const value = status[Status.firstEffect + index];
    if (name) Object.assign(heard[effect], { [name]: isSwitch ? value === 1 : value });
  });
  return heard;
}
