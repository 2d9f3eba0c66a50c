import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { forEachFile, locate, sourceKey, type Job, type Source } from './job';
import { isCut } from './loadLoops';
import type { ManifestTrack } from './manifest/schema';
import { secondsOffGrid } from './pulse/beatPlaces';
import { settleGrid, type Grid, type SettledGrid } from './pulse/settleGrid';
import { tempoFromLength } from './pulse/tempoFromLength';
import { traceOf, type Trace } from './pulse/trace';
import { correlation } from './statistics';
import type { Skipped, Stem, StemList } from './stems/listStems';
import { samplesToSurvey, surveyStem, type Survey } from './stems/surveyStem';

export interface Heard extends SettledGrid {
  /** None if every stem has its loops already. */
  surveyed: (Stem & Survey)[];
  skipped: Skipped[];
  warnings: string[];
  stamp: string;
}

/** A mix rises and falls with its stems at least this closely, even once it is mastered. */
const MIX_LIKENESS = 0.75;

/** The first stream of a stem file is mostly the sum of the others. */
function isMix<File extends { source: Source; trace: Trace }>(
  { source, trace }: File,
  files: File[],
): boolean {
  if (source.stream !== 0) return false;
  const others = files.filter((other) => other.source.file === source.file && other.source.stream);
  const together = trace.levels.map((_, slice) =>
    Math.hypot(...others.map((other) => other.trace.levels[slice] ?? 0)),
  );
  return correlation(trace.levels, together) > MIX_LIKENESS;
}

function stampOf(job: Job, sources: readonly Source[], { offsetSeconds }: ManifestTrack): string {
  const files = sources.map(({ file }) => statSync(locate(job, file), { throwIfNoEntry: false }));
  const facts = JSON.stringify([offsetSeconds, files.map((file) => [file?.size, file?.mtimeMs])]);
  return createHash('sha256').update(facts).digest('hex').slice(0, 12);
}

/** For drums, whose hits are exact. Those that are out of step with their track may be meant so, and no one offset could cure it. */
export function offGridWarning(file: string, { hits }: Trace, { bpm, offsetSeconds }: Grid): string[] {
  const late = secondsOffGrid(hits, 60 / bpm, offsetSeconds);
  if (late === undefined) return [];
  const miss = `${Math.round(1000 * Math.abs(late))} ms ${late > 0 ? 'after' : 'before'}`;
  return [`The hits in ${basename(file)} fall ${miss} the track’s sixteenths. Check where it starts.`];
}

/**
 * Finds a track's bar lines from all the files that its loops are cut from, so that a part with no pulse goes by
 * the others. Then it measures the stems between those lines.
 */
export async function listenToTrack(
  job: Job,
  track: ManifestTrack,
  { stems, settled }: StemList,
  lastBuild?: ManifestTrack,
): Promise<Heard | undefined> {
  const stemsByKey = new Map(stems.map((stem) => [sourceKey(job, stem.source), stem]));
  const cutFrom = new Map(settled.filter(isCut).map((loop) => [sourceKey(job, loop), loop as Source]));
  const files: { source: Source; stem?: Stem }[] = [
    ...stems.map((stem) => ({ source: stem.source, stem })),
    ...[...cutFrom].filter(([key]) => !stemsByKey.has(key)).map(([, source]) => ({ source })),
  ];
  const stamp = stampOf(
    job,
    files.map(({ source }) => source),
    track,
  );

  const byLength = track.bpm ? undefined : await tempoFromLength(job, track.loops);
  const bpm = track.bpm ?? byLength?.value ?? lastBuild?.bpm;
  const isUnchanged = lastBuild?.stamp === stamp && lastBuild.bpm === bpm;
  const offsetSeconds = track.offsetSeconds ?? (isUnchanged ? lastBuild.offsetSeconds : undefined);
  const isChoosing = stems.some(({ cuts }) => cuts.length === 0);

  const isKnown = offsetSeconds !== undefined && !isChoosing && (isUnchanged || stems.length === 0);
  if (bpm && (isKnown || files.length === 0)) {
    const grid = { bpm, offsetSeconds: offsetSeconds ?? 0 };
    return { grid, found: { bpm: byLength }, surveyed: [], skipped: [], warnings: [], stamp };
  }

  // Stems are too large to keep. Most start on bar 1, and measuring them as if they do saves decoding them again.
  const likely = bpm && isChoosing ? { bpm, offsetSeconds: offsetSeconds ?? 0 } : undefined;
  const results = await forEachFile(job, 'listening to stems', files, async ({ source, stem }) => {
    const samples = await samplesToSurvey(await job.open(source));
    return {
      source,
      stem,
      trace: traceOf(samples),
      survey: stem && likely && surveyStem(samples, likely, stem.allowed),
    };
  });
  const readable = results.filter((file) => file !== undefined);
  if (!bpm && readable.length < Math.max(1, files.length)) return undefined;
  const mixes = readable.filter((file) => file.stem?.cuts.length === 0 && isMix(file, readable));
  const parts = readable.filter((file) => !mixes.includes(file));

  const { grid, found } = settleGrid(
    track.title,
    parts.map(({ trace }) => trace),
    { bpm, offsetSeconds },
  );
  const toSurvey = isChoosing ? parts.flatMap(({ stem, survey }) => (stem ? { stem, survey } : [])) : [];
  const surveyed =
    likely?.offsetSeconds === grid.offsetSeconds
      ? toSurvey.map(({ stem, survey }) => survey && { ...stem, ...survey })
      : await forEachFile(job, 'measuring bars', toSurvey, async ({ stem }) => ({
          ...stem,
          ...surveyStem(await samplesToSurvey(await job.open(stem.source)), grid, stem.allowed),
        }));
  const drums = new Set(
    [
      ...stems.filter(({ allowed }) => allowed?.[0] === 'beat').map(({ source }) => source),
      ...settled.filter(({ part }) => part === 'beat'),
    ].map((source) => sourceKey(job, source)),
  );
  return {
    grid,
    found: { ...found, bpm: found.bpm ?? byLength },
    surveyed: surveyed.filter((stem) => !!stem),
    skipped: mixes.map(({ stem }) => ({ file: stem!.file, reason: 'it is the mix of the other streams' })),
    warnings: parts
      .filter(({ source }) => drums.has(sourceKey(job, source)))
      .flatMap(({ source, stem, trace }) => offGridWarning(stem?.file ?? source.file, trace, grid)),
    stamp,
  };
}
