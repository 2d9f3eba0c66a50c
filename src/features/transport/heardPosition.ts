import { barsToMs } from '@/services/core/time/musicalTime';

/** A gap this large is a seek or the loop coming round, and not jitter. */
const JUMP_MS = 120;
/** The share of the remaining gap that each screen frame closes. */
const CORRECTION = 0.1;

const JUST_BEFORE = 1e-6;

interface Reading {
  timeMs: number;
  bar: number;
  bpm: number;
}

/**
 * Turns the engine's position into the one being heard. The engine runs ahead by the output's latency and moves
 * in bursts, so this replays its readings that much later, and glides between them by the clock.
 */
export function createHeardPosition(): (reading: Reading, latencyMs: number) => number {
  const readings: Reading[] = [];
  let shown: Reading | null = null;

  return (reading, latencyMs) => {
    readings.push(reading);
    const heardAtMs = reading.timeMs - latencyMs;
    while (readings.length > 1 && readings[1].timeMs <= heardAtMs) readings.shift();

    const [heard] = readings;
    const barMs = barsToMs(1, heard.bpm);
    const target = heard.bar + Math.max(0, heardAtMs - heard.timeMs) / barMs;
    const moving = shown !== null && heard.timeMs <= heardAtMs;
    const glided = moving ? shown!.bar + (reading.timeMs - shown!.timeMs) / barMs : target;
    const bar =
      Math.abs(target - glided) * barMs > JUMP_MS ? target : glided + (target - glided) * CORRECTION;
    shown = { ...reading, bar };
    // The song may turn or jump at the next bar line, so the glide waits there until the engine is seen past it.
    const nextLine = Math.floor(heard.bar) + 1;
    const passed = readings.some((later) => Math.floor(later.bar) === nextLine);
    return passed ? bar : Math.min(bar, nextLine - JUST_BEFORE);
  };
}
