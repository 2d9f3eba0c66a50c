import { existsSync } from 'node:fs';
import { availableParallelism, homedir } from 'node:os';
import { dirname, resolve } from 'node:path';
import pMap from 'p-map';
import { probe, type AudioFile } from './decode/probe';
import type { ManifestLoop } from './manifest/schema';
import { Problem, type Problems } from './problems';

/** One more than the cores, as a decoder waits while this thread measures. Each holds a stem in memory. */
const FILES_AT_ONCE = Math.min(availableParallelism() + 1, 4);

export interface Progress {
  /** Such as "listening to stems". */
  stage: string;
  done: number;
  total: number;
}

/** Where a sound is, as a manifest gives it. */
export type Source = Pick<ManifestLoop, 'file' | 'rightFile' | 'stream'>;

/** What every step of the work on a track needs. */
export interface Job {
  manifestFile: string;
  problems: Problems;
  report(progress: Progress): void;
  /** Reads a file's header, once however often it is asked. */
  open(source: Source): Promise<AudioFile>;
}

export const areTwoSides = (left: AudioFile, right: AudioFile): boolean =>
  left.channels === 1 && right.channels === 1 && left.rate === right.rate;

/** The same for any two spellings of one file's stream. */
export const sourceKey = (job: Pick<Job, 'manifestFile'>, { file, stream = 0 }: Source): string =>
  `${stream} ${locate(job, file)}`;

export function createJob(manifestFile: string, problems: Problems, report: Job['report']): Job {
  const opened = new Map<string, Promise<AudioFile>>();
  function openOne(source: Source) {
    const key = sourceKey({ manifestFile }, source);
    const file = opened.get(key) ?? probe(locate({ manifestFile }, source.file), source.stream);
    opened.set(key, file);
    return file;
  }
  async function open(source: Source) {
    const left = await openOne(source);
    if (!source.rightFile) return left;
    const right = await openOne({ file: source.rightFile });
    if (areTwoSides(left, right)) return { ...left, right };
    throw new Problem(`${left.path} and its "rightFile" must both be mono, and at one sample rate.`);
  }
  return { manifestFile, problems, report, open };
}

/** Where a path in the manifest leads, even if it was typed as in a shell or on Windows, or a Mac stored its accents. */
export function locate({ manifestFile }: Pick<Job, 'manifestFile'>, typed: string): string {
  const forward = typed.replaceAll('\\', '/').replace(/^~(?=\/)/, homedir);
  const places = [typed, forward.normalize('NFC'), forward.normalize('NFD')].map((spelling) =>
    resolve(dirname(manifestFile), spelling),
  );
  return places.find((place) => existsSync(place)) ?? places[0];
}

/** Works on several files side by side, with progress. A file that has a problem gives undefined. */
export function forEachFile<File, Result>(
  { problems, report }: Job,
  stage: string,
  files: readonly File[],
  work: (file: File) => Promise<Result>,
): Promise<(Result | undefined)[]> {
  let done = 0;
  if (files.length > 0) report({ stage, done, total: files.length });
  const workAndReport = async (file: File) => {
    const result = await problems.attempt(() => work(file));
    report({ stage, done: ++done, total: files.length });
    return result;
  };
  return pMap(files, workAndReport, { concurrency: FILES_AT_ONCE });
}
