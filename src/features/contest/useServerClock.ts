import { useCallback, useSyncExternalStore } from 'react';
import type { ContestStatus } from '@/services/core/contract/contest';
import type { ContestSnapshot } from './contest';
import { statusAt } from './rules';

export const useContestStatus = (
  snapshot: ContestSnapshot | undefined,
  inSight = true,
): ContestStatus | null =>
  useServerClock(snapshot?.clockOffsetMs ?? 0, inSight, (nowMs) =>
    snapshot?.contest ? statusAt(snapshot.contest, nowMs) : null,
  );

const TICK_MS = 250;

/** Something that follows from the server's time. It draws again only when that changes, and only while in sight. */
export function useServerClock<Reading extends string | number | null>(
  clockOffsetMs: number,
  inSight: boolean,
  read: (serverNowMs: number) => Reading,
): Reading {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = inSight ? setInterval(onTick, TICK_MS) : undefined;
      return () => clearInterval(timer);
    },
    [inSight],
  );
  return useSyncExternalStore(subscribe, () => read(Date.now() + clockOffsetMs));
}
