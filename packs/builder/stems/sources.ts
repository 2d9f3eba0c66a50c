// A stem is not always a file: it may be split over two, or share one with others.
import { parse } from 'node:path';
import type { PartType } from '@/services/core/pack/format';
import type { AudioFile } from '../decode/probe';
import { areTwoSides, forEachFile, type Job, type Source } from '../job';
import { Problem } from '../problems';
import { range } from '../statistics';

export interface StemSource {
  source: Source;
  /** What to call it in a report. */
  file: string;
  /** The file name that it would have by itself. Absent for a stream with no title. */
  ownName?: string;
  /** The parts that its place in a stem file suggests, the likeliest first. */
  usualParts?: PartType[];
}

/** A stem file holds a mix, and then as a rule drums, bass, other instruments and vocals. */
const STEM_FILE_PARTS: (PartType[] | undefined)[] = [
  undefined,
  ['beat', 'bass', 'lead'],
  ['bass', 'beat', 'lead'],
  ['lead', 'fx', 'beat', 'bass'],
  ['vocal', 'beat', 'bass'],
];

const SIDE = /^(.*?)(?:^|[\s._-]+|\s*\()(l|r|left|right)\)?$/i;

function sideOf(file: string) {
  const { name, ext } = parse(file);
  const match = SIDE.exec(name);
  return match && { pair: `${match[1]}${ext}`, isLeft: /^l/i.test(match[2]) };
}

async function streamsOf(job: Job, file: string): Promise<AudioFile[]> {
  const streams = [await job.open({ file })];
  for (const stream of range(streams[0].streamsInFile - 1, 1)) {
    try {
      streams.push(await job.open({ file, stream }));
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
    }
  }
  return streams;
}

/**
 * The stems in some files of a folder, less those files that cannot be read. `pathOf` gives a file as a
 * manifest would. A right side that `standsAlone` stays a stem of its own.
 */
export async function sourcesIn(
  job: Job,
  files: readonly string[],
  pathOf: (file: string) => string,
  standsAlone: (file: string) => boolean,
): Promise<StemSource[]> {
  const opened = await forEachFile(job, 'opening stems', files, (file) => streamsOf(job, pathOf(file)));
  const sides = files.map(sideOf);
  const rightOf = files.map((_, left) =>
    files.findIndex((file, right) => {
      const [a, b] = [opened[left]?.[0], opened[right]?.[0]];
      const areNamedSo =
        sides[left]?.isLeft && sides[right]?.pair === sides[left].pair && !sides[right].isLeft;
      return areNamedSo && a && b && areTwoSides(a, b) && !standsAlone(file);
    }),
  );

  return files.flatMap((file, index): StemSource[] => {
    const [streams = [], right] = [opened[index], files[rightOf[index]]];
    if (rightOf.includes(index)) return [];
    if (right)
      return [
        { source: { file: pathOf(file), rightFile: pathOf(right) }, file, ownName: sides[index]?.pair },
      ];
    if (streams.length === 1) return [{ source: { file: pathOf(file) }, file, ownName: file }];
    const titles = streams.map(({ title }) => title);
    return streams.map(({ stream, title }) => ({
      source: { file: pathOf(file), stream },
      file: `${file}, stream ${stream}`,
      ownName: title && titles.indexOf(title) === titles.lastIndexOf(title) ? `${title}.stem` : undefined,
      usualParts: streams.length === STEM_FILE_PARTS.length ? STEM_FILE_PARTS[stream] : undefined,
    }));
  });
}
