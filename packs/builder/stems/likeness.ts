import { dot, sum } from '../statistics';
import type { Bar } from './bars';

const weightOf = (bars: readonly Bar[]) => sum(bars.map((bar) => bar.weight));

/** From 0 to 1, how nearly one passage repeats another, bar for bar. Volume counts, so a swell does not repeat itself. */
export const likeness = (a: readonly Bar[], b: readonly Bar[]): number =>
  (2 * sum(a.map((bar, index) => dot(bar.print, b[index].print)))) / (weightOf(a) + weightOf(b) || 1);

const likenessAtAnyVolume = (a: Bar, b: Bar) => dot(a.print, b.print) / (Math.sqrt(a.weight * b.weight) || 1);

/** From 0 to 1, how much of a passage is among `heard` in any order. So a half, a double or a rotation is no news. */
export function familiarity(passage: readonly Bar[], heard: readonly Bar[]): number {
  const bestMatch = (bar: Bar) => Math.max(0, ...heard.map((other) => likenessAtAnyVolume(bar, other)));
  return sum(passage.map((bar) => bar.weight * bestMatch(bar))) / weightOf(passage);
}
