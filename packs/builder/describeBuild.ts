import { posix } from 'node:path';
import { counted } from '@/config/counted';
import { PART_TYPES } from '@/services/core/pack/format';
import type { BuildReport, TrackReport } from './buildPack';
import type { ManifestLoop } from './manifest/schema';

function describeLoops(loops: readonly ManifestLoop[]): string[] {
  const width = Math.max(...loops.map(({ name }) => name.length));
  return PART_TYPES.flatMap((part) => loops.filter((loop) => loop.part === part)).map(
    ({ part, name, bars, startBar = 0, file }) =>
      [
        part.padEnd(5),
        name.padEnd(width),
        counted(bars, 'bar').padEnd(6),
        `startBar ${startBar}`.padEnd(12),
        posix.basename(file),
      ].join('  '),
  );
}

function describeTrack({ asked, settled, skipped }: TrackReport): string[] {
  const { title, bpm, key, gainDb = 0, loops } = settled;
  const turned = gainDb === 0 ? '' : `, turned ${gainDb > 0 ? 'up' : 'down'} ${Math.abs(gainDb)} dB`;
  const limited = gainDb < (asked.gainDb ?? (asked.stems ? -Infinity : 0)) ? ' so that it does not clip' : '';
  const details = [
    ...(asked.stems ? describeLoops(loops) : []),
    ...skipped.map(({ file, reason }) => `Skipped ${file}: ${reason}.`),
  ];
  return [
    `${title} (${bpm} BPM, ${key}): ${counted(loops.length, 'loop')}${turned}${limited}`,
    ...details.map((line) => `  ${line}`),
  ];
}

/** What a build did, as lines for the artist. */
export function describeBuild(
  { pack, tracks, chosenFile, lostLoopIds, newLoopIds }: BuildReport,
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
  return lines;
}
