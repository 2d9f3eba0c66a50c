import { deleteClip, duplicateClip, moveClip, resizeClip } from '../../../src/services/core/remix/clipRules';
import { clipsOf } from '../../../src/services/core/remix/extent';
import type { Rule } from '../../../src/services/core/remix/refusal';
import { seeded } from './samples';

/** Seeded moves, resizes, copies and deletions, some aimed outside the grid. The last clip is never deleted. */
export function randomEdits(count: number): Rule[] {
  const random = seeded(208);
  const below = (limit: number) => Math.floor(random() * limit);
  return Array.from({ length: count }, (_, step) => (remix) => {
    const clips = clipsOf(remix);
    const { id } = clips[below(clips.length)];
    const rules = [
      moveClip(id, below(8), below(80) - 8),
      resizeClip(id, below(6)),
      duplicateClip(id, `copy${step}`),
      deleteClip(id),
    ];
    return rules[below(clips.length > 1 ? 4 : 3)](remix);
  });
}
