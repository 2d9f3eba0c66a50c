import { useEffect, useState } from 'react';
import { framesToMs } from '@/services/core/time/musicalTime';
import { services } from '../runtime/services';

const CLOCK_CHECK_MS = 100;

/** Whole seconds, so that what shows them is drawn once a second. */
export function useTakeSeconds(running: boolean): number {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (!running) return;
    const read = () => setSeconds(Math.floor(framesToMs(services().audio.takeFrames) / 1000));
    const timer = setInterval(read, CLOCK_CHECK_MS);
    return () => {
      clearInterval(timer);
      setSeconds(0);
    };
  }, [running]);
  return seconds;
}
