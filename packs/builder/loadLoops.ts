import { forEachFile, type Job, locate } from './job';
import { openStem, wholeFileLoop } from './loopSound';
import type { Sound } from './sound';

interface LoopSource {
  file: string;
  bars: number;
  startBar?: number;
}

const isCut = <Source extends LoopSource>(loop: Source): loop is Source & { startBar: number } =>
  loop.startBar !== undefined;

/** The loops with their sound, in order, less those that have a problem. A stem is decoded once for all its cuts. */
export async function loadLoops<Source extends LoopSource>(
  job: Job,
  loops: readonly Source[],
  bpm: number,
): Promise<(Source & { sound: Sound })[]> {
  const sounds = new Map<Source, Sound | undefined>();

  await forEachFile(job, 'cutting loops', [...new Set(loops.map((loop) => loop.file))], async (typed) => {
    const file = await job.open(locate(job, typed));
    const own = loops.filter((loop) => loop.file === typed);
    for (const loop of own.filter((other) => !isCut(other))) {
      sounds.set(loop, await job.problems.attempt(() => wholeFileLoop(file, loop.bars, bpm)));
    }
    const cuts = own.filter(isCut);
    if (cuts.length === 0) return;
    const cut = await openStem(file, cuts, bpm);
    for (const loop of cuts) sounds.set(loop, await job.problems.attempt(() => cut(loop)));
  });

  return loops.flatMap((loop) => {
    const sound = sounds.get(loop);
    return sound ? [{ ...loop, sound }] : [];
  });
}
