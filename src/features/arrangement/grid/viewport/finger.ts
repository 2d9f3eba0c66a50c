import { makeMutable, useFrameCallback } from 'react-native-reanimated';
import { clamp } from '@/config/clamp';
import { perLaunch } from '../../../runtime/launchState';
import { viewport } from './viewport';

/** Further than this, a touch is no longer a tap or a hold. */
export const SLOP = 8;

const EDGE_DEPTH = 36;
const FASTEST_POINTS_PER_MS = 0.5;
const LONGEST_FRAME_MS = 50;

function createFingerTracker() {
  const { scrollBy } = viewport();

  /** The pointer on the grid or the ruler, and where it came down. */
  const finger = makeMutable({ down: false, x: 0, y: 0, fromX: 0, fromY: 0 });

  function putFinger(x: number, y: number): void {
    'worklet';
    finger.set({ down: true, x, y, fromX: x, fromY: y });
    scrollBy(0, 0);
  }

  function moveFinger(x: number, y: number): void {
    'worklet';
    finger.set({ ...finger.get(), x, y });
  }

  function liftFinger(): void {
    'worklet';
    finger.set({ ...finger.get(), down: false });
  }

  return { finger, putFinger, moveFinger, liftFinger };
}

export const fingerTracker = perLaunch(createFingerTracker);

/** From -1 to 1. A finger that only came down near an edge does not push on it. */
function push(at: number, from: number, length: number): number {
  'worklet';
  if (at < from - SLOP) return clamp((at - EDGE_DEPTH) / EDGE_DEPTH, -1, 0);
  if (at > from + SLOP) return clamp((at - length + EDGE_DEPTH) / EDGE_DEPTH, 0, 1);
  return 0;
}

/** Scrolls while the finger pushes on an edge, for as long as the caller is mounted. */
export function useEdgeScroll(acrossLanes: boolean): void {
  const { viewSize, scrollBy } = viewport();
  const { finger } = fingerTracker();
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const { down, x, y, fromX, fromY } = finger.get();
    const { width, height } = viewSize.get();
    const pushX = push(x, fromX, width);
    const pushY = acrossLanes ? push(y, fromY, height) : 0;
    if (!down || (pushX === 0 && pushY === 0)) return;
    const reach = FASTEST_POINTS_PER_MS * Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    scrollBy(pushX * reach, pushY * reach);
  });
}
