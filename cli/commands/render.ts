import { extname } from 'node:path';
import { encodeFlac } from '@/services/audio/flac/encodeFlac';
import { catalogueOf, type Catalogue } from '@/services/pack/catalogue';
import { loopIdsOf } from '@/services/remix/extent';
import { readRemix } from '@/services/remix/readRemix';
import type { Remix } from '@/services/remix/schema';
import { scoreOf } from '@/services/remix/score';
import { readLoop, readPack } from '../../packs/readPack';
import { encodeWav } from '../render/encodeWav';
import { readJson, writeWhole } from '../render/files';
import { renderScore } from '../render/renderScore';

const ENCODERS = new Map([
  ['.wav', encodeWav],
  ['.flac', encodeFlac],
]);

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
  const encode = ENCODERS.get(extname(out).toLowerCase());
  if (!encode) throw new Error(`${out} must end in .wav or .flac.`);

  const catalogue = catalogueOf(await readPack(pack));
  const remix = await openRemix(file, catalogue);
  const loopIds = loopIdsOf(remix);
  if (loopIds.size === 0) throw new Error(`${file} has no clips, so there is nothing to render.`);
  const loops = [];
  for (const [loopId, { loop }] of catalogue.entries) {
    if (loopIds.has(loopId)) loops.push(await readLoop(pack, loop));
  }

  const { left, right } = renderScore(scoreOf(remix, catalogue), remix.effects, loops);
  await writeWhole(out, encode([left, right]));
}
