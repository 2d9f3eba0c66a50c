// The chosen manifest lists every loop of a build from stems. The artist can edit and build it, and the
// next build from stems reads it to keep what fans already have.
import { existsSync } from 'node:fs';
import { copyFile, readFile } from 'node:fs/promises';
import { basename, join, parse } from 'node:path';
import { Document, isScalar, visit } from 'yaml';
import { loopSlugOf, trackIdOf } from '../ids/slugs';
import { Problems } from '../problems';
import { readManifest } from './readManifest';
import { saveWhole } from './saveWhole';
import type { Manifest, ManifestTrack } from './schema';

export function chosenFileOf(manifestFile: string): string {
  const { dir, name } = parse(manifestFile);
  return join(dir, `${name}.chosen.yaml`);
}

/** Those of the last build, and then those that are set aside. */
export async function readChosenTracks(manifestFile: string): Promise<ManifestTrack[]> {
  const file = chosenFileOf(manifestFile);
  if (!existsSync(file)) return [];
  const problems = new Problems();
  const { manifest } = await readManifest(file, problems);
  if (!manifest || problems.any) throw problems.report(file);
  return [...manifest.tracks, ...(manifest.setAside ?? [])];
}

/** What was chosen at another tempo lies elsewhere in the stems, unless the tempo has only been made more exact. */
const isSameTrack = (a: ManifestTrack, b: ManifestTrack) =>
  trackIdOf(a) === trackIdOf(b) && !(Math.abs(Number(a.bpm) / Number(b.bpm) - 1) >= 0.01);

/** All that earlier builds hold of a track. */
export function lastBuildOf(
  track: ManifestTrack,
  earlier: readonly ManifestTrack[],
): ManifestTrack | undefined {
  const latest = earlier.find((old) => isSameTrack(old, track));
  if (!latest) return undefined;
  const loops = earlier.filter((old) => isSameTrack(old, latest)).flatMap((old) => old.loops);
  const slugs = loops.map(loopSlugOf);
  return { ...latest, loops: loops.filter((_, index) => slugs.indexOf(slugs[index]) === index) };
}

/** The earlier loops that this build lacks. They may hold edits, and their track, stem or tempo may come back. */
export function leftOut(
  tracks: readonly ManifestTrack[],
  earlier: readonly ManifestTrack[],
): ManifestTrack[] {
  return earlier
    .filter((old) => earlier.find((other) => isSameTrack(other, old)) === old)
    .map((old) => {
      const built = new Set(tracks.find((track) => isSameTrack(track, old))?.loops.map(loopSlugOf));
      return {
        ...old,
        loops: lastBuildOf(old, earlier)!.loops.filter((loop) => !built.has(loopSlugOf(loop))),
      };
    })
    .filter(({ loops }) => loops.length > 0);
}

function toYaml(manifest: Manifest, source: string): string {
  const document = new Document(manifest, { aliasDuplicateObjects: false });
  document.commentBefore = [
    ` The loops chosen for ${source}. Rename, move or delete them here, and build this file.`,
    ' Leave the ids as they are: fans’ remixes refer to them. startBar counts from 0.',
    ` Building ${source} again keeps these loops as you edited them, and takes all else from there.`,
    ' It also chooses afresh from any stem that has no loop left here, unless you take that out of its folder.',
  ].join('\n');
  visit(document, {
    Pair(_, { key }) {
      if (!isScalar(key) || key.value !== 'setAside') return;
      key.commentBefore = ' Not built. These return, as you left them, when their track, stem or tempo does.';
    },
    Map(_, map) {
      map.flow = map.has('file');
    },
  });
  return document.toString({ lineWidth: 0 });
}

/** A version that differs is kept beside the new one, in case it held other edits. So are all before it. */
export async function writeChosenManifest(manifestFile: string, manifest: Manifest): Promise<void> {
  const file = chosenFileOf(manifestFile);
  const text = toYaml(manifest, basename(manifestFile));
  if (existsSync(file)) {
    if ((await readFile(file, 'utf8')) === text) return;
    let copy = `${file}.bak`;
    for (let count = 2; existsSync(copy); count++) copy = `${file}.bak${count}`;
    await copyFile(file, copy);
  }
  await saveWhole(file, text);
}
