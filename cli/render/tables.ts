// A document may be written from tables, with link fields, lane indexes and an effect's settings under `params`.
import { z } from 'zod';
import { LANE_COUNT } from '@/config/limits';
import { isFields, mapClips, mapFields, mapItems, type Fields } from '@/services/core/remix/fields';
import type { Problem } from '@/services/core/remix/problems';

const indexSchema = z
  .int()
  .min(0)
  .max(LANE_COUNT - 1);

const indexProblems = (laneIndexes: unknown[]): Problem[] =>
  laneIndexes.flatMap((index, place) => {
    const path = ['lanes', place, 'index'];
    if (!indexSchema.safeParse(index).success) {
      return { path, cause: `must be a whole number from 0 to ${LANE_COUNT - 1}` };
    }
    const first = laneIndexes.indexOf(index);
    return first < place ? { path, cause: `lanes[${first}] is lane ${index} already` } : [];
  });

/** The document as nesting alone would write it. Lanes keep their places, so that a problem's path is the file's. */
export function fromTables(document: Fields) {
  const laneIndexes: unknown[] = [];
  const problems: Problem[] = [];

  const toLane = ({ remixId: _, index, ...lane }: Fields, place: number) => {
    laneIndexes[place] = index ?? place;
    return lane;
  };
  const toEffect = ({ remixId: _, type, ...effect }: Fields, name: string) => {
    if (type !== undefined && type !== name)
      problems.push({ path: ['effects', name, 'type'], cause: `must be "${name}"` });
    const { params, ...rest } = effect;
    return isFields(params) ? { ...params, ...rest } : effect;
  };
  const toEffects = (effects: Fields) =>
    Object.fromEntries(
      Object.entries(effects).map(([name, effect]) => [
        name,
        mapFields(effect, (fields) => toEffect(fields, name)),
      ]),
    );

  const nested = mapClips(
    { ...document, lanes: mapItems(document.lanes, toLane), effects: mapFields(document.effects, toEffects) },
    ({ laneId: _, ...clip }) => clip,
  );
  return { nested, laneIndexes, problems: [...problems, ...indexProblems(laneIndexes)] };
}
