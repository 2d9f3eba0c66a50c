import { statSync } from 'node:fs';
import { buildPack, type TrackProgress } from '../../packs/builder/buildPack';
import { describeBuild } from '../../packs/builder/describeBuild';
import { buildFolder } from '../../packs/builder/folder/buildFolder';
import { printable } from '../../packs/builder/wording';

const { stdout } = process;

function clearProgress() {
  if (!stdout.isTTY) return;
  stdout.cursorTo(0);
  stdout.clearLine(0);
}

/** One line that keeps changing in a terminal, and a line for each stage in a log. */
function showProgress({ title, track, tracks, stage, done, total }: TrackProgress) {
  const line = `[${track}/${tracks}] ${title}: ${stage}`;
  clearProgress();
  if (stdout.isTTY) stdout.write(`${line}, ${done} of ${total}`.slice(0, (stdout.columns || 80) - 1));
  else if (done === 0) console.log(line);
}

export async function pack(
  source: string,
  { out, ...options }: { out: string; artist?: string; keepIds?: boolean },
): Promise<void> {
  const entry = statSync(source, { throwIfNoEntry: false });
  if (!entry) throw new Error(`There is no manifest or folder at ${source}.`);
  if (options.artist && !entry.isDirectory())
    throw new Error('A manifest names its own artist. Leave out --artist.');
  const build = entry.isDirectory() ? buildFolder : buildPack;
  const report = await build(source, out, { ...options, onProgress: showProgress }).finally(clearProgress);
  console.log(describeBuild(report, out).map(printable).join('\n'));
}
