import type { z } from 'zod';
import { slugOf } from '../ids/slugs';
import type { Problems } from '../problems';
import { outlineSchema, type TrackOutline } from './outline';
import { readYaml } from './readYaml';
import { manifestSchema, type Manifest } from './schema';

export interface ManifestReading {
  /** Absent if any field is wrong. */
  manifest?: Manifest;
  outline: TrackOutline[];
}

type Path = readonly PropertyKey[];

/** Reads a manifest and notes every problem that shows without opening the files that it names. */
export async function readManifest(file: string, problems: Problems): Promise<ManifestReading> {
  const { data, lineOf } = await readYaml(file, problems);
  const note = (path: Path, message: string) => problems.add(`line ${lineOf(path)}: ${message}.`);

  function checkIds(list: Path, labels: (string | undefined)[]) {
    const firstWith = new Map<string, number>();
    labels.forEach((label, index) => {
      if (label === undefined) return;
      const id = slugOf(label);
      const first = firstWith.get(id);
      if (id === '') {
        note([...list, index], `"${label}" gives an empty id. Add an "id" with a letter or digit in it`);
      } else if (first !== undefined) {
        const other = `line ${lineOf([...list, first])}`;
        note(
          [...list, index],
          `duplicate id "${id}", which ${other} has too. Rename one, or give it an "id"`,
        );
      } else firstWith.set(id, index);
    });
  }

  const parsed = manifestSchema.safeParse(data);
  parsed.error?.issues.flatMap(describe).forEach(({ path, message }) => note(path, message));

  const { tracks } = outlineSchema.parse(data);
  checkIds(
    ['tracks'],
    tracks.map((track) => track?.id ?? track?.title),
  );
  tracks.forEach((track, index) => {
    if (!track) return;
    if (!track.stems && track.loops.length === 0) note(['tracks', index], 'a track needs "stems" or "loops"');
    checkIds(
      ['tracks', index, 'loops'],
      track.loops.map((loop) => loop.id ?? loop.name),
    );
  });

  return { manifest: parsed.data, outline: tracks.filter((track) => track !== undefined) };
}

function describe(issue: z.core.$ZodIssue): { path: Path; message: string }[] {
  const { path } = issue;
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({ path: [...path, key], message: `there is no field called "${key}"` }));
  }
  const field = path.at(-1);
  const subject =
    field === undefined ? 'the manifest' : typeof field === 'string' ? `"${field}"` : 'this entry';
  return [{ path, message: `${subject} ${issue.message}` }];
}
