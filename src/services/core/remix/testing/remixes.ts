import { catalogueOf } from '../../pack/catalogue';
import type { Loop, PartType, Track } from '../../pack/format';
import { clipEndBar } from '../extent';
import { isRefusal, type Rule } from '../refusal';
import { createRemix, type Clip, type Remix } from '../schema';

export const loopOf = (id: string, partType: PartType, bars: Loop['bars'] = 4, sizeBytes = 1e6) =>
  ({ id, name: id, partType, bars, sizeBytes, waveform: '' }) as Loop;

export const trackOf = (loops: Loop[], fields: Partial<Track> = {}) =>
  ({ id: 'track', title: 'Track', bpm: 120, key: 'A minor', loops, ...fields }) as Track;

export const catalogueWith = (...tracks: Track[]) =>
  catalogueOf({ version: 1, artist: 'Artist', licence: 'CC0-1.0', credits: [], tracks });

/** Each clip is `[id, startBar, loopBars, repeats]`, and plays the loop of the same id. */
export const remixWith = (...lanes: [string, number, Loop['bars'], number?][][]): Remix =>
  createRemix({
    lanes: lanes.map((clips) => ({
      clips: clips.map(([id, startBar, loopBars, repeats = 1]) => ({
        id,
        loopId: id,
        startBar,
        loopBars,
        bars: repeats * loopBars,
      })),
    })),
  } as Partial<Remix>);

export const applied = (remix: Remix, ...rules: Rule[]): Remix =>
  rules.reduce((before, rule) => {
    const outcome = rule(before);
    if (isRefusal(outcome)) throw new Error(`Refused: ${outcome}`);
    return outcome;
  }, remix);

/** Each clip as "lane: loop start-end". */
export const layoutOf = (remix: Remix): string[] =>
  remix.lanes.flatMap(({ clips }, laneIndex) =>
    clips.map((clip) => `${laneIndex}: ${clip.loopId} ${clip.startBar}-${clipEndBar(clip)}`),
  );

/** How many clips sound in each bar. */
export function clipsByBar(clips: Clip[], bars: number): number[] {
  const counts = new Array(bars).fill(0);
  for (const clip of clips) {
    for (let bar = clip.startBar; bar < clipEndBar(clip); bar++) counts[bar]++;
  }
  return counts;
}
