// A seeded player, and the measures by which a jam is compared with the remix that is made of it.
import { SAMPLE_RATE } from '@/config/limits';
import type { LiveLayers, LoopAudio } from '../engine/protocol';
import { renderScore } from '../engine/renderScore';
import type { Catalogue } from '../pack/catalogue';
import type { Remix } from '../remix/schema';
import { scoreOf } from '../remix/score';
import { decibels, rms } from './measures';

/** From 0 up to 1. */
function seededRandom(seed: number): () => number {
  let state = seed * 7919;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Taps in the order of their places, counted in bars. Each is within `places` of its own bar. */
export function seededTaps(loopIds: string[], count: number, bars: number, [from, to] = [0.35, 0.8]) {
  const random = seededRandom(count);
  return Array.from({ length: count }, () => ({
    bar: Math.floor(random() * bars) + from + random() * (to - from),
    loopId: loopIds[Math.floor(random() * loopIds.length)],
  })).sort((a, b) => a.bar - b.bar);
}

/** A hand that never stops tilting, with a tremor, and a thumb that comes and goes on the XY pad and on Hold. */
export function handAt(seconds: number): LiveLayers {
  const wave = (hz: number) => Math.sin(2 * Math.PI * hz * seconds);
  const x = 0.6 * wave(0.13) + 0.3 * wave(0.47) + 0.01 * wave(7);
  const y = 0.3 + 0.3 * wave(0.21) + 0.2 * wave(0.71) + 0.01 * wave(9);
  const thumb = seconds % 9 > 6.2 && { enabled: true, cutoffHz: 20 * 300 ** (0.5 + 0.4 * wave(0.4)) };
  return {
    tilt: {
      lowFilter: { enabled: true, cutoffHz: 20_000 * (150 / 20_000) ** Math.max(0, x) },
      delay: { enabled: true, wet: Math.max(0, y) },
    },
    finger: {
      ...(thumb && { highFilter: thumb }),
      ...(seconds % 13 > 11.9 && { looper: { enabled: true, engaged: true } }),
    },
  };
}

/** The left side. */
export function renderRemix(remix: Remix, catalogue: Catalogue, loops: LoopAudio[]): Int16Array {
  const chunks = Array.from(renderScore(scoreOf(remix, catalogue), loops), (chunk) =>
    new Int16Array(chunk.length / 2).map((_, frame) => chunk[2 * frame]),
  );
  const left = new Int16Array(chunks.reduce((frames, chunk) => frames + chunk.length, 0));
  chunks.reduce((at, chunk) => (left.set(chunk, at), at + chunk.length), 0);
  return left;
}

/** The first frame at which two sounds differ, or -1. The shorter counts as silent after its end. */
export function firstUnequalFrame(one: ArrayLike<number>, other: ArrayLike<number>): number {
  for (let frame = 0; frame < Math.max(one.length, other.length); frame++)
    if ((one[frame] ?? 0) !== (other[frame] ?? 0)) return frame;
  return -1;
}

/** Through three one-pole filters, so 18 dB an octave. */
function passed(samples: Float32Array, side: 'low' | 'high', hz: number): Float32Array {
  const share = 1 - Math.exp((-2 * Math.PI * hz) / SAMPLE_RATE);
  const out = samples.slice();
  for (let pole = 0; pole < 3; pole++) {
    for (let frame = 0, low = 0; frame < out.length; frame++) {
      low += (out[frame] - low) * share;
      out[frame] = side === 'low' ? low : out[frame] - low;
    }
  }
  return out;
}

/** The share of beats in which two sounds are within 2 dB in bass, middle and treble alike. Silence is one 16-bit step. */
export function shareOfLikeBeats(
  one: ArrayLike<number>,
  other: ArrayLike<number>,
  beatFrames: number,
): number {
  const beats = Math.floor(Math.min(one.length, other.length) / beatFrames);
  const [levels, otherLevels] = [one, other].map((sound) => {
    const all = new Float32Array(sound);
    const bands = [
      passed(all, 'low', 250),
      passed(passed(all, 'high', 250), 'low', 4000),
      passed(all, 'high', 4000),
    ];
    return Array.from({ length: beats }, (_, beat) =>
      bands.map((band) => decibels(1 + rms(band.subarray(beat * beatFrames, (beat + 1) * beatFrames)))),
    );
  });
  return (
    levels.filter((bands, beat) => bands.every((db, band) => Math.abs(db - otherLevels[beat][band]) <= 2))
      .length / beats
  );
}
