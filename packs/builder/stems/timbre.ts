import { powerSpectrum, rmsOf, SURVEY_RATE, surveyFramesPerBar } from '../spectrum';
import { dot, range, sum } from '../statistics';
import type { Bar } from './bars';

/** What a stem sounds like. Each figure runs from 0 to about 1. */
export interface Timbre {
  /** The share of the sound that lies under 200 Hz. */
  low: number;
  /** How far partials stand out of the spectrum. Noise gives 0. */
  pitched: number;
  /** How well the partials hold their place from one moment to the next. A voice's glide about. */
  steady: number;
  /** How much of the sound comes in short bursts that die away. */
  punch: number;
  /** How much the level changes from bar to bar, as it does in a riser or an impact. */
  swell: number;
}

const BARS_HEARD = 8;
const WINDOW = 2048;
const HOP = 1024;
const binAt = (hz: number) => Math.round((hz * WINDOW) / SURVEY_RATE);
const spectrumAt = powerSpectrum(WINDOW);

const PARTIALS_TOP_BIN = binAt(4000);
const NEIGHBOUR_BINS = 7;
/** 8 dB, which noise seldom reaches. */
const CLEARANCE = 2.5;

/** For each bin, how far its magnitude rises clear of the bins about it. */
function partialsOf(magnitudes: Float32Array): Float32Array {
  const logs = magnitudes
    .subarray(0, PARTIALS_TOP_BIN + NEIGHBOUR_BINS + 1)
    .map((value) => Math.log(value + 1e-9));
  return magnitudes.subarray(0, PARTIALS_TOP_BIN).map((magnitude, bin) => {
    const first = Math.max(0, bin - NEIGHBOUR_BINS);
    const around = logs.subarray(first, bin + NEIGHBOUR_BINS + 1);
    return Math.max(0, magnitude - CLEARANCE * Math.exp(sum(around) / around.length));
  });
}

function spectralTraits(bars: Float32Array[]) {
  const sums = { power: 0, low: 0, magnitude: 0, partials: 0, held: 0, holdable: 0 };
  for (const bar of bars) {
    const partials = range(Math.floor(bar.length / HOP)).map((hop) => {
      const power = spectrumAt(bar, (hop + 0.5) * HOP);
      const magnitudes = power.map(Math.sqrt);
      const found = partialsOf(magnitudes);
      sums.power += sum(power);
      sums.low += sum(power.subarray(0, binAt(200)));
      sums.magnitude += sum(magnitudes);
      sums.partials += sum(found);
      return found.map(Math.sqrt);
    });
    // Two hops apart, windows share no samples.
    partials.slice(2).forEach((now, hop) => {
      const earlier = partials[hop];
      sums.held += 2 * dot(now, earlier);
      sums.holdable += dot(now, now) + dot(earlier, earlier);
    });
  }
  return {
    low: sums.low / sums.power,
    pitched: sums.partials / sums.magnitude,
    steady: sums.held / (sums.holdable || 1),
  };
}

/** 20 ms. */
const SLICE_FRAMES = 480;

/** The share of treble-tilted energy that arrives as a sudden rise. The tilt keeps a kick's boom from hiding its click. */
function punchOf(bars: Float32Array[]): number {
  let [sudden, all] = [0, 0];
  for (const bar of bars) {
    const tilted = bar.map((sample, i) => (i > 0 ? sample - bar[i - 1] : 0));
    const slices = range(Math.floor(bar.length / SLICE_FRAMES)).map(
      (slice) => rmsOf(tilted, slice * SLICE_FRAMES, (slice + 1) * SLICE_FRAMES) ** 2,
    );
    // The bar is taken to go round, and a hit may straddle two slices.
    const earlier = (slice: number) => Math.max(...[2, 3].map((back) => slices.at(slice - back) ?? 0));
    sudden += sum(slices.map((energy, slice) => Math.max(0, energy - 2 * earlier(slice))));
    all += sum(slices);
  }
  return sudden / all;
}

/** In a groove, each bar has a near neighbour at its own level. */
function swellOf(bars: readonly Bar[]): number {
  const gapToNeighbours = ({ level }: Bar, index: number) =>
    Math.min(...[-2, -1, 1, 2].map((by) => Math.abs((bars[index + by]?.level ?? 0) - level)));
  return sum(bars.map(gapToNeighbours)) / sum(bars.map((bar) => bar.level));
}

/** Judged by the stem's loudest bars, of which there must be one. */
export function timbreOf(samples: Float32Array, bars: readonly Bar[], bpm: number): Timbre {
  const barFrames = surveyFramesPerBar(bpm);
  const loudest = range(bars.length)
    .filter((bar) => bars[bar].sounds)
    .sort((a, b) => bars[b].level - bars[a].level)
    .slice(0, BARS_HEARD)
    .map((bar) => samples.subarray(bar * barFrames, (bar + 1) * barFrames));
  return { ...spectralTraits(loudest), punch: punchOf(loudest), swell: swellOf(bars) };
}
