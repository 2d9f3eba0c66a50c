import { buildPack } from '../../packs/builder/buildPack';

export async function pack(manifest: string, options: { out: string }): Promise<void> {
  const { tracks } = await buildPack(manifest, options.out);
  console.log(`Built ${tracks.flatMap((track) => track.loops).length} loops in ${options.out}`);
}
