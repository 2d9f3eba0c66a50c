import { useEffect } from 'react';
import { takeTurnAfterDrawing } from '@/components/later/turns';
import { services } from './services';

/** For a page whose next tap is likely to ask for sound. */
export function useWarmSound(): void {
  useEffect(() => takeTurnAfterDrawing(() => services().audio.warmUp()), []);
}
