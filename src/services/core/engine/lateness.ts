import { BPM } from '@/config/limits';
import { barsToFrames, beatsToFrames, msToFrames } from '../time/musicalTime';

const LATE_BEATS = 0.5;
/** A command's way to the audio thread, its wait for a block, and the limiter's delay. */
const TRAVEL_MS = 15;
/** The deepest output that is allowed for. */
const MOST_LATENCY_MS = 350;

/** For how long after the engine has passed a bar line a press still belongs to it. Always under half a bar. */
export function lateFrames(bpm: number, latencyMs: number): number {
  const delayMs = Math.min(latencyMs, MOST_LATENCY_MS) + TRAVEL_MS;
  return Math.min(beatsToFrames(LATE_BEATS, bpm) + msToFrames(delayMs), barsToFrames(0.45, bpm));
}

/** The most that a late finish can take back from the end of a take. */
export const MOST_LATE_FRAMES = Math.ceil(lateFrames(BPM.min, MOST_LATENCY_MS));
