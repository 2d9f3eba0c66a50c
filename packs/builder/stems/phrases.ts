import { range, sum } from '../statistics';
import type { Bar } from './bars';

export const PHRASE_BARS = 4;

/**
 * For each bar of a track, how many bars into its phrase it is. Phrases are four bars long and start where
 * parts come in and drop out. A shorter one, such as a count-in, has to earn its place: it shifts all that
 * follow, and they must then fit the arrangement clearly better.
 */
export function placesInPhrase(stems: readonly (readonly Bar[])[]): number[] {
  const length = Math.max(0, ...stems.map((bars) => bars.length));
  const changeAt = (bar: number) =>
    sum(stems.map((bars) => ((bars[bar]?.level ?? 0) - (bars[bar - 1]?.level ?? 0)) ** 2));
  const shortPhraseCost = 1 + stems.length / 20;

  // Working back from the end: the best fit for the rest of the track, if a phrase starts at each bar.
  const fit = new Array<number>(length + PHRASE_BARS).fill(0);
  const phraseBars = new Array<number>(length).fill(PHRASE_BARS);
  for (let bar = length - 1; bar >= 0; bar--) {
    const fitWith = (bars: number) => fit[bar + bars] - (bars === PHRASE_BARS ? 0 : shortPhraseCost);
    // On a tie the short phrase comes early, as count-ins and pick-ups do.
    for (const bars of [3, 2, 1]) if (fitWith(bars) >= fitWith(phraseBars[bar])) phraseBars[bar] = bars;
    fit[bar] = changeAt(bar) + fitWith(phraseBars[bar]);
  }

  const places: number[] = [];
  while (places.length < length) places.push(...range(phraseBars[places.length]));
  return places;
}
