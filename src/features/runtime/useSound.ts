import { useSyncExternalStore } from 'react';
import type { SessionState } from '@/services/audio/output/AudioSession';
import { services } from './services';

const subscribe = (onChange: () => void) => services().audio.subscribe(onChange);

/** One fact about what the sound is doing. */
export function useSound<Fact>(select: (state: SessionState) => Fact): Fact {
  return useSyncExternalStore(subscribe, () => select(services().audio.state));
}
