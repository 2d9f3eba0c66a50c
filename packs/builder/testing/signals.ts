// A tiny band, for stems and loops whose content is known.

/** The sample at some seconds into a bar, or into a note. */
export type Voice = (seconds: number) => number;

export const sine =
  (hz: number, level = 0.5): Voice =>
  (t) =>
    level * Math.sin(2 * Math.PI * hz * t);
export const hiss: Voice = (t) => (Math.sin(t * 623_505.7) * 43_758.5453) % 1;
export const rest: Voice = () => 0;

export const kick: Voice = (t) =>
  0.8 * Math.sin(2 * Math.PI * (50 * t + 4 * (1 - Math.exp(-60 * t)))) * Math.exp(-18 * t);
export const hat: Voice = (t) => 0.3 * hiss(t) * Math.exp(-60 * t);
export const note =
  (hz: number): Voice =>
  (t) =>
    (sine(hz, 0.3)(t) + sine(2 * hz, 0.12)(t) + sine(3 * hz, 0.06)(t)) *
    Math.min(1, t * 100, (0.5 - t) * 100);

/** Everything here is at 120 BPM, where a bar takes two seconds. */
export const BPM = 120;
const BAR_SECONDS = 2;

/** A bar in which the voices take equal turns. */
export const barOf =
  (...voices: Voice[]): Voice =>
  (t) => {
    const turn = BAR_SECONDS / voices.length;
    return voices[Math.floor(t / turn)](t % turn);
  };
export const fourOf = (voice: Voice) => barOf(voice, voice, voice, voice);
export const louder =
  (voice: Voice, gain: number): Voice =>
  (t) =>
    gain * voice(t);
export const times = (count: number, ...bars: Voice[]): Voice[] => Array(count).fill(bars).flat();

export const sampled = (voice: Voice, seconds: number, rate = 48_000) =>
  Float32Array.from({ length: Math.round(seconds * rate) }, (_, frame) => voice(frame / rate));

export function played(bars: Voice[], rate = 48_000): Float32Array {
  const samples = new Float32Array(bars.length * BAR_SECONDS * rate);
  const rendered = new Map([...new Set(bars)].map((bar) => [bar, sampled(bar, BAR_SECONDS, rate)]));
  bars.forEach((bar, index) => samples.set(rendered.get(bar)!, index * BAR_SECONDS * rate));
  return samples;
}
