import { msToFrames } from '../time/musicalTime';
import { findHits } from './findHits';
import { findNoteChanges } from './findNoteChanges';

/** A change of note this near to a hit is that hit, placed less exactly. */
const SAME_EVENT_FRAMES = msToFrames(60);

/** The frames that a stretch must keep on the grid, ascending: hits, and in pitched parts each new note. */
export function findOnsets(left: Int16Array, right: Int16Array, percussive: boolean): number[] {
  if (left.length === 0) return [];
  const hits = findHits(left, right, percussive);
  if (percussive) return hits;

  const taken = [0, ...hits, left.length];
  const changes = findNoteChanges(left, right).filter((change) =>
    taken.every((frame) => Math.abs(frame - change) > SAME_EVENT_FRAMES),
  );
  return [...hits, ...changes].sort((a, b) => a - b);
}
