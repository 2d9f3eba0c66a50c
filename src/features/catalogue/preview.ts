import type { Loop } from '@/services/pack/format';
import { services } from '../runtime/services';

export const stopPreview = (): void => services().audio.stopPreview();

/** Only one preview plays at a time. `semitones` applies while the remix plays, so that it joins in key. */
export function togglePreview(loop: Loop, semitones: number): void {
  const { audio } = services();
  if (audio.state.previewLoopId === loop.id) audio.stopPreview();
  else void audio.startPreview(loop, semitones);
}
