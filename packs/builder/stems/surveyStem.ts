import type { PartType } from '@/services/core/pack/format';
import { decodeMono } from '../decode/decode';
import type { AudioFile } from '../decode/probe';
import { notNumbers } from '../problems';
import { sum } from '../statistics';
import { attacksOf } from './attacks';
import { measureBars, type Bar } from './bars';
import { partFromSound } from './partFromSound';
import { partsFromName } from './partsFromName';
import { SURVEY_RATE } from './spectrum';
import { timbreOf } from './timbre';

export interface Survey {
  bars: Bar[];
  attacks: Float32Array;
  /** Absent if no bar sounds. */
  part?: PartType;
}

/** Measures a stem bar by bar and tells its part, from `words` of its name where they say and else from its sound. */
export async function surveyStem(file: AudioFile, words: string, bpm: number): Promise<Survey> {
  const samples = await decodeMono(file, SURVEY_RATE);
  const attacks = attacksOf(samples);
  if (!Number.isFinite(sum(attacks))) throw notNumbers(file.path);
  const bars = measureBars(samples, bpm);
  if (!bars.some((bar) => bar.sounds)) return { bars, attacks };
  const allowed = partsFromName(words);
  return {
    bars,
    attacks,
    part: allowed?.length === 1 ? allowed[0] : partFromSound(timbreOf(samples, bars, bpm), allowed),
  };
}
