import FFT from 'fft.js';
import { clamp } from '@/config/clamp';
import { SAMPLE_RATE } from '@/config/limits';
import { held } from './canvas';

export const BAND_COUNT = 30;

const WINDOW_FRAMES = 2048;
const RANGE_HZ = { low: 40, high: 14_000 };
const KICK_BANDS = 5;
/** The levels that an empty and a full band stand for. Music falls away with pitch, so each octave is lifted. */
const SCALE_DB = { empty: -52, full: -9, liftPerOctave: 3 };

const OCTAVES = Math.log2(RANGE_HZ.high / RANGE_HZ.low);
const binOf = (band: number) =>
  Math.round((RANGE_HZ.low * 2 ** ((band / BAND_COUNT) * OCTAVES) * WINDOW_FRAMES) / SAMPLE_RATE);

export interface Heard {
  /** From 0 to 1, lowest first. */
  bands: number[];
  /** Leaps toward 1 on a kick, and dies away. */
  thump: number;
}

/** Hears a frame's worth of sound at a time. */
export function createEar(): (block: Float32Array[]) => Heard {
  const fft = new FFT(WINDOW_FRAMES);
  const spectrum: number[] = fft.createComplexArray();
  const recent = new Float32Array(WINDOW_FRAMES);
  const hann = recent.map((_, at) => Math.sin((Math.PI * at) / WINDOW_FRAMES) ** 2);
  let heard: Heard = { bands: new Array(BAND_COUNT).fill(0), thump: 0 };
  let [usualLow, largestRise] = [0, 0.05];

  function amplitudeOf(band: number): number {
    let power = 0;
    for (let bin = binOf(band); bin < Math.max(binOf(band) + 1, binOf(band + 1)); bin++)
      power = Math.max(power, spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2);
    return (4 * Math.sqrt(power)) / WINDOW_FRAMES;
  }

  return ([left, right]) => {
    recent.copyWithin(0, left.length);
    left.forEach((sample, at) => (recent[WINDOW_FRAMES - left.length + at] = (sample + right[at]) / 2));
    fft.realTransform(
      spectrum,
      recent.map((sample, at) => sample * hann[at]),
    );
    const amplitudes = heard.bands.map((_, band) => amplitudeOf(band));

    const low = Math.max(...amplitudes.slice(0, KICK_BANDS));
    const rise = Math.max(0, low - usualLow);
    usualLow += (low - usualLow) * 0.35;
    largestRise = Math.max(0.05, held(largestRise, rise, 0.995));

    const bands = amplitudes.map((amplitude, band) => {
      const db = 20 * Math.log10(amplitude) + (band / BAND_COUNT) * OCTAVES * SCALE_DB.liftPerOctave;
      const level = clamp((db - SCALE_DB.empty) / (SCALE_DB.full - SCALE_DB.empty), 0, 1) ** 1.4;
      return held(heard.bands[band], level, 0.84);
    });
    return (heard = { bands, thump: held(heard.thump, (rise / largestRise) ** 2, 0.74) });
  };
}
