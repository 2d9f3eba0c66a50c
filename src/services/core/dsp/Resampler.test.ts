import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LANE_COUNT } from '@/config/limits';
import { largestDifference } from '../testing/measures';
import { BLOCK_FRAMES, createStereo } from './block';
import { pcmOf } from './pcm';
import { Resampler } from './Resampler';

const extreme = fc.oneof(fc.constantFrom(-32768, 32767), fc.integer({ min: -32768, max: 32767 }));
const side = fc.array(extreme, { minLength: 40, maxLength: 40 }).map((samples) => Int16Array.from(samples));
const SILENT = new Int16Array(40);

function resample(left, right, strand) {
  const [resampler, buffer] = [new Resampler(BLOCK_FRAMES), createStereo()];
  // Every lane is in a crossfade, at the most that one can add up to.
  for (let grain = 0; grain < 2 * LANE_COUNT; grain++) resampler.add(pcmOf(left, right), strand);
  resampler.drainInto(buffer);
  return buffer;
}

it('keeps the two sides apart, however loud they are', () => {
  const [rate, position] = [fc.double({ min: 0.7, max: 1.4, noNaN: true }), fc.nat(4000)];
  fc.assert(
    fc.property(side, side, rate, position, (left, right, rate, place) => {
      const strand = {
        from: 0,
        to: BLOCK_FRAMES,
        position: place / 100,
        rate,
        gain: Math.SQRT1_2,
        gainStep: 0,
      };
      const both = resample(left, right, strand);
      expect(both.left).toEqual(resample(left, SILENT, strand).left);
      // The limiter brings such a mix down more than ten times.
      expect(largestDifference(both.right, resample(right, SILENT, strand).left)).toBeLessThan(10);
    }),
    { seed: 1, numRuns: 100 },
  );
});

it('adds to no frame but those asked for, at any shift', () => {
  const loud = pcmOf(new Int16Array(40).fill(20_000));
  const [rate, frame] = [fc.double({ min: 0.51, max: 2, noNaN: true }), fc.nat(BLOCK_FRAMES)];
  fc.assert(
    fc.property(rate, frame, frame, (rate, one, other) => {
      const [from, to] = [Math.min(one, other), Math.max(one, other)];
      const [resampler, buffer] = [new Resampler(BLOCK_FRAMES), createStereo()];
      resampler.add(loud, { from, to, position: 3.3, rate, gain: 1, gainStep: 0 });
      resampler.drainInto(buffer);
      expect([...buffer.left.map(Math.sign)]).toEqual([
        ...buffer.left.map((_, at) => Number(at >= from && at < to)),
      ]);
    }),
    { seed: 1, numRuns: 100 },
  );
});
