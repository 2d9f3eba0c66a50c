// The chosen manifest lists every loop of a build from stems. The artist can edit and build it, and the
// next build from stems reads it to keep what fans already have.
import { existsSync } from 'node:fs';
import { copyFile, readFile, rename, writeFile } from 'node:fs/promises';
import { basename, join, parse } from 'node:path';
import { Document, visit } from 'yaml';
import { Problems } from '../problems';
import { readManifest } from './readManifest';
import type { Manifest, ManifestTrack } from './schema';

export function chosenFileOf(manifestFile: string): string {
  const { dir, name } = parse(manifestFile);
  return join(dir, `${name}.chosen.yaml`);
}

/** None before the first build. */
export async function readChosenTracks(manifestFile: string): Promise<ManifestTrack[]> {
  const file = chosenFileOf(manifestFile);
  if (!existsSync(file)) return [];
  const problems = new Problems();
  const { manifest } = await readManifest(file, problems);
  if (!manifest || problems.any) throw problems.report(file);
  return manifest.tracks;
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
    Map(_, map) {
      map.flow = map.has('file');
    },
  });
  return document.toString({ lineWidth: 0 });
}

/** A version that differs is kept beside the new one, in case it held other edits. */
export async function writeChosenManifest(manifestFile: string, manifest: Manifest): Promise<void> {
  const file = chosenFileOf(manifestFile);
  const text = toYaml(manifest, basename(manifestFile));
  if (existsSync(file)) {
    if ((await readFile(file, 'utf8')) === text) return;
    await copyFile(file, `${file}.bak`);
  }
  await writeFile(`${file}.new`, text);
  await rename(`${file}.new`, file);
}
