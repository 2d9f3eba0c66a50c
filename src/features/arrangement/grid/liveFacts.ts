import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { launchStore } from '../../runtime/launchState';
import { services } from '../../runtime/services';
import { useSound } from '../../runtime/useSound';
import { LANE_INDEXES } from '../studio';

/** These change on taps and bar lines, so a few looks a second are enough. */
const LOOK_EVERY_MS = 100;

const stopped = () => ({ takenOver: [] as number[], jumpBar: null as number | null });

/** The lanes that pads have taken over, and the bar to which a jump is queued. */
export const useLiveFacts = launchStore(stopped);

function look(): void {
  const { audio } = services();
  const before = useLiveFacts.getState();
  const takenOver = LANE_INDEXES.filter((lane) => audio.readLane(lane).takenOver);
  const jumpBar = audio.readQueuedJump();
  if (!shallow(takenOver, before.takenOver)) useLiveFacts.setState({ takenOver });
  if (jumpBar !== before.jumpBar) useLiveFacts.setState({ jumpBar });
}

export function useFollowLiveFacts(): void {
  const playing = useSound((sound) => sound.transport === 'playing');
  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => {
      clearInterval(timer);
      useLiveFacts.setState(stopped());
    };
  }, [playing]);
}
