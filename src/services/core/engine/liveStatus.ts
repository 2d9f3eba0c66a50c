// The status slots for pads and jumps: how the engine writes them, and how a screen reads them.
import { LANE_COUNT } from '@/config/limits';
import { QUEUED, Status, type Score } from './protocol';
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
