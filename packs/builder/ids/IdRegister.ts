import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { z } from 'zod';
import { isPitched, type Loop, type Pack } from '@/services/core/pack/format';
import { packLevels } from '@/services/core/pack/loopDetails';
import { readSamples } from '../../readPack';
import { measureNotes } from '../harmony/measureNotes';
import { saveWhole } from '../manifest/saveWhole';
import type { PreparedTrack } from '../prepareTrack';
import { stemKey } from '../stems/loopIds';
import { detailsOf, type TrackDraft } from '../writePack';
import { isSamePassage, passageSchema, type Passage } from './passages';
import { loopSlugOf, trackIdOf } from './slugs';

export interface ChangedLoop {
  /** The id that the manifest gives it, and the one that it has in the pack. */
  asked: string;
  given: string;
}

const registerSchema = z.record(z.string(), passageSchema);

/** A manifest and its chosen manifest share one. */
function registerFileOf(manifestFile: string): string {
  const { dir, name } = parse(manifestFile);
  return join(dir, `${name.replace(/(\.chosen)+$/, '')}.ids.json`);
}

async function readRegister(file: string): Promise<Map<string, Passage>> {
  if (!existsSync(file)) return new Map();
  try {
    return new Map(Object.entries(registerSchema.parse(JSON.parse(await readFile(file, 'utf8')))));
  } catch (cause) {
    throw new Error(
      `${file} is damaged. Restore it, or delete it and build into the folder of the published pack.`,
      { cause },
    );
  }
}

/** Older packs hold no notes, but their sound does. */
async function notesOfOld(dir: string, loop: Loop): Promise<string | undefined> {
  if (loop.notes || !isPitched(loop.partType)) return loop.notes;
  const audio = await readSamples(dir, loop).catch(() => undefined);
  return (
    audio &&
    packLevels(
      measureNotes(
        [audio.left, audio.right].map((side) => Float32Array.from(side)),
        loop.bars,
      ),
    )
  );
}

/**
 * What every id has ever meant. Fans' remixes refer to loops by id, so an id never passes to another passage
 * unless the artist asks, and a passage that comes back gets its old id again.
 */
export class IdRegister {
  /** Loops that are no longer the passage that their id stood for. */
  readonly changed: ChangedLoop[] = [];

  private constructor(
    private readonly file: string,
    private readonly known: Map<string, Passage>,
    private readonly keepsIds: boolean,
  ) {}

  /** The pack that is being replaced has the last word on its own ids, since fans may have it. */
  static async open(
    manifestFile: string,
    outDir: string,
    old: Pack | null,
    keepsIds: boolean,
  ): Promise<IdRegister> {
    const file = registerFileOf(manifestFile);
    const known = await readRegister(file);
    for (const loop of old?.tracks.flatMap((track) => track.loops) ?? []) {
      const { id, bars, waveform } = loop;
      const isKnown = known.get(id)?.waveform === waveform && known.get(id)?.notes === loop.notes;
      if (!isKnown) known.set(id, { bars, waveform, notes: await notesOfOld(outDir, loop) });
    }
    return new IdRegister(file, known, keepsIds);
  }

  /** The track, with another id for each loop that has become another passage or length. */
  enter(track: PreparedTrack['draft']): TrackDraft {
    const idOf = (slug: string) => `${trackIdOf(track)}/${slug}`;
    const taken = new Set(track.loops.map(loopSlugOf));
    const loops = track.loops.map((loop) => {
      const place = `${stemKey(loop.file)} ${loop.stream ?? 0} ${loop.startBar ?? 0}`;
      const passage = { bars: loop.bars, place, ...detailsOf(loop) };
      const isFreeFor = (slug: string) => isSamePassage(this.known.get(idOf(slug)) ?? passage, passage);

      const asked = loopSlugOf(loop);
      let slug = asked;
      if (!isFreeFor(asked)) {
        for (let version = 2; !this.keepsIds && (taken.has(slug) || !isFreeFor(slug)); version++)
          slug = `${asked}-v${version}`;
        if (this.keepsIds || !this.known.has(idOf(slug)))
          this.changed.push({ asked: idOf(asked), given: idOf(slug) });
      }
      taken.add(slug);
      this.known.set(idOf(slug), passage);
      return { ...loop, id: slug };
    });
    return { ...track, loops };
  }

  save(): Promise<void> {
    const lines = [...this.known].map(([id, passage]) => `${JSON.stringify(id)}:${JSON.stringify(passage)}`);
    return saveWhole(this.file, `{\n${lines.join(',\n')}\n}\n`);
  }
}
