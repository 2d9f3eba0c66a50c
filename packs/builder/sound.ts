import { barsToFrames } from '@/services/core/time/musicalTime';

/** One or two channels of equal length at the engine's rate. Full scale is 1. */
export type Sound = readonly Float32Array[];

export const framesOf = (sound: Sound): number => sound[0].length;

/** The exact length of a stored loop. */
export const loopFrames = (bars: number, bpm: number): number => Math.round(barsToFrames(bars, bpm));

export const dbToGain = (db: number): number => 10 ** (db / 20);
export const gainToDb = (gain: number): number => 20 * Math.log10(gain);

export function peakOf(sound: Sound, from = 0, to = framesOf(sound)): number {
  let peak = 0;
  for (const channel of sound) {
    for (let i = from; i < to; i++) peak = Math.max(peak, Math.abs(channel[i]));
  }
  return peak;
}

export const scaled = (sound: Sound, gain: number): Sound =>
  sound.map((channel) => {
    const samples = new Float32Array(channel.length);
    for (let i = 0; i < samples.length; i++) samples[i] = channel[i] * gain;
    return samples;
  });
