import { posix } from 'node:path';
import { counted } from '@/config/counted';
import { PART_TYPES } from '@/services/core/pack/format';
import type { BuildReport, TrackReport } from './buildPack';
import type { ManifestLoop } from './manifest/schema';

function describeLoops(loops: readonly ManifestLoop[]): string[] {
  const width = Math.max(...loops.map(({ name }) => name.length));
  return PART_TYPES.flatMap((part) => loops.filter((loop) => loop.part === part)).map(
    ({ part, name, bars, startBar = 0, file, stream }) =>
      [
        part.padEnd(5),
        name.padEnd(width),
        counted(bars, 'bar').padEnd(6),
        `startBar ${startBar}`.padEnd(12),
        posix.basename(file) + (stream === undefined ? '' : `, stream ${stream}`),
      ].join('  '),
  );
}

function describeFindings({ bpm, key, offsetSeconds: offset }: TrackReport['found']): string[] {
  const barOne = offset?.value ? `bar 1 at ${offset.value} s` : 'bar 1 at the start';
  const found = [
    bpm && `${bpm.value} BPM (${bpm.sureness})`,
    key && `${key.value} (${key.sureness})`,
    offset && `${barOne} (${offset.sureness})`,
  ].filter(Boolean);
  return [
    ...(found.length > 0 ? [`Found ${found.join(', ')}.`] : []),
    ...(offset?.value ? ['startBar counts from there. If bar 1 is elsewhere, give "offsetSeconds".'] : []),
    ...(offset?.sureness === 'unsure'
      ? ['There is no pulse to check that by. If there is a lead-in, give "offsetSeconds".']
      : []),
  ];
}

function describeChanges(changed: BuildReport['changedLoops']): string[] {
  const [kept, moved] = [true, false].map((isKept) =>
    changed.filter(({ asked, given }) => (asked === given) === isKept),
  );
  const lines = moved.map(
    ({ asked, given }) => `${asked} is now another passage or length, so its id is ${given}.`,
  );
  if (moved.length > 0)
    lines.push('To have fans’ remixes play the new in place of the old, build again with --keep-ids.');
  if (kept.length > 0)
    lines.push(`As asked, these change in fans’ remixes: ${kept.map(({ asked }) => asked).join(', ')}.`);
  return lines;
}

function describeTrack({ asked, settled, found, skipped, warnings }: TrackReport): string[] {
  const { title, bpm, key, gainDb = 0, loops } = settled;
  const turned = gainDb === 0 ? '' : `, turned ${gainDb > 0 ? 'up' : 'down'} ${Math.abs(gainDb)} dB`;
  const limited = gainDb < (asked.gainDb ?? (asked.stems ? -Infinity : 0)) ? ' so that it does not clip' : '';
  const details = [
    ...describeFindings(found),
    ...(asked.stems ? describeLoops(loops) : []),
    ...skipped.map(({ file, reason }) => `Skipped ${file}: ${reason}.`),
    ...warnings.map((warning) => `Warning: ${warning}`),
  ];
  return [
    `${title} (${bpm} BPM, ${key}): ${counted(loops.length, 'loop')}${turned}${limited}`,
    ...details.map((line) => `  ${line}`),
  ];
}

/** What a build did, as lines for the artist. */
export function describeBuild(
  { pack, tracks, chosenFile, lostLoopIds, newLoopIds, changedLoops, notes }: BuildReport,
  outDir: string,
): string[] {
  const loops = pack.tracks.flatMap((track) => track.loops);
  const lines = [
    ...tracks.flatMap(describeTrack),
    '',
    `Built ${counted(loops.length, 'loop')} from ${counted(tracks.length, 'track')} by ${pack.artist} in ${outDir}`,
  ];
  if (chosenFile) lines.push(`To change what was chosen, edit ${chosenFile} and build that.`);
  if (newLoopIds.length > 0) lines.push(`New since the last build: ${newLoopIds.join(', ')}.`);
  if (lostLoopIds.length > 0) {
    lines.push(
      `The old pack had ${counted(lostLoopIds.length, 'loop')} that this one lacks: ${lostLoopIds.join(', ')}.`,
      'Fans’ remixes will lose those clips. After a rename, give the track or loop its old "id".',
    );
  }
  return [...lines, ...describeChanges(changedLoops), ...notes];
}
