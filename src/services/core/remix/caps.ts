import { MAX_LOADED_BYTES, MAX_LOOPS_PER_REMIX } from '@/config/limits';
import type { Catalogue } from '../pack/catalogue';
import type { Refusal } from './refusal';

/** The cap that these loops together would break. One that is missing from the pack counts, but holds no bytes. */
export function brokenCap(loopIds: ReadonlySet<string>, catalogue: Catalogue): Refusal | null {
  if (loopIds.size > MAX_LOOPS_PER_REMIX) return 'tooManyLoops';
  let bytes = 0;
  for (const loopId of loopIds) bytes += catalogue.entries.get(loopId)?.loop.sizeBytes ?? 0;
  return bytes > MAX_LOADED_BYTES ? 'tooMuchAudio' : null;
}
