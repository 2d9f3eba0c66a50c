import { writeFileSync } from 'node:fs';
import { extname } from 'node:path';
import type { LoopAudio } from '@/services/core/engine/protocol';
import { renderScore } from '@/services/core/engine/renderScore';
import { catalogueOf, type Catalogue } from '@/services/core/pack/catalogue';
import { clipLoopIdsOf } from '@/services/core/remix/extent';
import type { Remix } from '@/services/core/remix/schema';
import { scoreOf } from '@/services/core/remix/score';
import { readLoop, readPack } from '../../packs/readPack';
import { readJson, writeWhole } from '../render/files';
import { SOUND_FORMATS } from '../render/formats';
import { readRemix } from '../render/readRemix';

async function openRemix(file: string, catalogue: Catalogue): Promise<Remix> {
  const document = await readJson(file);
  try {
    return readRemix(document, catalogue);
  } catch (cause) {
    const problems = (cause as Error).message.split('\n');
    const list = problems.length === 1 ? ` ${problems[0]}` : problems.map((line) => `\n  ${line}`).join('');
    throw new Error(`${file} is not a valid remix:${list}`, { cause });
  }
}

export async function render(file: string, { pack, out }: { pack: string; out: string }): Promise<void> {
  const format = SOUND_FORMATS.get(extname(out).toLowerCase());
  if (!format) throw new Error(`${out} must end in .wav or .flac.`);

  const catalogue = catalogueOf(await readPack(pack));
  const remix = await openRemix(file, catalogue);
  const loopIds = clipLoopIdsOf(remix);
  if (loopIds.size === 0) throw new Error(`${file} has no clips, so there is nothing to render.`);
  const loops: LoopAudio[] = [];
  for (const [loopId, { loop }] of catalogue.entries) {
    if (loopIds.has(loopId)) loops.push(await readLoop(pack, loop));
  }

  await writeWhole(out, async (draft) => {
    let [chunks, frames] = [0, 0];
    await draft.writeFile(format.header(0));
    for (const chunk of renderScore(scoreOf(remix, catalogue), loops)) {
      // Waiting for the thread pool would cost as much as rendering the chunk.
      writeFileSync(draft.fd, format.encode(chunk, chunks++));
      frames += chunk.length / 2;
    }
    const header = format.header(frames);
    await draft.write(header, 0, header.length, 0);
  });
}
