import type { Pack } from '@/services/pack/format';
import { coverFromFile } from './cover/cover';
import { loadLoops } from './loadLoops';
import { resolveFrom } from './manifest/paths';
import { readManifest } from './manifest/readManifest';
import { Problems } from './problems';
import { peakOf, scaled } from './sound';
import { writePack } from './writePack';

export async function buildPack(manifestFile: string, outDir: string): Promise<Pack> {
  const problems = new Problems();
  const { manifest } = await readManifest(manifestFile, problems);
  if (!manifest || problems.any) throw problems.report(manifestFile);
  const listed = manifest.tracks;

  async function* tracks() {
    for (const track of listed) {
      const located = track.loops.map((loop) => ({ ...loop, file: resolveFrom(manifestFile, loop.file) }));
      const loops = await loadLoops(located, track.bpm, problems, () => {});
      const cover = track.cover ? await coverFromFile(resolveFrom(manifestFile, track.cover)) : undefined;
      const gain = 1 / Math.max(1, ...loops.map((loop) => peakOf(loop.sound)));
      if (problems.any) continue;
      yield { ...track, cover, loops: loops.map((loop) => ({ ...loop, sound: scaled(loop.sound, gain) })) };
    }
    if (problems.any) throw problems.report(manifestFile);
  }
  return writePack(outDir, { ...manifest, tracks: tracks() });
}
