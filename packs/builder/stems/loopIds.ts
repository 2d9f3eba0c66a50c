// Fans' remixes refer to loops by id, so a passage keeps its id for as long as it can be recognised.
import { posix } from 'node:path';
import { loopSlugOf, slugOf } from '../ids/slugs';
import type { ManifestLoop } from '../manifest/schema';

/** A stem is still the same one after its folder has moved, or it has been saved in another format. */
export const stemKey = (path: string) =>
  posix.parse(path.replaceAll('\\', '/')).name.normalize().toLowerCase();

/** The loops of an earlier build whose stems are still there, pointed at where those are now. */
export const keptLoops = (earlier: readonly ManifestLoop[], stemPaths: readonly string[]): ManifestLoop[] =>
  earlier.flatMap((loop) => {
    const file = stemPaths.includes(loop.file)
      ? loop.file
      : stemPaths.find((path) => stemKey(path) === stemKey(loop.file));
    return file ? [{ ...loop, file }] : [];
  });

/** The id and name for a newly chosen passage, given the track's loops so far and those of the earlier build. */
export function identify(
  passage: Pick<ManifestLoop, 'part' | 'startBar' | 'bars'>,
  stemName: string,
  loops: readonly ManifestLoop[],
  earlier: readonly ManifestLoop[],
): { id: string; name: string } {
  const present = new Set(loops.map(loopSlugOf));

  // An earlier loop that has lost its stem, and lay just here, is this one from a stem that has been renamed.
  const lost = earlier.filter(
    (loop) =>
      !present.has(loopSlugOf(loop)) &&
      loop.part === passage.part &&
      loop.startBar === passage.startBar &&
      loop.bars === passage.bars,
  );
  const same =
    lost.length === 1 ? lost[0] : lost.find((loop) => loopSlugOf(loop).startsWith(slugOf(stemName)));
  if (same) return { id: loopSlugOf(same), name: same.name };

  // "Kick", then "Kick 2"; or "Synth 1", then "Synth 1 (2)".
  const used = new Set([...present, ...earlier.map(loopSlugOf)]);
  const numbered = (count: number) =>
    /\d$/.test(stemName) ? `${stemName} (${count})` : `${stemName} ${count}`;
  let name = stemName;
  for (let count = 2; used.has(slugOf(name)); count++) name = numbered(count);
  return { id: slugOf(name), name };
}
