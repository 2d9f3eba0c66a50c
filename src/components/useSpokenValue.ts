import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const PAUSE_MS = 500;

/** A shared value as React state, for screen readers: at once when it was at rest, else twice a second. */
export function useSpokenValue(value: DerivedValue<number>, initial: number): number {
  const [spoken, setSpoken] = useState(initial);
  const latest = useRef(initial);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);

  const hear = useCallback(function hear(next: number) {
    latest.current = next;
    if (pause.current !== undefined) return;
    setSpoken(next);
    pause.current = setTimeout(() => {
      pause.current = undefined;
      if (latest.current !== next) hear(latest.current);
    }, PAUSE_MS);
  }, []);

  useAnimatedReaction(
    () => value.get(),
    (next, previous) => {
      if (next !== previous) scheduleOnRN(hear, next);
    },
  );
  useEffect(() => () => clearTimeout(pause.current), []);
  return spoken;
}
