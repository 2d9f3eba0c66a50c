import type { Pcm } from '../dsp/pcm';
import { barsToFrames } from '../time/musicalTime';
import { closeSeam } from './closeSeam';
import { FIRST_GRAIN, planOf, type StretchPlan, type StretchSource } from './plan';
import { opensWithHit, segmentsOf } from './segments';
import { spliceSegment } from './spliceSegment';

function twice(samples: Pcm): Pcm {
  const both = new Int32Array(2 * samples.length);
  both.set(samples);
  both.set(samples, samples.length);
  return both;
}

/**
 * Plans one pass of a loop at this tempo and shift, with every hit on the new grid.
 * It yields after each search, so that the work can be done in slices.
 */
export function* planStretch(
  loop: StretchSource,
  bpm: number,
  semitones: number,
): Generator<void, StretchPlan> {
  const rate = 2 ** (semitones / 12);
  const splices = [{ ...FIRST_GRAIN }];
  let firstFree = 1;
  for (const segment of segmentsOf(loop, barsToFrames(loop.bars, bpm), rate)) {
    firstFree = splices.length;
    yield* spliceSegment(loop, segment, rate, splices);
  }
  const tunedRate = opensWithHit(loop) ? rate : closeSeam(loop, splices, firstFree, rate);
  if (tunedRate !== null) return planOf(splices, tunedRate, loop.bars);

  // Two repeats in one pass need half the detuning. Reading wraps around, so their plan plays from the one copy.
  const doubled = { ...loop, bars: 2 * loop.bars, pcm: twice(loop.pcm) };
  return yield* planStretch(doubled, bpm, semitones);
}
