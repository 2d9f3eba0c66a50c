import { SAMPLE_RATE } from '@/config/limits';
import { SEMITONES } from '@/services/core/pack/harmony';
import type { Sound } from '../sound';
import { highest, range, sum } from '../statistics';
import { noteOf, partialFinder, thinned, THINNING } from './partials';

/** A third of a second: long enough to tell a bass's notes apart. */
const WINDOW = 2048;
const WINDOWS_PER_BAR = 16;

const findPartials = partialFinder(SAMPLE_RATE / THINNING, WINDOW);

/**
 * Bar by bar, how strongly each of the twelve notes sounds in a loop, from C upward and from 0 to 1.
 *
 * Each partial is an arrow that turns once round for every semitone. Those of a held note point one way and
 * add up, whatever the track is tuned to. Those of speech and slides cancel out, and so count for little.
 */
export function measureNotes(sound: Sound, bars: number): number[] {
  const samples = thinned(sound);
  const barFrames = samples.length / bars;
  const [along, across, lengths] = range(3).map(() => new Float64Array(bars * SEMITONES));
  for (const bar of range(bars)) {
    const own = samples.subarray(bar * barFrames, (bar + 1) * barFrames);
    for (const step of range(WINDOWS_PER_BAR)) {
      findPartials(own, ((step + 0.5) * barFrames) / WINDOWS_PER_BAR, (pitch, strength) => {
        const at = bar * SEMITONES + noteOf(pitch);
        along[at] += strength * Math.cos(2 * Math.PI * pitch);
        across[at] += strength * Math.sin(2 * Math.PI * pitch);
        lengths[at] += strength;
      });
    }
  }
  const tuning = Math.atan2(sum(across), sum(along));
  const strongest = highest(lengths) || 1;
  return Array.from(
    along,
    (_, at) => Math.max(0, along[at] * Math.cos(tuning) + across[at] * Math.sin(tuning)) / strongest,
  );
}
