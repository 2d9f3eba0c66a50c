import { availableParallelism } from 'node:os';
import pMap from 'p-map';
import { decode } from './decode/decode';
import { probe } from './decode/probe';
import { loopFromStem, wholeFileLoop } from './loopSound';
import type { Problems } from './problems';
import type { Sound } from './sound';

/** Each holds a decoded stem, so more would cost memory and save no time. */
export const FILES_AT_ONCE = Math.min(availableParallelism(), 4);

interface Passage {
  file: string;
  bars: number;
  startBar?: number;
}

/** The listed loops with their sound, in order, less those that have a problem. Each file is decoded once. */
export async function loadLoops<Listed extends Passage>(
  loops: readonly Listed[],
  bpm: number,
  problems: Problems,
  onFile: (file: string) => void,
): Promise<(Listed & { sound: Sound })[]> {
  const sounds = new Map<Listed, Sound | undefined>();

  async function loadFrom(path: string) {
    onFile(path);
    const file = await probe(path);
    let stem: Sound | undefined;
    for (const loop of loops.filter((listed) => listed.file === path)) {
      const { bars, startBar } = loop;
      const load = async () =>
        startBar === undefined
          ? wholeFileLoop(file, bars, bpm)
          : loopFromStem((stem ??= await decode(file, 'engine rate')), { file: path, bars, startBar }, bpm);
      sounds.set(loop, await problems.attempt(load));
    }
  }

  const paths = new Set(loops.map((loop) => loop.file));
  await pMap(paths, (path) => problems.attempt(() => loadFrom(path)), { concurrency: FILES_AT_ONCE });
  return loops.flatMap((loop) => {
    const sound = sounds.get(loop);
    return sound ? [{ ...loop, sound }] : [];
  });
}
