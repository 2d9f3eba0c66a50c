import { makeMutable } from 'react-native-reanimated';
import type { Loop } from '@/services/core/pack/format';
import { services } from '../runtime/services';

/** From 0 to 1 through the loop being previewed. */
export const previewProgress = makeMutable(0);

export const stopPreview = (): void => services().audio.stopPreview();

/** Only one preview plays at a time. `semitones` applies while the remix plays, so that it joins in key. */
export function togglePreview(loop: Loop, semitones: number): void {
  const { audio } = services();
  if (audio.state.previewLoopId === loop.id) audio.stopPreview();
  else void audio.startPreview(loop, semitones);
}
