import type { PartType } from '@/services/core/pack/format';
import { decodeMono } from '../decode/decode';
import type { AudioFile } from '../decode/probe';
import { withoutOffset } from '../decode/withoutOffset';
import { notNumbers } from '../problems';
import type { Grid } from '../pulse/settleGrid';
import { SURVEY_RATE } from '../spectrum';
import { sum } from '../statistics';
import { measureBars, type Bar } from './bars';
import { partFromSound } from './partFromSound';
import { timbreOf } from './timbre';

export interface Survey {
  bars: Bar[];
  /** Absent if no bar sounds. */
  part?: PartType;
}

export async function samplesToSurvey(file: AudioFile): Promise<Float32Array> {
  const samples = await decodeMono(file, SURVEY_RATE);
  if (!Number.isFinite(sum(samples))) throw notNumbers(file.path);
  return withoutOffset(samples);
}

/** Measures a stem bar by bar and tells its part: by its sound, unless its name allows only one. */
export function surveyStem(
  whole: Float32Array,
  { bpm, offsetSeconds }: Grid,
  allowed?: readonly PartType[],
): Survey {
  const samples = whole.subarray(Math.round(offsetSeconds * SURVEY_RATE));
  const bars = measureBars(samples, bpm);
  if (!bars.some((bar) => bar.sounds)) return { bars };
  return {
    bars,
    part: allowed?.length === 1 ? allowed[0] : partFromSound(timbreOf(samples, bars, bpm), allowed),
  };
}
