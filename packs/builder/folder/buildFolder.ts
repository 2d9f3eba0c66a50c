import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { Document } from 'yaml';
import { buildPack, type BuildOptions, type BuildReport, type TrackReport } from '../buildPack';
import { locate } from '../job';
import { readManifest } from '../manifest/readManifest';
import { canWriteIn, saveWhole } from '../manifest/saveWhole';
import { NO_LICENCE } from '../manifest/schema';
import { packToReplace } from '../packFolder';
import { Problems } from '../problems';
import { findTracks, type FoundTrack } from './findTracks';

const FOUND_FIELDS = ['bpm', 'key', 'offsetSeconds'] as const;

function toYaml(artist: string, tracks: FoundTrack[], reports: readonly TrackReport[]): string {
  const document = new Document({ artist, licence: NO_LICENCE, tracks });
  document.commentBefore = [
    ' Found by listening to your stems. Correct what is wrong, and build this file.',
    ' A bpm may be half or double yours, and a key its relative. offsetSeconds is the time before bar 1.',
  ].join('\n');
  for (const { asked, found } of reports) {
    const index = tracks.findIndex(({ stems }) => stems === asked.stems);
    for (const field of FOUND_FIELDS) {
      if (!found[field]) continue;
      const node = document.createNode(found[field].value);
      node.comment = ` ${found[field].sureness}`;
      document.setIn(['tracks', index, field], node);
    }
  }
  return document.toString({ lineWidth: 0 });
}

/** What the artist should know when a manifest that was there already is built in place of a new one. */
async function notesOn(manifestFile: string, tracks: FoundTrack[], artist?: string): Promise<string[]> {
  const { manifest } = await readManifest(manifestFile, new Problems());
  const place = (stems = '') => locate({ manifestFile }, stems);
  const listed = new Set(manifest?.tracks.map(({ stems }) => stems && place(stems)));
  return [
    `${manifestFile} was there already, so it was built as it stands.`,
    ...(artist && artist !== manifest?.artist ? [`To name the artist ${artist}, change it there.`] : []),
    ...tracks
      .filter(({ stems }) => !listed.has(place(stems)))
      .map(({ stems }) => `It does not list ${stems}.`),
  ];
}

/** Builds a pack from a folder of tracks, and writes the manifest for it. One that is there is never replaced. */
export async function buildFolder(
  album: string,
  outDir: string,
  { artist, ...options }: BuildOptions & { artist?: string },
): Promise<BuildReport> {
  const ownFile = join(album, 'pack.yaml');
  const manifestFile = existsSync(ownFile) || canWriteIn(album) ? ownFile : `${resolve(outDir)}.yaml`;
  const pathOf = (path: string) => (manifestFile === ownFile ? path : resolve(album, path));
  const tracks = findTracks(album, artist ?? '').map(({ stems, cover, ...track }) => ({
    ...track,
    stems: pathOf(stems),
    cover: cover && pathOf(cover),
  }));

  if (existsSync(manifestFile)) {
    const report = await buildPack(manifestFile, outDir, options);
    return { ...report, notes: [...report.notes, ...(await notesOn(manifestFile, tracks, artist))] };
  }
  if (!artist?.trim()) throw new Error(`${album} has no pack.yaml, so give the artist’s name with --artist.`);
  if (tracks.length === 0)
    throw new Error(`${album} has no stems in it. Give each track a folder of its own there.`);

  await packToReplace(outDir);
  await mkdir(dirname(manifestFile), { recursive: true });
  await saveWhole(manifestFile, toYaml(artist, tracks, []));
  // A build that fails still leaves what it found, beside the place to put right what it could not.
  const reports: TrackReport[] = [];
  const report = await buildPack(manifestFile, outDir, {
    ...options,
    onTrack: (track) => reports.push(track),
  }).finally(() => saveWhole(manifestFile, toYaml(artist, tracks, reports)));
  const notes = [
    `Check what was found in ${manifestFile}. All rights are reserved until you give a "licence" there.`,
  ];
  return { ...report, notes: [...report.notes, ...notes] };
}
