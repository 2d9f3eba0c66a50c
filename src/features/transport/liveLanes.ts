import { shallow } from 'zustand/shallow';
import type { LaneStatus } from '@/services/core/engine/liveStatus';
import { launchStore } from '../runtime/launchState';

export type LiveLane = Omit<LaneStatus, 'progress'>;

interface LiveLanes {
  lanes: LiveLane[];
  /** The bar being heard, and the one to which a jump is queued. */
  bar: number;
  jumpBar: number | null;
}

/** What changes on bar lines and taps. What changes faster is in `liveValues`. */
export const useLiveLanes = launchStore<LiveLanes>(() => ({ lanes: [], bar: 0, jumpBar: null }));

const isSame = (lane: LiveLane, other?: LiveLane) =>
  lane.loopId === other?.loopId && lane.takenOver === other.takenOver && shallow(lane.queued, other.queued);

export function showLanes(now: LiveLanes): void {
  const before = useLiveLanes.getState();
  const lanes = now.lanes.every((lane, index) => isSame(lane, before.lanes[index]))
    ? before.lanes
    : now.lanes;
  if (!shallow({ ...now, lanes }, before)) useLiveLanes.setState({ ...now, lanes });
}
