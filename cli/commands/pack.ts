import { buildPack, type TrackProgress } from '../../packs/builder/buildPack';
import { describeBuild } from '../../packs/builder/describeBuild';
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

export async function pack(manifest: string, options: { out: string }): Promise<void> {
  const report = await buildPack(manifest, options.out, showProgress).finally(clearProgress);
  console.log(describeBuild(report, options.out).map(printable).join('\n'));
}
