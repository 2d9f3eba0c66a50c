import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Stereo } from '@/services/core/dsp/block';
import { pcmOf } from '@/services/core/dsp/pcm';
import type { LoopAudio } from '@/services/core/engine/protocol';
import { PACK_INDEX_FILE, PACK_VERSION, packSchema, type Loop, type Pack } from '@/services/core/pack/format';
import { shapeOf } from '@/services/core/pack/loopDetails';
import { decodeFlac } from './decodeFlac';

const REBUILD = 'Build the pack again.';

/** The validated index of the pack in a folder. */
export async function readPack(dir: string): Promise<Pack> {
  const file = join(dir, PACK_INDEX_FILE);
  const text = await readFile(file, 'utf8').catch((cause) => {
    throw new Error(`${dir} is not a pack: it has no readable ${PACK_INDEX_FILE}.`, { cause });
  });

  let index: { version?: unknown } | null;
  try {
    index = JSON.parse(text);
  } catch (cause) {
    throw new Error(`${file} is damaged: it is not JSON. ${REBUILD}`, { cause });
  }
  if (typeof index?.version === 'number' && index.version > PACK_VERSION) {
    throw new Error(
      `${file} is a version ${index.version} pack, and this program reads version ${PACK_VERSION}.`,
    );
  }

  const parsed = packSchema.safeParse(index);
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  throw new Error(`${file} is damaged at ${path.join('.') || 'its top level'} (${message}). ${REBUILD}`);
}

/** A loop as the engine takes it. */
export async function readLoop(dir: string, loop: Loop): Promise<LoopAudio> {
  const { left, right } = await readSamples(dir, loop);
  return { ...shapeOf(loop), pcm: pcmOf(left, right) };
}

/** The very samples that were stored. A mono loop has the same array on both sides. */
export async function readSamples(dir: string, loop: Loop): Promise<Stereo<Int16Array>> {
  const file = join(dir, loop.audioAsset);
  const fault = (state: string, cause?: unknown) =>
    new Error(`The file of loop "${loop.id}" is ${state}: ${file}. ${REBUILD}`, { cause });

  const bytes = await readFile(file).catch((cause) => {
    throw fault('missing', cause);
  });
  const { channelData, samplesDecoded, errors } = await decodeFlac(bytes).catch((cause) => {
    throw fault('damaged', cause);
  });
  if (errors.length > 0 || samplesDecoded !== loop.frames || channelData.length !== loop.channels) {
    throw fault('damaged');
  }
  const [left, right = left] = channelData.map(toStoredSamples);
  return { left, right };
}

/** The decoder divides by 32767 on both sides of zero. */
function toStoredSamples(decoded: Float32Array): Int16Array {
  const samples = new Int16Array(decoded.length);
  for (let i = 0; i < samples.length; i++) samples[i] = Math.round(decoded[i] * 32767);
  return samples;
}
