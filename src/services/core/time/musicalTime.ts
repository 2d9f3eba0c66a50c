import { SAMPLE_RATE } from '@/config/limits';

export const BEATS_PER_BAR = 4;

// Frame counts stay fractional here. Rounding a position once, never a length, keeps repeats from drifting.
export const beatsToFrames = (beats: number, bpm: number): number => (beats * 60 * SAMPLE_RATE) / bpm;
export const barsToFrames = (bars: number, bpm: number): number => beatsToFrames(bars * BEATS_PER_BAR, bpm);

export const framesToMs = (frames: number): number => (frames * 1000) / SAMPLE_RATE;
export const msToFrames = (ms: number): number => (ms * SAMPLE_RATE) / 1000;
export const barsToMs = (bars: number, bpm: number): number => framesToMs(barsToFrames(bars, bpm));
