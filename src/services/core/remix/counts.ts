import { LANE_COUNT, MAX_CURVE_POINTS, MAX_LOOPS_PER_REMIX, SONG_BARS } from '@/config/limits';
import { isFields, type Fields } from './fields';
import type { Problem } from './problems';

/** Far more than any document needs. These two only keep the checks quick. */
const MAX_LOOP_ORDER = 1024;
const MAX_FIELDS = 64;

const itemsOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
const fieldOf = (value: unknown, name: string): unknown => (isFields(value) ? value[name] : undefined);
const valuesOf = (value: unknown): unknown[] => (isFields(value) ? Object.values(value) : []);

/** Lists that are too long. It looks inside none of them, so a huge document is refused at once. */
export function countProblems(document: Fields): Problem[] {
  const problems: Problem[] = [];
  function limited(items: unknown[], most: number, ...path: PropertyKey[]): unknown[] {
    if (items.length <= most) return items;
    problems.push({ path, cause: `must be at most ${most}` });
    return [];
  }

  limited(itemsOf(document.lanes), LANE_COUNT, 'lanes').forEach((lane, index) =>
    limited(itemsOf(fieldOf(lane, 'clips')), SONG_BARS, 'lanes', index, 'clips'),
  );
  limited(itemsOf(document.pads), MAX_LOOPS_PER_REMIX, 'pads');
  limited(itemsOf(document.sections), SONG_BARS, 'sections');
  limited(itemsOf(document.loopOrder), MAX_LOOP_ORDER, 'loopOrder');
  limited(valuesOf(document.effects), MAX_FIELDS, 'effects');
  const points = limited(itemsOf(document.moves), SONG_BARS, 'moves')
    .flatMap((move) => valuesOf(fieldOf(move, 'curves')))
    .reduce((sum: number, curve) => sum + itemsOf(curve).length, 0);
  if (points > MAX_CURVE_POINTS) {
    problems.push({
      path: ['moves'],
      cause: `must have at most ${MAX_CURVE_POINTS} points in all, not ${points}`,
    });
  }
  return problems;
}
