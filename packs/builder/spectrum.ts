import FFT from 'fft.js';
import { SAMPLE_RATE } from '@/config/limits';
import { barsToFrames } from '@/services/core/time/musicalTime';
import { dot } from './statistics';

/** Stems are measured in mono at this rate. */
export const SURVEY_RATE = 24_000;

export const surveyFramesPerBar = (bpm: number): number => (barsToFrames(1, bpm) * SURVEY_RATE) / SAMPLE_RATE;

/** Gives a function that finds the power in each bin of a Hann window about a frame. */
export function powerSpectrum(size: number): (samples: Float32Array, centre: number) => Float32Array {
  const fft = new FFT(size);
  const window = Float64Array.from({ length: size }, (_, i) => Math.sin((Math.PI * i) / size) ** 2 / size);
  const [input, output] = [new Float64Array(size), new Float64Array(2 * size)];
  return (samples, centre) => {
    const first = Math.round(centre) - size / 2;
    input.fill(0);
    for (let i = Math.max(0, -first); i < Math.min(size, samples.length - first); i++) {
      input[i] = samples[first + i] * window[i];
    }
    fft.realTransform(output, input);
    const power = new Float32Array(size / 2);
    for (let bin = 0; bin < power.length; bin++) power[bin] = output[2 * bin] ** 2 + output[2 * bin + 1] ** 2;
    return power;
  };
}

export function rmsOf(samples: Float32Array, from: number, to: number): number {
  const part = samples.subarray(Math.round(from), Math.round(to));
  return Math.sqrt(dot(part, part) / (to - from));
}
