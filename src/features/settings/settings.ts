import { create } from 'zustand';
import { DEFAULT_BUFFER_MS, SENSITIVITY } from '@/config/limits';

export const useSettings = create<{ bufferMs: number; sensitivity: number }>(() => ({
  bufferMs: DEFAULT_BUFFER_MS,
  sensitivity: SENSITIVITY.default,
}));
