import { useCallback, useSyncExternalStore } from 'react';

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
