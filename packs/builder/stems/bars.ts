import { BEATS_PER_BAR } from '@/services/core/time/musicalTime';
import { LENGTH_TOLERANCE_MS } from '../loopSound';
import { dbToGain } from '../sound';
import { powerSpectrum, rmsOf, SURVEY_RATE, surveyFramesPerBar } from '../spectrum';
import { dot, range } from '../statistics';

const STEPS_PER_BAR = 16;
const WINDOW = 4096;
/** A window is centred this far into its step, so that it holds both the attack and the note. */
const WINDOW_LAG = 768;

/** Under this, a bar holds only noise or the last of a reverb. */
const SILENCE_DB = -66;
/** A bar this far under the stem's loudest is a rest or a tail. */
const REST_DB = -22;

/** One bar of a stem, in the form in which bars are compared. */
export interface Bar {
  /** From 0 to 1, where 1 is the stem's loudest bar. */
  level: number;
  sounds: boolean;
  /** The share of its beats in which something plays. */
  fullness: number;
  /** The strength of each band in each sixteenth: the bar's rhythm, notes and tone in one vector. */
  print: Float32Array;
  /** The print's squared length. */
  weight: number;
}

/** Bands are a semitone wide where notes are told apart, and wider above, where only tone colour is left. */
const BAND_EDGES = [
  ...new Set(
    [...range(76), ...range(7).map((band) => 78 + 3 * band)].map((semitone) =>
      Math.round((40 * 2 ** (semitone / 12) * WINDOW) / SURVEY_RATE),
    ),
  ),
  WINDOW / 2,
];
const BANDS = BAND_EDGES.length - 1;
const NO_PRINT = new Float32Array(STEPS_PER_BAR * BANDS);

/** What lies before a stem and after it. */
export const SILENT_BAR: Bar = { level: 0, sounds: false, fullness: 0, print: NO_PRINT, weight: 0 };

export const firstStepOf = ({ print }: Bar): Float32Array => print.subarray(0, BANDS);
export const lastStepOf = ({ print }: Bar): Float32Array => print.subarray(-BANDS);
export const typicalStepWeight = ({ weight }: Bar): number => weight / STEPS_PER_BAR;

const spectrumAt = powerSpectrum(WINDOW);

function printOf(samples: Float32Array, start: number, barFrames: number): Float32Array {
  const print = new Float32Array(NO_PRINT.length);
  for (let step = 0; step < STEPS_PER_BAR; step++) {
    const power = spectrumAt(samples, start + (step * barFrames) / STEPS_PER_BAR + WINDOW_LAG);
    for (let band = 0; band < BANDS; band++) {
      let total = 0;
      for (let bin = BAND_EDGES[band]; bin < BAND_EDGES[band + 1]; bin++) total += power[bin];
      // Close to how loudness is heard, so that a hat still counts beside a kick.
      print[step * BANDS + band] = total ** 0.35;
    }
  }
  return print;
}

function fullnessOf(samples: Float32Array, start: number, barFrames: number, barRms: number): number {
  const edge = (beat: number) => start + (beat * barFrames) / BEATS_PER_BAR;
  const plays = (beat: number) => rmsOf(samples, edge(beat), edge(beat + 1)) > barRms / 4;
  return range(BEATS_PER_BAR).filter(plays).length / BEATS_PER_BAR;
}

/** Every whole bar of a stem. */
export function measureBars(samples: Float32Array, bpm: number): Bar[] {
  const barFrames = surveyFramesPerBar(bpm);
  const slackFrames = (LENGTH_TOLERANCE_MS * SURVEY_RATE) / 1000 - 1;
  const levels = range(Math.floor((samples.length + slackFrames) / barFrames)).map((bar) =>
    rmsOf(samples, bar * barFrames, (bar + 1) * barFrames),
  );
  const loudest = Math.max(...levels);
  return levels.map((rms, bar) => {
    if (!(rms > dbToGain(SILENCE_DB))) return SILENT_BAR;
    const print = printOf(samples, bar * barFrames, barFrames);
    const level = rms / loudest;
    const fullness = fullnessOf(samples, bar * barFrames, barFrames, rms);
    return { level, sounds: level > dbToGain(REST_DB), fullness, print, weight: dot(print, print) };
  });
}
