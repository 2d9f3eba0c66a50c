import { counted } from '@/config/counted';
import { loopIdsOf, songBars } from '@/services/core/remix/extent';
import type { Remix } from '@/services/core/remix/schema';

/** A jam has no length, only loops. Null for any other remix. */
export function jamSize(remix: Remix): string | null {
  const loops = loopIdsOf(remix).size;
  return songBars(remix) === 0 && loops > 0 ? counted(loops, 'loop') : null;
}
