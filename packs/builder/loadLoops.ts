import { forEachFile, type Job, type Source } from './job';
import { openStem, wholeFileLoop } from './loopSound';
import type { Grid } from './pulse/settleGrid';
import type { Sound } from './sound';

interface Wanted extends Source {
  bars: number;
  startBar?: number;
}

export const isCut = <Loop extends Wanted>(loop: Loop): loop is Loop & { startBar: number } =>
  loop.startBar !== undefined;

const spellingOf = ({ file, rightFile, stream }: Source) => JSON.stringify([file, rightFile, stream]);

/** The loops with their sound, in order, less those that have a problem. A stem is decoded once for all its cuts. */
export async function loadLoops<Loop extends Wanted>(
  job: Job,
  loops: readonly Loop[],
  grid: Grid,
): Promise<{ loop: Loop; sound: Sound }[]> {
  const sounds = new Map<Loop, Sound | undefined>();

  await forEachFile(job, 'cutting loops', [...new Set(loops.map(spellingOf))], async (spelling) => {
    const own = loops.filter((loop) => spellingOf(loop) === spelling);
    const file = await job.open(own[0]);
    for (const loop of own.filter((other) => !isCut(other))) {
      sounds.set(loop, await job.problems.attempt(() => wholeFileLoop(file, loop.bars, grid.bpm)));
    }
    const cuts = own.filter(isCut);
    if (cuts.length === 0) return;
    const cut = await openStem(file, cuts, grid);
    for (const loop of cuts) sounds.set(loop, await job.problems.attempt(() => cut(loop)));
  });

  return loops.flatMap((loop) => {
    const sound = sounds.get(loop);
    return sound ? [{ loop, sound }] : [];
  });
}
